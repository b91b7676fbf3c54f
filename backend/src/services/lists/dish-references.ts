import { sql } from 'kysely';
import type { Transaction } from '../../db/connection';
import { isDishVisible } from '../../db/lists';
import { resolveDishIds } from '../../db/merges';
import { ApiError } from '../../errors';

const RANKED_TABLES = [
  { table: sql.table('list_items'), parentId: sql.ref('list_id'), rank: sql.ref('rank') },
  { table: sql.table('podium_entries'), parentId: sql.ref('user_id'), rank: sql.ref('position') },
];

/**
 * Waits for any merge of the requested dishes and returns the ids of the survivors.
 * Fails with `not_found` unless all of them are visible.
 */
export async function lockVisibleDishes(transaction: Transaction, requestedIds: string[]): Promise<string[]> {
  await sql`select from dishes where id = any(${requestedIds}::uuid[]) order by id for key share`.execute(
    transaction,
  );
  const dishIds = await resolveDishIds(transaction, requestedIds);
  const { rows } = await sql`
    select from dishes where id = any(${dishIds}::uuid[]) and ${isDishVisible('dishes.id')}`.execute(
    transaction,
  );
  if (rows.length < dishIds.length) throw new ApiError('not_found');
  return dishIds;
}

/** Blocks new references to the dish, and edits of the lists and Podiums that hold it. */
async function lockDishReferences(transaction: Transaction, dishId: string): Promise<void> {
  await sql`select from dishes where id = ${dishId} for update`.execute(transaction);
  await sql`
    select from lists where id in (select list_id from list_items where dish_id = ${dishId})
    order by id for no key update`.execute(transaction);
  await sql`
    select from podium_entries where user_id in (select user_id from podium_entries where dish_id = ${dishId})
    order by user_id, position for update`.execute(transaction);
}

/** Points list items and Podium entries at `intoDishId`. Where both dishes appear, the better rank stays. */
export async function moveDishReferences(
  transaction: Transaction,
  fromDishId: string,
  intoDishId: string,
): Promise<void> {
  await lockDishReferences(transaction, fromDishId);
  for (const { table, parentId, rank } of RANKED_TABLES) {
    await sql`
      with duplicates as (
        delete from ${table} where (${parentId}, ${rank}) in (
          select ${parentId}, max(${rank}) from ${table} where dish_id in (${fromDishId}, ${intoDishId})
          group by ${parentId} having count(*) = 2
        )
        returning ${parentId} as parent_id, ${rank} as deleted_rank
      )
      update ${table} set ${rank} = ${rank} - 1 from duplicates
      where ${parentId} = parent_id and ${rank} > deleted_rank`.execute(transaction);
    await sql`update ${table} set dish_id = ${intoDishId} where dish_id = ${fromDishId}`.execute(transaction);
  }
}
