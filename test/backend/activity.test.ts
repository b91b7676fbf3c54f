import { beforeEach, describe, expect, test } from 'vitest';
import { hideAsModerator } from '../support/lists';
import { useTestServer, type TestMember } from '../support/server';
import { getIds, insertMembers, readPages } from '../support/social';

const server = useTestServer();
let recipient: TestMember;
let actor: TestMember;
let review: any;
let list: any;

beforeEach(async () => {
  [recipient, actor] = await Promise.all([server.createMember(), server.createMember()]);
  review = (await recipient.publishReview({ dishName: 'Salmorejo' })).review;
  list = await recipient.post('/lists', { title: 'Tapas', visibility: 'public' });
});

const listGroups = async () => (await recipient.get('/me/activity')).items;
const countUnread = async () => (await recipient.get('/me/activity/unread')).unreadCount;
const markAllRead = async () =>
  recipient.put('/me/activity/read', { until: (await listGroups())[0].createdAt });

describe.each([
  { type: 'follow', buildPath: () => `/users/${recipient.id}/follow`, buildTarget: () => null },
  {
    type: 'like',
    buildPath: () => `/reviews/${review.id}/like`,
    buildTarget: () => ({
      type: 'review',
      id: review.id,
      title: 'Salmorejo',
      photo: { photoUrl: review.photoUrl },
    }),
  },
  {
    type: 'list_save',
    buildPath: () => `/lists/${list.id}/save`,
    buildTarget: () => ({ type: 'list', id: list.id, title: 'Tapas' }),
  },
])('$type', ({ type, buildPath, buildTarget }) => {
  beforeEach(async () => {
    await actor.put(buildPath());
  });

  test('shows as unread, with its actor and target', async () => {
    expect(await listGroups()).toMatchObject([
      { type, actors: [{ id: actor.id }], actorCount: 1, target: buildTarget(), isUnread: true },
    ]);
    expect(await countUnread()).toBe(1);
  });

  test.each([
    ['undoes it', () => actor.delete(buildPath())],
    ['is blocked', () => recipient.put(`/users/${actor.id}/block`)],
    ['is hidden', () => hideAsModerator(server, 'user', actor.id)],
    ['deletes the account', () => actor.delete('/me')],
  ])('disappears when the actor %s', async (_change, applyChange) => {
    await applyChange();

    expect(await listGroups()).toEqual([]);
    expect(await countUnread()).toBe(0);
  });

  test('stays read when the actor toggles it', async () => {
    await markAllRead();

    await actor.delete(buildPath());
    await actor.put(buildPath());

    expect(await listGroups()).toMatchObject([{ actorCount: 1, isUnread: false }]);
  });
});

test('following again after a week notifies again', async () => {
  await actor.put(`/users/${recipient.id}/follow`);
  await markAllRead();
  await actor.delete(`/users/${recipient.id}/follow`);
  await server.query(`update activities set created_at = now() - interval '8 days' where actor_id = $1`, [
    actor.id,
  ]);

  await actor.put(`/users/${recipient.id}/follow`);

  expect(await countUnread()).toBe(1);
});

test("liking one's own review leaves no activity", async () => {
  await recipient.put(`/reviews/${review.id}/like`);

  expect(await listGroups()).toEqual([]);
});

test('the likes of a deleted review disappear', async () => {
  await actor.put(`/reviews/${review.id}/like`);

  await recipient.delete(`/reviews/${review.id}`);

  expect(await listGroups()).toEqual([]);
});

test('a hidden review shows its notice instead of its likes', async () => {
  await actor.put(`/reviews/${review.id}/like`);

  await hideAsModerator(server, 'review', review.id);

  expect(await listGroups()).toMatchObject([
    {
      type: 'hidden',
      actors: [],
      target: { type: 'review', id: review.id, title: 'Salmorejo', photo: null },
    },
  ]);
});

test('the likes of one review form one group with the three newest actors', async () => {
  const followers = await Promise.all(Array.from({ length: 4 }, () => server.createMember()));
  for (const follower of followers) {
    await follower.put(`/users/${recipient.id}/follow`);
    await follower.put(`/reviews/${review.id}/like`);
  }

  const [likeGroup] = await listGroups();

  expect(likeGroup).toMatchObject({ type: 'like', actorCount: 4 });
  expect(getIds(likeGroup.actors)).toEqual(getIds(followers).slice(1).reverse());
});

test('a page holds at most `limit` groups', async () => {
  await actor.put(`/users/${recipient.id}/follow`);
  await actor.put(`/reviews/${review.id}/like`);
  await actor.put(`/lists/${list.id}/save`);

  expect(await readPages(recipient, '/me/activity', { limit: 2 })).toMatchObject([
    [{ type: 'list_save' }, { type: 'like' }],
    [{ type: 'follow' }],
  ]);
});

test('marking a future time as read leaves later activity unread', async () => {
  await recipient.put('/me/activity/read', { until: '2999-01-01T00:00:00.000Z' });

  await actor.put(`/users/${recipient.id}/follow`);

  expect(await countUnread()).toBe(1);
});

test('marking an earlier time as read makes nothing unread', async () => {
  await actor.put(`/users/${recipient.id}/follow`);
  await markAllRead();

  await recipient.put('/me/activity/read', { until: '2000-01-01T00:00:00.000Z' });

  expect(await countUnread()).toBe(0);
});

describe('with 450 new followers', () => {
  beforeEach(async () => {
    await server.query('insert into follows (follower_id, followee_id) select unnest($1::uuid[]), $2', [
      await insertMembers(server, 450),
      recipient.id,
    ]);
  });

  test('the group continues across pages', async () => {
    const groups = (await readPages(recipient, '/me/activity')).flat();

    expect(groups.map((group) => group.actorCount)).toEqual([200, 200, 50]);
  });

  test('the unread count stops at 100', async () => {
    expect(await countUnread()).toBe(100);
  });
});
