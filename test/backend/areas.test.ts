import { createConnection } from '@platazo/backend/db/connection';
import { prepareDatabase } from '@platazo/backend/services/startup';
import type { Area } from '@platazo/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MADRID } from '../support/client';
import { useTestServer, type TestMember } from '../support/server';
import { createTestDatabase } from '../support/template-database';

const BARCELONA = { lat: 41.38, lng: 2.169 };
const CARACAS = { lat: 10.49, lng: -66.88 };

const server = useTestServer();
let member: TestMember;

beforeAll(async () => {
  member = await server.createMember();
});

async function searchAreas(q: string, position = {}): Promise<Area[]> {
  return (await server.guest.get('/places/search', { q, ...position })).areas;
}

describe('towns', () => {
  test.each([
    ['Seville', 'Seville', 'ES'],
    ['sevilla', 'Seville', 'ES'],
    ['Londres', 'London', 'GB'],
    ['nueva york', 'New York', 'US'],
    ['MALAGA', 'Málaga', 'ES'],
    ['la coruna', 'A Coruña', 'ES'],
    ['donostia', 'San Sebastián', 'ES'],
    ['Gerona', 'Girona', 'ES'],
    ['hospitalet', "L'Hospitalet de Llobregat", 'ES'],
    ['barc', 'Barcelona', 'ES'],
    ['Getafe, Madrid', 'Getafe', 'ES'],
    ['Valencia, Venezuela', 'Valencia', 'VE'],
    ['valencia venez', 'Valencia', 'VE'],
    ['Toledo, Estados Unidos', 'Toledo', 'US'],
    ['Paris, TX', 'Paris', 'US'],
    ['Ciudad de México', 'Mexico City', 'MX'],
    ['48001 Bilbao', 'Bilbao', 'ES'],
  ])('"%s" typed in Madrid finds %s, %s first', async (q, name, country) => {
    expect((await searchAreas(q, MADRID))[0]).toMatchObject({ name, country, postalCode: null });
  });

  test.each([
    [MADRID, 'ES'],
    [CARACAS, 'VE'],
  ])('the Valencia nearest to %j comes first', async (position, country) => {
    expect((await searchAreas('Valencia', position))[0]).toMatchObject({ country });
  });

  test('with no position the largest town comes first', async () => {
    expect((await searchAreas('Córdoba'))[0]).toMatchObject({ country: 'AR' });
  });

  test("town and country are named in the caller's language", async () => {
    const { body } = await server.guest.send('GET', '/places/search?q=London', undefined, {
      'accept-language': 'es',
    });

    expect(body.areas[0]).toMatchObject({ name: 'Londres', countryName: 'Reino Unido' });
  });

  test('two servers that start at once fill the table once', async () => {
    const database = await createTestDatabase();
    const [first, second] = [createConnection(database.url), createConnection(database.url)];
    onTestFinished(async () => {
      await Promise.all([first.pool.end(), second.pool.end()]);
      await database.drop();
    });

    await Promise.all([prepareDatabase(first), prepareDatabase(second)]);

    const { rows } = await first.pool.query('select count(*) from towns');
    expect(rows).toEqual(await server.query('select count(*) from towns'));
  });
});

describe('postal codes of places', () => {
  beforeAll(async () => {
    await member.createPlace({ ...BARCELONA, postalCode: '08001' });
    await member.createPlace({ ...MADRID, postalCode: '28004' });
    await member.createPlace({ ...MADRID, postalCode: '00000' });
    await member.createPlace({ lat: 51.5136, lng: -0.1365, postalCode: 'w1f 8zb' });
  });

  test.each([
    ['08001', 'Barcelona', '08001', 'Spain'],
    ['08001 Barcelona', 'Barcelona', '08001', 'Spain'],
    ['Barcelona, 08001', 'Barcelona', '08001', 'Spain'],
    [' 28 004', 'Madrid', '28004', 'Spain'],
    ['28.004', 'Madrid', '28004', 'Spain'],
    ['W1F8ZB', 'London', 'W1F 8ZB', 'United Kingdom'],
  ])('"%s" finds %s', async (q, name, postalCode, countryName) => {
    expect(await searchAreas(q)).toMatchObject([{ name, postalCode, countryName }]);
  });

  test.each(['00000', '99999', '8001'])('"%s" finds nothing', async (q) => {
    expect(await searchAreas(q)).toEqual([]);
  });

  test('the code of a hidden place finds nothing', async () => {
    const { id } = await member.createPlace({ postalCode: '28099' });
    await server.query('update places set is_hidden = true where id = $1', [id]);

    expect(await searchAreas('28099')).toEqual([]);
  });

  test('one place with the wrong code does not move the area', async () => {
    for (const position of [MADRID, MADRID, BARCELONA])
      await member.createPlace({ ...position, postalCode: '28012' });

    expect(await searchAreas('28012')).toMatchObject([{ name: 'Madrid', ...MADRID }]);
  });
});

describe('the nearest area', () => {
  test('names the town at a position', async () => {
    expect(await server.guest.get('/areas/nearest', MADRID)).toMatchObject({
      area: { name: 'Madrid', country: 'ES' },
    });
  });

  test('is null far from every town', async () => {
    expect(await server.guest.get('/areas/nearest', { lat: 90, lng: 0 })).toEqual({ area: null });
  });
});

test('the busiest area is the one with the most reviewed dishes', async () => {
  expect(await server.guest.get('/areas/busiest')).toEqual({ area: null });
  for (const position of [MADRID, BARCELONA, BARCELONA]) {
    await member.publishReview({ placeId: (await member.createPlace(position)).id });
  }

  expect(await server.guest.get('/areas/busiest')).toMatchObject({
    area: { name: 'Barcelona', ...BARCELONA },
  });
});
