import { COMMUNITY_RADII_KM, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { loadDishes } from '../../db/dishes';
import { isNotBlocked } from '../../db/users';
import { isWithinRadius, listNearbyCellIds } from './area';

const TRENDING_DISH_COUNT = sql.lit(10);
/** More than are shown, because a recount may demote some. */
const CANDIDATE_COUNT = sql.lit(15);

function selectCandidates(position: Position | null) {
  const topRows = sql`order by review_count desc, latest_review_at desc limit ${CANDIDATE_COUNT}`;
  if (!position) return sql`select dish_id from dish_trends ${topRows}`;
  return sql`
    select dish_id from unnest(${listNearbyCellIds(position)}::integer[]) as cells (id)
    cross join lateral (
      select dish_id, review_count, latest_review_at from dish_trends
      where cell = cells.id and ${isWithinRadius(position, COMMUNITY_RADII_KM.nearby)} ${topRows}
    ) as cell_trends
    ${topRows}`;
}

/** Omits a dish whose recent reviews are all blocked for the viewer. The counts ignore blocks, as dish totals do. */
export async function listTrendingDishes(
  context: AppContext,
  viewerId: string | null,
  position: Position | null,
) {
  const rows = await queryPrepared(
    context,
    sql<{ dish_id: string; review_count: number }>`
    select dish_id, review_count from (${selectCandidates(position)}) as candidates
    cross join lateral (
      select count(*)::integer as review_count, max(created_at) as latest_review_at
      from recent_reviews where dish_id = candidates.dish_id
      having bool_or(${isNotBlocked(viewerId, 'author_id')})
    ) as recount
    order by review_count desc, latest_review_at desc limit ${TRENDING_DISH_COUNT}`,
  );
  const reviewCounts = new Map(rows.map((row) => [row.dish_id, row.review_count]));
  const dishes = await loadDishes(context, viewerId, [...reviewCounts.keys()]);
  return dishes.map((dish) => ({ ...dish, recentReviewCount: reviewCounts.get(dish.id) ?? 0 }));
}

/** Removes the reviews that are no longer recent from `dish_trends`. */
export async function expireDishTrends({ db }: AppContext): Promise<void> {
  const recentCount = sql<number>`(select count(*) from recent_reviews where dish_id = dish_trends.dish_id)`;
  await db
    .updateTable('dish_trends')
    .set({ review_count: recentCount })
    .where('review_count', '>', recentCount)
    .execute();
  await db.deleteFrom('dish_trends').where('review_count', '=', 0).execute();
}
