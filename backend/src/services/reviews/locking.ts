import type { Expression, SqlBool } from 'kysely';
import type { Transaction } from '../../db/connection';
import { lockPlaces } from './dish-refresh';

/**
 * Locks the places of the dishes that match `condition`, together with `otherPlaceIds`, and returns the ids of
 * those dishes. A merge or an edit can change the matches while a lock is awaited, so the query repeats until
 * all their places are locked.
 */
export async function lockDishesWhere(
  transaction: Transaction,
  condition: Expression<SqlBool>,
  otherPlaceIds: string[] = [],
): Promise<string[]> {
  const query = transaction.selectFrom('dishes').select(['id', 'place_id']).where(condition);
  let lockedPlaceIds = new Set<string>();
  let dishes = await query.execute();
  while (dishes.some((dish) => !lockedPlaceIds.has(dish.place_id))) {
    lockedPlaceIds = new Set(dishes.map((dish) => dish.place_id));
    await lockPlaces(transaction, [...lockedPlaceIds, ...otherPlaceIds]);
    dishes = await query.execute();
  }
  return dishes.map((dish) => dish.id);
}
