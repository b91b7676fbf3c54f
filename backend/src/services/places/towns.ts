import type { Position } from '@platazo/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import type { Row } from '../../db/tables';
import { createGrid } from '../../geo/grid';
import { buildNameKey } from './names';
import { findOtherTownNames } from './town-translations';

/** A populated place as GeoNames describes it. */
export interface GeoNamesTown extends Position {
  id: number;
  name: string;
  country: string;
  featureCode: string;
  regionCode: string;
  municipalityCode: string;
  districtCode: string;
  population: number;
}

/** Cells of about 28 km. Their ids are stored in the database, so changing the size needs a migration. */
const TOWN_GRID = createGrid(0.25);

export function listTownCells(position: Position, radiusKm: number): number[] {
  return TOWN_GRID.listCellsInCircle(position, radiusKm).map((cell) => cell.id);
}

/** Selects, largest first, the towns in the cells around `localities` that have the name of one of them. */
export function selectTownsByName(localities: (Position & { name: string })[], radiusKm: number) {
  const cells = new Set(localities.flatMap((locality) => listTownCells(locality, radiusKm)));
  const nameKeys = localities.map((locality) => buildNameKey(locality.name));
  return sql<Row<'towns'>>`
    select * from towns where cell = any(${[...cells]}::integer[]) and name_keys && ${nameKeys}::text[]
    order by population desc`;
}

function isDistrict({ country, featureCode, districtCode }: GeoNamesTown): boolean {
  // GeoNames lists some Spanish districts (Chamartín) as towns; only their admin4 code tells them apart.
  const isSpanishDistrict = country === 'ES' && districtCode !== '' && !/^PPL[AC]/.test(featureCode);
  return featureCode === 'PPLX' || isSpanishDistrict;
}

function buildTownRow(town: GeoNamesTown): Row<'towns'> {
  const { es, en, alias } = findOtherTownNames(town.country, town.name);
  // A slash separates the two official names of a bilingual town.
  const names = [...town.name.split('/'), es, en, alias].filter((name) => name !== undefined);
  const nameKeys = names.map(buildNameKey);
  // "hospitalet" finds "L'Hospitalet".
  const keysAfterApostrophes = town.name.split(/['’]/).slice(1).map(buildNameKey);
  return {
    id: town.id,
    name: town.name,
    name_es: es ?? null,
    name_en: en ?? null,
    name_keys: nameKeys,
    name_words: [...nameKeys, ...keysAfterApostrophes].join(' '),
    cell: TOWN_GRID.getCellId(town),
    lat: town.lat,
    lng: town.lng,
    country: town.country,
    region_code: town.regionCode,
    municipality_code: town.municipalityCode,
    population: town.population,
    is_district: isDistrict(town),
  };
}

/** Inserts the towns whose id is new, and returns those ids. */
export async function insertTowns(db: Database, towns: GeoNamesTown[]): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    insert into towns select * from json_populate_recordset(null::towns, ${JSON.stringify(towns.map(buildTownRow))})
    on conflict do nothing returning id`.execute(db);
  return rows.map((row) => row.id);
}
