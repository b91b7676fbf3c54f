import { normalizeDishName } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/connection';
import { logModerationAction } from '../../db/reports';
import { ApiError, requireFound } from '../../errors';
import { findDishByName, findVisibleDish, findVisiblePlace } from '../reviews/dish-lookup';
import { lockPlaces, refreshDishes } from '../reviews/dish-refresh';
import { lockDishesWhere } from '../reviews/locking';

export async function renameDish(
  { db }: AppContext,
  moderatorId: string,
  dishId: string,
  name: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockDishesWhere(transaction, sql`id = ${dishId}`);
    const dish = requireFound(await findVisibleDish(transaction, dishId));
    if (dish.name === name) return;

    const nameNorm = normalizeDishName(name);
    const nameOwner = await findDishByName(transaction, dish.place_id, nameNorm);
    if (nameOwner && nameOwner.id !== dishId) throw new ApiError('dish_name_taken');

    // When an alias of this dish holds the name, the two swap names, so that both still lead to the dish.
    const alias = await transaction
      .deleteFrom('dishes')
      .where('merged_into_id', '=', dishId)
      .where('place_id', '=', dish.place_id)
      .where('name_norm', '=', nameNorm)
      .returning(['id', 'place_id', 'currency', 'is_hidden', 'merged_into_id'])
      .executeTakeFirst();
    await transaction
      .updateTable('dishes')
      .set({ name, name_norm: nameNorm })
      .where('id', '=', dishId)
      .execute();
    if (alias) {
      await transaction
        .insertInto('dishes')
        .values({ ...alias, name: dish.name, name_norm: dish.name_norm, created_by: dish.created_by })
        .execute();
    }

    // A dish shows the most common spelling among its reviews.
    await transaction.updateTable('reviews').set({ dish_name: name }).where('dish_id', '=', dishId).execute();
    await refreshDishes(transaction, [dishId]);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'rename',
      target: { type: 'dish', id: dishId },
      details: { from: dish.name, to: name },
    });
  });
}

export async function renamePlace(
  { db }: AppContext,
  moderatorId: string,
  placeId: string,
  name: string,
): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockPlaces(transaction, [placeId]);
    const place = requireFound(await findVisiblePlace(transaction, placeId));
    if (place.name === name) return;

    await transaction.updateTable('places').set({ name }).where('id', '=', placeId).execute();
    await logModerationAction(transaction, {
      moderatorId,
      action: 'rename',
      target: { type: 'place', id: placeId },
      details: { from: place.name, to: name },
    });
  });
}
