import { z } from 'zod';
import { cuisineField, idParams, languageField, searchTextField } from '../fields';
import type { Endpoint, ErrorDefinition } from './definition';

export const languageEndpoints = {
  translateReview: {
    method: 'POST',
    path: '/reviews/:id/translate',
    summary: 'Translates the note of a review',
    access: 'public',
    params: idParams,
    body: z.object({ targetLang: languageField }),
    response: z.object({ text: z.string() }),
  },
  suggestCuisine: {
    method: 'GET',
    path: '/cuisines/suggestion',
    summary: 'Suggests a cuisine for the dish name in q',
    access: 'public',
    query: z.object({ q: searchTextField }),
    response: z.object({ cuisine: cuisineField.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;

export const languageErrors = {
  translation_unavailable: { status: 503, en: 'Translation unavailable', es: 'Traducción no disponible' },
} as const satisfies Record<string, ErrorDefinition>;
