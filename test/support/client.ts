import { randomBytes } from 'node:crypto';
import { createPhoto } from './photos';

export const MADRID = { lat: 40.4168, lng: -3.7038 };

const KM_PER_DEGREE_LATITUDE = 111.195;

export function moveNorth(position: { lat: number; lng: number }, distanceKm: number) {
  return { lat: position.lat + distanceKm / KM_PER_DEGREE_LATITUDE, lng: position.lng };
}

export function buildPhotoForm(content: Buffer): FormData {
  const form = new FormData();
  form.set('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** An HTTP client for one user. `send` returns any reply; the other methods return the body of a 2xx or throw. */
export function createClient(baseUrl: string, token?: string, signal?: AbortSignal) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  async function sendOrThrow(method: string, path: string, body?: unknown) {
    const response = await send(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} answered ${response.status}: ${response.bytes}`);
    return response.body;
  }

  function sendPhoto(content: Buffer, path = '/media') {
    return send('POST', path, buildPhotoForm(content));
  }

  async function uploadPhoto(content?: Buffer) {
    const response = await sendPhoto(content ?? (await createPhoto()));
    if (response.status !== 200)
      throw new Error(`POST /media answered ${response.status}: ${response.bytes}`);
    return response.body;
  }

  function createPlace(fields: object = {}) {
    return sendOrThrow('POST', '/places', {
      name: `Casa ${randomBytes(4).toString('hex')}`,
      ...MADRID,
      confirmNew: true,
      ...fields,
    });
  }

  /** Builds a valid body for POST /reviews, uploading a photo and creating a place unless they are given. */
  async function buildReviewBody(fields: Record<string, unknown> = {}) {
    return {
      dishName: 'Tortilla de patatas',
      price: 5.5,
      currency: 'EUR',
      verdict: 'very_good',
      ...fields,
      mediaId: fields.mediaId ?? (await uploadPhoto()).id,
      placeId: fields.placeId ?? (await createPlace()).id,
    };
  }

  return {
    send,
    get: (path: string, query?: Record<string, any>) =>
      sendOrThrow('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path: string, body?: unknown) => sendOrThrow('POST', path, body),
    put: (path: string, body?: unknown) => sendOrThrow('PUT', path, body),
    patch: (path: string, body?: unknown) => sendOrThrow('PATCH', path, body),
    delete: (path: string) => sendOrThrow('DELETE', path),
    sendPhoto,
    uploadPhoto,
    createPlace,
    buildReviewBody,
    publishReview: async (fields?: Record<string, unknown>) =>
      sendOrThrow('POST', '/reviews', await buildReviewBody(fields)),
  };
}

export type TestClient = ReturnType<typeof createClient>;
