import {
  buildEndpointUrl,
  endpoints,
  errorBodySchema,
  LIMITS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@platazo/contract';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import debounce from 'lodash/debounce';
import { i18n } from '../i18n';
import { NetworkError, ServerError } from './request-error';

interface ApiClientOptions {
  apiUrl: string;
  getToken(): string | null;
  onTokenRejected(token: string): void;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  // A reply without our error body comes from a proxy or a captive portal.
  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (error.response && body)
    return new ServerError(error.response.status, body.code, body.message, body.details);
  if (!onlineManager.isOnline()) return new NetworkError('offline');
  // React Query discards the errors of requests that it cancels, so a cancellation here is a stalled upload.
  return new NetworkError(
    error.code === AxiosError.ECONNABORTED || isCancel(error) ? 'timeout' : 'unreachable',
  );
}

export function createApiClient({ apiUrl, getToken, onTokenRejected }: ApiClientOptions) {
  const http = create({
    baseURL: apiUrl,
    timeout: LIMITS.requestTimeoutMs,
    // Expo's fetch rejects React Native's file parts and reports no upload progress.
    adapter: 'xhr',
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest<Response>(config: AxiosRequestConfig): Promise<Response> {
    const token = getToken();
    const headers = { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return (await http.request<Response>({ ...config, headers })).data;
    } catch (cause) {
      const error = convertError(cause);
      if (token && error instanceof ServerError && error.status === 401) onTokenRejected(token);
      throw error;
    }
  }

  function call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    signal?: AbortSignal,
  ): Promise<EndpointResponse<E>> {
    const data = 'body' in input ? input.body : undefined;
    return sendRequest({ method: endpoint.method, url: buildEndpointUrl(endpoint, input), data, signal });
  }

  /** Times out only when no bytes move, so a slow connection can still finish. */
  function uploadPhoto(mediaId: string, filePart: Blob, onProgress?: (fraction: number) => void) {
    const controller = new AbortController();
    const restartStallTimer = debounce(() => controller.abort(), LIMITS.requestTimeoutMs);
    const data = new FormData();
    data.append('file', filePart);
    restartStallTimer();
    return sendRequest<EndpointResponse<typeof endpoints.uploadMedia>>({
      method: endpoints.uploadMedia.method,
      url: buildEndpointUrl(endpoints.uploadMedia, { query: { id: mediaId } }),
      data,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        restartStallTimer();
        onProgress?.(progress);
      },
    }).finally(restartStallTimer.cancel);
  }

  return { call, uploadPhoto };
}

export type ApiClient = ReturnType<typeof createApiClient>;
