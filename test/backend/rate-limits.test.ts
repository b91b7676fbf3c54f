import { DEFAULT_RATE_LIMITS } from '@platazo/backend/http/rate-limits';
import { describe, expect, test } from 'vitest';
import { createClient, type TestClient } from '../support/client';
import { useTestServer } from '../support/server';

const LOW_LIMITS = {
  ...DEFAULT_RATE_LIMITS,
  read: { perAddress: 20, windowMinutes: 10 },
  upload: { perAddress: 3, perMember: 2, windowMinutes: 10 },
  signIn: { perAddress: 1, windowMinutes: 10 },
};

/** Sends no body: a POST within its limit answers 400, and one over it 429. */
async function collectStatuses(client: TestClient, call: string, addresses: string[]): Promise<number[]> {
  const [method, path] = call.split(' ');
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await client.send(method, path, undefined, { 'x-forwarded-for': address })).status);
  }
  return statuses;
}

describe('behind a trusted proxy', () => {
  const server = useTestServer({ rateLimits: LOW_LIMITS, trustedProxies: ['127.0.0.1'] });

  test.each([
    ['two IPv4 addresses', ['192.0.2.1', '192.0.2.2']],
    ['two IPv6 networks', ['2001:db8:0:1::1', '2001:db8:0:2::1']],
    ['two IPv4-mapped addresses', ['::ffff:192.0.2.3', '::ffff:192.0.2.4']],
  ])('counts %s separately', async (_name, addresses) => {
    expect(await collectStatuses(server.guest, 'POST /auth/session', addresses)).toEqual([400, 400]);
  });

  test.each([
    ['one IPv6 /64 network', ['2001:db8:0:3::1', '2001:DB8:0:3:ffff::2']],
    ['an IPv4 address and its mapped form', ['192.0.2.5', '::ffff:192.0.2.5']],
    [
      'a client that prepends its own X-Forwarded-For',
      ['198.51.100.1, 192.0.2.6', '198.51.100.2, 192.0.2.6'],
    ],
  ])('counts %s together', async (_name, addresses) => {
    expect(await collectStatuses(server.guest, 'POST /auth/session', addresses)).toEqual([400, 429]);
  });

  test('names the limit and the delay in the language of the caller', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.7', 'accept-language': 'es' };
    await server.guest.send('POST', '/auth/session', {}, headers);
    const response = await server.guest.send('POST', '/auth/session', {}, headers);
    expect(response.body.message).toMatch(
      /^Has llegado al límite de 1 en 10 min\. Vuelve a intentarlo en \d+ min/,
    );
    expect(Number(response.headers.get('retry-after'))).toBe(response.body.details.retryAfterSeconds);
  });

  test('admits an address again after the window', async () => {
    await collectStatuses(server.guest, 'POST /auth/session', ['192.0.2.8', '192.0.2.8']);
    await server.query('update rate_limits set expire = 0');
    expect(await collectStatuses(server.guest, 'POST /auth/session', ['192.0.2.8'])).toEqual([400]);
  });

  test('limits a member across addresses', async () => {
    const addresses = ['192.0.2.9', '192.0.2.10', '192.0.2.11'];
    expect(await collectStatuses(await server.createMember(), 'POST /media', addresses)).toEqual([
      400, 400, 429,
    ]);
  });

  test('one member cannot use up the uploads of a shared address', async () => {
    await collectStatuses(await server.createMember(), 'POST /media', Array(5).fill('192.0.2.12'));
    expect(await collectStatuses(await server.createMember(), 'POST /media', ['192.0.2.12'])).toEqual([400]);
  });

  test('limits requests with an invalid token', async () => {
    const client = createClient(server.url, 'invalid');
    const statuses = await collectStatuses(client, 'GET /me', Array(21).fill('192.0.2.13'));
    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  test.each(['GET /health/live', 'GET /health/ready'])('never limits %s', async (call) => {
    expect(await collectStatuses(server.guest, call, Array(21).fill('192.0.2.14'))).toEqual(
      Array(21).fill(200),
    );
  });
});

describe('with no trusted proxy', () => {
  const server = useTestServer({ rateLimits: LOW_LIMITS });

  test('ignores X-Forwarded-For', async () => {
    expect(await collectStatuses(server.guest, 'POST /auth/session', ['192.0.2.1', '192.0.2.2'])).toEqual([
      400, 429,
    ]);
  });
});

describe('at the default limits', () => {
  const server = useTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

  test('a table of twenty on one address signs up and posts a ten-dish meal each', async () => {
    const diners = [];
    for (let seat = 1; seat <= 20; seat += 1) {
      const diner = await server.signIn(`diner_${seat}@example.test`);
      await diner.patch('/me', { handle: `diner_${seat}`, acceptTerms: true });
      diners.push(diner);
    }
    async function postMeal(diner: TestClient): Promise<void> {
      const place = await diner.createPlace();
      for (let course = 1; course <= 10; course += 1) {
        await diner.publishReview({ placeId: place.id, dishName: `Course ${course}` });
      }
    }
    await Promise.all(diners.map(postMeal));
    expect(await server.query('select from reviews')).toHaveLength(200);
  });
});
