import type { Position, Viewport } from '@platazo/contract';
import { clamp, computeViewportBounds } from '../../geo/grid';
import { computeMapDistance, projectPosition, unprojectPoint, type MapPoint } from '../../geo/mercator';

const SCREEN_PIXELS = { width: 390, height: 700 };
/** A 48-pixel pin and a gap. */
const MARKER_SPACING_PIXELS = 56;
/** The spacing at the largest zoom that a map offers. */
const MIN_SPACING = 2 ** -26;

/** Beyond this zoom, at street level, no places are clustered. */
export const MAX_TILE_ZOOM = 21;

/** The places of one tile or cluster. */
export interface PlaceGroup extends Position {
  id: string;
  placeCount: number;
  /** Returns the best matching dish of a group that has one place. */
  findDishId(): string | undefined;
}

/** Returns the least map distance between markers, and the zoom whose tiles are just smaller than that. */
export function computeMarkerScale(viewport: Viewport) {
  const { south, north, west, east } = computeViewportBounds(viewport);
  const northWest = projectPosition({ lat: north, lng: west });
  const southEast = projectPosition({ lat: south, lng: east });
  const pixelSize = Math.max(
    (southEast.x - northWest.x) / SCREEN_PIXELS.width,
    (southEast.y - northWest.y) / SCREEN_PIXELS.height,
  );
  const spacing = clamp(pixelSize * MARKER_SPACING_PIXELS, MIN_SPACING, 1);
  return { spacing, tileZoom: Math.ceil(-Math.log2(spacing)) };
}

/** Merges each group into a larger one within `spacing`, which keeps its position. */
export function mergeNearbyGroups(groups: PlaceGroup[], spacing: number): PlaceGroup[] {
  const markers: { point: MapPoint; group: PlaceGroup }[] = [];
  for (const group of groups.toSorted(
    (a, b) => b.placeCount - a.placeCount || a.lat - b.lat || a.lng - b.lng,
  )) {
    const point = projectPosition(group);
    const neighbor = markers.find((marker) => computeMapDistance(marker.point, point) < spacing);
    if (neighbor) neighbor.group.placeCount += group.placeCount;
    else markers.push({ point, group: { ...group } });
  }
  return markers.map((marker) => marker.group);
}

/** Returns the first point on rings around `origin` that is at least `spacing` from all of `usedPoints`. */
function findFreePoint(origin: MapPoint, usedPoints: MapPoint[], spacing: number): MapPoint {
  for (let ring = 0; ; ring += 1) {
    // Slightly wider than the spacing, so that rounding does not reject neighbors on a ring.
    const radius = ring * spacing * 1.02;
    const pointCount = Math.max(1, 6 * ring);
    for (let index = 0; index < pointCount; index += 1) {
      const angle = (2 * Math.PI * index) / pointCount;
      const point = { x: origin.x + radius * Math.cos(angle), y: origin.y + radius * Math.sin(angle) };
      if (usedPoints.every((used) => computeMapDistance(used, point) >= spacing)) return point;
    }
  }
}

/** Moves each pin that would overlap an earlier one to the nearest free position. */
export function spreadPins<Pin extends Position>(pins: Pin[], spacing: number): Pin[] {
  const usedPoints: MapPoint[] = [];
  return pins.map((pin) => {
    const origin = projectPosition(pin);
    const point = findFreePoint(origin, usedPoints, spacing);
    usedPoints.push(point);
    return computeMapDistance(origin, point) === 0 ? pin : { ...pin, ...unprojectPoint(point) };
  });
}
