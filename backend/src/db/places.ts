import type { Place } from '@platazo/contract';
import { sql } from 'kysely';

/** The contract's `Place`, built from the row of `places`. */
export const PLACE_JSON = sql<Place>`json_build_object(
  'id', places.id, 'name', places.name, 'lat', places.lat, 'lng', places.lng, 'address', places.address,
  'postalCode', places.postal_code, 'city', places.city, 'country', places.country, 'dishCount', places.dish_count)`;
