import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { requireVisibleUser } from '../db/users';
import { registerEndpoint } from '../http/endpoint';
import { listSharedDishes, listUserReviews, loadProfile } from '../services/people/profile';
import { listRelatedUsers } from '../services/people/related-users';
import { blockUser, followUser, unblockUser, unfollowUser } from '../services/people/relationships';
import { searchUsers } from '../services/people/search';

export function registerPeopleRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.searchUsers, async ({ viewerId, query }) => ({
    items: await searchUsers(context, viewerId, query.q),
  }));

  registerEndpoint(app, endpoints.getProfile, ({ viewerId, params }) =>
    loadProfile(context, viewerId, params.id),
  );

  registerEndpoint(app, endpoints.listUserReviews, async ({ viewerId, params, query }) => {
    await requireVisibleUser(context, viewerId, params.id);
    return listUserReviews(context, viewerId, params.id, query);
  });

  registerEndpoint(app, endpoints.listFollowers, async ({ viewerId, params, query }) => {
    await requireVisibleUser(context, viewerId, params.id);
    return listRelatedUsers(context, viewerId, { ...query, userId: params.id, relation: 'followers' });
  });

  registerEndpoint(app, endpoints.listFollowing, async ({ viewerId, params, query }) => {
    await requireVisibleUser(context, viewerId, params.id);
    return listRelatedUsers(context, viewerId, { ...query, userId: params.id, relation: 'following' });
  });

  registerEndpoint(app, endpoints.listBlockedUsers, ({ viewer, query }) =>
    listRelatedUsers(context, viewer.id, { ...query, userId: viewer.id, relation: 'blocked' }),
  );

  registerEndpoint(app, endpoints.listSharedDishes, async ({ viewer, params }) => {
    await requireVisibleUser(context, viewer.id, params.id);
    return { items: await listSharedDishes(context, viewer.id, params.id) };
  });

  registerEndpoint(app, endpoints.followUser, ({ viewer, params }) =>
    followUser(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.unfollowUser, ({ viewer, params }) =>
    unfollowUser(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.blockUser, ({ viewer, params }) =>
    blockUser(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.unblockUser, ({ viewer, params }) =>
    unblockUser(context, viewer.id, params.id),
  );
}
