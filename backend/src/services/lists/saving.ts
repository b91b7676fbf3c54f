import type { PageQuery } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared, runTransaction } from '../../db/connection';
import { loadListSummaries } from '../../db/lists';
import { buildPage, decodeTimeCursor, type TimeKey } from '../../db/paging';
import { lockActiveUser } from '../../db/users';
import { ApiError } from '../../errors';
import { getListOwnerId } from './editing';

export async function saveList(context: AppContext, userId: string, listId: string): Promise<void> {
  const ownerId = await getListOwnerId(context.db, userId, listId);
  if (ownerId === userId) throw new ApiError('cannot_save_own_list');
  const newSave = await runTransaction(context.db, async (transaction) => {
    await lockActiveUser(transaction, userId);
    return transaction
      .insertInto('saved_lists')
      .values({ user_id: userId, list_id: listId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('list_id')
      .executeTakeFirst();
  });
  if (newSave) context.realtime.announceActivity(ownerId);
}

/** Succeeds for any id, so that a list that is no longer available can be removed. */
export async function unsaveList({ db }: AppContext, userId: string, listId: string): Promise<void> {
  await runTransaction(db, (transaction) =>
    transaction
      .deleteFrom('saved_lists')
      .where('user_id', '=', userId)
      .where('list_id', '=', listId)
      .execute(),
  );
}

export async function listSavedLists(context: AppContext, userId: string, { cursor, limit }: PageQuery) {
  const after = decodeTimeCursor(cursor);
  const keys = await queryPrepared(
    context,
    sql<TimeKey>`
    select list_id as id, saved_at as created_at from saved_lists
    where user_id = ${userId} and (saved_at, list_id) < (${after.created_at}, ${after.id})
    order by saved_at desc, list_id desc limit ${limit + 1}`,
  );
  return buildPage(keys, limit, async (listIds) => {
    const lists = await loadListSummaries(context, userId, listIds);
    return keys.slice(0, limit).map((key) => ({
      listId: key.id,
      savedAt: key.created_at.toISOString(),
      list: lists.find((list) => list.id === key.id) ?? null,
    }));
  });
}
