import { describeIssue, ERRORS, type ErrorCode, type Language } from '@platazo/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { ApiError } from '../errors';
import { getRequestLanguage } from './language';

interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** Keys are Fastify error codes and PostgreSQL SQLSTATE codes. */
const ERROR_CODE_BY_CAUSE: Record<string, ErrorCode> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'body_too_large',
  FST_ERR_CTP_INVALID_JSON_BODY: 'invalid_json',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'unsupported_content_type',
  // foreign_key_violation: a concurrent request deleted the referenced row.
  '23503': 'not_found',
};

// SQLSTATE classes 08, 53 and 57 are connection failures, exhausted resources, and shutdown or statement timeout.
const CONNECTION_ERROR_CODE =
  /^(08|53|57|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg reports a lost or timed-out connection without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

function isConnectionError(error: FastifyError): boolean {
  // FATAL means that PostgreSQL refused or ended the session.
  if ('severity' in error && error.severity === 'FATAL') return true;
  return CONNECTION_ERROR_CODE.test(error.code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const knownCode = ERROR_CODE_BY_CAUSE[error.code];
  if (knownCode) return new ApiError(knownCode);
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_input');
  return new ApiError(isConnectionError(error) ? 'service_unavailable' : 'internal_error', undefined, {
    cause: error,
  });
}

function buildValidationBody(error: ZodError, language: Language): ErrorBody {
  const fields = Object.fromEntries(
    error.issues.map((issue) => [String(issue.path[0] ?? 'body'), describeIssue(issue, language)]),
  );
  return { code: 'invalid_input', message: Object.values(fields).join(' '), details: { fields } };
}

/** Sets the status and headers for any error, logs a 5xx, and returns the body in the caller's language. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
  language = getRequestLanguage(request),
): ErrorBody {
  reply.header('cache-control', 'no-store');
  if (error instanceof ZodError) {
    reply.code(400);
    return buildValidationBody(error, language);
  }

  const { code, details, cause } = convertToApiError(error);
  const { status, [language]: template } = ERRORS[code];
  if (status >= 500) request.log.error({ err: cause }, code);
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const message = template.replace(/\{(\w+)\}/g, (_match, key: string) => String(details?.[key]));
  reply.code(status);
  return { code, message, details };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  reply.type('application/json').send(prepareErrorReply(error, request, reply));
}
