const { ios: permissionTexts } = require('./locales/en.json');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#070405';

function readApiUrl() {
  const value = process.env.PLATAZO_API_URL ?? '';
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `PLATAZO_API_URL must be the server's address without a path, such as https://platazo.example; got "${value}".`,
    );
  }
  // Expo CLI sets NODE_ENV when it bundles a release build.
  if (process.env.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(`PLATAZO_API_URL must use HTTPS in a release build; got "${value}".`);
  }
  return url;
}

function readMapboxToken() {
  const token = process.env.PLATAZO_MAPBOX_TOKEN?.trim() ?? '';
  if (token !== '' && !token.startsWith('pk.')) {
    throw new Error(
      'PLATAZO_MAPBOX_TOKEN must be a public token ("pk."), because it is readable in the app.',
    );
  }
  return token;
}

module.exports = () => {
  const apiUrl = readApiUrl();
  const appId = process.env.PLATAZO_APP_ID || 'app.platazo';
  const hasAppLinks = apiUrl.protocol === 'https:';
  return {
    name: 'Platazo',
    slug: 'platazo',
    scheme: 'platazo',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { en: './locales/en.json', es: './locales/es.json' },
    experiments: { reactCompiler: true },
    extra: { apiUrl: apiUrl.origin, mapboxToken: readMapboxToken() },
    ios: {
      bundleIdentifier: appId,
      associatedDomains: hasAppLinks ? [`applinks:${apiUrl.host}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: appId,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
      intentFilters: hasAppLinks
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: '/s/' }],
            },
          ]
        : undefined,
      // The system picker needs no read permission, and Google Play rejects apps that hold one needlessly.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_MEDIA_AUDIO',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      '@rnmapbox/maps',
      'expo-font',
      'expo-image',
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  };
};
