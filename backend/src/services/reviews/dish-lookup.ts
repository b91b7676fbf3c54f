import { normalizeDishName, type NewReview } from '@platazo/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../db/connection';
import { resolvePlaceId } from '../../db/merges';
import { ApiError } from '../../errors';
import { lockPlaces } from './dish-refresh';

export function findVisiblePlace(transaction: Transaction, placeId: string) {
  return transaction
    .selectFrom('places')
    .select('name')
    .where('id', '=', placeId)
    .where('is_hidden', '=', false)
    .executeTakeFirst();
}

export function findVisibleDish(transaction: Transaction, dishId: string) {
  return transaction
    .selectFrom('dishes')
    .innerJoin('places', 'places.id', 'dishes.place_id')
    .selectAll('dishes')
    .where('dishes.id', '=', dishId)
    .where('dishes.is_hidden', '=', false)
    .where('places.is_hidden', '=', false)
    .executeTakeFirst();
}

/** Returns the dish, hidden or not, that `nameNorm` identifies at a place, directly or through an alias. */
export function findDishByName(transaction: Transaction, placeId: string, nameNorm: string) {
  const dishId = transaction
    .selectFrom('dishes')
    .select(sql<string>`coalesce(merged_into_id, id)`.as('id'))
    .where('place_id', '=', placeId)
    .where(sql`md5(name_norm)`, '=', sql`md5(${nameNorm})`);
  return transaction.selectFrom('dishes').selectAll().where('id', '=', dishId).executeTakeFirst();
}

/** Locks a visible place, or the place that it was merged into, and returns its id. */
async function lockSurvivingPlace(transaction: Transaction, placeId: string): Promise<string> {
  await lockPlaces(transaction, [placeId]);
  if (await findVisiblePlace(transaction, placeId)) return placeId;
  const survivorId = await resolvePlaceId(transaction, placeId);
  if (survivorId === placeId) throw new ApiError('place_not_found');
  return lockSurvivingPlace(transaction, survivorId);
}

/** Locks the place, and returns the columns that tie a review to its dish. */
export async function findOrCreateDish(
  transaction: Transaction,
  authorId: string,
  { placeId, dishName, currency }: Pick<NewReview, 'placeId' | 'dishName' | 'currency'>,
): Promise<{ dish_id: string; dish_name: string }> {
  const survivingPlaceId = await lockSurvivingPlace(transaction, placeId);
  const nameNorm = normalizeDishName(dishName);
  const dish =
    (await findDishByName(transaction, survivingPlaceId, nameNorm)) ??
    (await transaction
      .insertInto('dishes')
      .values({
        place_id: survivingPlaceId,
        name: dishName,
        name_norm: nameNorm,
        currency,
        created_by: authorId,
      })
      .returningAll()
      .executeTakeFirstOrThrow());
  if (dish.is_hidden) throw new ApiError('dish_hidden');
  // The name of an alias must not count as a spelling of the surviving dish.
  return { dish_id: dish.id, dish_name: dish.name_norm === nameNorm ? dishName : dish.name };
}
