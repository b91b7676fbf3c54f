import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { selectArray } from '../../db/arrays';
import { queryPrepared, type Connection } from '../../db/connection';
import { decodeCursor } from '../../db/paging';
import { MAX_CORRECTION_COUNT } from './corrections';
import { getTextBoost, type DishMatcher } from './matcher';
import type { Region } from './regions';
import type { SortOrder } from './sort-orders';
import { formatTsQuery } from './term-query';

/** Larger than any sort value, and still a valid integer. */
const MAX_SORT_VALUE = 1e9;
const MAX_INTERPRETATION_COUNT = 5 + MAX_CORRECTION_COUNT;

/** The size of the sample in pages. Postings come by score, so an order without `minScore` needs more of them. */
const SAMPLE_PAGES = { byScore: { perScan: 4, total: 10 }, unordered: { perScan: 30, total: 30 } };

const sortKeySchema = z.object({ sort_value: z.number(), id: z.guid() });
export type SortKey = z.infer<typeof sortKeySchema>;

const FIRST_SORT_KEY: SortKey = { sort_value: -MAX_SORT_VALUE, id: '00000000-0000-0000-0000-000000000000' };

export interface RankedDish extends SortKey {
  /** Index in `matcher.interpretations`. */
  interpretation_index: number;
}

export interface RankingRequest {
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

/** Selects the matching postings of one scan. `scanClauses` ends the WHERE clause and gives the direction. */
function selectCandidates(
  { matcher, region, order, after = FIRST_SORT_KEY }: RankingRequest,
  scanClauses: RawBuilder<unknown>,
) {
  // OFFSET 0 stops the planner from inlining, and so computing again, sort_value in the outer conditions.
  return sql`
    select * from (
      select (${order.sortValue})::float8 as sort_value, dish_id as id, interpretation_index
      from search_postings, ${selectTextMatch(matcher)}
      where term_id = scans.term_id and cell <= last_cell and ${matcher.condition} and ${region.condition}
        and ${scanClauses} offset 0
    ) as matches
    where (sort_value, id) > (${after.sort_value}, ${after.id})`;
}

/**
 * Returns exactly the first `limit` matches without reading them all. A scan is one term in one range of cells.
 * A sample of the nearest scans gives a threshold, its `limit`-th best sort value, which no result can exceed;
 * every scan then reads only the postings that can reach the threshold.
 */
export function selectTopDishes(connection: Connection, request: RankingRequest): Promise<RankedDish[]> {
  const { matcher, region, order, limit } = request;
  const termIds = selectArray([...matcher.maxBoostByTermId.keys()], 'integer');
  const maxBoosts = selectArray([...matcher.maxBoostByTermId.values()], 'float8');
  const samplePages = order.minScore ? SAMPLE_PAGES.byScore : SAMPLE_PAGES.unordered;
  const scanLimit = sql`(select ${limit * samplePages.perScan}::integer)`;
  const sampleScan = sql`cell >= first_cell order by cell desc, score desc`;
  // The row comparison makes the scan start at minScore.
  const scanStart = order.minScore
    ? sql`(cell, score) >= (first_cell, ${order.minScore}) and score >= ${order.minScore}`
    : sql`cell >= first_cell`;
  const boundedScan = sql`${scanStart} and ${order.bound ?? sql`true`}`;

  return queryPrepared(
    connection,
    sql<RankedDish>`
    with scans as (
      select * from ${region.ranges}, unnest(${termIds}, ${maxBoosts}) as scan_terms (term_id, max_boost)
      order by min_distance_km, max_boost desc
    ), sample as (
      select candidates.* from scans, lateral (${selectCandidates(request, sampleScan)} limit ${scanLimit}) as candidates
      limit (select ${limit * samplePages.total}::integer)
    ), thresholds as materialized (
      select coalesce(
        (select sort_value from sample group by sort_value, id order by sort_value offset ${limit - 1} limit 1),
        ${sql.lit(MAX_SORT_VALUE)}
      ) as threshold
      -- A sample that reached no limit already holds every match.
      where (select count(*) from sample) >= ${scanLimit}
    )
    select * from sample
    union
    select candidates.* from thresholds, scans,
      lateral (${selectCandidates(request, boundedScan)} and sort_value <= threshold) as candidates
    order by sort_value, id limit ${limit}`,
  );
}
