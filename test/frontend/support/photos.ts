import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** Writes a file where the camera and the picker do, and returns its URI. */
export function writeCacheFile(content: Uint8Array | string): string {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}
