import { z } from 'zod';
import {
  cuisineField,
  defineIssueMessage,
  definePage,
  defineQueryList,
  defineQueryNumber,
  dietTagField,
  idParams,
  latitudeField,
  longitudeField,
  pageQuery,
  positionQuery,
  queryBooleanField,
  searchTextField,
  verdictField,
} from '../fields';
import { DEFAULT_RADIUS_KM, LIMITS, MAX_RADIUS_KM } from '../limits';
import { dishSchema, photoSchema } from '../models';
import type { Endpoint } from './definition';

export const SEARCH_SORTS = ['best', 'nearest', 'cheapest', 'most_reviewed'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

const MATCH_TYPES = ['whole_name', 'all_words', 'lexicon', 'cuisine', 'corrected'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

/** Shared by Search and Map. */
export const dishFilterQuery = z.object({
  q: searchTextField,
  cuisine: cuisineField.optional(),
  diet: defineQueryList(dietTagField).default([]),
  /** The lowest median verdict. */
  verdict: verdictField.optional(),
  /** The highest median price, in the dish's own currency. */
  maxPrice: defineQueryNumber(z.number().min(0).max(LIMITS.maxPrice)).optional(),
  /** Keeps dishes reviewed by a user whom the viewer follows. */
  followedOnly: queryBooleanField.default(false),
});
export type DishFilters = z.output<typeof dishFilterQuery>;

export const FILTER_NAMES = ['cuisine', 'diet', 'verdict', 'maxPrice', 'followedOnly'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

const circleQuery = positionQuery.extend({
  radius: defineQueryNumber(z.number().min(0.1).max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
});
export type Circle = z.output<typeof circleQuery>;

/** `west` is greater than `east` when the viewport crosses longitude 180. */
const viewportQuery = z
  .object({
    south: defineQueryNumber(latitudeField),
    west: defineQueryNumber(longitudeField),
    north: defineQueryNumber(latitudeField),
    east: defineQueryNumber(longitudeField),
  })
  .refine(
    ({ south, north }) => south <= north,
    defineIssueMessage({
      en: 'The south edge of the map must not be north of its north edge.',
      es: 'El borde sur del mapa no puede quedar al norte de su borde norte.',
    }),
  );
export type Viewport = z.output<typeof viewportQuery>;

const dishSearchQuery = z.object({
  ...dishFilterQuery.shape,
  ...circleQuery.shape,
  ...pageQuery.shape,
  sort: z.enum(SEARCH_SORTS).default('best'),
});
export type DishSearchQuery = z.output<typeof dishSearchQuery>;

const dishMatchSchema = dishSchema.extend({
  distanceKm: z.number(),
  /** Null when the search has no text, or only a diet phrase. */
  matchType: z.enum(MATCH_TYPES).nullable(),
});
export type DishMatch = z.infer<typeof dishMatchSchema>;

const mapPinSchema = z.object({
  placeId: z.string(),
  placeName: z.string(),
  /** Where to draw the pin. At street level, pins that would overlap are moved apart. */
  lat: z.number(),
  lng: z.number(),
  /** Cover of the best matching dish. */
  photoUrl: z.string().nullable(),
  photoThumbhash: z.string().nullable(),
});
export type MapPin = z.infer<typeof mapPinSchema>;

const mapClusterSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeCount: z.number(),
});
export type MapCluster = z.infer<typeof mapClusterSchema>;

export const searchEndpoints = {
  searchDishes: {
    method: 'GET',
    path: '/dishes/search',
    summary: 'Finds dishes near a position',
    access: 'public',
    query: dishSearchQuery,
    response: definePage(dishMatchSchema).extend({
      /** The corrected text, when results come from a spelling correction. */
      correctedText: z.string().nullable(),
      /** Lexicon terms that matched results, such as "tarta de queso" for "cheesecake". */
      translatedTerms: z.array(z.string()),
      /** Diet filters read from the text, such as "sin gluten". */
      dietFromText: z.array(dietTagField),
    }),
  },
  explainEmptySearch: {
    method: 'GET',
    path: '/dishes/search/alternatives',
    summary: 'Tells what would give an empty search results',
    access: 'public',
    query: z.object({ ...dishFilterQuery.shape, ...circleQuery.shape }),
    response: z.object({
      /** The nearest match within 100 km, with every filter kept. Null when it is inside the radius. */
      nearestMatch: dishMatchSchema.nullable(),
      /** Filters whose removal alone gives results. */
      blockingFilters: z.array(z.enum(FILTER_NAMES)),
    }),
  },
  listNearbyCuisines: {
    method: 'GET',
    path: '/cuisines/nearby',
    summary: 'Lists the cuisines served near a position, each with a photo',
    access: 'public',
    query: circleQuery,
    response: z.object({ items: z.array(photoSchema.extend({ cuisine: cuisineField })) }),
  },
  listSimilarDishes: {
    method: 'GET',
    path: '/dishes/:id/similar',
    summary: 'Lists the same dish at other places nearby',
    access: 'public',
    params: idParams,
    response: z.object({ items: z.array(dishMatchSchema) }),
  },
  getMapMarkers: {
    method: 'GET',
    path: '/map/markers',
    summary: 'Returns the pins and clusters of a viewport',
    access: 'public',
    query: viewportQuery.safeExtend(dishFilterQuery.shape),
    response: z.object({ pins: z.array(mapPinSchema), clusters: z.array(mapClusterSchema) }),
  },
  listMapDishes: {
    method: 'GET',
    path: '/map/dishes',
    summary: 'Lists the matching dishes of a viewport by score',
    access: 'public',
    query: viewportQuery.safeExtend({ ...dishFilterQuery.shape, ...pageQuery.shape }),
    response: definePage(dishSchema),
  },
  listPinDishes: {
    method: 'GET',
    path: '/map/places/:id/dishes',
    summary: 'Lists the top matching dishes of one place',
    access: 'public',
    params: idParams,
    query: dishFilterQuery,
    response: z.object({ items: z.array(dishSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
