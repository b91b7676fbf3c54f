import { computeDistanceKm, type Place, type Position } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import { queryPrepared, type Connection } from '../../db/connection';
import { PLACE_JSON } from '../../db/places';
import { buildPrefixQuery, dropVenueWords, listSearchWords } from './names';

const RESULT_COUNT = 20;
const SCANNED_PLACE_COUNT = 400;

/** Each order has an index. */
function buildPlaceOrder(position: Position | null) {
  if (!position) return sql`dish_count desc, id`;
  return sql`build_earth_point(lat, lng) <-> build_earth_point(${position.lat}, ${position.lng})`;
}

async function loadFirstPlaces(
  connection: Connection,
  candidates: RawBuilder<unknown>,
  position: Position | null,
): Promise<Place[]> {
  const rows = await queryPrepared(
    connection,
    sql<{ place: Place }>`
    select ${PLACE_JSON} as place
    from (${candidates} order by ${buildPlaceOrder(position)} limit ${sql.lit(RESULT_COUNT)}) as places`,
  );
  return rows.map((row) => row.place);
}

/** Common words fill a page from the first places in order; rarer words are few enough to sort. */
async function findPlacesByWords(connection: Connection, words: string[], position: Position | null) {
  const matchesWords = sql`name_words @@ to_tsquery('place_name', ${buildPrefixQuery(words)})`;
  const firstMatches = sql`
    select * from (
      select * from places where not is_hidden
      order by ${buildPlaceOrder(position)} limit ${sql.lit(SCANNED_PLACE_COUNT)}
    ) as scanned where ${matchesWords}`;
  const places = await loadFirstPlaces(connection, firstMatches, position);
  if (places.length === RESULT_COUNT) return places;

  // "offset 0" keeps the planner from walking the whole ordered index for a rare word.
  const allMatches = sql`select * from (select * from places where not is_hidden and ${matchesWords} offset 0) as matches`;
  return loadFirstPlaces(connection, allMatches, position);
}

async function findPlaces(connection: Connection, text: string, position: Position | null): Promise<Place[]> {
  if (text === '')
    return loadFirstPlaces(connection, sql`select * from places where not is_hidden`, position);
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
