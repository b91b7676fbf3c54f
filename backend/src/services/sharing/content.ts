import { LIMITS, type Dish, type ListSummary, type Profile, type Review } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { loadDishes } from '../../db/dishes';
import { resolveDishId } from '../../db/merges';
import { MAX_TIME_KEY } from '../../db/paging';
import { loadReviews, selectNewestReviewKeys } from '../../db/reviews';
import { requireFound } from '../../errors';
import { listUserLists } from '../lists/browsing';
import { listUserReviews, loadProfile } from '../people/profile';

// Every loader here reads as a guest, and fails with `not_found` for whatever a guest may not see.

const LATEST_REVIEW_COUNT = 12;

export interface SharedDish {
  dish: Dish;
  reviews: Review[];
}

export interface SharedReview {
  review: Review;
  dish: Dish;
}

export interface SharedProfile {
  profile: Profile;
  lists: ListSummary[];
  reviews: Review[];
}

export async function loadSharedDish(context: AppContext, requestedId: string): Promise<SharedDish> {
  const dishes = await loadDishes(context, null, [await resolveDishId(context.db, requestedId)]);
  const dish = requireFound(dishes[0]);
  const keys = await queryPrepared(
    context,
    selectNewestReviewKeys(sql`dish_id = ${dish.id}`, MAX_TIME_KEY, LATEST_REVIEW_COUNT),
  );
  const reviewIds = keys.map((key) => key.id);
  return { dish, reviews: await loadReviews(context, null, reviewIds) };
}

export async function loadSharedReview(context: AppContext, reviewId: string): Promise<SharedReview> {
  const reviews = await loadReviews(context, null, [reviewId]);
  const review = requireFound(reviews[0]);
  const [dish] = await loadDishes(context, null, [review.dishId]);
  return { review, dish: requireFound(dish) };
}

export async function loadSharedProfile(context: AppContext, userId: string): Promise<SharedProfile> {
  const profile = await loadProfile(context, null, userId);
  const lists = await listUserLists(context, null, userId, { limit: LIMITS.maxListsPerUser });
  const reviews = await listUserReviews(context, null, userId, { limit: LATEST_REVIEW_COUNT });
  return { profile, lists: lists.items, reviews: reviews.items };
}
