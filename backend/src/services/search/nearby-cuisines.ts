import { CUISINES, type Circle, type Cuisine, type Dish } from '@platazo/contract';
import type { AppContext } from '../../context';
import { loadDishes } from '../../db/dishes';
import { readId } from './columns';
import {
  buildCircleRegion,
  computePlaceDistanceKm,
  forEachPlace,
  listRegionCells,
  type Region,
} from './regions';
import type { SearchIndex } from './search-index';

const LISTED_CUISINES = CUISINES.filter((cuisine) => cuisine !== 'other');

/** Returns the best dish of each cuisine, reading cells nearest first until every cuisine has one. */
function findBestDishes(
  index: SearchIndex,
  region: Region,
  excludedIds: string[],
): Map<Cuisine, { id: string }> {
  const bestDishes = new Map<Cuisine, { id: string; score: number }>();
  for (const { cell } of listRegionCells(index, region)) {
    const { columns } = cell.dishes;
    forEachPlace(cell, region.bounds, (placeRow, dishStart, dishEnd) => {
      for (let row = dishStart; row < dishEnd; row += 1) {
        const cuisine = index.vocabulary.getCuisine(columns.documentId[row] ?? 0);
        const score = columns.score[row] ?? 0;
        if (score <= (bestDishes.get(cuisine)?.score ?? 0)) continue;
        if (computePlaceDistanceKm(region, cell, placeRow) > region.radiusKm) return;
        const id = readId(cell.dishes, row);
        if (!excludedIds.includes(id)) bestDishes.set(cuisine, { id, score });
      }
    });
    if (bestDishes.size === CUISINES.length) break;
  }
  return bestDishes;
}

/** Returns the cuisines served in the circle, each with the cover of one of its best dishes. */
export async function listNearbyCuisines(context: AppContext, viewerId: string | null, circle: Circle) {
  const region = buildCircleRegion(circle, circle.radius);
  async function loadBestDishes(excludedIds: string[]): Promise<Dish[]> {
    const bestDishes = findBestDishes(await context.getSearchIndex(), region, excludedIds);
    return loadDishes(
      context,
      viewerId,
      LISTED_CUISINES.flatMap((cuisine) => bestDishes.get(cuisine)?.id ?? []),
    );
  }

  const firstChoices = await loadBestDishes([]);
  // A dish has no cover for a viewer who blocks all its reviewers.
  const coverlessIds = firstChoices.filter((dish) => dish.photoUrl === null).map((dish) => dish.id);
  const dishes = coverlessIds.length > 0 ? await loadBestDishes(coverlessIds) : firstChoices;
  return dishes.flatMap(({ cuisine, photoUrl, photoThumbhash }) =>
    photoUrl === null || photoThumbhash === null ? [] : [{ cuisine, photoUrl, photoThumbhash }],
  );
}
