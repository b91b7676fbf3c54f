import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { requireDish } from '../services/reviews/dish-details';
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
    return { items: await listSimilarDishes(context, viewerId, await requireDish(context, null, params.id)) };
  });
}
