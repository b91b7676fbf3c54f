import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const S3_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const ANDROID_VARIABLES = ['ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_FINGERPRINTS'];

type Environment = Record<string, string | undefined>;

const isLoopback = (url: URL) => LOOPBACK_HOSTNAMES.includes(url.hostname);

function defineUrl(protocols: string[]) {
  const error = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`;
  return z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error, abort: true });
}

function defineInteger(min: number, max: number) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

function defineList(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

/** Without `requireTLS`, Nodemailer sends the password and the codes in clear when STARTTLS is not offered. */
function requireTlsByDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!isLoopback(url) && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

const httpUrlSchema = defineUrl(['https', 'http']);

const originSchema = httpUrlSchema
  .refine((url) => new URL(url).pathname === '/', 'must be an origin with no path')
  .transform((url) => new URL(url).origin);

// Messages describe the expected form and never quote the value, which may be a secret.
const settingsSchema = z.object({
  DATABASE_URL: defineUrl(['postgres', 'postgresql']),
  // Two connections stay in LISTEN, and two more run jobs.
  DATABASE_POOL_SIZE: defineInteger(6, 500).optional(),
  PUBLIC_URL: originSchema.refine(
    (origin) => origin.startsWith('https:') || isLoopback(new URL(origin)),
    'must start with https://, except on localhost',
  ),
  CONTACT_EMAIL: z.email('must be an email address'),
  SMTP_URL: defineUrl(['smtp', 'smtps']).transform(requireTlsByDefault),
  MAIL_FROM: z.string().includes('@', 'must contain an email address').optional(),
  SMS_GATEWAY_URL: httpUrlSchema
    .refine((url) => new URL(url).username === '', 'must hold no credentials; use SMS_GATEWAY_TOKEN')
    .optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PHOTO_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.default(''),
  S3_BUCKET: z.string().default(''),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
  LIBRETRANSLATE_URL: httpUrlSchema.optional(),
  LIBRETRANSLATE_API_KEY: z.string().optional(),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PORT: defineInteger(1, 65_535).default(3000),
  TRUSTED_PROXIES: defineList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
  CORS_ORIGINS: defineList(originSchema),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must have the form TEAMID.bundle.identifier')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: defineList(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints of the form AB:CD:…'),
  ),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Its message is meant for the operator and is printed without a stack trace. */
export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Platazo cannot start. Check these settings (see docs/deploying.md):', ...problems].join('\n  '));
  }
}

function listMissingFromGroup(variables: Environment, names: string[]): string[] {
  const presentName = names.find((name) => variables[name]);
  if (!presentName) return [];
  return names.filter((name) => !variables[name]).map((name) => `${name} is required with ${presentName}`);
}

function listCombinationProblems(variables: Environment, hasApertium: boolean): string[] {
  const problems = [S3_VARIABLES, ANDROID_VARIABLES].flatMap((names) =>
    listMissingFromGroup(variables, names),
  );
  if (Boolean(variables.PHOTO_DIRECTORY) === S3_VARIABLES.some((name) => variables[name])) {
    problems.push('Either PHOTO_DIRECTORY or S3_ENDPOINT is required, but not both');
  }
  if (!variables.LIBRETRANSLATE_URL && !hasApertium) {
    problems.push('LIBRETRANSLATE_URL is required unless apertium and its eng-spa pair are installed');
  }
  return problems;
}

/** Throws one `SettingsError` that names every missing or invalid variable. */
export function parseSettings(environment: Environment, { hasApertium }: { hasApertium: boolean }): Settings {
  const variables: Environment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data: settings, error } = settingsSchema.safeParse(variables);
  const valueProblems = (error?.issues ?? []).map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${variables[name] ? issue.message : 'is required'}`;
  });
  const problems = [...new Set(valueProblems), ...listCombinationProblems(variables, hasApertium)];
  if (!settings || problems.length > 0) throw new SettingsError(problems);
  return settings;
}
