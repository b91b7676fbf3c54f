import type { Connection } from '../db/connection';
import { migrateDatabase, runExclusively } from '../db/migrate';
import { seedTowns } from './places/town-seeding';

/** Brings a database up to date. Every entry point calls it before any other query. */
export async function prepareDatabase(connection: Connection): Promise<void> {
  await migrateDatabase(connection);
  await runExclusively(connection, 'towns', () => seedTowns(connection.db));
}
