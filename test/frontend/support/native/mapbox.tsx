// Stands in for @rnmapbox/maps. Tests fire the native events on the view with testID "native-map".
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const setCamera = jest.fn();

export function MapView(props: object) {
  return <View testID="native-map" {...props} />;
}

export function Camera({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ setCamera }));
  return <View testID="native-camera" {...props} />;
}

export function MarkerView(props: object) {
  return <View testID="native-marker" {...props} />;
}

/** The payload of camera events. Mapbox puts the longitude first. */
export function createMapState({ lat, lng }: { lat: number; lng: number }, halfSpan = 0.01) {
  const bounds = { sw: [lng - halfSpan, lat - halfSpan], ne: [lng + halfSpan, lat + halfSpan] };
  return { properties: { center: [lng, lat], zoom: 14, bounds }, gestures: { isGestureActive: false } };
}

export default {
  StyleURL: { Dark: 'mapbox://styles/mapbox/dark-v10' },
  setAccessToken: jest.fn(async (token: string) => token),
  setTelemetryEnabled: jest.fn(),
};
