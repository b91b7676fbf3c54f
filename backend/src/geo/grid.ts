import { computeDistanceKm, convertToRadians, EARTH_RADIUS_KM, type Position } from '@platazo/contract';

/** `west` must not exceed `east`; either may lie beyond ±180 to cross the antimeridian. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Cells with consecutive ids. */
export interface CellRange extends Bounds {
  firstId: number;
  lastId: number;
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

/** Returns a lower bound of the distance to any point of `cell`, which must not cross the antimeridian. */
export function computeMinDistanceKm(center: Position, cell: Bounds): number {
  const isWithinColumn = center.lng >= cell.west && center.lng <= cell.east;
  const distances = (isWithinColumn ? [center.lng] : [cell.west, cell.east]).map((lng) => {
    const centerLat = convertToRadians(center.lat);
    // The point of a meridian nearest to the center lies poleward of the center's latitude.
    const nearestLat = Math.atan2(
      Math.sin(centerLat),
      Math.cos(centerLat) * Math.cos(convertToRadians(lng - center.lng)),
    );
    return computeDistanceKm(center, {
      lat: clamp(convertToDegrees(nearestLat), cell.south, cell.north),
      lng,
    });
  });
  return Math.max(0, Math.min(...distances) - DISTANCE_TOLERANCE_KM);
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

  function buildRange(row: number, firstColumn: number, lastColumn: number): CellRange {
    const columnCount = countColumns(row);
    return {
      firstId: row * maxColumnCount + firstColumn,
      lastId: row * maxColumnCount + lastColumn,
      south: row * cellSizeDegrees - 90,
      north: Math.min(90, (row + 1) * cellSizeDegrees - 90),
      west: (firstColumn / columnCount) * 360 - 180,
      east: ((lastColumn + 1) / columnCount) * 360 - 180,
    };
  }

  /** Covers `bounds` with ranges of at most `maxLength` cells, each within one row. */
  function listCellRanges({ south, north, west, east }: Bounds, maxLength: number): CellRange[] {
    const ranges: CellRange[] = [];
    for (let row = getRow(south); row <= getRow(north); row += 1) {
      const columnCount = countColumns(row);
      const firstColumn = getColumn(west, columnCount);
      const cellCount = Math.min(columnCount, getColumn(east, columnCount) - firstColumn + 1);
      for (let offset = 0; offset < cellCount;) {
        const column = (firstColumn + offset + columnCount) % columnCount;
        const length = Math.min(maxLength, cellCount - offset, columnCount - column);
        ranges.push(buildRange(row, column, column + length - 1));
        offset += length;
      }
    }
    return ranges;
  }

  /** Returns one range with every cell in the rows of `bounds`, all around the globe. */
  function getCellBand(bounds: Bounds): CellRange {
    const northRow = getRow(bounds.north);
    const { lastId, north, east } = buildRange(northRow, 0, countColumns(northRow) - 1);
    return { ...buildRange(getRow(bounds.south), 0, 0), lastId, north, east };
  }

  /** Returns the cells that intersect the circle, nearest first. */
  function listCellsInCircle(center: Position, radiusKm: number): NearbyCell[] {
    return listCellRanges(computeCircleBounds(center, radiusKm), 1)
      .map((cell) => ({ id: cell.firstId, minDistanceKm: computeMinDistanceKm(center, cell) }))
      .filter((cell) => cell.minDistanceKm <= radiusKm)
      .sort((a, b) => a.minDistanceKm - b.minDistanceKm);
  }

  return { getCellId, getCellBand, listCellRanges, listCellsInCircle };
}

/** Cells of about 5.6 km. Their ids are stored in the database, so changing the size needs a migration. */
export const BASE_GRID = createGrid(0.05);
