import { sql } from 'kysely';
import { hideParameter } from '../../db/parameters';
import type { DishMatcher } from './matcher';
import type { Region } from './regions';

/** Reading all nearby postings of a term this rare costs less than probing each cell for it. */
const MAX_RARE_TERM_DISH_COUNT = 1000;

function selectScanTerms(scanTerms: DishMatcher['scanTerms']) {
  const ids = scanTerms.map((term) => term.id);
  const maxBoosts = scanTerms.map((term) => term.maxBoost);
  return sql`unnest(${hideParameter(ids, 'integer[]')}, ${hideParameter(maxBoosts, 'float8[]')})
    as scan_terms (term_id, max_boost)`;
}

/**
 * Selects `(first_cell, last_cell, min_distance_km, term_id, max_boost)`. A scan is one term in one range of
 * cells. Those likeliest to hold the best matches come first.
 */
export function selectScans({ scanTerms }: DishMatcher, { ranges, band }: Region) {
  const commonTerms = scanTerms.filter((term) => term.dish_count > MAX_RARE_TERM_DISH_COUNT);
  const rareTerms = scanTerms.filter((term) => term.dish_count <= MAX_RARE_TERM_DISH_COUNT);
  return sql`
    (select * from ${ranges}, ${selectScanTerms(commonTerms)} order by min_distance_km, max_boost desc)
    union all
    select ${band.firstId}, ${band.lastId}, 0, * from ${selectScanTerms(rareTerms)}`;
}
