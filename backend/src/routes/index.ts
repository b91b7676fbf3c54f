import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerAccountDataRoutes } from './account-data';
import { registerAccountRoutes } from './accounts';
import { registerDishRoutes } from './dishes';
import { registerFeedRoutes } from './feed';
import { registerLanguageRoutes } from './language';
import { registerListRoutes } from './lists';
import { registerMapRoutes } from './map';
import { registerMediaRoutes } from './media';
import { registerModerationRoutes } from './moderation';
import { registerPageRoutes } from './pages';
import { registerPeopleRoutes } from './people';
import { registerPlaceRoutes } from './places';
import { registerReviewRoutes } from './reviews';
import { registerSearchRoutes } from './search';
import { registerSystemRoutes } from './system';

export function registerRoutes(app: FastifyInstance, context: AppContext): void {
  registerAccountDataRoutes(app, context);
  registerAccountRoutes(app, context);
  registerDishRoutes(app, context);
  registerFeedRoutes(app, context);
  registerLanguageRoutes(app, context);
  registerListRoutes(app, context);
  registerMapRoutes(app, context);
  registerMediaRoutes(app, context);
  registerModerationRoutes(app, context);
  registerPageRoutes(app, context);
  registerPeopleRoutes(app, context);
  registerPlaceRoutes(app, context);
  registerReviewRoutes(app, context);
  registerSearchRoutes(app, context);
  registerSystemRoutes(app, context);
}
