import { readdir } from 'node:fs/promises';
import type { TestServer } from './server';

/** Returns the names of the tables in which any column of any row contains one of `texts`, ignoring case. */
export async function findTablesContaining(server: TestServer, texts: string[]): Promise<string[]> {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const pattern = texts.join('|');
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await server.query(`select from ${tablename} as entry where entry::text ~* $1`, [pattern]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Returns the names of the photo files that no row of `media` references. */
export async function findOrphanedPhotoFiles(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.photoDirectory, { recursive: true, withFileTypes: true });
  const media = await server.query('select storage_key from media');
  return entries
    .filter((entry) => entry.isFile() && !media.some((row) => entry.name.includes(row.storage_key)))
    .map((entry) => entry.name);
}
