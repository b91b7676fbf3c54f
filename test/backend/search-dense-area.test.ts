import { randomUUID } from 'node:crypto';
import { BASE_GRID } from '@platazo/backend/geo/grid';
import { MAX_BLOCK_PLACE_COUNT } from '@platazo/backend/services/search/block';
import { searchDishes } from '@platazo/backend/services/search/dish-search';
import { getMapMarkers } from '@platazo/backend/services/search/map-markers';
import { openSearchIndex } from '@platazo/backend/services/search/search-index';
import { endpoints, SEARCH_SORTS, type Dish } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { MADRID } from '../support/client';
import { buildViewport, movePosition } from '../support/search';
import { broadTextArbitrary, dishNameArbitrary, rankExpectedMatches } from '../support/search-model';
import { useTestServer } from '../support/server';

const SEED = 20270110;
const PLACE_COUNT = 5 * MAX_BLOCK_PLACE_COUNT;
const server = useTestServer();

/** A third of the places are stalls of one market, so that the bounds of some blocks overlap. */
const positionArbitrary = fc
  .tuple(fc.oneof(fc.constant(0), { weight: 2, arbitrary: fc.nat(2000) }), fc.nat(359))
  .map(([meters, bearing]) => movePosition(MADRID, meters / 1000, bearing));

const totalsArbitrary = fc.record({
  name: dishNameArbitrary,
  score: fc.integer({ min: 100, max: 300 }).map((hundredths) => hundredths / 100),
  medianPrice: fc.nat(20),
  // A dish with no review leaves the index, and so does its place.
  reviewCount: fc.nat(4),
});

const dishes: Dish[] = [];
let context: typeof server.context;

async function setTotals(dish: Dish, totals: any) {
  Object.assign(dish, totals, { verdictCounts: { good: totals.reviewCount, veryGood: 0, perfect: 0 } });
  await server.query(
    `with place as (update places set dish_count = least($5, 1) where id = $1)
    update dishes set name = $2, score = $3, median_price_cents = 100 * $4, review_count = $5, good_count = $5
    where id = $1`,
    [dish.id, totals.name, totals.score, totals.medianPrice, totals.reviewCount],
  );
}

/** Stores a place with one dish. Publishing this many through the API would take a minute. */
async function addPlace(position: any, totals: object) {
  const dish: any = { id: randomUUID(), place: position, cuisine: 'other', dietTags: [] };
  await server.query(
    `with place as (insert into places (id, name, lat, lng, cell) values ($1, 'Bar', $2, $3, $4))
    insert into dishes (id, place_id, name, name_norm, currency) values ($1, $1, '', '', 'EUR')`,
    [dish.id, position.lat, position.lng, BASE_GRID.getCellId(position)],
  );
  await setTotals(dish, totals);
  dishes.push(dish);
}

beforeAll(async () => {
  const places = fc.sample(fc.tuple(positionArbitrary, totalsArbitrary), {
    seed: SEED,
    numRuns: PLACE_COUNT,
    unbiased: true,
  });
  for (const [position, totals] of places) await addPlace(position, totals);
  // A cell is split into blocks when a server starts.
  context = { ...server.context, getSearchIndex: await openSearchIndex(server.context) };
});

const changeArbitrary = fc
  .tuple(fc.boolean(), fc.nat(PLACE_COUNT - 1), positionArbitrary, totalsArbitrary)
  .map(
    ([isNewPlace, index, position, totals]) =>
      () =>
        isNewPlace ? addPlace(position, totals) : setTotals(dishes[index], totals),
  );

test('a search of a cell with several blocks equals a brute-force ranking as places come and go', async () => {
  const queryArbitrary = fc.record({
    q: broadTextArbitrary,
    radius: fc.constantFrom(1, 5, 25),
    sort: fc.constantFrom('best', ...SEARCH_SORTS),
    limit: fc.constantFrom(1, 20),
  });
  const property = fc.asyncProperty(
    changeArbitrary,
    positionArbitrary,
    queryArbitrary,
    async (applyChange, position, query) => {
      await applyChange();

      const page = await searchDishes(
        context,
        null,
        endpoints.searchDishes.query.parse({ ...query, ...position }),
      );

      const expected = rankExpectedMatches(dishes, { ...query, ...position }).slice(0, query.limit);
      expect(page.items.map((dish) => dish.id)).toEqual(expected.map((dish) => dish.id));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 200, unbiased: true, endOnFailure: true });
});

test('the map counts each place of a cell with several blocks once', async () => {
  const query = endpoints.getMapMarkers.query.parse(buildViewport(MADRID, 9));
  const property = fc.asyncProperty(changeArbitrary, async (applyChange) => {
    await applyChange();

    const { pins, clusters } = await getMapMarkers(context, null, query);

    const placeCount = clusters.reduce((sum, cluster) => sum + cluster.placeCount, pins.length);
    expect(placeCount).toBe(dishes.filter((dish) => dish.reviewCount > 0).length);
  });
  await fc.assert(property, { seed: SEED, numRuns: 200, unbiased: true, endOnFailure: true });
});
