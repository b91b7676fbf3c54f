import { readdir } from 'node:fs/promises';
import { createConnection } from '@platazo/backend/db/connection';
import { migrateDatabase } from '@platazo/backend/db/migrate';
import { resolveBackendPath } from '@platazo/backend/paths';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/template-database';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

function openConnection(options?: { statementTimeoutMs: number }) {
  const connection = createConnection(database.url, options);
  onTestFinished(() => connection.pool.end());
  return connection;
}

test('concurrent migrations of an empty database apply each file once', async () => {
  const connections = [openConnection(), openConnection(), openConnection()];
  await Promise.all(connections.map(migrateDatabase));
  const { rows } = await connections[0].pool.query('select name from kysely_migration order by name');
  expect(rows.map((row) => row.name)).toEqual(await readdir(resolveBackendPath('migrations')));
});

test('a statement is canceled at the statement timeout', async () => {
  const { pool } = openConnection({ statementTimeoutMs: 200 });
  await expect(pool.query('select pg_sleep(600)')).rejects.toThrow('statement timeout');
});
