import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS } from '@platazo/contract';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../package.json';
import type { Adapters, AppContext, PublicSettings } from './context';
import type { Connection } from './db/connection';
import { ApiError } from './errors';
import { registerAccessControl } from './http/access';
import { handleError } from './http/error-handler';
import { registerJsonHandling } from './http/json';
import { buildLoggerOptions, registerRequestLogging, type LogOptions } from './http/logging';
import { registerOffensiveTextFilter } from './http/offensive-text';
import { registerRateLimits, type RateLimits } from './http/rate-limits';
import { createSocketServer } from './http/sockets';
import { startJobRunner } from './jobs';
import { createRealtime } from './realtime';
import { registerRoutes } from './routes';

export interface ServerOptions {
  /** A connection to a prepared database. The server closes it on shutdown. */
  connection: Connection;
  adapters: Adapters;
  publicSettings: PublicSettings;
  rateLimits: RateLimits;
  corsOrigins: (string | RegExp)[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  log: LogOptions;
}

export async function buildServer(
  options: ServerOptions,
): Promise<{ app: FastifyInstance; context: AppContext }> {
  const { connection, adapters, publicSettings } = options;
  const app = fastify({
    logger: buildLoggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.maxJsonBytes,
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    frameworkErrors: handleError,
  });
  const io = createSocketServer(app, connection);
  const context: AppContext = { ...connection, ...adapters, ...publicSettings, realtime: createRealtime(io) };

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  registerRequestLogging(app);
  registerJsonHandling(app);
  await app.register(helmet, {
    // Photos and preview images are embedded by other origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', publicSettings.publicUrl], upgradeInsecureRequests: null },
    },
  });
  await app.register(cors, {
    origin: options.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Platazo API', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  registerAccessControl(app, context);
  registerRateLimits(app, context, options.rateLimits);
  registerOffensiveTextFilter(app);
  registerRoutes(app, context);

  const jobRunner = await startJobRunner(context, app.log);
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await io.of('/').adapter.close();
    await connection.pool.end();
  });
  return { app, context };
}
