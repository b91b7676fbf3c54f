import { z } from 'zod';
import {
  defineLineField,
  defineOptionalPositionQuery,
  definePage,
  idField,
  idParams,
  latitudeField,
  longitudeField,
  pageQuery,
  positionQuery,
  searchTextField,
} from '../fields';
import { LIMITS } from '../limits';
import { dishSchema, placeSchema } from '../models';
import type { Endpoint, ErrorDefinition } from './definition';

/** A town or a postal code. */
const areaSchema = z.object({
  /** The town's name, in the caller's language where one is known. */
  name: z.string(),
  postalCode: z.string().nullable(),
  /** A state or region abbreviation such as "IL", in countries that have them. */
  regionCode: z.string().nullable(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  /** In the caller's language, because Hermes has no Intl.DisplayNames. */
  countryName: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Area = z.infer<typeof areaSchema>;

export const placeNameField = defineLineField(LIMITS.placeNameLength);

export const newPlaceSchema = z.object({
  id: idField.optional(),
  name: placeNameField,
  lat: latitudeField,
  lng: longitudeField,
  address: defineLineField(LIMITS.addressLength).nullish(),
  postalCode: defineLineField(LIMITS.postalCodeLength).nullish(),
  city: defineLineField(LIMITS.cityLength).nullish(),
  /** Skips the `similar_place` check. */
  confirmNew: z.boolean().optional(),
});
export type NewPlace = z.output<typeof newPlaceSchema>;

const optionalAreaSchema = z.object({ area: areaSchema.nullable() });

export const placeEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places/search',
    summary: 'Finds places, towns and postal codes; empty text gives the nearest places',
    access: 'public',
    query: defineOptionalPositionQuery({ q: searchTextField }),
    response: z.object({
      items: z.array(placeSchema.extend({ distanceKm: z.number().nullable() })),
      areas: z.array(areaSchema),
    }),
  },
  createPlace: {
    method: 'POST',
    path: '/places',
    summary: 'Adds a place, or answers 409 similar_place with details.places',
    access: 'member',
    body: newPlaceSchema,
    response: placeSchema,
  },
  getPlace: {
    method: 'GET',
    path: '/places/:id',
    summary: 'Returns a place',
    access: 'public',
    params: idParams,
    response: placeSchema,
  },
  listPlaceDishes: {
    method: 'GET',
    path: '/places/:id/dishes',
    summary: 'Lists the dishes of a place by score; q keeps those with a matching or near name',
    access: 'public',
    params: idParams,
    query: pageQuery.extend({ q: searchTextField }),
    response: definePage(dishSchema),
  },
  getNearestArea: {
    method: 'GET',
    path: '/areas/nearest',
    summary: 'Names the town at a position',
    access: 'public',
    query: positionQuery,
    response: optionalAreaSchema,
  },
  getBusiestArea: {
    method: 'GET',
    path: '/areas/busiest',
    summary: 'Returns the area with the most reviewed dishes',
    access: 'public',
    response: optionalAreaSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const placeErrors = {
  similar_place: {
    status: 409,
    en: 'There is already a place with a similar name here.',
    es: 'Aquí ya hay un sitio con un nombre parecido.',
  },
} as const satisfies Record<string, ErrorDefinition>;
