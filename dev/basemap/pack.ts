import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Feature, FeatureCollection, MultiPolygon, Point } from 'geojson';
import meanBy from 'lodash/meanBy.js';
import { createFeature, GEOMETRY_TYPE_BY_KIND, type FeatureKind } from './features';

export const PACK_ATTRIBUTION = '© OpenStreetMap contributors, Geochicas, Ayuntamiento de Madrid';

const KIND_BY_FILE_NAME: Record<string, FeatureKind> = {
  'streets-named-after-people': 'street',
  'streets-centre': 'street',
  parks: 'park',
  water: 'river',
  districts: 'district',
  neighbourhoods: 'neighbourhood',
};

const KIND_BY_STREET_CLASS: Record<string, FeatureKind> = {
  motorway: 'avenue',
  primary: 'avenue',
  secondary: 'road',
  tertiary: 'road',
};

function getLabelPoint({ coordinates }: MultiPolygon): Point {
  const vertices = coordinates.flat(2);
  return { type: 'Point', coordinates: [0, 1].map((axis) => meanBy(vertices, (vertex) => vertex[axis])) };
}

function convertFeature({ geometry, properties }: Feature, fileKind: FeatureKind): Feature {
  const kind = KIND_BY_STREET_CLASS[properties?.class] ?? fileKind;
  const isAreaLabel = GEOMETRY_TYPE_BY_KIND[kind] === 'Point' && geometry.type === 'MultiPolygon';
  return createFeature(kind, isAreaLabel ? getLabelPoint(geometry) : geometry, properties?.name ?? '');
}

export async function readPackFeatures(basemapDirectory: string): Promise<Feature[]> {
  const featuresByFile = Object.entries(KIND_BY_FILE_NAME).map(async ([fileName, kind]) => {
    const content = await readFile(path.join(basemapDirectory, `${fileName}.geojson.gz`));
    const { features }: FeatureCollection = JSON.parse(gunzipSync(content).toString());
    return features.map((feature) => convertFeature(feature, kind));
  });
  return (await Promise.all(featuresByFile)).flat();
}
