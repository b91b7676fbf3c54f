import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../device';

const PREVIEW_DOWNLOAD_TIMEOUT_MS = 4000;

/** Resolves to undefined on failure, because the link is still worth sharing without its image. */
async function downloadPreview(imageUrl: string): Promise<string | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PREVIEW_DOWNLOAD_TIMEOUT_MS);
  try {
    const file = await File.downloadFileAsync(imageUrl, new File(Paths.cache, 'Platazo.jpg'), {
      idempotent: true,
      signal: controller.signal,
    });
    return file.uri;
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

// Android's Share carries text only. There the link's page supplies the image, and files go to a directory picker.
export const systemShareSheet: ShareSheet = {
  async shareLink({ message, url, imageUrl }) {
    const imageUri = Platform.OS === 'ios' ? await downloadPreview(imageUrl) : undefined;
    await Share.share({ message: `${message}\n${url}`, url: imageUri });
  },
  async exportJsonFile(fileName, json) {
    if (Platform.OS === 'android') {
      // The picker rejects when the user cancels.
      const directory = await Directory.pickDirectoryAsync().catch(() => null);
      directory?.createFile(fileName, 'application/json').write(json);
      return;
    }
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await Share.share({ url: file.uri }).finally(() => file.delete());
  },
};
