import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');

/** Runs Expo CLI offline, with release settings instead of the developer's frontend/.env. */
export async function runExpo(projectDirectory: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), commandArguments, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      PLATAZO_API_URL: 'https://platazo.example',
    },
  });
}
