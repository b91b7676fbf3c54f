import { endpoints, type Place } from '@platazo/contract';
import type { ApiClient } from '../../data/api-client';
import type { DraftPlace } from '../../data/store/drafts';

export function createDraftPlace(
  api: ApiClient,
  { id, name, lat, lng, address, postalCode, isConfirmedNew }: DraftPlace,
): Promise<Place> {
  return api.call(endpoints.createPlace, {
    body: { id, name, lat, lng, address, postalCode, confirmNew: isConfirmedNew },
  });
}
