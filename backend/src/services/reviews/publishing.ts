import { randomUUID } from 'node:crypto';
import { convertToCents, normalizeDishName, type NewReview, type ReviewChanges } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext, Viewer } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { lockActiveUser } from '../../db/users';
import { ApiError, requireFound } from '../../errors';
import { detectLanguage } from '../language/detection';
import { attachMedia } from '../photos/media';
import { lockPlaces, lockPlacesOfDishes, refreshDishes } from './dish-refresh';

type Author = Pick<Viewer, 'id' | 'language'>;

async function findOrCreateDish(
  transaction: Transaction,
  { placeId, dishName, currency }: Pick<NewReview, 'placeId' | 'dishName' | 'currency'>,
): Promise<string> {
  await lockPlaces(transaction, [placeId]);
  const place = await transaction
    .selectFrom('places')
    .select('id')
    .where('id', '=', placeId)
    .where('is_hidden', '=', false)
    .executeTakeFirst();
  requireFound(place, 'place_not_found');

  const nameNorm = normalizeDishName(dishName);
  const existingDish = await transaction
    .selectFrom('dishes')
    .select(['id', 'is_hidden'])
    .where('place_id', '=', placeId)
    .where('name_norm', '=', nameNorm)
    .executeTakeFirst();
  if (existingDish?.is_hidden) throw new ApiError('dish_hidden');
  if (existingDish) return existingDish.id;

  const dishId = randomUUID();
  await transaction
    .insertInto('dishes')
    .values({ id: dishId, place_id: placeId, name: dishName, name_norm: nameNorm, currency })
    .execute();
  return dishId;
}

async function deleteWithTombstone(
  transaction: Transaction,
  authorId: string,
  reviewId: string,
): Promise<void> {
  await transaction.deleteFrom('reviews').where('id', '=', reviewId).execute();
  await transaction.insertInto('deleted_reviews').values({ id: reviewId, author_id: authorId }).execute();
}

/** Enforces one review per author and dish: deletes the earlier one if `replace` is set, and fails otherwise. */
async function resolveEarlierReview(
  transaction: Transaction,
  authorId: string,
  dishId: string,
  replace = false,
): Promise<void> {
  const earlierReview = await transaction
    .selectFrom('reviews')
    .select('id')
    .where('dish_id', '=', dishId)
    .where('author_id', '=', authorId)
    .executeTakeFirst();
  if (!earlierReview) return;
  if (!replace) throw new ApiError('already_reviewed', { reviewId: earlierReview.id });
  await deleteWithTombstone(transaction, authorId, earlierReview.id);
}

/** Returns the author of the review or tombstone with this id. */
async function findReviewIdOwner(transaction: Transaction, reviewId: string): Promise<string | undefined> {
  const row = await transaction
    .selectFrom('reviews')
    .select('author_id')
    .where('id', '=', reviewId)
    .unionAll(transaction.selectFrom('deleted_reviews').select('author_id').where('id', '=', reviewId))
    .executeTakeFirst();
  return row?.author_id;
}

/** Maps the optional fields of a request to columns. Kysely omits the undefined ones. */
function buildOptionalColumns({ portion, note, cuisine, dietTags, deniedDietTags }: ReviewChanges) {
  return {
    portion,
    cuisine,
    note: note === '' ? null : note,
    diet_tags: dietTags,
    denied_diet_tags: deniedDietTags,
  };
}

/** Publishes a review and returns its id. Repeating an `id` changes nothing. */
export async function publishReview(context: AppContext, author: Author, review: NewReview): Promise<string> {
  const reviewId = review.id ?? randomUUID();
  const isCreated = await runTransaction(context.db, async (transaction) => {
    await lockActiveUser(transaction, author.id);
    const idOwner = await findReviewIdOwner(transaction, reviewId);
    if (idOwner === author.id) return false;
    if (idOwner) throw new ApiError('id_conflict');

    const dishId = await findOrCreateDish(transaction, review);
    await attachMedia(transaction, author.id, review.mediaId);
    await resolveEarlierReview(transaction, author.id, dishId, review.replace);
    await transaction
      .insertInto('reviews')
      .values({
        ...buildOptionalColumns(review),
        id: reviewId,
        dish_id: dishId,
        author_id: author.id,
        media_id: review.mediaId,
        dish_name: review.dishName,
        price_cents: convertToCents(review.price),
        currency: review.currency,
        verdict: review.verdict,
        lang: detectLanguage(review.note ?? '') ?? author.language,
      })
      .execute();
    await refreshDishes(transaction, [dishId]);
    return true;
  });
  if (isCreated) context.realtime.announceReview(author.id, reviewId);
  return reviewId;
}

/** Returns a review as it is once its place is locked. Fails when another user wrote it. */
async function lockOwnReview(transaction: Transaction, authorId: string, reviewId: string) {
  const query = transaction
    .selectFrom('reviews')
    .innerJoin('dishes', 'dishes.id', 'reviews.dish_id')
    .selectAll('reviews')
    .select('dishes.place_id')
    .where('reviews.id', '=', reviewId);
  const review = await query.executeTakeFirst();
  if (!review) return undefined;
  if (review.author_id !== authorId) throw new ApiError(review.is_visible ? 'forbidden' : 'not_found');
  await lockPlacesOfDishes(transaction, [review.dish_id]);
  return query.executeTakeFirst();
}

export async function updateReview(
  { db }: AppContext,
  author: Author,
  reviewId: string,
  changes: ReviewChanges,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, author.id);
    const review = await lockOwnReview(transaction, author.id, reviewId);
    if (!review?.is_visible) throw new ApiError('not_found');

    const {
      placeId = review.place_id,
      dishName = review.dish_name,
      currency = review.currency,
      mediaId = review.media_id,
    } = changes;
    const dishId = await findOrCreateDish(transaction, { placeId, dishName, currency });
    if (mediaId !== review.media_id) await attachMedia(transaction, author.id, mediaId);
    if (dishId !== review.dish_id)
      await resolveEarlierReview(transaction, author.id, dishId, changes.replace);
    await transaction
      .updateTable('reviews')
      .set({
        ...buildOptionalColumns(changes),
        dish_id: dishId,
        media_id: mediaId,
        dish_name: dishName,
        price_cents: changes.price === undefined ? undefined : convertToCents(changes.price),
        currency,
        verdict: changes.verdict,
        lang:
          changes.note === undefined ? undefined : (detectLanguage(changes.note ?? '') ?? author.language),
        edited_at: sql`clock_timestamp()`,
      })
      .where('id', '=', reviewId)
      .execute();
    await transaction.deleteFrom('translations').where('review_id', '=', reviewId).execute();
    await refreshDishes(transaction, [review.dish_id, dishId]);
  });
}

export async function deleteReview({ db }: AppContext, authorId: string, reviewId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, authorId);
    const review = await lockOwnReview(transaction, authorId, reviewId);
    if (review) {
      await deleteWithTombstone(transaction, authorId, reviewId);
      await refreshDishes(transaction, [review.dish_id]);
    } else if ((await findReviewIdOwner(transaction, reviewId)) !== authorId) {
      throw new ApiError('not_found');
    }
  });
}
