import type { Dish, ListDetail, ListSummary } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { requireFound } from '../errors';
import { queryPrepared } from './connection';
import { loadDishes, selectDishCover } from './dishes';
import { hideParameter } from './parameters';
import type { Row } from './tables';
import {
  buildPhotoUrl,
  buildUserSummary,
  existsPerRow,
  isUserVisible,
  selectUserSummary,
  type UserSummaryRow,
} from './users';

const MAX_COVER_COUNT = 4;

interface ListSummaryRow extends Omit<Row<'lists'>, 'owner_id' | 'is_hidden' | 'cell'>, UserSummaryRow {
  item_count: number;
  is_saved: boolean;
  covers: { media_id: string; thumbhash: string }[];
}

/** True when the viewer may see the row of `lists`. The query must join the owner as `users`. */
export function isListVisible(viewerId: string | null) {
  return sql<boolean>`not lists.is_hidden
    and (lists.visibility = 'public' or lists.owner_id = ${hideParameter(viewerId, 'uuid')}) and ${isUserVisible(viewerId)}`;
}

/** True unless the dish in `dishIdColumn` or its place is hidden. */
export function isDishVisible(dishIdColumn: string) {
  // A scalar subquery, which the planner cannot turn into a scan of all dishes.
  return sql<boolean>`(
    select not dish.is_hidden and not place.is_hidden
    from dishes as dish join places as place on place.id = dish.place_id
    where dish.id = ${sql.raw(dishIdColumn)})`;
}

function buildListSummary(context: AppContext, row: ListSummaryRow): ListSummary {
  return {
    id: row.id,
    ownerId: row.user_id,
    owner: buildUserSummary(context, row),
    title: row.title,
    description: row.description,
    visibility: row.visibility,
    itemCount: row.item_count,
    saveCount: row.save_count,
    isSaved: row.is_saved,
    coverPhotos: row.covers.map((cover) => ({
      photoUrl: buildPhotoUrl(context, cover.media_id),
      photoThumbhash: cover.thumbhash,
    })),
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

/** Returns the lists that the viewer may see, in the order of `listIds`, with one statement. */
export async function loadListSummaries(
  context: AppContext,
  viewerId: string | null,
  listIds: string[],
): Promise<ListSummary[]> {
  if (listIds.length === 0) return [];
  const rows = await queryPrepared(
    context,
    sql<ListSummaryRow>`
    select lists.id, lists.title, lists.description, lists.visibility, lists.save_count, lists.created_at,
      lists.updated_at, ${selectUserSummary(viewerId)},
      (select count(*)::int from list_items where list_id = lists.id and ${isDishVisible('list_items.dish_id')}) as item_count,
      ${existsPerRow(sql`select from saved_lists where user_id = ${hideParameter(viewerId, 'uuid')} and list_id = lists.id`)} as is_saved,
      array(
        select to_json(cover) from list_items, ${selectDishCover(viewerId, 'list_items.dish_id')} as cover
        where list_id = lists.id order by rank limit ${sql.lit(MAX_COVER_COUNT)}
      ) as covers
    from unnest(${hideParameter(listIds, 'uuid[]')}) with ordinality as requested (id, position)
    join lists on lists.id = requested.id
    join users on users.id = lists.owner_id
    where ${isListVisible(viewerId)}
    order by requested.position`,
  );
  return rows.map((row) => buildListSummary(context, row));
}

/** Adds its dish to each row and drops the rows of hidden dishes. */
export async function attachDishes<ItemRow extends { dish_id: string }>(
  context: AppContext,
  viewerId: string | null,
  rows: ItemRow[],
): Promise<(ItemRow & { dish: Dish })[]> {
  const dishIds = rows.map((row) => row.dish_id);
  const dishes = await loadDishes(context, viewerId, dishIds);
  const dishesById = new Map(dishes.map((dish) => [dish.id, dish]));
  return rows.flatMap((row) => {
    const dish = dishesById.get(row.dish_id);
    return dish ? { ...row, dish } : [];
  });
}

/** Fails with `not_found` unless the viewer may see the list. Served ranks count visible dishes only. */
export async function loadListDetail(
  context: AppContext,
  viewerId: string | null,
  listId: string,
): Promise<ListDetail> {
  const summaries = await loadListSummaries(context, viewerId, [listId]);
  const summary = requireFound(summaries[0]);
  const rows = await queryPrepared(
    context,
    sql<Pick<Row<'list_items'>, 'dish_id' | 'added_at'>>`
    select dish_id, added_at from list_items where list_id = ${listId} order by rank`,
  );
  const visibleRows = await attachDishes(context, viewerId, rows);
  const items = visibleRows.map(({ dish, added_at }, index) => ({
    rank: index + 1,
    addedAt: added_at.toISOString(),
    dish,
  }));
  return { ...summary, itemCount: items.length, items };
}
