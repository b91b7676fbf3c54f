import { ANY_DISH_TERM } from './terms';

/** A Boolean expression over the terms of a dish. A string requires that term. */
export type TermQuery = string | { prefix: string } | { all: TermQuery[] } | { any: TermQuery[] };

/** Formats `query` as a tsquery literal. No term holds a quote or a backslash, so none needs escaping. */
export function formatTsQuery(query: TermQuery): string {
  if (typeof query === 'string') return `'${query}'`;
  if ('prefix' in query) return `'${query.prefix}':*`;
  if ('any' in query) return `(${query.any.map(formatTsQuery).join('|') || `!'${ANY_DISH_TERM}'`})`;
  return `(${query.all.map(formatTsQuery).join('&') || `'${ANY_DISH_TERM}'`})`;
}

/** Returns the terms and prefixes of `query`. */
export function listOperands(query: TermQuery): (string | { prefix: string })[] {
  if (typeof query === 'string' || 'prefix' in query) return [query];
  return ('any' in query ? query.any : query.all).flatMap(listOperands);
}
