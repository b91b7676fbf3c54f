import type { Position, Viewport } from '@platazo/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildViewport, createTown, SCREEN } from '../support/search';
import { useTestServer } from '../support/server';

const server = useTestServer();

const PIN_PIXELS = 48;

function computeMinPixelDistance(markers: Position[], { south, north, west, east }: Viewport): number {
  const distances = markers.flatMap((first, index) =>
    markers
      .slice(0, index)
      .map((second) =>
        Math.hypot(
          ((first.lng - second.lng) / (east - west)) * SCREEN.width,
          ((first.lat - second.lat) / (north - south)) * SCREEN.height,
        ),
      ),
  );
  return Math.min(...distances);
}

const getMarkers = (center: Position, zoom: number, filters = {}, client = server.guest) =>
  client.get('/map/markers', { ...buildViewport(center, zoom), ...filters });

const countPlaces = ({ pins, clusters }: any): number =>
  clusters.reduce((sum: number, cluster: any) => sum + cluster.placeCount, pins.length);

describe.each([
  ['unfiltered', {}],
  ['filtered', { q: 'paella' }],
])('%s markers', (_label, filters) => {
  describe('of 20 places on a spiral', () => {
    const town = createTown(server);
    beforeAll(async () => {
      for (let index = 0; index < 20; index += 1) {
        const offset = 0.00001 * 1.4 ** index;
        const position = {
          lat: town.center.lat + offset * Math.sin(index),
          lng: town.center.lng + offset * Math.cos(index),
        };
        await town.addDish('Paella', { position });
      }
    });

    test.each([8, 10, 12, 13])('count every place once at zoom %d', async (zoom) => {
      expect(countPlaces(await getMarkers(town.center, zoom, filters))).toBe(20);
    });

    test.each([13, 14.5, 16, 17.5, 19])('do not overlap at zoom %d', async (zoom) => {
      const { pins, clusters } = await getMarkers(town.center, zoom, filters);

      expect(pins.length + clusters.length).toBeGreaterThan(1);
      expect(
        computeMinPixelDistance([...pins, ...clusters], buildViewport(town.center, zoom)),
      ).toBeGreaterThan(PIN_PIXELS);
    });
  });

  test('places at one position become separate pins at street level', async () => {
    const town = createTown(server);
    await town.addDishes('Paella', 'Paella', 'Paella');

    const { pins, clusters } = await getMarkers(town.center, 18, filters);

    expect([pins.length, clusters.length]).toEqual([3, 0]);
    expect(computeMinPixelDistance(pins, buildViewport(town.center, 18))).toBeGreaterThan(PIN_PIXELS);
  });

  test('a place leaves the map with its last review', async () => {
    const town = createTown(server);
    const { review, author } = await town.addDish('Paella');
    const { dish } = await town.addDish('Paella');

    await author.delete(`/reviews/${review.id}`);

    expect(await getMarkers(town.center, 12, filters)).toMatchObject({
      pins: [{ placeId: dish.placeId, ...town.center }],
      clusters: [],
    });
  });

  test('a viewport across longitude 180 has the places on both sides', async () => {
    const town = createTown(server);
    const { lat } = town.center;
    for (const lng of [179.98, 180, -179.98]) await town.addDish('Paella', { position: { lat, lng } });

    expect((await getMarkers({ lat, lng: 180 }, 12, filters)).pins).toHaveLength(3);
  });

  test('the whole globe has every place', async () => {
    await createTown(server, { lat: -90, lng: 0 }).addDish('Paella');
    const places = await server.query('select from places where dish_count > 0');

    const markers = await server.guest.get('/map/markers', {
      south: -90,
      north: 90,
      west: -180,
      east: 180,
      ...filters,
    });

    expect(countPlaces(markers)).toBe(places.length);
  });
});

describe('text and filters', () => {
  const town = createTown(server);
  const filters = { q: 'burger', diet: 'vegan' };
  let bestMatch: any;
  beforeAll(async () => {
    const { placeId } = (await town.addDish('Hamburguesa de ternera', { verdicts: ['perfect'] })).dish;
    await town.addDish('Hamburguesa de tofu', { placeId, dietTags: ['vegan'], verdicts: ['good'] });
    bestMatch = await town.addDish('Hamburguesa de lentejas', { placeId, dietTags: ['vegan'] });
    await town.addDish('Falafel', { distanceKm: 2, dietTags: ['vegan'] });
  });

  test('a pin has the photo of the best matching dish', async () => {
    expect((await getMarkers(town.center, 12, filters)).pins).toMatchObject([
      { photoUrl: bestMatch.dish.photoUrl },
    ]);
  });

  test('a pin never has the photo of a blocked member', async () => {
    const viewer = await server.createMember();
    await viewer.put(`/users/${bestMatch.author.id}/block`);

    expect((await getMarkers(town.center, 12, filters, viewer)).pins).toMatchObject([{ photoUrl: null }]);
  });

  test('followedOnly keeps the places of followees', async () => {
    const viewer = await server.createMember();
    await viewer.put(`/users/${bestMatch.author.id}/follow`);

    const { pins } = await getMarkers(town.center, 12, { followedOnly: true }, viewer);

    expect(pins).toMatchObject([{ photoUrl: bestMatch.dish.photoUrl }]);
  });

  test('the sheet of a pin has the matching dishes by score', async () => {
    const { items } = await server.guest.get(`/map/places/${bestMatch.dish.placeId}/dishes`, filters);

    expect(items).toMatchObject([{ name: 'Hamburguesa de lentejas' }, { name: 'Hamburguesa de tofu' }]);
  });

  test('the list of a viewport pages through the matching dishes by score', async () => {
    const query = { ...buildViewport(town.center, 12), ...filters, limit: 1 };

    const firstPage = await server.guest.get('/map/dishes', query);
    const secondPage = await server.guest.get('/map/dishes', { ...query, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ name: 'Hamburguesa de lentejas' }]);
    expect(secondPage).toMatchObject({ items: [{ name: 'Hamburguesa de tofu' }], nextCursor: null });
  });
});

test('the sheet of a hidden place is 404', async () => {
  const { dish } = await createTown(server).addDish('Paella');
  await server.query('update places set is_hidden = true where id = $1', [dish.placeId]);

  expect((await server.guest.send('GET', `/map/places/${dish.placeId}/dishes`)).status).toBe(404);
});

test('a viewport whose south edge is north of its north edge is refused', async () => {
  expect((await server.guest.send('GET', '/map/markers?south=2&north=1&west=0&east=1')).status).toBe(400);
});
