import { z } from 'zod';
import type { TranslationRequest, Translator } from '../context';
import { PLACEHOLDER_PREFIX, splitProtectedText } from '../services/language/protected-text';

const REQUEST_TIMEOUT_MS = 8000;
const PLACEHOLDER = new RegExp(`\\b${PLACEHOLDER_PREFIX}(\\d+)`, 'gi');

const replySchema = z.object({ translatedText: z.string() });

interface LibreTranslateOptions {
  /** The address of the server, without `/translate`. */
  url: string;
  apiKey?: string;
}

function insertPlaceholders({ text, protectedNames }: TranslationRequest) {
  const originals: string[] = [];
  const maskedParts = splitProtectedText(text, protectedNames).map((part) => {
    if (part.kind === 'plain') return part.text;
    originals.push(part.text);
    return `${PLACEHOLDER_PREFIX.toUpperCase()}${originals.length - 1}`;
  });
  return { maskedText: maskedParts.join(''), originals };
}

/** Returns null unless `text` holds the placeholder of each of `originals` and no other. */
function restorePlaceholders(text: string, originals: string[]): string | null {
  const indexes = new Set([...text.matchAll(PLACEHOLDER)].map((match) => Number(match[1])));
  const isIntact = indexes.size === originals.length && originals.every((_text, index) => indexes.has(index));
  return isIntact ? text.replace(PLACEHOLDER, (_match, index) => String(originals[Number(index)])) : null;
}

export function createLibreTranslateTranslator({ url, apiKey }: LibreTranslateOptions): Translator {
  async function requestTranslation({ text, sourceLanguage, targetLanguage }: TranslationRequest) {
    const response = await fetch(`${url.replace(/\/+$/, '')}/translate`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        q: text,
        source: sourceLanguage,
        target: targetLanguage,
        format: 'text',
        api_key: apiKey,
      }),
      // A redirect would send the API key to another address.
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`LibreTranslate answered with status ${response.status}`);
    }
    return replySchema.parse(await response.json()).translatedText;
  }

  return {
    async translate(request) {
      const { maskedText, originals } = insertPlaceholders(request);
      const translatedText = await requestTranslation({ ...request, text: maskedText });
      // A neural model can drop or respell a placeholder. A translated name is then better than a lost one.
      return restorePlaceholders(translatedText, originals) ?? requestTranslation(request);
    },
  };
}
