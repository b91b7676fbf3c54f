import type { DishFilters, MapCluster, MapPin, Viewport } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../../context';
import { hideParameter } from '../../db/parameters';
import { queryPrepared } from '../../db/connection';
import { selectDishCover } from '../../db/dishes';
import { buildPhotoUrl } from '../../db/users';
import {
  computeMarkerScale,
  MAX_TILE_ZOOM,
  mergeNearbyGroups,
  projectViewport,
  spreadPins,
  type PlaceGroup,
} from './marker-layout';
import { buildDishMatcher, listActiveFilters, type DishMatcher } from './matcher';
import { buildViewportRegion } from './regions';
import { selectScans } from './scans';
import { ANY_DISH_TERM_ID } from './vocabulary';

/** More than fit on a screen. */
const MAX_PIN_COUNT = 150;

interface MapMarkers {
  pins: MapPin[];
  clusters: MapCluster[];
}

/** Selects the `dish_id` of the best matching dishes of one place. */
export function selectPlaceMatches(matcher: DishMatcher, placeId: unknown, limit: number) {
  return sql<{ dish_id: string }>`
    select dish_id from search_postings
    where term_id = ${sql.lit(ANY_DISH_TERM_ID)} and place_id = ${placeId} and ${matcher.condition}
    order by score desc, dish_id limit ${sql.lit(limit)}`;
}

function selectMatchingPlaces(matcher: DishMatcher, viewport: Viewport) {
  const region = buildViewportRegion(viewport);
  const selectPostings = (scanCondition: RawBuilder<unknown>) => sql`lateral (
    select place_id, lat, lng from search_postings
    where ${scanCondition} and ${matcher.condition} and ${region.condition} offset 0
  ) as postings`;
  const postings = matcher.buildLookup
    ? selectPostings(matcher.buildLookup(region))
    : sql`(${selectScans(matcher, region)}) as scans,
      ${selectPostings(sql`term_id = scans.term_id and cell between first_cell and last_cell`)}`;
  return sql`select distinct place_id, lat, lng from ${postings}`;
}

/** Groups the rows `(place_id, lat, lng)` of `places` by tile. */
export function selectTileGroups(places: RawBuilder<unknown>, zoom: number) {
  return sql<PlaceGroup>`
    select concat_ws('/', ${zoom}::integer, x, y) as id, count(*)::integer as "placeCount", avg(lat) as lat,
      avg(lng) as lng, (array_agg(place_id))[1] as "placeId"
    from (${places}) as matching_places, lateral (select tile_x(lng, ${zoom}) as x, tile_y(lat, ${zoom}) as y) as tile
    group by x, y`;
}

/** Returns the stored totals of the tiles that intersect `viewport`. */
async function loadTileGroups(context: AppContext, viewport: Viewport, zoom: number): Promise<PlaceGroup[]> {
  const { northWest, southEast } = projectViewport(viewport);
  const getTileIndex = (coordinate: number) => Math.floor(coordinate * 2 ** zoom);
  const columns: number[] = [];
  for (let x = getTileIndex(northWest.x); x <= getTileIndex(southEast.x); x += 1) {
    // Longitude 180 has a column of its own, after the last one.
    columns.push(x, x % 2 ** zoom);
  }
  const tiles = await queryPrepared(
    context,
    sql<Omit<PlaceGroup, 'placeId'> & { place_id_xor: string }>`
    select concat_ws('/', zoom, x, y) as id, place_count as "placeCount", lat_sum::float8 / place_count as lat,
      lng_sum::float8 / place_count as lng, place_id_xor
    from map_tiles
    where zoom = (select ${zoom}::integer) and x = any(${hideParameter(columns, 'integer[]')})
      and y between ${getTileIndex(northWest.y)} and ${getTileIndex(southEast.y)} and place_count > 0`,
  );
  return tiles.map(({ place_id_xor, ...tile }) => ({
    ...tile,
    placeId: BigInt(`0b${place_id_xor}`).toString(16).padStart(32, '0'),
  }));
}

async function loadPins(
  context: AppContext,
  viewerId: string | null,
  matcher: DishMatcher,
  placeIds: string[],
): Promise<MapPin[]> {
  if (placeIds.length === 0) return [];
  const rows = await queryPrepared(
    context,
    sql<Omit<MapPin, 'photoUrl'> & { media_id: string | null }>`
    select places.id as "placeId", places.name as "placeName", places.lat, places.lng, cover.media_id,
      cover.thumbhash as "photoThumbhash"
    from places
    cross join lateral (${selectPlaceMatches(matcher, sql`places.id`, 1)}) as best
    left join ${selectDishCover(viewerId, 'best.dish_id')} as cover on true
    where places.id = any(${hideParameter(placeIds, 'uuid[]')})
    order by places.id`,
  );
  return rows.map(({ media_id, ...pin }) => ({
    ...pin,
    photoUrl: media_id && buildPhotoUrl(context, media_id),
  }));
}

export async function buildMarkers(
  context: AppContext,
  viewerId: string | null,
  matcher: DishMatcher,
  tileGroups: PlaceGroup[],
  spacing: number,
): Promise<MapMarkers> {
  const groups = mergeNearbyGroups(tileGroups, spacing);
  const pinnedPlaceIds = groups.filter((group) => group.placeCount === 1).map((group) => group.placeId);
  return {
    pins: await loadPins(context, viewerId, matcher, pinnedPlaceIds),
    clusters: groups.filter((group) => group.placeCount > 1),
  };
}

export async function getMapMarkers(
  context: AppContext,
  viewerId: string | null,
  query: DishFilters & Viewport,
): Promise<MapMarkers> {
  const matcher = await buildDishMatcher(context, viewerId, query, { readsAllMatches: true });
  const { spacing, tileZoom } = computeMarkerScale(query);

  if (tileZoom > MAX_TILE_ZOOM) {
    const places = await queryPrepared(
      context,
      sql<{ place_id: string }>`
      ${selectMatchingPlaces(matcher, query)} order by place_id limit ${sql.lit(MAX_PIN_COUNT)}`,
    );
    const pins = await loadPins(
      context,
      viewerId,
      matcher,
      places.map((place) => place.place_id),
    );
    return { pins: spreadPins(pins, spacing), clusters: [] };
  }

  const isFiltered = query.q !== '' || listActiveFilters(query).length > 0;
  const tileGroups = isFiltered
    ? await queryPrepared(context, selectTileGroups(selectMatchingPlaces(matcher, query), tileZoom))
    : await loadTileGroups(context, query, tileZoom);
  return buildMarkers(context, viewerId, matcher, tileGroups, spacing);
}
