import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from '../context';

export function createDiskPhotoStore(rootDirectory: string): PhotoStore {
  const resolveKey = (key: string) => path.join(rootDirectory, key);
  return {
    async write(key, content) {
      await mkdir(path.dirname(resolveKey(key)), { recursive: true });
      await writeFile(resolveKey(key), content, { flush: true });
    },
    read: (key) =>
      readFile(resolveKey(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    delete: (key) => rm(resolveKey(key), { force: true }),
  };
}
