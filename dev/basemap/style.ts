import type { FeatureKind } from './features';

const SOURCE_ID = 'basemap';
const LAND_COLOR = '#141010';
const WATER_COLOR = '#16303f';

function selectFeatures(kind: FeatureKind, type: 'fill' | 'line' | 'symbol') {
  return { id: `${kind}-${type}`, type, source: SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

function createFillLayer(kind: FeatureKind, color: string) {
  return { ...selectFeatures(kind, 'fill'), paint: { 'fill-color': color } };
}

function createLineLayer(kind: FeatureKind, color: string, widthAtZoom11: number, widthAtZoom17: number) {
  return {
    ...selectFeatures(kind, 'line'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, widthAtZoom11, 17, widthAtZoom17],
    },
  };
}

function createLabelLayer(
  kind: FeatureKind,
  color: string,
  zoomRange: { minzoom: number; maxzoom?: number },
  layout: object = {},
) {
  return {
    ...selectFeatures(kind, 'symbol'),
    ...zoomRange,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], 'text-size': 12, ...layout },
    paint: { 'text-color': color, 'text-halo-color': LAND_COLOR, 'text-halo-width': 1.5 },
  };
}

/** The style has no `glyphs` address, so MapLibre draws labels with the browser's fonts. */
export function buildMapStyle(featuresUrl: string, attribution: string) {
  const lineLabel = { 'symbol-placement': 'line' };
  const areaLabel = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.12, 'text-padding': 10 };
  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: 'geojson', data: featuresUrl, attribution } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': LAND_COLOR } },
      createLineLayer('street', '#332725', 0.35, 9),
      createLineLayer('road', '#3d2e2a', 0.5, 17),
      createFillLayer('park', '#17261b'),
      createFillLayer('water', WATER_COLOR),
      createLineLayer('river', WATER_COLOR, 2.5, 36),
      createLineLayer('avenue', '#523b2e', 1.4, 28),
      createLabelLayer('street', '#8f7d6e', { minzoom: 16 }, lineLabel),
      createLabelLayer('road', '#8f7d6e', { minzoom: 14.5 }, lineLabel),
      createLabelLayer('avenue', '#a99482', { minzoom: 13.5 }, lineLabel),
      createLabelLayer('river', '#6f9bb0', { minzoom: 13 }, lineLabel),
      createLabelLayer('park', '#6f9a7a', { minzoom: 14 }, { 'text-padding': 24 }),
      createLabelLayer('neighbourhood', '#a99482', { minzoom: 12.5 }, areaLabel),
      createLabelLayer('district', '#a99482', { minzoom: 9, maxzoom: 12.5 }, areaLabel),
    ],
  };
}
