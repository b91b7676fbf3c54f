import { convertToRadians, type Position } from '@platazo/contract';
import { clamp, convertToDegrees } from './grid';

/** Web Mercator coordinates, in units of the world's width. The origin is the north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

// The projection of a pole is infinite.
const MAX_LATITUDE = 89.9;

export function projectPosition({ lat, lng }: Position): MapPoint {
  const latRadians = convertToRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: MapPoint): Position {
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Measures across the antimeridian when that is shorter. */
export function computeMapDistance(from: MapPoint, to: MapPoint): number {
  const deltaX = to.x - from.x - Math.round(to.x - from.x);
  return Math.sqrt(deltaX ** 2 + (to.y - from.y) ** 2);
}
