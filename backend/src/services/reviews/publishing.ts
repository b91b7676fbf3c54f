import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { convertToCents, type NewReview, type ReviewChanges } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext, Viewer } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { isReviewVisible } from '../../db/reviews';
import { lockActiveUser } from '../../db/users';
import { ApiError } from '../../errors';
import { detectLanguage } from '../language/detection';
import { attachMedia } from '../photos/media';
import { findOrCreateDish } from './dish-lookup';
import { refreshDishes } from './dish-refresh';
import { lockDishesWhere } from './locking';

type Author = Pick<Viewer, 'id' | 'language'>;

async function deleteWithTombstone(
  transaction: Transaction,
  authorId: string,
  reviewId: string,
): Promise<void> {
  await transaction.deleteFrom('reviews').where('id', '=', reviewId).execute();
  await transaction.insertInto('deleted_reviews').values({ id: reviewId, author_id: authorId }).execute();
}

/** Returns the id of the author's earlier review of the dish, if any. Fails on one unless `replace` is set. */
async function findReviewToReplace(
  transaction: Transaction,
  authorId: string,
  dishId: string,
  replace = false,
): Promise<string | undefined> {
  const earlierReview = await transaction
    .selectFrom('reviews')
    .select('id')
    .where('dish_id', '=', dishId)
    .where('author_id', '=', authorId)
    .where('is_superseded', '=', false)
    .executeTakeFirst();
  if (earlierReview && !replace) throw new ApiError('already_reviewed', { reviewId: earlierReview.id });
  return earlierReview?.id;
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

const detectNoteLanguage = (note: string | null | undefined, author: Author) =>
  detectLanguage(note ?? '') ?? author.language;

function hasChanges(row: Record<string, unknown>, columns: Record<string, unknown>): boolean {
  return Object.entries(columns).some(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, row[name]),
  );
}

/** Publishes a review and returns its id. Repeating an `id` changes nothing. */
export async function publishReview(context: AppContext, author: Author, review: NewReview): Promise<string> {
  const reviewId = review.id ?? randomUUID();
  const isCreated = await runTransaction(context.db, async (transaction) => {
    await lockActiveUser(transaction, author.id);
    const idOwner = await findReviewIdOwner(transaction, reviewId);
    if (idOwner === author.id) return false;
    if (idOwner) throw new ApiError('id_conflict');

    const dishColumns = await findOrCreateDish(transaction, author.id, review);
    const replacedId = await findReviewToReplace(transaction, author.id, dishColumns.dish_id, review.replace);
    await attachMedia(transaction, author.id, review.mediaId);
    if (replacedId) await deleteWithTombstone(transaction, author.id, replacedId);
    await transaction
      .insertInto('reviews')
      .values({
        ...dishColumns,
        ...buildOptionalColumns(review),
        id: reviewId,
        author_id: author.id,
        media_id: review.mediaId,
        price_cents: convertToCents(review.price),
        currency: review.currency,
        verdict: review.verdict,
        lang: detectNoteLanguage(review.note, author),
      })
      // Another author can have inserted the same id since the check above.
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('id_conflict'));
    await refreshDishes(transaction, [dishColumns.dish_id]);
    return true;
  });
  if (isCreated) context.realtime.announceReview(author.id, reviewId);
  return reviewId;
}

/**
 * Locks the place of a review, together with `otherPlaceIds`, and returns the review as it is then.
 * Fails when another user wrote it.
 */
async function lockOwnReview(
  transaction: Transaction,
  authorId: string,
  reviewId: string,
  otherPlaceIds: string[] = [],
) {
  await lockDishesWhere(
    transaction,
    sql`id = (select dish_id from reviews where id = ${reviewId} and author_id = ${authorId})`,
    otherPlaceIds,
  );
  const review = await transaction
    .selectFrom('reviews')
    .innerJoin('dishes', 'dishes.id', 'reviews.dish_id')
    .selectAll('reviews')
    .select(['dishes.place_id', isReviewVisible(authorId).as('is_visible_to_caller')])
    .where('reviews.id', '=', reviewId)
    .executeTakeFirst();
  if (review && review.author_id !== authorId)
    throw new ApiError(review.is_visible_to_caller ? 'forbidden' : 'not_found');
  return review;
}

/** Edits a review, keeping its id, likes and feed position. An edit that changes nothing is not recorded. */
export async function updateReview(
  { db }: AppContext,
  author: Author,
  reviewId: string,
  changes: ReviewChanges,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, author.id);
    const review = await lockOwnReview(
      transaction,
      author.id,
      reviewId,
      changes.placeId ? [changes.placeId] : [],
    );
    if (!review?.is_visible) throw new ApiError('not_found');

    const {
      placeId = review.place_id,
      dishName = review.dish_name,
      currency = review.currency,
      mediaId = review.media_id,
      note = review.note,
    } = changes;
    const columns = {
      ...(await findOrCreateDish(transaction, author.id, { placeId, dishName, currency })),
      ...buildOptionalColumns(changes),
      media_id: mediaId,
      price_cents: changes.price === undefined ? undefined : convertToCents(changes.price),
      currency,
      verdict: changes.verdict,
      lang: note === review.note ? review.lang : detectNoteLanguage(note, author),
    };
    if (!hasChanges(review, columns)) return;

    if (mediaId !== review.media_id) await attachMedia(transaction, author.id, mediaId);
    if (columns.dish_id !== review.dish_id) {
      const replacedId = await findReviewToReplace(transaction, author.id, columns.dish_id, changes.replace);
      if (replacedId) await deleteWithTombstone(transaction, author.id, replacedId);
    }
    await transaction
      .updateTable('reviews')
      .set({ ...columns, edited_at: sql`clock_timestamp()` })
      .where('id', '=', reviewId)
      .execute();
    await transaction.deleteFrom('translations').where('review_id', '=', reviewId).execute();
    await refreshDishes(transaction, [review.dish_id, columns.dish_id]);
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
