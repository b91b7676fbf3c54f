import type { PhotoFiles } from '@platazo/frontend/src/device';
import { del, get, set } from 'idb-keyval';

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

/** Keeps the bytes in IndexedDB, because a `blob:` address does not survive a reload. */
export const indexedDbPhotoFiles: PhotoFiles = {
  store: async (id, sourceUri) => set(id, await fetchBlob(sourceUri)),
  async getUri(id) {
    const blob = await get<Blob>(id);
    return blob ? URL.createObjectURL(blob) : null;
  },
  delete: (id) => del(id),
  createUploadPart: fetchBlob,
};
