import pg from 'pg';
import { StartupError } from './startup-error';

const CONNECT_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_ERROR_CODE = '3D000';
const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/platazo_dev';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement such as CREATE DATABASE on the server's maintenance database. */
export async function runServerStatement(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(): Promise<string> {
  const client = new pg.Client({
    connectionString: DEV_DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const databaseName = client.database ?? '';
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_ERROR_CODE)) throw error;
    await runServerStatement(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  } finally {
    await client.end();
  }
  return databaseName;
}

/** Returns the name of the database at DATABASE_URL, after creating it if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  if (!/^postgres(ql)?:\/\//.test(DEV_DATABASE_URL))
    throw new StartupError(`DATABASE_URL must have the form ${URL_FORMAT}.`);
  return createDatabaseIfMissing().catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a name with several addresses has a code but no message.
    throw new StartupError(
      `Cannot use PostgreSQL (${error.message || error.code}). Start the server, or set DATABASE_URL to ${URL_FORMAT} with a role that may create databases.`,
    );
  });
}
