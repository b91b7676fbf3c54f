import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { suggestCuisine } from '../services/language/cuisine-suggestion';
import { createReviewTranslator } from '../services/language/translation';

export function registerLanguageRoutes(app: FastifyInstance, context: AppContext): void {
  const translateReview = createReviewTranslator(context);

  registerEndpoint(app, endpoints.translateReview, async ({ viewerId, params, body }) => ({
    text: await translateReview(viewerId, params.id, body.targetLang),
  }));

  registerEndpoint(app, endpoints.suggestCuisine, async ({ query }) => ({
    cuisine: suggestCuisine(query.q),
  }));
}
