import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';

const PORT_MESSAGE = 'must be a port number from 1 to 65535';
const portField = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(1, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE);

const environmentSchema = z.object({
  PORT: portField.default(4000),
  PREVIEW_PORT: portField.default(8081),
  DEV_HOST: z
    .ipv4("must be this computer's IPv4 address on the local network")
    .refine((host) => host !== '0.0.0.0', 'must be an address that a phone can connect to, not 0.0.0.0')
    .default('127.0.0.1'),
  SAMPLE_DATA: z.literal('none', 'must be "none" or unset').optional(),
  SAMPLE_PACK_DIR: z
    .string()
    // npm runs scripts in the project root, and sets INIT_CWD to the directory that it was run from.
    .transform((directory) => path.resolve(process.env.INIT_CWD ?? '', directory))
    .refine((directory) => ['photos', 'basemap'].some((name) => existsSync(path.join(directory, name))), {
      error: ({ input }) => `must contain photos/ or basemap/, and ${input} has neither`,
    })
    .optional(),
  LIBRETRANSLATE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  LIBRETRANSLATE_API_KEY: z.string().optional(),
});

export type DevSettings = z.output<typeof environmentSchema>;

/** Reads the environment. An empty variable counts as unset. */
export function readDevSettings(): DevSettings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join('\n'),
  );
}
