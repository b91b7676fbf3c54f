import { beforeAll, expect, test } from 'vitest';
import { useTestServer, type TestMember } from '../support/server';
import { readPages } from '../support/social';

const server = useTestServer();
let follower: TestMember;
let dishId: string;

// Five reviews, oldest first, with the prices 1 to 5. `follower` follows the authors of the first and third.
beforeAll(async () => {
  follower = await server.createMember();
  const placeId = (await follower.createPlace()).id;
  for (const price of [1, 2, 3, 4, 5]) {
    const author = await server.createMember();
    dishId = (await author.publishReview({ placeId, price })).dish.id;
    if (price === 1 || price === 3) await follower.put(`/users/${author.id}/follow`);
  }
});

async function listPricesByPage(client: typeof server.guest, query: object): Promise<number[][]> {
  const pages = await readPages(client, `/dishes/${dishId}/reviews`, query);
  return pages.map((reviews) => reviews.map((review) => review.price));
}

test('a guest pages the reviews of a dish newest first', async () => {
  expect(await listPricesByPage(server.guest, { limit: 2 })).toEqual([[5, 4], [3, 2], [1]]);
});

test.each([1, 2, 3, 5])('followed authors come first with pages of %i', async (limit) => {
  expect((await listPricesByPage(follower, { limit })).flat()).toEqual([3, 1, 5, 4, 2]);
});
