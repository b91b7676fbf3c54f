import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { hideParameter } from '../../db/parameters';
import { queryPrepared, type Connection } from '../../db/connection';
import { decodeCursor } from '../../db/paging';
import { MAX_CORRECTION_COUNT } from './corrections';
import { getTextBoost, type DishMatcher } from './matcher';
import type { Region } from './regions';
import { selectScans } from './scans';
import { PRIORITY_ORDER, type SortOrder } from './sort-orders';
import { formatTsQuery } from './term-query';
import { ANY_DISH_TERM_ID } from './vocabulary';

/** Larger than any sort value, and still a valid integer. */
const MAX_SORT_VALUE = 1e9;
const MAX_INTERPRETATION_COUNT = 5 + MAX_CORRECTION_COUNT;

const sortKeySchema = z.object({ sort_value: z.number(), id: z.guid() });
type SortKey = z.infer<typeof sortKeySchema>;

const FIRST_SORT_KEY: SortKey = { sort_value: -MAX_SORT_VALUE, id: '00000000-0000-0000-0000-000000000000' };

export interface RankedDish extends SortKey {
  /** Index in `matcher.interpretations`. */
  interpretation_index: number;
}

interface RankingRequest {
  matcher: DishMatcher;
  region: Region;
  order: SortOrder;
  limit: number;
  after?: SortKey;
}

export function decodeSortKey(cursor: string | undefined): SortKey | undefined {
  return cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
}

/** Lateral subqueries that give `interpretation_index` and `boost` for the column `terms`. */
export function selectTextMatch({ interpretations }: DishMatcher) {
  // A fixed number of cases keeps the SQL text, and so the prepared statement, the same for any search text.
  const cases = Array.from({ length: MAX_INTERPRETATION_COUNT }, (_value, index) => {
    const query = interpretations[index]?.query;
    return sql`when terms @@ ${query ? formatTsQuery(query) : null}::tsquery then ${sql.lit(index)}`;
  });
  return sql`lateral (select case ${sql.join(cases, sql` `)} end as interpretation_index) as text_match,
    lateral (select (${interpretations.map(getTextBoost)}::float8[])[interpretation_index + 1] as boost) as text_boost`;
}

/** Selects matches after the cursor. `scanClauses` ends the WHERE clause, and tells which postings to read. */
function selectCandidates(
  { matcher, region, order, after = FIRST_SORT_KEY }: RankingRequest,
  scanClauses: RawBuilder<unknown>,
) {
  // OFFSET 0 stops the planner from inlining, and so computing again, sort_value in the outer conditions.
  return sql`
    select * from (
      select (${order.sortValue})::float8 as sort_value, dish_id as id, interpretation_index
      from search_postings, ${selectTextMatch(matcher)}
      where ${matcher.condition} and ${region.condition} and ${scanClauses} offset 0
    ) as matches
    where (sort_value, id) > (${after.sort_value}, ${after.id})`;
}

/**
 * Selects a superset of the first `limit` matches without reading them all. A sample of the first scans gives
 * a threshold, its `limit`-th best sort value, which no result can exceed. Every scan then reads only the
 * postings that can reach the threshold.
 */
function selectBestCandidates(request: RankingRequest) {
  const { matcher, region, order, limit } = request;
  const scanLimit = hideParameter(limit * order.samplePages.perScan, 'integer');
  const scanEnd = sql`term_id = scans.term_id and cell <= last_cell`;
  const sampleScan = sql`${scanEnd} and cell >= first_cell order by cell desc, priority desc`;
  // The row comparison makes the scan start at minPriority.
  const scanStart = order.minPriority
    ? sql`(cell, priority) >= (first_cell, ${order.minPriority}) and priority >= ${order.minPriority}`
    : sql`cell >= first_cell`;
  const boundedScan = sql`${scanEnd} and ${scanStart} and ${order.bound ?? sql`true`}`;

  return sql`
    with scans as (${selectScans(matcher, region)}), sample as (
      select candidates.* from scans, lateral (${selectCandidates(request, sampleScan)} limit ${scanLimit}) as candidates
      limit ${hideParameter(limit * order.samplePages.total, 'integer')}
    ), thresholds as materialized (
      select coalesce((
        select sort_value from sample group by sort_value, id
        order by sort_value offset ${hideParameter(limit - 1, 'integer')} limit 1
      ), ${sql.lit(MAX_SORT_VALUE)}) as threshold
      -- A sample that reached no limit already holds every match.
      where (select count(*) from sample) >= ${scanLimit}
    )
    select * from sample
    union
    select candidates.* from thresholds, scans,
      lateral (${selectCandidates(request, boundedScan)} and sort_value <= threshold) as candidates`;
}

/** When every dish has to be scanned, scans the term that lists them in the requested order instead. */
function applyPresortedTerm(request: RankingRequest): RankingRequest {
  const { matcher, order } = request;
  const anyDishTerm = matcher.scanTerms.find((term) => term.id === ANY_DISH_TERM_ID);
  if (!anyDishTerm || !order.presortedTermId) return request;
  return {
    ...request,
    matcher: { ...matcher, scanTerms: [{ ...anyDishTerm, id: order.presortedTermId }] },
    order: PRIORITY_ORDER,
  };
}

/** Returns exactly the first `limit` matches in the region. */
export async function selectTopDishes(
  connection: Connection,
  request: RankingRequest,
): Promise<RankedDish[]> {
  const { matcher, region, limit } = request;
  if (matcher.scanTerms.length === 0) return [];
  const candidates = matcher.buildLookup
    ? selectCandidates(request, matcher.buildLookup(region))
    : selectBestCandidates(applyPresortedTerm(request));
  return queryPrepared(
    connection,
    sql<RankedDish>`${candidates} order by sort_value, id limit ${hideParameter(limit, 'integer')}`,
  );
}
