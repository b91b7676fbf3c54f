import type { ErrorCode } from '@platazo/contract';

/** An expected failure. The error handler answers it with the contract's status and message. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function requireFound<Value>(value: Value | null | undefined, code: ErrorCode = 'not_found'): Value {
  if (value === null || value === undefined) throw new ApiError(code);
  return value;
}
