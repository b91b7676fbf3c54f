import { subscribe } from 'node:diagnostics_channel';
import { endpoints, type Endpoint } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';

export const ROLES = ['guest', 'otherMember', 'owner', 'hiddenMember', 'moderator'] as const;

const PUBLIC_READ = [200, 200, 200, 200, 200];
const ACCOUNT_CALL = [401, 200, 200, 200, 200];

/** Every route, with the status that each of `ROLES` gets for a valid request about the owner's content. */
export const EXPECTED_STATUSES: Record<string, number[]> = {
  'GET /health/live': PUBLIC_READ,
  'GET /health/ready': PUBLIC_READ,
  'GET /openapi.json': PUBLIC_READ,

  'GET /auth/options': PUBLIC_READ,
  'POST /auth/code': [204, 204, 204, 204, 204],
  'POST /auth/session': [200, 200, 200, 200, 200],
  'DELETE /auth/session': [401, 204, 204, 204, 204],
  'DELETE /auth/sessions': [401, 204, 204, 204, 204],
  'GET /me': ACCOUNT_CALL,
  'PATCH /me': [401, 200, 200, 403, 200],
  'DELETE /me': ACCOUNT_CALL,
  'GET /me/export': ACCOUNT_CALL,

  'GET /places/search': PUBLIC_READ,
  'POST /places': [401, 200, 200, 403, 200],
  'GET /places/:id': PUBLIC_READ,
  'GET /places/:id/dishes': PUBLIC_READ,
  'GET /areas/nearest': PUBLIC_READ,
  'GET /areas/busiest': PUBLIC_READ,
  'GET /dishes/search': PUBLIC_READ,
  'GET /dishes/search/alternatives': PUBLIC_READ,
  'GET /dishes/:id': PUBLIC_READ,
  'GET /dishes/:id/reviews': PUBLIC_READ,
  'GET /dishes/:id/similar': PUBLIC_READ,
  'GET /cuisines/nearby': PUBLIC_READ,
  'GET /cuisines/suggestion': PUBLIC_READ,
  'GET /map/markers': PUBLIC_READ,
  'GET /map/dishes': PUBLIC_READ,
  'GET /map/places/:id/dishes': PUBLIC_READ,

  'POST /media': [401, 200, 200, 403, 200],
  'GET /media/:id': PUBLIC_READ,
  'POST /reviews': [401, 404, 200, 403, 404],
  'GET /reviews/:id': PUBLIC_READ,
  'PATCH /reviews/:id': [401, 403, 200, 403, 403],
  'DELETE /reviews/:id': [401, 403, 204, 403, 403],
  'POST /reviews/:id/translate': PUBLIC_READ,
  'PUT /reviews/:id/like': [401, 204, 204, 403, 204],
  'DELETE /reviews/:id/like': [401, 204, 204, 403, 204],

  'GET /users/search': PUBLIC_READ,
  'GET /users/:id': PUBLIC_READ,
  'GET /users/:id/reviews': PUBLIC_READ,
  'GET /users/:id/lists': PUBLIC_READ,
  'GET /users/:id/followers': PUBLIC_READ,
  'GET /users/:id/following': PUBLIC_READ,
  'GET /users/:id/shared-dishes': ACCOUNT_CALL,
  'PUT /users/:id/follow': [401, 204, 400, 403, 204],
  'DELETE /users/:id/follow': [401, 204, 204, 403, 204],
  'PUT /users/:id/block': [401, 204, 400, 403, 204],
  'DELETE /users/:id/block': [401, 204, 204, 403, 204],
  'GET /me/blocks': ACCOUNT_CALL,

  'GET /feed/following': ACCOUNT_CALL,
  'GET /feed/community': PUBLIC_READ,
  'GET /discovery/trending': PUBLIC_READ,
  'GET /discovery/people': PUBLIC_READ,
  'GET /discovery/lists': PUBLIC_READ,
  'GET /me/activity': ACCOUNT_CALL,
  'GET /me/activity/unread': ACCOUNT_CALL,
  'PUT /me/activity/read': [401, 204, 204, 204, 204],

  'POST /lists': [401, 200, 200, 403, 200],
  'GET /lists/:id': PUBLIC_READ,
  'PATCH /lists/:id': [401, 403, 200, 403, 403],
  'DELETE /lists/:id': [401, 403, 204, 403, 403],
  'PUT /lists/:id/items/:dishId': [401, 403, 204, 403, 403],
  'DELETE /lists/:id/items/:dishId': [401, 403, 204, 403, 403],
  'PUT /lists/:id/order': [401, 403, 204, 403, 403],
  'PUT /lists/:id/save': [401, 204, 400, 403, 204],
  'DELETE /lists/:id/save': [401, 204, 204, 403, 204],
  'GET /me/lists': ACCOUNT_CALL,
  'GET /me/saved-lists': ACCOUNT_CALL,
  'GET /me/podium': ACCOUNT_CALL,
  'PUT /me/podium': [401, 200, 200, 403, 200],

  'POST /reports': [401, 200, 200, 403, 200],
  'GET /reports': [401, 403, 403, 403, 200],
  'GET /reports/count': [401, 403, 403, 403, 200],
  'POST /reports/:id/hide': [401, 403, 403, 403, 200],
  'POST /reports/:id/dismiss': [401, 403, 403, 403, 200],
  'POST /reports/:id/restore': [401, 403, 403, 403, 200],
  'PATCH /dishes/:id': [401, 403, 403, 403, 204],
  'POST /dishes/:id/merge': [401, 403, 403, 403, 204],
  'PATCH /places/:id': [401, 403, 403, 403, 204],
  'POST /places/:id/merge': [401, 403, 403, 403, 204],

  'GET /s/dish/:id': PUBLIC_READ,
  'GET /s/dish/:id/preview.jpg': PUBLIC_READ,
  'GET /s/review/:id': PUBLIC_READ,
  'GET /s/review/:id/preview.jpg': PUBLIC_READ,
  'GET /s/list/:id': PUBLIC_READ,
  'GET /s/list/:id/preview.jpg': PUBLIC_READ,
  'GET /s/profile/:id': PUBLIC_READ,
  'GET /s/profile/:id/preview.jpg': PUBLIC_READ,
  'GET /s/*': [404, 404, 404, 404, 404],
  'GET /.well-known/apple-app-site-association': PUBLIC_READ,
  'GET /.well-known/assetlinks.json': PUBLIC_READ,
  'GET /assets/pages.css': PUBLIC_READ,
  'GET /assets/mark.svg': PUBLIC_READ,
  'GET /assets/bebas-neue.ttf': PUBLIC_READ,
  'GET /assets/dm-sans.ttf': PUBLIC_READ,
  'GET /assets/dm-sans-bold.ttf': PUBLIC_READ,

  'GET /legal/:name': PUBLIC_READ,
  'GET /terms': PUBLIC_READ,
  'GET /privacy': PUBLIC_READ,
  'GET /contact': PUBLIC_READ,
  'GET /delete-account': PUBLIC_READ,
  'GET /delete-account/resend': PUBLIC_READ,
  'GET /delete-account/code': PUBLIC_READ,
  'GET /delete-account/confirm': PUBLIC_READ,
  'POST /delete-account': [200, 200, 200, 200, 200],
  'POST /delete-account/resend': [200, 200, 200, 200, 200],
  // These carry the owner's address and a guessed code. No token replaces the code.
  'POST /delete-account/code': [400, 400, 400, 400, 400],
  'POST /delete-account/confirm': [400, 400, 400, 400, 400],
};

export const ROUTES = Object.keys(EXPECTED_STATUSES);

export function findEndpoint(route: string): Endpoint | undefined {
  return Object.values(endpoints).find(({ method, path }) => `${method} ${path}` === route);
}

/** Returns an array that receives each route of the servers built from now on. */
export function recordRegisteredRoutes(): string[] {
  const routes: string[] = [];
  subscribe('fastify.initialization', (message) => {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  });
  return routes;
}
