import type { ListSummary, Page, PageQuery, Position } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { isDishVisible, isListVisible, loadListSummaries } from '../../db/lists';
import { buildPage, decodeTimeCursor, type TimeKey } from '../../db/paging';
import { existsPerRow } from '../../db/users';
import { listNearbyCellIds } from '../feed/area';

const POPULAR_LIST_COUNT = 10;
// More than are served, because blocks and hidden owners or dishes exclude some candidates.
const POPULAR_CANDIDATE_COUNT = 30;

/** Returns all of a user's lists, the most recently changed first. */
export async function listOwnLists(context: AppContext, userId: string, dishId: string | null) {
  const rows = await queryPrepared(
    context,
    sql<{ id: string; contains_dish: boolean }>`
    select id, ${existsPerRow(sql`select from list_items where list_id = lists.id and dish_id = ${dishId}`)} as contains_dish
    from lists where owner_id = ${userId} order by updated_at desc, id`,
  );
  const containsDishById = new Map(rows.map((row) => [row.id, row.contains_dish]));
  const lists = await loadListSummaries(context, userId, [...containsDishById.keys()]);
  return lists.map((list) => ({ ...list, containsDish: containsDishById.get(list.id) === true }));
}

export async function listUserLists(
  context: AppContext,
  viewerId: string | null,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListSummary>> {
  const after = decodeTimeCursor(cursor);
  const keys = await queryPrepared(
    context,
    sql<TimeKey>`
    select lists.id, lists.created_at from lists join users on users.id = lists.owner_id
    where lists.owner_id = ${ownerId} and ${isListVisible(viewerId)}
      and (lists.created_at, lists.id) < (${after.created_at}, ${after.id})
    order by lists.created_at desc, lists.id desc limit ${limit + 1}`,
  );
  return buildPage(keys, limit, (listIds) => loadListSummaries(context, viewerId, listIds));
}

function selectMostSaved(cellCondition: RawBuilder<unknown>) {
  return sql`(
    select id, save_count, created_at from lists
    where visibility = 'public' and not is_hidden and ${cellCondition}
    order by save_count desc, created_at desc limit ${sql.lit(POPULAR_CANDIDATE_COUNT)})`;
}

/** Returns the most saved lists whose dishes are near `position`, followed by the most saved anywhere. */
export async function listPopularLists(
  context: AppContext,
  viewerId: string | null,
  position: Position | null,
): Promise<ListSummary[]> {
  const cellIds = position ? listNearbyCellIds(position) : [];
  const rows = await queryPrepared(
    context,
    sql<{ id: string }>`
    with nearby as (
      select top.id from unnest(${cellIds}::int[]) as cells (id),
        lateral ${selectMostSaved(sql`cell = cells.id`)} as top
      order by save_count desc, created_at desc limit ${sql.lit(POPULAR_CANDIDATE_COUNT)}
    )
    select lists.id from lists join users on users.id = lists.owner_id
    where lists.id = any(array(
        select id from nearby union select id from ${selectMostSaved(sql`cell is not null`)} as anywhere
      ))
      and ${isListVisible(viewerId)}
      and exists(select from list_items where list_id = lists.id and ${isDishVisible('list_items.dish_id')})
    order by lists.id in (select id from nearby) desc, lists.save_count desc, lists.created_at desc
    limit ${sql.lit(POPULAR_LIST_COUNT)}`,
  );
  const listIds = rows.map((row) => row.id);
  return loadListSummaries(context, viewerId, listIds);
}
