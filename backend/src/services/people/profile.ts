import type { Page, PageQuery, Profile, Review, Verdict } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { loadDishes } from '../../db/dishes';
import { buildPage, decodeTimeCursor } from '../../db/paging';
import { loadReviews, selectNewestReviewKeys } from '../../db/reviews';
import { buildUserSummary, isUserVisible, selectUserSummary, type UserSummaryRow } from '../../db/users';
import { requireFound } from '../../errors';
import { loadPodium } from '../lists/podium';

const SHARED_DISH_COUNT = 20;
/** How many of the viewer's newest reviews are compared with the other user's. */
const COMPARED_REVIEW_COUNT = 500;

interface ProfileRow extends UserSummaryRow {
  bio: string;
  review_count: number;
  follower_count: number;
  following_count: number;
  follows_viewer: boolean;
  created_at: Date;
}

/** Fails with `not_found` unless the viewer may see the user. */
export async function loadProfile(
  context: AppContext,
  viewerId: string | null,
  userId: string,
): Promise<Profile> {
  const [row] = await queryPrepared(
    context,
    sql<ProfileRow>`
    select ${selectUserSummary(viewerId)}, bio, review_count, follower_count, following_count, created_at,
      exists(select from follows where follower_id = users.id and followee_id = ${viewerId}) as follows_viewer
    from users join user_stats on user_stats.user_id = users.id
    where users.id = ${userId} and ${isUserVisible(viewerId)}`,
  );
  const user = requireFound(row);
  return {
    ...buildUserSummary(context, user),
    bio: user.bio,
    reviewCount: user.review_count,
    followerCount: user.follower_count,
    followingCount: user.following_count,
    followsViewer: user.follows_viewer,
    podium: await loadPodium(context, viewerId, userId),
    createdAt: user.created_at.toISOString(),
  };
}

export async function listUserReviews(
  context: AppContext,
  viewerId: string | null,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const keys = await queryPrepared(
    context,
    selectNewestReviewKeys(sql`author_id = ${userId}`, decodeTimeCursor(cursor), limit + 1),
  );
  return buildPage(keys, limit, (ids) => loadReviews(context, viewerId, ids));
}

/** Lists the dishes that both users reviewed, the viewer's newest review first. */
export async function listSharedDishes(context: AppContext, viewerId: string, userId: string) {
  if (viewerId === userId) return [];
  const rows = await queryPrepared(
    context,
    // OFFSET 0 keeps the lookup on the (dish, author) index instead of scanning the author's reviews per dish.
    sql<{ dishId: string; viewerVerdict: Verdict; userVerdict: Verdict }>`
    select own.dish_id as "dishId", own.verdict as "viewerVerdict", other.verdict as "userVerdict"
    from (
      select id, dish_id, verdict, created_at from reviews where author_id = ${viewerId} and is_visible
      order by created_at desc, id desc limit ${sql.lit(COMPARED_REVIEW_COUNT)}
    ) as own
    join lateral (
      select verdict, is_visible from reviews where dish_id = own.dish_id and author_id = ${userId} offset 0
    ) as other on other.is_visible
    order by own.created_at desc, own.id desc limit ${sql.lit(SHARED_DISH_COUNT)}`,
  );
  const dishes = await loadDishes(
    context,
    viewerId,
    rows.map((row) => row.dishId),
  );
  return rows.flatMap(({ dishId, ...verdicts }) => {
    const dish = dishes.find(({ id }) => id === dishId);
    return dish ? { dish, ...verdicts } : [];
  });
}
