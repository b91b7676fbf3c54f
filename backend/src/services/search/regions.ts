import type { Position, Viewport } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import { selectArray } from '../../db/arrays';
import { BASE_GRID, computeCircleBounds, computeMinDistanceKm, type CellRange } from '../../geo/grid';

/** Keeps a bounding box around its circle despite floating-point rounding. */
const BOX_MARGIN_KM = 1e-6;

/** A part of the globe, as SQL over `search_postings`. */
export interface Region {
  /** A table `ranges (first_cell, last_cell, min_distance_km)` that covers the region, nearest first. */
  ranges: RawBuilder<unknown>;
  /** True for the postings in the region. */
  condition: RawBuilder<boolean>;
}

export interface CircleRegion extends Region {
  radiusKm: number;
  /** The distance from the center to a posting. */
  distanceKm: RawBuilder<number>;
  /** An index condition that holds for every posting of the region within `distanceKm` of the center. */
  isInBoundingBox(distanceKm: RawBuilder<number>): RawBuilder<boolean>;
}

function selectRanges(ranges: (CellRange & { minDistanceKm?: number })[]) {
  const firstIds = ranges.map((range) => range.firstId);
  const lastIds = ranges.map((range) => range.lastId);
  const distances = ranges.map((range) => range.minDistanceKm ?? 0);
  return sql`unnest(
    ${selectArray(firstIds, 'integer')}, ${selectArray(lastIds, 'integer')}, ${selectArray(distances, 'float8')}
  ) as ranges (first_cell, last_cell, min_distance_km)`;
}

export function buildCircleRegion(center: Position, radiusKm: number): CircleRegion {
  const bounds = computeCircleBounds(center, radiusKm + BOX_MARGIN_KM);
  const ranges = BASE_GRID.listCellRanges(bounds)
    .map((range) => ({ ...range, minDistanceKm: computeMinDistanceKm(center, range) }))
    .filter((range) => range.minDistanceKm <= radiusKm)
    .sort((a, b) => a.minDistanceKm - b.minDistanceKm);

  const crossesAntimeridian = bounds.west <= -180 || bounds.east >= 180;
  const latPerKm = (bounds.north - center.lat) / radiusKm;
  const lngPerKm = crossesAntimeridian ? Infinity : (bounds.east - center.lng) / radiusKm;
  function isInBoundingBox(maxDistanceKm: RawBuilder<number>) {
    const reachKm = sql`(${maxDistanceKm} + ${sql.lit(BOX_MARGIN_KM)})`;
    return sql<boolean>`lat between ${center.lat} - ${latPerKm} * ${reachKm} and ${center.lat} + ${latPerKm} * ${reachKm}
      and lng between ${center.lng} - ${lngPerKm} * ${reachKm} and ${center.lng} + ${lngPerKm} * ${reachKm}`;
  }

  const distanceKm = sql<number>`distance_km(${center.lat}, ${center.lng}, lat, lng)`;
  return {
    ranges: selectRanges(ranges),
    condition: sql`${isInBoundingBox(sql`${radiusKm}::float8`)} and ${distanceKm} <= ${radiusKm}`,
    radiusKm,
    distanceKm,
    isInBoundingBox,
  };
}

export function buildViewportRegion({ south, north, west, east }: Viewport): Region {
  const crossesAntimeridian = west > east;
  const lngCondition = crossesAntimeridian
    ? sql`(lng >= ${west} or lng <= ${east})`
    : sql`lng between ${west} and ${east}`;
  return {
    ranges: selectRanges(
      BASE_GRID.listCellRanges({ south, north, west, east: crossesAntimeridian ? east + 360 : east }),
    ),
    condition: sql`lat between ${south} and ${north} and ${lngCondition}`,
  };
}
