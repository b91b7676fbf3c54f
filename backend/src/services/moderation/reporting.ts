import type { endpoints, Report, ReportPreview, ReportTargetType, ValidatedInput } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { selectDishCover } from '../../db/dishes';
import { isListVisible } from '../../db/lists';
import { buildReport, REPORT_COLUMNS } from '../../db/reports';
import { isReviewVisible } from '../../db/reviews';
import { isUserVisible } from '../../db/users';
import { requireFound } from '../../errors';
import { findVisibleStorageKey, readPhotoFile } from '../photos/media';

type NewReport = ValidatedInput<typeof endpoints.createReport>['body'];

interface PreviewRow extends Omit<ReportPreview, 'photoUrl'> {
  authorId: string | null;
  mediaId: string | null;
}

const AUTHOR_COLUMNS = sql`users.id as "authorId", users.handle as "authorHandle"`;

/** Each query selects the target as a guest sees it, so that blocking the reporter cannot prevent a report. */
const PREVIEW_QUERIES: Record<ReportTargetType, (targetId: string) => RawBuilder<PreviewRow>> = {
  review: (reviewId) => sql`
    select dishes.name as title, places.name as subtitle, note as text, media_id as "mediaId", ${AUTHOR_COLUMNS}
    from reviews
    join dishes on dishes.id = reviews.dish_id
    join places on places.id = dishes.place_id
    join users on users.id = reviews.author_id
    where reviews.id = ${reviewId} and ${isReviewVisible(null)}`,
  user: (userId) => sql`
    select coalesce(nullif(display_name, ''), handle) as title, null as subtitle, nullif(bio, '') as text,
      avatar_media_id as "mediaId", ${AUTHOR_COLUMNS}
    from users where id = ${userId} and ${isUserVisible(null)}`,
  place: (placeId) => sql`
    select name as title, nullif(concat_ws(', ', nullif(address, ''), nullif(city, '')), '') as subtitle,
      null as text, null as "mediaId", null as "authorId", null as "authorHandle"
    from places where id = ${placeId} and not is_hidden`,
  dish: (dishId) => sql`
    select dishes.name as title, places.name as subtitle, null as text, media.id as "mediaId",
      media.owner_id as "authorId", null as "authorHandle"
    from dishes
    join places on places.id = dishes.place_id
    left join ${selectDishCover(null, 'dishes.id')} as cover on true
    left join media on media.id = cover.media_id
    where dishes.id = ${dishId} and not dishes.is_hidden and not places.is_hidden`,
  list: (listId) => sql`
    select title, null as subtitle, description as text, null as "mediaId", ${AUTHOR_COLUMNS}
    from lists join users on users.id = lists.owner_id
    where lists.id = ${listId} and ${isListVisible(null)}`,
};

async function readPreviewPhoto(context: AppContext, mediaId: string | null): Promise<Buffer | null> {
  const storageKey = mediaId && (await findVisibleStorageKey(context, null, mediaId));
  return storageKey ? readPhotoFile(context, storageKey, 'small') : null;
}

/** Stores a report with a copy of its target. Repeating the reason of an open report returns that report. */
export async function createReport(
  context: AppContext,
  reporterId: string,
  { targetType, targetId, reason, comment }: NewReport,
): Promise<Report> {
  const [previewRow] = await queryPrepared(context, PREVIEW_QUERIES[targetType](targetId));
  const { authorId, mediaId, ...preview } = requireFound(previewRow);
  const report = await context.db
    .insertInto('reports')
    .values({
      reporter_id: reporterId,
      target_type: targetType,
      target_id: targetId,
      reason,
      comment: comment || null,
      preview,
      preview_photo: await readPreviewPhoto(context, mediaId),
      preview_author_id: authorId,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['target_type', 'target_id', 'reporter_id', 'reason'])
        .where('status', '=', 'open')
        .doUpdateSet({ reason }),
    )
    .returning(REPORT_COLUMNS)
    .executeTakeFirstOrThrow();
  return buildReport(report);
}
