import { createDiskPhotoStore } from '@platazo/backend/adapters/disk-photo-store';
import { createSmtpSender } from '@platazo/backend/adapters/smtp-sender';
import type { Adapters, PublicSettings } from '@platazo/backend/context';
import { createConnection } from '@platazo/backend/db/connection';
import type { RateLimits } from '@platazo/backend/http/rate-limits';
import { buildServer, type ServerOptions } from '@platazo/backend/server';
import { prepareDatabase } from '@platazo/backend/services/startup';
import { startInbox, type InboxMessage } from './inbox';
import { registerInboxRoutes } from './inbox-routes';
import { registerMapRoutes } from './map-routes';

const SCRIPT_RATE_LIMIT = { perAddress: 100_000_000, perMember: 100_000_000, windowMinutes: 1 };

export const DEV_RATE_LIMITS: RateLimits = {
  read: { ...SCRIPT_RATE_LIMIT, perMember: undefined },
  write: SCRIPT_RATE_LIMIT,
  upload: SCRIPT_RATE_LIMIT,
  translation: SCRIPT_RATE_LIMIT,
  signInCode: SCRIPT_RATE_LIMIT,
  signIn: SCRIPT_RATE_LIMIT,
};

export interface DevServerOptions extends Partial<
  Pick<ServerOptions, 'rateLimits' | 'corsOrigins' | 'trustedProxies' | 'log'>
> {
  databaseUrl: string;
  photoDirectory: string;
  publicSettings: Pick<PublicSettings, 'publicUrl'> & Partial<PublicSettings>;
  adapters: Pick<Adapters, 'translator'> & Partial<Adapters>;
  /** A directory whose `basemap/` replaces the schematic map. */
  packDirectory?: string;
  onMessage?: (message: InboxMessage) => void;
}

/** Builds the product's server with a local inbox and basemap. The caller listens. */
export async function buildDevServer({
  databaseUrl,
  photoDirectory,
  publicSettings,
  adapters,
  packDirectory,
  onMessage,
  ...overrides
}: DevServerOptions) {
  const connection = createConnection(databaseUrl);
  await prepareDatabase(connection);
  const inbox = await startInbox(onMessage);
  const { app, context } = await buildServer({
    connection,
    adapters: {
      mailSender: createSmtpSender({ url: inbox.smtpUrl, from: 'Platazo <hola@platazo.test>' }),
      smsSender: inbox.smsSender,
      photoStore: createDiskPhotoStore(photoDirectory),
      ...adapters,
    },
    publicSettings: {
      contactEmail: 'hola@platazo.test',
      appLinks: { androidCertificateFingerprints: [] },
      ...publicSettings,
    },
    rateLimits: DEV_RATE_LIMITS,
    corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    trustedProxies: [],
    log: { level: 'error' },
    ...overrides,
  });
  registerInboxRoutes(app, inbox);
  registerMapRoutes(app, publicSettings.publicUrl, packDirectory);
  app.addHook('onClose', inbox.close);
  return { app, context, inbox };
}

export type DevServer = Awaited<ReturnType<typeof buildDevServer>>;
