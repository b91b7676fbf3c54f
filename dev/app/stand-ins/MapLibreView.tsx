import type { MapMarker, MapViewProps } from '@platazo/frontend/src/device';
import { Map as MapLibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { readPreviewSettings } from '../settings';

const BASEMAP_URL = `${readPreviewSettings().apiUrl}/dev/map`;
setWorkerUrl(`${BASEMAP_URL}/maplibre-gl-worker.mjs`);

function MapLibreMarker({
  map,
  marker: { lat, lng, element, isOnTop },
}: {
  map: MapLibreMap;
  marker: MapMarker;
}) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));

  useEffect(() => {
    marker.setLngLat([lng, lat]).addTo(map);
    // MapLibre makes every marker a button, but the app's own element already is one.
    for (const attribute of ['role', 'aria-label']) marker.getElement().removeAttribute(attribute);
    return () => void marker.remove();
  }, [lat, lng, map, marker]);

  useEffect(() => marker.getElement().style.setProperty('z-index', isOnTop ? '1' : '0'), [isOnTop, marker]);

  return createPortal(element, marker.getElement());
}

/** Stands in for the native Mapbox view, with a basemap from the dev server. */
export function MapLibreView({ camera, markers, isStatic, onLoad, onRegionChange }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportRegion = useEffectEvent((source: MapLibreMap) => {
    // A page under another one has no size in a browser.
    if (source.getContainer().clientWidth === 0) return;
    const { lat, lng } = source.getCenter();
    const [[west, south], [east, north]] = source.getBounds().toArray();
    onRegionChange?.({ center: { lat, lng }, zoom: source.getZoom(), bounds: { south, west, north, east } });
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new MapLibreMap({
      container,
      style: `${BASEMAP_URL}/style.json`,
      ...camera,
      interactive: !isStatic,
      dragRotate: false,
      attributionControl: { compact: false },
    });
    // The basemap comes from the dev server, so it is expected to fail offline.
    newMap.on('error', ({ error }) => console.warn(error.message));
    newMap.on('moveend', () => reportRegion(newMap));
    newMap.once('style.load', () => {
      setMap(newMap);
      onLoad();
      reportRegion(newMap);
    });
    return newMap;
  });

  useEffect(() => {
    // Offline, neither the basemap nor MapLibre's worker can load from the dev server.
    if (!navigator.onLine) return;
    const createdMap = containerRef.current && createMap(containerRef.current);
    return () => createdMap?.remove();
  }, []);

  useEffect(() => void map?.easeTo(camera), [camera, map]);

  return (
    <div ref={containerRef} className="preview-map">
      {map && markers.map((marker) => <MapLibreMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
