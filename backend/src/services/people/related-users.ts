import type { Page, PageQuery, UserSummary } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { buildPage, decodeTimeCursor } from '../../db/paging';
import { buildUserSummary, isUserVisible, selectUserSummary, type UserSummaryRow } from '../../db/users';

const RELATIONS = {
  followers: { table: 'follows', ownerColumn: 'followee_id', listedColumn: 'follower_id' },
  following: { table: 'follows', ownerColumn: 'follower_id', listedColumn: 'followee_id' },
  blocked: { table: 'blocks', ownerColumn: 'blocker_id', listedColumn: 'blocked_id' },
};

interface RelatedUsersQuery extends PageQuery {
  userId: string;
  relation: keyof typeof RELATIONS;
}

/** Lists the followers, followees or blocked users of `userId`, newest relation first. */
export async function listRelatedUsers(
  context: AppContext,
  viewerId: string | null,
  { userId, relation, cursor, limit }: RelatedUsersQuery,
): Promise<Page<UserSummary>> {
  const { table, ownerColumn, listedColumn } = RELATIONS[relation];
  const listedId = sql.ref(`relation.${listedColumn}`);
  const after = decodeTimeCursor(cursor);
  const rows = await queryPrepared(
    context,
    sql<UserSummaryRow & { created_at: Date }>`
    select ${selectUserSummary(viewerId)}, relation.created_at
    from ${sql.table(table)} as relation join users on users.id = ${listedId}
    where ${sql.ref(`relation.${ownerColumn}`)} = ${userId}
      and (relation.created_at, ${listedId}) < (${after.created_at}, ${after.id})
      and ${isUserVisible(relation === 'blocked' ? null : viewerId)}
    order by relation.created_at desc, ${listedId} desc limit ${limit + 1}`,
  );
  const keys = rows.map((row) => ({ created_at: row.created_at, id: row.user_id }));
  return buildPage(keys, limit, async () =>
    rows.slice(0, limit).map((row) => buildUserSummary(context, row)),
  );
}
