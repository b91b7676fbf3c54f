import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

describe('with app link settings', () => {
  const appLinks = {
    appleAppId: 'TEAM123456.test.platazo',
    androidPackage: 'test.platazo',
    androidCertificateFingerprints: ['AA:BB'],
  };
  const server = useTestServer({ publicSettings: { appLinks } });

  test('iOS is told to open share links, but not preview images, in the app', async () => {
    const components = [{ '/': '/s/*/preview.jpg', exclude: true }, { '/': '/s/*' }];

    expect(await server.guest.get(APPLE_PATH)).toEqual({
      applinks: { details: [{ appIDs: [appLinks.appleAppId], components }] },
    });
  });

  test('Android is given the package and its certificates', async () => {
    expect(await server.guest.get(ANDROID_PATH)).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'test.platazo',
          sha256_cert_fingerprints: ['AA:BB'],
        },
      },
    ]);
  });
});

describe('without app link settings', () => {
  const server = useTestServer();

  test.each([APPLE_PATH, ANDROID_PATH])('%s is not found', async (path) => {
    expect((await server.guest.send('GET', path)).status).toBe(404);
  });
});
