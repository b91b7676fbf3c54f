import type { AccessLevel } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext, Viewer } from '../context';
import { ApiError, requireFound } from '../errors';
import { findViewer } from '../services/accounts/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Options of a route that needs no token and stays out of the OpenAPI document. */
export const PUBLIC_ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

function assertAccess(access: AccessLevel, viewer: Viewer | null): void {
  if (access === 'public') return;
  if (!viewer) throw new ApiError('unauthenticated');
  if (access === 'authenticated') return;
  if (access === 'moderator' && viewer.role !== 'moderator') throw new ApiError('forbidden');
  if (viewer.isHidden) throw new ApiError('account_hidden');
  if (!viewer.hasCompletedProfile) throw new ApiError('profile_incomplete');
}

/** Resolves the bearer token and enforces `config.access`, which every route must declare. */
export function registerAccessControl(app: FastifyInstance, context: AppContext): void {
  app.decorateRequest('viewer', null);

  app.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`Route ${route.method} ${route.url} has no config.access.`);
  });

  app.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const { authorization } = request.headers;
    if (authorization) {
      const token = authorization.replace(/^Bearer\s+/i, '');
      request.viewer = requireFound(await findViewer(context, token), 'unauthenticated');
    }
    assertAccess(request.routeOptions.config.access ?? 'moderator', request.viewer);
  });
}
