import { countGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115f\u2800\u1160\u3164\uffa0]/u;

/** Counts grapheme clusters. Hermes has no Intl.Segmenter, so both sides use this library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/**
 * Normalizes user input to NFC with LF line endings. Removes control characters, lone surrogates,
 * zero-width spaces and bidirectional overrides; keeps the joiners that emoji need. Text made only of
 * blank characters, such as Hangul fillers, becomes empty.
 */
export function sanitizeText(text: string): string {
  const sanitized = text
    .replace(/\r\n?/g, '\n')
    .replace(/[\t\v\f]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu, '')
    .normalize('NFC')
    .trim();
  return VISIBLE_CHARACTER.test(sanitized) ? sanitized : '';
}

export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

const LATIN_LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/**
 * Lowercases and drops emoji variation selectors, which differ between keyboards. Strips marks from Latin
 * letters only; in other scripts a mark changes the letter.
 */
export function foldText(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/\ufe0e|\ufe0f/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøđłı]/g, (letter) => LATIN_LETTER_FOLDS[letter] ?? letter)
    .replace(/([a-z])\p{M}+/gu, '$1')
    .normalize('NFC');
}

/** Returns `nameNorm`, the identity of a dish within a place. */
export function normalizeDishName(name: string): string {
  return sanitizeLine(foldText(sanitizeLine(name)));
}

/** Splits into folded words. Apostrophes join ("shepherd's" is one word); other punctuation separates. */
export function splitWords(text: string): string[] {
  return (
    normalizeDishName(text)
      .replace(/'/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []
  );
}

/** Joins the non-empty parts of a detail line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
