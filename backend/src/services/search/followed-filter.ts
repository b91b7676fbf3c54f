import { sql, type RawBuilder } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import { hideParameter } from '../../db/parameters';
import { existsPerRow, isFollowedBy } from '../../db/users';
import type { Region } from './regions';
import { ANY_DISH_TERM_ID } from './vocabulary';

/** Up to this many followees, looking up their dishes by id is cheaper than scanning a term. */
const MAX_LOOKUP_FOLLOWEE_COUNT = 100;
/** Above this many, a ranking fills its page before it would have hashed all their dishes. */
const MAX_HASHED_FOLLOWEE_COUNT = 1000;

export interface FollowedFilter {
  condition: RawBuilder<boolean>;
  /** If present, selects one posting of every candidate dish, and replaces the scans of terms. */
  buildLookup?: (region: Region) => RawBuilder<boolean>;
}

/** Keeps the dishes that a followee of the viewer has reviewed. */
export async function buildFollowedFilter(
  connection: Connection,
  viewerId: string | null,
  readsAllMatches: boolean,
): Promise<FollowedFilter> {
  const [stats] = await queryPrepared(
    connection,
    sql<{ following_count: number }>`select following_count from user_stats where user_id = ${viewerId}`,
  );
  const followeeCount = stats?.following_count ?? 0;
  const hasFollowedReview = existsPerRow(sql`
    select from reviews
    where reviews.dish_id = search_postings.dish_id and is_visible and ${isFollowedBy(viewerId, 'reviews.author_id')}`);
  const followedDishIds = sql`
    select dish_id from reviews
    where author_id = any(array(select followee_id from follows where follower_id = ${hideParameter(viewerId, 'uuid')}))
      and is_visible`;

  if (followeeCount > MAX_HASHED_FOLLOWEE_COUNT && !readsAllMatches) return { condition: hasFollowedReview };
  // IS TRUE makes the planner hash the subquery once; as a join it would run again for every scan.
  if (followeeCount > MAX_LOOKUP_FOLLOWEE_COUNT)
    return { condition: sql`(dish_id in (${followedDishIds})) is true` };
  return {
    condition: hasFollowedReview,
    buildLookup: (region) =>
      sql`term_id = ${sql.lit(ANY_DISH_TERM_ID)} and dish_id = any(array(${followedDishIds} and ${region.condition}))`,
  };
}
