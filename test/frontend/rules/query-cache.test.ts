import { endpoints } from '@platazo/contract';
import {
  buildQueryKey,
  listCachedEntities,
  patchCachedEntities,
} from '@platazo/frontend/src/data/queries/cache';
import { persistQueryCache } from '@platazo/frontend/src/data/queries/persistence';
import { createAppStore } from '@platazo/frontend/src/data/store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

fc.configureGlobal({ seed: 1 });
jest.useFakeTimers();

describe('patchCachedEntities', () => {
  const isTarget = (candidate: { id?: string }) => candidate.id === 'target';
  const { response: responseArbitrary } = fc.letrec((tie) => ({
    response: fc.oneof(
      { maxDepth: 4 },
      fc.record({ id: fc.constantFrom('target', 'other'), isLiked: fc.constant(false) }),
      fc.constantFrom(null, 'target', 3),
      fc.array(tie('response'), { maxLength: 3 }),
      fc.record({ items: tie('response'), owner: tie('response') }),
    ),
  }));

  function likeTarget(response: unknown) {
    const queryClient = new QueryClient();
    queryClient.setQueryData(['response'], response);
    const copyCount = listCachedEntities(queryClient, isTarget).length;
    patchCachedEntities<{ id: string; isLiked: boolean }>(queryClient, isTarget, () => ({ isLiked: true }));
    return { copyCount, patchedResponse: queryClient.getQueryData(['response']) };
  }

  test('changes every copy at any depth and nothing else', () => {
    fc.assert(
      fc.property(responseArbitrary, (response) => {
        const expectedJson = JSON.stringify(response).replaceAll(
          '"target","isLiked":false',
          '"target","isLiked":true',
        );
        expect(JSON.stringify(likeTarget(response).patchedResponse)).toBe(expectedJson);
      }),
    );
  });

  test('keeps the identity of a response without a copy', () => {
    fc.assert(
      fc.property(responseArbitrary, (response) => {
        const { copyCount, patchedResponse } = likeTarget(response);
        expect(patchedResponse === response).toBe(copyCount === 0);
      }),
    );
  });
});

describe('persistQueryCache', () => {
  const buildReviewKey = (index: number) =>
    buildQueryKey(endpoints.getReview, { params: { id: String(index) } });
  // Characters that take one to four bytes in UTF-8, and one that JSON escapes.
  const notesArbitrary = fc.array(
    fc.record({
      character: fc.constantFrom('a', 'ñ', '寿', '🥘', '"'),
      count: fc.integer({ min: 50_000, max: 250_000 }),
    }),
    { minLength: 8, maxLength: 12 },
  );

  async function restoreQueryClient(): Promise<QueryClient> {
    const queryClient = new QueryClient();
    await persistQueryCache(queryClient, createAppStore({}));
    return queryClient;
  }

  async function persistNotes(notes: { character: string; count: number }[]): Promise<void> {
    await AsyncStorage.clear();
    const queryClient = await restoreQueryClient();
    for (const [index, { character, count }] of notes.entries())
      queryClient.setQueryData(
        buildReviewKey(index),
        { note: character.repeat(count) },
        { updatedAt: Date.now() + index },
      );
    await jest.runAllTimersAsync();
  }

  test("stays under Android's row limit", () =>
    fc.assert(
      fc.asyncProperty(notesArbitrary, async (notes) => {
        await persistNotes(notes);
        expect(Buffer.byteLength((await AsyncStorage.getItem('query-cache')) as string)).toBeLessThan(
          ANDROID_ROW_LIMIT_BYTES,
        );
      }),
      { numRuns: 10, examples: [[Array(20).fill({ character: '寿', count: 50_000 })]] },
    ));

  test('drops the oldest queries first', async () => {
    await persistNotes(Array(10).fill({ character: 'a', count: 200_000 }));
    const queryClient = await restoreQueryClient();
    expect(queryClient.getQueryData(buildReviewKey(9))).toBeDefined();
    expect(queryClient.getQueryData(buildReviewKey(0))).toBeUndefined();
  });
});
