import {
  computeDistanceKm,
  type Circle,
  type Dish,
  type DishFilters,
  type DishMatch,
  type DishSearchQuery,
  type FilterName,
  type Position,
} from '@platazo/contract';
import type { AppContext } from '../../context';
import { loadDishes } from '../../db/dishes';
import { buildPage } from '../../db/paging';
import { listInterpretations, parseFinishedText, type Interpretation } from './interpretations';
import { listTranslatedTerms } from './lexicon-lookup';
import { buildDishMatcher, listActiveFilters, NO_FILTERS } from './matcher';
import { listPlaceMatches } from './place-matches';
import { getSortKey, rankDishes, type RankedDish } from './ranking';
import { buildCircleRegion } from './regions';
import { findTopDishes } from './top-dishes';

const NEAREST_MATCH_RADIUS_KM = 100;
const SIMILAR_DISH_RADIUS_KM = 10;
const SIMILAR_DISH_COUNT = 10;

type InterpretedMatch = DishMatch & { interpretation: Interpretation | undefined };

async function loadMatches(
  context: AppContext,
  viewerId: string | null,
  center: Position,
  rankedDishes: RankedDish[],
): Promise<InterpretedMatch[]> {
  const interpretationById = new Map(rankedDishes.map((dish) => [dish.id, dish.interpretation]));
  const dishes = await loadDishes(context, viewerId, [...interpretationById.keys()]);
  return dishes.map((dish) => {
    const interpretation = interpretationById.get(dish.id);
    const distanceKm = computeDistanceKm(center, dish.place);
    return Object.assign(dish, { distanceKm, matchType: interpretation?.matchType ?? null, interpretation });
  });
}

/** Tells how the text was read to find `matches`. */
function describeMatches(text: string, matches: InterpretedMatch[]) {
  const correction = matches.find((match) => match.matchType === 'corrected')?.interpretation;
  const translatedMatches = matches.filter(
    (match) => match.matchType === 'lexicon' || match.matchType === 'corrected',
  );
  const segmentsByName = new Map(
    translatedMatches.map((match) => [match.name, match.interpretation?.segments ?? []]),
  );
  const translatedTerms = [...segmentsByName].flatMap(([name, segments]) =>
    listTranslatedTerms(segments, name),
  );
  return {
    correctedText: correction?.text ?? null,
    translatedTerms: [...new Set(translatedTerms)],
    dietFromText: (correction ?? parseFinishedText(text)).dietTags,
  };
}

/** Builds the reply to a search from its first `query.limit + 1` dishes. */
export async function buildSearchPage(
  context: AppContext,
  viewerId: string | null,
  query: DishSearchQuery,
  rankedDishes: RankedDish[],
) {
  const page = await buildPage(rankedDishes.map(getSortKey), query.limit, (ids) =>
    loadMatches(context, viewerId, query, rankedDishes.slice(0, ids.length)),
  );
  return { ...page, ...describeMatches(query.q, page.items) };
}

export async function searchDishes(context: AppContext, viewerId: string | null, query: DishSearchQuery) {
  const { sort, limit, cursor } = query;
  const region = buildCircleRegion(query, query.radius);
  const rankedDishes = await findTopDishes(context, viewerId, query, region, {
    sort,
    cursor,
    limit: limit + 1,
  });
  return buildSearchPage(context, viewerId, query, rankedDishes);
}

/** Returns the nearest match, or null when there is none or it lies inside the radius. */
export async function findNearestMatchOutside(
  context: AppContext,
  viewerId: string | null,
  query: DishFilters & Circle,
): Promise<DishMatch | null> {
  const matcher = await buildDishMatcher(
    context,
    viewerId,
    query,
    buildCircleRegion(query, NEAREST_MATCH_RADIUS_KM),
  );
  const [match] = await loadMatches(
    context,
    viewerId,
    query,
    rankDishes(matcher, { sort: 'nearest', limit: 1 }),
  );
  return match && match.distanceKm > query.radius ? match : null;
}

/** Returns the filters whose removal alone gives the search a result. */
export async function listBlockingFilters(
  context: AppContext,
  viewerId: string | null,
  query: DishFilters & Circle,
): Promise<FilterName[]> {
  const region = buildCircleRegion(query, query.radius);
  const blockingFilters: FilterName[] = [];
  for (const name of listActiveFilters(query)) {
    const matcher = await buildDishMatcher(context, viewerId, { ...query, [name]: NO_FILTERS[name] }, region);
    if (rankDishes(matcher, { sort: 'nearest', limit: 1 }).length > 0) blockingFilters.push(name);
  }
  return blockingFilters;
}

/** Returns the dishes of other places nearby whose names have all the words of `dish`, in either language. */
export async function listSimilarDishes(
  context: AppContext,
  viewerId: string | null,
  dish: Dish,
): Promise<DishMatch[]> {
  const interpretations = listInterpretations(parseFinishedText(dish.name)).filter(
    ({ matchType }) => matchType !== 'cuisine' && matchType !== null,
  );
  const region = buildCircleRegion(dish.place, SIMILAR_DISH_RADIUS_KM);
  const matcher = await buildDishMatcher(context, viewerId, NO_FILTERS, region, interpretations);
  const ownPlaceDishIds = listPlaceMatches(matcher, dish.place);
  const rankedDishes = rankDishes(matcher, {
    sort: 'best',
    limit: SIMILAR_DISH_COUNT + ownPlaceDishIds.length,
  });
  const otherDishes = rankedDishes.filter(({ id }) => !ownPlaceDishIds.includes(id));
  return loadMatches(context, viewerId, dish.place, otherDishes.slice(0, SIMILAR_DISH_COUNT));
}
