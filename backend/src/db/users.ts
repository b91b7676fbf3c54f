import type { UserSummary } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../context';
import { ApiError, requireFound } from '../errors';
import { queryPrepared, type Transaction } from './connection';
import { hideParameter } from './parameters';

export function buildPhotoUrl({ publicUrl }: AppContext, mediaId: string): string {
  return `${publicUrl}/media/${mediaId}`;
}

/** True unless the viewer blocks, or is blocked by, the user in `userIdColumn`. */
export function isNotBlocked(viewerId: string | null, userIdColumn: string) {
  if (viewerId === null) return sql<boolean>`true`;
  return sql<boolean>`${sql.raw(userIdColumn)} <> all(array(
    select blocked_id from blocks where blocker_id = ${hideParameter(viewerId, 'uuid')}
    union all select blocker_id from blocks where blocked_id = ${hideParameter(viewerId, 'uuid')}))`;
}

/** True when the viewer may see the row of `users`. */
export function isUserVisible(viewerId: string | null) {
  return sql<boolean>`users.handle is not null
    and (not users.is_hidden or users.id = ${hideParameter(viewerId, 'uuid')}) and ${isNotBlocked(viewerId, 'users.id')}`;
}

/**
 * An EXISTS that runs once per row. Without OFFSET 0, the planner may hash all of the viewer's follows,
 * likes or list items to answer it for one page.
 */
export function existsPerRow(subquery: RawBuilder<unknown>) {
  return sql<boolean>`exists(${subquery} offset 0)`;
}

export function isFollowedBy(viewerId: string | null, userIdColumn: string) {
  if (viewerId === null) return sql<boolean>`false`;
  return existsPerRow(
    sql`select from follows where follower_id = ${hideParameter(viewerId, 'uuid')} and followee_id = ${sql.raw(userIdColumn)}`,
  );
}

/** Up to this many followees, hashing them once is cheaper than a lookup for each review. */
const MAX_HASHED_FOLLOWEE_COUNT = 1000;

/** True when the viewer follows the author of the row of `reviews`. For statements that test many reviews. */
export function isAuthorFollowed(viewerId: string | null) {
  const viewer = hideParameter(viewerId, 'uuid');
  return sql<boolean>`case
    when (select following_count from user_stats where user_id = ${viewer}) <= ${sql.lit(MAX_HASHED_FOLLOWEE_COUNT)}
    then reviews.author_id in (select followee_id from follows where follower_id = ${viewer})
    else ${isFollowedBy(viewerId, 'reviews.author_id')} end`;
}

export interface UserSummaryRow {
  user_id: string;
  handle: string;
  display_name: string;
  avatar_media_id: string | null;
  is_followed: boolean;
}

export function selectUserSummary(viewerId: string | null) {
  return sql`users.id as user_id, users.handle, users.display_name, users.avatar_media_id,
    ${isFollowedBy(viewerId, 'users.id')} as is_followed`;
}

export function buildUserSummary(context: AppContext, row: UserSummaryRow): UserSummary {
  return {
    id: row.user_id,
    handle: row.handle,
    displayName: row.display_name || row.handle,
    avatarUrl: row.avatar_media_id && buildPhotoUrl(context, row.avatar_media_id),
    isFollowed: row.is_followed,
  };
}

/** Returns the users that the viewer may see, in the order of `userIds`. */
export async function loadUserSummaries(
  context: AppContext,
  viewerId: string | null,
  userIds: string[],
): Promise<UserSummary[]> {
  const rows = await queryPrepared(
    context,
    sql<UserSummaryRow>`
    select ${selectUserSummary(viewerId)}
    from unnest(${hideParameter(userIds, 'uuid[]')}) with ordinality as requested (id, position)
    join users on users.id = requested.id
    where ${isUserVisible(viewerId)}
    order by requested.position`,
  );
  return rows.map((row) => buildUserSummary(context, row));
}

export async function requireVisibleUser(
  context: AppContext,
  viewerId: string | null,
  userId: string,
): Promise<void> {
  const [user] = await queryPrepared(
    context,
    sql<{ id: string }>`select id from users where id = ${userId} and ${isUserVisible(viewerId)}`,
  );
  requireFound(user);
}

/**
 * Serializes the writes of one user, and makes them wait for a concurrent hide or removal of the account.
 * Lock order everywhere: users, then places, each by id, then reviews and counters.
 */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('is_hidden')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (requireFound(user, 'unauthenticated').is_hidden) throw new ApiError('account_hidden');
}
