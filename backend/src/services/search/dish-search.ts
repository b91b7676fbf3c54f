import {
  computeDistanceKm,
  MAX_RADIUS_KM,
  type Circle,
  type Dish,
  type DishFilters,
  type DishMatch,
  type DishSearchQuery,
  type FilterName,
  type Position,
} from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { loadDishes } from '../../db/dishes';
import { buildPage } from '../../db/paging';
import { listInterpretations, parseFinishedText, type Interpretation } from './interpretations';
import { listTranslatedTerms } from './lexicon-lookup';
import {
  buildDishMatcher,
  buildTextMatcher,
  listActiveFilters,
  NO_FILTERS,
  type DishMatcher,
} from './matcher';
import { decodeSortKey, selectTopDishes, type RankedDish } from './ranking';
import { buildCircleRegion } from './regions';
import { buildSortOrder, PRIORITY_ORDER } from './sort-orders';

/** The smaller circle is tried first, because it is scanned cell by cell. */
const NEAREST_MATCH_RADII_KM = [MAX_RADIUS_KM, 100];
const SIMILAR_DISH_RADIUS_KM = 10;
const SIMILAR_DISH_COUNT = 10;

type InterpretedMatch = DishMatch & { interpretation: Interpretation | undefined };

async function loadMatches(
  context: AppContext,
  viewerId: string | null,
  center: Position,
  { interpretations }: DishMatcher,
  rankedDishes: RankedDish[],
): Promise<InterpretedMatch[]> {
  const interpretationById = new Map(
    rankedDishes.map((dish) => [dish.id, interpretations[dish.interpretation_index]]),
  );
  const dishes = await loadDishes(context, viewerId, [...interpretationById.keys()]);
  return dishes.map((dish) => {
    const interpretation = interpretationById.get(dish.id);
    const distanceKm = computeDistanceKm(center, dish.place);
    return { ...dish, distanceKm, matchType: interpretation?.matchType ?? null, interpretation };
  });
}

/** Tells how the text was read to find `matches`. */
function describeMatches(text: string, matches: InterpretedMatch[]) {
  const correction = matches.find((match) => match.matchType === 'corrected')?.interpretation;
  const translatedTerms = matches
    .filter((match) => match.matchType === 'lexicon' || match.matchType === 'corrected')
    .flatMap((match) => listTranslatedTerms(match.interpretation?.segments ?? [], match.name));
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
  matcher: DishMatcher,
  rankedDishes: RankedDish[],
) {
  const keys = rankedDishes.map(({ sort_value, id }) => ({ sort_value, id }));
  const page = await buildPage(keys, query.limit, (ids) =>
    loadMatches(context, viewerId, query, matcher, rankedDishes.slice(0, ids.length)),
  );
  return { ...page, ...describeMatches(query.q, page.items) };
}

export async function searchDishes(context: AppContext, viewerId: string | null, query: DishSearchQuery) {
  const matcher = await buildDishMatcher(context, viewerId, query);
  const region = buildCircleRegion(query, query.radius);
  const rankedDishes = await selectTopDishes(context, {
    matcher,
    region,
    order: buildSortOrder(query.sort, region),
    limit: query.limit + 1,
    after: decodeSortKey(query.cursor),
  });
  return buildSearchPage(context, viewerId, query, matcher, rankedDishes);
}

/** Returns the nearest match, or null when there is none or it lies inside the radius. */
export async function findNearestMatchOutside(
  context: AppContext,
  viewerId: string | null,
  query: DishFilters & Circle,
): Promise<DishMatch | null> {
  const matcher = await buildDishMatcher(context, viewerId, query);
  for (const radiusKm of NEAREST_MATCH_RADII_KM) {
    const region = buildCircleRegion(query, radiusKm);
    const order = buildSortOrder('nearest', region);
    const rankedDishes = await selectTopDishes(context, { matcher, region, order, limit: 1 });
    const [match] = await loadMatches(context, viewerId, query, matcher, rankedDishes);
    if (match) return match.distanceKm > query.radius ? match : null;
  }
  return null;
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
    const matcher = await buildDishMatcher(context, viewerId, { ...query, [name]: NO_FILTERS[name] });
    const dishes = await selectTopDishes(context, { matcher, region, order: PRIORITY_ORDER, limit: 1 });
    if (dishes.length > 0) blockingFilters.push(name);
  }
  return blockingFilters;
}

/** Returns the dishes of other places nearby whose names have all the words of `dish`, in either language. */
export async function listSimilarDishes(
  context: AppContext,
  viewerId: string | null,
  dish: Dish,
): Promise<DishMatch[]> {
  const interpretations = listInterpretations(parseFinishedText(dish.name));
  const matcher = await buildTextMatcher(
    context,
    interpretations.filter(({ matchType }) => matchType !== 'cuisine' && matchType !== null),
  );
  const region = buildCircleRegion(dish.place, SIMILAR_DISH_RADIUS_KM);
  const rankedDishes = await selectTopDishes(context, {
    matcher: { ...matcher, condition: sql`${matcher.condition} and place_id <> ${dish.placeId}` },
    region,
    order: buildSortOrder('best', region),
    limit: SIMILAR_DISH_COUNT,
  });
  return loadMatches(context, viewerId, dish.place, matcher, rankedDishes);
}
