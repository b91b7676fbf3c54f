import {
  CUISINES,
  DIET_TAGS,
  splitWords,
  type Cuisine,
  type DietTag,
  type Language,
} from '@platazo/contract';
import { z } from 'zod';
import { createOptionalCell, listCell, readDataFile } from './data-files';
import { tokenize } from './tokens';

interface Term {
  text: string;
  tokens: string[];
  /** Marked "~" in the file: in a sentence the term often means something else, so it is not translated. */
  isSearchOnly: boolean;
}

export interface Concept {
  /** The first English term as a slug. */
  id: string;
  kind: 'dish' | 'ingredient' | 'adjective';
  /** Of the first Spanish term; null for adjectives. */
  gender: 'm' | 'f' | null;
  /** The cuisine that a dish with this concept in its name most likely has. */
  cuisine: Cuisine | null;
  /** The first term of each language is the preferred one. */
  terms: Record<Language, Term[]>;
}

/** A run of tokens and all that it can mean. A leftover token has no concept, cuisine or diet tag. */
export interface Segment {
  tokens: string[];
  concepts: Concept[];
  /** The cuisine that the tokens name, as in "comida india". */
  cuisine: Cuisine | null;
  /** The diet tag that the tokens name, as in "sin gluten". */
  dietTag: DietTag | null;
}

const termsCell = listCell.transform((texts) =>
  texts.map((text): Term => ({
    text: text.replace(/^~/, ''),
    tokens: tokenize(text),
    isSearchOnly: text.startsWith('~'),
  })),
);

const conceptRow = z.object({
  kind: z.enum(['dish', 'ingredient', 'adjective']),
  gender: createOptionalCell(['m', 'f']),
  cuisine: createOptionalCell(CUISINES),
  es: termsCell,
  en: termsCell,
});

const filterRow = z.object({
  cuisine: createOptionalCell(CUISINES),
  dietTag: createOptionalCell(DIET_TAGS),
  names: listCell,
});

export const CONCEPTS: Concept[] = readDataFile('lexicon.tsv', conceptRow).map(({ es, en, ...row }) => ({
  ...row,
  id: splitWords(en[0]?.text ?? '').join('-'),
  terms: { es, en },
}));

function createLeftoverSegment(tokens: string[]): Segment {
  return { tokens, concepts: [], cuisine: null, dietTag: null };
}

function listFilterPhrases(name: string): string[] {
  return [
    name,
    ...['comida', 'cocina', 'plato', 'restaurante'].map((noun) => `${noun} ${name}`),
    ...['food', 'cuisine', 'dish', 'restaurant'].map((noun) => `${name} ${noun}`),
  ];
}

function buildPhraseIndex(): Map<string, Segment> {
  const index = new Map<string, Segment>();
  const getOrAddSegment = (tokens: string[]): Segment => {
    const segment = index.get(tokens.join(' ')) ?? createLeftoverSegment(tokens);
    index.set(tokens.join(' '), segment);
    return segment;
  };
  for (const concept of CONCEPTS) {
    for (const term of [...concept.terms.es, ...concept.terms.en]) {
      const { concepts } = getOrAddSegment(term.tokens);
      if (!concepts.includes(concept)) concepts.push(concept);
    }
  }
  for (const { names, ...filter } of readDataFile('lexicon-filters.tsv', filterRow)) {
    for (const phrase of names.flatMap(listFilterPhrases)) {
      Object.assign(getOrAddSegment(tokenize(phrase)), filter);
    }
  }
  return index;
}

const SEGMENTS_BY_PHRASE = buildPhraseIndex();
const MAX_PHRASE_LENGTH = Math.max(...[...SEGMENTS_BY_PHRASE.values()].map(({ tokens }) => tokens.length));

function findLongestSegment(tokens: string[]): Segment {
  for (let length = tokens.length; length > 0; length -= 1) {
    const segment = SEGMENTS_BY_PHRASE.get(tokens.slice(0, length).join(' '));
    if (segment) return segment;
  }
  return createLeftoverSegment(tokens.slice(0, 1));
}

/** Splits the result of `tokenize` from left to right into the longest phrases that the lexicon knows. */
export function segmentByLexicon(tokens: string[]): Segment[] {
  const segments: Segment[] = [];
  let index = 0;
  while (index < tokens.length) {
    const segment = findLongestSegment(tokens.slice(index, index + MAX_PHRASE_LENGTH));
    segments.push(segment);
    index += segment.tokens.length;
  }
  return segments;
}
