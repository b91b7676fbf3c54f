import { SEARCH_SORTS, VERDICTS, type Dish, type Position } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  broadTextArbitrary,
  dishNameArbitrary,
  listExpectedMatches,
  rankExpectedMatches,
  searchTextArbitrary,
  sortBy,
} from '../support/search-model';
import { movePosition, publishWithoutUpload, wrapLongitude } from '../support/search';
import { useTestServer, type TestMember } from '../support/server';

const SEED = 20270108;
const server = useTestServer();

const pickOptional = <Value>(...values: Value[]) =>
  fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, fc.constantFrom(...values));

/** Half of the positions are within 2 km, so that a small radius has more matches than a page holds. */
const buildPositionArbitrary = (center: Position) =>
  fc
    .noBias(fc.tuple(fc.oneof(fc.nat(2000), fc.nat(30_000)), fc.nat(359)))
    .map(([meters, bearing]) => movePosition(center, meters / 1000, bearing));

const reviewArbitrary = fc.noBias(
  fc.record({
    dishName: dishNameArbitrary,
    verdict: fc.constantFrom(...VERDICTS),
    price: fc.nat(20),
    cuisine: fc.constantFrom('italian', 'japanese', 'other'),
    dietTags: fc.subarray(['vegan', 'gluten_free']),
  }),
);

const filtersArbitrary = fc.record({
  q: searchTextArbitrary,
  cuisine: pickOptional('italian', 'japanese'),
  diet: pickOptional('vegetarian', 'vegan,gluten_free'),
  verdict: pickOptional(...VERDICTS),
  maxPrice: pickOptional(0, 8, 15),
});

let members: TestMember[];
beforeAll(async () => {
  members = await Promise.all(Array.from({ length: 4 }, () => server.createMember()));
});

/** Returns the items of the first three pages. */
async function readPages(path: string, query: object): Promise<any[]> {
  const definedQuery = Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined));
  const items = [];
  for (let pageIndex = 0, cursor = ''; pageIndex < 3 && cursor !== null; pageIndex += 1) {
    const page = await server.guest.get(path, { ...definedQuery, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe.each([
  ['Madrid', { lat: 40.4168, lng: -3.7038 }],
  ['longitude 180', { lat: -16.8, lng: 180 }],
  ['the North Pole', { lat: 89.99, lng: 30 }],
  ['the South Pole', { lat: -89.8, lng: -179.9 }],
])('around %s', (_label, center) => {
  const seed = SEED + Math.round(center.lat);
  const positionArbitrary = buildPositionArbitrary(center);
  const dishesById = new Map<string, Dish>();
  const reviews: { id: string; dish: Dish; author: TestMember }[] = [];

  async function publish(author: TestMember, fields: Record<string, unknown>) {
    const { review, dish } = await publishWithoutUpload(server, author, { ...fields, replace: true });
    const replacedIndex = reviews.findIndex((other) => other.dish.id === dish.id && other.author === author);
    if (replacedIndex >= 0) reviews.splice(replacedIndex, 1);
    reviews.push({ id: review.id, dish, author });
    dishesById.set(dish.id, dish);
  }

  const changeArbitrary = fc.noBias(
    fc.record({
      type: fc.constantFrom('publish', 'publish', 'edit', 'delete'),
      index: fc.nat(),
      fields: reviewArbitrary,
    }),
  );

  async function applyChange({ type, index, fields }: { type: string; index: number; fields: object }) {
    const reviewIndex = index % reviews.length;
    const { id, dish, author } = reviews[reviewIndex];
    const sameDishFields = { ...fields, dishName: dish.name, placeId: dish.placeId };
    if (type === 'publish') await publish(members[index % members.length], sameDishFields);
    if (type === 'edit') await author.patch(`/reviews/${id}`, sameDishFields);
    if (type === 'delete') {
      await author.delete(`/reviews/${id}`);
      reviews.splice(reviewIndex, 1);
    }
    dishesById.set(dish.id, await server.guest.get(`/dishes/${dish.id}`));
  }

  beforeAll(async () => {
    const positions = fc.sample(positionArbitrary, { seed, numRuns: 40 });
    const places = await Promise.all(positions.map((position) => members[0].createPlace(position)));
    for (const [index, fields] of fc.sample(reviewArbitrary, { seed, numRuns: 120 }).entries()) {
      await publish(members[index % members.length], {
        ...fields,
        placeId: places[index % places.length].id,
      });
    }
  });

  // Only a search with many more matches than its page holds depends on the ranking's threshold.
  test.each([
    ['any search', filtersArbitrary, [1, 2, 5, 50]],
    ['a broad search', fc.record({ q: broadTextArbitrary }), [1]],
  ])('%s equals a brute-force ranking as scores change', async (_name, searchArbitrary, limits) => {
    const queryArbitrary = fc.record({
      radius: fc.constantFrom(1, 5, 10, 25),
      sort: fc.constantFrom('best', 'best', ...SEARCH_SORTS),
      limit: fc.constantFrom(...limits),
    });
    const property = fc.asyncProperty(
      changeArbitrary,
      positionArbitrary,
      searchArbitrary,
      queryArbitrary,
      async (change, position, filters, query) => {
        await applyChange(change);
        const search = { ...position, ...filters, ...query };
        const expected = rankExpectedMatches([...dishesById.values()], search).slice(0, 3 * query.limit);

        const items = await readPages('/dishes/search', search);

        const summarize = ({ id, name, matchType }: any) => ({ id, name, matchType });
        expect(items.map(summarize)).toEqual(expected.map(summarize));
      },
    );
    await fc.assert(property, { seed, numRuns: 50, unbiased: true, endOnFailure: true });
  });

  test('the list of a viewport equals a brute-force order by score', async () => {
    const spanArbitrary = fc.constantFrom(0.01, 0.1, 1, 20);
    const property = fc.asyncProperty(
      positionArbitrary,
      spanArbitrary,
      filtersArbitrary,
      async ({ lat, lng }, span, filters) => {
        const viewport = {
          south: Math.max(-90, lat - span),
          north: Math.min(90, lat + span),
          west: wrapLongitude(lng - span),
          east: wrapLongitude(lng + span),
        };
        const matches = listExpectedMatches([...dishesById.values()], filters).filter(
          ({ place }) =>
            Math.abs(place.lat - lat) <= span && Math.abs(wrapLongitude(place.lng - lng)) <= span,
        );
        const expected = sortBy(matches, (dish) => -dish.score).slice(0, 6);

        const items = await readPages('/map/dishes', { ...viewport, ...filters, limit: 2 });

        expect(items.map((dish) => dish.id)).toEqual(expected.map((dish) => dish.id));
      },
    );
    await fc.assert(property, { seed, numRuns: 30 });
  });
});
