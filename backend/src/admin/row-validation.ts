import type { z } from 'zod';

const MAX_QUOTED_LENGTH = 100;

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
