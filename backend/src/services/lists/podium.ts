import { LIMITS, type Podium } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared, runTransaction } from '../../db/connection';
import { attachDishes, isDishVisible } from '../../db/lists';
import { lockActiveUser } from '../../db/users';
import { lockVisibleDishes } from './dish-references';

/** Served positions count visible dishes only. The caller checks that the viewer may see the user. */
export async function loadPodium(
  context: AppContext,
  viewerId: string | null,
  userId: string,
): Promise<Podium> {
  const rows = await queryPrepared(
    context,
    sql<{ dish_id: string }>`select dish_id from podium_entries where user_id = ${userId} order by position`,
  );
  const visibleRows = await attachDishes(context, viewerId, rows);
  return visibleRows.map(({ dish }, index) => ({ position: index + 1, dishId: dish.id, dish }));
}

/** Replaces the visible entries. A hidden dish keeps its position for a restore while there is room. */
export async function setPodium({ db }: AppContext, userId: string, requestedIds: string[]): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, userId);
    const dishIds = await lockVisibleDishes(transaction, requestedIds);
    const previousEntries = await transaction
      .deleteFrom('podium_entries')
      .where('user_id', '=', userId)
      .returning(['dish_id', 'position', isDishVisible('podium_entries.dish_id').as('is_visible')])
      .execute();
    const retainedEntries = previousEntries
      .filter((entry) => !entry.is_visible && !dishIds.includes(entry.dish_id))
      .sort((a, b) => a.position - b.position)
      .slice(0, LIMITS.podiumSize - dishIds.length);

    const storedIds = [...dishIds];
    for (const entry of retainedEntries) storedIds.splice(entry.position - 1, 0, entry.dish_id);
    await sql`
      insert into podium_entries (user_id, dish_id, position)
      select ${userId}, * from unnest(${storedIds}::uuid[]) with ordinality`.execute(transaction);
  });
}
