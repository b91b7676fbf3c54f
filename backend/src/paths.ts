import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package, because this module runs from both src/ and dist/.
const BACKEND_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@platazo/backend/package.json'),
);

export function resolveBackendPath(...segments: string[]): string {
  return path.join(BACKEND_DIRECTORY, ...segments);
}
