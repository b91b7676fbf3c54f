import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from './context';
import { removeUnusedPhoto } from './services/photos/media';

const photoPayloadSchema = z.object({ storageKey: z.string() });

export async function deleteExpiredRows({ db }: AppContext): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<', new Date()).execute();
  await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
  await db
    .deleteFrom('sign_in_codes')
    .where(sql<boolean>`greatest(sent_at, failure_window_started_at) < now() - interval '1 day'`)
    .execute();
}

/** Starts this server's share of the job queue, which lives in PostgreSQL. */
export function startJobRunner(context: AppContext, log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    crontab: '17 * * * * delete_expired_rows',
    taskList: {
      remove_unused_photo: (payload) =>
        removeUnusedPhoto(context, photoPayloadSchema.parse(payload).storageKey),
      delete_expired_rows: () => deleteExpiredRows(context),
    },
  });
}
