import type { Connection } from '../db/connection';
import { migrateDatabase } from '../db/migrate';

/** Brings a database up to date. Every entry point calls it before any other query. */
export async function prepareDatabase(connection: Connection): Promise<void> {
  await migrateDatabase(connection);
}
