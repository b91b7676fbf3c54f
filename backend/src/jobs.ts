import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from './context';
import { expireDishTrends } from './services/feed/trending';
import { removeUnusedPhoto } from './services/photos/media';

const RESTART_DELAY_MS = 2000;

const CRONTAB_LINES = ['17 * * * * delete_expired_rows', '47 * * * * expire_dish_trends'];

const photoPayloadSchema = z.object({ storageKey: z.string() });

export async function deleteExpiredRows({ db }: AppContext): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<', new Date()).execute();
  await db.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
  await db
    .deleteFrom('sign_in_codes')
    .where(sql<boolean>`greatest(sent_at, failure_window_started_at) < now() - interval '1 day'`)
    .execute();
}

function createRunner(context: AppContext, log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    // Unbatched, a database error while recording a job's result is an unhandled rejection, which ends the
    // process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    crontab: CRONTAB_LINES.join('\n'),
    taskList: {
      remove_unused_photo: (payload) =>
        removeUnusedPhoto(context, photoPayloadSchema.parse(payload).storageKey),
      expire_dish_trends: () => expireDishTrends(context),
      delete_expired_rows: () => deleteExpiredRows(context),
    },
  });
}

/** Runs this server's share of the job queue in PostgreSQL, restarting the runner whenever it fails. */
export function startJobRunner(context: AppContext, log: FastifyBaseLogger): { stop(): Promise<void> } {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        const runner = await createRunner(context, log);
        // A runner whose first poll fails caches that failure and never takes a job.
        const pollFailure = once(runner.events, 'worker:getJob:error');
        await Promise.race([
          runner.promise,
          Promise.race([stopRequest, pollFailure]).then(() => runner.stop()),
        ]);
      } catch (error) {
        log.error({ err: error }, 'job_runner_failed');
      }
      await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
