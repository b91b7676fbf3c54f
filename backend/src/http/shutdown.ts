import type { FastifyInstance } from 'fastify';

/**
 * On shutdown, Node closes only the connections that are idle at that moment. One with a request in flight
 * would stay open after its reply, and delay the shutdown by the whole keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
}
