import { setTimeout } from 'node:timers/promises';
import { Kysely, PostgresDialect, type RawBuilder, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export interface Connection {
  db: Database;
  pool: pg.Pool;
}

interface ConnectionOptions {
  poolSize?: number;
  /** Also bounds the idle time of a transaction, so that a stalled server releases its locks. Default: none. */
  statementTimeoutMs?: number;
}

const DEFAULT_POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const IDLE_POLL_INTERVAL_MS = 10;
const DEADLOCK_ERROR_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 5;

// The query on a dropped connection rejects by itself, but an 'error' event with no listener ends the process.
const ignoreConnectionError = () => undefined;

export function createConnection(
  databaseUrl: string,
  { poolSize = DEFAULT_POOL_SIZE, statementTimeoutMs }: ConnectionOptions = {},
): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: statementTimeoutMs,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Without TCP keep-alive, a LISTEN connection that the network dropped would never reconnect.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Idle connections stay open because they hold the prepared statements.
    idleTimeoutMillis: 0,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return { pool, db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}

/**
 * Ends the pool once nothing uses it. `pool.end()` alone waits for the running queries but refuses the ones that
 * follow them, and abandons those that have no client yet.
 */
export async function closeConnection({ pool }: Connection): Promise<void> {
  do await setTimeout(IDLE_POLL_INTERVAL_MS);
  while (pool.idleCount < pool.totalCount || pool.waitingCount > 0);
  await pool.end();
}

/** Runs `callback` in a transaction and retries on deadlock, so `callback` must have no outside effects. */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await db.transaction().execute(callback);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

const statementNames = new Map<string, string>();

/**
 * Runs a read as a named prepared statement, which skips parsing and planning. Every distinct SQL text
 * stays prepared on every connection, so pass lists as one array parameter.
 */
export async function queryPrepared<ResultRow extends object>(
  { db, pool }: Connection,
  query: RawBuilder<ResultRow>,
): Promise<ResultRow[]> {
  const { sql: text, parameters } = query.compile(db);
  const name = statementNames.get(text) ?? `platazo_${statementNames.size}`;
  statementNames.set(text, name);
  const { rows } = await pool.query<ResultRow>({ name, text, values: [...parameters] });
  return rows;
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
