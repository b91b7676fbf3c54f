import type { Position } from '@platazo/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import type { Row } from '../../db/tables';
import { listTownCells } from './towns';

const MAX_TOWN_DISTANCE_KM = 50;
// Enough to reach past the districts of a large city to the city itself.
const CANDIDATE_COUNT = 40;

/**
 * Selects towns and districts, those most likely to contain `position` first. GeoNames has centres and no
 * boundaries, so distance is weighted by size: the edge of a city is nearer to the centre of a suburb.
 */
export function selectNearbyTowns(position: Position, limit: number) {
  const distance = sql`distance_km(lat, lng, ${position.lat}, ${position.lng})`;
  return sql<Row<'towns'>>`
    select * from towns
    where cell = any(${listTownCells(position, MAX_TOWN_DISTANCE_KM)}::integer[])
      and ${distance} <= ${MAX_TOWN_DISTANCE_KM}
    order by ${distance} / cbrt(greatest(population, 100)), id limit ${sql.lit(limit)}`;
}

function isSameMunicipality(first: Row<'towns'>, second: Row<'towns'>): boolean {
  return (
    first.country === second.country &&
    first.region_code === second.region_code &&
    first.municipality_code === second.municipality_code
  );
}

/** A place stores one city name for all readers: the Spanish one where Spanish is spoken. */
export function getLocalName(town: Row<'towns'>): string {
  const { language } = new Intl.Locale('und', { region: town.country }).maximize();
  return (language === 'es' ? town.name_es : town.name_en) ?? town.name;
}

/** Returns the town at `position`. For a district, returns its city. */
export async function findCity(db: Database, position: Position): Promise<Row<'towns'> | undefined> {
  const { rows: candidates } = await selectNearbyTowns(position, CANDIDATE_COUNT).execute(db);
  const [nearest] = candidates;
  if (!nearest) return undefined;
  const towns = candidates.filter((candidate) => !candidate.is_district);
  return towns.find((town) => isSameMunicipality(town, nearest)) ?? towns[0] ?? nearest;
}
