import { describe, expect, test } from 'vitest';
import { createTown } from '../support/search';
import { useTestServer } from '../support/server';

const server = useTestServer();

describe('words', () => {
  test.each([
    ['Tortilla de patatas', 'TORTILLA DE PATATAS', 'whole_name'],
    ['Tortilla de patatas', 'patata, tortillas', 'whole_name'],
    ['Shepherd’s pie', "shepherd's pie", 'whole_name'],
    ['Croquetas de jamón', 'jamon', 'all_words'],
    ['Croquetas de jamón', 'croquetas de ja', 'all_words'],
    ['Croquetas de jamón', 'croquetas de', 'all_words'],
    ['Croquetas de jamón', 'c', 'all_words'],
    ['Lasaña', 'la', 'all_words'],
    ['Tarta de queso', 'cheesecake', 'lexicon'],
    ['Grilled octopus', 'pulpo', 'lexicon'],
    ['Zumo de naranja', 'jugo de naranja', 'lexicon'],
    ['Pollo frito', 'chicken', 'lexicon'],
    ['Pollo picante frito', 'fried chicken', 'lexicon'],
    ['Pulpo a la brasa', 'octop', 'lexicon'],
    ['Hamburguesa doble', 'hamburgesa', 'corrected'],
    ['Croquetas de jamón', 'crokketas', 'corrected'],
    ['Smash burger', 'hamburgesa', 'corrected'],
    ['Zorongollo extremeño', 'zorongolo', 'corrected'],
  ])('"%s" is found by "%s" as %s', async (name, q, matchType) => {
    const town = createTown(server);
    await town.addDish(name);

    expect((await town.search({ q })).items).toMatchObject([{ name, matchType }]);
  });

  test.each([
    ['Pan-fried hake', 'bread'],
    ['Melón con jamón', 'lemon'],
    ['Tocino de cielo', 'bacon'],
    ['Peach cobbler', 'peas'],
    ['Croquetas de jamón', 'cro jamon'],
    ['Croquetas de jamón', 'croquetas de bacalao'],
    ['Pizza con gluten', 'pizza sin gluten'],
    ['Pho', 'pgo'],
  ])('"%s" is not found by "%s"', async (name, q) => {
    const town = createTown(server);
    await town.addDish(name);

    expect(await town.searchNames({ q })).toEqual([]);
  });

  test('three spellings of "Piña asada" are one dish, found by "pina"', async () => {
    const town = createTown(server);
    const { dish } = await town.addDish('Piña asada');
    await town.addDish('Piña asada'.normalize('NFD'), { placeId: dish.placeId });
    await town.addDish('PINA ASADA', { placeId: dish.placeId });

    expect((await town.search({ q: 'pina' })).items).toMatchObject([{ name: 'Piña asada', reviewCount: 3 }]);
  });

  test('a prefix with very many completions finds all of them', async () => {
    const town = createTown(server);
    const letters = [...'abcdefghijklmno'];
    await town.addDishes(
      'Gazpacho',
      ...letters.map((first) => letters.map((second) => `zq${first}${second}`).join(' ')),
    );

    expect(await town.searchNames({ q: 'zq' })).toHaveLength(letters.length);
  });
});

describe('explanations', () => {
  test('a translated result names the lexicon term', async () => {
    const town = createTown(server);
    await town.addDish('Tarta de queso al horno');

    expect(await town.search({ q: 'cheesecake' })).toMatchObject({
      translatedTerms: ['tarta de queso'],
      correctedText: null,
    });
  });

  test('a corrected result gives the corrected text', async () => {
    const town = createTown(server);
    await town.addDish('Croquetas de jamón');

    expect((await town.search({ q: 'crokketas de jamin' })).correctedText).toBe('croquetas de jamón');
  });

  test('a dish posted with a misspelling does not end the correction of that word', async () => {
    const town = createTown(server);
    await town.addDishes('Alvóndigas', 'Albóndigas en salsa');

    expect(await town.searchNames({ q: 'alvondigas' })).toEqual(['Alvóndigas', 'Albóndigas en salsa']);
  });
});

describe('cuisines and diets in the text', () => {
  test.each(['Italian', 'italiana', 'comida italiana', 'ital'])('"%s" finds that cuisine', async (q) => {
    const town = createTown(server);
    await town.addDish('Rigatoni', { cuisine: 'italian' });
    await town.addDish('Ramen', { cuisine: 'japanese' });

    expect((await town.search({ q })).items).toMatchObject([{ name: 'Rigatoni', matchType: 'cuisine' }]);
  });

  test('a cuisine combines with the other words', async () => {
    const town = createTown(server);
    await town.addDish('Curry verde', { cuisine: 'thai' });
    await town.addDish('Som tam', { cuisine: 'thai' });
    await town.addDish('Curry de cordero', { cuisine: 'indian' });

    expect(await town.searchNames({ q: 'curry tailandés' })).toEqual(['Curry verde']);
  });

  test.each(['pizza sin gluten', 'gluten-free pizza', 'sin gluten'])(
    '"%s" acts as the diet filter',
    async (q) => {
      const town = createTown(server);
      await town.addDish('Pizza margarita', { dietTags: ['gluten_free'] });
      await town.addDish('Pizza barbacoa sin gluten');

      expect(await town.search({ q })).toMatchObject({
        items: [{ name: 'Pizza margarita' }],
        dietFromText: ['gluten_free'],
      });
    },
  );

  test('an untagged dish is found by its whole name although the name has a diet phrase', async () => {
    const town = createTown(server);
    await town.addDishes('Vegan burger', 'Vegan burger deluxe', 'Burger');

    expect(await town.searchNames({ q: 'vegan burger' })).toEqual(['Vegan burger']);
  });

  test('a whole name does not relax the diet chip', async () => {
    const town = createTown(server);
    await town.addDish('Vegan burger');

    expect(await town.searchNames({ q: 'vegan burger', diet: 'vegan' })).toEqual([]);
  });
});

describe('odd text', () => {
  const ODD_TEXTS = [
    '%%',
    '__',
    `"'`,
    '\\\\',
    `a' | !b:*`,
    '🌮🌮',
    'de la',
    '麻婆豆腐',
    'Борщ',
    'كسكس',
    'ผัดไทย',
    '100%',
    '* @other',
  ];

  test.each(ODD_TEXTS)('%s finds the dish of that name and no other', async (text) => {
    const town = createTown(server);
    await town.addDishes(text, 'Gazpacho');

    expect(await town.searchNames({ q: text })).toEqual([text]);
  });

  test('a name with more bytes than an index entry holds is found', async () => {
    const buildMarks = (seed: number) =>
      Array.from({ length: 29 }, (_value, index) => 0x1dc0 + ((seed * 31 + index ** 3 * (seed + 1)) % 58));
    const name = Array.from({ length: 40 }, (_value, index) =>
      String.fromCodePoint(0x4e00 + index, ...buildMarks(index)),
    ).join(' ');
    const town = createTown(server);
    const { dish } = await town.addDish(name);

    expect((await town.search({ q: name })).items).toMatchObject([{ id: dish.id }]);
  });
});

describe('index upkeep', () => {
  test('a renamed dish is found by its new name only', async () => {
    const town = createTown(server);
    const { review, author } = await town.addDish('Salmorejo');

    await author.patch(`/reviews/${review.id}`, { dishName: 'Ajoblanco' });

    expect(await town.searchNames({ q: 'salmorejo' })).toEqual([]);
    expect(await town.searchNames({ q: 'ajoblanco' })).toEqual(['Ajoblanco']);
  });

  test('a word is corrected again once the only dish that spelled it so is deleted', async () => {
    const town = createTown(server);
    await town.addDish('Atascaburrillo');
    const { review, author } = await town.addDish('Atascaburillo');

    await author.delete(`/reviews/${review.id}`);

    expect(await town.searchNames({ q: 'atascaburillo' })).toEqual(['Atascaburrillo']);
  });
});
