import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import {
  addRanks,
  createDishes,
  createList,
  getRankedIds,
  hideAsModerator,
  mergeDish,
} from '../support/lists';

const server = useTestServer();
let owner: TestMember;
let dishA: string, dishB: string, dishC: string, dishD: string;

beforeEach(async () => {
  owner = await server.createMember();
  [dishA, dishB, dishC, dishD] = await createDishes(server, owner, 4);
});

async function getStoredRankedIds(listId: string) {
  const rows = await server.query('select rank, dish_id from list_items where list_id = $1 order by rank', [
    listId,
  ]);
  return rows.map((row) => [row.rank, row.dish_id]);
}

async function createLongList(itemCount: number) {
  const list = await createList(owner);
  const dishIds = await createDishes(server, owner, itemCount);
  await server.query(
    'insert into list_items (list_id, dish_id, rank) select $1, * from unnest($2::uuid[]) with ordinality',
    [list.id, dishIds],
  );
  return { ...list, dishIds };
}

describe('adding', () => {
  test('a dish added twice keeps its first rank', async () => {
    const list = await createList(owner, [dishA, dishB, dishA]);

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishA, dishB]));
  });

  test('an unknown dish is not found', async () => {
    const list = await createList(owner);

    expect((await owner.send('PUT', `${list.path}/items/${randomUUID()}`)).status).toBe(404);
  });

  test('concurrent adds stop at 100 items', async () => {
    const list = await createLongList(98);

    const responses = await Promise.all(
      [dishA, dishB, dishC, dishD].map((dishId) => owner.send('PUT', `${list.path}/items/${dishId}`)),
    );

    expect(responses.filter((response) => response.body.code === 'list_full')).toHaveLength(2);
    expect((await owner.get(list.path)).itemCount).toBe(100);
  });

  test('a dish keeps its row when its last review is deleted', async () => {
    const { dish, review } = await owner.publishReview();
    const list = await createList(owner, [dish.id]);

    await owner.delete(`/reviews/${review.id}`);

    expect((await owner.get(list.path)).items).toMatchObject([
      { rank: 1, dish: { id: dish.id, reviewCount: 0, photoUrl: null } },
    ]);
  });
});

describe('reordering', () => {
  test('moving C to the top of A, B, C gives C, A, B', async () => {
    const list = await createList(owner, [dishA, dishB, dishC]);

    await owner.put(`${list.path}/order`, { dishIds: [dishC, dishA, dishB] });

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishC, dishA, dishB]));
  });

  test('a stale order keeps a dish that was added since', async () => {
    const list = await createList(owner, [dishA, dishB, dishC]);

    await owner.put(`${list.path}/order`, { dishIds: [dishB, dishA] });

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishB, dishA, dishC]));
  });

  test('a stale order does not revive a dish that was removed since', async () => {
    const list = await createList(owner, [dishA, dishB, dishC]);
    await owner.delete(`${list.path}/items/${dishB}`);

    await owner.put(`${list.path}/order`, { dishIds: [dishC, dishB, dishA] });

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishC, dishA]));
  });
});

describe('ranks', () => {
  test('stay 1..n through any sequence of adds, moves and removals', async () => {
    const dishIds = await createDishes(server, owner, 6);
    const operationArbitrary = fc.record({
      type: fc.constantFrom('add', 'add', 'move', 'remove'),
      dishId: fc.constantFrom(...dishIds),
      targetIndex: fc.nat(dishIds.length),
    });

    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 10, maxLength: 20 }),
      async (operations) => {
        const list = await createList(owner);
        let expectedIds: string[] = [];
        for (const { type, dishId, targetIndex } of operations) {
          const otherIds = expectedIds.filter((id) => id !== dishId);
          if (type === 'add') {
            expectedIds = [...new Set([...expectedIds, dishId])];
            await owner.put(`${list.path}/items/${dishId}`);
          } else if (type === 'remove') {
            expectedIds = otherIds;
            await owner.delete(`${list.path}/items/${dishId}`);
          } else if (expectedIds.includes(dishId)) {
            expectedIds = otherIds.toSpliced(targetIndex, 0, dishId);
            await owner.put(`${list.path}/order`, { dishIds: expectedIds });
          }
          expect(await getStoredRankedIds(list.id)).toEqual(addRanks(expectedIds));
        }
        expect(await getRankedIds(owner, list.path)).toEqual(addRanks(expectedIds));
        await owner.delete(list.path);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('stay 1..n under concurrent adds, moves and removals', async () => {
    const list = await createLongList(10);

    await Promise.all(
      [dishA, dishB, dishC, dishD].flatMap((dishId, index) => [
        owner.put(`${list.path}/items/${dishId}`),
        owner.delete(`${list.path}/items/${list.dishIds[index]}`),
        owner.put(`${list.path}/order`, { dishIds: list.dishIds.toReversed() }),
      ]),
    );

    const ranks = (await getStoredRankedIds(list.id)).map(([rank]) => rank);
    expect(ranks).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });
});

describe('hidden dishes', () => {
  test('leave no gap in the served ranks', async () => {
    const list = await createList(owner, [dishA, dishB, dishC]);

    await hideAsModerator(server, 'dish', dishB);

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishA, dishC]));
  });

  test('of a hidden place leave the count and the covers', async () => {
    const { dish } = await owner.publishReview();
    await createList(owner, [dish.id, dishA]);

    await hideAsModerator(server, 'place', dish.placeId);

    expect((await owner.get('/me/lists')).items).toMatchObject([{ itemCount: 1, coverPhotos: [] }]);
  });

  test('return to their rank when restored after a reorder', async () => {
    const list = await createList(owner, [dishA, dishB, dishC]);
    const restoreDish = await hideAsModerator(server, 'dish', dishB);
    await owner.put(`${list.path}/order`, { dishIds: [dishC, dishA] });

    await restoreDish();

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishC, dishB, dishA]));
  });

  test('make room in a full list', async () => {
    const list = await createLongList(100);
    await hideAsModerator(server, 'dish', list.dishIds[0]);

    await owner.put(`${list.path}/items/${dishA}`);

    expect(await getStoredRankedIds(list.id)).toEqual(addRanks([...list.dishIds.slice(1), dishA]));
  });
});

describe('merged dishes', () => {
  test('pass their rank to the surviving dish', async () => {
    const list = await createList(owner, [dishA, dishB]);

    await mergeDish(server, dishA, dishC);

    expect(await getStoredRankedIds(list.id)).toEqual(addRanks([dishC, dishB]));
  });

  test('leave one item, at the better rank, in lists that held both', async () => {
    const mergedFirst = await createList(owner, [dishA, dishB, dishC, dishD]);
    const survivorFirst = await createList(owner, [dishB, dishC, dishA, dishD]);

    await mergeDish(server, dishA, dishC);

    expect(await getStoredRankedIds(mergedFirst.id)).toEqual(addRanks([dishC, dishB, dishD]));
    expect(await getStoredRankedIds(survivorFirst.id)).toEqual(addRanks([dishB, dishC, dishD]));
  });

  test('are added as the surviving dish', async () => {
    await mergeDish(server, dishA, dishC);

    const list = await createList(owner, [dishA]);

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishC]));
  });

  test('lose no item that is added during the merge', async () => {
    const moderator = await server.createMember({ role: 'moderator' });
    const list = await createList(owner);
    const blocker = await server.context.pool.connect();
    await blocker.query('begin');
    await blocker.query('select from dishes where id = $1 for update', [dishA]);
    const listBlockedQueries = () =>
      server.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );

    const merge = moderator.post(`/dishes/${dishA}/merge`, { intoId: dishC });
    await expect.poll(listBlockedQueries).toHaveLength(1);
    const addition = owner.put(`${list.path}/items/${dishA}`);
    await expect.poll(listBlockedQueries).toHaveLength(2);
    await blocker.query('commit');
    blocker.release();
    await Promise.all([merge, addition]);

    expect(await getRankedIds(owner, list.path)).toEqual(addRanks([dishC]));
  });
});
