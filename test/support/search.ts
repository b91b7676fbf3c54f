import { randomUUID } from 'node:crypto';
import { convertToRadians, EARTH_RADIUS_KM, type Position, type Viewport } from '@platazo/contract';
import { moveNorth } from './client';
import type { TestMember, TestServer } from './server';

export const wrapLongitude = (lng: number) => ((lng + 540) % 360) - 180;

/** Follows a great circle from `start`. `bearing` is in degrees clockwise from north. */
export function movePosition(start: Position, distanceKm: number, bearing: number): Position {
  const { sin, cos } = Math;
  const [lat, heading, angle] = [
    convertToRadians(start.lat),
    convertToRadians(bearing),
    distanceKm / EARTH_RADIUS_KM,
  ];
  const x = cos(lat) * cos(angle) - sin(lat) * sin(angle) * cos(heading);
  const y = sin(angle) * sin(heading);
  const z = sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(heading);
  return {
    lat: (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI,
    lng: wrapLongitude(start.lng + (Math.atan2(y, x) * 180) / Math.PI),
  };
}

export const SCREEN = { width: 390, height: 700 };

/** The viewport of a phone at a Mapbox zoom level, whose world is 512 pixels wide at zoom 0. */
export function buildViewport({ lat, lng }: Position, zoom: number): Viewport {
  const degreesPerPixel = 360 / (512 * 2 ** zoom);
  const lngSpan = (degreesPerPixel * SCREEN.width) / 2;
  const latSpan = (degreesPerPixel * SCREEN.height * Math.cos(convertToRadians(lat))) / 2;
  return {
    south: lat - latSpan,
    north: lat + latSpan,
    west: wrapLongitude(lng - lngSpan),
    east: wrapLongitude(lng + lngSpan),
  };
}

/** Publishes with a media row that has no file, which is much faster than encoding a photo. */
export async function publishWithoutUpload(
  server: TestServer,
  member: TestMember,
  fields: Record<string, unknown>,
) {
  const mediaId = randomUUID();
  await server.query(`insert into media (id, owner_id, storage_key, thumbhash) values ($1, $2, $1, 'hash')`, [
    mediaId,
    member.id,
  ]);
  return member.publishReview({ mediaId, ...fields });
}

let townCount = 0;

/** Returns helpers for an area far from every other test's, so that tests can share a server. */
export function createTown(server: TestServer, position?: Position) {
  townCount += 1;
  const center = position ?? { lat: 10 + 3 * (townCount % 10), lng: 3 * Math.floor(townCount / 10) };

  /** Posts one review per verdict, each by a new member, and returns the last reply with its author. */
  async function addDish(
    dishName: string,
    { distanceKm = 0, verdicts = ['very_good'], ...fields }: Record<string, any> = {},
  ) {
    let published: any;
    for (const verdict of verdicts) {
      const author = await server.createMember();
      fields.placeId ??= (await author.createPlace(fields.position ?? moveNorth(center, distanceKm))).id;
      published = {
        ...(await publishWithoutUpload(server, author, { dishName, verdict, ...fields })),
        author,
      };
    }
    return published;
  }

  async function addDishes(...dishNames: string[]) {
    for (const dishName of dishNames) await addDish(dishName);
  }

  const search = (query: object, client = server.guest) =>
    client.get('/dishes/search', { ...center, ...query });
  const searchNames = async (query: object, client = server.guest): Promise<string[]> =>
    (await search(query, client)).items.map((dish: any) => dish.name);

  return { center, addDish, addDishes, search, searchNames };
}
