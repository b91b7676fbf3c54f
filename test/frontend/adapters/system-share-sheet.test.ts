import { systemShareSheet } from '@platazo/frontend/src/adapters/system-share-sheet';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

const LINK = {
  message: 'Tortilla',
  url: 'https://platazo.test/s/dish/1',
  imageUrl: 'https://platazo.test/preview.jpg',
};
const SHARED_TEXT = 'Tortilla\nhttps://platazo.test/s/dish/1';
const EXPORTED_JSON = '{"name":"Lucía"}';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

if (Platform.OS === 'ios') {
  test('shares a link with its downloaded preview image', async () => {
    await systemShareSheet.shareLink(LINK);
    expect(share).toHaveBeenCalledWith({
      message: SHARED_TEXT,
      url: expect.stringContaining(Paths.cache.uri),
    });
  });

  test('shares the link alone when the download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('The response has status 404.'));
    await systemShareSheet.shareLink(LINK);
    expect(share).toHaveBeenCalledWith({ message: SHARED_TEXT });
  });

  test('keeps an exported file only while the share sheet is open', async () => {
    let sharedContent;
    share.mockImplementationOnce(async ({ url = '' }) => {
      sharedContent = await new File(url).text();
      return { action: 'sharedAction' };
    });
    await systemShareSheet.exportJsonFile('platazo.json', EXPORTED_JSON);
    expect(sharedContent).toBe(EXPORTED_JSON);
    expect(new File(Paths.cache, 'platazo.json').exists).toBe(false);
  });
}

if (Platform.OS === 'android') {
  test('shares a link as text', async () => {
    await systemShareSheet.shareLink(LINK);
    expect(share).toHaveBeenCalledWith({ message: SHARED_TEXT });
  });

  test('writes an exported file to the chosen directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(Paths.document);
    await systemShareSheet.exportJsonFile('platazo.json', EXPORTED_JSON);
    expect(await new File(Paths.document, 'platazo.json').text()).toBe(EXPORTED_JSON);
  });

  test('reports no error when the directory picker is cancelled', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(new Error('The picker was cancelled.'));
    await expect(systemShareSheet.exportJsonFile('platazo.json', EXPORTED_JSON)).resolves.toBeUndefined();
  });
}
