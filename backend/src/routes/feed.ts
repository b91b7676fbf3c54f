import { endpoints, getQueryPosition } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { countUnreadActivity, listActivity, markActivityRead } from '../services/feed/activity';
import { loadCommunityFeed } from '../services/feed/community';
import { loadFollowingFeed } from '../services/feed/following';
import { likeReview, unlikeReview } from '../services/feed/likes';
import { listTrendingDishes } from '../services/feed/trending';
import { listSuggestedUsers } from '../services/people/suggestions';

export function registerFeedRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getFollowingFeed, ({ viewer, query }) =>
    loadFollowingFeed(context, viewer.id, query),
  );

  registerEndpoint(app, endpoints.getCommunityFeed, ({ viewerId, query }) =>
    loadCommunityFeed(context, viewerId, getQueryPosition(query), query),
  );

  registerEndpoint(app, endpoints.listTrendingDishes, async ({ viewerId, query }) => ({
    items: await listTrendingDishes(context, viewerId, getQueryPosition(query)),
  }));

  registerEndpoint(app, endpoints.listSuggestedUsers, async ({ viewerId, query }) => ({
    items: await listSuggestedUsers(context, viewerId, getQueryPosition(query)),
  }));

  registerEndpoint(app, endpoints.likeReview, ({ viewer, params }) =>
    likeReview(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.unlikeReview, ({ viewer, params }) =>
    unlikeReview(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.listActivity, ({ viewer, query }) =>
    listActivity(context, viewer.id, query),
  );

  registerEndpoint(app, endpoints.countUnreadActivity, async ({ viewer }) => ({
    unreadCount: await countUnreadActivity(context, viewer.id),
  }));

  registerEndpoint(app, endpoints.markActivityRead, ({ viewer, body }) =>
    markActivityRead(context, viewer.id, new Date(body.until)),
  );
}
