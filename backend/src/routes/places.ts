import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { PLACE_JSON } from '../db/places';
import { BASE_GRID } from '../geo/grid';
import { registerEndpoint } from '../http/endpoint';

export function registerPlaceRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.createPlace, async ({ viewer, body }) => {
    const { id, name, lat, lng } = body;
    const { place } = await context.db
      .insertInto('places')
      .values({
        id,
        name,
        lat,
        lng,
        cell: BASE_GRID.getCellId(body),
        address: body.address ?? '',
        postal_code: body.postalCode ?? '',
        city: body.city ?? '',
        created_by: viewer.id,
      })
      .returning(PLACE_JSON.as('place'))
      .executeTakeFirstOrThrow();
    return place;
  });
}
