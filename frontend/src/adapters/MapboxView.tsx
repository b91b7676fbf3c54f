import Mapbox, { Camera, MapView, MarkerView, type MapState } from '@rnmapbox/maps';
import once from 'lodash/once';
import { use, useEffect, useRef, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { MapCamera, MapRegion, MapViewProps } from '../device';

const CAMERA_ANIMATION_MS = 450;
const CAMERA_DEBOUNCE_MS = 200;

const convertToCameraStop = ({ center, zoom }: MapCamera) => ({
  centerCoordinate: [center.lng, center.lat],
  zoomLevel: zoom,
});

function convertToRegion({ properties: { center, zoom, bounds } }: MapState): MapRegion {
  const [lng = 0, lat = 0] = center;
  const [west = 0, south = 0] = bounds.sw;
  const [east = 0, north = 0] = bounds.ne;
  return { center: { lat, lng }, zoom, bounds: { south, west, north, east } };
}

function MapboxView({ camera, markers, isStatic, onLoad, onRegionChange }: MapViewProps) {
  const cameraRef = useRef<Camera>(null);
  const regionTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasLoaded = useRef(false);
  const [initialCamera] = useState(camera);

  useEffect(() => () => clearTimeout(regionTimer.current), []);

  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current?.setCamera({
      ...convertToCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [camera, initialCamera]);

  function handleLoad() {
    hasLoaded.current = true;
    onLoad();
  }

  function reportRegion(state: MapState) {
    clearTimeout(regionTimer.current);
    onRegionChange?.(convertToRegion(state));
  }

  // The idle event waits for every tile, so on a weak connection it comes long after the movement.
  function scheduleRegionReport(state: MapState) {
    // Earlier events can describe the style's default camera.
    if (!hasLoaded.current) return;
    clearTimeout(regionTimer.current);
    regionTimer.current = setTimeout(() => reportRegion(state), CAMERA_DEBOUNCE_MS);
  }

  // The logo and the attribution button stay: Mapbox's terms require both.
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={Mapbox.StyleURL.Dark}
      projection="mercator"
      // A TextureView, because Android cannot clip a SurfaceView to rounded corners or animate it with its page.
      surfaceView={false}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      requestDisallowInterceptTouchEvent={!isStatic}
      onDidFinishLoadingMap={handleLoad}
      onCameraChanged={scheduleRegionReport}
      onMapIdle={reportRegion}
    >
      <Camera ref={cameraRef} defaultSettings={convertToCameraStop(initialCamera)} />
      {markers.map((marker) => (
        <MarkerView
          key={marker.id}
          allowOverlap
          coordinate={[marker.lng, marker.lat]}
          isSelected={marker.isOnTop}
        >
          {marker.element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Returns a map that suspends until the token is set, because Android crashes on a map without one. */
export function createMapboxView(accessToken: string): ComponentType<MapViewProps> {
  // Deferred to the first map, because on Android setTelemetryEnabled builds a map view and would delay startup.
  const initializeMapbox = once(() =>
    Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false)),
  );
  return function InitializedMapboxView(props) {
    use(initializeMapbox());
    return <MapboxView {...props} />;
  };
}
