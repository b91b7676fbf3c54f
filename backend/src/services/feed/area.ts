import { COMMUNITY_RADII_KM, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import { BASE_GRID } from '../../geo/grid';

/** Returns the cells of the `nearby` scope, nearest first. */
export function listNearbyCellIds(position: Position): number[] {
  return BASE_GRID.listCellsInCircle(position, COMMUNITY_RADII_KM.nearby).map((cell) => cell.id);
}

/** True when the row's `lat` and `lng` columns lie within `radiusKm` of `center`. */
export function isWithinRadius(center: Position, radiusKm: number) {
  return sql<boolean>`(distance_km(${center.lat}, ${center.lng}, lat, lng) <= ${radiusKm})`;
}
