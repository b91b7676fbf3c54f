import { PUBLIC_ROUTE_OPTIONS } from '@platazo/backend/http/access';
import { emailField, phoneField } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Inbox } from './inbox';
import { renderInboxPage } from './inbox-page';

/** Normalizes `recipient` as sign-in does. In a query string, a "+" that is not escaped arrives as a space. */
function normalizeRecipient(recipient: string): string {
  const result = recipient.includes('@')
    ? emailField.safeParse(recipient.trim().replaceAll(' ', '+'))
    : phoneField.safeParse(recipient.replace(/^ (?=[1-9])/, '+'));
  return result.data ?? recipient;
}

const inboxQuery = z.object({ to: z.string().transform(normalizeRecipient).optional() });

export function registerInboxRoutes(app: FastifyInstance, inbox: Inbox): void {
  app.get('/dev', PUBLIC_ROUTE_OPTIONS, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInboxPage(inbox.listMessages())),
  );
  app.get('/dev/inbox', PUBLIC_ROUTE_OPTIONS, async (request) => ({
    items: inbox.listMessages(inboxQuery.parse(request.query).to),
  }));
}
