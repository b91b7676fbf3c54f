import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { queryPrepared } from '../db/connection';
import { loadDishes } from '../db/dishes';
import { buildPage } from '../db/paging';
import { requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import { getMapMarkers, selectPlaceMatches } from '../services/search/map-markers';
import { buildDishMatcher } from '../services/search/matcher';
import { decodeSortKey, selectTopDishes } from '../services/search/ranking';
import { buildViewportRegion } from '../services/search/regions';
import { PRIORITY_ORDER } from '../services/search/sort-orders';

const PIN_DISH_COUNT = 10;
const MAX_RANKED_CELL_COUNT = 700;

export function registerMapRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getMapMarkers, ({ viewerId, query }) =>
    getMapMarkers(context, viewerId, query),
  );

  registerEndpoint(app, endpoints.listMapDishes, async ({ viewerId, query }) => {
    const rankedDishes = await selectTopDishes(context, {
      matcher: await buildDishMatcher(context, viewerId, query),
      region: buildViewportRegion(query, MAX_RANKED_CELL_COUNT),
      order: PRIORITY_ORDER,
      limit: query.limit + 1,
      after: decodeSortKey(query.cursor),
    });
    return buildPage(rankedDishes, query.limit, (ids) => loadDishes(context, viewerId, ids));
  });

  registerEndpoint(app, endpoints.listPinDishes, async ({ viewerId, params, query }) => {
    const [place] = await queryPrepared(
      context,
      sql<{ id: string }>`select id from places where id = resolve_place_id(${params.id}) and not is_hidden`,
    );
    const placeId = requireFound(place).id;
    const matcher = await buildDishMatcher(context, viewerId, query);
    const matches = await queryPrepared(context, selectPlaceMatches(matcher, placeId, PIN_DISH_COUNT));
    const dishIds = matches.map((match) => match.dish_id);
    return { items: await loadDishes(context, viewerId, dishIds) };
  });
}
