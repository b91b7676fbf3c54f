import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createLibreTranslateTranslator } from '@platazo/backend/adapters/libretranslate-translator';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

/** Answers POST /translate in the shapes that LibreTranslate documents. By default it echoes the text. */
const handleRequest = vi.fn((request: any): { status: number; body: object } => ({
  status: 200,
  body: { translatedText: `[${request.target}] ${request.q}` },
}));
const mockServer = createServer(async (request, response) => {
  const isTranslateCall = request.method === 'POST' && request.url === '/translate';
  const { status, body } = isTranslateCall ? handleRequest(await json(request)) : { status: 404, body: {} };
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});
let url: string;

beforeAll(async () => {
  await once(mockServer.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(mockServer.address() as AddressInfo).port}`;
});
beforeEach(() => {
  handleRequest.mockReset();
});
afterAll(() => once(mockServer.close(), 'close'));

function translate(text: string, { protectedNames = [], ...options }: Record<string, any> = {}) {
  const translator = createLibreTranslateTranslator({ url, ...options });
  return translator.translate({ text, sourceLanguage: 'es', targetLanguage: 'en', protectedNames });
}

test('sends the text, both languages and the API key', async () => {
  await translate('Muy <b>rico</b>', { apiKey: 'test-key' });

  expect(handleRequest).toHaveBeenCalledExactlyOnceWith({
    q: 'Muy <b>rico</b>',
    source: 'es',
    target: 'en',
    format: 'text',
    api_key: 'test-key',
  });
});

test('sends no api_key field when no key is set', async () => {
  await translate('Muy rico');

  expect(handleRequest.mock.lastCall?.[0]).not.toHaveProperty('api_key');
});

test('accepts a URL with a trailing slash', async () => {
  expect(await translate('Muy rico', { url: `${url}/` })).toBe('[en] Muy rico');
});

test('hides protected names from the engine and restores them as typed', async () => {
  const text = 'La ropa vieja de CAFE HABANA, con @ana';

  const translation = await translate(text, { protectedNames: ['Ropa vieja', 'Café Habana'] });

  expect(handleRequest.mock.lastCall?.[0].q).toBe('La ZQX0 de ZQX1, con ZQX2');
  expect(translation).toBe(`[en] ${text}`);
});

test('protects a name only where it is a whole word', async () => {
  await translate('Solomillo y girasol', { protectedNames: ['Sol', '🌮', '(.*)'] });

  expect(handleRequest.mock.lastCall?.[0].q).toBe('Solomillo y girasol');
});

test("keeps the author's own text that looks like a placeholder", async () => {
  const text = 'Cachopo ZQX0 $& zqx7';

  expect(await translate(text, { protectedNames: ['Cachopo'] })).toBe(`[en] ${text}`);
});

test('translates the plain text when the engine loses a placeholder', async () => {
  handleRequest.mockReturnValueOnce({ status: 200, body: { translatedText: 'The ZX0 is huge' } });

  expect(await translate('El cachopo es enorme', { protectedNames: ['Cachopo'] })).toBe(
    '[en] El cachopo es enorme',
  );
});

test.each([400, 403, 429, 500])('rejects on status %i', async (status) => {
  handleRequest.mockReturnValueOnce({ status, body: { error: 'A localized message' } });

  await expect(translate('Muy rico')).rejects.toThrow(`status ${status}`);
});

test('rejects a reply without translatedText', async () => {
  handleRequest.mockReturnValueOnce({ status: 200, body: {} });

  await expect(translate('Muy rico')).rejects.toThrow('translatedText');
});
