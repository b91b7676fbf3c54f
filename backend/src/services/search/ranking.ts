import type { MatchType, SearchSort } from '@platazo/contract';
import { z } from 'zod';
import { decodeCursor } from '../../db/paging';
import type { SortColumns } from './cell';
import { readId } from './columns';
import type { Interpretation } from './interpretations';
import type { DishMatcher } from './matcher';
import { computePlaceDistanceKm, forEachPlace, listRegionCells } from './regions';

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

function precedes(key: SortKey, otherKey: SortKey): boolean {
  return key.sortValue === otherKey.sortValue ? key.id < otherKey.id : key.sortValue < otherKey.sortValue;
}

/** Returns exactly the first `limit` matches after the cursor. */
export function rankDishes(matcher: DishMatcher, { sort, limit, cursor }: RankingRequest): RankedDish[] {
  const { index, region, interpretations, findNextMatch } = matcher;
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : { sortValue: -Infinity, id: '' };
  if (interpretations.length === 0) return [];
  const maxBoost = getTextBoost(interpretations[0]);
  const results: RankedDish[] = [];
  /** No dish with a larger sort value can enter the results. */
  let threshold = Infinity;

  /** It never decreases with distance, nor increases with boost, so optimistic arguments give a lower bound. */
  function computeSortValue(columns: SortColumns, row: number, distanceKm: number, boost: number): number {
    switch (sort) {
      case 'best':
        return -((columns.score[row] ?? 0) * (1 - distanceKm / (2 * region.radiusKm)) + boost);
      case 'score':
        return -(columns.score[row] ?? 0);
      case 'nearest':
        return distanceKm;
      case 'cheapest':
        return columns.priceCents[row] ?? 0;
      case 'most_reviewed':
        return -(columns.reviewCount[row] ?? 0);
    }
  }

  function insertResult(dish: RankedDish): void {
    if (!precedes(after, dish)) return;
    results.splice(results.findLastIndex((result) => precedes(result, dish)) + 1, 0, dish);
    if (results.length > limit) results.pop();
    threshold = results[limit - 1]?.sortValue ?? Infinity;
  }

  for (const { cell, minDistanceKm } of listRegionCells(index, region)) {
    const { places, dishes } = cell;
    forEachPlace(cell, region.bounds, (placeRow, dishStart, dishEnd) => {
      if (computeSortValue(places.columns, placeRow, minDistanceKm, maxBoost) > threshold) return;
      const firstMatch = findNextMatch(dishes, dishStart, dishEnd);
      if (firstMatch === dishEnd) return;
      const distanceKm = computePlaceDistanceKm(region, cell, placeRow);
      if (
        distanceKm > region.radiusKm ||
        computeSortValue(places.columns, placeRow, distanceKm, maxBoost) > threshold
      )
        return;

      for (let row = firstMatch; row < dishEnd; row = findNextMatch(dishes, row + 1, dishEnd)) {
        const interpretation = matcher.getInterpretation(dishes, row);
        const sortValue = computeSortValue(dishes.columns, row, distanceKm, getTextBoost(interpretation));
        if (sortValue > threshold || sortValue < after.sortValue) continue;
        insertResult({ sortValue, id: readId(dishes, row), interpretation });
      }
    });
  }
  return results;
}
