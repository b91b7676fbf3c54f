import { parsePrice } from '@platazo/contract';
import type { ApiClient } from '../../data/api-client';
import type { ReviewValues } from '../../data/store/drafts';
import type { PhotoFiles } from '../../device';
import { createDraftPlace } from '../place-picker/create-place';

export class PhotoMissingError extends Error {}

/** Returns the request fields of validated values, creating the place first if it exists on the device only. */
export async function prepareReviewFields(
  api: ApiClient,
  { place, verdict, priceText, mediaId, ...fields }: ReviewValues,
) {
  const price = parsePrice(priceText);
  if (!place || !verdict || price.status !== 'valid')
    throw new Error('prepareReviewFields requires a place, a verdict and a valid priceText.');
  const storedPlace = place.isNew ? await createDraftPlace(api, place) : place;
  return { place: storedPlace, fields: { ...fields, verdict, price: price.price, placeId: storedPlace.id } };
}

/** Uploads a stored photo and returns its media id. */
export async function uploadStoredPhoto(
  api: ApiClient,
  photoFiles: PhotoFiles,
  mediaId: string | null,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  // Android reports a missing file as a network error, which would be retried forever.
  const uri = mediaId && (await photoFiles.getUri(mediaId));
  if (!mediaId || !uri) throw new PhotoMissingError(`No photo file exists for mediaId=${mediaId}`);
  await api.uploadPhoto(mediaId, await photoFiles.createUploadPart(uri), onProgress);
  return mediaId;
}
