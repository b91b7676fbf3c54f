import { createMapboxView } from '@platazo/frontend/src/adapters/MapboxView';
import type { MapViewProps } from '@platazo/frontend/src/device';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Suspense, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Mapbox, { createMapState, setCamera } from '../support/native/mapbox';

const props = {
  camera: { center: { lat: 40, lng: -3 }, zoom: 14 },
  markers: [{ id: 'place', lat: 41, lng: -4, element: <View /> }],
  onLoad: jest.fn(),
  onRegionChange: jest.fn(),
};

function MapFrame({ children }: PropsWithChildren) {
  return (
    <View>
      <Suspense>{children}</Suspense>
    </View>
  );
}

/** Returns the function that updates the map's props. */
async function renderMap() {
  const MapView = createMapboxView('pk.test');
  await renderAsync(<MapView {...props} />, { wrapper: MapFrame });
  return (changes: Partial<MapViewProps>) => screen.rerenderAsync(<MapView {...props} {...changes} />);
}

const fireMapEvent = (name: string, state?: object) =>
  fireEvent(screen.getByTestId('native-map'), name, state);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('creates no native map and leaves telemetry alone until the token is set', async () => {
  let confirmToken: (token: string) => void;
  Mapbox.setAccessToken.mockReturnValueOnce(new Promise((resolve) => (confirmToken = resolve)));
  await renderMap();
  expect(screen.queryByTestId('native-map')).toBeNull();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();

  await act(async () => confirmToken('pk.test'));
  expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('passes coordinates with the longitude first', async () => {
  await renderMap();
  expect(screen.getByTestId('native-camera')).toHaveProp('defaultSettings', {
    centerCoordinate: [-3, 40],
    zoomLevel: 14,
  });
  expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', [-4, 41]);
});

test('moves only when the camera is a new object', async () => {
  const updateProps = await renderMap();
  await updateProps({ markers: [] });
  expect(setCamera).not.toHaveBeenCalled();

  await updateProps({ camera: { ...props.camera } });
  expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ centerCoordinate: [-3, 40] }));
});

test('reports the region when the map is idle', async () => {
  await renderMap();
  fireMapEvent('mapIdle', createMapState({ lat: 40, lng: -3 }, 1));
  expect(props.onRegionChange).toHaveBeenCalledWith({
    ...props.camera,
    bounds: { south: 39, west: -4, north: 41, east: -2 },
  });
});

test('reports the end of a movement while tiles are still loading', async () => {
  await renderMap();
  fireMapEvent('didFinishLoadingMap');
  fireMapEvent('cameraChanged', createMapState({ lat: 41, lng: -3 }));
  fireMapEvent('cameraChanged', createMapState({ lat: 42, lng: -3 }));
  jest.runOnlyPendingTimers();
  expect(props.onRegionChange.mock.calls).toMatchObject([[{ center: { lat: 42, lng: -3 } }]]);
});

test('ignores camera events before the map has loaded', async () => {
  await renderMap();
  fireMapEvent('cameraChanged', createMapState({ lat: 0, lng: 0 }));
  jest.runOnlyPendingTimers();
  expect(props.onRegionChange).not.toHaveBeenCalled();
});
