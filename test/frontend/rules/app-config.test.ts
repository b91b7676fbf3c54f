import createAppConfig from '@platazo/frontend/app.config';

function evaluateConfig(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'production',
    PLATAZO_API_URL: 'https://platazo.test',
    ...variables,
  });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  undefined,
  '',
  'platazo.test',
  'localhost:4000',
  'https://platazo.test/api',
  'https://user:secret@platazo.test',
])('rejects PLATAZO_API_URL=%s', (apiUrl) => {
  expect(() => evaluateConfig({ NODE_ENV: 'development', PLATAZO_API_URL: apiUrl })).toThrow(
    'PLATAZO_API_URL',
  );
});

test('a release build rejects HTTP', () => {
  expect(() => evaluateConfig({ PLATAZO_API_URL: 'http://platazo.test' })).toThrow('must use HTTPS');
});

test('a development build accepts HTTP and claims no web links', () => {
  expect(
    evaluateConfig({ NODE_ENV: 'development', PLATAZO_API_URL: 'http://192.0.2.1:4000/' }),
  ).toMatchObject({
    extra: { apiUrl: 'http://192.0.2.1:4000' },
    ios: { associatedDomains: undefined },
    android: { intentFilters: undefined },
  });
});

test("an HTTPS build claims the server's share links", () => {
  expect(evaluateConfig({})).toMatchObject({
    ios: { associatedDomains: ['applinks:platazo.test'] },
    android: { intentFilters: [{ autoVerify: true, data: [{ host: 'platazo.test', pathPrefix: '/s/' }] }] },
  });
});

test('rejects a secret Mapbox token', () => {
  expect(() => evaluateConfig({ PLATAZO_MAPBOX_TOKEN: 'sk.test' })).toThrow('must be a public token');
});
