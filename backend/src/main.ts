import { randomUUID } from 'node:crypto';
import closeWithGrace from 'close-with-grace';
import { createApertiumTranslator, isApertiumInstalled } from './adapters/apertium-translator';
import { createDiskPhotoStore } from './adapters/disk-photo-store';
import { createLibreTranslateTranslator } from './adapters/libretranslate-translator';
import { createS3PhotoStore } from './adapters/s3-photo-store';
import { createSmsGatewaySender } from './adapters/sms-gateway-sender';
import { createSmtpSender } from './adapters/smtp-sender';
import type { Adapters, PhotoStore } from './context';
import { createConnection } from './db/connection';
import { DEFAULT_RATE_LIMITS } from './http/rate-limits';
import { buildServer } from './server';
import { prepareDatabase } from './services/startup';
import { parseSettings, SettingsError, type Settings } from './settings';

const STATEMENT_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

function createAdapters(settings: Settings): Adapters {
  return {
    mailSender: createSmtpSender({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM ?? `Platazo <${settings.CONTACT_EMAIL}>`,
    }),
    smsSender: settings.SMS_GATEWAY_URL
      ? createSmsGatewaySender({ url: settings.SMS_GATEWAY_URL, token: settings.SMS_GATEWAY_TOKEN })
      : null,
    photoStore: settings.PHOTO_DIRECTORY
      ? createDiskPhotoStore(settings.PHOTO_DIRECTORY)
      : createS3PhotoStore({
          endpoint: settings.S3_ENDPOINT,
          region: settings.S3_REGION,
          bucket: settings.S3_BUCKET,
          accessKeyId: settings.S3_ACCESS_KEY_ID,
          secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        }),
    translator: settings.LIBRETRANSLATE_URL
      ? createLibreTranslateTranslator({
          url: settings.LIBRETRANSLATE_URL,
          apiKey: settings.LIBRETRANSLATE_API_KEY,
        })
      : createApertiumTranslator(),
  };
}

/** Returns a rejection handler that reports a startup failure under the settings that cause it. */
function rejectAsSettingsError(variableNames: string) {
  return (error: NodeJS.ErrnoException): never => {
    throw new SettingsError([`${variableNames}: ${error.message || error.code}`]);
  };
}

/** Uses a connection of its own, because migrations may exceed the statement timeout of requests. */
async function initializeDatabase(databaseUrl: string): Promise<void> {
  const connection = createConnection(databaseUrl);
  await prepareDatabase(connection);
  await connection.pool.end();
}

async function assertWritable(photoStore: PhotoStore): Promise<void> {
  const key = `write-check-${randomUUID()}`;
  await photoStore.write(key, Buffer.from('ok'));
  await photoStore.delete(key);
}

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env, { hasApertium: isApertiumInstalled() });
  const adapters = createAdapters(settings);
  // A remote store is not checked: its outage must not keep the rest of the API from starting.
  if (settings.PHOTO_DIRECTORY)
    await assertWritable(adapters.photoStore).catch(rejectAsSettingsError('PHOTO_DIRECTORY'));
  await initializeDatabase(settings.DATABASE_URL).catch(rejectAsSettingsError('DATABASE_URL'));

  const { app } = await buildServer({
    connection: createConnection(settings.DATABASE_URL, {
      poolSize: settings.DATABASE_POOL_SIZE,
      statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    }),
    adapters,
    publicSettings: {
      publicUrl: settings.PUBLIC_URL,
      contactEmail: settings.CONTACT_EMAIL,
      appLinks: {
        appleAppId: settings.APPLE_APP_ID,
        androidPackage: settings.ANDROID_PACKAGE,
        androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
    rateLimits: DEFAULT_RATE_LIMITS,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    log: { level: settings.LOG_LEVEL },
  });
  if (settings.TRUSTED_PROXIES.length === 0) {
    app.log.warn('TRUSTED_PROXIES is unset, so all clients behind a proxy share one rate limit.');
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'shutting_down');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(rejectAsSettingsError('HOST, PORT'));
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
