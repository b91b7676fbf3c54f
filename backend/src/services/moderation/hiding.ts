import type { ReportTargetType } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../db/connection';
import type { ModerationTarget } from '../../db/reports';
import { recordModerationNotice } from '../feed/activity';
import { lockPlaces, refreshDishes } from '../reviews/dish-refresh';
import { lockDishesWhere } from '../reviews/locking';

interface TargetRules {
  table: 'reviews' | 'users' | 'places' | 'dishes' | 'lists';
  /** What a notice calls the target, as an expression on its row. */
  title: RawBuilder<string>;
  /** A condition on the target's row. A merge is final, so such a target cannot be restored. */
  isMerged: RawBuilder<boolean>;
  /** A condition on `dishes`, true for those whose totals depend on the target. */
  affectsDish: RawBuilder<boolean>;
  /** Selects the ids of the users whose content disappears with the target. */
  authorIds: RawBuilder<string>;
}

const TARGET_RULES: Record<ReportTargetType, (targetId: string) => TargetRules> = {
  review: (reviewId) => ({
    table: 'reviews',
    title: sql`dish_name`,
    isMerged: sql`is_superseded`,
    affectsDish: sql`id = (select dish_id from reviews where id = ${reviewId})`,
    authorIds: sql`select author_id from reviews where id = ${reviewId}`,
  }),
  user: (userId) => ({
    table: 'users',
    title: sql`'@' || handle`,
    isMerged: sql`false`,
    affectsDish: sql`id in (select dish_id from reviews where author_id = ${userId})`,
    authorIds: sql`select ${userId}::uuid`,
  }),
  place: (placeId) => ({
    table: 'places',
    title: sql`name`,
    isMerged: sql`resolve_place_id(id) <> id`,
    affectsDish: sql`place_id = ${placeId}`,
    authorIds: sql`
      select author_id from reviews join dishes on dishes.id = reviews.dish_id where place_id = ${placeId}
      union select created_by from places where id = ${placeId}`,
  }),
  dish: (dishId) => ({
    table: 'dishes',
    title: sql`name`,
    isMerged: sql`merged_into_id is not null`,
    affectsDish: sql`id = ${dishId}`,
    authorIds: sql`select author_id from reviews where dish_id = ${dishId}`,
  }),
  list: (listId) => ({
    table: 'lists',
    title: sql`title`,
    isMerged: sql`false`,
    affectsDish: sql`false`,
    authorIds: sql`select owner_id from lists where id = ${listId}`,
  }),
};

function selectAuthors(transaction: Transaction, { authorIds }: TargetRules) {
  return transaction
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id in (${authorIds})`)
    .orderBy('id');
}

/**
 * Hides or restores a target, recomputes its dishes and records a notice for each author. Returns the ids of
 * those authors, or null when the target is deleted, merged or already in that state.
 */
export async function setTargetHidden(
  transaction: Transaction,
  target: ModerationTarget,
  isHidden: boolean,
): Promise<string[] | null> {
  const rules = TARGET_RULES[target.type](target.id);
  const table = sql.table(rules.table);
  await selectAuthors(transaction, rules).forNoKeyUpdate().execute();
  // A place without dishes must be locked too, before its dishes are listed.
  if (target.type === 'place') await lockPlaces(transaction, [target.id]);
  const dishIds = await lockDishesWhere(transaction, rules.affectsDish);

  const { rows } = await sql<{ title: string }>`
    update ${table} set is_hidden = ${isHidden}
    where id = ${target.id} and is_hidden <> ${isHidden} and not ${rules.isMerged}
    returning ${rules.title} as title`.execute(transaction);
  const title = rows[0]?.title;
  if (title === undefined) return null;
  await refreshDishes(transaction, dishIds);

  const authors = await selectAuthors(transaction, rules).execute();
  for (const author of authors) {
    await recordModerationNotice(transaction, {
      userId: author.id,
      type: isHidden ? 'hidden' : 'restored',
      targetType: target.type,
      targetId: target.id,
      title,
    });
  }
  return authors.map((author) => author.id);
}
