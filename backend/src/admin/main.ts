import path from 'node:path';
import { createConnection, type Database } from '../db/connection';
import { prepareDatabase } from '../services/startup';
import { grantModerator } from './grant-moderator';
import { importLocalities } from './import-localities';
import { importPlaces } from './import-places';

const USAGE = `Usage: npm run admin -- COMMAND

  grant-moderator EMAIL    Makes an existing account a moderator
  import-places FILE       Imports food places from OpenStreetMap GeoJSON (plain or .gz)
  import-localities FILE   Imports a GeoNames city or postal code file (plain or .gz)`;

// npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
const resolveInputPath = (file: string) => path.resolve(process.env.INIT_CWD ?? '', file);

const COMMANDS = new Map<string, (db: Database, argument: string) => Promise<void>>([
  ['grant-moderator', grantModerator],
  ['import-places', (db, file) => importPlaces(db, resolveInputPath(file))],
  ['import-localities', (db, file) => importLocalities(db, resolveInputPath(file))],
]);

async function runCommand([commandName = '', argument, ...extraArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command || !argument || extraArguments.length > 0) throw new Error(USAGE);
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('Set DATABASE_URL to a PostgreSQL address: postgres://USER:PASSWORD@HOST:5432/DATABASE');
  }

  const connection = createConnection(databaseUrl);
  try {
    await prepareDatabase(connection).catch((error: NodeJS.ErrnoException) => {
      // A refused connection to a host with several addresses has a code but no message.
      throw new Error(`Cannot prepare the database in DATABASE_URL: ${error.message || error.code}`);
    });
    await command(connection.db, argument);
  } finally {
    await connection.pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
