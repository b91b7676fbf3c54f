import { splitWords, type DietTag, type MatchType } from '@platazo/contract';
import { segmentByLexicon, type Segment } from '../language/lexicon';
import { isStopWord, tokenize } from '../language/tokens';
import { completeSegment, listSegmentConcepts } from './lexicon-lookup';
import {
  buildConceptTerm,
  buildCuisineTerm,
  buildDietTerm,
  buildNameTerm,
  buildNameTermOfText,
  type TermQuery,
} from './terms';

interface TypedSegment extends Segment {
  /** The last word of the text as typed, on the segment that ends with it. */
  prefix?: string;
}

export interface ParsedText {
  text: string;
  dietTags: DietTag[];
  /** The segments that are not diet phrases. */
  segments: TypedSegment[];
}

/** One way in which a dish can match the search text. */
export interface Interpretation extends ParsedText {
  matchType: MatchType | null;
  query: TermQuery;
}

/** Parses text whose words are all complete. */
export function parseFinishedText(text: string): ParsedText {
  const segments = segmentByLexicon(tokenize(text));
  return {
    text,
    dietTags: [...new Set(segments.flatMap((segment) => segment.dietTag ?? []))],
    segments: segments.filter((segment) => !segment.dietTag),
  };
}

/** Parses text whose last word may be a prefix. */
export function parseTypedText(text: string): ParsedText {
  const parsed = parseFinishedText(text);
  const prefix = splitWords(text).at(-1);
  if (!prefix) return parsed;

  const lastSegment = segmentByLexicon(tokenize(text)).at(-1);
  // A stop word counts only when the text has nothing else: "la" may be the start of "lasaña".
  if (!lastSegment)
    return {
      ...parsed,
      segments: [{ tokens: [prefix], concepts: [], cuisine: null, dietTag: null, prefix }],
    };
  if (isStopWord(prefix) || lastSegment.dietTag) return parsed;
  return {
    ...parsed,
    segments: parsed.segments.with(-1, { ...completeSegment(lastSegment, prefix), prefix }),
  };
}

function buildTokenQuery({ tokens, prefix }: TypedSegment, token: string): TermQuery {
  if (!prefix || token !== tokens.at(-1)) return token;
  return token === prefix ? { prefix } : { any: [token, { prefix }] };
}

function buildWordsQuery(segment: TypedSegment): TermQuery {
  return { all: segment.tokens.map((token) => buildTokenQuery(segment, token)) };
}

/** A phrase matches as a whole or word by word: "fried chicken" also finds "Pollo picante frito". */
function buildLexiconQuery(segment: TypedSegment): TermQuery {
  const parts = listSegmentConcepts(segment).filter((concept) => !segment.concepts.includes(concept));
  const tokenQueries = segment.tokens.map((token) => {
    const tokenParts = parts.filter((part) => segmentByLexicon([token])[0]?.concepts.includes(part));
    return { any: [buildTokenQuery(segment, token), ...tokenParts.map(buildConceptTerm)] };
  });
  return { any: [...segment.concepts.map(buildConceptTerm), { all: tokenQueries }] };
}

function buildCuisineQuery(segment: TypedSegment): TermQuery {
  const lexiconQuery = buildLexiconQuery(segment);
  return segment.cuisine ? { any: [buildCuisineTerm(segment.cuisine), lexiconQuery] } : lexiconQuery;
}

function buildInterpretation(
  parsed: ParsedText,
  matchType: MatchType | null,
  queries: TermQuery[],
): Interpretation {
  return { ...parsed, matchType, query: { all: [...parsed.dietTags.map(buildDietTerm), ...queries] } };
}

/** Returns the interpretations of the text, strongest first. */
export function listInterpretations(parsed: ParsedText): Interpretation[] {
  const { text, segments, dietTags } = parsed;
  if (text === '') return [buildInterpretation(parsed, null, [])];

  // The whole text names the dish, so a diet phrase in it is no filter: "Vegan burger" is found without the tag.
  const wholeName: Interpretation = {
    ...parsed,
    matchType: 'whole_name',
    query: buildNameTermOfText(text, tokenize(text)),
  };
  if (segments.length === 0)
    return dietTags.length > 0 ? [wholeName, buildInterpretation(parsed, null, [])] : [wholeName];

  const interpretations = [wholeName];
  const add = (matchType: MatchType, queries: TermQuery[]) =>
    interpretations.push(buildInterpretation(parsed, matchType, queries));
  if (dietTags.length > 0) add('whole_name', [buildNameTerm(segments.flatMap((segment) => segment.tokens))]);
  add('all_words', segments.map(buildWordsQuery));
  if (segments.some((segment) => segment.concepts.length > 0))
    add('lexicon', segments.map(buildLexiconQuery));
  if (segments.some((segment) => segment.cuisine)) add('cuisine', segments.map(buildCuisineQuery));
  return interpretations;
}

export function interpretCorrection(typedText: string, correctedText: string): Interpretation {
  const isLastWordCorrected = splitWords(correctedText).at(-1) !== splitWords(typedText).at(-1);
  const parsed = isLastWordCorrected ? parseFinishedText(correctedText) : parseTypedText(correctedText);
  return buildInterpretation(parsed, 'corrected', parsed.segments.map(buildCuisineQuery));
}
