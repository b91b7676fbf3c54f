import { expireDishTrends } from '@platazo/backend/services/feed/trending';
import { beforeEach, describe, expect, test } from 'vitest';
import { MADRID } from '../support/client';
import { hideAsModerator } from '../support/lists';
import { useTestServer, type TestMember } from '../support/server';
import { listIds, publishAtDistance, reviewSameDish } from '../support/social';

const server = useTestServer();
let viewer: TestMember;
let author: TestMember;
let review: any;

beforeEach(async () => {
  await server.query('delete from reviews');
  [viewer, author] = await Promise.all([server.createMember(), server.createMember()]);
  review = await publishAtDistance(author, 1);
});

describe('trending dishes', () => {
  test('the most reviewed dish comes first', async () => {
    await reviewSameDish(viewer, review);
    const newerReview = await publishAtDistance(author, 20);

    expect((await server.guest.get('/discovery/trending', MADRID)).items).toMatchObject([
      { id: review.dishId, recentReviewCount: 2 },
      { id: newerReview.dishId, recentReviewCount: 1 },
    ]);
  });

  test('a dish beyond 25 km shows only when there is no position', async () => {
    const distantReview = await publishAtDistance(author, 25.1);

    expect(await listIds(server.guest, '/discovery/trending', MADRID)).toEqual([review.dishId]);
    expect(await listIds(server.guest, '/discovery/trending')).toEqual([distantReview.dishId, review.dishId]);
  });

  test('a review older than seven days does not count', async () => {
    await reviewSameDish(viewer, review);

    await server.query(`update reviews set created_at = now() - interval '8 days' where id = $1`, [
      review.id,
    ]);

    expect((await server.guest.get('/discovery/trending', MADRID)).items).toMatchObject([
      { recentReviewCount: 1 },
    ]);
  });

  test('a review moved to another dish counts for that dish', async () => {
    const { dishId } = await author.patch(`/reviews/${review.id}`, { dishName: 'Salmorejo' });

    expect(await listIds(server.guest, '/discovery/trending', MADRID)).toEqual([dishId]);
  });

  test('a hidden review does not count', async () => {
    await hideAsModerator(server, 'review', review.id);

    expect(await listIds(server.guest, '/discovery/trending', MADRID)).toEqual([]);
  });

  test('a dish reviewed only by a blocked user is omitted', async () => {
    await viewer.put(`/users/${author.id}/block`);

    expect(await listIds(viewer, '/discovery/trending', MADRID)).toEqual([]);
  });

  test('the hourly job removes the dishes whose reviews have expired', async () => {
    const [staleTrend] = await server.query('select * from dish_trends');
    await server.query(`update reviews set created_at = now() - interval '8 days'`);
    // Backdating fires the trigger, which the passing of time does not.
    await server.query('insert into dish_trends select * from json_populate_record(null::dish_trends, $1)', [
      staleTrend,
    ]);
    const recentReview = await publishAtDistance(author, 2);

    await expireDishTrends(server.context);

    expect(await server.query('select dish_id from dish_trends')).toEqual([{ dish_id: recentReview.dishId }]);
  });
});

describe('suggested people', () => {
  test('a guest gets nearby authors first, then the most active elsewhere', async () => {
    const distantAuthor = await server.createMember();
    await publishAtDistance(distantAuthor, 26);
    await publishAtDistance(distantAuthor, 400);

    expect((await server.guest.get('/discovery/people', MADRID)).items).toMatchObject([
      { id: author.id, reason: 'active_nearby', reasonCount: 1 },
      { id: distantAuthor.id, reason: 'active', reasonCount: 2 },
    ]);
  });

  test('a new member with no position gets active authors', async () => {
    expect((await viewer.get('/discovery/people')).items).toMatchObject([
      { id: author.id, reason: 'active' },
    ]);
  });

  test('an author with the same verdict is suggested once, for that reason', async () => {
    await reviewSameDish(viewer, review, { verdict: review.verdict });

    expect((await viewer.get('/discovery/people', MADRID)).items).toMatchObject([
      { id: author.id, reason: 'same_verdicts', reasonCount: 1 },
    ]);
  });

  test('a different verdict is not a shared verdict', async () => {
    await reviewSameDish(viewer, review, { verdict: 'good' });

    expect((await viewer.get('/discovery/people')).items).toMatchObject([
      { id: author.id, reason: 'active' },
    ]);
  });

  test('a followee of a followee is suggested', async () => {
    const followee = await server.createMember();
    await viewer.put(`/users/${followee.id}/follow`);
    await followee.put(`/users/${author.id}/follow`);

    expect((await viewer.get('/discovery/people')).items).toMatchObject([
      { id: author.id, reason: 'followed_by_followees', reasonCount: 1 },
    ]);
  });

  test('the viewer is never suggested', async () => {
    expect(await listIds(author, '/discovery/people', MADRID)).toEqual([]);
  });

  test.each([
    ['is followed', () => viewer.put(`/users/${author.id}/follow`)],
    ['is blocked', () => viewer.put(`/users/${author.id}/block`)],
    ['blocks the viewer', () => author.put(`/users/${viewer.id}/block`)],
    ['is hidden', () => hideAsModerator(server, 'user', author.id)],
  ])('a user who %s is not suggested', async (_state, excludeAuthor) => {
    const followee = await server.createMember();
    await viewer.put(`/users/${followee.id}/follow`);
    await followee.put(`/users/${author.id}/follow`);

    await excludeAuthor();

    expect(await listIds(viewer, '/discovery/people', MADRID)).toEqual([]);
  });
});

test("no reply about a member holds the member's private fields", async () => {
  await author.patch('/me', { dietPrefs: ['halal'] });
  await author.put(`/users/${viewer.id}/follow`);
  const paths = [
    `/users/${author.id}`,
    `/users/${author.id}/reviews`,
    `/users/${viewer.id}/followers`,
    `/users/search?q=${author.handle}`,
    '/feed/community',
    '/discovery/people',
    '/me/activity',
  ];

  for (const path of paths) {
    const reply = JSON.stringify(await viewer.get(path));
    expect(reply).toContain(author.handle);
    expect(reply).not.toMatch(/@example\.test|"(email|phone|dietPrefs|halal)"/);
  }
});
