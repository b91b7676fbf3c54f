import { CONCEPTS, segmentByLexicon } from '@platazo/backend/services/language/lexicon';
import { tokenize } from '@platazo/backend/services/language/tokens';
import { CUISINE_LABELS, CUISINES, DIET_TAG_LABELS, DIET_TAGS } from '@platazo/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const segmentText = (text: string) => segmentByLexicon(tokenize(text));
const listConceptIds = (text: string) =>
  segmentText(text).flatMap(({ concepts }) => concepts.map(({ id }) => id));

describe('tokenize', () => {
  test.each([
    ['croqueta', 'croquetas'],
    ['limón', 'limones'],
    ['tomate', 'tomates'],
    ['calamar', 'calamares'],
    ['nuez', 'nueces'],
    ['pan', 'panes'],
    ['francés', 'franceses'],
    ['ají', 'ajíes'],
    ['scone', 'scones'],
    ['potato', 'potatoes'],
    ['berry', 'berries'],
    ['cookie', 'cookies'],
    ['sandwich', 'sandwiches'],
    ['quiche', 'quiches'],
    ['cheese', 'cheeses'],
    ['loaf', 'loaves'],
  ])('gives "%s" and "%s" one stem', (singular, plural) => {
    expect(tokenize(plural)).toEqual(tokenize(singular));
  });

  test.each([
    ['pato', 'pata'],
    ['pato', 'paté'],
    ['pimiento', 'pimienta'],
    ['salmón', 'salmonete'],
    ['pasty', 'pastis'],
    ['sole', 'sol'],
    ['bass', 'base'],
  ])('keeps "%s" and "%s" apart', (firstWord, secondWord) => {
    expect(tokenize(firstWord)).not.toEqual(tokenize(secondWord));
  });

  test('ignores case, accents, punctuation and stop words', () => {
    expect(tokenize('¡La TARTA de piña!')).toEqual(['tarta', 'pina']);
  });

  test('keeps "sin", which changes what a dish is', () => {
    expect(tokenize('sin cebolla')).toEqual(['sin', 'cebolla']);
  });
});

describe('the lexicon', () => {
  const terms = CONCEPTS.flatMap((concept) => [...concept.terms.es, ...concept.terms.en]);

  test('has more than 600 concepts', () => {
    expect(CONCEPTS.length).toBeGreaterThan(600);
  });

  test('has no two concepts with one id', () => {
    const ids = CONCEPTS.map(({ id }) => id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  test('names every concept in both languages', () => {
    expect(CONCEPTS.filter(({ terms: { es, en } }) => es.length === 0 || en.length === 0)).toEqual([]);
  });

  test('gives a gender to nouns only, and to all of them', () => {
    expect(CONCEPTS.filter(({ kind, gender }) => (kind === 'adjective') !== (gender === null))).toEqual([]);
  });

  test('reads each of its terms as one segment', () => {
    expect(terms.filter(({ text }) => segmentText(text).length !== 1)).toEqual([]);
  });

  test('splits any text into segments that hold each token once, in order', () => {
    const phrase = fc.oneof(
      fc.constantFrom(...terms.map(({ text }) => text)),
      fc.string({ unit: 'grapheme' }),
    );
    const property = fc.property(fc.array(phrase), (phrases) => {
      const tokens = tokenize(phrases.join(' '));
      expect(segmentByLexicon(tokens).flatMap((segment) => segment.tokens)).toEqual(tokens);
    });

    fc.assert(property, { seed: 1 });
  });

  test.each([
    ['cheesecake', ['tarta de queso', 'pay de queso', 'cheesecakes']],
    ['juice', ['zumo', 'jugo']],
    ['potato', ['patatas', 'papas']],
    ['prawn', ['gambas', 'camarones', 'shrimp']],
    ['aubergine', ['berenjena', 'eggplant']],
  ])('links the regional words for %s', (conceptId, variants) => {
    expect(variants.map(listConceptIds)).toEqual(variants.map(() => [conceptId]));
  });

  test.each([
    ['Pan-fried hake', ['pan-fried', 'hake']],
    ['rape', ['monkfish']],
    ['tuna', ['tuna']],
    ['lima beans', ['lima-bean']],
    ['salmonete', ['red-mullet']],
    ['oyster mushrooms', ['oyster-mushroom']],
    ['tocino de cielo', ['egg-yolk-flan']],
  ])('finds no false friend in "%s"', (text, expectedIds) => {
    expect(listConceptIds(text)).toEqual(expectedIds);
  });

  test('gives every meaning of an ambiguous term', () => {
    expect(listConceptIds('torta')).toEqual(['cake', 'sandwich']);
  });
});

describe('names of filters', () => {
  test.each(CUISINES.filter((cuisine) => cuisine !== 'other'))(
    'both labels of %s name that cuisine',
    (cuisine) => {
      expect(Object.values(CUISINE_LABELS[cuisine]).flatMap(segmentText)).toMatchObject([
        { cuisine },
        { cuisine },
      ]);
    },
  );

  test.each(DIET_TAGS)('both labels of %s name that diet tag', (dietTag) => {
    expect(Object.values(DIET_TAG_LABELS[dietTag]).flatMap(segmentText)).toMatchObject([
      { dietTag },
      { dietTag },
    ]);
  });

  test.each([
    ['comida india', { cuisine: 'indian' }],
    ['italian food', { cuisine: 'italian' }],
    ['mexicanos', { cuisine: 'mexican' }],
    ['veganas', { dietTag: 'vegan' }],
    ['celiaco', { dietTag: 'gluten_free' }],
    ['French fries', { cuisine: null }],
    ['gluten', { dietTag: null }],
  ])('"%s" is one segment with %o', (text, expected) => {
    expect(segmentText(text)).toMatchObject([expected]);
  });
});
