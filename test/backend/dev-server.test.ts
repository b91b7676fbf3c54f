import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { REVIEWS } from '@platazo/dev/sample/reviews';
import { sampleTranslator } from '@platazo/dev/sample/translator';
import { getDatabaseUrl, runServerStatement } from '@platazo/dev/server/database';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, inject, test, vi } from 'vitest';
import { createClient, MADRID } from '../support/client';
import { reservePort } from '../support/ports';
import { createTestDatabase } from '../support/template-database';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..', '..');
const SEEDING_TIMEOUT_MS = 400_000;
const READY_TEXT = 'Code inbox';

const cleanupCallbacks: (() => Promise<unknown>)[] = [];

afterAll(async () => {
  for (const callback of cleanupCallbacks.reverse()) await callback();
});

/** Runs what `npm run dev:api` runs, ignoring the developer's own settings. */
async function spawnDevApi(variables: Record<string, string>) {
  const port = await reservePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start-api.ts'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      DEV_HOST: '',
      SAMPLE_DATA: '',
      SAMPLE_PACK_DIR: '',
      LIBRETRANSLATE_URL: '',
      PORT: String(port),
      ...variables,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(text: string) {
    await vi.waitUntil(() => output.includes(text) || child.exitCode !== null, SEEDING_TIMEOUT_MS);
    expect(output).toContain(text);
  }

  function stop(signal: NodeJS.Signals = 'SIGINT') {
    child.kill(signal);
    return result;
  }

  cleanupCallbacks.push(() => stop('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  return { port, url, guest: createClient(url), result, waitForOutput, stop };
}

type DevApi = Awaited<ReturnType<typeof spawnDevApi>>;

async function startDevApi(variables: Record<string, string>) {
  const api = await spawnDevApi(variables);
  await api.waitForOutput(READY_TEXT);
  return api;
}

async function requestCode({ guest }: DevApi, email: string): Promise<string> {
  await guest.post('/auth/code', { email });
  return (await guest.get('/dev/inbox', { to: email })).items[0].code;
}

async function signIn(api: DevApi, email: string) {
  const { token, user } = await api.guest.post('/auth/session', {
    email,
    code: await requestCode(api, email),
  });
  return { ...createClient(api.url, token), id: user.id };
}

describe('on a missing database, killed while seeding and started again', () => {
  const databaseName = `platazo_test_${randomBytes(6).toString('hex')}`;
  const variables = { DATABASE_URL: getDatabaseUrl(databaseName) };
  let api: DevApi;

  beforeAll(async () => {
    cleanupCallbacks.push(
      () => runServerStatement(`drop database if exists ${databaseName} with (force)`),
      () => rm(path.join(ROOT_DIRECTORY, 'dev', '.data', databaseName), { recursive: true, force: true }),
    );
    const interruptedApi = await spawnDevApi(variables);
    await interruptedApi.waitForOutput('reviews 100/');
    await interruptedApi.stop('SIGKILL');
    api = await startDevApi(variables);
  }, SEEDING_TIMEOUT_MS);

  test('every sample review exists once', async () => {
    const pool = new pg.Pool({ connectionString: variables.DATABASE_URL });

    const { rowCount } = await pool.query('select from reviews').finally(() => pool.end());

    expect(rowCount).toBe(REVIEWS.length);
  });

  test('a guest finds a sample dish with its photo', async () => {
    const { items } = await api.guest.get('/dishes/search', { q: 'tortilla', ...MADRID });

    const photo = await api.guest.send('GET', items[0].photoUrl);

    expect(photo.headers.get('content-type')).toBe('image/webp');
  });

  test('the sample member has a full Podium', async () => {
    const member = await signIn(api, 'lucia@platazo.test');

    expect((await member.get(`/users/${member.id}`)).podium).toHaveLength(3);
  });

  test('the sample moderator has open reports', async () => {
    const moderator = await signIn(api, 'marta@platazo.test');

    expect((await moderator.get('/reports/count')).openCount).toBeGreaterThan(0);
  });

  test('a further start does not seed', async () => {
    const secondApi = await startDevApi(variables);

    expect((await secondApi.stop()).output).not.toContain('Seeding');
  });

  test('the stand-in translator knows the notes as they are served', async () => {
    const { items } = await api.guest.get('/feed/community', { limit: 50 });

    for (const { note, lang } of items.filter((review: any) => review.note)) {
      const request = {
        text: note,
        sourceLanguage: lang,
        targetLanguage: lang === 'es' ? 'en' : 'es',
      } as const;
      await expect(sampleTranslator.translate({ ...request, protectedNames: [] })).resolves.not.toBe(note);
    }
    expect.hasAssertions();
  });
});

describe('with SAMPLE_DATA=none', () => {
  let databaseUrl: string;
  let api: DevApi;

  beforeAll(async () => {
    const database = await createTestDatabase(inject('templateDatabaseName'));
    cleanupCallbacks.push(database.drop);
    databaseUrl = database.url;
    api = await startDevApi({ DATABASE_URL: databaseUrl, SAMPLE_DATA: 'none' });
  });

  test('the feed is empty', async () => {
    expect((await api.guest.get('/feed/community')).items).toEqual([]);
  });

  test('a sign-in code is printed and shown on the inbox page', async () => {
    const code = await requestCode(api, 'cook@example.test');

    await api.waitForOutput(`${code} for cook@example.test`);
    expect(await api.guest.get('/dev')).toContain(code);
  });

  test('the basemap has features for every layer of its style', async () => {
    const style = await api.guest.get('/dev/map/style.json');

    const { features } = await api.guest.get(style.sources.basemap.data);

    const expectedKinds = new Set(style.layers.flatMap((layer: any) => layer.filter?.at(-1) ?? []));
    expect(new Set(features.map((feature: any) => feature.properties.kind))).toEqual(expectedKinds);
  });

  test("a later start adds no sample data beside a developer's own account", async () => {
    await signIn(api, 'developer@example.test');

    const secondApi = await startDevApi({ DATABASE_URL: databaseUrl });

    expect((await secondApi.guest.get('/users/search', { q: 'lucia' })).items).toEqual([]);
    await secondApi.stop();
  });

  test('a busy port gives one message that names PORT', async () => {
    const { result } = await spawnDevApi({ DATABASE_URL: databaseUrl, PORT: String(api.port) });

    expect(await result).toEqual({
      exitCode: 1,
      output: `Port ${api.port} is in use by another program. Set PORT to a free port.\n`,
    });
  });

  test('SIGINT stops the server with exit code 0', async () => {
    const secondApi = await startDevApi({ DATABASE_URL: databaseUrl, SAMPLE_DATA: 'none' });

    expect((await secondApi.stop('SIGINT')).exitCode).toBe(0);
  });
});

test('an unreachable PostgreSQL gives one message that names DATABASE_URL', async () => {
  const closedPort = await reservePort();

  const { result } = await spawnDevApi({
    DATABASE_URL: `postgres://cook:secret@127.0.0.1:${closedPort}/platazo`,
  });

  expect(await result).toEqual({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
});

test('the stand-in translator rejects text that is not a sample note', async () => {
  const translation = sampleTranslator.translate({
    text: 'Muy rico.',
    sourceLanguage: 'es',
    targetLanguage: 'en',
    protectedNames: [],
  });

  await expect(translation).rejects.toThrow('only the sample notes');
});
