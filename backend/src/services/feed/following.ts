import type { Page, PageQuery, Review } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { buildPage, decodeTimeCursor, type TimeKey } from '../../db/paging';
import { loadReviews, selectNewestReviewKeys } from '../../db/reviews';

/** Below this following count, merging the authors' own reviews is faster than scanning everyone's. */
const MIN_FOLLOWING_COUNT_FOR_SCAN = sql.lit(200);
const MAX_SCANNED_REVIEWS = sql.lit(5000);

function selectAuthorIds(viewerId: string) {
  return sql`select followee_id from follows where follower_id = ${viewerId} union all select ${viewerId}::uuid`;
}

/** Filters the newest reviews of all users by author. Selects fewer than `count` keys when the scan ends early. */
function selectKeysByScan(viewerId: string, after: TimeKey, count: number) {
  return sql`
    select id, created_at
    from (
      select id, created_at, author_id from reviews
      where is_visible and (created_at, id) < (${after.created_at}, ${after.id})
        and (select following_count from user_stats where user_id = ${viewerId}) >= ${MIN_FOLLOWING_COUNT_FOR_SCAN}
      order by created_at desc, id desc limit ${MAX_SCANNED_REVIEWS}
    ) as newest
    where (author_id in (${selectAuthorIds(viewerId)})) is true
    order by created_at desc, id desc limit ${count}`;
}

/**
 * Merges the reviews of each author who can be on the page: those on earlier pages, and of the others
 * the `count` who posted last.
 */
function selectKeysByMerge(viewerId: string, after: TimeKey, count: number) {
  return sql`
    with authors as (
      select user_id, latest_review_at from user_stats where user_id = any(array(${selectAuthorIds(viewerId)}))
    )
    select id, created_at
    from (
      select user_id from authors where latest_review_at >= ${after.created_at}
      union all (
        select user_id from authors where latest_review_at < ${after.created_at}
        order by latest_review_at desc fetch first (${count}) rows with ties
      )
    ) as candidates
    cross join lateral (${selectNewestReviewKeys(sql`author_id = candidates.user_id`, after, count)}) as newest
    order by created_at desc, id desc limit ${count}`;
}

/** Needs no block filter, because a block removes the follows. */
export async function loadFollowingFeed(
  context: AppContext,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const after = decodeTimeCursor(cursor);
  const count = limit + 1;
  const keys = await queryPrepared(
    context,
    sql<TimeKey>`
    with scanned as (${selectKeysByScan(viewerId, after, count)})
    select * from scanned
    union
    select * from (${selectKeysByMerge(viewerId, after, count)}) as merged
    where (select count(*) from scanned) < ${count}
    order by created_at desc, id desc`,
  );
  return buildPage(keys, limit, (ids) => loadReviews(context, viewerId, ids));
}
