import { foldText, splitWords, type UserSummary } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { buildUserSummary, isUserVisible, selectUserSummary, type UserSummaryRow } from '../../db/users';

const RESULT_COUNT = 20;
/** Bounds the ranking work of a short prefix that matches many users. */
const CANDIDATE_COUNT = 100;
/** The viewer's latest followees are always candidates. */
const FOLLOWEE_COUNT = 300;
/** In code points. Combining marks could otherwise exceed the size limit of a tsvector lexeme. */
const MAX_WORD_LENGTH = 100;

export function splitNameWords(text: string): string[] {
  return splitWords(text).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));
}

/** Finds users whose handle starts with `text`, or whose name and handle have a word starting with each of its words. */
export async function searchUsers(
  context: AppContext,
  viewerId: string | null,
  text: string,
): Promise<UserSummary[]> {
  const words = splitNameWords(text);
  const exactHandle = foldText(text).replace(/^@/, '');
  const handlePrefix = words.join('');
  // Words hold only letters, digits and marks, so none can contain tsquery syntax.
  const prefixQuery = words.map((word) => `'${word}':*`).join(' & ');
  const matchesWords = sql`build_user_search_vector(handle, name_words) @@ ${prefixQuery}::tsquery`;

  const rows = await queryPrepared(
    context,
    // word_matches is materialized, because under a limit the planner would prefer a sequential scan.
    sql<UserSummaryRow>`
    with word_matches as materialized (select id from users where ${matchesWords})
    select ${selectUserSummary(viewerId)}
    from users join user_stats on user_stats.user_id = users.id
    where ${isUserVisible(viewerId)} and users.id = any(array(
      select id from users where handle = ${exactHandle}
      union all (
        select id from users
        where ${handlePrefix} <> '' and compact_handle(handle) collate "C" between ${handlePrefix} and ${`${handlePrefix}~`}
        order by compact_handle(handle) collate "C" limit ${sql.lit(RESULT_COUNT)}
      )
      union all (select id from word_matches limit ${sql.lit(CANDIDATE_COUNT)})
      union all (
        select (select id from users where id = followee_id and (${matchesWords}) is true)
        from follows where follower_id = ${viewerId} order by created_at desc limit ${sql.lit(FOLLOWEE_COUNT)}
      )
    ))
    order by handle = ${exactHandle} desc, is_followed desc, follower_count desc, handle
    limit ${sql.lit(RESULT_COUNT)}`,
  );
  return rows.map((row) => buildUserSummary(context, row));
}
