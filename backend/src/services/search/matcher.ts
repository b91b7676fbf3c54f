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
import { isFollowedBy } from '../../db/users';
import { listCorrectedTexts } from './corrections';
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

/** Up to this many followees, reading all their reviews once is cheaper than a lookup per dish. */
const MAX_PRELOADED_FOLLOWEE_COUNT = 100;

/** Text and filters compiled for `search_postings`. Search and Map both read the table through it. */
export interface DishMatcher {
  /** Strongest first. A dish gets the first one that it satisfies. */
  interpretations: Interpretation[];
  /** The terms to scan, each with the largest boost of the dishes that it must find. */
  maxBoostByTermId: Map<number, number>;
  /** True for the postings of matching dishes. */
  condition: RawBuilder<boolean>;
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
  const maxBoostByTermId = new Map<number, number>();
  for (const interpretation of candidates) {
    const scanTerms = chooseScanTerms({ all: [...requiredTerms, interpretation.query] }, vocabulary);
    if (scanTerms.length > 0) interpretations.push(interpretation);
    for (const { id } of scanTerms) {
      if (!maxBoostByTermId.has(id)) maxBoostByTermId.set(id, getTextBoost(interpretation));
    }
  }
  const matchQuery = formatTsQuery(buildMatchQuery(interpretations, requiredTerms));
  return { interpretations, maxBoostByTermId, condition: sql`terms @@ ${matchQuery}::tsquery` };
}

function isReviewedByFollowee(viewerId: string | null) {
  if (viewerId === null) return sql<boolean>`false`;
  return sql<boolean>`case
    when exists(select from follows where follower_id = ${viewerId} offset ${sql.lit(MAX_PRELOADED_FOLLOWEE_COUNT)})
    then exists(
      select from reviews
      where reviews.dish_id = search_postings.dish_id and is_visible and ${isFollowedBy(viewerId, 'reviews.author_id')}
      offset 0
    )
    else search_postings.dish_id in (
      select reviews.dish_id from follows join reviews on reviews.author_id = followee_id
      where follower_id = ${viewerId} and is_visible
    ) end`;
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
  return {
    ...matcher,
    condition: sql`${matcher.condition} and verdict_points >= ${VERDICT_POINTS[verdict]}
      and price_cents <= ${convertToCents(maxPrice)} and ${followedOnly ? isReviewedByFollowee(viewerId) : sql`true`}`,
  };
}
