import { hash } from 'node:crypto';
import { normalizeDishName, type Cuisine, type DietTag } from '@platazo/contract';
import { segmentByLexicon, type Concept } from '../language/lexicon';
import { tokenize } from '../language/tokens';
import { listSegmentConcepts } from './lexicon-lookup';

/** A Boolean expression over the terms of a dish. A string requires that term. */
export type TermQuery = string | { prefix: string } | { all: TermQuery[] } | { any: TermQuery[] };

// A word starts with a letter or digit, so a leading symbol keeps every other kind of term apart.
export const buildCuisineTerm = (cuisine: Cuisine) => `@${cuisine}`;
export const buildDietTerm = (dietTag: DietTag) => `+${dietTag}`;
export const buildConceptTerm = (concept: Concept) => `#${concept.id}`;
export const buildPrefixTerm = (prefix: string) => `^${prefix}`;

export const isWordTerm = (term: string) => /^[\p{L}\p{N}]/u.test(term);

/** Identifies a whole name, whatever the order of its tokens. */
export function buildNameTerm(tokens: string[]): string {
  return `=${hash('sha256', tokens.toSorted().join(' '), 'base64url').slice(0, 10)}`;
}

/** A name of only stop words or emoji has no tokens, so its text stands in for them. */
export function buildNameTermOfText(text: string, tokens: string[]): string {
  return buildNameTerm(tokens.length > 0 ? tokens : [normalizeDishName(text)]);
}

/** Returns every term by which a dish name is found. */
export function buildNameTerms(name: string): string[] {
  const tokens = tokenize(name);
  const concepts = segmentByLexicon(tokens).flatMap(listSegmentConcepts);
  return [...new Set([buildNameTermOfText(name, tokens), ...tokens, ...concepts.map(buildConceptTerm)])];
}
