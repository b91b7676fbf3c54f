import { LIMITS, type Dish, type ListSummary, type Profile, type Review } from '@platazo/contract';
import type { AppContext } from '../../context';
import { loadReviews } from '../../db/reviews';
import { requireFound } from '../../errors';
import { listUserLists } from '../lists/browsing';
import { listUserReviews, loadProfile } from '../people/profile';
import { listDishReviews, requireDish } from '../reviews/dish-details';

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
  const dish = await requireDish(context, null, requestedId);
  const reviews = await listDishReviews(context, null, dish.id, { limit: LATEST_REVIEW_COUNT });
  return { dish, reviews: reviews.items };
}

export async function loadSharedReview(context: AppContext, reviewId: string): Promise<SharedReview> {
  const reviews = await loadReviews(context, null, [reviewId]);
  const review = requireFound(reviews[0]);
  return { review, dish: await requireDish(context, null, review.dishId) };
}

export async function loadSharedProfile(context: AppContext, userId: string): Promise<SharedProfile> {
  const profile = await loadProfile(context, null, userId);
  const lists = await listUserLists(context, null, userId, { limit: LIMITS.maxListsPerUser });
  const reviews = await listUserReviews(context, null, userId, { limit: LATEST_REVIEW_COUNT });
  return { profile, lists: lists.items, reviews: reviews.items };
}
