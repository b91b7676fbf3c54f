import type { Position } from '@platazo/contract';
import { BASE_GRID } from '../../geo/grid';
import { findPlaceRows, type DishTable } from './cell';
import { readId } from './columns';
import type { DishMatcher } from './matcher';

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
  const cell = matcher.index.cells.get(BASE_GRID.getCellId(place));
  if (!cell) return [];
  const { dishStart, dishEnd } = findPlaceRows(cell, place.id);
  return listMatchesByScore(matcher, cell.dishes, dishStart, dishEnd);
}
