import { MADRID, moveNorth, type TestClient } from './client';
import type { TestMember, TestServer } from './server';

export const getIds = (items: { id: string }[]) => items.map((item) => item.id);

export async function listIds(client: TestClient, path: string, query?: object): Promise<string[]> {
  return getIds((await client.get(path, query)).items);
}

/** Follows `nextCursor` to the end and returns the items of each page. */
export async function readPages(client: TestClient, path: string, query: object = {}): Promise<any[][]> {
  const { items, nextCursor } = await client.get(path, query);
  return [items, ...(nextCursor ? await readPages(client, path, { ...query, cursor: nextCursor }) : [])];
}

/** Publishes at a new place `distanceKm` north of MADRID and returns the review. */
export async function publishAtDistance(author: TestMember, distanceKm: number) {
  const place = await author.createPlace(moveNorth(MADRID, distanceKm));
  return (await author.publishReview({ placeId: place.id })).review;
}

/** Publishes a review of the same dish as `review` and returns it. */
export async function reviewSameDish(author: TestMember, review: any, fields: object = {}) {
  return (await author.publishReview({ placeId: review.place.id, dishName: review.dish.name, ...fields }))
    .review;
}

/** Inserts members with SQL, for tests that need hundreds. Returns their ids. */
export async function insertMembers(
  server: TestServer,
  count: number,
  handlePrefix = 'bulk',
): Promise<string[]> {
  const rows = await server.query(
    `insert into users (email, handle, language)
    select suffix || '@example.test', $2 || '_' || suffix, 'en'
    from (select left(md5(gen_random_uuid()::text), 12) as suffix from generate_series(1, $1)) as suffixes
    returning id`,
    [count, handlePrefix],
  );
  return getIds(rows);
}
