// The events that the operating system sends to the app.
import { DeviceEventEmitter } from 'react-native';

/** Stands in for the native module of NetInfo. */
export const nativeNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(async () => createNetworkState(true)),
};

export function createNetworkState(isConnected: boolean | null) {
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: null };
}

export function setConnected(isConnected: boolean | null): void {
  nativeNetInfo.getCurrentState.mockResolvedValue(createNetworkState(isConnected));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', createNetworkState(isConnected));
}

export const returnToForeground = () => DeviceEventEmitter.emit('change', 'active');

export const openLink = (url: string) => DeviceEventEmitter.emit('url', { url });

export const pressHardwareBack = () => DeviceEventEmitter.emit('hardwareBackPress');
