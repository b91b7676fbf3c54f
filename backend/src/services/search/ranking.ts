import type { MatchType, SearchSort } from '@platazo/contract';
import { z } from 'zod';
import { decodeCursor } from '../../db/paging';
import { BEST_POSSIBLE_VALUES, type SortColumns } from './block';
import { readId } from './columns';
import type { Interpretation } from './interpretations';
import type { DishMatcher } from './matcher';
import { forEachMatchingPlace } from './place-matches';
import { computePlaceDistanceKm, listRegionBlocks } from './regions';
import { TopRows } from './top-rows';

const TEXT_BOOSTS: Record<MatchType, number> = {
  whole_name: 0.5,
  all_words: 0.3,
  lexicon: 0.2,
  cuisine: 0.1,
  corrected: 0.05,
};

const sortKeySchema = z.object({ sortValue: z.number(), id: z.guid() });

/** Results ascend by `sortValue`, then by `id`. */
type SortKey = z.infer<typeof sortKeySchema>;

export interface RankedDish extends SortKey {
  interpretation: Interpretation | undefined;
}

export interface RankingRequest {
  sort: SearchSort | 'score';
  limit: number;
  cursor?: string;
}

export function getTextBoost(interpretation: Interpretation | undefined): number {
  return interpretation?.matchType ? TEXT_BOOSTS[interpretation.matchType] : 0;
}

export const getSortKey = ({ sortValue, id }: RankedDish): SortKey => ({ sortValue, id });

/** Never decreases with distance, nor increases with boost, so optimistic arguments give a lower bound. */
type SortFunction = (
  columns: SortColumns,
  row: number,
  distanceKm: number,
  radiusKm: number,
  boost: number,
) => number;

const SORT_FUNCTIONS: Record<RankingRequest['sort'], SortFunction> = {
  best: ({ score }, row, distanceKm, radiusKm, boost) =>
    -((score[row] ?? 0) * (1 - distanceKm / (2 * radiusKm)) + boost),
  score: ({ score }, row) => -(score[row] ?? 0),
  nearest: (_columns, _row, distanceKm) => distanceKm,
  cheapest: ({ priceCents }, row) => priceCents[row] ?? 0,
  most_reviewed: ({ reviewCount }, row) => -(reviewCount[row] ?? 0),
};

/** Returns exactly the first `limit` matches after the cursor. */
export function rankDishes(matcher: DishMatcher, { sort, limit, cursor }: RankingRequest): RankedDish[] {
  const { index, region, interpretations, findNextMatch, getInterpretation } = matcher;
  const { radiusKm } = region;
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : { sortValue: -Infinity, id: '' };
  if (interpretations.length === 0) return [];
  const maxBoost = getTextBoost(interpretations[0]);
  const computeSortValue = SORT_FUNCTIONS[sort];
  const top = new TopRows(limit);

  function canEnterResults(columns: SortColumns, row: number, distanceKm: number, boost: number): boolean {
    return computeSortValue(columns, row, distanceKm, radiusKm, boost) <= top.threshold;
  }

  for (const { block, minDistanceKm } of listRegionBlocks(index, region)) {
    if (!canEnterResults(BEST_POSSIBLE_VALUES, 0, minDistanceKm, maxBoost)) break;
    const { places, dishes } = block;
    forEachMatchingPlace(matcher, block, (placeRow, firstMatchRow, dishEnd) => {
      if (!canEnterResults(places.columns, placeRow, minDistanceKm, maxBoost)) return;
      for (let row = firstMatchRow; row < dishEnd; row = findNextMatch(dishes, row + 1, dishEnd)) {
        const boost = getTextBoost(getInterpretation(dishes, row));
        if (!canEnterResults(dishes.columns, row, minDistanceKm, boost)) continue;
        const distanceKm = computePlaceDistanceKm(region, block, placeRow);
        if (distanceKm > radiusKm) return;
        const sortValue = computeSortValue(dishes.columns, row, distanceKm, radiusKm, boost);
        if (sortValue > top.threshold || sortValue < after.sortValue) continue;
        if (sortValue > after.sortValue || readId(dishes, row) > after.id)
          top.add({ sortValue, dishes, row });
      }
    });
  }
  return top.rows.map(({ sortValue, dishes, row }) => ({
    sortValue,
    id: readId(dishes, row),
    interpretation: getInterpretation(dishes, row),
  }));
}
