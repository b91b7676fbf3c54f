import { randomUUID } from 'node:crypto';
import type { Translator } from '@platazo/backend/context';
import { beforeEach, expect, test, vi } from 'vitest';
import { hideTarget } from '../support/moderation';
import { useTestServer } from '../support/server';

const NOTE = 'Está muy rica';

const translate = vi.fn<Translator['translate']>(async ({ text }) => `[en] ${text}`);
const server = useTestServer({ adapters: { translator: { translate } } });

beforeEach(() => {
  translate.mockReset();
});

async function publishSpanishReview(fields: object = {}) {
  const author = await server.createMember({ language: 'es' });
  const { review } = await author.publishReview({ note: NOTE, ...fields });
  return { author, review };
}

function requestTranslation(reviewId: string, { client = server.guest, targetLang = 'en' } = {}) {
  return client.send('POST', `/reviews/${reviewId}/translate`, { targetLang });
}

/** Makes engine calls wait until the returned function is called. */
function pauseEngine() {
  let resumeEngine = () => {};
  const resumed = new Promise<void>((resolve) => (resumeEngine = resolve));
  translate.mockImplementation(({ text }) => resumed.then(() => `[en] ${text}`));
  return resumeEngine;
}

function waitForEngineCalls(callCount: number) {
  return expect.poll(() => translate.mock.calls.length).toBe(callCount);
}

function listStoredTranslations(reviewId: string) {
  return server.query('select text from translations where review_id = $1', [reviewId]);
}

test('a guest gets the translation of a note', async () => {
  const { review } = await publishSpanishReview();

  expect(await requestTranslation(review.id)).toMatchObject({ status: 200, body: { text: `[en] ${NOTE}` } });
});

test('the engine is told both languages and the dish and place names', async () => {
  const { review } = await publishSpanishReview({ dishName: 'Ropa vieja' });

  await requestTranslation(review.id);

  expect(translate).toHaveBeenCalledWith({
    text: NOTE,
    sourceLanguage: 'es',
    targetLanguage: 'en',
    protectedNames: ['Ropa vieja', review.place.name],
  });
});

test('a second request is answered from the cache', async () => {
  const { review } = await publishSpanishReview();
  await requestTranslation(review.id);

  const { body } = await requestTranslation(review.id);

  expect(body.text).toBe(`[en] ${NOTE}`);
  expect(translate).toHaveBeenCalledOnce();
});

test('twenty concurrent requests share one engine call', async () => {
  const { review } = await publishSpanishReview();
  const resumeEngine = pauseEngine();

  const responses = Promise.all(Array.from({ length: 20 }, () => requestTranslation(review.id)));
  await waitForEngineCalls(1);
  resumeEngine();

  expect((await responses).map(({ body }) => body.text)).toEqual(Array(20).fill(`[en] ${NOTE}`));
  expect(translate).toHaveBeenCalledOnce();
});

test('a hanging engine gets four calls at most, and every request times out with 503', async () => {
  const publications = await Promise.all(Array.from({ length: 6 }, () => publishSpanishReview()));
  const resumeEngine = pauseEngine();

  const responses = await Promise.all(publications.map(({ review }) => requestTranslation(review.id)));
  resumeEngine();

  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(503));
  expect(translate).toHaveBeenCalledTimes(4);
});

test.each([
  ['fails', () => Promise.reject(new Error('connection refused'))],
  ['returns empty text', () => Promise.resolve(' ')],
])('an engine that %s gives 503 and caches nothing', async (_description, implementation) => {
  const { review } = await publishSpanishReview();
  translate.mockImplementationOnce(implementation);

  const response = await requestTranslation(review.id);

  expect(response).toMatchObject({ status: 503, body: { code: 'translation_unavailable' } });
  expect(await listStoredTranslations(review.id)).toEqual([]);
});

test('a request after a failure calls the engine again', async () => {
  const { review } = await publishSpanishReview();
  translate.mockRejectedValueOnce(new Error('connection refused'));
  await requestTranslation(review.id);

  expect(await requestTranslation(review.id)).toMatchObject({ body: { text: `[en] ${NOTE}` } });
});

test('an edit drops the cached translation', async () => {
  const { author, review } = await publishSpanishReview();
  await requestTranslation(review.id);

  await author.patch(`/reviews/${review.id}`, { note: 'Estaba seca' });

  expect(await requestTranslation(review.id)).toMatchObject({ body: { text: '[en] Estaba seca' } });
});

test('a translation that finishes after an edit is not cached', async () => {
  const { author, review } = await publishSpanishReview();
  const resumeEngine = pauseEngine();
  const response = requestTranslation(review.id);
  await waitForEngineCalls(1);

  await author.patch(`/reviews/${review.id}`, { note: 'Estaba seca' });
  resumeEngine();
  await response;

  expect(await listStoredTranslations(review.id)).toEqual([]);
});

test('a translation that finishes during an uncommitted edit is not cached', async () => {
  const { review } = await publishSpanishReview();
  const edit = await server.context.db.startTransaction().execute();
  await edit.updateTable('reviews').set({ note: 'Estaba seca' }).where('id', '=', review.id).execute();
  const listBlockedSessions = () =>
    server.query(
      "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );

  const response = requestTranslation(review.id);
  await expect.poll(listBlockedSessions).toHaveLength(1);
  await edit.commit().execute();
  await response;

  expect(await listStoredTranslations(review.id)).toEqual([]);
});

test.each([
  ['is already in the target language', NOTE, 'es', NOTE],
  ['has no letters', '10/10 🔥', 'en', '10/10 🔥'],
  ['is missing', null, 'en', ''],
])(
  'a note that %s is returned without an engine call',
  async (_description, note, targetLang, expectedText) => {
    const { review } = await publishSpanishReview({ note });

    const response = await requestTranslation(review.id, { targetLang });

    expect(response).toMatchObject({ status: 200, body: { text: expectedText } });
    expect(translate).not.toHaveBeenCalled();
  },
);

test('an unsupported target language is 400', async () => {
  const { review } = await publishSpanishReview();

  expect(await requestTranslation(review.id, { targetLang: 'fr' })).toMatchObject({ status: 400 });
});

test('an unknown review is 404', async () => {
  expect(await requestTranslation(randomUUID())).toMatchObject({ status: 404 });
});

test('the cached translation of a hidden review is 404', async () => {
  const { review } = await publishSpanishReview();
  await requestTranslation(review.id);
  const moderator = await server.createMember({ role: 'moderator' });

  await hideTarget(moderator, 'review', review.id);

  expect(await requestTranslation(review.id)).toMatchObject({ status: 404 });
});

test('a review is 404 for a member whom its author has blocked', async () => {
  const { author, review } = await publishSpanishReview();
  const blockedMember = await server.createMember();

  await author.put(`/users/${blockedMember.id}/block`);

  expect(await requestTranslation(review.id, { client: blockedMember })).toMatchObject({ status: 404 });
});
