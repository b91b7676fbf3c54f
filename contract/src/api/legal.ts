import { z } from 'zod';
import type { Endpoint } from './definition';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'contact'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

const legalDocumentSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  contactEmail: z.string(),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

export const legalEndpoints = {
  getLegalDocument: {
    method: 'GET',
    path: '/legal/:name',
    summary: 'Returns a legal text in the language of the caller',
    access: 'public',
    params: z.object({ name: z.enum(LEGAL_DOCUMENT_NAMES) }),
    response: legalDocumentSchema,
  },
} as const satisfies Record<string, Endpoint>;
