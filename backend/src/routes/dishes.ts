import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { listDishReviews, loadDishDetail, requireDish } from '../services/reviews/dish-details';

export function registerDishRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getDish, ({ viewerId, params }) =>
    loadDishDetail(context, viewerId, params.id),
  );

  registerEndpoint(app, endpoints.listDishReviews, async ({ viewerId, params, query }) => {
    const dish = await requireDish(context, null, params.id);
    return listDishReviews(context, viewerId, dish.id, query);
  });
}
