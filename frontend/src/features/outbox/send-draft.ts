import { endpoints } from '@platazo/contract';
import isEqual from 'lodash/isEqual';
import { describeError, hasErrorCode, isTransientError } from '../../data/request-error';
import type { Services } from '../../data/services';
import {
  completeDraft,
  deleteDraft,
  QUEUED_DRAFT,
  resolveDraftPlace,
  setUploadProgress,
  updateDraft,
  type Draft,
  type DraftFailure,
  type PublishResult,
} from '../../data/store/drafts';
import { getSimilarPlaces } from '../place-picker/create-place';
import { PhotoMissingError, prepareReviewFields, uploadStoredPhoto } from './upload';

/** Sends the place, the photo and the review. Each carries an id from the draft, so any step can be repeated. */
async function publishDraft(
  { createSessionClient, device, store }: Services,
  draft: Draft,
): Promise<PublishResult> {
  const api = createSessionClient();
  const { id, values, unconfirmedValues } = draft;

  const { place, fields } = await prepareReviewFields(api, values);
  if (values.place?.isNew) store.dispatch(resolveDraftPlace({ placeId: values.place.id, place }));
  const mediaId = await uploadStoredPhoto(api, device.photoFiles, values.mediaId, (fraction) =>
    store.dispatch(setUploadProgress(fraction)),
  );

  const sentValues = { ...values, place };
  const body = { ...fields, mediaId, replace: draft.replacesEarlierReview };
  store.dispatch(updateDraft({ id, unconfirmedValues: unconfirmedValues ?? sentValues }));
  const result = await api.call(endpoints.publishReview, { body: { id, ...body } });
  if (!unconfirmedValues || isEqual(unconfirmedValues, sentValues)) return result;

  // The draft was edited after a request whose reply was lost, so the server may hold the older values.
  await api.call(endpoints.updateReview, { params: { id }, body });
  return api.call(endpoints.publishReview, { body: { id, ...body } });
}

function classifyFailure(error: unknown): DraftFailure {
  if (error instanceof PhotoMissingError) return { type: 'photo_missing' };
  if (hasErrorCode(error, 'already_reviewed')) return { type: 'already_reviewed' };
  const places = getSimilarPlaces(error);
  if (places) return { type: 'similar_place', places };
  return { type: isTransientError(error) ? 'transient' : 'rejected', message: describeError(error) };
}

/** Tries to publish one queued draft and records the outcome on it. Never rejects. */
export async function sendDraft(services: Services, draft: Draft): Promise<void> {
  const { store, queryClient } = services;
  const { id } = draft;
  store.dispatch(setUploadProgress(0));
  store.dispatch(updateDraft({ id, status: 'uploading', failure: null }));
  try {
    store.dispatch(completeDraft(await publishDraft(services, draft)));
    void queryClient.invalidateQueries();
  } catch (error) {
    if (hasErrorCode(error, 'review_removed')) {
      store.dispatch(deleteDraft(id));
    } else if (hasErrorCode(error, 'unauthenticated')) {
      // It waits for its owner to sign in again.
      store.dispatch(updateDraft({ id, ...QUEUED_DRAFT }));
    } else {
      const failure = classifyFailure(error);
      store.dispatch(updateDraft({ id, status: 'failed', failure, isQueued: failure.type === 'transient' }));
    }
  }
}
