import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { isReviewVisible } from '../../db/reviews';
import { lockActiveUser } from '../../db/users';
import { requireFound } from '../../errors';

/** Locks the review before its like, in the same order as a deletion of the review does. */
async function lockVisibleReview(transaction: Transaction, viewerId: string, reviewId: string) {
  await lockActiveUser(transaction, viewerId);
  const review = await transaction
    .selectFrom('reviews')
    .select('author_id')
    .where('id', '=', reviewId)
    .where(isReviewVisible(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(review);
}

export async function likeReview(context: AppContext, viewerId: string, reviewId: string): Promise<void> {
  const { authorId, isCreated } = await runTransaction(context.db, async (transaction) => {
    const review = await lockVisibleReview(transaction, viewerId, reviewId);
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('likes')
      .values({ user_id: viewerId, review_id: reviewId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return { authorId: review.author_id, isCreated: numInsertedOrUpdatedRows === 1n };
  });
  if (isCreated && authorId !== viewerId) context.realtime.announceActivity(authorId);
}

export async function unlikeReview({ db }: AppContext, viewerId: string, reviewId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockVisibleReview(transaction, viewerId, reviewId);
    await transaction
      .deleteFrom('likes')
      .where('user_id', '=', viewerId)
      .where('review_id', '=', reviewId)
      .execute();
  });
}
