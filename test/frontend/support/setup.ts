import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { resetLocation } from './native/location';
import { keychain } from './native/secure-store';
import { nativeNetInfo, setConnected } from './native/system';
import { fixtures } from './fixtures';

// Mocks that the libraries publish. The preset also loads Expo's own, such as an in-memory file system.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@rnmapbox/maps', () => require('./native/mapbox'));
jest.mock('expo-image-manipulator', () => require('./native/image-manipulator'));
jest.mock('expo-location/build/ExpoLocation', () => require('./native/location'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./native/secure-store'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./native/networking'));
jest.mock('expo-camera', () => require('./native/camera'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));

// A build embeds the evaluated app config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    get expoConfig() {
      return require('@platazo/frontend/app.config')();
    },
  },
}));
process.env.PLATAZO_API_URL = fixtures.apiUrl;
process.env.PLATAZO_MAPBOX_TOKEN = '';

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

Object.assign(NativeModules.RNCNetInfo, nativeNetInfo);
for (const eventSource of [AppState, Linking]) {
  jest
    .mocked(eventSource.addEventListener)
    .mockImplementation((name: string, listener: any) => DeviceEventEmitter.addListener(name, listener));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  keychain.clear();
  resetLocation(fixtures.position);
  setConnected(true);
  await AsyncStorage.clear();
});
