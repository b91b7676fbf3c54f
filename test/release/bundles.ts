import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { resolveBackendPath } from '@platazo/backend/paths';
import { buildProductionServer } from '../support/production-server';
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo-cli';

const MAX_BUNDLE_MEGABYTES = 6.5;
const EXPECTED_FONTS = ['BebasNeue_400Regular', 'DMSans_400Regular', 'DMSans_700Bold', 'Ionicons'];

const readJson = async (filePath: string) => JSON.parse(await readFile(filePath, 'utf8'));

async function reportMegabytes(label: string, bundlePath: string): Promise<number> {
  const megabytes = (await stat(bundlePath)).size / 1e6;
  console.log(`${label} bundle: ${megabytes.toFixed(2)} MB`);
  return megabytes;
}

/** The paths in the bundle's source map are relative to `sourceRoot`. */
async function checkSources(bundlePath: string, sourceRoot: string, entryPath: string): Promise<void> {
  const { sources }: { sources: string[] } = await readJson(`${bundlePath}.map`);
  const sourcePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, path.join(sourceRoot, source)));
  // Otherwise a change of path format would let the next assertion pass on any bundle.
  assert.ok(sourcePaths.includes(entryPath), `The source map of ${bundlePath} does not list ${entryPath}.`);
  const forbiddenPaths = sourcePaths.filter((sourcePath) => /^(dev|test)\//.test(sourcePath));
  assert.equal(forbiddenPaths.length, 0, `The bundle of ${entryPath} includes ${forbiddenPaths.join(', ')}.`);
}

export async function checkServerBundle(): Promise<void> {
  await buildProductionServer();
  const bundlePath = resolveBackendPath('dist/main.js');
  await reportMegabytes('server', bundlePath);
  await checkSources(bundlePath, path.dirname(bundlePath), 'backend/src/main.ts');
  // Packages stay external to the server's bundle, so its source map does not list them.
  const forbiddenImport = /@platazo\/(dev|preview|test)\b/.exec(await readFile(bundlePath, 'utf8'))?.[0];
  assert.equal(forbiddenImport, undefined, `The server bundle imports ${forbiddenImport}.`);
}

export async function checkAppBundles(outputDirectory: string): Promise<void> {
  await runExpo(FRONTEND_DIRECTORY, [
    'export',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode.`);
    const megabytes = await reportMegabytes(platform, bundlePath);
    assert.ok(megabytes < MAX_BUNDLE_MEGABYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
    await checkSources(bundlePath, ROOT_DIRECTORY, 'frontend/index.ts');
  }

  const assets = Object.values<{ name: string; type: string }>(
    await readJson(path.join(outputDirectory, 'assetmap.json')),
  );
  const fontNames = assets.filter(({ type }) => ['ttf', 'otf'].includes(type)).map(({ name }) => name);
  assert.deepEqual(fontNames.sort(), EXPECTED_FONTS);
  console.log(`fonts: ${fontNames.join(', ')}`);
}
