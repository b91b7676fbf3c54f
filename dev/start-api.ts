import closeWithGrace from 'close-with-grace';
import { startDevApi } from './server/dev-api';
import { readDevSettings } from './server/settings';
import { exitWithError } from './server/startup-error';

try {
  const api = await startDevApi(readDevSettings());
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await api.close();
  });
} catch (error) {
  exitWithError(error);
}
