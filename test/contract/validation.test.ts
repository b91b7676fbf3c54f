import {
  buildEndpointUrl,
  describeIssue,
  endpoints,
  ERRORS,
  reviewChangesSchema,
  type Language,
} from '@platazo/contract';
import { describe, expect, test } from 'vitest';

const COOK_EMOJI = '\u{1f469}\u200d\u{1f373}';

function listMessages(review: object, language: Language): string[] {
  return (
    reviewChangesSchema.safeParse(review).error?.issues.map((issue) => describeIssue(issue, language)) ?? []
  );
}

describe('messages', () => {
  test.each([
    [
      { dishName: ' a ' },
      'Dish name: use at least 2 characters.',
      'Nombre del plato: usa al menos 2 caracteres.',
    ],
    [{ price: 10_001 }, 'Price: the maximum is 10,000.', 'Precio: el máximo es 10.000.'],
    [{ price: -1 }, 'Price: the minimum is 0.', 'Precio: el mínimo es 0.'],
    [{ price: 1.255 }, 'Price: use at most two decimals.', 'Precio: usa dos decimales como máximo.'],
    [{ mediaId: null }, 'Photo: missing or not valid.', 'Foto: falta o no es válido.'],
    [
      { verdict: 'bad' },
      'Verdict: must be one of good, very_good, perfect.',
      'Veredicto: debe ser uno de good, very_good, perfect.',
    ],
  ])('%j names the field and the rule', (review, english, spanish) => {
    expect([...listMessages(review, 'en'), ...listMessages(review, 'es')]).toEqual([english, spanish]);
  });

  test('every error has the same placeholders in both languages', () => {
    const listPlaceholders = (message: string) => message.match(/\{\w+\}/g)?.sort();
    for (const { en, es } of Object.values(ERRORS))
      expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
  });
});

describe('text fields', () => {
  test('a note of 499 letters and one emoji is accepted', () => {
    expect(listMessages({ note: 'a'.repeat(499) + COOK_EMOJI }, 'en')).toEqual([]);
  });

  test.each([
    ['500 letters and one emoji', 'a'.repeat(500) + COOK_EMOJI],
    ['one letter with thousands of marks', `a${'\u0301'.repeat(9000)}`],
  ])('a note of %s is refused', (_name, note) => {
    expect(listMessages({ note }, 'en')).toEqual(['Note: use at most 500 characters.']);
  });

  test.each(['\u200b\u200b', '\u3164\u3164', '\u200d \u200d', '\u2800\u2800'])(
    'an invisible name counts as empty (%#)',
    (dishName) => {
      expect(listMessages({ dishName }, 'en')).toEqual(['Dish name: use at least 2 characters.']);
    },
  );
});

describe('query strings', () => {
  test('a built URL parses back to the same values', () => {
    const query = {
      q: 'fish & chips + 100%',
      lat: 0,
      lng: -3.7,
      diet: ['vegan', 'halal'],
      followedOnly: true,
    };
    const { searchParams } = new URL(
      buildEndpointUrl(endpoints.searchDishes, { query }),
      'https://example.test',
    );
    expect(endpoints.searchDishes.query.parse(Object.fromEntries(searchParams))).toMatchObject(query);
  });

  test.each([{ lat: '', lng: '' }, { lat: '40' }, { lat: 'NaN', lng: '0' }, { lat: '91', lng: '0' }])(
    'the position %j is refused',
    (query) => {
      expect(endpoints.getCommunityFeed.query.safeParse(query).success).toBe(false);
    },
  );
});
