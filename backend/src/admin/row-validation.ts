import type { z } from 'zod';

const MAX_QUOTED_LENGTH = 100;
// The replacement character, or UTF-8 that was decoded as Latin-1 and saved again ("PeÃ±a").
const MOJIBAKE = /\ufffd|Ã[\u00a1-\u00bf]/;

/** Skips one row of an import. The message is the reason. */
export class InvalidRowError extends Error {}

/** Returns the validated `value`, or throws InvalidRowError with the first field that is wrong. */
export function validateRow<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const input = JSON.stringify(issue?.input ?? null).slice(0, MAX_QUOTED_LENGTH);
  throw new InvalidRowError(`${issue?.path.join('.') || 'value'} ${input}: ${issue?.message}`);
}

export function assertIntactEncoding(name: string): void {
  if (MOJIBAKE.test(name))
    throw new InvalidRowError(`name "${name}": damaged by a conversion from another encoding`);
}
