import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Inbox } from './inbox';
import { renderInboxPage } from './inbox-page';
import { DEV_ROUTE_OPTIONS } from './route-options';

const inboxQuery = z.object({ to: z.string().optional() });

export function registerInboxRoutes(app: FastifyInstance, inbox: Inbox): void {
  app.get('/dev', DEV_ROUTE_OPTIONS, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInboxPage(inbox.listMessages())),
  );
  app.get('/dev/inbox', DEV_ROUTE_OPTIONS, async (request) => ({
    items: inbox.listMessages(inboxQuery.parse(request.query).to),
  }));
}
