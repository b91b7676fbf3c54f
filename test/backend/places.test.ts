import { randomUUID } from 'node:crypto';
import { computeDistanceKm, type Place } from '@platazo/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { MADRID, moveNorth } from '../support/client';
import { useTestServer, type TestMember } from '../support/server';

const server = useTestServer();
let member: TestMember;
let usedPositionCount = 0;

beforeAll(async () => {
  member = await server.createMember();
});

function getUnusedPosition() {
  usedPositionCount += 1;
  return moveNorth(MADRID, usedPositionCount);
}

const hidePlace = (placeId: string) =>
  server.query('update places set is_hidden = true where id = $1', [placeId]);
const listNames = (page: { items: { name: string }[] }) => page.items.map((item) => item.name);

async function searchPlaceIds(query: object): Promise<string[]> {
  const { items } = await server.guest.get('/places/search', query);
  return items.map((place: Place) => place.id);
}

describe('adding a place', () => {
  test('a guest reads the new place with its derived city and country', async () => {
    const fields = { name: 'Casa Nueva', ...MADRID, address: 'Calle Mayor 1', postalCode: '28013' };
    const { id } = await member.post('/places', fields);

    expect(await server.guest.get(`/places/${id}`)).toEqual({
      ...fields,
      id,
      city: 'Madrid',
      country: 'ES',
      dishCount: 0,
    });
  });

  test.each([
    ['the Salamanca district', 40.4297, -3.6797, 'Madrid', 'ES'],
    ['Chamartín, which GeoNames lists as a town', 40.4621, -3.6766, 'Madrid', 'ES'],
    ['Barajas, which is nearer to Coslada', 40.4737, -3.5777, 'Madrid', 'ES'],
    ['the suburb of Getafe', 40.3083, -3.7327, 'Getafe', 'ES'],
    ['Gràcia', 41.4036, 2.1566, 'Barcelona', 'ES'],
    ['the Zócalo', 19.4326, -99.1332, 'Ciudad de México', 'MX'],
    ['Soho', 51.5136, -0.1365, 'London', 'GB'],
    ['the mid-Atlantic', 30, -40, '', null],
  ])('derives the city of %s', async (_description, lat, lng, city, country) => {
    expect(await member.createPlace({ lat, lng })).toMatchObject({ city, country });
  });

  test('concurrent repeats of one id all return the same place', async () => {
    const body = { id: randomUUID(), name: 'Bar Repetido', ...getUnusedPosition() };

    const places = await Promise.all([1, 2, 3].map(() => member.post('/places', body)));

    expect(places).toMatchObject([body, body, body]);
  });

  test("another member's id is refused", async () => {
    const { id } = await member.createPlace();
    const otherMember = await server.createMember();

    const response = await otherMember.send('POST', '/places', { id, name: 'Otro', ...getUnusedPosition() });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test('repeating the id of a hidden place does not reveal it', async () => {
    const body = { id: randomUUID(), name: 'Bar Oculto', ...getUnusedPosition() };
    await member.post('/places', body);
    await hidePlace(body.id);

    expect((await member.send('POST', '/places', body)).status).toBe(404);
  });
});

test('the id of a merged place returns the place that it was merged into', async () => {
  const [duplicate, original] = [await member.createPlace(), await member.createPlace()];
  await hidePlace(duplicate.id);
  await server.query('insert into merged_places values ($1, $2)', [duplicate.id, original.id]);

  expect(await server.guest.get(`/places/${duplicate.id}`)).toEqual(original);
});

describe('similar places', () => {
  async function addNextTo(existingName: string, name: string, distanceKm = 0.02) {
    const position = getUnusedPosition();
    const existingPlace = await member.createPlace({ name: existingName, ...position });
    const response = await member.send('POST', '/places', { name, ...moveNorth(position, distanceKm) });
    return { existingPlace, response };
  }

  test.each([
    ['Café Comercial', 'CAFE  COMERCIAL'],
    ['Bar La Peña', 'Restaurante Pena'],
    ['Casa Dani', 'Dani, Casa'],
    ["McDonald's", 'Mc Donalds'],
    ['Los Caracoles', 'El Caracol'],
    ['La Ardosa', 'Bodega Ardoza'],
    ['Sobrino de Botín', 'Botin'],
    ['El Bar', 'Bar'],
    ['🌮', '🌮'],
  ])('"%s" is suggested instead of "%s"', async (existingName, name) => {
    const { existingPlace, response } = await addNextTo(existingName, name);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'similar_place', details: { places: [existingPlace] } },
    });
  });

  test.each([
    ['Bar Manolo', 'Bar Antonio'],
    ['Bar Sol', 'Bar Sal'],
    ['Puesto 1201', 'Puesto 1202'],
    ['🌮', '🍕'],
  ])('"%s" does not stand in the way of "%s"', async (existingName, name) => {
    expect((await addNextTo(existingName, name)).response.status).toBe(200);
  });

  test.each([
    [0.049, 409],
    [0.051, 200],
  ])('the same name %f km away answers %i', async (distanceKm, status) => {
    expect((await addNextTo('Bar Límite', 'Bar Límite', distanceKm)).response.status).toBe(status);
  });

  test('confirmNew adds the place anyway', async () => {
    const body = { name: 'Bar Gemelo', ...getUnusedPosition() };
    const first = await member.post('/places', body);

    const second = await member.post('/places', { ...body, confirmNew: true });

    expect(second.id).not.toBe(first.id);
  });

  test('a hidden place is not suggested', async () => {
    const body = { name: 'Bar Cerrado', ...getUnusedPosition() };
    await hidePlace((await member.post('/places', body)).id);

    expect((await member.send('POST', '/places', body)).status).toBe(200);
  });

  test('members who add one place at once, on both sides of longitude 180, create it once', async () => {
    const members = await Promise.all(Array.from({ length: 6 }, () => server.createMember()));

    const responses = await Promise.all(
      members.map((author, index) =>
        author.send('POST', '/places', {
          name: 'Meridian Grill',
          lat: -16.8,
          lng: index % 2 ? 179.9999 : -179.9999,
        }),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  });
});

describe('searching places', () => {
  test.each([
    ['Chocolatería San Ginés', 'choco'],
    ['Chocolatería San Ginés', 'GINES san'],
    ['Chocolateria San Gines', 'chocolatería gin'.normalize('NFD')],
    ['Museo Jamón', 'museo del jamon'],
    ['El Tomate', 'tomates'],
    ["L'Oliva", 'oliva'],
    ['Wendy’s', "wendy's"],
    ['Wok-Garden', 'garden'],
    ['Lhardy', 'restaurante lhardy'],
    ['Straße 100', 'strasse 10'],
    ['Пельменная', 'пельм'],
    ['すし匠', 'すし'],
  ])('"%s" is found by "%s"', async (name, q) => {
    const { id } = await member.createPlace({ name });

    expect(await searchPlaceIds({ q, ...MADRID })).toContain(id);
  });

  test('every typed word must match', async () => {
    await member.createPlace({ name: 'Rincón Azul' });

    expect(await searchPlaceIds({ q: 'rincon verde' })).toEqual([]);
  });

  test('a renamed place is found by its new name only', async () => {
    const { id } = await member.createPlace({ name: 'Antiguo' });
    await server.query("update places set name = 'Moderno' where id = $1", [id]);

    expect(await searchPlaceIds({ q: 'moderno' })).toEqual([id]);
    expect(await searchPlaceIds({ q: 'antiguo' })).toEqual([]);
  });

  test.each(['', 'fantasma'])('a hidden place is not found by "%s"', async (q) => {
    const position = getUnusedPosition();
    const { id } = await member.createPlace({ name: 'Fantasma', ...position });
    await hidePlace(id);

    expect(await searchPlaceIds({ q, ...position })).not.toContain(id);
  });

  test('results are the nearest matches, anywhere on the globe', async () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    for (const position of fc.sample(positionArbitrary, { numRuns: 40, seed: 1 })) {
      await member.createPlace({ name: 'Mundial', ...position });
    }
    const places = await server.query('select name, lat, lng from places where not is_hidden');

    const property = fc.asyncProperty(
      positionArbitrary,
      fc.constantFrom('', 'Mundial'),
      async (position, q) => {
        const { items } = await server.guest.get('/places/search', { q, ...position });
        const expectedDistances = places
          .filter((place) => place.name.startsWith(q))
          .map((place) => computeDistanceKm(position, place))
          .sort((first, second) => first - second)
          .slice(0, 20);
        expect(items).toMatchObject(
          expectedDistances.map((distance) => ({ distanceKm: expect.closeTo(distance) })),
        );
      },
    );
    await fc.assert(property, { numRuns: 30, seed: 2 });
  });

  test.each([
    '%',
    "'",
    '\\',
    'a & | ! (b:*',
    '🌮',
    'de la',
    ',,,',
    '1, 2',
    'ŉ ʺ',
    'मसाला डोसा',
    'x'.repeat(100),
  ])('odd text %j is not an error', async (q) => {
    expect((await server.guest.send('GET', `/places/search?${new URLSearchParams({ q })}`)).status).toBe(200);
  });
});

describe('searching among thousands of places', () => {
  const denseServer = useTestServer();

  beforeAll(async () => {
    await denseServer.query(`
      insert into places (name, lat, lng, cell)
      select case when index <= 3500 then 'Cercano ' else 'Lejano ' end || index, index / 1000.0, 0, 0
      from generate_series(6000, 1, -1) as index
      union all select 'Taberna ' || index, index / 10.0, 0, 0 from generate_series(1, 30) as index`);
  });

  test.each([
    ['cercano', 'Cercano', 1],
    ['lejano', 'Lejano', 3501],
    ['ce', 'Cercano', 1],
    ['le', 'Lejano', 3501],
    ['taberna', 'Taberna', 1],
  ])('"%s" gives the nearest twenty matches', async (q, name, firstIndex) => {
    const expectedNames = Array.from({ length: 20 }, (_value, offset) => `${name} ${firstIndex + offset}`);

    expect(listNames(await denseServer.guest.get('/places/search', { q, lat: 0, lng: 0 }))).toEqual(
      expectedNames,
    );
  });
});

describe('the dishes of a place', () => {
  let dishesPath: string;

  beforeAll(async () => {
    const { id: placeId } = await member.createPlace();
    dishesPath = `/places/${placeId}/dishes`;
    await member.publishReview({ placeId, dishName: 'Tortilla de patatas', verdict: 'very_good' });
    await member.publishReview({ placeId, dishName: 'Croquetas de jamón', verdict: 'perfect' });
    await member.publishReview({ placeId, dishName: 'Torrija', verdict: 'good' });
    const { review } = await member.publishReview({ placeId, dishName: 'Torreznos' });
    await member.delete(`/reviews/${review.id}`);
  });

  test('reviewed dishes are paged by score', async () => {
    const firstPage = await server.guest.get(dishesPath, { limit: 2 });
    const secondPage = await server.guest.get(dishesPath, { limit: 2, cursor: firstPage.nextCursor });

    expect(listNames(firstPage)).toEqual(['Croquetas de jamón', 'Tortilla de patatas']);
    expect(secondPage).toMatchObject({ items: [{ name: 'Torrija' }], nextCursor: null });
  });

  test.each([
    ['tor', ['Tortilla de patatas', 'Torrija']],
    ['JAMON croq', ['Croquetas de jamón']],
    ['crokketas', ['Croquetas de jamón']],
    ['tortila de patata', ['Tortilla de patatas']],
    ['torrijas caramelizadas', ['Torrija']],
    ['croquetas de boletus', []],
    ['%', []],
  ])('"%s" suggests %j', async (q, expectedNames) => {
    expect(listNames(await server.guest.get(dishesPath, { q }))).toEqual(expectedNames);
  });

  test.each(['', '/dishes'])('/places/:id%s of a hidden place is 404', async (suffix) => {
    const { id } = await member.createPlace();
    await hidePlace(id);

    expect((await server.guest.send('GET', `/places/${id}${suffix}`)).status).toBe(404);
  });
});
