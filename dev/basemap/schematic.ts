import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Feature } from 'geojson';
import { createFeature, GEOMETRY_TYPE_BY_KIND, type FeatureKind } from './features';
import { generateStreets } from './street-grid';

interface Landmark {
  kind: FeatureKind;
  name: string;
  /** Approximate positions, as `lat lng;lat lng`. */
  coordinates: string;
}

const MADRID = { lat: 40.421, lng: -3.697 };
const BARCELONA = { lat: 41.392, lng: 2.165 };

function convertLandmark({ kind, name, coordinates }: Landmark): Feature {
  const positions = coordinates.split(';').map((position) => position.split(' ').map(Number).reverse());
  const type = GEOMETRY_TYPE_BY_KIND[kind];
  if (type === 'Point') return createFeature(kind, { type, coordinates: positions.flat() }, name);
  if (type === 'LineString') return createFeature(kind, { type, coordinates: positions }, name);
  return createFeature(kind, { type, coordinates: [[...positions, ...positions.slice(0, 1)]] }, name);
}

/** A sketch of the sample data's two cities: their main avenues, parks and water over invented streets. */
export async function buildSchematicFeatures(): Promise<Feature[]> {
  const landmarks = parse<Landmark>(await readFile(new URL('landmarks.csv', import.meta.url)), {
    columns: true,
  });
  return [
    ...generateStreets(MADRID, 10_000),
    ...generateStreets(BARCELONA, 4500),
    ...landmarks.map(convertLandmark),
  ];
}
