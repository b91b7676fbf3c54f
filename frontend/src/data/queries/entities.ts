import { endpoints, type Dish, type Place, type Review } from '@platazo/contract';
import { useState } from 'react';
import { useServices } from '../services';
import { listCachedEntities } from './cache';
import { useApiQuery } from './useApiQuery';

/** Returns the copy of an entity that a card already holds. `distinctKey` tells it from shorter shapes with its id. */
function useCachedCopy<Entity extends { id: string }>(
  id: string,
  distinctKey: keyof Entity,
): Entity | undefined {
  const { queryClient } = useServices();
  const [copy] = useState(
    () =>
      listCachedEntities<Entity>(
        queryClient,
        (candidate) => candidate.id === id && distinctKey in candidate,
      )[0],
  );
  return copy;
}

// These queries draw the card's copy at once, offline too, while their own request runs.

export function useDish(id: string) {
  const copy = useCachedCopy<Dish>(id, 'verdictCounts');
  return useApiQuery(
    endpoints.getDish,
    { params: { id } },
    { initialCopy: copy && { ownReviewId: null, ...copy } },
  );
}

export function useReview(id: string) {
  return useApiQuery(
    endpoints.getReview,
    { params: { id } },
    { initialCopy: useCachedCopy<Review>(id, 'likeCount') },
  );
}

export function usePlace(id: string) {
  return useApiQuery(
    endpoints.getPlace,
    { params: { id } },
    { initialCopy: useCachedCopy<Place>(id, 'dishCount') },
  );
}
