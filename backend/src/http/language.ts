import type { Language } from '@platazo/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Returns the caller's language from Accept-Language, or English. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'es']) === 'es' ? 'es' : 'en';
}
