import type { Position } from '@platazo/contract';
import { findPlaceRows, type Block, type DishTable } from './block';
import { readId } from './columns';
import type { DishMatcher } from './matcher';
import { isPlaceInBounds } from './regions';

/** Calls `visitPlace` for each place of `block` that has a match and lies in the bounds of the matcher's region. */
export function forEachMatchingPlace(
  { region, findNextMatch }: DishMatcher,
  block: Block,
  visitPlace: (placeRow: number, firstMatchRow: number, dishEnd: number) => void,
): void {
  const { places, dishes } = block;
  let placeRow = -1;
  let dishEnd = 0;
  let matchRow = findNextMatch(dishes, 0, dishes.rowCount);
  while (matchRow < dishes.rowCount) {
    while (dishEnd <= matchRow) {
      placeRow += 1;
      dishEnd += places.columns.dishCount[placeRow] ?? 0;
    }
    if (isPlaceInBounds(region, block, placeRow)) visitPlace(placeRow, matchRow, dishEnd);
    matchRow = findNextMatch(dishes, dishEnd, dishes.rowCount);
  }
}

/** Returns the ids of the matching dishes in a range of rows, best first. */
export function listMatchesByScore(
  { findNextMatch }: DishMatcher,
  dishes: DishTable,
  startRow: number,
  endRow: number,
): string[] {
  const matches = [];
  for (
    let row = findNextMatch(dishes, startRow, endRow);
    row < endRow;
    row = findNextMatch(dishes, row + 1, endRow)
  ) {
    matches.push({ id: readId(dishes, row), score: dishes.columns.score[row] ?? 0 });
  }
  return matches.sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1)).map(({ id }) => id);
}

/** Returns the ids of the matching dishes of one place, best first. */
export function listPlaceMatches(matcher: DishMatcher, place: Position & { id: string }): string[] {
  const block = matcher.index.grid.findBlock(place);
  if (!block) return [];
  const { dishStart, dishEnd } = findPlaceRows(block, place.id);
  return listMatchesByScore(matcher, block.dishes, dishStart, dishEnd);
}
