import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { LIMITS } from '@platazo/contract';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Adapters, AppContext, PublicSettings } from './context';
import { closeConnection, type Connection } from './db/connection';
import { ApiError } from './errors';
import { registerAccessControl } from './http/access';
import { handleError } from './http/error-handler';
import { registerJsonHandling } from './http/json';
import { buildLoggerOptions, registerRequestLogging, type LogOptions } from './http/logging';
import { registerOffensiveTextFilter } from './http/offensive-text';
import { registerOpenApi } from './http/openapi';
import { registerRateLimits, type RateLimits } from './http/rate-limits';
import { registerSecurityHeaders } from './http/security-headers';
import { registerConnectionDraining } from './http/shutdown';
import { createSocketServer } from './http/sockets';
import { startJobRunner } from './jobs';
import { createRealtime } from './realtime';
import { registerRoutes } from './routes';
import { openSearchIndex } from './services/search/search-index';

// Fastify disables both by default, which lets a stalled client hold a connection forever.
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
const REQUEST_RECEIVE_TIMEOUT_MS = 300_000;

export interface ServerOptions {
  /** A connection to a prepared database. The server closes it on shutdown. */
  connection: Connection;
  adapters: Adapters;
  publicSettings: PublicSettings;
  rateLimits: RateLimits;
  corsOrigins: (string | RegExp)[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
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
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    // Malformed URLs are rejected before any hook runs.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.header('x-request-id', request.id)),
  });
  const getSearchIndex = await openSearchIndex(connection);
  const io = createSocketServer(app, connection);
  const context: AppContext = {
    ...connection,
    ...adapters,
    ...publicSettings,
    realtime: createRealtime(io),
    getSearchIndex,
  };

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  registerRequestLogging(app);
  registerConnectionDraining(app);
  registerJsonHandling(app);
  registerSecurityHeaders(app, publicSettings.publicUrl);
  await app.register(cors, {
    origin: options.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'x-request-id'],
    maxAge: 3600,
  });
  registerRateLimits(app, context, options.rateLimits);
  registerAccessControl(app, context);
  registerOffensiveTextFilter(app);
  await registerOpenApi(app, publicSettings.publicUrl);
  registerRoutes(app, context);

  const jobRunner = startJobRunner(context, app.log);
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await io.of('/').adapter.close();
    // Requests whose clients have disconnected may still be running, and so may the adapter's last NOTIFY.
    await closeConnection(connection);
  });
  return { app, context };
}
