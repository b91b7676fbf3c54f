// Checks what a release ships: `npm run check:release`. It needs no native SDK and no network.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppBundles, checkServerBundle } from './bundles';
import { checkPermissions } from './permissions';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'platazo-release-'));
try {
  await checkServerBundle();
  await checkPermissions(path.join(temporaryDirectory, 'project'));
  await checkAppBundles(path.join(temporaryDirectory, 'export'));
  console.log('No bundle includes a file from dev/ or test/.');
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
