import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoint, ErrorDefinition } from './definition';

const healthSchema = z.object({ status: z.literal('ok') });

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export const systemEndpoints = {
  checkLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Reports that the process is running',
    access: 'public',
    response: healthSchema,
  },
  checkReadiness: {
    method: 'GET',
    path: '/health/ready',
    summary: 'Reports that the migrated database answers',
    access: 'public',
    response: healthSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const systemErrors = {
  invalid_input: { status: 400, en: 'The request is not valid.', es: 'La petición no es válida.' },
  invalid_json: {
    status: 400,
    en: 'The request body is not valid JSON in UTF-8.',
    es: 'El cuerpo de la petición no es JSON válido en UTF-8.',
  },
  invalid_cursor: {
    status: 400,
    en: 'The page cursor is not valid. Start again from the first page.',
    es: 'El cursor de página no es válido. Vuelve a la primera página.',
  },
  not_found: { status: 404, en: 'This is no longer available.', es: 'Esto ya no está disponible.' },
  id_conflict: {
    status: 409,
    en: 'That id is already in use. Send a new one.',
    es: 'Ese id ya está en uso. Envía uno nuevo.',
  },
  body_too_large: {
    status: 413,
    en: `The request is over the ${LIMITS.maxJsonBytes / 1024} KB limit.`,
    es: `La petición supera el límite de ${LIMITS.maxJsonBytes / 1024} KB.`,
  },
  unsupported_content_type: {
    status: 415,
    en: 'This call does not accept that content type.',
    es: 'Esta llamada no admite ese tipo de contenido.',
  },
  offensive_text: {
    status: 422,
    en: 'Please remove the offensive word “{word}”.',
    es: 'Quita la palabra ofensiva «{word}».',
  },
  rate_limited: {
    status: 429,
    en: 'You have reached the limit of {limit} in {windowMinutes} min. Try again in {retryAfterMinutes} min.',
    es: 'Has llegado al límite de {limit} en {windowMinutes} min. Vuelve a intentarlo en {retryAfterMinutes} min.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    es: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
  },
  service_unavailable: {
    status: 503,
    en: 'Platazo is unavailable right now. Try again in a moment.',
    es: 'Platazo no está disponible ahora. Inténtalo en un momento.',
  },
} as const satisfies Record<string, ErrorDefinition>;
