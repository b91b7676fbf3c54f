import { isDeepStrictEqual } from 'node:util';
import {
  convertToCents,
  dishFilterQuery,
  FILTER_NAMES,
  LIMITS,
  VERDICT_POINTS,
  type DishFilters,
  type FilterName,
} from '@platazo/contract';
import type { AppContext } from '../../context';
import type { DishTable } from './block';
import { createIdFilter, findRowInSet } from './columns';
import { listCorrectedTexts } from './corrections';
import { loadFollowedDishIds } from './followed-filter';
import {
  interpretCorrection,
  listInterpretations,
  parseTypedText,
  type Interpretation,
} from './interpretations';
import type { Region } from './regions';
import type { SearchIndex } from './search-index';
import { buildCuisineTerm, buildDietTerm } from './terms';
import type { Vocabulary } from './vocabulary';

/** Text and filters compiled for the index. Use it before the next `await`, which may let the index change. */
export interface DishMatcher {
  index: SearchIndex;
  region: Region;
  /** Those that match any dish, strongest first. */
  interpretations: Interpretation[];
  /** Returns the first matching row from `startRow` on, or `endRow` when there is none. */
  findNextMatch(dishes: DishTable, startRow: number, endRow: number): number;
  /** Returns the strongest interpretation that a matching row satisfies. */
  getInterpretation(dishes: DishTable, row: number): Interpretation | undefined;
}

export const NO_FILTERS = dishFilterQuery.parse({});

export function listActiveFilters(filters: DishFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => !isDeepStrictEqual(filters[name], NO_FILTERS[name]));
}

/** Returns the interpretations of typed text and of its spelling corrections, strongest first. */
export function interpretText(vocabulary: Vocabulary, text: string): Interpretation[] {
  const parsed = parseTypedText(text);
  const corrections = listCorrectedTexts(vocabulary, parsed).map((corrected) =>
    interpretCorrection(text, corrected),
  );
  return [...listInterpretations(parsed), ...corrections];
}

export function listRequiredTerms({ diet, cuisine }: DishFilters): string[] {
  return [...new Set(diet.map(buildDietTerm)), ...(cuisine ? [buildCuisineTerm(cuisine)] : [])];
}

/** `givenInterpretations` replaces those of `filters.q`. */
export async function buildDishMatcher(
  context: AppContext,
  viewerId: string | null,
  filters: DishFilters,
  region: Region,
  givenInterpretations?: Interpretation[],
): Promise<DishMatcher> {
  const isFollowed = filters.followedOnly
    ? createIdFilter(await loadFollowedDishIds(context, viewerId, region))
    : null;
  const index = await context.getSearchIndex();
  const { vocabulary } = index;

  const textMatches = (givenInterpretations ?? interpretText(vocabulary, filters.q))
    .map((interpretation) => ({ interpretation, documents: vocabulary.findDocuments(interpretation.query) }))
    .filter(({ documents }) => !documents.isEmpty());
  const matchingDocuments = vocabulary.findDocuments({ any: [] });
  for (const { documents } of textMatches) matchingDocuments.union(documents);
  for (const term of listRequiredTerms(filters))
    matchingDocuments.intersection(vocabulary.findDocuments(term));

  const minVerdictPoints = VERDICT_POINTS[filters.verdict ?? 'good'];
  const maxPriceCents = convertToCents(filters.maxPrice ?? LIMITS.maxPrice);

  function findNextMatch({ ids, columns }: DishTable, startRow: number, endRow: number): number {
    for (let row = startRow; ; row += 1) {
      row = findRowInSet(columns.documentId, matchingDocuments, row, endRow);
      if (row === endRow) return endRow;
      if ((columns.verdictPoints[row] ?? 0) < minVerdictPoints) continue;
      if ((columns.priceCents[row] ?? 0) > maxPriceCents) continue;
      if (!isFollowed || isFollowed(ids, row)) return row;
    }
  }

  function getInterpretation({ columns }: DishTable, row: number): Interpretation | undefined {
    for (const { interpretation, documents } of textMatches) {
      if (documents.has(columns.documentId[row] ?? 0)) return interpretation;
    }
    return undefined;
  }

  const interpretations = textMatches
    .filter(({ documents }) => documents.intersects(matchingDocuments))
    .map(({ interpretation }) => interpretation);
  return { index, region, interpretations, findNextMatch, getInterpretation };
}
