import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { AppRoot } from './app/AppRoot';
import { deviceLocation } from './src/adapters/device-location';
import { devicePhotoAccess } from './src/adapters/device-photo-access';
import { documentPhotoFiles } from './src/adapters/document-photo-files';
import { createMapboxView } from './src/adapters/MapboxView';
import { secureTokenStore } from './src/adapters/secure-token-store';
import { systemServices } from './src/adapters/system-services';
import { systemShareSheet } from './src/adapters/system-share-sheet';
import type { DeviceAdapters } from './src/device';

// app.config.js validates these at build time.
const { apiUrl, mapboxToken } = Constants.expoConfig?.extra as { apiUrl: string; mapboxToken: string };

const device: DeviceAdapters = {
  tokenStore: secureTokenStore,
  location: deviceLocation,
  photoFiles: documentPhotoFiles,
  photoAccess: devicePhotoAccess,
  shareSheet: systemShareSheet,
  system: systemServices,
  MapView: mapboxToken ? createMapboxView(mapboxToken) : null,
};

registerRootComponent(() => createElement(AppRoot, { apiUrl, device }));
