import { convertFromCents, type Place, type Review } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../context';
import { queryPrepared } from './connection';
import type { TimeKey } from './paging';
import { hideParameter } from './parameters';
import { PLACE_JSON } from './places';
import type { Row } from './tables';
import {
  buildPhotoUrl,
  buildUserSummary,
  existsPerRow,
  isNotBlocked,
  selectUserSummary,
  type UserSummaryRow,
} from './users';

interface ReviewCardRow
  extends
    Omit<Row<'reviews'>, 'author_id' | 'is_hidden' | 'is_visible' | 'lat' | 'lng' | 'cell'>,
    UserSummaryRow {
  place: Place;
  thumbhash: string;
  is_liked: boolean;
  is_dish_saved: boolean;
}

/** True when the viewer may see the row of `reviews`. */
export function isReviewVisible(viewerId: string | null) {
  return sql<boolean>`reviews.is_visible and ${isNotBlocked(viewerId, 'reviews.author_id')}`;
}

/** Selects the keys of the `count` newest visible reviews that meet `condition` and sort after `after`. */
export function selectNewestReviewKeys(condition: RawBuilder<unknown>, after: TimeKey, count: number) {
  return sql<TimeKey>`
    select id, created_at from reviews
    where is_visible and ${condition} and (created_at, id) < (${after.created_at}, ${after.id})
    order by created_at desc, id desc limit ${count}`;
}

function buildReview(context: AppContext, row: ReviewCardRow): Review {
  return {
    id: row.id,
    dishId: row.dish_id,
    dish: { id: row.dish_id, name: row.dish_name },
    place: row.place,
    authorId: row.user_id,
    author: buildUserSummary(context, row),
    photoUrl: buildPhotoUrl(context, row.media_id),
    photoThumbhash: row.thumbhash,
    price: convertFromCents(row.price_cents),
    currency: row.currency,
    portion: row.portion,
    verdict: row.verdict,
    note: row.note,
    lang: row.lang,
    cuisine: row.cuisine,
    dietTags: row.diet_tags,
    deniedDietTags: row.denied_diet_tags,
    status: 'published',
    likeCount: row.like_count,
    isLiked: row.is_liked,
    isDishSaved: row.is_dish_saved,
    createdAt: row.created_at.toISOString(),
    editedAt: row.edited_at?.toISOString() ?? null,
  };
}

/** Returns the reviews that the viewer may see, in the order of `reviewIds`, with one statement. */
export async function loadReviews(
  context: AppContext,
  viewerId: string | null,
  reviewIds: string[],
): Promise<Review[]> {
  if (reviewIds.length === 0) return [];
  const viewerLike = sql`select from likes where user_id = ${hideParameter(viewerId, 'uuid')} and review_id = reviews.id`;
  const viewerListWithDish = sql`
    select from lists where owner_id = ${hideParameter(viewerId, 'uuid')}
      and ${existsPerRow(sql`select from list_items where list_id = lists.id and dish_id = reviews.dish_id`)}`;
  const rows = await queryPrepared(
    context,
    sql<ReviewCardRow>`
    select reviews.id, reviews.dish_id, dishes.name as dish_name, reviews.media_id, media.thumbhash,
      reviews.price_cents, reviews.currency, reviews.portion, reviews.verdict, reviews.note, reviews.lang,
      reviews.cuisine, reviews.diet_tags, reviews.denied_diet_tags, reviews.like_count, reviews.created_at,
      reviews.edited_at, ${PLACE_JSON} as place, ${selectUserSummary(viewerId)},
      ${existsPerRow(viewerLike)} as is_liked, ${existsPerRow(viewerListWithDish)} as is_dish_saved
    from unnest(${hideParameter(reviewIds, 'uuid[]')}) with ordinality as requested (id, position)
    join reviews on reviews.id = requested.id
    join dishes on dishes.id = reviews.dish_id
    join places on places.id = dishes.place_id
    join users on users.id = reviews.author_id
    join media on media.id = reviews.media_id
    where ${isReviewVisible(viewerId)}
    order by requested.position`,
  );
  return rows.map((row) => buildReview(context, row));
}
