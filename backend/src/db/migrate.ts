import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { resolveBackendPath } from '../paths';
import type { Connection } from './connection';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(resolveBackendPath('migrations'))) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(resolveBackendPath('migrations', fileName), 'utf8');
    migrations[fileName] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Runs `callback` while holding an advisory lock, so that only one server at a time runs it. */
export async function runExclusively(
  { db }: Connection,
  lockName: string,
  callback: () => Promise<void>,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${lockName}))`.execute(transaction);
    await callback();
  });
}

export async function migrateDatabase(connection: Connection): Promise<void> {
  await runExclusively(connection, 'migrations', async () => {
    await runWorkerMigrations({ pgPool: connection.pool, logger: new Logger(() => () => undefined) });
    const migrator = new Migrator({ db: connection.db, provider: { getMigrations: readMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
