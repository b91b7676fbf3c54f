import { MAX_RADIUS_KM, type Position, type Viewport } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import { hideParameter } from '../../db/parameters';
import {
  BASE_GRID,
  computeCircleBounds,
  computeMinDistanceKm,
  type Bounds,
  type CellRange,
} from '../../geo/grid';

/** Keeps a bounding box around its circle despite floating-point rounding. */
const BOX_MARGIN_KM = 1e-6;

/** A taller viewport has too many rows of cells to scan them one by one. */
const MAX_ROW_SCAN_DEGREES = 8;

/** A part of the globe, as SQL over `search_postings`. */
export interface Region {
  /** A table `ranges (first_cell, last_cell, min_distance_km)` that covers the region, nearest first. */
  ranges: RawBuilder<unknown>;
  /** A single range that covers the region. */
  band: CellRange;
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
    ${hideParameter(firstIds, 'integer[]')}, ${hideParameter(lastIds, 'integer[]')}, ${hideParameter(distances, 'float8[]')}
  ) as ranges (first_cell, last_cell, min_distance_km)`;
}

export function buildCircleRegion(center: Position, radiusKm: number): CircleRegion {
  const bounds = computeCircleBounds(center, radiusKm + BOX_MARGIN_KM);
  const cellsPerRange = Math.ceil(radiusKm / MAX_RADIUS_KM);
  const ranges = BASE_GRID.listCellRanges(bounds, cellsPerRange)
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
    band: BASE_GRID.getCellBand(bounds),
    condition: sql`${isInBoundingBox(sql`${radiusKm}::float8`)} and ${distanceKm} <= ${radiusKm}`,
    radiusKm,
    distanceKm,
    isInBoundingBox,
  };
}

function listViewportRanges(bounds: Bounds, maxCellCount: number): CellRange[] {
  if (bounds.north - bounds.south > MAX_ROW_SCAN_DEGREES) return [BASE_GRID.getCellBand(bounds)];
  const rows = BASE_GRID.listCellRanges(bounds, Infinity);
  const cellCount = rows.reduce((sum, row) => sum + row.lastId - row.firstId + 1, 0);
  return cellCount > maxCellCount ? rows : BASE_GRID.listCellRanges(bounds, 1);
}

/** Up to `maxCellCount` cells get a range each, which lets a ranking stop early in every cell. */
export function buildViewportRegion({ south, north, west, east }: Viewport, maxCellCount = 0): Region {
  const crossesAntimeridian = west > east;
  const bounds = { south, north, west, east: crossesAntimeridian ? east + 360 : east };
  const [minLat, maxLat, minLng, maxLng] = [south, north, west, east].map((value) =>
    hideParameter(value, 'float8'),
  );
  const lngCondition = crossesAntimeridian
    ? sql`(lng >= ${minLng} or lng <= ${maxLng})`
    : sql`lng between ${minLng} and ${maxLng}`;
  return {
    ranges: selectRanges(listViewportRanges(bounds, maxCellCount)),
    band: BASE_GRID.getCellBand(bounds),
    condition: sql`lat between ${minLat} and ${maxLat} and ${lngCondition}`,
  };
}
