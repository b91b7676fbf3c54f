import { endpoints, type Position } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { queryPrepared } from '../db/connection';
import { loadDishes } from '../db/dishes';
import { buildPage } from '../db/paging';
import { requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import { getMapMarkers } from '../services/search/map-markers';
import { buildDishMatcher } from '../services/search/matcher';
import { listPlaceMatches } from '../services/search/place-matches';
import { getSortKey } from '../services/search/ranking';
import { buildCircleRegion, buildViewportRegion } from '../services/search/regions';
import { findTopDishes } from '../services/search/top-dishes';

const PIN_DISH_COUNT = 10;

export function registerMapRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getMapMarkers, ({ viewerId, query }) =>
    getMapMarkers(context, viewerId, query),
  );

  registerEndpoint(app, endpoints.listMapDishes, async ({ viewerId, query }) => {
    const rankedDishes = await findTopDishes(context, viewerId, query, buildViewportRegion(query), {
      sort: 'score',
      limit: query.limit + 1,
      cursor: query.cursor,
    });
    return buildPage(rankedDishes.map(getSortKey), query.limit, (ids) => loadDishes(context, viewerId, ids));
  });

  registerEndpoint(app, endpoints.listPinDishes, async ({ viewerId, params, query }) => {
    const [row] = await queryPrepared(
      context,
      sql<
        Position & { id: string }
      >`select id, lat, lng from places where id = resolve_place_id(${params.id}) and not is_hidden`,
    );
    const place = requireFound(row);
    const matcher = await buildDishMatcher(context, viewerId, query, buildCircleRegion(place, 0));
    const dishIds = listPlaceMatches(matcher, place).slice(0, PIN_DISH_COUNT);
    return { items: await loadDishes(context, viewerId, dishIds) };
  });
}
