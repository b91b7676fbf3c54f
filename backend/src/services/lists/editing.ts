import { randomUUID } from 'node:crypto';
import { LIMITS, type endpoints, type ValidatedInput } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction, type Database, type Transaction } from '../../db/connection';
import { isListVisible } from '../../db/lists';
import { lockActiveUser } from '../../db/users';
import { ApiError, requireFound } from '../../errors';

type NewList = ValidatedInput<typeof endpoints.createList>['body'];
type ListChanges = ValidatedInput<typeof endpoints.updateList>['body'];

/** Kysely omits the undefined columns. */
function buildListColumns({ title, description, visibility }: ListChanges) {
  return { title, visibility, description: description === '' ? null : description };
}

/** Fails with `not_found` unless the viewer may see the list. */
export async function getListOwnerId(db: Database, viewerId: string, listId: string): Promise<string> {
  const list = await db
    .selectFrom('lists')
    .innerJoin('users', 'users.id', 'lists.owner_id')
    .select('lists.owner_id')
    .where('lists.id', '=', listId)
    .where(isListVisible(viewerId))
    .executeTakeFirst();
  return requireFound(list).owner_id;
}

/** Checks that the user owns the list, then locks it by setting its `updated_at`. */
export async function beginListEdit(transaction: Transaction, userId: string, listId: string): Promise<void> {
  await lockActiveUser(transaction, userId);
  if ((await getListOwnerId(transaction, userId, listId)) !== userId) throw new ApiError('forbidden');
  await transaction
    .updateTable('lists')
    .set({ updated_at: sql`clock_timestamp()` })
    .where('id', '=', listId)
    .execute();
}

/** Creates a list and returns its id. Repeating an `id` changes nothing. */
export async function createList({ db }: AppContext, ownerId: string, list: NewList): Promise<string> {
  const id = list.id ?? randomUUID();
  await runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, ownerId);
    const ownLists = await transaction
      .selectFrom('lists')
      .select('id')
      .where('owner_id', '=', ownerId)
      .execute();
    if (ownLists.some((ownList) => ownList.id === id)) return;
    if (ownLists.length >= LIMITS.maxListsPerUser) throw new ApiError('too_many_lists');

    const insertedList = await transaction
      .insertInto('lists')
      .values({ ...buildListColumns(list), id, owner_id: ownerId, title: list.title })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const tombstone = await transaction
      .selectFrom('deleted_lists')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!insertedList || tombstone) throw new ApiError('id_conflict');
  });
  return id;
}

export async function updateList(
  { db }: AppContext,
  userId: string,
  listId: string,
  changes: ListChanges,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await beginListEdit(transaction, userId, listId);
    if (Object.keys(changes).length === 0) return;
    await transaction.updateTable('lists').set(buildListColumns(changes)).where('id', '=', listId).execute();
  });
}

export async function deleteList({ db }: AppContext, userId: string, listId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await beginListEdit(transaction, userId, listId);
    await transaction.deleteFrom('lists').where('id', '=', listId).execute();
  });
}
