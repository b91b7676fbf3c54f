import { endpoints, type Dish } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { loadDishes } from '../db/dishes';
import { loadReviews } from '../db/reviews';
import { requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import { deleteReview, publishReview, updateReview } from '../services/reviews/publishing';

async function computeRankAtPlace({ db }: AppContext, dish: Dish): Promise<number> {
  const { rank } = await db
    .selectFrom('dishes')
    .select(sql<number>`count(*)::int + 1`.as('rank'))
    .where('place_id', '=', dish.placeId)
    .where('review_count', '>', 0)
    .where('score', '>', dish.score)
    .executeTakeFirstOrThrow();
  return rank;
}

export function registerReviewRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.publishReview, async ({ viewer, body }) => {
    const reviews = await loadReviews(context, viewer.id, [await publishReview(context, viewer, body)]);
    const review = requireFound(reviews[0], 'review_removed');
    const dishes = await loadDishes(context, viewer.id, [review.dishId]);
    const dish = requireFound(dishes[0], 'review_removed');
    return { review, dish, rankAtPlace: await computeRankAtPlace(context, dish) };
  });

  registerEndpoint(app, endpoints.getReview, async ({ viewerId, params }) => {
    const [review] = await loadReviews(context, viewerId, [params.id]);
    return requireFound(review);
  });

  registerEndpoint(app, endpoints.updateReview, async ({ viewer, params, body }) => {
    await updateReview(context, viewer, params.id, body);
    const [review] = await loadReviews(context, viewer.id, [params.id]);
    return requireFound(review);
  });

  registerEndpoint(app, endpoints.deleteReview, ({ viewer, params }) =>
    deleteReview(context, viewer.id, params.id),
  );
}
