import path from 'node:path';
import { SAMPLE_LOGINS } from '../sample/logins';
import { seedSampleData } from '../sample/seed';
import { DEV_DATABASE_URL, ensureDevDatabase } from './database';
import { buildDevServer, type DevServer } from './dev-server';
import { assertPortAvailable } from './ports';
import type { DevSettings } from './settings';
import { printRow, printSeedProgress } from './terminal';
import { chooseTranslator } from './translator';

const DATA_DIRECTORY = path.join(import.meta.dirname, '..', '.data');

async function seedAndPrintLogins(server: DevServer, packDirectory?: string): Promise<void> {
  const result = await seedSampleData(server, { packDirectory, onProgress: printSeedProgress });
  if (result === 'has_own_accounts')
    return printRow('Sample data', 'not added, because this database has accounts of its own');
  if (result === 'already_seeded' && packDirectory)
    printRow(
      'Sample data',
      'keeps the photos it was seeded with; name a new database in DATABASE_URL to change them',
    );
  console.log();
  for (const { email, description } of SAMPLE_LOGINS) printRow('Sample login', `${email}  ${description}`);
}

/** Creates, migrates and seeds the database, then listens. A server that answers is therefore fully seeded. */
export async function startDevApi(settings: DevSettings) {
  const { DEV_HOST: host, PORT: port, SAMPLE_PACK_DIR: packDirectory } = settings;
  await assertPortAvailable(host, port, 'PORT');
  const databaseName = await ensureDevDatabase();
  const { translator, translatorName } = chooseTranslator(settings);
  printRow('Translator', translatorName);
  printRow('Database', databaseName);

  const url = `http://${host}:${port}`;
  const server = await buildDevServer({
    databaseUrl: DEV_DATABASE_URL,
    photoDirectory: path.join(DATA_DIRECTORY, encodeURIComponent(databaseName)),
    publicSettings: { publicUrl: url },
    adapters: { translator },
    packDirectory,
    onMessage: ({ to, code }) => printRow('Sign-in code', `${code} for ${to}`),
  });
  if (settings.SAMPLE_DATA !== 'none') await seedAndPrintLogins(server, packDirectory);

  await server.app.listen({ host, port });
  console.log();
  printRow('API', url);
  printRow('Code inbox', `${url}/dev`);
  return { url, close: () => server.app.close() };
}
