import { convertFromCents, type Dish, type Place, type Verdict } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { queryPrepared } from './connection';
import { hideParameter } from './parameters';
import { PLACE_JSON } from './places';
import type { Row } from './tables';
import {
  buildPhotoUrl,
  buildUserSummary,
  isAuthorFollowed,
  isNotBlocked,
  selectUserSummary,
  type UserSummaryRow,
} from './users';

interface DishCardRow extends Omit<
  Row<'dishes'>,
  'place_id' | 'is_hidden' | 'created_at' | 'median_verdict'
> {
  place: Place;
  cover_media_id: string | null;
  cover_thumbhash: string | null;
  followed_verdicts: (UserSummaryRow & { verdict: Verdict; total_count: number })[] | null;
}

function selectFollowedVerdicts(viewerId: string | null) {
  if (viewerId === null) return sql`null`;
  return sql`(select json_agg(followed) from (
    select ${selectUserSummary(viewerId)}, top.verdict, top.total_count
    from (
      select author_id, verdict, count(*) over () as total_count,
        row_number() over (order by verdict = 'perfect' desc, verdict = 'good', created_at desc) as position
      from reviews
      where dish_id = dishes.id and is_visible and ${isAuthorFollowed(viewerId)}
      order by position limit 3
    ) as top
    join users on users.id = top.author_id
    order by top.position
  ) as followed)`;
}

function buildDish(context: AppContext, row: DishCardRow): Dish {
  const followedVerdicts = row.followed_verdicts ?? [];
  return {
    id: row.id,
    placeId: row.place.id,
    place: row.place,
    name: row.name,
    nameNorm: row.name_norm,
    cuisine: row.cuisine,
    dietTags: row.diet_tags,
    dietTagCounts: row.diet_tag_counts,
    reviewCount: row.review_count,
    verdictCounts: { good: row.good_count, veryGood: row.very_good_count, perfect: row.perfect_count },
    score: row.score,
    medianPrice: row.median_price_cents === null ? null : convertFromCents(row.median_price_cents),
    priceRange:
      row.min_price_cents === null || row.max_price_cents === null
        ? null
        : { min: convertFromCents(row.min_price_cents), max: convertFromCents(row.max_price_cents) },
    latestPriceAt: row.latest_price_at?.toISOString() ?? null,
    currency: row.currency,
    portion: row.portion,
    photoUrl: row.cover_media_id && buildPhotoUrl(context, row.cover_media_id),
    photoThumbhash: row.cover_thumbhash,
    followedVerdicts: followedVerdicts.map((followed) => ({
      author: buildUserSummary(context, followed),
      verdict: followed.verdict,
    })),
    followedVerdictCount: followedVerdicts[0]?.total_count ?? 0,
  };
}

/** A lateral subquery with the cover of the dish in `dishIdColumn`. Blocks make the cover depend on the viewer. */
export function selectDishCover(viewerId: string | null, dishIdColumn: string) {
  return sql`lateral (
    select media_id, (select thumbhash from media where media.id = reviews.media_id)
    from reviews
    where reviews.dish_id = ${sql.raw(dishIdColumn)} and is_visible and ${isNotBlocked(viewerId, 'reviews.author_id')}
    order by like_count desc, reviews.created_at desc limit 1
  )`;
}

/** Returns the dishes that are not hidden, in the order of `dishIds`, with one statement. */
export async function loadDishes(
  context: AppContext,
  viewerId: string | null,
  dishIds: string[],
): Promise<Dish[]> {
  if (dishIds.length === 0) return [];
  const rows = await queryPrepared(
    context,
    sql<DishCardRow>`
    select dishes.id, dishes.name, dishes.name_norm, cuisine, diet_tags, diet_tag_counts, review_count, good_count,
      very_good_count, perfect_count, score, currency, portion, median_price_cents, min_price_cents,
      max_price_cents, latest_price_at, ${PLACE_JSON} as place, cover.media_id as cover_media_id,
      cover.thumbhash as cover_thumbhash, ${selectFollowedVerdicts(viewerId)} as followed_verdicts
    from unnest(${hideParameter(dishIds, 'uuid[]')}) with ordinality as requested (id, position)
    join dishes on dishes.id = requested.id
    join places on places.id = dishes.place_id
    left join ${selectDishCover(viewerId, 'dishes.id')} as cover on true
    where not dishes.is_hidden and not places.is_hidden
    order by requested.position`,
  );
  return rows.map((row) => buildDish(context, row));
}
