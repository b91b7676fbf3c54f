import { Camera } from 'expo-camera';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoAccess } from '../device';

export const devicePhotoAccess: PhotoAccess = {
  requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async requestLibraryWriteAccess() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveToLibrary(uri) {
    await Asset.create(uri);
  },
};
