import { startDevApi } from './server/dev-api';
import { assertPortAvailable } from './server/ports';
import { startPreview } from './server/preview';
import { readDevSettings } from './server/settings';
import { closeOnSignal } from './server/shutdown';
import { exitWithError, StartupError } from './server/startup-error';
import { printRow } from './server/terminal';

try {
  const settings = readDevSettings();
  await assertPortAvailable('localhost', settings.PREVIEW_PORT, 'PREVIEW_PORT');
  const api = await startDevApi(settings);
  const preview = startPreview(settings.PREVIEW_PORT, api.url);
  closeOnSignal(() => Promise.all([preview.close(), api.close()]));
  printRow('App preview', `${preview.url}\n`);

  const exitCode = await preview.exitCode;
  if (exitCode) {
    await api.close();
    throw new StartupError(`The browser preview stopped with exit code ${exitCode}.`);
  }
} catch (error) {
  exitWithError(error);
}
