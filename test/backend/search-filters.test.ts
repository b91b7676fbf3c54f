import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { moveNorth } from '../support/client';
import { createTown, publishWithoutUpload } from '../support/search';
import { useTestServer } from '../support/server';
import { insertMembers } from '../support/social';

const server = useTestServer();

describe('filters', () => {
  test('the default radius of 5 km keeps the dish at 3 km and drops the one at 8 km', async () => {
    const town = createTown(server);
    await town.addDish('Near', { distanceKm: 3 });
    await town.addDish('Far', { distanceKm: 8 });

    expect((await town.search({})).items).toMatchObject([
      { name: 'Near', distanceKm: expect.closeTo(3), matchType: null },
    ]);
  });

  test('diet chips combine with AND, and a vegan dish is vegetarian', async () => {
    const town = createTown(server);
    await town.addDish('Both', { dietTags: ['vegan', 'gluten_free'] });
    await town.addDish('One', { dietTags: ['vegetarian'] });

    expect(await town.searchNames({ diet: 'vegetarian,gluten_free' })).toEqual(['Both']);
  });

  test('the verdict chip takes the lower median of a tie', async () => {
    const town = createTown(server);
    await town.addDish('Tied', { verdicts: ['very_good', 'perfect'] });
    await town.addDish('Majority', { verdicts: ['good', 'perfect', 'perfect'] });

    expect(await town.searchNames({ verdict: 'perfect' })).toEqual(['Majority']);
  });

  test('the top price is inclusive', async () => {
    const town = createTown(server);
    await town.addDish('At the limit', { price: 4.35 });
    await town.addDish('Over the limit', { price: 4.36 });

    expect(await town.searchNames({ maxPrice: 4.35 })).toEqual(['At the limit']);
  });

  async function createFollower(followeeId: string, otherFolloweeCount: number) {
    const viewer = await server.createMember();
    const followeeIds = [followeeId, ...(await insertMembers(server, otherFolloweeCount))];
    await server.query('insert into follows (follower_id, followee_id) select $1, unnest($2::uuid[])', [
      viewer.id,
      followeeIds,
    ]);
    return viewer;
  }

  test.each([0, 400, 1100])(
    'followedOnly keeps the dishes of followees, with %i more followees',
    async (count) => {
      const town = createTown(server);
      const { author } = await town.addDish('Followed');
      await town.addDish('Not followed');
      const viewer = await createFollower(author.id, count);

      expect(await town.searchNames({ followedOnly: true }, viewer)).toEqual(['Followed']);
    },
  );

  test.each([400, 1100])(
    'with %i followees, followedOnly finds a dish that ranks below many pages of others',
    async (count) => {
      const town = createTown(server);
      const { author } = await town.addDish('Followed', { distanceKm: 4 });
      const { dish, author: stranger } = await town.addDish('Not followed');
      for (let index = 0; index < 101; index += 1)
        await publishWithoutUpload(server, stranger, { dishName: `Tapa ${index}`, placeId: dish.placeId });
      const viewer = await createFollower(author.id, count);

      expect(await town.searchNames({ followedOnly: true, limit: 1 }, viewer)).toEqual(['Followed']);
    },
  );

  test('with many followees, followedOnly pages through their dishes in order', async () => {
    const town = createTown(server);
    const { author } = await town.addDish('Tapa 1', { distanceKm: 1 });
    for (const distanceKm of [4, 2, 3]) {
      const place = await author.createPlace(moveNorth(town.center, distanceKm));
      const fields = { dishName: `Tapa ${distanceKm}`, placeId: place.id, verdict: 'very_good' };
      await publishWithoutUpload(server, author, fields);
      await town.addDish('Not followed', { distanceKm: distanceKm - 0.5 });
    }
    const viewer = await createFollower(author.id, 400);

    const firstPage = await town.search({ followedOnly: true, limit: 2 }, viewer);
    const nextNames = await town.searchNames({ followedOnly: true, cursor: firstPage.nextCursor }, viewer);

    expect(firstPage.items.map((dish: any) => dish.name)).toEqual(['Tapa 1', 'Tapa 2']);
    expect(nextNames).toEqual(['Tapa 3', 'Tapa 4']);
  });

  test.each([
    'lat=91&lng=0',
    'lat=0',
    'lat=0&lng=0&radius=26',
    'lat=0&lng=0&diet=keto',
    'lat=0&lng=0&cursor=x',
    `lat=0&lng=0&q=${'a'.repeat(101)}`,
  ])('%s is refused', async (query) => {
    expect((await server.guest.send('GET', `/dishes/search?${query}`)).status).toBe(400);
  });
});

test('a page continues without a repeat or gap after the last dish of the previous page is deleted', async () => {
  const town = createTown(server);
  const { review, author } = await town.addDish('First', { distanceKm: 1 });
  await town.addDish('Second', { distanceKm: 2 });
  const { nextCursor } = await town.search({ limit: 1 });

  await author.delete(`/reviews/${review.id}`);
  await town.addDish('New best');

  expect(await town.search({ cursor: nextCursor })).toMatchObject({
    items: [{ name: 'Second' }],
    nextCursor: null,
  });
});

describe('alternatives to an empty search', () => {
  test('the nearest match outside the radius keeps the filters', async () => {
    const town = createTown(server);
    await town.addDish('Ramen shio', { distanceKm: 8 });
    await town.addDish('Ramen miso', { distanceKm: 60, dietTags: ['vegan'] });
    await town.addDish('Ramen shoyu', { distanceKm: 70, dietTags: ['vegan'] });

    const reply = await server.guest.get('/dishes/search/alternatives', {
      ...town.center,
      q: 'ramen',
      diet: 'vegan',
    });

    expect(reply.nearestMatch).toMatchObject({ name: 'Ramen miso', distanceKm: expect.closeTo(60) });
  });

  test('only a filter whose removal alone gives results is blocking', async () => {
    const town = createTown(server);
    await town.addDish('Ramen', { cuisine: 'japanese', price: 12 });

    const reply = await server.guest.get('/dishes/search/alternatives', {
      ...town.center,
      cuisine: 'japanese',
      maxPrice: 10,
    });

    expect(reply).toEqual({ nearestMatch: null, blockingFilters: ['maxPrice'] });
  });
});

describe('nearby cuisines', () => {
  test('each cuisine in the radius has the photo of its best dish', async () => {
    const town = createTown(server);
    await town.addDish('Ramen', { cuisine: 'japanese' });
    const { dish } = await town.addDish('Sushi', { cuisine: 'japanese', verdicts: ['perfect'] });
    await town.addDish('Tacos', { cuisine: 'mexican', distanceKm: 6 });
    await town.addDish('No cuisine');

    expect((await server.guest.get('/cuisines/nearby', town.center)).items).toMatchObject([
      { cuisine: 'japanese', photoUrl: dish.photoUrl },
    ]);
  });

  test('the photo of a blocked member is skipped', async () => {
    const town = createTown(server);
    const { dish } = await town.addDish('Ramen', { cuisine: 'japanese' });
    const { author } = await town.addDish('Sushi', { cuisine: 'japanese', verdicts: ['perfect'] });
    const viewer = await server.createMember();
    await viewer.put(`/users/${author.id}/block`);

    expect((await viewer.get('/cuisines/nearby', town.center)).items).toMatchObject([
      { photoUrl: dish.photoUrl },
    ]);
  });
});

describe('similar dishes', () => {
  test('they are the same dish in either language at other places', async () => {
    const town = createTown(server);
    const { dish } = await town.addDish('Tarta de queso');
    await town.addDish('Tarta de queso azul', { placeId: dish.placeId });
    await town.addDish('Cheesecake', { distanceKm: 2 });
    await town.addDish('Tarta de manzana', { distanceKm: 1 });

    expect((await server.guest.get(`/dishes/${dish.id}/similar`)).items).toMatchObject([
      { name: 'Cheesecake', distanceKm: expect.closeTo(2) },
    ]);
  });

  test('an unknown dish is 404', async () => {
    expect((await server.guest.send('GET', `/dishes/${randomUUID()}/similar`)).status).toBe(404);
  });
});
