import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import frontendPackage from '@platazo/frontend/package.json';
import configPlugins from 'expo/config-plugins';
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo-cli';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this one, with a build phase that removes it from release builds.
const DEBUG_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

async function readLocalizedTexts(iosDirectory: string, language: string): Promise<Record<string, string>> {
  const content = await readFile(
    path.join(iosDirectory, `Platazo/Supporting/${language}.lproj/InfoPlist.strings`),
    'utf8',
  );
  return Object.fromEntries([...content.matchAll(/(\w+)"? = "(.+)";/g)].map(([, key, text]) => [key, text]));
}

async function checkIosPermissions(iosDirectory: string): Promise<void> {
  const infoPlist = await readFile(path.join(iosDirectory, 'Platazo/Info.plist'), 'utf8');
  const permissions = infoPlist.match(/\w+UsageDescription/g)?.filter((key) => key !== DEBUG_IOS_PERMISSION);
  assert.deepEqual(permissions?.sort(), EXPECTED_IOS_PERMISSIONS);

  const english = await readLocalizedTexts(iosDirectory, 'en');
  const spanish = await readLocalizedTexts(iosDirectory, 'es');
  for (const key of EXPECTED_IOS_PERMISSIONS) {
    assert.ok(
      english[key] && spanish[key] && english[key] !== spanish[key],
      `${key} needs an English and a Spanish text in frontend/locales.`,
    );
  }
  console.log(`ios permissions: ${permissions?.join(', ')}`);
}

async function checkAndroidPermissions(androidDirectory: string): Promise<void> {
  // Gradle merges the libraries' manifests into the app's.
  const libraryManifestPaths = Object.keys(frontendPackage.dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifestPaths = [
    path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
    ...libraryManifestPaths,
  ];
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => configPlugins.XML.readXMLAsync({ path: manifestPath })),
  );
  const elements = manifests.flatMap(({ manifest }: any) => manifest['uses-permission'] ?? []);

  const getName = (element: any): string => element.$['android:name'].replace('android.permission.', '');
  const removedNames = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
  const permissions = [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android permissions: ${permissions.join(', ')}`);
}

/** Generates the native projects in a copy of the app, because prebuild writes into its project. */
export async function checkPermissions(projectDirectory: string): Promise<void> {
  for (const name of ['package.json', 'app.config.js', 'assets', 'locales'])
    await cp(path.join(FRONTEND_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);

  await checkIosPermissions(path.join(projectDirectory, 'ios'));
  await checkAndroidPermissions(path.join(projectDirectory, 'android'));
}
