import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hideAsModerator } from '../support/lists';
import { reportTarget } from '../support/moderation';
import { useTestServer } from '../support/server';

const server = useTestServer();

describe("with a mutual follower who likes the author's review", () => {
  async function createFollower() {
    const [author, follower] = await Promise.all([server.createMember(), server.createMember()]);
    const { review } = await author.publishReview();
    await follower.put(`/users/${author.id}/follow`);
    await author.put(`/users/${follower.id}/follow`);
    await follower.put(`/reviews/${review.id}/like`);

    async function readCounts() {
      const { followerCount, followingCount } = await server.guest.get(`/users/${author.id}`);
      const { likeCount } = await server.guest.get(`/reviews/${review.id}`);
      return { followerCount, followingCount, likeCount };
    }
    return { follower, readCounts };
  }

  const ZERO_COUNTS = { followerCount: 0, followingCount: 0, likeCount: 0 };

  test('hiding the follower subtracts them from every count', async () => {
    const { follower, readCounts } = await createFollower();

    await hideAsModerator(server, 'user', follower.id);

    expect(await readCounts()).toEqual(ZERO_COUNTS);
  });

  test('restoring the follower adds them back', async () => {
    const { follower, readCounts } = await createFollower();
    const restoreFollower = await hideAsModerator(server, 'user', follower.id);

    await restoreFollower();

    expect(await readCounts()).toEqual({ followerCount: 1, followingCount: 1, likeCount: 1 });
  });

  test('removing the account subtracts the follower', async () => {
    const { follower, readCounts } = await createFollower();

    await follower.delete('/me');

    expect(await readCounts()).toEqual(ZERO_COUNTS);
  });

  test('removing a hidden account does not subtract the follower twice', async () => {
    const { follower, readCounts } = await createFollower();
    await hideAsModerator(server, 'user', follower.id);

    await follower.delete('/me');

    expect(await readCounts()).toEqual(ZERO_COUNTS);
  });
});

const SELECT_WRONG_COUNTS = `
  with counted_users as (select id from users where not is_hidden)
  select to_json(user_stats) as wrong_row from user_stats
  where (follower_count, following_count, review_count, latest_review_at) is distinct from (
    (select count(*) from follows where followee_id = user_id and follower_id in (table counted_users)),
    (select count(*) from follows where follower_id = user_id and followee_id in (table counted_users)),
    (select count(*) from reviews where author_id = user_id and is_visible),
    (select max(created_at) from reviews where author_id = user_id and is_visible))
  union all
  select to_json(reviews) from reviews
  where like_count <> (select count(*) from likes where review_id = reviews.id and user_id in (table counted_users))`;

test('counts equal their rows after concurrent toggles, hides, restores and removals', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  const memberCount = 5;

  async function createParticipant() {
    const member = await server.createMember();
    const { review } = await member.publishReview();
    const report = await reportTarget(moderator, 'user', member.id);
    return { ...member, reviewId: review.id, reportId: report.id };
  }
  type Participant = Awaited<ReturnType<typeof createParticipant>>;

  const actions = {
    follow: (actor, target) => actor.send('PUT', `/users/${target.id}/follow`),
    unfollow: (actor, target) => actor.send('DELETE', `/users/${target.id}/follow`),
    like: (actor, target) => actor.send('PUT', `/reviews/${target.reviewId}/like`),
    unlike: (actor, target) => actor.send('DELETE', `/reviews/${target.reviewId}/like`),
    block: (actor, target) => actor.send('PUT', `/users/${target.id}/block`),
    hide: (_actor, target) => moderator.send('POST', `/reports/${target.reportId}/hide`),
    restore: (_actor, target) => moderator.send('POST', `/reports/${target.reportId}/restore`),
    deleteReview: (actor) => actor.send('DELETE', `/reviews/${actor.reviewId}`),
    removeAccount: (actor) => actor.send('DELETE', '/me'),
  } satisfies Record<string, (actor: Participant, target: Participant) => unknown>;

  const actionName = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('follow', 'like') },
    { weight: 8, arbitrary: fc.constantFrom('unfollow', 'unlike', 'restore') },
    { weight: 2, arbitrary: fc.constantFrom('block', 'hide') },
    { weight: 1, arbitrary: fc.constantFrom('deleteReview', 'removeAccount') },
  );
  const memberIndex = fc.nat(memberCount - 1);
  const batch = fc.array(fc.tuple(actionName, memberIndex, memberIndex), { minLength: 20, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(fc.tuple(batch, batch, batch), async (batches) => {
      const members = await Promise.all(Array.from({ length: memberCount }, createParticipant));
      for (const steps of batches) {
        const responses = await Promise.all(
          steps.map(([name, actorIndex, targetIndex]) =>
            actions[name](members[actorIndex], members[targetIndex]),
          ),
        );

        expect(responses.filter((response) => response.status >= 500)).toEqual([]);
        expect(await server.query(SELECT_WRONG_COUNTS)).toEqual([]);
      }
    }),
    { seed: 5, numRuns: 6, endOnFailure: true },
  );
});
