import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/connection';
import { refreshDishes } from '../reviews/dish-refresh';
import { lockDishesWhere } from '../reviews/locking';

/** Detaches the reports that moderators still need from the user. The other reports cascade with the user. */
async function anonymizeReports(transaction: Transaction, userId: string): Promise<void> {
  // A hide can only be undone through its report. Updating the others too makes a concurrent hide wait.
  await transaction
    .updateTable('reports')
    .set({ reporter_id: sql`case when status = 'hidden' then null else reporter_id end`, comment: null })
    .where('reporter_id', '=', userId)
    .execute();
  // In the preview of a dish, only the cover photo is the user's.
  await transaction
    .updateTable('reports')
    .set({ preview_author_id: null, preview_photo: null })
    .where('preview_author_id', '=', userId)
    .where('target_type', '=', 'dish')
    .execute();
}

/** `saved_lists` has no foreign key to `lists`, so other users' saves do not cascade. */
async function deleteListsWithSaves(transaction: Transaction, userId: string): Promise<void> {
  const lists = await transaction
    .deleteFrom('lists')
    .where('owner_id', '=', userId)
    .returning('id')
    .execute();
  await sql`delete from saved_lists where list_id = any(${lists.map((list) => list.id)}::uuid[])`.execute(
    transaction,
  );
}

/** Deletes those of `dishIds` that no review, list or Podium references, and the records that quote their names. */
async function deleteUnreferencedDishes(transaction: Transaction, dishIds: string[]): Promise<void> {
  // Waits for concurrent inserts of list items and Podium entries, so that the next statement sees them.
  await sql`select from dishes where id = any(${dishIds}::uuid[]) and review_count = 0 order by id for update`.execute(
    transaction,
  );
  await sql`
    with deleted_dishes as (
      delete from dishes
      where id = any(${dishIds}::uuid[])
        and not exists(select from reviews where dish_id = dishes.id)
        and not exists(select from list_items where dish_id = dishes.id)
        and not exists(select from podium_entries where dish_id = dishes.id)
      returning id
    ), deleted_reports as (
      delete from reports where target_type = 'dish' and target_id in (select id from deleted_dishes)
    )
    delete from moderation_log where target_type = 'dish' and target_id in (select id from deleted_dishes)
  `.execute(transaction);
}

/**
 * Erases every row of a user; deleting the `media` rows schedules the removal of the files.
 * Does nothing when the user does not exist.
 */
export async function removeAccount({ db, realtime }: AppContext, userId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select(['email', 'phone'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) return;

    const dishIds = await lockDishesWhere(
      transaction,
      sql`id in (
        select dish_id from reviews where author_id = ${userId}
        union select id from dishes where created_by = ${userId})`,
    );
    await anonymizeReports(transaction, userId);
    await deleteListsWithSaves(transaction, userId);
    await transaction
      .deleteFrom('sign_in_codes')
      .where('recipient', '=', user.email ?? user.phone)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await refreshDishes(transaction, dishIds);
    await deleteUnreferencedDishes(transaction, dishIds);
  });
  realtime.disconnectUser(userId);
}
