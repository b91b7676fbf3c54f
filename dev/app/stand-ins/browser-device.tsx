import type { DeviceAdapters, LocationFix } from '@platazo/frontend/src/device';
import { readPreviewSettings } from '../settings';
import { MapLibreView } from './MapLibreView';
import { indexedDbPhotoFiles } from './photo-files';
import { showSystemDialog } from './system-dialog';

const TOKEN_KEY = 'session-token';
const CENTRAL_MADRID: LocationFix = { lat: 40.4215, lng: -3.7035, accuracyMeters: 10 };

async function getBrowserFix(): Promise<LocationFix> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

async function downloadFile(fileName: string, href: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Stand-ins for what a browser lacks. */
export const browserDevice: DeviceAdapters = {
  MapView: document.createElement('canvas').getContext('webgl2') ? MapLibreView : null,
  photoFiles: indexedDbPhotoFiles,
  tokenStore: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  location: {
    getAccess: async () => (readPreviewSettings().location === 'denied' ? 'denied' : 'precise'),
    getRecentFix: async () => null,
    getCurrentFix: async () =>
      readPreviewSettings().location === 'madrid' ? CENTRAL_MADRID : getBrowserFix(),
  },
  photoAccess: {
    requestCameraAccess: async () => readPreviewSettings().camera === 'allowed',
    requestLibraryWriteAccess: async () => readPreviewSettings().camera === 'allowed',
    saveToLibrary: (uri) => downloadFile('platazo-photo', uri),
  },
  shareSheet: {
    shareLink: ({ message, url, imageUrl }) =>
      showSystemDialog(
        'System share sheet',
        <>
          <img src={imageUrl} alt="Link preview" />
          <span>{message}</span>
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </>,
      ),
    exportJsonFile: (fileName, json) => downloadFile(fileName, URL.createObjectURL(new Blob([json]))),
  },
  system: {
    openSettings: () =>
      showSystemDialog(
        'System settings',
        'A phone opens its settings here. In the preview, use the switches that show beside the app in a wide window.',
      ),
    openDirections: ({ name, lat, lng }) =>
      showSystemDialog('Maps app', `A phone opens directions to ${name} (${lat}, ${lng}) here.`),
    subscribeToNetwork(listener) {
      const controller = new AbortController();
      const reportState = () => listener(navigator.onLine);
      for (const event of ['online', 'offline'])
        window.addEventListener(event, reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  },
};
