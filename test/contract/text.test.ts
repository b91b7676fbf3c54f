import {
  countCharacters,
  normalizeDishName,
  sanitizeLine,
  sanitizeText,
  splitWords,
} from '@platazo/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

const COOK_EMOJI = '\u{1f469}\u200d\u{1f373}';
const SAMPLE_UNITS = [
  ...'aÑİßﬁ´’ \t\r\n\0й한',
  '\u0301',
  '\u00a0',
  '\u200b',
  '\ud83d',
  '🇪🇸',
  '👍🏽',
  COOK_EMOJI,
];
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SAMPLE_UNITS) }),
  fc.string({ unit: 'binary' }),
);

describe('countCharacters', () => {
  test.each([COOK_EMOJI, '🇪🇸', '👍🏽', 'n\u0303'])('counts %s as one', (character) => {
    expect(countCharacters(character)).toBe(1);
  });

  test('agrees with Intl.Segmenter', () => {
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(
        textArbitrary.map(sanitizeText),
        (text) => countCharacters(text) === [...segmenter.segment(text)].length,
      ),
    );
  });
});

describe('sanitizeText', () => {
  test.each([
    ['\ufeff one\r\ntwo\r', 'one\ntwo'],
    ['pin\u0303a', 'piña'],
    ['ta\u200bpa\u202e', 'tapa'],
    [COOK_EMOJI, COOK_EMOJI],
  ])('converts %j to %j', (input, expected) => {
    expect(sanitizeText(input)).toBe(expected);
  });

  test('leaves no NUL or lone surrogate, which PostgreSQL cannot store', () => {
    fc.assert(fc.property(textArbitrary, (text) => !/[\0\p{Cs}]/u.test(sanitizeText(text))));
  });
});

describe('normalizeDishName', () => {
  test.each([
    ['Piña asada', 'pina asada'],
    ['Pin\u0303a asada', 'pina asada'],
    [' PINA \u00a0ASADA ', 'pina asada'],
    ['Shepherd’s pie', "shepherd's pie"],
    ['Phở bò', 'pho bo'],
    ['Weißwurst', 'weisswurst'],
    ['İskender', 'iskender'],
    ['Bravas 🌶\ufe0f', 'bravas 🌶'],
  ])('folds %j to %j', (name, expected) => {
    expect(normalizeDishName(name)).toBe(expected);
  });

  test.each(['чай', 'パン', 'ต้มยำ'])('keeps the marks of %s', (name) => {
    expect(normalizeDishName(name)).toBe(name.normalize('NFKC'));
  });
});

test.each([sanitizeText, sanitizeLine, normalizeDishName])('%o is idempotent', (normalize) => {
  fc.assert(fc.property(textArbitrary.map(normalize), (text) => normalize(text) === text));
});

test('splitWords joins at apostrophes and splits at other punctuation', () => {
  expect(splitWords('¡Shepherd’s pie/jamón-5J! 🌮')).toEqual(['shepherds', 'pie', 'jamon', '5j']);
});
