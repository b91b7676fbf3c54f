import type { ErrorCode } from '@platazo/contract';
import { i18n } from '../i18n';

/** The server answered with an error. `message` is in the user's language. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** No answer arrived, so the server may or may not have acted. */
export class NetworkError extends Error {
  constructor(readonly reason: 'offline' | 'timeout' | 'unreachable') {
    super(`Request failed: reason=${reason}`);
  }
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  code: Code,
): error is ServerError & { code: Code } {
  return error instanceof ServerError && error.code === code;
}

/** True for something private, hidden or deleted, and for a link with a malformed id. */
export function isUnavailableError(error: unknown): boolean {
  if (!(error instanceof ServerError)) return false;
  return error.status === 404 || (error.code === 'invalid_input' && 'id' in Object(error.details.fields));
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ServerError && (error.status >= 500 || error.status === 429))
  );
}

export function describeError(error: unknown): string {
  if (error instanceof ServerError) return error.message;
  if (error instanceof NetworkError) return i18n.t(`errors.${error.reason}`);
  return i18n.t('errors.unexpected');
}
