import {
  convertFromCents,
  convertToCents,
  CURRENCIES,
  formatPrice,
  getCountryCurrency,
  LANGUAGES,
  LIMITS,
  newReviewSchema,
  parsePrice,
} from '@platazo/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

const centsArbitrary = fc.integer({ min: 1, max: LIMITS.maxPrice * 100 });

describe('parsePrice', () => {
  test.each([
    ['5,50', 5.5],
    ['5.50', 5.5],
    [' 5,5 € ', 5.5],
    ['€5.50', 5.5],
    ['5’50', 5.5],
    ['5,50 euros', 5.5],
    ['USD 5.50', 5.5],
    ['５.５０', 5.5],
    [',5', 0.5],
    ['5,', 5],
    ['4.35', 4.35],
    ['1.250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['1\u00a0250,50', 1250.5],
    ['0', 0],
    ['10000', 10_000],
  ])('reads %j as %d', (input, price) => {
    expect(parsePrice(input)).toEqual({ status: 'valid', price });
  });

  test.each(['1.250', '1,250'])('reports %j as ambiguous', (input) => {
    expect(parsePrice(input)).toEqual({ status: 'ambiguous', candidates: [1.25, 1250] });
  });

  test.each([
    ['', 'empty'],
    [' € ', 'empty'],
    ['10000,01', 'too_high'],
    ['1.000.000', 'too_high'],
    ['-5', 'malformed'],
    ['1e3', 'malformed'],
    ['5 50', 'malformed'],
    ['5 mil', 'malformed'],
    ['1.2.3', 'malformed'],
    ['5-6', 'malformed'],
  ])('refuses %j as %s', (input, status) => {
    expect(parsePrice(input)).toEqual({ status });
  });

  test('the server accepts every price that it returns', () => {
    const inputArbitrary = fc.string({ unit: fc.constantFrom(..."01259.,' €"), maxLength: 9 });
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const result = parsePrice(input);
        return result.status !== 'valid' || newReviewSchema.shape.price.safeParse(result.price).success;
      }),
    );
  });
});

describe('formatPrice', () => {
  test.each([
    [5.5, 'EUR', 'es', '5,50\u00a0€'],
    [5.5, 'EUR', 'en', '€5.50'],
    [950, 'JPY', 'en', '¥950'],
    [0, 'EUR', 'es', 'Gratis'],
    [0, 'EUR', 'en', 'Free'],
  ] as const)('shows %d %s in %s as %s', (price, currency, language, expected) => {
    expect(formatPrice(price, currency, language)).toBe(expected);
  });

  test('a formatted price parses back to the same price', () => {
    const currencyArbitrary = fc.constantFrom('EUR', 'USD', 'GBP', 'MXN', 'ARS');
    fc.assert(
      fc.property(
        centsArbitrary.map(convertFromCents),
        currencyArbitrary,
        fc.constantFrom(...LANGUAGES),
        (price, currency, language) => {
          expect(parsePrice(formatPrice(price, currency, language))).toEqual({ status: 'valid', price });
        },
      ),
    );
  });

  test('no currency rounds a stored price', () => {
    expect(CURRENCIES.filter((currency) => !formatPrice(4.35, currency, 'en').includes('4.35'))).toEqual([]);
  });
});

test('saving and editing a price never changes it', () => {
  fc.assert(
    fc.property(centsArbitrary, (cents) => convertToCents(convertFromCents(cents)) === cents),
    { examples: [[435]] },
  );
});

test.each([
  ['ES', 'EUR'],
  ['MX', 'MXN'],
  [null, 'EUR'],
])('the currency of country %s is %s', (country, currency) => {
  expect(getCountryCurrency(country)).toBe(currency);
});
