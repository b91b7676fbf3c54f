import { createApertiumTranslator, isApertiumInstalled } from '@platazo/backend/adapters/apertium-translator';
import { createLibreTranslateTranslator } from '@platazo/backend/adapters/libretranslate-translator';
import type { Translator } from '@platazo/backend/context';
import { sampleTranslator } from '../sample/translator';
import type { DevSettings } from './settings';

export function chooseTranslator(settings: DevSettings): { translator: Translator; translatorName: string } {
  const { LIBRETRANSLATE_URL: url, LIBRETRANSLATE_API_KEY: apiKey } = settings;
  if (url)
    return {
      translator: createLibreTranslateTranslator({ url, apiKey }),
      translatorName: `LibreTranslate at ${new URL(url).origin}`,
    };
  if (isApertiumInstalled()) return { translator: createApertiumTranslator(), translatorName: 'Apertium' };
  return {
    translator: sampleTranslator,
    translatorName: 'stand-in for the sample notes only (install Apertium or set LIBRETRANSLATE_URL)',
  };
}
