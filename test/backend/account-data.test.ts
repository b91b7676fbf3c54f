import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { hideTarget, reportTarget } from '../support/moderation';
import { createPhoto } from '../support/photos';
import { useTestServer, type TestMember } from '../support/server';
import { connectSocket } from '../support/sockets';
import { findOrphanedPhotoFiles, findTablesContaining } from '../support/stored-data';

const server = useTestServer();
let moderator: TestMember;
let member: TestMember;
let friend: TestMember;

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
});

beforeEach(async () => {
  member = await server.createMember();
  friend = await server.createMember();
});

/** Uses every feature as `member`, writing `text` in every text field. */
async function fillAccount(text: string): Promise<void> {
  await server.guest.post('/auth/code', { email: member.email });
  await member.patch('/me', { displayName: text, bio: text, avatarMediaId: (await member.uploadPhoto()).id });
  const { review, dish } = await member.publishReview({ dishName: text, note: `The best ${text} in town` });
  await friend.post(`/reviews/${review.id}/translate`, { targetLang: 'es' });
  await member.delete(`/reviews/${(await member.publishReview({ dishName: text })).review.id}`);
  await member.uploadPhoto();

  const list = await member.post('/lists', { title: text, visibility: 'public' });
  await member.put(`/lists/${list.id}/items/${dish.id}`);
  await member.put('/me/podium', { dishIds: [dish.id] });
  await member.put(
    `/lists/${(await friend.post('/lists', { title: 'Tapas', visibility: 'public' })).id}/save`,
  );
  await member.put(`/reviews/${(await friend.publishReview({ dishName: 'Flan' })).review.id}/like`);
  await member.put(`/users/${friend.id}/follow`);
  await member.put(`/users/${moderator.id}/block`);
  await friend.put(`/users/${member.id}/follow`);
  await friend.put(`/lists/${list.id}/save`);
  await friend.put(`/reviews/${review.id}/like`);

  await reportTarget(member, 'user', friend.id, { comment: text });
  await reportTarget(friend, 'user', member.id);
  await reportTarget(friend, 'dish', dish.id);
  await hideTarget(moderator, 'list', list.id);
  await hideTarget(moderator, 'review', review.id);
}

describe('deleting an account', () => {
  test('leaves no row or file of the member', async () => {
    await fillAccount('Zarangollo');
    const identifyingTexts = [member.id, member.email, member.handle, 'Zarangollo'];
    expect((await findTablesContaining(server, identifyingTexts)).length).toBeGreaterThan(15);

    await member.delete('/me');

    expect(await findTablesContaining(server, identifyingTexts)).toEqual([]);
    await expect.poll(() => findOrphanedPhotoFiles(server)).toEqual([]);
  });

  test("removes the member from other people's counts and saved lists", async () => {
    await fillAccount('Morteruelo');

    await member.delete('/me');

    expect(await friend.get(`/users/${friend.id}`)).toMatchObject({ followerCount: 0, followingCount: 0 });
    expect((await friend.get(`/users/${friend.id}/reviews`)).items).toMatchObject([{ likeCount: 0 }]);
    expect((await friend.get('/me/lists')).items).toMatchObject([{ saveCount: 0 }]);
    expect((await friend.get('/me/saved-lists')).items).toEqual([]);
  });

  test('frees the handle', async () => {
    await member.delete('/me');

    expect((await friend.patch('/me', { handle: member.handle })).handle).toBe(member.handle);
  });

  test('revokes the token and disconnects its socket', async () => {
    const { socket } = await connectSocket(server.url, member.token);

    await member.delete('/me');

    expect((await member.send('GET', '/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('recomputes a dish that others have reviewed, and keeps its place', async () => {
    const { dish } = await member.publishReview({ price: 2, verdict: 'good' });
    await friend.publishReview({ placeId: dish.placeId, price: 8, verdict: 'perfect' });

    await member.delete('/me');

    expect(await friend.get(`/dishes/${dish.id}`)).toMatchObject({
      place: dish.place,
      reviewCount: 1,
      medianPrice: 8,
    });
  });

  test("keeps a dish that is on another member's list", async () => {
    const { dish } = await member.publishReview();
    const list = await friend.post('/lists', { title: 'To try', visibility: 'private' });
    await friend.put(`/lists/${list.id}/items/${dish.id}`);

    await member.delete('/me');

    expect((await friend.get(`/lists/${list.id}`)).items).toMatchObject([
      { dish: { name: dish.name, reviewCount: 0, photoUrl: null } },
    ]);
  });

  test("erases the member's cover photo from the report of a shared dish", async () => {
    const { dish } = await friend.publishReview();
    await member.publishReview({ placeId: dish.placeId });
    const report = await reportTarget(friend, 'dish', dish.id);

    await member.delete('/me');

    expect(await server.query('select preview_photo from reports where id = $1', [report.id])).toEqual([
      { preview_photo: null },
    ]);
  });

  test("lets moderators undo a hide that the member's report caused", async () => {
    const report = await reportTarget(member, 'user', friend.id, { comment: 'Sells followers' });
    await moderator.post(`/reports/${report.id}/hide`);
    await member.delete('/me');

    expect(await moderator.post(`/reports/${report.id}/restore`)).toMatchObject({
      reporterId: null,
      comment: null,
    });
    expect((await friend.get('/me')).isHidden).toBe(false);
  });

  test('works for a hidden member', async () => {
    await hideTarget(moderator, 'user', member.id);

    await member.delete('/me');

    expect(await findTablesContaining(server, [member.id, member.handle])).toEqual([]);
  });

  test('during an upload leaves no file', async () => {
    const { photoStore } = server.context;
    const writeFile = photoStore.write;
    vi.spyOn(photoStore, 'write').mockImplementationOnce(async (key, content) => {
      await member.delete('/me');
      await writeFile(key, content);
    });

    expect((await member.sendPhoto(await createPhoto())).status).toBe(404);
    await expect.poll(() => findOrphanedPhotoFiles(server)).toEqual([]);
  });

  test('during publishes leaves no review or dish', async () => {
    const bodies = await Promise.all(
      [1, 2, 3, 4].map(() => member.buildReviewBody({ dishName: 'Atascaburras' })),
    );
    const publishes = bodies.map((body) => member.send('POST', '/reviews', body));

    await Promise.race(publishes);
    await Promise.all([member.delete('/me'), ...publishes]);

    expect(await findTablesContaining(server, [member.id, 'Atascaburras'])).toEqual([]);
  });
});

describe('the data export', () => {
  test("holds the member's content, including what is hidden", async () => {
    await fillAccount('Paparajote');
    const dish = { name: 'Paparajote' };

    expect(await member.get('/me/export')).toMatchObject({
      account: { email: member.email, bio: 'Paparajote', termsAcceptedAt: expect.any(String) },
      reviews: [{ dish, price: 5.5, note: 'The best Paparajote in town', status: 'hidden' }],
      photos: [{ isAttached: true }, { isAttached: true }, { isAttached: false }],
      lists: [{ title: 'Paparajote', isHidden: true, items: [{ rank: 1, dish }] }],
      savedLists: [{ title: 'Tapas' }],
      podium: [{ position: 1, dish }],
      likes: [{ dish: { name: 'Flan' } }],
      following: [{ handle: friend.handle }],
      followers: [{ handle: friend.handle }],
      blockedUsers: [{ handle: moderator.handle }],
      addedPlaces: [{ city: 'Madrid' }, { city: 'Madrid' }],
      addedDishes: [dish, dish],
      reports: [{ targetId: friend.id, comment: 'Paparajote' }],
      activity: ['follow', 'list_save', 'like', 'hidden', 'hidden'].map((type) => ({ type })),
    });
  });

  test('holds no token hash or code hash', async () => {
    await server.guest.post('/auth/code', { email: member.email });

    expect(JSON.stringify(await member.get('/me/export'))).not.toMatch(/[0-9a-f]{32}/);
  });

  test('does not reveal who reported or blocked the member', async () => {
    await reportTarget(friend, 'user', member.id);
    await friend.put(`/users/${member.id}/block`);

    expect(JSON.stringify(await member.get('/me/export'))).not.toContain(friend.id);
  });
});
