import { computeDistanceKm, type Position, type Viewport } from '@platazo/contract';
import {
  BASE_GRID,
  computeCircleBounds,
  computeMinDistanceKm,
  computeViewportBounds,
  type Bounds,
} from '../../geo/grid';
import type { Cell } from './cell';
import type { SearchIndex } from './search-index';

/** Keeps a bounding box around its circle despite floating-point rounding. */
const BOX_MARGIN_KM = 1e-6;

/** A viewport, or a circle with its bounding box. `bounds` may extend beyond longitude ±180. */
export interface Region {
  bounds: Bounds;
  center: Position | null;
  radiusKm: number;
}

export function buildCircleRegion({ lat, lng }: Position, radiusKm: number): Region {
  const center = { lat, lng };
  return { bounds: computeCircleBounds(center, radiusKm + BOX_MARGIN_KM), center, radiusKm };
}

export function buildViewportRegion(viewport: Viewport): Region {
  return { bounds: computeViewportBounds(viewport), center: null, radiusKm: Infinity };
}

/** The distance from the region's center to a place; 0 in a viewport. */
export function computePlaceDistanceKm({ center }: Region, { places }: Cell, placeRow: number): number {
  const { lat, lng } = places.columns;
  return center ? computeDistanceKm(center, { lat: lat[placeRow] ?? 0, lng: lng[placeRow] ?? 0 }) : 0;
}

function overlapsLongitudes(bounds: Bounds, west: number, east: number): boolean {
  return (
    (east >= bounds.west && west <= bounds.east) || west + 360 <= bounds.east || east - 360 >= bounds.west
  );
}

/** Returns the cells that may have places in the region, nearest first. */
export function listRegionCells(index: SearchIndex, { bounds, center, radiusKm }: Region) {
  const cells: { cell: Cell; minDistanceKm: number }[] = [];
  const { firstId, lastId } = BASE_GRID.getCellBand(bounds);
  index.cells.forEach((cell, id) => {
    if (id < firstId || id > lastId || !overlapsLongitudes(bounds, cell.bounds.west, cell.bounds.east))
      return;
    const minDistanceKm = center ? computeMinDistanceKm(center, cell.bounds) : 0;
    if (minDistanceKm <= radiusKm) cells.push({ cell, minDistanceKm });
  });
  return cells.sort((a, b) => a.minDistanceKm - b.minDistanceKm);
}

/** Calls `visitPlace` for each place of `cell` inside `bounds`, with the range of its rows in `cell.dishes`. */
export function forEachPlace(
  { places }: Cell,
  bounds: Bounds,
  visitPlace: (placeRow: number, dishStart: number, dishEnd: number) => void,
): void {
  const { columns, rowCount } = places;
  let dishEnd = 0;
  for (let placeRow = 0; placeRow < rowCount; placeRow += 1) {
    const dishStart = dishEnd;
    dishEnd += columns.dishCount[placeRow] ?? 0;
    const lat = columns.lat[placeRow] ?? 0;
    const lng = columns.lng[placeRow] ?? 0;
    if (lat >= bounds.south && lat <= bounds.north && overlapsLongitudes(bounds, lng, lng))
      visitPlace(placeRow, dishStart, dishEnd);
  }
}
