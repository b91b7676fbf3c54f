import type { DishFilters, MapCluster, MapPin, Viewport } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { selectDishCover } from '../../db/dishes';
import { hideParameter } from '../../db/parameters';
import { buildPhotoUrl } from '../../db/users';
import { projectPosition } from '../../geo/mercator';
import {
  computeMarkerScale,
  MAX_TILE_ZOOM,
  mergeNearbyGroups,
  spreadPins,
  type PlaceGroup,
} from './marker-layout';
import { buildDishMatcher, type DishMatcher } from './matcher';
import { forEachMatchingPlace, listMatchesByScore } from './place-matches';
import { buildViewportRegion, listRegionBlocks } from './regions';

/** More than fit on a screen. */
const MAX_PIN_COUNT = 150;

interface MapMarkers {
  pins: MapPin[];
  clusters: MapCluster[];
}

/** Groups the places that have a match by map tile. Beyond MAX_TILE_ZOOM each place is a group of its own. */
function groupMatchingPlaces(matcher: DishMatcher, zoom: number): PlaceGroup[] {
  const { index, region } = matcher;
  const tileCount = 2 ** zoom;
  // Keys count from the viewport's first row of tiles, which keeps them small integers.
  const firstTileY = Math.floor(projectPosition({ lat: region.bounds.north, lng: 0 }).y * tileCount);
  const groups = new Map<number, PlaceGroup>();
  for (const { block } of matcher.interpretations.length > 0 ? listRegionBlocks(index, region) : []) {
    const { columns } = block.places;
    forEachMatchingPlace(matcher, block, (placeRow, firstMatchRow, dishEnd) => {
      const tileX = Math.floor((columns.x[placeRow] ?? 0) * tileCount);
      const tileY = Math.floor((columns.y[placeRow] ?? 0) * tileCount);
      const key = zoom > MAX_TILE_ZOOM ? groups.size : (tileY - firstTileY) * (tileCount + 1) + tileX;
      let group = groups.get(key);
      if (!group) {
        const findDishId = () => listMatchesByScore(matcher, block.dishes, firstMatchRow, dishEnd)[0];
        group = { id: `${zoom}/${tileX}/${tileY}`, placeCount: 0, lat: 0, lng: 0, findDishId };
        groups.set(key, group);
      }
      group.placeCount += 1;
      group.lat += ((columns.lat[placeRow] ?? 0) - group.lat) / group.placeCount;
      group.lng += ((columns.lng[placeRow] ?? 0) - group.lng) / group.placeCount;
    });
  }
  return [...groups.values()];
}

async function loadPins(
  context: AppContext,
  viewerId: string | null,
  groups: PlaceGroup[],
): Promise<MapPin[]> {
  if (groups.length === 0) return [];
  const dishIds = groups.map((group) => group.findDishId());
  const rows = await queryPrepared(
    context,
    sql<Omit<MapPin, 'photoUrl'> & { media_id: string | null }>`
    select places.id as "placeId", places.name as "placeName", places.lat, places.lng, cover.media_id,
      cover.thumbhash as "photoThumbhash"
    from dishes
    join places on places.id = dishes.place_id
    left join ${selectDishCover(viewerId, 'dishes.id')} as cover on true
    where dishes.id = any(${hideParameter(dishIds, 'uuid[]')}) and review_count > 0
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
  tileGroups: PlaceGroup[],
  spacing: number,
): Promise<MapMarkers> {
  const groups = mergeNearbyGroups(tileGroups, spacing);
  const singlePlaces = groups.filter((group) => group.placeCount === 1);
  return {
    pins: await loadPins(context, viewerId, singlePlaces),
    clusters: groups.filter((group) => group.placeCount > 1),
  };
}

export async function getMapMarkers(
  context: AppContext,
  viewerId: string | null,
  query: DishFilters & Viewport,
): Promise<MapMarkers> {
  const { spacing, tileZoom } = computeMarkerScale(query);
  const matcher = await buildDishMatcher(context, viewerId, query, buildViewportRegion(query));
  const groups = groupMatchingPlaces(matcher, tileZoom);
  if (tileZoom <= MAX_TILE_ZOOM) return buildMarkers(context, viewerId, groups, spacing);
  const pins = await loadPins(context, viewerId, groups.slice(0, MAX_PIN_COUNT));
  return { pins: spreadPins(pins, spacing), clusters: [] };
}
