import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const server = useTestServer();

describe('cuisine suggestion', () => {
  test.each([
    ['Tarta de queso', 'desserts'],
    ['Japanese cheesecake', 'desserts'],
    ['Coffee cake', 'desserts'],
    ['Tarta de café', 'desserts'],
    ['Arroz con leche', 'desserts'],
    ['CAFE CON LECHE', 'coffee'],
    ['Tacos de pulpo', 'mexican'],
    ['Octopus tacos', 'mexican'],
    ['Grilled octopus', 'seafood'],
    ['Beer-battered cod', 'seafood'],
    ['Paella de marisco', 'spanish'],
    ['Gambas al ajillo', 'tapas'],
    ['Brioche burger', 'american'],
    ['Pollo al curry', 'indian'],
    ['Curry tailandés', 'thai'],
    ['Copa de vino tinto', 'drinks'],
    ['Menú degustación', 'tasting_menu'],
  ])('"%s" is %s', async (dishName, cuisine) => {
    expect(await server.guest.get('/cuisines/suggestion', { q: dishName })).toEqual({ cuisine });
  });

  test.each(['Pollo al vino', 'French fries', 'Especial de la casa', '🌮', ''])(
    '"%s" gives no suggestion',
    async (dishName) => {
      expect(await server.guest.get('/cuisines/suggestion', { q: dishName })).toEqual({ cuisine: null });
    },
  );
});

describe('the language of a review', () => {
  async function publishNote(note: string, authorLanguage: string) {
    const author = await server.createMember({ language: authorLanguage });
    return (await author.publishReview({ note })).review;
  }

  test.each(['Brutal', 'q rico!!', 'Carrot cake espectacular', 'JUGOSISIMA', 'Crujiente y cremosa'])(
    '"%s" is Spanish although its author uses English',
    async (note) => {
      expect(await publishNote(note, 'en')).toMatchObject({ lang: 'es' });
    },
  );

  test.each([
    'The tortilla de patatas slaps',
    'Amazing pulpo a la gallega',
    'Don’t bother',
    'Crispy and creamy',
  ])('"%s" is English although its author uses Spanish', async (note) => {
    expect(await publishNote(note, 'es')).toMatchObject({ lang: 'en' });
  });

  test.each(['10/10 🔥', 'wow', 'Cheesecake!', 'Ramen top'])(
    '"%s" takes the language of its author',
    async (note) => {
      const reviews = await Promise.all([publishNote(note, 'es'), publishNote(note, 'en')]);

      expect(reviews).toMatchObject([{ lang: 'es' }, { lang: 'en' }]);
    },
  );
});
