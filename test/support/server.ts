import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Translator } from '@platazo/backend/context';
import { createSession } from '@platazo/backend/services/accounts/sessions';
import { buildDevServer } from '@platazo/dev/server/dev-server';
import { afterAll, beforeAll, inject } from 'vitest';
import { createClient } from './client';
import { reservePort } from './ports';
import { createTestDatabase } from './template-database';

const prefixingTranslator: Translator = {
  translate: async ({ text, targetLanguage }) => `[${targetLanguage}] ${text}`,
};

/** Starts the real server on loopback with a database and photo directory of its own. Options: see `DevServerOptions`. */
export async function startTestServer({ adapters, publicSettings, ...options }: Record<string, any> = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'platazo-photos-'));
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const { app, context, inbox } = await buildDevServer({
    databaseUrl: database.url,
    photoDirectory,
    publicSettings: { publicUrl: url, ...publicSettings },
    adapters: { translator: prefixingTranslator, ...adapters },
    ...options,
  });
  await app.listen({ host: '127.0.0.1', port });
  const guest = createClient(url);

  /** Creates a signed-in member without the code exchange, which has tests of its own. */
  async function createMember({ role = 'member', ...profile }: Record<string, any> = {}) {
    const suffix = randomBytes(5).toString('hex');
    const email = `${suffix}@example.test`;
    const user = await context.db
      .insertInto('users')
      .values({ email, role, language: 'en' })
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = await createSession(context.db, user.id);
    const client = createClient(url, token);
    const { handle } = await client.patch('/me', { handle: `user_${suffix}`, acceptTerms: true, ...profile });
    return { ...client, id: user.id, handle: handle as string, email, token };
  }

  /** Signs in through the code exchange. */
  async function signIn(email: string) {
    await guest.post('/auth/code', { email });
    const { token } = await guest.post('/auth/session', { email, code: inbox.listMessages(email)[0].code });
    return { ...createClient(url, token), token: token as string };
  }

  async function close() {
    await app.close();
    await database.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  const query = async (text: string, values?: unknown[]) => (await context.pool.query(text, values)).rows;
  return {
    url,
    app,
    context,
    inbox,
    photoDirectory,
    databaseUrl: database.url,
    guest,
    createMember,
    signIn,
    query,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['createMember']>>;

/** Runs one server for the enclosing file or `describe` block. The object is filled in before the first test. */
export function useTestServer(options?: Record<string, any>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
