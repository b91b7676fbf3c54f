import { devicePhotoAccess } from '@platazo/frontend/src/adapters/device-photo-access';
import { documentPhotoFiles } from '@platazo/frontend/src/adapters/document-photo-files';
import { secureTokenStore } from '@platazo/frontend/src/adapters/secure-token-store';
import { File, Paths } from 'expo-file-system';
import { requestPermissionsAsync } from 'expo-media-library';
import nativeSecureStore, { keychain } from '../support/native/secure-store';
import { writeCacheFile } from '../support/photos';

describe('secureTokenStore', () => {
  test('reads a token until it is cleared', async () => {
    await secureTokenStore.write('token');
    expect(await secureTokenStore.read()).toBe('token');
    await secureTokenStore.clear();
    expect(await secureTokenStore.read()).toBeNull();
  });

  test('excludes the token from restores to another device', async () => {
    await secureTokenStore.write('token');
    expect([...keychain.values()]).toMatchObject([
      { options: { keychainAccessible: nativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } },
    ]);
  });
});

describe('documentPhotoFiles', () => {
  test('copies a photo to the document directory', async () => {
    await documentPhotoFiles.store('copied', writeCacheFile('content'));
    const uri = (await documentPhotoFiles.getUri('copied')) ?? '';
    expect(uri).toContain(Paths.document.uri);
    expect(await new File(uri).text()).toBe('content');
  });

  test('has no URI for a deleted photo', async () => {
    await documentPhotoFiles.store('deleted', writeCacheFile('content'));
    await documentPhotoFiles.delete('deleted');
    expect(await documentPhotoFiles.getUri('deleted')).toBeNull();
  });

  test('ignores the deletion of a missing photo', async () => {
    await expect(documentPhotoFiles.delete('missing')).resolves.toBeUndefined();
  });
});

describe('devicePhotoAccess', () => {
  test.each([true, false])('requests write-only library access and reports granted=%s', async (granted) => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as any);
    expect(await devicePhotoAccess.requestLibraryWriteAccess()).toBe(granted);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  });
});
