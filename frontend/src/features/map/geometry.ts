import { convertToRadians, type Position, type Viewport } from '@platazo/contract';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import type { MapCamera } from '../../device';

const COORDINATE_PRECISION = 6;
const TILE_SIZE = 512;
const MAX_FIT_ZOOM = 15.5;
// Leaves a margin for the pins at the edges.
const FIT_FRACTION = 0.7;

export const wrapLongitude = (lng: number) => ((((lng + 180) % 360) + 360) % 360) - 180;

/** Converts a map's bounds, which may run past ±180, to the viewport that the API accepts. */
export function normalizeViewport({ south, west, north, east }: Viewport): Viewport {
  const spansWorld = east - west >= 360;
  return {
    south: round(clamp(south, -90, 90), COORDINATE_PRECISION),
    north: round(clamp(north, -90, 90), COORDINATE_PRECISION),
    west: spansWorld ? -180 : round(wrapLongitude(west), COORDINATE_PRECISION),
    east: spansWorld ? 180 : round(wrapLongitude(east), COORDINATE_PRECISION),
  };
}

/** Estimates what a camera shows, for the list that stands in when there is no map. */
export function estimateViewport(
  { center, zoom }: MapCamera,
  size: { width: number; height: number },
): Viewport {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const lngSpan = (degreesPerPoint * size.width) / 2;
  const latSpan = (degreesPerPoint * size.height * Math.cos(convertToRadians(center.lat))) / 2;
  return normalizeViewport({
    south: center.lat - latSpan,
    north: center.lat + latSpan,
    west: center.lng - lngSpan,
    east: center.lng + lngSpan,
  });
}

/** Returns a camera that shows all `positions` in a square with sides of `width` points. */
export function fitCamera(positions: Position[], width: number): MapCamera {
  const lats = positions.map((position) => position.lat);
  const lngs = positions.map((position) => position.lng);
  const center = {
    lat: (Math.min(...lats) + Math.max(...lats)) / 2,
    lng: (Math.min(...lngs) + Math.max(...lngs)) / 2,
  };
  const latSpan = (Math.max(...lats) - Math.min(...lats)) / Math.cos(convertToRadians(center.lat));
  const span = Math.max(latSpan, Math.max(...lngs) - Math.min(...lngs));
  return {
    center,
    zoom: clamp(Math.log2((360 * width * FIT_FRACTION) / (TILE_SIZE * span)), 0, MAX_FIT_ZOOM),
  };
}
