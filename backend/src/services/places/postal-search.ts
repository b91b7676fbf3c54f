import { computeDistanceKm, splitWords, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import type { Row } from '../../db/tables';
import { findCountries } from './countries';
import { buildNameKey } from './names';
import { selectTownsByName } from './towns';

const MAX_SAMPLED_PLACES = 100;
const MAX_IMPORTED_ROWS = 300;
const MAX_TOWN_CENTER_DISTANCE_KM = 25;
const NO_MATCH = { areas: [], matchesWholeText: false };

type PostalRow = Row<'postal_codes'> & { code_key: string };
type PostalArea = PostalRow & Pick<Row<'towns'>, 'name_es' | 'name_en' | 'name_keys' | 'population'>;

/**
 * Returns each way to read `text` as a code and a town or country, longest code first. A code starts at the
 * first word with a digit and may span two words ("28 004", "1012 AB").
 */
function listInterpretations(text: string) {
  const words = splitWords(text);
  const start = words.findIndex((word) => /\d/.test(word));
  if (start === -1) return [];
  return (
    [2, 1]
      .map((wordCount) => ({
        codeKey: words.slice(start, start + wordCount).join(''),
        qualifier: buildNameKey(words.toSpliced(start, wordCount).join(' ')),
      }))
      // People enter zeros for a code that they do not know.
      .filter(({ codeKey }) => !/^0+$/.test(codeKey))
  );
}

/** Imported rows come first. Codes of places take the median position, which one wrong pin cannot move far. */
function loadPostalRows(connection: Connection, codeKeys: string[]): Promise<PostalRow[]> {
  return queryPrepared(
    connection,
    sql<PostalRow>`
    (
      select normalize_postal_code(code) as code_key, country, code, name, lat, lng from postal_codes
      where normalize_postal_code(code) = any(${codeKeys}::text[])
      order by name limit ${sql.lit(MAX_IMPORTED_ROWS)}
    )
    union all
    select normalize_postal_code(postal_code), country,
      mode() within group (order by postal_code), mode() within group (order by city),
      percentile_disc(0.5) within group (order by lat), percentile_disc(0.5) within group (order by lng)
    from (
      select postal_code, country, city, lat, lng from places
      where normalize_postal_code(postal_code) = any(${codeKeys}::text[])
        and not is_hidden and country is not null
      order by normalize_postal_code(postal_code) limit ${sql.lit(MAX_SAMPLED_PLACES)}
    ) as sampled
    group by 1, country`,
  );
}

/** Postal files have no populations, translations or reliable accents; the town of the same name does. */
async function addTownDetails(connection: Connection, rows: PostalRow[]): Promise<PostalArea[]> {
  const towns = await queryPrepared(connection, selectTownsByName(rows, MAX_TOWN_CENTER_DISTANCE_KM));
  return rows.map((row) => {
    const nameKey = buildNameKey(row.name);
    const town = towns.find(
      ({ country, name_keys }) => country === row.country && name_keys.includes(nameKey),
    );
    if (town) return { ...town, ...row, name: town.name };
    return { ...row, name_es: null, name_en: null, name_keys: [nameKey], population: 0 };
  });
}

function filterByQualifier(areas: PostalArea[], qualifier: string): PostalArea[] {
  const countries = findCountries(qualifier);
  return areas.filter(
    (area) =>
      countries.includes(area.country) ||
      area.name_keys.some((nameKey) => nameKey.startsWith(qualifier) || qualifier.startsWith(`${nameKey} `)),
  );
}

/** Keeps the largest town of each country, nearest or largest first. */
function rankAreas(areas: PostalArea[], position: Position | null): PostalArea[] {
  const largestAreas = areas
    .toSorted((first, second) => second.population - first.population)
    .filter((area, index, sorted) => sorted.findIndex(({ country }) => country === area.country) === index);
  if (!position) return largestAreas;
  return largestAreas.toSorted(
    (first, second) => computeDistanceKm(position, first) - computeDistanceKm(position, second),
  );
}

/** Finds the postal code in `text`. `matchesWholeText` is false if the other words name something else. */
export async function searchPostalCodes(
  connection: Connection,
  text: string,
  position: Position | null,
): Promise<{ areas: PostalArea[]; matchesWholeText: boolean }> {
  const interpretations = listInterpretations(text);
  if (interpretations.length === 0) return NO_MATCH;
  const rows = await loadPostalRows(
    connection,
    interpretations.map(({ codeKey }) => codeKey),
  );
  const match = interpretations.find(({ codeKey }) => rows.some((row) => row.code_key === codeKey));
  if (!match) return NO_MATCH;

  const candidates = await addTownDetails(
    connection,
    rows.filter((row) => row.code_key === match.codeKey),
  );
  const qualifiedAreas = filterByQualifier(candidates, match.qualifier);
  const matchesWholeText = qualifiedAreas.length > 0;
  return { areas: rankAreas(matchesWholeText ? qualifiedAreas : candidates, position), matchesWholeText };
}
