import type { Writable } from 'node:stream';
import type { FastifyError, FastifyInstance } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: Writable;
}

export function buildLoggerOptions(options: LogOptions) {
  // Other properties are dropped: a PostgreSQL error's `detail` holds row values such as addresses.
  const serializeError = ({ name, code, message, stack = '', cause }: FastifyError) => ({
    type: name,
    // fetch() reports why a connection failed only in `cause`.
    code: code ?? (cause as FastifyError | undefined)?.code,
    message,
    stack,
  });
  return { ...options, serializers: { err: serializeError } };
}

/** Logs the route pattern and never the URL, which holds positions and search text. */
export function registerRequestLogging(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id);
  });
  app.addHook('onResponse', async (request, reply) => {
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method: request.method, route: request.routeOptions.url, status: reply.statusCode, durationMs },
      'request',
    );
  });
}
