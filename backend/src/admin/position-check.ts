import type { Position } from '@platazo/contract';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { listTownCells } from '../services/places/towns';

const NEARBY_TOWN_RADIUS_KM = 25;
// Where latitude and longitude are alike (Egypt), a correct remote position can be near a town when swapped.
const MIN_DETECTABLE_DIFFERENCE_DEGREES = 10;

type ImportedPosition = Position & { country?: string };

/** Returns the indexes of the `positions` that are near a town, in their country if they have one. */
async function findIndexesNearTowns(db: Database, positions: ImportedPosition[]): Promise<Set<number>> {
  const probes = positions
    .map(({ lat, lng, country }, index) => ({ index, lat, lng, country }))
    .filter(({ lat }) => Math.abs(lat) <= 90)
    .map((probe) => ({ ...probe, cells: listTownCells(probe, NEARBY_TOWN_RADIUS_KM) }));
  const { rows } = await sql<{ index: number }>`
    select index
    from json_to_recordset(${JSON.stringify(probes)})
      as probe (index integer, lat float8, lng float8, country text, cells integer[]),
    lateral (
      select from towns
      where cell = any(probe.cells) and country = coalesce(probe.country, country)
        and distance_km(lat, lng, probe.lat, probe.lng) <= ${NEARBY_TOWN_RADIUS_KM}
      limit 1
    ) as town`.execute(db);
  return new Set(rows.map((row) => row.index));
}

/** Returns, for each position, a reason if it is 0, 0 or is near a town only with its coordinates exchanged. */
export async function findPositionProblems(
  db: Database,
  positions: ImportedPosition[],
): Promise<(string | null)[]> {
  const [nearAsGiven, nearWhenSwapped] = await Promise.all([
    findIndexesNearTowns(db, positions),
    findIndexesNearTowns(
      db,
      positions.map(({ lat, lng, country }) => ({ lat: lng, lng: lat, country })),
    ),
  ]);
  return positions.map(({ lat, lng }, index) => {
    if (lat === 0 && lng === 0) return 'position 0, 0 stands for a missing position';
    if (Math.abs(lat - lng) < MIN_DETECTABLE_DIFFERENCE_DEGREES) return null;
    if (nearAsGiven.has(index) || !nearWhenSwapped.has(index)) return null;
    return `latitude ${lat} and longitude ${lng} look swapped: no town is near that position`;
  });
}
