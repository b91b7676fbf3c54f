import { randomUUID } from 'node:crypto';
import { LIMITS, type NewPlace, type Place, type Position } from '@platazo/contract';
import { sql } from 'kysely';
import { runTransaction, type Database, type Transaction } from '../../db/connection';
import { PLACE_JSON, selectVisiblePlace } from '../../db/places';
import type { Row } from '../../db/tables';
import { lockActiveUser } from '../../db/users';
import { ApiError, requireFound } from '../../errors';
import { BASE_GRID } from '../../geo/grid';
import { isSimilarPlaceName, parsePlaceName } from './names';
import { findCity, getLocalName } from './reverse-geocoding';

const MAX_ADJACENT_PLACES = 200;
const MAX_SUGGESTED_PLACES = 5;

/** Serializes the transactions that add places within the similar-place radius of each other. */
export async function lockNearbyCells(transaction: Transaction, positions: Position[]): Promise<void> {
  const cellIds = positions
    .flatMap((position) => BASE_GRID.listCellsInCircle(position, LIMITS.similarPlaceRadiusKm))
    .map((cell) => cell.id);
  await sql`
    select pg_advisory_xact_lock(hashtext('new_place'), cell) from unnest(${cellIds}::integer[]) as cell
    order by cell`.execute(transaction);
}

/** Returns the places within the similar-place radius, hidden ones included, nearest first. */
export async function listAdjacentPlaces(transaction: Transaction, { lat, lng }: Position) {
  const radiusKm = LIMITS.similarPlaceRadiusKm;
  const { rows } = await sql<{ place: Place; is_hidden: boolean }>`
    select ${PLACE_JSON} as place, is_hidden from places
    where build_earth_point(lat, lng) <@ cube_enlarge(build_earth_point(${lat}, ${lng}), ${radiusKm}, 3)
      and distance_km(lat, lng, ${lat}, ${lng}) <= ${radiusKm}
    order by distance_km(lat, lng, ${lat}, ${lng}), id limit ${MAX_ADJACENT_PLACES}`.execute(transaction);
  return rows;
}

/** Inserts a place with its derived columns. Returns undefined when its id or `external_ref` is taken. */
export async function insertPlace(
  transaction: Transaction,
  newPlace: NewPlace,
  origin: Pick<Row<'places'>, 'created_by'> | Pick<Row<'places'>, 'external_ref'>,
): Promise<Place | undefined> {
  const city = await findCity(transaction, newPlace);
  const row = await transaction
    .insertInto('places')
    .values({
      ...origin,
      id: newPlace.id,
      name: newPlace.name,
      lat: newPlace.lat,
      lng: newPlace.lng,
      cell: BASE_GRID.getCellId(newPlace),
      address: newPlace.address ?? '',
      postal_code: newPlace.postalCode?.toUpperCase() ?? '',
      city: newPlace.city || (city ? getLocalName(city) : ''),
      country: city?.country,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(PLACE_JSON.as('place'))
    .executeTakeFirst();
  return row?.place;
}

async function assertNoSimilarPlace(transaction: Transaction, newPlace: NewPlace): Promise<void> {
  const name = parsePlaceName(newPlace.name);
  const places = (await listAdjacentPlaces(transaction, newPlace))
    .filter((row) => !row.is_hidden && isSimilarPlaceName(name, parsePlaceName(row.place.name)))
    .map((row) => row.place)
    .slice(0, MAX_SUGGESTED_PLACES);
  if (places.length > 0) throw new ApiError('similar_place', { places });
}

/** Adds a member's place. Repeating an `id` changes nothing and returns the place. */
export function createPlace(db: Database, userId: string, newPlace: NewPlace): Promise<Place> {
  const id = newPlace.id ?? randomUUID();
  return runTransaction(db, async (transaction) => {
    await lockActiveUser(transaction, userId);
    const existing = await transaction
      .selectFrom('places')
      .select('created_by')
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing) {
      if (existing.created_by !== userId) throw new ApiError('id_conflict');
      const { rows } = await selectVisiblePlace(id).execute(transaction);
      return requireFound(rows[0], 'place_not_found').place;
    }

    await lockNearbyCells(transaction, [newPlace]);
    if (!newPlace.confirmNew) await assertNoSimilarPlace(transaction, newPlace);
    return requireFound(
      await insertPlace(transaction, { ...newPlace, id }, { created_by: userId }),
      'id_conflict',
    );
  });
}
