import { endpoints, getQueryPosition } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { queryPrepared } from '../db/connection';
import { selectVisiblePlace } from '../db/places';
import { requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import { getRequestLanguage } from '../http/language';
import { findBusiestArea, findNearestArea, searchAreas } from '../services/places/areas';
import { createPlace } from '../services/places/creation';
import { listPlaceDishes } from '../services/places/place-dishes';
import { searchPlaces } from '../services/places/place-search';

export function registerPlaceRoutes(app: FastifyInstance, context: AppContext): void {
  async function requirePlace(placeId: string) {
    const [row] = await queryPrepared(context, selectVisiblePlace(placeId));
    return requireFound(row).place;
  }

  registerEndpoint(app, endpoints.searchPlaces, async ({ request, query }) => {
    const position = getQueryPosition(query);
    const [items, areas] = await Promise.all([
      searchPlaces(context, query.q, position),
      searchAreas(context, query.q, position, getRequestLanguage(request)),
    ]);
    return { items, areas };
  });

  registerEndpoint(app, endpoints.createPlace, ({ viewer, body }) =>
    createPlace(context.db, viewer.id, body),
  );

  registerEndpoint(app, endpoints.getPlace, ({ params }) => requirePlace(params.id));

  registerEndpoint(app, endpoints.listPlaceDishes, async ({ viewerId, params, query }) => {
    const place = await requirePlace(params.id);
    return listPlaceDishes(context, viewerId, place.id, query);
  });

  registerEndpoint(app, endpoints.getNearestArea, async ({ request, query }) => ({
    area: await findNearestArea(context, query, getRequestLanguage(request)),
  }));

  registerEndpoint(app, endpoints.getBusiestArea, async ({ request }) => ({
    area: await findBusiestArea(context, getRequestLanguage(request)),
  }));
}
