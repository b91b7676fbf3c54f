import { searchDishes } from '@platazo/backend/services/search/dish-search';
import { openSearchIndex } from '@platazo/backend/services/search/search-index';
import { endpoints } from '@platazo/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createTown } from '../support/search';
import { useTestServer } from '../support/server';

const server = useTestServer();

/** Returns a search through a second index on the same database, as another server has. */
async function openSecondIndex(center: object) {
  const context = { ...server.context, getSearchIndex: await openSearchIndex(server.context) };
  return async function searchNames(q: string) {
    const page = await searchDishes(context, null, endpoints.searchDishes.query.parse({ q, ...center }));
    return page.items.map((dish) => dish.name);
  };
}

async function beginRename(dishId: string, name: string) {
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release());
  await client.query('begin');
  await client.query('update dishes set name = $2 where id = $1', [dishId, name]);
  return client;
}

test('a server that starts later finds the dishes already stored', async () => {
  const town = createTown(server);
  await town.addDish('Pulpo');

  const searchNames = await openSecondIndex(town.center);

  expect(await searchNames('octopus')).toEqual(['Pulpo']);
});

test("another server's next search finds a published dish", async () => {
  const town = createTown(server);
  const searchNames = await openSecondIndex(town.center);

  await town.addDish('Pulpo');

  expect(await searchNames('pulpo')).toEqual(['Pulpo']);
});

test('a change that commits after a later one is still indexed', async () => {
  const town = createTown(server);
  const { dish } = await town.addDish('Sepia');
  const slowTransaction = await beginRename(dish.id, 'Calamares');
  await town.addDish('Pulpo');
  await town.searchNames({ q: 'pulpo' });

  await slowTransaction.query('commit');

  expect(await town.searchNames({ q: 'calamares' })).toEqual(['Calamares']);
});

test('a change that is rolled back is never indexed', async () => {
  const town = createTown(server);
  const { dish } = await town.addDish('Sepia');
  const transaction = await beginRename(dish.id, 'Calamares');
  await town.searchNames({ q: 'sepia' });

  await transaction.query('rollback');

  expect(await town.searchNames({ q: 'sepia' })).toEqual(['Sepia']);
});

test('each of many concurrent publishes is found by the search that follows it', async () => {
  const town = createTown(server);
  const names = Array.from({ length: 20 }, (_value, index) => `Tapa ${100 + index}`);

  const results = await Promise.all(
    names.map(async (name) => {
      await town.addDish(name);
      return town.searchNames({ q: name });
    }),
  );

  expect(results.flat()).toEqual(names);
});
