import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { isNotBlocked, lockActiveUser } from '../../db/users';
import { ApiError, requireFound } from '../../errors';

/** Locks both users, so that a follow never overlaps a block, hide or removal of either. */
async function lockUserPair(transaction: Transaction, viewerId: string, targetId: string): Promise<void> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'handle', 'is_hidden'])
    .where('id', 'in', [viewerId, targetId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await lockActiveUser(transaction, viewerId);
  requireFound(users.find((user) => user.id === targetId && user.handle !== null && !user.is_hidden));
}

async function requireNoBlock(transaction: Transaction, viewerId: string, targetId: string): Promise<void> {
  const { rows } = await sql`
    select id from users where id = ${targetId} and ${isNotBlocked(viewerId, 'users.id')}`.execute(
    transaction,
  );
  requireFound(rows[0]);
}

/** Returns whether the follow existed. */
async function deleteFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function followUser(context: AppContext, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw new ApiError('cannot_follow_self');
  const isCreated = await runTransaction(context.db, async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await requireNoBlock(transaction, followerId, followeeId);
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('follows')
      .values({ follower_id: followerId, followee_id: followeeId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  });
  if (!isCreated) return;
  context.realtime.announceFollow(followerId, followeeId);
  context.realtime.announceActivity(followeeId);
}

export async function unfollowUser(
  context: AppContext,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const isDeleted = await runTransaction(context.db, async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await requireNoBlock(transaction, followerId, followeeId);
    return deleteFollow(transaction, followerId, followeeId);
  });
  if (isDeleted) context.realtime.announceUnfollow(followerId, followeeId);
}

/** Also succeeds when `blockedId` blocked first, so that lifting that block does not expose the blocker. */
export async function blockUser(context: AppContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('cannot_block_self');
  const { wasFollowing, wasFollowed } = await runTransaction(context.db, async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    await transaction
      .insertInto('blocks')
      .values({ blocker_id: blockerId, blocked_id: blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {
      wasFollowing: await deleteFollow(transaction, blockerId, blockedId),
      wasFollowed: await deleteFollow(transaction, blockedId, blockerId),
    };
  });
  if (wasFollowing) context.realtime.announceUnfollow(blockerId, blockedId);
  if (wasFollowed) context.realtime.announceUnfollow(blockedId, blockerId);
}

export async function unblockUser({ db }: AppContext, blockerId: string, blockedId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    await transaction
      .deleteFrom('blocks')
      .where('blocker_id', '=', blockerId)
      .where('blocked_id', '=', blockedId)
      .execute();
  });
}
