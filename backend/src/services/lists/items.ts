import { LIMITS } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { isDishVisible } from '../../db/lists';
import { resolveDishId, resolveDishIds } from '../../db/merges';
import { requireFound } from '../../errors';
import { lockVisibleDishes } from './dish-references';
import { beginListEdit } from './editing';

/** Includes the items of hidden dishes, which stay stored so that a restore brings them back. */
function selectStoredItems(transaction: Transaction, listId: string) {
  return transaction
    .selectFrom('list_items')
    .select(['dish_id', 'rank', isDishVisible('list_items.dish_id').as('is_visible')])
    .where('list_id', '=', listId)
    .orderBy('rank')
    .execute();
}

async function deleteItem(transaction: Transaction, listId: string, dishId: string): Promise<void> {
  await sql`
    with deleted as (delete from list_items where list_id = ${listId} and dish_id = ${dishId} returning rank)
    update list_items set rank = rank - 1 where list_id = ${listId} and rank > (select rank from deleted)
  `.execute(transaction);
}

/** Appends a dish unless the list holds it. In a full list, it replaces the last hidden dish. */
export async function addListItem(
  { db }: AppContext,
  userId: string,
  listId: string,
  requestedDishId: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await beginListEdit(transaction, userId, listId);
    const [dishId = requestedDishId] = await lockVisibleDishes(transaction, [requestedDishId]);
    const items = await selectStoredItems(transaction, listId);
    if (items.some((item) => item.dish_id === dishId)) return;
    if (items.length === LIMITS.maxListItems) {
      const hiddenItem = items.findLast((item) => !item.is_visible);
      await deleteItem(transaction, listId, requireFound(hiddenItem, 'list_full').dish_id);
    }
    const rank = Math.min(items.length + 1, LIMITS.maxListItems);
    await transaction.insertInto('list_items').values({ list_id: listId, dish_id: dishId, rank }).execute();
  });
}

export async function removeListItem(
  { db }: AppContext,
  userId: string,
  listId: string,
  requestedDishId: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await beginListEdit(transaction, userId, listId);
    await deleteItem(transaction, listId, await resolveDishId(transaction, requestedDishId));
  });
}

/**
 * Orders `dishIds` among the ranks that they hold. Other items keep their rank and ids that are not in the
 * list are ignored, so an order sent from a stale copy neither drops nor revives an item.
 */
export async function reorderList(
  { db }: AppContext,
  userId: string,
  listId: string,
  requestedIds: string[],
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await beginListEdit(transaction, userId, listId);
    const dishIds = await resolveDishIds(transaction, requestedIds);
    const items = await selectStoredItems(transaction, listId);
    const ranks = items.filter((item) => dishIds.includes(item.dish_id)).map((item) => item.rank);
    const orderedIds = dishIds.filter((dishId) => items.some((item) => item.dish_id === dishId));
    await sql`
      update list_items set rank = ordered.rank
      from unnest(${orderedIds}::uuid[], ${ranks}::int[]) as ordered (dish_id, rank)
      where list_id = ${listId} and list_items.dish_id = ordered.dish_id`.execute(transaction);
  });
}
