import type { Place } from '@platazo/contract';
import { sql } from 'kysely';

/** The contract's `Place`, built from the row of `places`. */
export const PLACE_JSON = sql<Place>`json_build_object(
  'id', places.id, 'name', places.name, 'lat', places.lat, 'lng', places.lng, 'address', places.address,
  'postalCode', places.postal_code, 'city', places.city, 'country', places.country, 'dishCount', places.dish_count)`;

/** Selects the place with this id, or the one that it was merged into. */
export function selectVisiblePlace(placeId: string) {
  return sql<{ place: Place }>`
    select ${PLACE_JSON} as place from places where id = (select resolve_place_id(${placeId})) and not is_hidden`;
}
