import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { resolveBackendPath } from '@platazo/backend/paths';
import { parseSettings } from '@platazo/backend/settings';
import { expect, test } from 'vitest';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://platazo:password@db.example.test/platazo',
  PUBLIC_URL: 'https://platazo.example.test',
  CONTACT_EMAIL: 'hola@example.test',
  SMTP_URL: 'smtp://mail.example.test:587',
  PHOTO_DIRECTORY: '/var/lib/platazo',
};

function parseWith(variables: Record<string, string>, hasApertium = true) {
  return parseSettings({ ...REQUIRED_VARIABLES, ...variables }, { hasApertium });
}

test('the defaults bind to loopback and trust no proxy or origin', () => {
  expect(parseWith({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: [],
    CORS_ORIGINS: [],
  });
});

test('the example file is valid and lists exactly the known variables', async () => {
  const variables = parseEnv(await readFile(resolveBackendPath('.env.example'), 'utf8'));
  expect(Object.keys(parseSettings(variables, { hasApertium: true })).sort()).toEqual(
    Object.keys(variables).sort(),
  );
});

test('spaces, a trailing slash and a trailing comma are ignored', () => {
  expect(
    parseWith({ PUBLIC_URL: ' https://Platazo.example.test/\r', TRUSTED_PROXIES: '10.0.0.0/8, ::1,' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://platazo.example.test',
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test('a database on a Unix socket is accepted', () => {
  const url = 'postgresql:///platazo?host=/var/run/postgresql';
  expect(parseWith({ DATABASE_URL: url }).DATABASE_URL).toBe(url);
});

test.each([
  ['DATABASE_URL', '', 'is required'],
  ['DATABASE_URL', 'mysql://db.example.test', 'must be a URL that starts with postgres://'],
  ['PUBLIC_URL', 'platazo.example.test', 'must be a URL'],
  ['PUBLIC_URL', 'http://platazo.example.test', 'must start with https://'],
  ['PUBLIC_URL', 'https://example.test/api', 'must be an origin'],
  ['PORT', '70000', 'must be an integer from 1 to 65535'],
  ['PORT', 'http', 'must be an integer from 1 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses'],
  ['CORS_ORIGINS', '*', 'must be a URL'],
  ['SMS_GATEWAY_URL', 'https://user:password@sms.example.test', 'must hold no credentials'],
  ['APPLE_APP_ID', 'com.example.platazo', 'must have the form'],
])('%s=%j is refused: %s', (name, value, message) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name} ${message}`);
});

test('an invalid value is never printed', () => {
  expect(() => parseWith({ DATABASE_URL: 'user:hunter2@db', SMTP_URL: 'smtp://user:hunter2@' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('an incomplete S3 configuration names each missing variable', () => {
  expect(() => parseWith({ PHOTO_DIRECTORY: '', S3_BUCKET: 'photos' })).toThrow(
    /S3_ENDPOINT is required.*S3_ACCESS_KEY_ID is required.*S3_SECRET_ACCESS_KEY is required/s,
  );
});

test('a directory and an S3 store together are refused', () => {
  expect(() => parseWith({ S3_ENDPOINT: 'https://s3.example.test' })).toThrow('but not both');
});

test('LibreTranslate is required only without Apertium', () => {
  expect(() => parseWith({}, false)).toThrow('LIBRETRANSLATE_URL is required');
  expect(() => parseWith({ LIBRETRANSLATE_URL: 'https://translate.example.test' }, false)).not.toThrow();
});

test.each([
  ['smtp://mail.example.test:587', 'true'],
  ['smtp://mail.example.test:25?requireTLS=false', 'false'],
  ['smtp://localhost:25', null],
])('SMTP_URL=%s has requireTLS=%s', (url, expected) => {
  expect(new URL(parseWith({ SMTP_URL: url }).SMTP_URL).searchParams.get('requireTLS')).toBe(expected);
});
