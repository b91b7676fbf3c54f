import { endpoints, type Place } from '@platazo/contract';
import type { ApiClient } from '../../data/api-client';
import { hasErrorCode } from '../../data/request-error';
import type { DraftPlace } from '../../data/store/drafts';

export function createDraftPlace(
  api: ApiClient,
  { id, name, lat, lng, address, postalCode, isConfirmedNew }: DraftPlace,
): Promise<Place> {
  return api.call(endpoints.createPlace, {
    body: { id, name, lat, lng, address, postalCode, confirmNew: isConfirmedNew },
  });
}

/** Returns the places that a `similar_place` error suggests, or null for any other error. */
export function getSimilarPlaces(error: unknown): Place[] | null {
  return hasErrorCode(error, 'similar_place') ? (error.details.places as Place[]) : null;
}
