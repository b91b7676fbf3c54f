import { splitWords, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import type { Row } from '../../db/tables';
import { findCountries } from './countries';
import { buildNameKey, isShortPrefix } from './names';

const RESULT_COUNT = 8;
const LARGE_CITY_POPULATION = 100_000;

interface TownQuery {
  name: string;
  /** A country or a state code. */
  qualifier: string;
}

async function findTowns(connection: Connection, { name, qualifier }: TownQuery, position: Position | null) {
  const nameKey = buildNameKey(name);
  if (nameKey === '') return [];
  const wordQuery = nameKey.replaceAll(' ', ' & ') + (isShortPrefix(nameKey) ? '' : ':*');
  const towns = await queryPrepared(
    connection,
    sql<Row<'towns'> & { matches_qualifier: boolean }>`
    select *, country = any(${findCountries(qualifier)}::text[])
      or (region_code <> '' and region_code = ${qualifier.trim().toUpperCase()}) as matches_qualifier
    from towns where name_words @@ ${wordQuery}::tsquery
    order by matches_qualifier desc,
      case when ${nameKey} = any(name_keys) then 0 when population >= ${LARGE_CITY_POPULATION} then 1 else 2 end,
      ${position ? sql`distance_km(lat, lng, ${position.lat}, ${position.lng})` : sql`population desc`}, id
    limit ${sql.lit(RESULT_COUNT)}`,
  );
  // A qualifier that matches nothing is most often a province ("Getafe, Madrid"), so it is ignored.
  return towns[0]?.matches_qualifier ? towns.filter((town) => town.matches_qualifier) : towns;
}

/** Splits "Valencia Venezuela" before the longest ending that names a country. */
function splitTrailingCountry(text: string): TownQuery | undefined {
  const words = splitWords(text);
  return words
    .map((_word, index) => ({
      name: words.slice(0, index).join(' '),
      qualifier: words.slice(index).join(' '),
    }))
    .find(({ name, qualifier }) => name !== '' && findCountries(qualifier).length > 0);
}

/** Finds towns: whole names first, then large cities, then the rest; each group nearest or largest first. */
export async function searchTowns(
  connection: Connection,
  text: string,
  position: Position | null,
): Promise<Row<'towns'>[]> {
  const [name = '', ...qualifiers] = text.split(',');
  const towns = await findTowns(connection, { name, qualifier: qualifiers.at(-1) ?? '' }, position);
  if (towns.length > 0) return towns;
  const queryWithCountry = splitTrailingCountry(name);
  return queryWithCountry ? findTowns(connection, queryWithCountry, position) : [];
}
