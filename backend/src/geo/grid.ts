import { computeDistanceKm, convertToRadians, EARTH_RADIUS_KM, type Position } from '@platazo/contract';

export interface GridCell {
  id: number;
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface NearbyCell {
  id: number;
  /** No point of the cell is nearer to the center than this. */
  minDistanceKm: number;
}

// Keeps minDistanceKm a lower bound despite floating-point rounding.
const DISTANCE_TOLERANCE_KM = 1e-6;

const convertToDegrees = (radians: number) => (radians * 180) / Math.PI;
const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

function computeMinDistanceKm(center: Position, cell: GridCell): number {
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

  /** `west` must not exceed `east`; either may lie beyond ±180 to cross the antimeridian. */
  function listCellsInBounds({ south, north, west, east }: Omit<GridCell, 'id'>): GridCell[] {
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

  /** Returns the cells that intersect the circle, nearest first. */
  function listCellsInCircle(center: Position, radiusKm: number): NearbyCell[] {
    const angle = radiusKm / EARTH_RADIUS_KM;
    const latSpan = convertToDegrees(angle);
    const containsPole = Math.abs(center.lat) + latSpan >= 90;
    const lngSpan = containsPole
      ? 180
      : convertToDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(convertToRadians(center.lat)))));
    return listCellsInBounds({
      south: center.lat - latSpan,
      north: center.lat + latSpan,
      west: center.lng - lngSpan,
      east: center.lng + lngSpan,
    })
      .map((cell) => ({ id: cell.id, minDistanceKm: computeMinDistanceKm(center, cell) }))
      .filter((cell) => cell.minDistanceKm <= radiusKm)
      .sort((a, b) => a.minDistanceKm - b.minDistanceKm);
  }

  return { getCellId, listCellsInBounds, listCellsInCircle };
}

/** Cells of about 5.6 km. Their ids are stored in the database, so changing the size needs a migration. */
export const BASE_GRID = createGrid(0.05);
