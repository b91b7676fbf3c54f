import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Connection } from '../db/connection';
import { migrateDatabase, runExclusively } from '../db/migrate';
import { resolveBackendPath } from '../paths';

/** Fills the towns table if it is empty. Uses a child process, so that the server's heap does not grow. */
async function seedTowns({ db, pool }: Connection): Promise<void> {
  if (await db.selectFrom('towns').select('id').limit(1).executeTakeFirst()) return;
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/admin/seed-towns.ts'], {
    cwd: resolveBackendPath(),
    env: { ...process.env, DATABASE_URL: pool.options.connectionString },
  });
}

/** Brings a database up to date. Every entry point calls it before any other query. */
export async function prepareDatabase(connection: Connection): Promise<void> {
  await migrateDatabase(connection);
  await runExclusively(connection, 'towns', () => seedTowns(connection));
}
