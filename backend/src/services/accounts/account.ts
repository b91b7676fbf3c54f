import type { Account, endpoints, ValidatedInput } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext, Viewer } from '../../context';
import { runTransaction, violatesConstraint, type Transaction } from '../../db/connection';
import { buildPhotoUrl, lockActiveUser } from '../../db/users';
import { ApiError, requireFound } from '../../errors';
import { splitNameWords } from '../people/search';
import { attachMedia } from '../photos/media';

type AccountChanges = ValidatedInput<typeof endpoints.updateAccount>['body'];

/** Handles that could pass for the operator, with or without underscores and trailing digits. */
const OPERATOR_HANDLE =
  /^(platazo.*|admin|administrator|administrador|moderator|moderador|moderacion|support|soporte|staff|help|ayuda|official|oficial|root|system)\d*$/;

export async function loadAccount(context: AppContext, userId: string): Promise<Account> {
  const row = await context.db
    .selectFrom('users')
    .innerJoin('user_stats', 'user_stats.user_id', 'users.id')
    .selectAll('users')
    .select('following_count')
    .where('id', '=', userId)
    .executeTakeFirst();
  const user = requireFound(row, 'unauthenticated');
  return {
    id: user.id,
    handle: user.handle,
    displayName: user.display_name || (user.handle ?? ''),
    bio: user.bio,
    avatarUrl: user.avatar_media_id && buildPhotoUrl(context, user.avatar_media_id),
    email: user.email,
    phone: user.phone,
    language: user.language,
    dietPrefs: user.diet_prefs,
    role: user.role,
    hasAcceptedTerms: user.terms_accepted_at !== null,
    isHidden: user.is_hidden,
    followingCount: user.following_count,
    createdAt: user.created_at.toISOString(),
  };
}

async function replaceAvatar(
  transaction: Transaction,
  userId: string,
  mediaId: string | null,
): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('avatar_media_id')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.avatar_media_id === mediaId) return;
  if (mediaId) await attachMedia(transaction, userId, mediaId);
  await transaction.updateTable('users').set({ avatar_media_id: mediaId }).where('id', '=', userId).execute();
  await transaction.deleteFrom('media').where('id', '=', user.avatar_media_id).execute();
}

export async function updateAccount(
  { db }: AppContext,
  viewer: Pick<Viewer, 'id'>,
  changes: AccountChanges,
): Promise<void> {
  const { handle, displayName, bio, avatarMediaId } = changes;
  if (handle && OPERATOR_HANDLE.test(handle.replaceAll('_', ''))) throw new ApiError('handle_taken');
  const changesPublicProfile = [handle, displayName, bio, avatarMediaId].some((value) => value !== undefined);

  try {
    await runTransaction(db, async (transaction) => {
      // A hidden user may still change private preferences.
      if (changesPublicProfile) await lockActiveUser(transaction, viewer.id);
      if (avatarMediaId !== undefined) await replaceAvatar(transaction, viewer.id, avatarMediaId);
      await transaction
        .updateTable('users')
        .set({
          handle,
          display_name: displayName,
          name_words: displayName === undefined ? undefined : splitNameWords(displayName),
          bio,
          language: changes.language,
          diet_prefs: changes.dietPrefs,
          terms_accepted_at: sql`coalesce(terms_accepted_at, ${changes.acceptTerms ? new Date() : null})`,
        })
        .where('id', '=', viewer.id)
        .execute();
    });
  } catch (error) {
    throw violatesConstraint(error, 'users_handle_key') ? new ApiError('handle_taken') : error;
  }
}
