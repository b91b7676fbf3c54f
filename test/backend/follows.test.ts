import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { hideAsModerator } from '../support/lists';
import { useTestServer, type TestMember } from '../support/server';
import { getIds, listIds, readPages, reviewSameDish } from '../support/social';

const server = useTestServer();
let viewer: TestMember;
let author: TestMember;

beforeEach(async () => {
  [viewer, author] = await Promise.all([server.createMember(), server.createMember()]);
});

describe('following', () => {
  test('a repeated follow counts once', async () => {
    await viewer.put(`/users/${author.id}/follow`);
    await viewer.put(`/users/${author.id}/follow`);

    expect(await viewer.get(`/users/${author.id}`)).toMatchObject({ followerCount: 1, isFollowed: true });
    expect(await viewer.get('/me')).toMatchObject({ followingCount: 1 });
  });

  test('a repeated unfollow counts once', async () => {
    await viewer.put(`/users/${author.id}/follow`);

    await viewer.delete(`/users/${author.id}/follow`);
    await viewer.delete(`/users/${author.id}/follow`);

    expect(await viewer.get(`/users/${author.id}`)).toMatchObject({ followerCount: 0, isFollowed: false });
  });

  test('following oneself is refused, also with the id in upper case', async () => {
    const response = await viewer.send('PUT', `/users/${viewer.id.toUpperCase()}/follow`);

    expect(response).toMatchObject({ status: 400, body: { code: 'cannot_follow_self' } });
  });

  test('following an unknown user answers 404', async () => {
    expect((await viewer.send('PUT', `/users/${randomUUID()}/follow`)).status).toBe(404);
  });

  test('followers are paged newest first', async () => {
    const followers = [viewer, await server.createMember(), await server.createMember()];
    for (const follower of followers) await follower.put(`/users/${author.id}/follow`);

    const pages = await readPages(server.guest, `/users/${author.id}/followers`, { limit: 2 });

    expect(getIds(pages.flat())).toEqual(getIds(followers).reverse());
  });

  test('the following list holds the followees only', async () => {
    await viewer.put(`/users/${author.id}/follow`);

    expect(await listIds(server.guest, `/users/${viewer.id}/following`)).toEqual([author.id]);
    expect(await listIds(server.guest, `/users/${author.id}/following`)).toEqual([]);
  });

  test('a hidden follower is not listed', async () => {
    await viewer.put(`/users/${author.id}/follow`);

    await hideAsModerator(server, 'user', viewer.id);

    expect(await listIds(server.guest, `/users/${author.id}/followers`)).toEqual([]);
  });
});

describe('profiles', () => {
  test('a profile tells whether the user follows the viewer', async () => {
    await author.put(`/users/${viewer.id}/follow`);

    expect(await viewer.get(`/users/${author.id}`)).toMatchObject({ followsViewer: true, isFollowed: false });
  });

  test('a guest sees the bio, review count and Podium', async () => {
    await author.patch('/me', { bio: 'Croquetas first.' });
    const { dish } = await author.publishReview();
    await author.put('/me/podium', { dishIds: [dish.id] });

    expect(await server.guest.get(`/users/${author.id}`)).toMatchObject({
      bio: 'Croquetas first.',
      reviewCount: 1,
      podium: [{ position: 1, dishId: dish.id }],
    });
  });

  test('shared dishes show both verdicts', async () => {
    const { review } = await author.publishReview({ verdict: 'perfect' });
    await reviewSameDish(viewer, review, { verdict: 'good' });
    await viewer.publishReview();

    expect((await viewer.get(`/users/${author.id}/shared-dishes`)).items).toMatchObject([
      { dish: { id: review.dishId }, viewerVerdict: 'good', userVerdict: 'perfect' },
    ]);
  });

  test.each([
    ['GET', ''],
    ['GET', '/reviews'],
    ['GET', '/followers'],
    ['GET', '/following'],
    ['GET', '/shared-dishes'],
    ['PUT', '/follow'],
  ])('%s /users/:id%s answers 404 for a hidden user', async (method, suffix) => {
    await hideAsModerator(server, 'user', author.id);

    expect((await viewer.send(method, `/users/${author.id}${suffix}`)).status).toBe(404);
  });

  test('an account with no handle has no profile', async () => {
    const newUser = await server.signIn('no-handle@example.test');
    const { id } = await newUser.get('/me');

    expect((await viewer.send('GET', `/users/${id}`)).status).toBe(404);
  });
});

describe('likes', () => {
  let reviewId: string;

  beforeEach(async () => {
    reviewId = (await author.publishReview()).review.id;
  });

  test('a repeated like counts once', async () => {
    await viewer.put(`/reviews/${reviewId}/like`);
    await viewer.put(`/reviews/${reviewId}/like`);

    expect(await viewer.get(`/reviews/${reviewId}`)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test('a repeated unlike counts once', async () => {
    await viewer.put(`/reviews/${reviewId}/like`);
    await author.put(`/reviews/${reviewId}/like`);

    await viewer.delete(`/reviews/${reviewId}/like`);
    await viewer.delete(`/reviews/${reviewId}/like`);

    expect(await viewer.get(`/reviews/${reviewId}`)).toMatchObject({ likeCount: 1, isLiked: false });
  });

  test('liking a hidden review answers 404', async () => {
    await hideAsModerator(server, 'review', reviewId);

    expect((await viewer.send('PUT', `/reviews/${reviewId}/like`)).status).toBe(404);
  });
});
