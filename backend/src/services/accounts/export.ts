import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../../context';
import { isListVisible } from '../../db/lists';
import { isReviewVisible } from '../../db/reviews';
import { buildPhotoUrl } from '../../db/users';
import { loadAccount } from './account';

/** Names the dish in the column `dish_id`. */
const DISH = sql`(
  select json_build_object('id', dishes.id, 'name', dishes.name, 'place', places.name)
  from dishes join places on places.id = dishes.place_id where dishes.id = dish_id) as dish`;

function selectRelatedUsers(
  table: 'follows' | 'blocks',
  ownColumn: string,
  otherColumn: string,
  userId: string,
) {
  return sql`
    select users.id as "userId", case when not is_hidden then handle end as handle, relation.created_at as "createdAt"
    from ${sql.table(table)} as relation join users on users.id = ${sql.ref(otherColumn)}
    where ${sql.ref(ownColumn)} = ${userId} order by relation.created_at`;
}

/** One query for each array of the export. None selects a secret, or who reported or blocked the user. */
function buildSectionQueries(context: AppContext, userId: string): Record<string, RawBuilder<unknown>> {
  const photoUrlPrefix = buildPhotoUrl(context, '');
  return {
    reviews: sql`
      select id, ${DISH}, dish_name as "dishName", ${photoUrlPrefix} || media_id as "photoUrl",
        price_cents / 100::float8 as price, currency, portion, verdict, note, lang, cuisine, diet_tags as "dietTags",
        denied_diet_tags as "deniedDietTags", like_count as "likeCount",
        case when is_visible then 'published' when is_superseded then 'superseded' else 'hidden' end as status,
        (select json_object_agg(target_lang, text) from translations where review_id = reviews.id) as translations,
        created_at as "createdAt", edited_at as "editedAt"
      from reviews where author_id = ${userId} order by created_at`,
    deletedReviews: sql`select id from deleted_reviews where author_id = ${userId}`,
    photos: sql`
      select ${photoUrlPrefix} || id as url, is_attached as "isAttached", created_at as "createdAt"
      from media where owner_id = ${userId} order by created_at`,
    lists: sql`
      select id, title, description, visibility, is_hidden as "isHidden", save_count as "saveCount",
        array(select to_json(item) from (
          select rank, ${DISH}, added_at as "addedAt" from list_items where list_id = lists.id order by rank
        ) as item) as items,
        created_at as "createdAt", updated_at as "updatedAt"
      from lists where owner_id = ${userId} order by created_at`,
    savedLists: sql`
      select list_id as "listId",
        (select title from lists join users on users.id = owner_id
          where lists.id = list_id and ${isListVisible(userId)}) as title,
        saved_at as "savedAt"
      from saved_lists where user_id = ${userId} order by saved_at`,
    podium: sql`select position, ${DISH} from podium_entries where user_id = ${userId} order by position`,
    likes: sql`
      select review_id as "reviewId",
        (select ${DISH} from reviews where id = review_id and ${isReviewVisible(userId)}),
        created_at as "createdAt"
      from likes where user_id = ${userId} order by created_at`,
    following: selectRelatedUsers('follows', 'follower_id', 'followee_id', userId),
    followers: selectRelatedUsers('follows', 'followee_id', 'follower_id', userId),
    blockedUsers: selectRelatedUsers('blocks', 'blocker_id', 'blocked_id', userId),
    addedPlaces: sql`
      select id, name, lat, lng, address, postal_code as "postalCode", city, country, created_at as "createdAt"
      from places where created_by = ${userId} order by created_at`,
    addedDishes: sql`
      select id, name, created_at as "createdAt" from dishes where created_by = ${userId} order by created_at`,
    reports: sql`
      select target_type as "targetType", target_id as "targetId", reason, comment, status, created_at as "createdAt"
      from reports where reporter_id = ${userId} order by created_at`,
    activity: sql`
      select type, actor_id as "actorId", review_id as "reviewId", list_id as "listId",
        notice_target as "moderatedContent", created_at as "createdAt"
      from activities where user_id = ${userId} and not is_undone order by created_at`,
    moderatorActions: sql`
      select action, target_type as "targetType", target_id as "targetId", details, created_at as "createdAt"
      from moderation_log where moderator_id = ${userId} order by id`,
    sessions: sql`
      select created_at as "createdAt", expires_at as "expiresAt"
      from sessions where user_id = ${userId} order by created_at`,
    signInCodes: sql`
      select recipient, sent_at as "sentAt", daily_failure_count as "wrongCodesInLastDay"
      from sign_in_codes where recipient = (select coalesce(email, phone) from users where id = ${userId})`,
  };
}

/** Returns everything stored about a user, including their hidden and private content. */
export async function exportAccountData(
  context: AppContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const account = await loadAccount(context, userId);
  const consent = await context.db
    .selectFrom('users')
    .select('terms_accepted_at as termsAcceptedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  const data: Record<string, unknown> = { exportedAt: new Date(), account: { ...account, ...consent } };
  for (const [section, query] of Object.entries(buildSectionQueries(context, userId))) {
    data[section] = (await query.execute(context.db)).rows;
  }
  return data;
}
