import {
  computeDistanceKm,
  convertToRadians,
  EARTH_RADIUS_KM,
  type Position,
  type Viewport,
} from '@platazo/contract';

/** `west` must not exceed `east`; either may lie beyond ±180 to cross the antimeridian. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

interface GridCell extends Bounds {
  id: number;
}

interface NearbyCell {
  id: number;
  /** No point of the cell is nearer to the center than this. */
  minDistanceKm: number;
}

// Keeps minDistanceKm a lower bound despite floating-point rounding.
const DISTANCE_TOLERANCE_KM = 1e-6;

export const convertToDegrees = (radians: number) => (radians * 180) / Math.PI;
export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export function computeViewportBounds({ south, north, west, east }: Viewport): Bounds {
  return { south, north, west, east: west > east ? east + 360 : east };
}

/** `west` and `east` must lie within ±180. */
export function overlapsLongitudes(bounds: Bounds, west: number, east: number): boolean {
  return (
    (east >= bounds.west && west <= bounds.east) || west + 360 <= bounds.east || east - 360 >= bounds.west
  );
}

/** Returns a lower bound of the distance to any point of `cell`, which must not cross the antimeridian. */
export function computeMinDistanceKm(center: Position, cell: Bounds): number {
  // The nearest longitude, whichever way around the globe is shorter.
  const turnCount = Math.round((center.lng - (cell.west + cell.east) / 2) / 360);
  const lng = clamp(center.lng - 360 * turnCount, cell.west, cell.east);
  const centerLat = convertToRadians(center.lat);
  // The point of a meridian nearest to the center lies poleward of the center's latitude.
  const nearestLat = Math.atan2(
    Math.sin(centerLat),
    Math.cos(centerLat) * Math.cos(convertToRadians(lng - center.lng)),
  );
  const lat = clamp(convertToDegrees(nearestLat), cell.south, cell.north);
  return Math.max(0, computeDistanceKm(center, { lat, lng }) - DISTANCE_TOLERANCE_KM);
}

export function computeCircleBounds(center: Position, radiusKm: number): Bounds {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latSpan = convertToDegrees(angle);
  const containsPole = Math.abs(center.lat) + latSpan >= 90;
  const lngSpan = containsPole
    ? 180
    : convertToDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(convertToRadians(center.lat)))));
  return {
    south: center.lat - latSpan,
    north: center.lat + latSpan,
    west: center.lng - lngSpan,
    east: center.lng + lngSpan,
  };
}

/** A grid of roughly square cells. Rows have fewer columns towards the poles, so cell counts stay bounded. */
export function createGrid(cellSizeDegrees: number) {
  const rowCount = Math.ceil(180 / cellSizeDegrees);
  const maxColumnCount = Math.ceil(360 / cellSizeDegrees);

  const getRow = (lat: number) => clamp(Math.floor((lat + 90) / cellSizeDegrees), 0, rowCount - 1);
  const getColumn = (lng: number, columnCount: number) => Math.floor(((lng + 180) / 360) * columnCount);

  function countColumns(row: number): number {
    const middleLat = (row + 0.5) * cellSizeDegrees - 90;
    return Math.max(1, Math.ceil(maxColumnCount * Math.cos(convertToRadians(middleLat))));
  }

  function getCellId({ lat, lng }: Position): number {
    const row = getRow(lat);
    const columnCount = countColumns(row);
    return row * maxColumnCount + (getColumn(lng, columnCount) % columnCount);
  }

  function listCellsInBounds({ south, north, west, east }: Bounds): GridCell[] {
    const cells: GridCell[] = [];
    for (let row = getRow(south); row <= getRow(north); row += 1) {
      const columnCount = countColumns(row);
      const firstColumn = getColumn(west, columnCount);
      const cellCount = Math.min(columnCount, getColumn(east, columnCount) - firstColumn + 1);
      for (let offset = 0; offset < cellCount; offset += 1) {
        const column = (firstColumn + offset + columnCount) % columnCount;
        cells.push({
          id: row * maxColumnCount + column,
          south: row * cellSizeDegrees - 90,
          north: Math.min(90, (row + 1) * cellSizeDegrees - 90),
          west: (column / columnCount) * 360 - 180,
          east: ((column + 1) / columnCount) * 360 - 180,
        });
      }
    }
    return cells;
  }

  /** Returns the id range of every cell in the rows of `bounds`, all around the globe. */
  function getCellBand({ south, north }: Bounds) {
    return { firstId: getRow(south) * maxColumnCount, lastId: (getRow(north) + 1) * maxColumnCount - 1 };
  }

  /** Returns the cells that intersect the circle, nearest first. */
  function listCellsInCircle(center: Position, radiusKm: number): NearbyCell[] {
    return listCellsInBounds(computeCircleBounds(center, radiusKm))
      .map((cell) => ({ id: cell.id, minDistanceKm: computeMinDistanceKm(center, cell) }))
      .filter((cell) => cell.minDistanceKm <= radiusKm)
      .sort((a, b) => a.minDistanceKm - b.minDistanceKm);
  }

  return { getRow, getCellId, getCellBand, listCellsInCircle };
}

/** Cells of about 5.6 km. Their ids are stored in the database, so changing the size needs a migration. */
export const BASE_GRID = createGrid(0.05);
