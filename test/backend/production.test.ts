import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { DEFAULT_RATE_LIMITS } from '@platazo/backend/http/rate-limits';
import { resolveBackendPath } from '@platazo/backend/paths';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client';
import { reservePort } from '../support/ports';
import {
  buildProductionServer,
  spawnProductionServer,
  startProductionServer,
  type ProductionServer,
} from '../support/production-server';
import { useTestServer } from '../support/server';
import { connectSocket } from '../support/sockets';

// Supplies the database, photo directory, inbox and members that the built servers use.
const fixture = useTestServer();

function buildVariables(overrides: Record<string, string> = {}) {
  return {
    DATABASE_URL: fixture.databaseUrl,
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: fixture.url,
    CONTACT_EMAIL: 'hola@platazo.test',
    SMTP_URL: fixture.inbox.smtpUrl,
    PHOTO_DIRECTORY: fixture.photoDirectory,
    // Never called. It lets the server start where Apertium is not installed.
    LIBRETRANSLATE_URL: fixture.url,
    ...overrides,
  };
}

/** Starts a server that lasts for one test. */
async function startSecondServer(overrides?: Record<string, string>) {
  const server = await startProductionServer(buildVariables({ PGAPPNAME: 'second_server', ...overrides }));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const SECOND_SERVER_BACKENDS = `pg_stat_activity where datname = current_database() and application_name = 'second_server'`;
const dropSecondServerConnections = () =>
  fixture.query(`select pg_terminate_backend(pid) from ${SECOND_SERVER_BACKENDS}`);

/** Starts a publish that inserts its review and then waits for a lock, until `releaseLock` is called. */
async function startBlockedPublish(server: ProductionServer, signal?: AbortSignal) {
  const { dish } = await (await fixture.createMember()).publishReview();
  const author = await fixture.createMember();
  const body = await author.buildReviewBody({ id: randomUUID(), placeId: dish.placeId });
  const lockHolder = await fixture.context.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table dishes in share mode');

  const status = createClient(server.url, author.token, signal)
    .send('POST', '/reviews', body)
    .then(
      (response) => response.status,
      () => 'no reply',
    );
  await expect
    .poll(() => fixture.query(`select from ${SECOND_SERVER_BACKENDS} and wait_event = 'relation'`))
    .toHaveLength(1);
  return { author, body, status, releaseLock: () => lockHolder.query('rollback') };
}

let firstServer: ProductionServer;
beforeAll(async () => {
  await buildProductionServer();
  firstServer = await startProductionServer(buildVariables());
});
afterAll(() => firstServer.stop('SIGKILL'));

test('the bundle holds only backend and contract source', async () => {
  const { sources } = JSON.parse(await readFile(resolveBackendPath('dist/main.js.map'), 'utf8'));
  expect(sources).toContain('../../contract/src/limits.ts');
  expect(sources.filter((source: string) => /^\.\.\/\.\.\/(?!contract\/)/.test(source))).toEqual([]);
});

describe('startup', () => {
  test('one message names every missing setting', async () => {
    const { exitCode, output } = spawnProductionServer({});
    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(
      /^Platazo cannot start.*DATABASE_URL.*PUBLIC_URL.*CONTACT_EMAIL.*SMTP_URL.*PHOTO_DIRECTORY/s,
    );
  });

  test('a refused database login names DATABASE_URL without its password', async () => {
    const url = Object.assign(new URL(fixture.databaseUrl), {
      username: 'missing_role',
      password: 'hunter2',
    });
    const { exitCode, output } = spawnProductionServer(buildVariables({ DATABASE_URL: url.href }));
    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('DATABASE_URL: ');
    expect(output.stdout + output.stderr).not.toContain('hunter2');
  });

  test('an unwritable photo directory is named', async () => {
    const { exitCode, output } = spawnProductionServer(
      buildVariables({ PHOTO_DIRECTORY: import.meta.filename }),
    );
    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('PHOTO_DIRECTORY: ');
  });
});

describe('two servers', () => {
  test('a follow and a publish on one reach a socket on the other', async () => {
    const secondServer = await startSecondServer();
    const [author, follower] = await Promise.all([fixture.createMember(), fixture.createMember()]);
    const { events } = await connectSocket(firstServer.url, follower.token);
    await createClient(secondServer.url, follower.token).put(`/users/${author.id}/follow`);
    const { review } = await createClient(secondServer.url, author.token).publishReview();
    await expect.poll(() => events).toEqual([{ name: 'feed:new', payload: { reviewId: review.id } }]);
  });

  test('a rate limit used up on one applies on the other', async () => {
    const secondServer = await startSecondServer();
    const { token } = await fixture.createMember();
    const sendEmptyUpload = (server: ProductionServer) =>
      createClient(server.url, token).send('POST', '/media');
    for (let count = 0; count < Number(DEFAULT_RATE_LIMITS.upload.perMember); count += 1) {
      expect((await sendEmptyUpload(firstServer)).status).toBe(400);
    }
    expect((await sendEmptyUpload(secondServer)).status).toBe(429);
  });
});

describe.each([
  {
    failure: 'is killed',
    causeFailure: (server: ProductionServer) => server.stop('SIGKILL'),
    expectedStatus: 'no reply',
  },
  {
    failure: 'loses its database connections',
    causeFailure: dropSecondServerConnections,
    expectedStatus: 503,
  },
])('when a server $failure', ({ causeFailure, expectedStatus }) => {
  test('a publish cut inside its transaction counts once after a retry on the other server', async () => {
    const secondServer = await startSecondServer();
    const { author, body, status, releaseLock } = await startBlockedPublish(secondServer);
    await causeFailure(secondServer);
    expect(await status).toBe(expectedStatus);
    await releaseLock();
    const { dish } = await createClient(firstServer.url, author.token).post('/reviews', body);
    expect(dish.reviewCount).toBe(2);
  });

  test('a burst of publishes loses no acknowledged review and doubles none', async () => {
    const secondServer = await startSecondServer();
    const author = await fixture.createMember();
    const reviewIds = Array.from({ length: 20 }, () => randomUUID()).sort();
    const bodies = await Promise.all(reviewIds.map((id) => author.buildReviewBody({ id })));
    const listStoredReviews = () =>
      fixture.query(
        `select reviews.id, review_count from reviews join dishes on dishes.id = dish_id
        where author_id = $1 order by reviews.id`,
        [author.id],
      );
    const buildExpectedRows = (ids: string[]) => ids.map((id) => ({ id, review_count: 1 }));

    const publishes = bodies.map((body) =>
      createClient(secondServer.url, author.token).post('/reviews', body),
    );
    await Promise.any(publishes);
    await causeFailure(secondServer);
    const acknowledgedIds = (await Promise.allSettled(publishes)).flatMap((result) =>
      result.status === 'fulfilled' ? [result.value.review.id] : [],
    );
    expect(await listStoredReviews()).toEqual(expect.arrayContaining(buildExpectedRows(acknowledgedIds)));

    await Promise.all(
      bodies.map((body) => createClient(firstServer.url, author.token).post('/reviews', body)),
    );
    expect(await listStoredReviews()).toEqual(buildExpectedRows(reviewIds));
  });
});

describe('recovery', () => {
  test('after lost database connections, sockets reconnect and events cross again', async () => {
    const secondServer = await startSecondServer();
    const { token } = await fixture.createMember();
    const { socket, events } = await connectSocket(secondServer.url, token);
    const reconnection = new Promise<void>((resolve) => socket.once('connect', resolve));
    await dropSecondServerConnections();
    await reconnection;
    const { review } = await createClient(firstServer.url, token).publishReview();
    await expect.poll(() => events).toEqual([{ name: 'feed:new', payload: { reviewId: review.id } }]);
    // A leaked pool slot would block the shutdown.
    expect(await secondServer.stop('SIGTERM')).toBe(0);
  });

  test('mail being down gives a clear error, and the next request succeeds once it is back', async () => {
    const port = await reservePort();
    const secondServer = await startSecondServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    const requestCode = () =>
      createClient(secondServer.url).send('POST', '/auth/code', { email: 'cook@example.test' });
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'delivery_unavailable' } });

    const inboxPort = Number(new URL(fixture.inbox.smtpUrl).port);
    const relay = createServer((socket) => socket.pipe(connect(inboxPort, '127.0.0.1')).pipe(socket));
    onTestFinished(() => void relay.close());
    await once(relay.listen(port, '127.0.0.1'), 'listening');
    expect((await requestCode()).status).toBe(204);
    expect(fixture.inbox.listMessages('cook@example.test')).toHaveLength(1);
  });

  test('SIGTERM closes sockets, finishes the request in flight and exits with 0', async () => {
    const secondServer = await startSecondServer();
    const { author, status, releaseLock } = await startBlockedPublish(secondServer);
    const { socket } = await connectSocket(secondServer.url, author.token);
    const exitCode = secondServer.stop('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
    await releaseLock();
    expect(await status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('SIGTERM lets a publish finish after its client has disconnected', async () => {
    const secondServer = await startSecondServer();
    const controller = new AbortController();
    const { author, body, releaseLock } = await startBlockedPublish(secondServer, controller.signal);
    const { events } = await connectSocket(firstServer.url, author.token);
    controller.abort();
    const exitCode = secondServer.stop('SIGTERM');
    // Lets the shutdown reach its last step, which it does not announce.
    await setTimeout(1000);
    await releaseLock();
    expect(await exitCode).toBe(0);
    await expect.poll(() => events).toEqual([{ name: 'feed:new', payload: { reviewId: body.id } }]);
    expect(secondServer.output.stdout).not.toContain('internal_error');
  });
});
