import {
  COMMUNITY_RADII_KM,
  COMMUNITY_SCOPES,
  type CommunityScope,
  type PageQuery,
  type Position,
} from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { buildPage, decodeCursor, MAX_TIME_KEY, timeKeySchema, type TimeKey } from '../../db/paging';
import { loadReviews, selectNewestReviewKeys } from '../../db/reviews';
import { isNotBlocked } from '../../db/users';
import { BASE_GRID } from '../../geo/grid';
import { isWithinRadius } from './area';

const CELL_DIAGONAL_KM = 8;

const communityKeySchema = timeKeySchema.extend({ scope: z.enum(COMMUNITY_SCOPES) });
type CommunityKey = z.infer<typeof communityKeySchema>;

interface ScopeQuery {
  viewerId: string | null;
  position: Position | null;
  scope: CommunityScope;
  after: TimeKey;
  count: number;
}

/** The scopes do not overlap, so that no review repeats when the feed widens. */
function isInScope(position: Position, scope: CommunityScope) {
  const isNearby = isWithinRadius(position, COMMUNITY_RADII_KM.nearby);
  const isInRegion = isWithinRadius(position, COMMUNITY_RADII_KM.region);
  return {
    nearby: isNearby,
    region: sql`${isInRegion} and not ${isNearby}`,
    everywhere: sql`not ${isInRegion}`,
  }[scope];
}

function selectScopeKeys({ viewerId, position, scope, after, count }: ScopeQuery) {
  const isAuthorVisible = isNotBlocked(viewerId, 'author_id');
  if (!position) return selectNewestReviewKeys(isAuthorVisible, after, count);
  const condition = sql`${isAuthorVisible} and ${isInScope(position, scope)}`;
  if (scope === 'everywhere') return selectNewestReviewKeys(condition, after, count);

  const selectFromCells = (cells: { id: number }[], minCreatedAt: RawBuilder<unknown>) => sql`
    select newest.* from unnest(${cells.map((cell) => cell.id)}::integer[]) as cells (id)
    cross join lateral (
      ${selectNewestReviewKeys(sql`cell = cells.id and created_at >= ${minCreatedAt} and ${condition}`, after, count)}
    ) as newest
    order by created_at desc, id desc limit ${count}`;

  // Most reviews of a cell on the circle's edge may be out of scope. A full page from the inner cells
  // limits how far back in time the edge cells are read.
  const radiusKm = COMMUNITY_RADII_KM[scope];
  const cells = BASE_GRID.listCellsInCircle(position, radiusKm);
  const innerCells = cells.filter((cell) => cell.minDistanceKm + CELL_DIAGONAL_KM <= radiusKm);
  const edgeCells = cells.slice(innerCells.length);
  const oldestInnerTime = sql`(select min(created_at) from inner_keys having count(*) = ${count})`;
  return sql<TimeKey>`
    with inner_keys as (${selectFromCells(innerCells, sql`'-infinity'`)})
    select * from inner_keys
    union all (${selectFromCells(edgeCells, sql`coalesce(${oldestInnerTime}, '-infinity')`)})
    order by created_at desc, id desc limit ${count}`;
}

/** Lists the reviews of each scope newest first, moving to the next scope when one runs out. */
export async function loadCommunityFeed(
  context: AppContext,
  viewerId: string | null,
  position: Position | null,
  { cursor, limit }: PageQuery,
) {
  const start: CommunityKey = cursor
    ? decodeCursor(cursor, communityKeySchema)
    : { ...MAX_TIME_KEY, scope: 'nearby' };
  const scopes = COMMUNITY_SCOPES.slice(COMMUNITY_SCOPES.indexOf(position ? start.scope : 'everywhere'));

  const keys: CommunityKey[] = [];
  for (const scope of scopes) {
    const after = scope === scopes[0] ? start : MAX_TIME_KEY;
    const count = limit + 1 - keys.length;
    const scopeKeys = await queryPrepared(
      context,
      selectScopeKeys({ viewerId, position, scope, after, count }),
    );
    keys.push(...scopeKeys.map((key) => ({ ...key, scope })));
    if (keys.length > limit) break;
  }

  return buildPage(keys, limit, async (ids) => {
    const reviews = await loadReviews(context, viewerId, ids);
    return keys.flatMap(({ id, scope }) => {
      const review = reviews.find((candidate) => candidate.id === id);
      return review ? { ...review, scope } : [];
    });
  });
}
