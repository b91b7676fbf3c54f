import { VERDICT_POINTS, type SearchSort } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { CircleRegion } from './regions';
import { BY_PRICE_TERM_ID, BY_REVIEW_COUNT_TERM_ID } from './vocabulary';

/**
 * SQL for the statement in ranking.ts. The bounds may read `threshold`, and `max_boost` and `min_distance_km`
 * of the scan; they must hold for every posting whose sort value is at most `threshold`.
 */
export interface SortOrder {
  /** Ascending. It may read `boost`. */
  sortValue: RawBuilder<number>;
  /** Postings are in order of priority, so this bound shortens a scan. */
  minPriority?: RawBuilder<number>;
  /** An index condition that rejects postings during a scan. */
  bound?: RawBuilder<boolean>;
  /** The size of the sample that gives the threshold, in pages. */
  samplePages: { perScan: number; total: number };
  /** A term that every dish has, and whose priority is the negated sort value. */
  presortedTermId?: number;
}

const ROUNDING_MARGIN = sql.raw('1e-9');

/** The best postings do not come first, so the sample must be large. */
const UNORDERED_SAMPLE_PAGES = { perScan: 30, total: 30 };

/** The order of the index, which is by score unless the term is a presorted one. */
export const PRIORITY_ORDER: SortOrder = {
  sortValue: sql`-priority`,
  minPriority: sql`-threshold`,
  samplePages: { perScan: 1, total: 30 },
};

function isWithinDistance(circle: CircleRegion, maxDistanceKm: RawBuilder<number>) {
  return sql<boolean>`min_distance_km <= ${maxDistanceKm} and ${circle.isInBoundingBox(maxDistanceKm)}`;
}

/** Ranking = score × (1 − distance / (2 × radius)) + text boost. */
function buildRankOrder(circle: CircleRegion): SortOrder {
  const diameterKm = sql`${2 * circle.radiusKm}::float8`;
  const minWeightedScore = sql`(-threshold - max_boost - ${ROUNDING_MARGIN})`;
  const maxScore = sql.lit(VERDICT_POINTS.perfect);
  return {
    sortValue: sql`-(score * (1 - ${circle.distanceKm} / ${diameterKm}) + boost)`,
    minPriority: sql`${minWeightedScore} / (1 - min_distance_km / ${diameterKm})`,
    bound: isWithinDistance(circle, sql`${diameterKm} * (1 - ${minWeightedScore} / ${maxScore})`),
    samplePages: { perScan: 4, total: 10 },
  };
}

export function buildSortOrder(sort: SearchSort, circle: CircleRegion): SortOrder {
  switch (sort) {
    case 'best':
      return buildRankOrder(circle);
    case 'nearest':
      return {
        sortValue: circle.distanceKm,
        bound: isWithinDistance(circle, sql`threshold`),
        samplePages: UNORDERED_SAMPLE_PAGES,
      };
    case 'cheapest':
      return {
        sortValue: sql`price_cents`,
        bound: sql`price_cents <= threshold::integer`,
        samplePages: UNORDERED_SAMPLE_PAGES,
        presortedTermId: BY_PRICE_TERM_ID,
      };
    case 'most_reviewed':
      return {
        sortValue: sql`-review_count`,
        bound: sql`review_count >= -threshold::integer`,
        samplePages: UNORDERED_SAMPLE_PAGES,
        presortedTermId: BY_REVIEW_COUNT_TERM_ID,
      };
  }
}
