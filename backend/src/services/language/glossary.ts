import { LANGUAGES, type Language } from '@platazo/contract';
import { z } from 'zod';
import { createOptionalCell, listCell, readDataFile } from './data-files';
import { feminize, pluralize } from './inflection';

/**
 * `m` and `f` are nouns by Spanish gender. `state` and `quality` are adjectives that take "estar" and "ser".
 * A `phrase` takes no part in the grammar of its sentence.
 */
export const ROLES = ['m', 'f', 'state', 'quality', 'phrase'] as const;
export type Role = (typeof ROLES)[number];

const glossaryRow = z.object({
  /** The only source language that the row applies to; null for both. */
  from: createOptionalCell(LANGUAGES),
  role: z.enum([...ROLES, 'synonym']),
  es: listCell,
  en: listCell,
});

/** Tasting words and idioms, which are not names of foods and so stay out of search. */
export const GLOSSARY_ROWS = readDataFile('lexicon-glossary.tsv', glossaryRow);

export function isNoun(role: string): boolean {
  return role === 'm' || role === 'f';
}

export function isAdjective(role: string): boolean {
  return role === 'state' || role === 'quality';
}

/** Lists the singular and plural of a noun, and the four forms of a Spanish adjective, in a fixed order. */
export function listForms(term: string, role: Role | 'synonym', language: Language): string[] {
  if (isNoun(role)) return [term, pluralize(term, language)];
  if (!isAdjective(role) || language === 'en') return [term];
  return [term, feminize(term)].flatMap((form) => [form, pluralize(form, language)]);
}
