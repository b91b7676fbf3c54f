import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '..', 'app');

/** Runs Expo's development server for the browser preview. */
export function startPreview(port: number, apiUrl: string) {
  const expoCliPath = createRequire(path.join(PREVIEW_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCliPath, 'start', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    // With stdin, Expo would put the terminal in raw mode and keep Ctrl-C for itself.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  // Covers a crash of this process, which would otherwise leave Expo holding the port.
  process.on('exit', () => expo.kill());
  const exitCode = once(expo, 'exit').then(() => expo.exitCode);

  async function close(): Promise<void> {
    expo.kill();
    await exitCode;
  }

  return { url: `http://localhost:${port}`, exitCode, close };
}
