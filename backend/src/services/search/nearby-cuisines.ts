import { CUISINES, type Circle, type Cuisine, type Dish } from '@platazo/contract';
import type { AppContext } from '../../context';
import { loadDishes } from '../../db/dishes';
import { readId } from './columns';
import { buildDishMatcher, NO_FILTERS, type DishMatcher } from './matcher';
import { forEachMatchingPlace } from './place-matches';
import { buildCircleRegion, computePlaceDistanceKm, listRegionBlocks } from './regions';

const LISTED_CUISINES = CUISINES.filter((cuisine) => cuisine !== 'other');

/** Returns the best dish of each cuisine, reading blocks nearest first until every cuisine has one. */
function findBestDishes(matcher: DishMatcher, excludedIds: string[]): Map<Cuisine, { id: string }> {
  const { index, region } = matcher;
  const bestDishes = new Map<Cuisine, { id: string; score: number }>();
  for (const { block } of listRegionBlocks(index, region)) {
    const { columns } = block.dishes;
    forEachMatchingPlace(matcher, block, (placeRow, dishStart, dishEnd) => {
      for (let row = dishStart; row < dishEnd; row += 1) {
        const cuisine = index.vocabulary.getCuisine(columns.documentId[row] ?? 0);
        const score = columns.score[row] ?? 0;
        if (score <= (bestDishes.get(cuisine)?.score ?? 0)) continue;
        if (computePlaceDistanceKm(region, block, placeRow) > region.radiusKm) return;
        const id = readId(block.dishes, row);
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
    const bestDishes = findBestDishes(
      await buildDishMatcher(context, viewerId, NO_FILTERS, region),
      excludedIds,
    );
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
