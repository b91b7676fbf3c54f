import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { resolveDishId, resolvePlaceId } from '../../db/merges';
import { changeReportStatus, logModerationAction, type ModerationTarget } from '../../db/reports';
import type { Row } from '../../db/tables';
import { ApiError, requireFound } from '../../errors';
import { moveDishReferences } from '../lists/dish-references';
import { findDishByName, findVisibleDish, findVisiblePlace } from '../reviews/dish-lookup';
import { lockPlaces, refreshDishes } from '../reviews/dish-refresh';
import { lockDishesWhere } from '../reviews/locking';

async function recordMerge(
  transaction: Transaction,
  moderatorId: string,
  target: ModerationTarget,
  intoId: string,
): Promise<void> {
  await changeReportStatus(transaction, target, { from: ['open'], to: 'dismissed' });
  await logModerationAction(transaction, { moderatorId, action: 'merge', target, details: { intoId } });
}

/** Where an author reviewed both dishes, the newer review counts, unless only the older one is not hidden. */
async function supersedeDuplicateReviews(transaction: Transaction, dishIds: [string, string]): Promise<void> {
  await sql`
    update reviews set is_superseded = true
    from (
      select id, row_number() over (partition by author_id order by is_hidden, created_at desc, id) as rank
      from reviews where dish_id = any(${dishIds}::uuid[]) and not is_superseded
    ) as ranked
    where reviews.id = ranked.id and ranked.rank > 1`.execute(transaction);
}

/** Moves everything that references `source` to `survivor`, and turns `source` into an alias. */
async function convertToAlias(
  transaction: Transaction,
  moderatorId: string,
  source: Row<'dishes'>,
  survivor: Row<'dishes'>,
): Promise<void> {
  await moveDishReferences(transaction, source.id, survivor.id);
  await transaction
    .updateTable('dishes')
    .set({ merged_into_id: survivor.id, is_hidden: true })
    .where((where) => where.or({ id: source.id, merged_into_id: source.id }))
    .execute();
  await supersedeDuplicateReviews(transaction, [source.id, survivor.id]);
  await transaction
    .updateTable('reviews')
    .set({ dish_id: survivor.id, dish_name: survivor.name })
    .where('dish_id', '=', source.id)
    .execute();
  await recordMerge(transaction, moderatorId, { type: 'dish', id: source.id }, survivor.id);
}

/** Merges a dish into another of the same place. Repeating a merge changes nothing. */
export async function mergeDish(
  { db }: AppContext,
  moderatorId: string,
  sourceId: string,
  survivorId: string,
): Promise<void> {
  if (sourceId === survivorId) throw new ApiError('merge_into_self');
  await runTransaction(db, async (transaction) => {
    await lockDishesWhere(transaction, sql`id in (${sourceId}, ${survivorId})`);
    if ((await resolveDishId(transaction, sourceId)) === survivorId) return;
    const source = requireFound(await findVisibleDish(transaction, sourceId));
    const survivor = requireFound(await findVisibleDish(transaction, survivorId));
    if (source.place_id !== survivor.place_id) throw new ApiError('merge_across_places');

    await convertToAlias(transaction, moderatorId, source, survivor);
    await refreshDishes(transaction, [sourceId, survivorId]);
  });
}

/** Moves a dish or alias to a place, merging it into any dish of the same name. Returns the changed dish ids. */
async function moveDish(
  transaction: Transaction,
  moderatorId: string,
  dish: Row<'dishes'>,
  placeId: string,
): Promise<string[]> {
  const duplicate = await findDishByName(transaction, placeId, dish.name_norm);
  if (!duplicate) {
    await transaction.updateTable('dishes').set({ place_id: placeId }).where('id', '=', dish.id).execute();
    return [dish.id];
  }
  // An alias redirects its id from any place, so it need not move.
  if (dish.merged_into_id) return [];
  // Merging would publish the hidden dish's reviews or hide the visible dish's.
  if (dish.is_hidden !== duplicate.is_hidden) throw new ApiError('merge_hidden_dish', { name: dish.name });
  await convertToAlias(transaction, moderatorId, dish, duplicate);
  return [dish.id, duplicate.id];
}

/** Merges a place into another. Repeating a merge changes nothing. */
export async function mergePlace(
  { db }: AppContext,
  moderatorId: string,
  sourceId: string,
  survivorId: string,
): Promise<void> {
  if (sourceId === survivorId) throw new ApiError('merge_into_self');
  await runTransaction(db, async (transaction) => {
    await lockPlaces(transaction, [sourceId, survivorId]);
    if ((await resolvePlaceId(transaction, sourceId)) === survivorId) return;
    requireFound(await findVisiblePlace(transaction, sourceId));
    requireFound(await findVisiblePlace(transaction, survivorId));

    const dishes = await transaction
      .selectFrom('dishes')
      .selectAll()
      .where('place_id', '=', sourceId)
      .execute();
    const changedDishIds = [];
    for (const dish of dishes)
      changedDishIds.push(...(await moveDish(transaction, moderatorId, dish, survivorId)));

    await transaction
      .updateTable('places')
      .set({ is_hidden: true, dish_count: 0 })
      .where('id', '=', sourceId)
      .execute();
    await transaction
      .updateTable('merged_places')
      .set({ merged_into_id: survivorId })
      .where('merged_into_id', '=', sourceId)
      .execute();
    await transaction
      .insertInto('merged_places')
      .values({ place_id: sourceId, merged_into_id: survivorId })
      .execute();
    await refreshDishes(transaction, changedDishIds);
    await recordMerge(transaction, moderatorId, { type: 'place', id: sourceId }, survivorId);
  });
}
