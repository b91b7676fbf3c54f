import { isDeepStrictEqual } from 'node:util';
import {
  convertToCents,
  dishFilterQuery,
  FILTER_NAMES,
  LIMITS,
  VERDICT_POINTS,
  type DishFilters,
  type FilterName,
  type MatchType,
} from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Connection } from '../../db/connection';
import { hideParameter } from '../../db/parameters';
import { listCorrectedTexts } from './corrections';
import { buildFollowedFilter, type FollowedFilter } from './followed-filter';
import {
  interpretCorrection,
  listInterpretations,
  parseTypedText,
  type Interpretation,
} from './interpretations';
import { formatTsQuery, type TermQuery } from './term-query';
import { buildCuisineTerm, buildDietTerm } from './terms';
import { chooseScanTerms, loadVocabulary, type VocabularyEntry } from './vocabulary';

const TEXT_BOOSTS: Record<MatchType, number> = {
  whole_name: 0.5,
  all_words: 0.3,
  lexicon: 0.2,
  cuisine: 0.1,
  corrected: 0.05,
};

interface ScanTerm extends VocabularyEntry {
  /** The largest boost of the dishes that the scan of this term must find. */
  maxBoost: number;
}

/** Text and filters compiled for `search_postings`. Search and Map both read the table through it. */
export interface DishMatcher {
  /** Strongest first. A dish gets the first one that it satisfies. */
  interpretations: Interpretation[];
  /** Together, their postings include every matching dish. */
  scanTerms: ScanTerm[];
  /** True for the postings of matching dishes. */
  condition: RawBuilder<boolean>;
  buildLookup?: FollowedFilter['buildLookup'];
}

export const NO_FILTERS = dishFilterQuery.parse({});

export function listActiveFilters(filters: DishFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => !isDeepStrictEqual(filters[name], NO_FILTERS[name]));
}

export function getTextBoost({ matchType }: Interpretation): number {
  return matchType ? TEXT_BOOSTS[matchType] : 0;
}

function buildMatchQuery(interpretations: Interpretation[], requiredTerms: string[]): TermQuery {
  return { all: [...requiredTerms, { any: interpretations.map(({ query }) => query) }] };
}

function compileInterpretations(
  candidates: Interpretation[],
  requiredTerms: string[],
  vocabulary: VocabularyEntry[],
): DishMatcher {
  const interpretations: Interpretation[] = [];
  const scanTermsById = new Map<number, ScanTerm>();
  for (const interpretation of candidates) {
    const entries = chooseScanTerms({ all: [...requiredTerms, interpretation.query] }, vocabulary);
    if (entries.length > 0) interpretations.push(interpretation);
    for (const entry of entries.filter(({ id }) => !scanTermsById.has(id))) {
      scanTermsById.set(entry.id, { ...entry, maxBoost: getTextBoost(interpretation) });
    }
  }
  const matchQuery = hideParameter(formatTsQuery(buildMatchQuery(interpretations, requiredTerms)), 'tsquery');
  return { interpretations, scanTerms: [...scanTermsById.values()], condition: sql`terms @@ ${matchQuery}` };
}

/** Matches `interpretations` as they are, with no filter and no correction. */
export async function buildTextMatcher(
  connection: Connection,
  interpretations: Interpretation[],
): Promise<DishMatcher> {
  const vocabulary = await loadVocabulary(connection, buildMatchQuery(interpretations, []));
  return compileInterpretations(interpretations, [], vocabulary);
}

export async function buildDishMatcher(
  connection: Connection,
  viewerId: string | null,
  { q, cuisine, diet, verdict = 'good', maxPrice = LIMITS.maxPrice, followedOnly }: DishFilters,
  { readsAllMatches = false } = {},
): Promise<DishMatcher> {
  const requiredTerms = [
    ...new Set(diet.map(buildDietTerm)),
    ...(cuisine ? [buildCuisineTerm(cuisine)] : []),
  ];
  const parsed = parseTypedText(q);
  const interpretations = listInterpretations(parsed);
  let vocabulary = await loadVocabulary(connection, buildMatchQuery(interpretations, requiredTerms));

  const correctedTexts = await listCorrectedTexts(connection, parsed, vocabulary);
  if (correctedTexts.length > 0) {
    interpretations.push(...correctedTexts.map((text) => interpretCorrection(q, text)));
    vocabulary = await loadVocabulary(connection, buildMatchQuery(interpretations, requiredTerms));
  }

  const matcher = compileInterpretations(interpretations, requiredTerms, vocabulary);
  const followedFilter = followedOnly
    ? await buildFollowedFilter(connection, viewerId, readsAllMatches)
    : null;
  return {
    ...matcher,
    buildLookup: followedFilter?.buildLookup,
    condition: sql`${matcher.condition} and ${followedFilter?.condition ?? sql`true`}
      and verdict_points >= ${hideParameter(VERDICT_POINTS[verdict], 'integer')}
      and price_cents <= ${hideParameter(convertToCents(maxPrice), 'integer')}`,
  };
}
