import { hash } from 'node:crypto';
import { normalizeDishName, type Cuisine, type DietTag } from '@platazo/contract';
import type { Row } from '../../db/tables';
import { CONCEPTS, segmentByLexicon, type Concept } from '../language/lexicon';
import { tokenize } from '../language/tokens';
import { listSegmentConcepts } from './lexicon-lookup';

/** Increment it when a change of code gives any dish other terms. */
const ANALYZER_REVISION = 1;

/** Identifies the rules that built a posting. An edit of the lexicon changes it. */
export const ANALYZER_VERSION = hash(
  'sha256',
  JSON.stringify([ANALYZER_REVISION, CONCEPTS]),
  'buffer',
).readInt32BE();

// The terms of a dish are stored in a btree entry, which holds about 2,700 bytes.
const MAX_TERMS_BYTES = 2200;
const TSVECTOR_BYTES_PER_TERM = 4;
const MAX_WORD_LENGTH = 32;

// A word starts with a letter or digit, so a leading symbol keeps every other kind of term apart.
export const ANY_DISH_TERM = '*';
export const buildCuisineTerm = (cuisine: Cuisine) => `@${cuisine}`;
export const buildDietTerm = (dietTag: DietTag) => `+${dietTag}`;
export const buildConceptTerm = (concept: Concept) => `#${concept.id}`;
export const buildWordTerm = (token: string) => [...token].slice(0, MAX_WORD_LENGTH).join('');

/** Identifies a whole name, whatever the order of its tokens. */
export function buildNameTerm(tokens: string[]): string {
  return `=${hash('sha256', tokens.toSorted().join(' '), 'base64url').slice(0, 10)}`;
}

/** A name of only stop words or emoji has no tokens, so its text stands in for them. */
export function buildNameTermOfText(text: string, tokens: string[]): string {
  return buildNameTerm(tokens.length > 0 ? tokens : [normalizeDishName(text)]);
}

/** Returns every term by which a dish is found. */
export function buildDishTerms(dish: Pick<Row<'dishes'>, 'name' | 'cuisine' | 'diet_tags'>): string[] {
  const tokens = tokenize(dish.name);
  const terms = new Set([
    ANY_DISH_TERM,
    buildNameTermOfText(dish.name, tokens),
    buildCuisineTerm(dish.cuisine),
    ...dish.diet_tags.map(buildDietTerm),
    ...tokens.map(buildWordTerm),
    ...segmentByLexicon(tokens).flatMap(listSegmentConcepts).map(buildConceptTerm),
  ]);
  let byteCount = 0;
  return [...terms].filter((term) => {
    byteCount += Buffer.byteLength(term) + TSVECTOR_BYTES_PER_TERM;
    return byteCount <= MAX_TERMS_BYTES;
  });
}
