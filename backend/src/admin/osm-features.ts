import { hash } from 'node:crypto';
import { newPlaceSchema, type NewPlace, type Position } from '@platazo/contract';
import { z } from 'zod';
import { InvalidRowError, validateRow } from './row-validation';

const FOOD_TAGS = {
  amenity: ['bar', 'biergarten', 'cafe', 'fast_food', 'food_court', 'ice_cream', 'pub', 'restaurant'],
  shop: ['bakery', 'chocolate', 'coffee', 'confectionery', 'deli', 'ice_cream', 'pastry', 'tea'],
};

const OSM_TYPES: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

const pointSchema = z.tuple([z.number(), z.number()], z.unknown());
const lineSchema = z.array(pointSchema).min(1);
const polygonSchema = z.tuple([lineSchema], lineSchema);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: pointSchema }),
  // Some exporters write the outline of a building as a line.
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.tuple([polygonSchema], polygonSchema) }),
]);
type Geometry = z.infer<typeof geometrySchema>;

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: geometrySchema,
});
type Feature = z.infer<typeof featureSchema>;

export interface OsmPlace extends NewPlace {
  externalRef: string;
}

function getOutline({ type, coordinates }: Geometry) {
  if (type === 'Point') return [coordinates];
  if (type === 'LineString') return coordinates;
  return type === 'Polygon' ? coordinates[0] : coordinates[0][0];
}

/** Returns the centre of the bounding box. */
function computeCenter(geometry: Geometry): Position {
  const outline = getOutline(geometry);
  const computeMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lng: computeMidpoint(outline.map((point) => point[0])),
    lat: computeMidpoint(outline.map((point) => point[1])),
  };
}

/** OpenStreetMap separates several values of one tag with semicolons. */
function listTagValues({ properties }: Feature, key: string): string[] {
  return String(properties[key] ?? '')
    .split(';')
    .map((value) => value.trim())
    .filter(Boolean);
}

function isFoodPlace(feature: Feature): boolean {
  return Object.entries(FOOD_TAGS).some(([key, foodValues]) =>
    listTagValues(feature, key).some((value) => foodValues.includes(value.toLowerCase())),
  );
}

function buildAddress(feature: Feature): string {
  const [street] = listTagValues(feature, 'addr:street');
  return street ? [street, ...listTagValues(feature, 'addr:housenumber')].join(', ') : '';
}

function getPostalCode(feature: Feature): string | undefined {
  const postalCode = feature.properties['addr:postcode'];
  if (typeof postalCode === 'number') {
    throw new InvalidRowError(
      `addr:postcode ${postalCode}: expected a string, because a number drops leading zeros`,
    );
  }
  return listTagValues(feature, 'addr:postcode')[0];
}

/** Overpass writes "node/1" and osmium "n1". A bare number may be a row number, so it identifies nothing. */
function buildExternalRef(feature: Feature, { name, lat, lng }: NewPlace): string {
  const id = String(feature.properties['@id'] ?? feature.id);
  const [, typeInitial = '', number] = /^([nwr])(?:[a-z]+\/)?(\d+)$/.exec(id) ?? [];
  return number
    ? `osm:${OSM_TYPES[typeInitial]}/${number}`
    : `geojson:${hash('sha1', `${name} ${lat} ${lng}`)}`;
}

export function parseOsmFeature(value: unknown): OsmPlace {
  const feature = validateRow(featureSchema, value);
  const { name } = feature.properties;
  if (name === undefined || name === null) throw new InvalidRowError('no name tag');
  if (!isFoodPlace(feature))
    throw new InvalidRowError(`${JSON.stringify(name)} has no amenity or shop tag of a food place`);
  const place = validateRow(newPlaceSchema, {
    name,
    ...computeCenter(feature.geometry),
    address: buildAddress(feature),
    postalCode: getPostalCode(feature),
  });
  return { ...place, externalRef: buildExternalRef(feature, place) };
}
