import { computeDistanceKm, type Area, type Place, type Position } from '@platazo/contract';
import type { QueryClient } from '@tanstack/react-query';
import minBy from 'lodash/minBy';
import { listCachedEntities } from '../../data/queries/cache';

const MAX_DISTANCE_KM = 100;

/** Returns the country of the nearest cached place or town, so that a place added offline has the local currency. */
export function findNearbyCountry(queryClient: QueryClient, position: Position): string | null {
  const nearest = minBy(
    listCachedEntities<Place | Area>(queryClient, (candidate) => Boolean(candidate.country)),
    (candidate) => computeDistanceKm(position, candidate),
  );
  return nearest && computeDistanceKm(position, nearest) <= MAX_DISTANCE_KM ? nearest.country : null;
}
