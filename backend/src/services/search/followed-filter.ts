import { sql } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import { hideParameter } from '../../db/parameters';
import { existsPerRow, isAuthorFollowed } from '../../db/users';
import { BASE_GRID } from '../../geo/grid';
import type { Region } from './regions';

/** Returns the packed ids of the dishes around `region` that a followee of the viewer has reviewed. */
export async function loadFollowedDishIds(
  connection: Connection,
  viewerId: string | null,
  region: Region,
): Promise<Buffer> {
  const { firstId, lastId } = BASE_GRID.getCellBand(region.bounds);
  const [row] = await queryPrepared(
    connection,
    sql<{ ids: Buffer | null }>`
    select string_agg(uuid_send(dish_id), '') as ids from reviews
    where author_id = any(array(select followee_id from follows where follower_id = ${hideParameter(viewerId, 'uuid')}))
      -- IS TRUE keeps the planner on the authors' index.
      and is_visible and (cell between ${firstId} and ${lastId}) is true`,
  );
  return row?.ids ?? Buffer.alloc(0);
}

/** Returns the first `limit` candidates that a followee of the viewer has reviewed, and checks no later one. */
export async function keepFollowedDishes<Candidate extends { id: string }>(
  connection: Connection,
  viewerId: string | null,
  candidates: Candidate[],
  limit: number,
): Promise<Candidate[]> {
  const candidateIds = candidates.map(({ id }) => id);
  const rows = await queryPrepared(
    connection,
    sql<{ id: string }>`
    select id from unnest(${hideParameter(candidateIds, 'uuid[]')}) with ordinality as candidate (id, position)
    where ${existsPerRow(sql`select from reviews where dish_id = candidate.id and is_visible and ${isAuthorFollowed(viewerId)}`)}
    order by position limit ${hideParameter(limit, 'integer')}`,
  );
  const followedIds = new Set(rows.map((row) => row.id));
  return candidates.filter(({ id }) => followedIds.has(id));
}

export async function countFollowees(connection: Connection, viewerId: string | null): Promise<number> {
  const [stats] = await queryPrepared(
    connection,
    sql<{ following_count: number }>`select following_count from user_stats where user_id = ${viewerId}`,
  );
  return stats?.following_count ?? 0;
}
