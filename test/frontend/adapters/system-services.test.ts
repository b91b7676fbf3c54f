import { systemServices } from '@platazo/frontend/src/adapters/system-services';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  createNetworkState,
  nativeNetInfo,
  returnToForeground,
  setConnected,
} from '../support/native/system';

test("opens directions in the platform's maps app", async () => {
  await systemServices.openDirections({ lat: 40.4, lng: -3.7, name: 'Café & Té (Sol)' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=40.4,-3.7',
      android: 'geo:0,0?q=40.4,-3.7(Caf%C3%A9%20%26%20T%C3%A9%20Sol)',
    }),
  );
});

describe('subscribeToNetwork', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(() => {
    unsubscribe = systemServices.subscribeToNetwork(listener);
  });
  afterEach(() => unsubscribe());

  test.each([
    { isConnected: true, isOnline: true },
    { isConnected: false, isOnline: false },
    { isConnected: null, isOnline: true },
  ])('reports isConnected=$isConnected as isOnline=$isOnline', ({ isConnected, isOnline }) => {
    setConnected(isConnected);
    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  test('detects a reconnection that happened in the background', async () => {
    setConnected(false);
    nativeNetInfo.getCurrentState.mockResolvedValue(createNetworkState(true));
    returnToForeground();
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();
    setConnected(false);
    expect(listener).not.toHaveBeenCalledWith(false);
  });
});
