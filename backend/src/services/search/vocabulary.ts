import { sql } from 'kysely';
import { hideParameter } from '../../db/parameters';
import { queryPrepared, type Connection } from '../../db/connection';
import type { Row } from '../../db/tables';
import { listOperands, type TermQuery } from './term-query';
import { ANY_DISH_TERM } from './terms';

export type VocabularyEntry = Pick<Row<'search_terms'>, 'id' | 'term' | 'dish_count'>;

/** The terms that every dish has. Their postings are in order of score, of price and of review count. */
export const ANY_DISH_TERM_ID = 0;
export const BY_PRICE_TERM_ID = -1;
export const BY_REVIEW_COUNT_TERM_ID = -2;

// Not stored in search_terms, where every new dish would wait for the lock of its row.
const ANY_DISH_ENTRY: VocabularyEntry = { id: ANY_DISH_TERM_ID, term: ANY_DISH_TERM, dish_count: Infinity };

/** A prefix with more completions is too costly to scan term by term. */
const MAX_COMPLETION_COUNT = 200;
/** The cost of the index probes for one term, in units of `dish_count`. */
const TERM_PROBE_COST = 50;

const MAX_CODE_POINT = 0x10ffff;

/** Returns the entries of the terms of `query`, and of the first completions of its prefix. */
export function loadVocabulary(connection: Connection, query: TermQuery): Promise<VocabularyEntry[]> {
  const operands = listOperands(query);
  if (operands.length === 0) return Promise.resolve([]);
  const terms = new Set(operands.filter((operand) => typeof operand === 'string'));
  const prefix = operands.find((operand) => typeof operand !== 'string')?.prefix ?? null;
  const prefixParameter = hideParameter(prefix, 'text');
  return queryPrepared(
    connection,
    sql<VocabularyEntry>`
    select id, term, dish_count from search_terms where term = any(${hideParameter([...terms], 'text[]')})
    union (
      select id, term, dish_count from search_terms
      where term between ${prefixParameter} and ${prefixParameter} || chr(${sql.lit(MAX_CODE_POINT)})
      order by term limit ${sql.lit(MAX_COMPLETION_COUNT + 1)}
    )`,
  );
}

function estimateScanCost(entries: VocabularyEntry[]): number {
  return entries.reduce((cost, entry) => cost + entry.dish_count + TERM_PROBE_COST, 0);
}

/** Returns the cheapest terms whose postings together include every dish that satisfies `query`. */
export function chooseScanTerms(query: TermQuery, vocabulary: VocabularyEntry[]): VocabularyEntry[] {
  if (typeof query === 'string') return vocabulary.filter((entry) => entry.term === query);
  if ('prefix' in query) {
    const completions = vocabulary.filter((entry) => entry.term.startsWith(query.prefix));
    return completions.length > MAX_COMPLETION_COUNT ? [ANY_DISH_ENTRY] : completions;
  }
  if ('any' in query) {
    const entries = new Set(query.any.flatMap((operand) => chooseScanTerms(operand, vocabulary)));
    return entries.has(ANY_DISH_ENTRY) ? [ANY_DISH_ENTRY] : [...entries];
  }
  return query.all
    .map((operand) => chooseScanTerms(operand, vocabulary))
    .reduce(
      (best, entries) => (estimateScanCost(entries) < estimateScanCost(best) ? entries : best),
      [ANY_DISH_ENTRY],
    );
}
