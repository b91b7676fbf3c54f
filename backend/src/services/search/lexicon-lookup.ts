import { CUISINE_LABELS, DIET_TAG_LABELS, LANGUAGES } from '@platazo/contract';
import { CONCEPTS, segmentByLexicon, type Concept, type Segment } from '../language/lexicon';
import { tokenize } from '../language/tokens';

const MIN_COMPLETED_PREFIX_LENGTH = 4;

const listTerms = (concept: Concept) => LANGUAGES.flatMap((language) => concept.terms[language]);

/** Maps each token of `texts` to a word that has this token, in lowercase and with its accents. */
export function collectSpellings(texts: string[]): Map<string, string> {
  const words = new Set(texts.flatMap((text) => text.toLowerCase().split(/[^\p{L}\p{M}\p{N}'’]+/u)));
  return new Map([...words].flatMap((word) => tokenize(word).map((token) => [token, word] as const)));
}

export const LEXICON_SPELLINGS = collectSpellings([
  ...CONCEPTS.flatMap(listTerms).map((term) => term.text),
  ...Object.values({ ...CUISINE_LABELS, ...DIET_TAG_LABELS }).flatMap((label) => Object.values(label)),
]);

export const LEXICON_TOKENS = [...LEXICON_SPELLINGS.keys()];

export function isInLexicon({ concepts, cuisine, dietTag }: Segment): boolean {
  return concepts.length > 0 || cuisine !== null || dietTag !== null;
}

/** Returns the concepts of every run of consecutive `tokens`. */
function listContainedConcepts(tokens: string[]): Concept[] {
  const concepts = new Set<Concept>();
  for (let start = 0; start < tokens.length; start += 1) {
    for (let end = start + 1; end <= tokens.length; end += 1) {
      segmentByLexicon(tokens.slice(start, end))[0]?.concepts.forEach((concept) => concepts.add(concept));
    }
  }
  return [...concepts];
}

function isPartOf(part: Concept, whole: Concept): boolean {
  return LANGUAGES.every((language) =>
    whole.terms[language].some((term) => listContainedConcepts(term.tokens).includes(part)),
  );
}

/**
 * Returns the concepts of a phrase and of those of its parts that both languages name. "Pollo frito" has
 * chicken because "fried chicken" has too; "pan-fried" has no bread because "a la sartén" has none.
 */
export function listSegmentConcepts({ tokens, concepts }: Segment): Concept[] {
  if (tokens.length === 1) return concepts;
  return listContainedConcepts(tokens).filter(
    (part) => concepts.includes(part) || concepts.every((whole) => isPartOf(part, whole)),
  );
}

/** Gives an unfinished last word ("octop", "ital") the meanings of the lexicon words that start with it. */
export function completeSegment(segment: Segment, prefix: string): Segment {
  const isFinished = isInLexicon(segment) || segment.tokens.some((token) => LEXICON_SPELLINGS.has(token));
  if (isFinished || prefix.length < MIN_COMPLETED_PREFIX_LENGTH) return segment;
  const completions = LEXICON_TOKENS.filter((token) => token.startsWith(prefix)).flatMap((token) =>
    segmentByLexicon([token]),
  );
  return {
    ...segment,
    concepts: [...new Set(completions.flatMap((completion) => completion.concepts))],
    cuisine: completions.find((completion) => completion.cuisine)?.cuisine ?? null,
  };
}

/** Returns the lexicon terms in `dishName` that translate one of `segments`. */
export function listTranslatedTerms(segments: Segment[], dishName: string): string[] {
  const nameTokens = tokenize(dishName);
  const isInName = ({ tokens }: { tokens: string[] }) => tokens.every((token) => nameTokens.includes(token));
  return segments
    .filter((segment) => !isInName(segment))
    .flatMap((segment) => {
      const terms = listSegmentConcepts(segment).flatMap(listTerms).filter(isInName);
      const maxLength = Math.max(...terms.map((term) => term.tokens.length));
      return terms.filter((term) => term.tokens.length === maxLength).map((term) => term.text);
    });
}
