import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { loadDishes } from '../db/dishes';
import { resolveDishId } from '../db/merges';
import { requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import {
  findNearestMatchOutside,
  listBlockingFilters,
  listSimilarDishes,
  searchDishes,
} from '../services/search/dish-search';
import { listNearbyCuisines } from '../services/search/nearby-cuisines';

export function registerSearchRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.searchDishes, ({ viewerId, query }) =>
    searchDishes(context, viewerId, query),
  );

  registerEndpoint(app, endpoints.explainEmptySearch, async ({ viewerId, query }) => {
    const [nearestMatch, blockingFilters] = await Promise.all([
      findNearestMatchOutside(context, viewerId, query),
      listBlockingFilters(context, viewerId, query),
    ]);
    return { nearestMatch, blockingFilters };
  });

  registerEndpoint(app, endpoints.listNearbyCuisines, async ({ viewerId, query }) => ({
    items: await listNearbyCuisines(context, viewerId, query),
  }));

  registerEndpoint(app, endpoints.listSimilarDishes, async ({ viewerId, params }) => {
    const [dish] = await loadDishes(context, null, [await resolveDishId(context.db, params.id)]);
    return { items: await listSimilarDishes(context, viewerId, requireFound(dish)) };
  });
}
