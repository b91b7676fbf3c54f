import { computeDistanceKm } from '@platazo/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { publishWithoutUpload } from '../support/search';
import { hideAsModerator } from '../support/lists';
import { useTestServer, type TestMember } from '../support/server';
import { getIds, insertMembers, listIds, publishAtDistance, readPages } from '../support/social';

const server = useTestServer();
let viewer: TestMember;
let author: TestMember;

beforeEach(async () => {
  await server.query('delete from reviews');
  [viewer, author] = await Promise.all([server.createMember(), server.createMember()]);
  await viewer.put(`/users/${author.id}/follow`);
});

async function publishMany(member: TestMember, count: number): Promise<string[]> {
  const place = await member.createPlace();
  const results = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      publishWithoutUpload(server, member, { placeId: place.id, dishName: `Tapa ${index}` }),
    ),
  );
  return results.map((result) => result.review.id);
}

describe('Following', () => {
  test('lists own and followed reviews, newest first', async () => {
    const stranger = await server.createMember();
    const followed = await author.publishReview();
    await stranger.publishReview();
    const own = await viewer.publishReview();

    expect(await listIds(viewer, '/feed/following')).toEqual([own.review.id, followed.review.id]);
  });

  test("an unfollow removes the author's reviews", async () => {
    await author.publishReview();

    await viewer.delete(`/users/${author.id}/follow`);

    expect(await viewer.get('/feed/following')).toEqual({ items: [], nextCursor: null });
  });

  test("a card tells whether the dish is in one of the viewer's lists", async () => {
    const { dish } = await author.publishReview();
    await author.publishReview();
    const list = await viewer.post('/lists', { title: 'Want to try' });

    await viewer.put(`/lists/${list.id}/items/${dish.id}`);

    expect((await viewer.get('/feed/following')).items).toMatchObject([
      { isDishSaved: false },
      { isDishSaved: true },
    ]);
  });

  test.each([0, 300])(
    'every page size gives the same order, with %i inactive followees',
    async (inactiveCount) => {
      const followees = await Promise.all(Array.from({ length: 8 }, () => server.createMember()));
      await Promise.all(followees.map((followee) => publishMany(followee, 2)));
      await server.query('insert into follows (follower_id, followee_id) select $1, unnest($2::uuid[])', [
        viewer.id,
        [...getIds(followees), ...(await insertMembers(server, inactiveCount))],
      ]);
      // Three distinct timestamps, so that reviews tie within and across authors.
      await server.query(
        `update reviews set created_at = now() - ascii(media_id::text) % 3 * interval '1 hour'`,
      );
      const expectedIds = getIds(
        await server.query('select id from reviews order by created_at desc, id desc'),
      );
      await publishMany(await server.createMember(), 2);

      for (const limit of [1, 2, 5, 16, 50]) {
        expect(getIds((await readPages(viewer, '/feed/following', { limit })).flat())).toEqual(expectedIds);
      }
    },
  );
});

describe('Community', () => {
  test('widens from 25 km to 100 km to everywhere', async () => {
    const reviews = [];
    for (const distanceKm of [24.9, 25.1, 99.9, 100.1])
      reviews.push(await publishAtDistance(author, distanceKm));

    expect((await server.guest.get('/feed/community', MADRID)).items).toMatchObject([
      { id: reviews[0].id, scope: 'nearby' },
      { id: reviews[2].id, scope: 'region' },
      { id: reviews[1].id, scope: 'region' },
      { id: reviews[3].id, scope: 'everywhere' },
    ]);
  });

  test('shows everywhere when there is no position', async () => {
    const older = await publishAtDistance(author, 0);
    const newer = await publishAtDistance(author, 500);

    expect((await readPages(server.guest, '/feed/community', { limit: 1 })).flat()).toMatchObject([
      { id: newer.id, scope: 'everywhere' },
      { id: older.id, scope: 'everywhere' },
    ]);
  });

  test.each([
    ['longitude 180', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }],
    ['the pole', { lat: 89.95, lng: 0 }, { lat: 89.95, lng: 180 }],
  ])('a review across %s is nearby', async (_name, placePosition, viewerPosition) => {
    const place = await author.createPlace(placePosition);
    await author.publishReview({ placeId: place.id });

    expect((await server.guest.get('/feed/community', viewerPosition)).items).toMatchObject([
      { scope: 'nearby' },
    ]);
  });

  test('any position and page size gives each review once, by scope and then newest first', async () => {
    const distancesKm = Array.from({ length: 24 }, (_, index) => (index * 37) % 140);
    await Promise.all(distancesKm.map((distanceKm) => publishAtDistance(author, distanceKm)));
    const reviews = await server.query('select id, lat, lng from reviews order by created_at desc, id desc');

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: -60, max: 200 }),
        fc.integer({ min: 1, max: 12 }),
        async (offsetKm, limit) => {
          const position = moveNorth(MADRID, offsetKm + 0.5);
          const getScopeIndex = (review: any) =>
            [25, 100, Infinity].findIndex((radiusKm) => computeDistanceKm(position, review) <= radiusKm);
          const expected = [...reviews].sort((a, b) => getScopeIndex(a) - getScopeIndex(b));

          const pages = await readPages(server.guest, '/feed/community', { ...position, limit });

          expect(getIds(pages.flat())).toEqual(getIds(expected));
        },
      ),
      { seed: 5, numRuns: 15 },
    );
  });
});

describe.each(['/feed/following', '/feed/community', '/users/:author/reviews'])('%s', (template) => {
  const buildPath = () => template.replace(':author', author.id);

  test('45 reviews with one timestamp page as 20, 20 and 5 despite additions and a deletion', async () => {
    const reviewIds = await publishMany(author, 45);
    await server.query(`update reviews set created_at = now() - interval '1 hour'`);
    const firstPage = await viewer.get(buildPath(), MADRID);

    await publishMany(author, 2);
    await author.delete(`/reviews/${firstPage.items.at(-1).id}`);
    const laterPages = await readPages(viewer, buildPath(), { ...MADRID, cursor: firstPage.nextCursor });

    const pages = [firstPage.items, ...laterPages];
    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(getIds(pages.flat()).sort()).toEqual(reviewIds.sort());
  });

  test('a hidden review does not shorten a page', async () => {
    const older = await author.publishReview();
    const newer = await author.publishReview();

    await hideAsModerator(server, 'review', newer.review.id);

    expect(await listIds(viewer, buildPath(), { ...MADRID, limit: 1 })).toEqual([older.review.id]);
  });

  test('the statement count does not depend on the page size', async () => {
    await publishMany(author, 7);
    async function countStatements(limit: number) {
      const querySpy = vi.spyOn(server.context.pool, 'query');
      await viewer.get(buildPath(), { ...MADRID, limit });
      // The socket adapter shares the pool, but passes its statements as strings.
      const statementCount = querySpy.mock.calls.filter(
        ([statement]) => typeof statement === 'object',
      ).length;
      querySpy.mockRestore();
      return statementCount;
    }

    const smallPageCount = await countStatements(1);

    expect(smallPageCount).toBeGreaterThan(0);
    expect(await countStatements(6)).toBe(smallPageCount);
  });

  test('a malformed cursor is refused', async () => {
    const response = await viewer.send('GET', `${buildPath()}?cursor=e30`);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_cursor' } });
  });
});
