import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';
import { findSlur } from '../services/language/offensive-words';

// A report's comment is absent: only moderators read it, and it may need to quote a slur.
const PUBLIC_TEXT_FIELDS = new Set([
  'handle',
  'displayName',
  'bio',
  'name',
  'address',
  'postalCode',
  'city',
  'dishName',
  'note',
  'title',
  'description',
]);

/** Rejects any request whose validated body has a slur in a field that other people will see. */
export function registerOffensiveTextFilter(app: FastifyInstance): void {
  app.addHook('preHandler', async ({ body, is404 }) => {
    if (!body || is404) return;
    const texts = Object.entries(body).flatMap(([field, value]) =>
      PUBLIC_TEXT_FIELDS.has(field) && typeof value === 'string' ? [value] : [],
    );
    const word = findSlur(texts);
    if (word) throw new ApiError('offensive_text', { word });
  });
}
