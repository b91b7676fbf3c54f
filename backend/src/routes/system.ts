import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { registerEndpoint } from '../http/endpoint';

const HEALTHY = { status: 'ok' } as const;

export function registerSystemRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.checkLiveness, async () => HEALTHY);

  registerEndpoint(app, endpoints.checkReadiness, async () => {
    await context.pool.query('select 1').catch((cause: unknown) => {
      throw new ApiError('service_unavailable', undefined, { cause });
    });
    return HEALTHY;
  });
}
