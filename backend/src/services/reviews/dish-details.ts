import type { Dish, DishDetail, Page, PageQuery, Review } from '@platazo/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { loadDishes } from '../../db/dishes';
import { resolveDishId } from '../../db/merges';
import { buildPage, decodeCursor, MAX_TIME_KEY, timeKeySchema, type TimeKey } from '../../db/paging';
import { isReviewVisible, loadReviews } from '../../db/reviews';
import { isFollowedBy } from '../../db/users';
import { requireFound } from '../../errors';

const dishReviewKeySchema = timeKeySchema.extend({ is_followed: z.boolean() });
type DishReviewKey = z.infer<typeof dishReviewKeySchema>;

/** Selects the reviews of followed authors, then all others, each newest first. */
async function selectDishReviewKeys(
  context: AppContext,
  viewerId: string | null,
  dishId: string,
  { cursor, limit }: PageQuery,
) {
  const start = cursor
    ? decodeCursor(cursor, dishReviewKeySchema)
    : { ...MAX_TIME_KEY, is_followed: viewerId !== null };
  const selectGroup = (isFollowed: boolean, after: TimeKey) =>
    queryPrepared(
      context,
      sql<DishReviewKey>`
      select id, created_at, ${sql.lit(isFollowed)} as is_followed from reviews
      where dish_id = ${dishId} and ${isReviewVisible(viewerId)} and (created_at, id) < (${after.created_at}, ${after.id})
        and ${isFollowed ? sql`` : sql`not`} ${isFollowedBy(viewerId, 'reviews.author_id')}
      order by created_at desc, id desc limit ${limit + 1}`,
    );

  if (!start.is_followed) return selectGroup(false, start);
  const groups = await Promise.all([selectGroup(true, start), selectGroup(false, MAX_TIME_KEY)]);
  return groups.flat();
}

async function findOwnReviewId(
  context: AppContext,
  viewerId: string | null,
  dishId: string,
): Promise<string | null> {
  if (viewerId === null) return null;
  const [review] = await queryPrepared(
    context,
    sql<{
      id: string;
    }>`select id from reviews where dish_id = ${dishId} and author_id = ${viewerId} and is_visible`,
  );
  return review?.id ?? null;
}

/** Returns a visible dish, or the dish that it was merged into. */
export async function requireDish(
  context: AppContext,
  viewerId: string | null,
  dishId: string,
): Promise<Dish> {
  const [dish] = await loadDishes(context, viewerId, [dishId]);
  if (dish) return dish;
  const [survivor] = await loadDishes(context, viewerId, [await resolveDishId(context.db, dishId)]);
  return requireFound(survivor);
}

export async function loadDishDetail(
  context: AppContext,
  viewerId: string | null,
  dishId: string,
): Promise<DishDetail> {
  const dish = await requireDish(context, viewerId, dishId);
  return { ...dish, ownReviewId: await findOwnReviewId(context, viewerId, dish.id) };
}

export async function listDishReviews(
  context: AppContext,
  viewerId: string | null,
  dishId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  const keys = await selectDishReviewKeys(context, viewerId, dishId, query);
  return buildPage(keys, query.limit, (ids) => loadReviews(context, viewerId, ids));
}
