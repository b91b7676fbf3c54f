import { startDevApi } from './server/dev-api';
import { readDevSettings } from './server/settings';
import { closeOnSignal } from './server/shutdown';
import { exitWithError } from './server/startup-error';

try {
  const api = await startDevApi(readDevSettings());
  closeOnSignal(api.close);
} catch (error) {
  exitWithError(error);
}
