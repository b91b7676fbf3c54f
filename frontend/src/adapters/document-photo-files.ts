import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../device';

// The picker and the manipulator write to the cache directory, which the system may purge.
const getDirectory = () => new Directory(Paths.document, 'draft-photos');
const getFile = (id: string) => new File(getDirectory(), `${id}.jpg`);

export const documentPhotoFiles: PhotoFiles = {
  async store(id, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(id));
  },
  async getUri(id) {
    const file = getFile(id);
    return file.exists ? file.uri : null;
  },
  async delete(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },
  // React Native's FormData streams a file from this descriptor; Android fails without its name and type.
  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
