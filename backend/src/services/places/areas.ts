import type { Area, Language, Position } from '@platazo/contract';
import { sql } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import type { Row } from '../../db/tables';
import { getCountryName } from './countries';
import { searchPostalCodes } from './postal-search';
import { findCity, selectNearbyTowns } from './reverse-geocoding';
import { searchTowns } from './town-search';

// Bounds the work: the places with the most dishes stand for all.
const BUSIEST_PLACE_COUNT = 1000;

type AreaSource = Pick<Row<'towns'>, 'name' | 'name_es' | 'name_en' | 'country' | 'lat' | 'lng'> & {
  code?: string;
  region_code?: string;
};

function buildArea(source: AreaSource, language: Language): Area {
  return {
    name: source[`name_${language}`] ?? source.name,
    postalCode: source.code ?? null,
    // Most countries have numeric codes, which tell a reader nothing.
    regionCode: source.region_code?.match(/^[A-Z]{2,3}$/)?.[0] ?? null,
    country: source.country,
    countryName: getCountryName(source.country, language),
    lat: source.lat,
    lng: source.lng,
  };
}

export async function searchAreas(
  connection: Connection,
  text: string,
  position: Position | null,
  language: Language,
): Promise<Area[]> {
  const { areas: postalAreas, matchesWholeText } = await searchPostalCodes(connection, text, position);
  const towns = matchesWholeText ? [] : await searchTowns(connection, dropPostalCode(text), position);
  return [...towns, ...postalAreas].map((source) => buildArea(source, language));
}

/** Lets "08001 Barcelona" find the town when the code is unknown. Shorter numbers occur in names (9 de Julio). */
function dropPostalCode(text: string): string {
  return text.replace(/\d[\d -]{2,}\d/g, ' ').replace(/^[\s,]+/, '');
}

/** Returns the town or district at `position`. */
export async function findNearestArea(
  connection: Connection,
  position: Position,
  language: Language,
): Promise<Area | null> {
  const [town] = await queryPrepared(connection, selectNearbyTowns(position, 1));
  return town ? buildArea(town, language) : null;
}

/** Returns the grid cell with the most reviewed dishes, centred on its dishes and named after its city. */
export async function findBusiestArea(connection: Connection, language: Language): Promise<Area | null> {
  const [center] = await queryPrepared(
    connection,
    sql<Position>`
    select sum(lat * dish_count) / sum(dish_count) as lat, sum(lng * dish_count) / sum(dish_count) as lng
    from (
      select cell, lat, lng, dish_count from places where not is_hidden and dish_count > 0 and country is not null
      order by dish_count desc, id limit ${sql.lit(BUSIEST_PLACE_COUNT)}
    ) as busiest
    group by cell order by sum(dish_count) desc, cell limit 1`,
  );
  const city = center && (await findCity(connection.db, center));
  return city ? buildArea({ ...city, ...center }, language) : null;
}
