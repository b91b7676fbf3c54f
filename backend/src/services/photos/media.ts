import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES, type PhotoSize } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared, type Database, type Transaction } from '../../db/connection';
import { isNotBlocked } from '../../db/users';
import { ApiError, requireFound } from '../../errors';
import type { EncodedPhoto } from './encoding';

const UNATTACHED_LIFETIME = '24 hours';

const getFileKey = (storageKey: string, size: PhotoSize) =>
  `${storageKey.slice(0, 2)}/${storageKey}-${size}.webp`;

function rejectStorageFailure(cause: unknown): never {
  throw new ApiError('storage_unavailable', undefined, { cause });
}

async function schedulePhotoRemoval(db: Database, storageKey: string, delay: string): Promise<void> {
  await sql`select schedule_photo_removal(${storageKey}, ${delay})`.execute(db);
}

async function writePhotoFiles(
  { photoStore }: AppContext,
  storageKey: string,
  photo: EncodedPhoto,
): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await photoStore.write(getFileKey(storageKey, size), photo.files[size]).catch(rejectStorageFailure);
  }
}

/** Stores a photo and returns its media id. Repeating a `mediaId` keeps the first photo. */
export async function storePhoto(
  context: AppContext,
  ownerId: string,
  photo: EncodedPhoto,
  mediaId: string = randomUUID(),
): Promise<string> {
  const { db } = context;
  const storageKey = randomUUID();
  // Scheduled before the files exist, so that a crash cannot orphan them. The job skips attached photos.
  await schedulePhotoRemoval(db, storageKey, UNATTACHED_LIFETIME);
  let isStored = false;
  try {
    await writePhotoFiles(context, storageKey, photo);
    const media = await db
      .insertInto('media')
      .values({ id: mediaId, owner_id: ownerId, storage_key: storageKey, thumbhash: photo.thumbhash })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ is_attached: sql`media.is_attached` }))
      .returning(['owner_id', 'storage_key'])
      .executeTakeFirstOrThrow();
    isStored = media.storage_key === storageKey;
    if (media.owner_id !== ownerId) throw new ApiError('id_conflict');
    return mediaId;
  } finally {
    if (!isStored) await schedulePhotoRemoval(db, storageKey, '0');
  }
}

/** Claims an upload for one review or avatar. Only its uploader can. */
export async function attachMedia(transaction: Transaction, ownerId: string, mediaId: string): Promise<void> {
  const media = await transaction
    .selectFrom('media')
    .select('is_attached')
    .where('id', '=', mediaId)
    .where('owner_id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (requireFound(media, 'media_not_found').is_attached) throw new ApiError('media_in_use');
  await transaction.updateTable('media').set({ is_attached: true }).where('id', '=', mediaId).execute();
}

/** Returns the storage key of a photo that the viewer may see. */
export async function findVisibleStorageKey(
  context: AppContext,
  viewerId: string | null,
  mediaId: string,
): Promise<string | null> {
  const [media] = await queryPrepared(
    context,
    sql<{ storage_key: string }>`
    select storage_key from media join users on users.id = media.owner_id
    where media.id = ${mediaId} and not users.is_hidden and ${isNotBlocked(viewerId, 'users.id')}
      and not exists(select from reviews where media_id = media.id and not is_visible)`,
  );
  return media?.storage_key ?? null;
}

export function readPhotoFile(
  { photoStore }: AppContext,
  storageKey: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  return photoStore.read(getFileKey(storageKey, size)).catch(rejectStorageFailure);
}

/** Deletes the row and files of a photo unless a review or an avatar uses it. */
export async function removeUnusedPhoto({ db, photoStore }: AppContext, storageKey: string): Promise<void> {
  await db
    .deleteFrom('media')
    .where('storage_key', '=', storageKey)
    .where('is_attached', '=', false)
    .execute();
  const attachedMedia = await db
    .selectFrom('media')
    .select('id')
    .where('storage_key', '=', storageKey)
    .executeTakeFirst();
  if (attachedMedia) return;
  await Promise.all(PHOTO_SIZES.map((size) => photoStore.delete(getFileKey(storageKey, size))));
}
