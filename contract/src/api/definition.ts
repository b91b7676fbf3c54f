import type { z } from 'zod';
import type { LocalizedText } from '../enums';

/**
 * - `public`: no token needed; a token that is sent must be valid.
 * - `authenticated`: any valid token, including accounts that are hidden or have no handle yet.
 * - `member`: has a handle, accepted the terms and is not hidden.
 * - `moderator`: a member with the moderator role.
 */
export type AccessLevel = 'public' | 'authenticated' | 'member' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted for 204 replies. */
  response?: z.ZodType;
}

export interface ErrorDefinition extends LocalizedText {
  status: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes for an endpoint. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ValidatedInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: infer Schema }
  ? z.output<Schema>
  : void;

interface UrlParts {
  params?: unknown;
  query?: unknown;
}

/** Returns the path and query string of a call. Array values are joined with commas. */
export function buildEndpointUrl(endpoint: Endpoint, { params = {}, query = {} }: UrlParts = {}): string {
  const pathValues = params as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(pathValues[name] ?? ''),
  );
  const queryString = Object.entries(query as Record<string, unknown>)
    .filter(([, value]) => value !== undefined && value !== null && String(value) !== '')
    // encodeURIComponent throws on a lone surrogate, which a keyboard can leave when it deletes half an emoji.
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value).replace(/\p{Cs}/gu, ''))}`)
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}
