import { computeDistanceKm, type Position, type Viewport } from '@platazo/contract';
import {
  computeCircleBounds,
  computeMinDistanceKm,
  computeViewportBounds,
  overlapsLongitudes,
  type Bounds,
} from '../../geo/grid';
import type { Block } from './block';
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
export function computePlaceDistanceKm({ center }: Region, { places }: Block, placeRow: number): number {
  const { lat, lng } = places.columns;
  return center ? computeDistanceKm(center, { lat: lat[placeRow] ?? 0, lng: lng[placeRow] ?? 0 }) : 0;
}

/** Returns the blocks that may have places in the region, nearest first. */
export function listRegionBlocks(index: SearchIndex, { bounds, center, radiusKm }: Region) {
  return index.grid
    .listBlocks(bounds)
    .map((block) => ({ block, minDistanceKm: center ? computeMinDistanceKm(center, block.bounds) : 0 }))
    .filter(({ minDistanceKm }) => minDistanceKm <= radiusKm)
    .sort((a, b) => a.minDistanceKm - b.minDistanceKm);
}

export function isPlaceInBounds({ bounds }: Region, { places }: Block, placeRow: number): boolean {
  const lat = places.columns.lat[placeRow] ?? 0;
  const lng = places.columns.lng[placeRow] ?? 0;
  return lat >= bounds.south && lat <= bounds.north && overlapsLongitudes(bounds, lng, lng);
}
