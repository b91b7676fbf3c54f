import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Inbox } from './inbox';

const inboxQuery = z.object({ to: z.string().optional() });

export function registerInboxRoutes(app: FastifyInstance, inbox: Inbox): void {
  app.get('/dev/inbox', { config: { access: 'public' }, schema: { hide: true } }, async (request) => ({
    items: inbox.listMessages(inboxQuery.parse(request.query).to),
  }));
}
