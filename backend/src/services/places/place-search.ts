import { computeDistanceKm, type Place, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import { PLACE_JSON } from '../../db/places';
import {
  buildPrefixQuery,
  dropVenueWords,
  dropWords,
  isShortPrefix,
  isVenuePrefix,
  listSearchWords,
} from './names';

const RESULT_COUNT = 20;
// Sorting this many matches costs about as much as scanning for a full result among 100,000 places.
const MAX_SORTED_MATCHES = 1500;
const SHORT_SCAN_LENGTH = 400;
const LONG_SCAN_LENGTH = 3000;

const POPULARITY_ORDER = sql`dish_count desc, id`;

const selectWordQuery = (words: string[]) =>
  sql`(select to_tsquery('place_name', ${buildPrefixQuery(words)}))`;

/** Reads `scanLength` places from an index in result order and keeps those with `words`. Fast for common words. */
async function scanPlaces(
  connection: Connection,
  words: string[],
  position: Position | null,
  scanLength: number,
): Promise<Place[]> {
  const order = position
    ? sql`build_earth_point(lat, lng) <-> build_earth_point(${position.lat}, ${position.lng})`
    : POPULARITY_ORDER;
  const rows = await queryPrepared(
    connection,
    // The limit is a subquery because a large constant makes the planner sort a small table instead.
    sql<{ place: Place }>`
    select ${PLACE_JSON} as place
    from (
      select * from places where not is_hidden order by ${order} limit (select ${sql.lit(scanLength)})
    ) as places
    ${words.length > 0 ? sql`where name_words @@ ${selectWordQuery(words)}` : sql``}
    limit ${sql.lit(RESULT_COUNT)}`,
  );
  return rows.map((row) => row.place);
}

/** Reads up to `maxMatchCount` matches from the name index and sorts them. Fast for rare words. */
async function sortMatches(
  connection: Connection,
  words: string[],
  position: Position | null,
  maxMatchCount: number | null,
) {
  const order = position ? sql`distance_km(lat, lng, ${position.lat}, ${position.lng})` : POPULARITY_ORDER;
  const rows = await queryPrepared(
    connection,
    // "materialized" keeps the planner from trading the name index for a table scan because of the limit.
    sql<{ place: Place; match_count: number }>`
    with candidates as materialized (
      select id, lat, lng, dish_count, name_words @@ ${selectWordQuery(words)} as has_all_words from places
      where not is_hidden and name_words @@ ${selectWordQuery(dropWords(words, isShortPrefix))}
    )
    select (select ${PLACE_JSON} from places where places.id = results.id) as place, match_count
    from (
      select id, count(*) over ()::integer as match_count
      from (select * from candidates where has_all_words limit ${sql.lit(maxMatchCount)}) as matches
      order by ${order} limit ${sql.lit(RESULT_COUNT)}
    ) as results`,
  );
  return { places: rows.map((row) => row.place), isComplete: rows[0]?.match_count !== maxMatchCount };
}

async function findPlacesByWords(connection: Connection, words: string[], position: Position | null) {
  if (words.every((word) => isShortPrefix(word) || isVenuePrefix(word))) {
    const firstMatches = await scanPlaces(connection, words, position, SHORT_SCAN_LENGTH);
    // After one or two letters the user is still typing, so a partial result is enough.
    const minResultCount = words.every(isShortPrefix) ? 1 : RESULT_COUNT;
    if (firstMatches.length >= minResultCount) return firstMatches;
  }
  const { places, isComplete } = await sortMatches(connection, words, position, MAX_SORTED_MATCHES);
  if (isComplete) return places;
  const scannedPlaces = await scanPlaces(connection, words, position, LONG_SCAN_LENGTH);
  if (scannedPlaces.length === RESULT_COUNT) return scannedPlaces;
  return (await sortMatches(connection, words, position, null)).places;
}

async function findPlaces(connection: Connection, text: string, position: Position | null): Promise<Place[]> {
  if (text === '') return scanPlaces(connection, [], position, RESULT_COUNT);
  const words = listSearchWords(text);
  if (words.length === 0) return [];
  const places = await findPlacesByWords(connection, words, position);
  const distinctiveWords = dropVenueWords(words);
  if (places.length > 0 || distinctiveWords.length === words.length) return places;
  // "Restaurante Botín" finds a place that is only named "Botín".
  return findPlacesByWords(connection, distinctiveWords, position);
}

/** Finds visible places by name: nearest first or, with no position, those with the most dishes first. */
export async function searchPlaces(connection: Connection, text: string, position: Position | null) {
  const places = await findPlaces(connection, text, position);
  return places.map((place) => ({ ...place, distanceKm: position && computeDistanceKm(position, place) }));
}
