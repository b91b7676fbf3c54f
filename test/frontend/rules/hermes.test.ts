const MISSING_IN_HERMES: [object, string][] = [
  [Intl, 'Segmenter'],
  [Intl, 'PluralRules'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'ListFormat'],
  [Intl, 'DisplayNames'],
  [Array.prototype, 'toSorted'],
];

/** Loads the shared code anew, so that feature detection at import time runs again. */
function computeResults() {
  jest.resetModules();
  const contract = require('@platazo/contract');
  const { i18n } = require('@platazo/frontend/src/i18n');
  const { formatDate, formatTimeAgo } = require('@platazo/frontend/src/i18n/formatting');
  const texts = ['👨‍👩‍👧‍👦🇪🇸', ' Jamo\u0301n  IBÉRICO ', '寿司', '🥘'.repeat(contract.LIMITS.noteLength.max + 1)];
  return {
    texts: texts.map((text) => ({
      characterCount: contract.countCharacters(text),
      words: contract.splitWords(text),
      isValidNote: contract.noteField.safeParse(text).success,
    })),
    languages: contract.LANGUAGES.map((lng: string) => ({
      plurals: [0, 1, 2, 21, 1000].map((count) => i18n.t('common.dishCount', { count, lng })),
      price: contract.formatPrice(contract.parsePrice('1.234,50 €').price, 'EUR', lng),
      date: formatDate('2026-03-04T12:00:00Z', lng),
      timeAgo: formatTimeAgo(Date.now() - 3 * 3_600_000, lng),
    })),
  };
}

test('shared code gives the same results without the APIs that Hermes lacks', () => {
  const expectedResults = computeResults();
  // Jest gives each test file its own globals.
  for (const [owner, name] of MISSING_IN_HERMES) Reflect.deleteProperty(owner, name);

  const results = computeResults();
  expect(results).toEqual(expectedResults);
  expect(results.languages).toContainEqual(
    expect.objectContaining({
      plurals: ['0 platos', '1 plato', '2 platos', '21 platos', '1000 platos'],
      timeAgo: 'hace 3 horas',
    }),
  );
});
