import { runTransaction, type Transaction } from '@platazo/backend/db/connection';
import { refreshDishes } from '@platazo/backend/services/reviews/dish-refresh';
import { sql, type RawBuilder } from 'kysely';
import { MEMBERS } from './content';
import { REVIEWS } from './reviews';
import { getSampleId, type SeedContext } from './seed-context';

const MEMBER_IDS = sql`${MEMBERS.map(({ key }) => getSampleId('user', key))}::uuid[]`;

/** A fraction from 0 to 1 that depends only on `text`, and is more often small than large. */
const hashToFraction = (text: RawBuilder<unknown>) => sql`(abs(hashtext(${text}) % 1000) / 1000.0) ^ 2`;

async function backdateReviews(transaction: Transaction): Promise<void> {
  const { rows } = await sql<{ dish_id: string }>`
    update reviews set created_at = now() - make_interval(mins => sample.age_minutes)
    from unnest(
      ${REVIEWS.map(({ key }) => getSampleId('review', key))}::uuid[],
      ${REVIEWS.map(({ ageMinutes }) => ageMinutes)}::integer[]
    ) as sample (id, age_minutes)
    where reviews.id = sample.id
    returning dish_id`.execute(transaction);
  await refreshDishes(transaction, [...new Set(rows.map((row) => row.dish_id))]);
}

const BACKDATING_STATEMENTS = [
  sql`update users set created_at = now() - interval '200 days'
    where id = any(${MEMBER_IDS}) and id in (select author_id from reviews)`,
  sql`update likes set created_at = reviews.created_at
      + least(now() - reviews.created_at, '3 days') * ${hashToFraction(sql`concat(user_id, review_id)`)}
    from reviews where reviews.id = review_id and user_id = any(${MEMBER_IDS})`,
  sql`update follows
    set created_at = now() - interval '120 days' * ${hashToFraction(sql`concat(follower_id, followee_id)`)}
    where follower_id = any(${MEMBER_IDS})`,
  sql`update lists set created_at = created_at - interval '60 days', updated_at = updated_at - interval '2 days'
    where owner_id = any(${MEMBER_IDS})`,
  sql`update saved_lists
    set saved_at = now() - interval '45 days' * ${hashToFraction(sql`concat(user_id, list_id)`)}
    where user_id = any(${MEMBER_IDS})`,
  sql`update reports
    set created_at = now() - interval '2 days' * ${hashToFraction(sql`concat(reporter_id, reason)`)}
    where reporter_id = any(${MEMBER_IDS})`,
  sql`update activities as activity set created_at = case type
      when 'like' then (select created_at from likes where (user_id, review_id) = (actor_id, activity.review_id))
      when 'follow' then (select created_at from follows where (follower_id, followee_id) = (actor_id, user_id))
      when 'list_save' then (select saved_at from saved_lists where (user_id, list_id) = (actor_id, activity.list_id))
    end
    where actor_id = any(${MEMBER_IDS}) and not is_undone`,
];

/** Spreads the sample members' actions over the past months, since the services stamp the current time. */
export async function backdateSampleData({ context }: SeedContext): Promise<void> {
  await runTransaction(context.db, async (transaction) => {
    await backdateReviews(transaction);
    for (const statement of BACKDATING_STATEMENTS) await statement.execute(transaction);
  });
}
