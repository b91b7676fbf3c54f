import { splitWords, type Language } from '@platazo/contract';

// Words of sentences, not of menus: an English note about "tortilla de patatas" is still English.
const SPANISH_MARKERS = new Set(splitWords('el es está muy pero que un una por para más rico buena bueno'));
const ENGLISH_MARKERS = new Set(splitWords('the is was very but and it with this not of good great best'));

/** Returns null when the text does not show its language. */
export function detectLanguage(text: string): Language | null {
  const words = splitWords(text);
  const spanishCount = words.filter((word) => SPANISH_MARKERS.has(word)).length;
  const englishCount = words.filter((word) => ENGLISH_MARKERS.has(word)).length;
  if (spanishCount === englishCount) return null;
  return spanishCount > englishCount ? 'es' : 'en';
}
