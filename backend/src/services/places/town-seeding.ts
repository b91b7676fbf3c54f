import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { readBatches } from '../../batches';
import type { Database } from '../../db/connection';
import { resolveBackendPath } from '../../paths';
import { insertTowns, type GeoNamesTown } from './towns';

const BATCH_SIZE = 250;

/** Reads in a child process, because loading the package would leave the server's heap enlarged. */
async function* readPackagedTowns(): AsyncGenerator<GeoNamesTown> {
  const scriptPath = resolveBackendPath('scripts', 'print-towns.mjs');
  const child = spawn(process.execPath, [scriptPath], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  try {
    for await (const line of createInterface(child.stdout)) yield JSON.parse(line);
    const [exitCode, signal] = await exit;
    if (exitCode !== 0) throw new Error(`${scriptPath} ended with ${signal ?? exitCode}`);
  } finally {
    child.kill();
  }
}

/** Fills the towns table if it is empty. One transaction, so that an interrupted start leaves it empty. */
export async function seedTowns(db: Database): Promise<void> {
  if (await db.selectFrom('towns').select('id').limit(1).executeTakeFirst()) return;
  await db.transaction().execute(async (transaction) => {
    for await (const towns of readBatches(readPackagedTowns(), BATCH_SIZE))
      await insertTowns(transaction, towns);
  });
  await sql`vacuum analyze towns`.execute(db);
}
