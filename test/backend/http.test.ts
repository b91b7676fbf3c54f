import { Writable } from 'node:stream';
import { registerJsonHandling } from '@platazo/backend/http/json';
import fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { useTestServer } from '../support/server';

const ALLOWED_ORIGIN = 'https://web.platazo.test';

const logLines: string[] = [];
const logStream = new Writable({
  write(line, _encoding, callback) {
    logLines.push(String(line));
    callback();
  },
});
const server = useTestServer({ corsOrigins: [ALLOWED_ORIGIN], log: { level: 'info', stream: logStream } });

async function sendRawBody(body: string | Buffer, contentType = 'application/json') {
  const { token } = await server.createMember();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
  return { status: response.status, body: await response.json() };
}

function findLogEntries(response: { headers: Headers }) {
  return logLines
    .map((line) => JSON.parse(line))
    .filter((entry) => entry.reqId === response.headers.get('x-request-id'));
}

describe('replies', () => {
  function sendReply(reply: object) {
    const app = fastify();
    registerJsonHandling(app);
    const response = { 200: z.object({ items: z.array(z.object({ handle: z.string() })) }) };
    return app.get('/', { schema: { response } }, async () => reply).inject('/');
  }

  test('a field that the schema does not declare is left out', async () => {
    const response = await sendReply({ items: [{ handle: 'ana', email: 'ana@platazo.test' }], total: 1 });

    expect(response.json()).toEqual({ items: [{ handle: 'ana' }] });
  });

  test('a reply that violates its schema is not sent', async () => {
    expect((await sendReply({ items: [{ handle: null }] })).statusCode).toBe(500);
  });
});

describe('request bodies', () => {
  test('a body over 64 KB is refused with the limit', async () => {
    expect(await sendRawBody(JSON.stringify({ bio: 'x'.repeat(64 * 1024) }))).toEqual({
      status: 413,
      body: { code: 'body_too_large', message: 'The request is over the 64 KB limit.' },
    });
  });

  test.each([
    ['truncated JSON', '{"bio": "'],
    ['Latin-1 text', Buffer.from('{"bio": "piña"}', 'latin1')],
    ['a __proto__ key', '{"__proto__": {"role": "moderator"}}'],
  ])('%s is refused', async (_name, body) => {
    expect(await sendRawBody(body)).toMatchObject({ status: 400, body: { code: 'invalid_json' } });
  });

  test('a byte order mark is ignored', async () => {
    expect(await sendRawBody('\ufeff{"bio": "piña"}')).toMatchObject({ status: 200, body: { bio: 'piña' } });
  });

  test('another content type is 415', async () => {
    expect((await sendRawBody('bio=x', 'application/x-www-form-urlencoded')).status).toBe(415);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    '%s with no body is accepted where no body is needed',
    async (contentType) => {
      const [follower, followee] = await Promise.all([server.createMember(), server.createMember()]);
      const response = await follower.send('PUT', `/users/${followee.id}/follow`, undefined, {
        'content-type': contentType,
      });
      expect(response.status).toBe(204);
    },
  );
});

describe('empty query parameters', () => {
  test.each([
    '/dishes/search?lat=40&lng=-3&q=&radius=&cuisine=&diet=&verdict=&cursor=&limit=',
    '/feed/community?lat&lng',
  ])('count as unset in %s', async (path) => {
    expect(await server.guest.get(path)).toMatchObject({ items: [], nextCursor: null });
  });

  test('are refused where a value is required', async () => {
    expect((await server.guest.send('GET', '/dishes/search?lat=&lng=')).status).toBe(400);
  });
});

describe('errors', () => {
  test.each([
    ['es-ES', 'Esto ya no está disponible.'],
    ['ca, es;q=0.8, en;q=0.5', 'Esto ya no está disponible.'],
    ['fr', 'This is no longer available.'],
    [';;q=', 'This is no longer available.'],
  ])('Accept-Language %j gives %j', async (language, message) => {
    const response = await server.guest.send('GET', '/unknown', undefined, { 'accept-language': language });
    expect(response).toMatchObject({ status: 404, body: { code: 'not_found', message } });
  });

  test('a malformed URL gets the usual error body', async () => {
    expect(await server.guest.send('GET', '/dishes/%E0%A4%A')).toMatchObject({
      status: 400,
      body: { code: 'invalid_input' },
    });
  });
});

describe('headers', () => {
  test.each(['/health/live', '/me', '/unknown'])(
    '%s has security headers and is not cached',
    async (path) => {
      const { headers } = await server.guest.send('GET', path);
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining("default-src 'self'"),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
      });
    },
  );

  test.each(['/health/live', '/me', '/unknown', '/%zz'])(
    '%s has a request id made by the server',
    async (path) => {
      const { headers } = await server.guest.send('GET', path, undefined, { 'x-request-id': 'from-client' });
      expect(headers.get('x-request-id')).toMatch(/^[0-9a-f-]{36}$/);
    },
  );

  test.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://web.platazo.test.example.test', null],
  ])('a preflight from %s allows %s', async (origin, expectedOrigin) => {
    const { headers } = await server.guest.send('OPTIONS', '/me', undefined, {
      origin,
      'access-control-request-method': 'PATCH',
    });
    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });

  test('an allowed origin can read a 401', async () => {
    const { headers } = await server.guest.send('GET', '/me', undefined, { origin: ALLOWED_ORIGIN });
    expect(headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
  });
});

describe('logs', () => {
  test('a request is logged with its id and route pattern', async () => {
    const response = await server.guest.send('GET', '/reviews/not-an-id');
    await expect
      .poll(() => findLogEntries(response))
      .toMatchObject([{ method: 'GET', route: '/reviews/:id', status: 400 }]);
  });

  test('hold no token, code, address, search text or position', async () => {
    logLines.length = 0;
    const member = await server.signIn('private@example.test');
    const [{ code }] = server.inbox.listMessages('private@example.test');
    await server.guest.post('/auth/code', { phone: '+34600987654' });
    await member.send('GET', '/dishes/search?q=halal&lat=40.41681&lng=-3.70381');
    const lastResponse = await member.send('GET', '/unknown?lat=40.41681');
    await expect.poll(() => findLogEntries(lastResponse)).toHaveLength(1);

    const logText = logLines.join('');
    for (const secret of [
      member.token,
      'private@',
      '600987654',
      'halal',
      '40.41681',
      '3.70381',
      '127.0.0.1',
    ]) {
      expect(logText).not.toContain(secret);
    }
    expect(logText).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('a database error is logged without its row, and answered without its cause', async () => {
    await server.query(`alter table users add constraint failing_bio check (bio <> 'fails')`);
    const member = await server.createMember();
    const response = await member.send('PATCH', '/me', { bio: 'fails' });
    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    });
    const logText = JSON.stringify(findLogEntries(response));
    expect(logText).toContain('failing_bio');
    expect(logText).not.toContain(member.email);
  });
});
