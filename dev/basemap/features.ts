import type { Feature, Geometry } from 'geojson';

/** `avenue`, `road` and `street` are in descending order of width. */
export const GEOMETRY_TYPE_BY_KIND = {
  park: 'Polygon',
  water: 'Polygon',
  river: 'LineString',
  avenue: 'LineString',
  road: 'LineString',
  street: 'LineString',
  district: 'Point',
  neighbourhood: 'Point',
} as const;

export type FeatureKind = keyof typeof GEOMETRY_TYPE_BY_KIND;

export function createFeature(kind: FeatureKind, geometry: Geometry, name = ''): Feature {
  return { type: 'Feature', geometry, properties: { kind, name } };
}
