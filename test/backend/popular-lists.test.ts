import { beforeAll, expect, test } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { useTestServer, type TestMember } from '../support/server';
import { createDishes, createList, hideAsModerator } from '../support/lists';

const LIMA = { lat: -12.0464, lng: -77.0428 };

const server = useTestServer();
let owner: TestMember;

beforeAll(async () => {
  owner = await server.createMember();
  const readers = [await server.createMember(), await server.createMember()];
  const [madridDishId, hiddenDishId] = await createDishes(server, owner, 2, MADRID);
  const limaDishIds = await createDishes(server, owner, 1, LIMA);

  async function createSavedList(title: string, dishIds: string[], saveCount: number) {
    const list = await createList(owner, dishIds, { title });
    for (const reader of readers.slice(0, saveCount)) await reader.put(`${list.path}/save`);
  }

  await createSavedList('Madrid, saved twice', [madridDishId], 2);
  await createSavedList('Lima, saved once', limaDishIds, 1);
  await createSavedList('Lima, not saved', limaDishIds, 0);
  await createSavedList('Empty', [], 2);
  await createSavedList('Only a hidden dish', [hiddenDishId], 2);
  await createList(owner, limaDishIds, { title: 'Private', visibility: 'private' });
  await hideAsModerator(server, 'dish', hiddenDishId);
});

async function getPopularTitles(client: Pick<TestMember, 'get'>, position = {}) {
  const { items } = await client.get('/discovery/lists', position);
  return items.map((list: any) => list.title);
}

test('public lists with a visible dish are ordered by saves', async () => {
  expect(await getPopularTitles(owner)).toEqual([
    'Madrid, saved twice',
    'Lima, saved once',
    'Lima, not saved',
  ]);
});

test('lists near the position come first', async () => {
  expect(await getPopularTitles(server.guest, moveNorth(LIMA, 15))).toEqual([
    'Lima, saved once',
    'Lima, not saved',
    'Madrid, saved twice',
  ]);
});

test('lists of a blocked member are left out', async () => {
  const viewer = await server.createMember();

  await viewer.put(`/users/${owner.id}/block`);

  expect(await getPopularTitles(viewer, LIMA)).toEqual([]);
});
