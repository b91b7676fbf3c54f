import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

/** Builds the browser preview in production mode and serves it on loopback. */
export async function servePreviewBuild() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'platazo-preview-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.resolve(import.meta.dirname, '../../../dev/app'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** Vitest global setup. PREVIEW_URL names a running preview to test instead of a fresh build. */
export default async function providePreview(project: TestProject) {
  const preview = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, close: undefined }
    : await servePreviewBuild();
  project.provide('previewUrl', preview.url);
  return preview.close;
}
