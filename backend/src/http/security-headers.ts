import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Uses Helmet directly, because its Fastify plugin parses the options again on every request. */
export function registerSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const setHeaders = helmet({
    // Photos and preview images are embedded by other origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', publicUrl], upgradeInsecureRequests: null },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
