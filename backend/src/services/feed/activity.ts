import {
  MAX_UNREAD_COUNT,
  type ActivityGroup,
  type Page,
  type PageQuery,
  type ReportTargetType,
} from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared, type Transaction } from '../../db/connection';
import { decodeTimeCursor, encodeCursor, type TimeKey } from '../../db/paging';
import type { Row } from '../../db/tables';
import { buildPhotoUrl, isNotBlocked, loadUserSummaries } from '../../db/users';

/** Bounds the work of a page. A group with more activities continues on the next page. */
const MAX_ACTIVITIES_PER_PAGE = 200;
const MAX_ACTORS_PER_GROUP = 3;

interface ActivityRow extends Pick<Row<'activities'>, 'id' | 'type' | 'actor_id' | 'created_at'> {
  /** The liked review or saved list; a moderation notice's own id; null for a follow. */
  subject_id: string | null;
  is_unread: boolean;
}

interface RowGroup {
  newest: ActivityRow;
  actorIds: string[];
}

interface ModerationNotice {
  userId: string;
  type: 'hidden' | 'restored';
  targetType: ReportTargetType;
  targetId: string;
  title: string;
}

/** The caller announces it with `realtime.announceActivity` after the commit. */
export async function recordModerationNotice(
  transaction: Transaction,
  { userId, type, targetType, targetId, title }: ModerationNotice,
): Promise<void> {
  await transaction
    .insertInto('activities')
    .values({ user_id: userId, type, notice_target: { type: targetType, id: targetId, title } })
    .execute();
}

/** True when the row of `activities` belongs to the user, and its actor, review and list are visible to them. */
function isActivityVisible(userId: string) {
  return sql<boolean>`activities.user_id = ${userId} and not is_undone
    and (actor_id is null or ${isNotBlocked(userId, 'actor_id')} and (select not is_hidden from users where id = actor_id))
    and (review_id is null or (select is_visible from reviews where id = review_id))
    and (list_id is null or (select not is_hidden from lists where id = list_id))`;
}

function isUnread(userId: string) {
  return sql<boolean>`created_at > (select activity_read_at from user_stats where user_id = ${userId})`;
}

/**
 * Groups rows by type, subject, UTC day and read state, until `limit` groups are full. `nextKey` is the key
 * of the last row used, or null when no row is left.
 */
function groupRows(rows: ActivityRow[], limit: number): { groups: RowGroup[]; nextKey: TimeKey | null } {
  const groups = new Map<string, RowGroup>();
  let lastKey: TimeKey | null = null;
  for (const [index, row] of rows.entries()) {
    const day = row.created_at.toISOString().slice(0, 10);
    const groupKey = [row.type, row.subject_id, day, row.is_unread].join();
    const isPageFull = index === MAX_ACTIVITIES_PER_PAGE || (groups.size === limit && !groups.has(groupKey));
    if (isPageFull) return { groups: [...groups.values()], nextKey: lastKey };

    const group = groups.get(groupKey) ?? { newest: row, actorIds: [] };
    if (row.actor_id) group.actorIds.push(row.actor_id);
    groups.set(groupKey, group);
    lastKey = { created_at: row.created_at, id: row.id };
  }
  return { groups: [...groups.values()], nextKey: null };
}

interface TargetRow {
  id: string;
  target: Row<'activities'>['notice_target'];
  photo: { mediaId: string; thumbhash: string } | null;
}

/** Returns the target of each activity, by activity id. */
async function loadTargets(
  context: AppContext,
  activityIds: string[],
): Promise<Map<string, ActivityGroup['target']>> {
  const rows = await queryPrepared(
    context,
    sql<TargetRow>`
    select id,
      coalesce(
        notice_target,
        (select jsonb_build_object('type', 'list', 'id', id, 'title', title) from lists where id = list_id),
        (select jsonb_build_object('type', 'review', 'id', reviews.id, 'title', dishes.name)
          from reviews join dishes on dishes.id = dish_id where reviews.id = review_id)
      ) as target,
      (select json_build_object('mediaId', media_id, 'thumbhash', thumbhash)
        from reviews join media on media.id = media_id where reviews.id = review_id) as photo
    from activities where id = any(${activityIds}::uuid[])`,
  );
  const buildTarget = ({ target, photo }: TargetRow) =>
    target && {
      ...target,
      photo: photo && { photoUrl: buildPhotoUrl(context, photo.mediaId), photoThumbhash: photo.thumbhash },
    };
  return new Map(rows.map((row) => [row.id, buildTarget(row)]));
}

export async function listActivity(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ActivityGroup>> {
  const after = decodeTimeCursor(cursor);
  const rows = await queryPrepared(
    context,
    sql<ActivityRow>`
    select id, type, actor_id, created_at, ${isUnread(userId)} as is_unread,
      case when actor_id is null then id else coalesce(review_id, list_id) end as subject_id
    from activities
    where ${isActivityVisible(userId)} and (created_at, id) < (${after.created_at}, ${after.id})
    order by created_at desc, id desc limit ${sql.lit(MAX_ACTIVITIES_PER_PAGE + 1)}`,
  );
  const { groups, nextKey } = groupRows(rows, limit);
  const getShownActorIds = (group: RowGroup) => group.actorIds.slice(0, MAX_ACTORS_PER_GROUP);
  const [actors, targets] = await Promise.all([
    loadUserSummaries(context, userId, groups.flatMap(getShownActorIds)),
    loadTargets(
      context,
      groups.map((group) => group.newest.id),
    ),
  ]);
  return {
    items: groups.map((group) => ({
      id: group.newest.id,
      type: group.newest.type,
      actors: getShownActorIds(group).flatMap((id) => actors.find((actor) => actor.id === id) ?? []),
      actorCount: group.actorIds.length,
      target: targets.get(group.newest.id) ?? null,
      isUnread: group.newest.is_unread,
      createdAt: group.newest.created_at.toISOString(),
    })),
    nextCursor: nextKey && encodeCursor(nextKey),
  };
}

export async function countUnreadActivity(context: AppContext, userId: string): Promise<number> {
  const rows = await queryPrepared(
    context,
    sql<object>`
    select from activities where ${isActivityVisible(userId)} and ${isUnread(userId)}
    order by created_at desc limit ${sql.lit(MAX_UNREAD_COUNT)}`,
  );
  return rows.length;
}

/** The read marker never moves back, nor past the present. */
export async function markActivityRead({ db }: AppContext, userId: string, until: Date): Promise<void> {
  await db
    .updateTable('user_stats')
    .set({ activity_read_at: sql`greatest(activity_read_at, least(${until}, now()))` })
    .where('user_id', '=', userId)
    .execute();
}
