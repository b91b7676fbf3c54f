import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MADRID } from '../support/client';
import { useTestServer, type TestMember } from '../support/server';
import { listIds, reviewSameDish } from '../support/social';

const server = useTestServer();

describe('blocking', () => {
  let blocker: TestMember;
  let blocked: TestMember;

  beforeEach(async () => {
    [blocker, blocked] = await Promise.all([server.createMember(), server.createMember()]);
  });

  test('a block removes the follows in both directions', async () => {
    await blocker.put(`/users/${blocked.id}/follow`);
    await blocked.put(`/users/${blocker.id}/follow`);

    await blocker.put(`/users/${blocked.id}/block`);

    expect(await server.guest.get(`/users/${blocker.id}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('no follow survives a concurrent block', async () => {
    for (let round = 0; round < 20; round += 1) {
      await Promise.all([
        blocked.send('PUT', `/users/${blocker.id}/follow`),
        blocker.put(`/users/${blocked.id}/block`),
        blocker.send('PUT', `/users/${blocked.id}/follow`),
      ]);

      expect(
        await server.query('select * from follows where $1 in (follower_id, followee_id)', [blocker.id]),
      ).toEqual([]);
      await blocker.delete(`/users/${blocked.id}/block`);
    }
  });

  test('a repeated block is listed once, for the blocker only', async () => {
    await blocker.put(`/users/${blocked.id}/block`);
    await blocker.put(`/users/${blocked.id}/block`);

    expect(await listIds(blocker, '/me/blocks')).toEqual([blocked.id]);
    expect(await listIds(blocked, '/me/blocks')).toEqual([]);
  });

  test('unblocking shows the profile again without restoring the follow', async () => {
    await blocker.put(`/users/${blocked.id}/follow`);
    await blocker.put(`/users/${blocked.id}/block`);

    await blocker.delete(`/users/${blocked.id}/block`);

    expect(await blocker.get(`/users/${blocked.id}`)).toMatchObject({ isFollowed: false });
  });

  test('a mutual block holds until both users lift it', async () => {
    await blocker.put(`/users/${blocked.id}/block`);
    await blocked.put(`/users/${blocker.id}/block`);

    await blocker.delete(`/users/${blocked.id}/block`);

    expect((await blocker.send('GET', `/users/${blocked.id}`)).status).toBe(404);
  });

  test('blocking oneself is refused', async () => {
    const response = await blocker.send('PUT', `/users/${blocker.id}/block`);

    expect(response).toMatchObject({ status: 400, body: { code: 'cannot_block_self' } });
  });
});

describe.each(['viewer', 'author'])(
  'when the %s blocks, and a third member lists the dish',
  (blockerRole) => {
    let viewer: TestMember;
    let author: TestMember;
    let thirdMember: TestMember;
    let authorReview: any;
    let thirdReview: any;
    let listId: string;

    beforeAll(async () => {
      viewer = await server.createMember();
      author = await server.createMember({ displayName: 'Bruno' });
      thirdMember = await server.createMember();
      thirdReview = (await thirdMember.publishReview({ verdict: 'good' })).review;
      authorReview = await reviewSameDish(author, thirdReview, { verdict: 'perfect' });
      listId = (await thirdMember.post('/lists', { title: 'Tapas', visibility: 'public' })).id;
      await thirdMember.put(`/lists/${listId}/items/${authorReview.dishId}`);
      await thirdMember.put('/me/podium', { dishIds: [authorReview.dishId] });
      await thirdMember.put(`/users/${author.id}/follow`);
      await author.put(`/users/${thirdMember.id}/follow`);
      await author.put(`/users/${viewer.id}/follow`);
      await viewer.put(`/users/${author.id}/follow`);
      await (blockerRole === 'viewer'
        ? viewer.put(`/users/${author.id}/block`)
        : author.put(`/users/${viewer.id}/block`));
    });

    function buildPath(template: string): string {
      return template
        .replace(':author', author.id)
        .replace(':third', thirdMember.id)
        .replace(':review', authorReview.id)
        .replace(':dish', authorReview.dishId)
        .replace(':list', listId);
    }

    test.each([
      '/lists/:list',
      '/dishes/:dish',
      '/dishes/:dish/reviews',
      '/feed/following',
      '/feed/community',
      `/feed/community?lat=${MADRID.lat}&lng=${MADRID.lng}`,
      '/discovery/trending',
      '/users/search?q=bruno',
      '/users/:third',
      '/users/:third/lists',
      '/users/:third/followers',
      '/users/:third/following',
      '/me/activity',
    ])('%s shows the author or their photo to the third member only', async (template) => {
      const authorContent = new RegExp(`${author.id}|${authorReview.photoUrl}`);

      expect(JSON.stringify(await thirdMember.get(buildPath(template)))).toMatch(authorContent);
      expect(JSON.stringify(await viewer.get(buildPath(template)))).not.toMatch(authorContent);
    });

    test.each([
      ['GET', '/users/:author'],
      ['GET', '/users/:author/reviews'],
      ['GET', '/users/:author/lists'],
      ['GET', '/users/:author/shared-dishes'],
      ['GET', '/reviews/:review'],
      ['PUT', '/reviews/:review/like'],
      ['PUT', '/users/:author/follow'],
    ])('%s %s answers 404', async (method, template) => {
      expect((await viewer.send(method, buildPath(template))).status).toBe(404);
    });

    test('the next photo becomes the cover', async () => {
      const { items } = await viewer.get(`/lists/${listId}`);

      expect(items[0].dish.photoUrl).toBe(thirdReview.photoUrl);
    });

    test('the dish totals are unchanged', async () => {
      expect(await viewer.get(`/dishes/${authorReview.dishId}`)).toMatchObject({
        reviewCount: 2,
        verdictCounts: { good: 1, veryGood: 0, perfect: 1 },
      });
    });
  },
);
