import { sql } from 'kysely';
import type { Transaction } from '../../db/connection';
import { computeDishTotals, TOTALS_SOURCE_COLUMNS } from './dish-totals';

/** The lock of a place guards its dishes and their reviews. Take it before changing either. */
export async function lockPlaces(transaction: Transaction, placeIds: string[]): Promise<void> {
  await sql`select from places where id = any(${placeIds}::uuid[]) order by id for no key update`.execute(
    transaction,
  );
}

export async function lockPlacesOfDishes(transaction: Transaction, dishIds: string[]): Promise<void> {
  await sql`
    select from places where id in (select place_id from dishes where id = any(${dishIds}::uuid[]))
    order by id for no key update`.execute(transaction);
}

/** Defines "visible": the review is not superseded, and neither it nor its author, dish or place is hidden. */
async function refreshReviews(transaction: Transaction, dishIds: string[]): Promise<void> {
  await sql`
    update reviews set is_visible = derived.is_visible, lat = derived.lat, lng = derived.lng, cell = derived.cell
    from (
      select reviews.id, places.lat, places.lng, places.cell,
        not (reviews.is_hidden or reviews.is_superseded or users.is_hidden or dishes.is_hidden or places.is_hidden)
          as is_visible
      from reviews
      join users on users.id = reviews.author_id
      join dishes on dishes.id = reviews.dish_id
      join places on places.id = dishes.place_id
      where reviews.dish_id = any(${dishIds}::uuid[])
    ) as derived
    where reviews.id = derived.id
      and (reviews.is_visible, reviews.lat, reviews.lng) is distinct from (derived.is_visible, derived.lat, derived.lng)
  `.execute(transaction);
}

async function refreshDishTotals(transaction: Transaction, dishId: string): Promise<void> {
  const reviews = await transaction
    .selectFrom('reviews')
    .select(TOTALS_SOURCE_COLUMNS)
    .where('dish_id', '=', dishId)
    .where('is_visible', '=', true)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  await transaction.updateTable('dishes').set(computeDishTotals(reviews)).where('id', '=', dishId).execute();
}

async function refreshPlaceCounts(transaction: Transaction, dishIds: string[]): Promise<void> {
  await sql`
    update places set dish_count = (select count(*) from dishes where place_id = places.id and review_count > 0)
    where id in (select place_id from dishes where id = any(${dishIds}::uuid[]))`.execute(transaction);
}

/**
 * Recomputes everything derived from the reviews of `dishIds`. Every publish, edit, delete, hide, restore,
 * merge and account removal calls it in its own transaction.
 */
export async function refreshDishes(transaction: Transaction, dishIds: string[]): Promise<void> {
  await lockPlacesOfDishes(transaction, dishIds);
  await refreshReviews(transaction, dishIds);
  for (const dishId of new Set(dishIds)) await refreshDishTotals(transaction, dishId);
  await refreshPlaceCounts(transaction, dishIds);
}
