import { createReadStream, existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PUBLIC_ROUTE_OPTIONS } from '@platazo/backend/http/access';
import type { FastifyInstance } from 'fastify';
import once from 'lodash/once.js';
import { PACK_ATTRIBUTION, readPackFeatures } from '../basemap/pack';
import { buildSchematicFeatures } from '../basemap/schematic';
import { buildMapStyle } from '../basemap/style';

const FEATURES_PATH = '/dev/map/features.geojson';
const WORKER_FILE_PATH = createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl-worker.mjs');

/** Serves everything that the browser preview's map loads, so that it needs no network. */
export function registerMapRoutes(app: FastifyInstance, publicUrl: string, packDirectory?: string): void {
  const basemapDirectory = packDirectory && path.join(packDirectory, 'basemap');
  const hasPackBasemap = basemapDirectory !== undefined && existsSync(basemapDirectory);
  const loadGeoJson = once(async () => {
    const features = await (hasPackBasemap ? readPackFeatures(basemapDirectory) : buildSchematicFeatures());
    return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  });

  app.get('/dev/map/style.json', PUBLIC_ROUTE_OPTIONS, async () =>
    buildMapStyle(publicUrl + FEATURES_PATH, hasPackBasemap ? PACK_ATTRIBUTION : ''),
  );
  app.get(FEATURES_PATH, PUBLIC_ROUTE_OPTIONS, async (_request, reply) => {
    const geoJson = await loadGeoJson();
    return reply.type('application/geo+json').send(geoJson);
  });
  app.get('/dev/map/maplibre-gl-worker.mjs', PUBLIC_ROUTE_OPTIONS, (_request, reply) =>
    reply.type('text/javascript').send(createReadStream(WORKER_FILE_PATH)),
  );
}
