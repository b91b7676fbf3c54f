import { COMMUNITY_RADII_KM, type Position, type SuggestedUser } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import {
  buildUserSummary,
  isFollowedBy,
  isUserVisible,
  selectUserSummary,
  type UserSummaryRow,
} from '../../db/users';
import { isWithinRadius, listNearbyCellIds } from '../feed/area';

const SUGGESTION_COUNT = 10;
/** Rows read per dish, followee or grid cell, and the number of dishes and followees read. */
const SAMPLE_SIZE = sql.lit(30);
const GLOBAL_SAMPLE_SIZE = sql.lit(500);

/** Selects one `candidate_id` row for each dish, followee or review that supports suggesting that user. */
type EvidenceQuery = RawBuilder<unknown>;

function selectSameVerdictAuthors(viewerId: string): EvidenceQuery {
  return sql`
    select other.author_id as candidate_id
    from (
      select dish_id, verdict from reviews where author_id = ${viewerId} and is_visible
      order by created_at desc limit ${SAMPLE_SIZE}
    ) as own
    join lateral (
      select author_id, verdict from reviews where dish_id = own.dish_id and is_visible
      order by created_at desc limit ${SAMPLE_SIZE}
    ) as other on other.verdict = own.verdict`;
}

function selectFolloweesOfFollowees(viewerId: string): EvidenceQuery {
  return sql`
    select indirect.followee_id as candidate_id
    from (
      select followee_id from follows where follower_id = ${viewerId} order by created_at desc limit ${SAMPLE_SIZE}
    ) as direct
    join users on users.id = direct.followee_id and not users.is_hidden
    cross join lateral (
      select followee_id from follows where follower_id = direct.followee_id
      order by created_at desc limit ${SAMPLE_SIZE}
    ) as indirect`;
}

function selectNearbyAuthors(position: Position): EvidenceQuery {
  return sql`
    select author_id as candidate_id
    from unnest(${listNearbyCellIds(position)}::integer[]) as cells (id)
    cross join lateral (
      select author_id, lat, lng from reviews where cell = cells.id and is_visible
      order by created_at desc limit ${SAMPLE_SIZE}
    ) as newest
    where ${isWithinRadius(position, COMMUNITY_RADII_KM.nearby)}
    limit ${GLOBAL_SAMPLE_SIZE}`;
}

function selectRecentAuthors(): EvidenceQuery {
  return sql`
    select author_id as candidate_id from reviews where is_visible
    order by created_at desc limit ${GLOBAL_SAMPLE_SIZE}`;
}

function rankCandidates(
  context: AppContext,
  viewerId: string | null,
  evidence: EvidenceQuery,
  excludedIds: string[],
) {
  return queryPrepared(
    context,
    // The lateral subquery's limit keeps the planner from looking up more candidates than are returned.
    sql<UserSummaryRow & { reason_count: number }>`
    select candidate.*, reason_count
    from (
      select candidate_id, count(*)::integer as reason_count from (${evidence}) as evidence
      where candidate_id <> all(${excludedIds}::uuid[]) and candidate_id is distinct from ${viewerId}
      group by candidate_id order by reason_count desc, candidate_id
    ) as ranked
    cross join lateral (
      select ${selectUserSummary(null)} from users
      where users.id = candidate_id and ${isUserVisible(viewerId)} and not ${isFollowedBy(viewerId, 'users.id')}
      limit 1
    ) as candidate
    order by reason_count desc, candidate_id limit ${sql.lit(SUGGESTION_COUNT)}`,
  );
}

/** Suggests users to follow, trying the most personal reason first. */
export async function listSuggestedUsers(
  context: AppContext,
  viewerId: string | null,
  position: Position | null,
): Promise<SuggestedUser[]> {
  const evidenceByReason = new Map<SuggestedUser['reason'], EvidenceQuery>();
  if (viewerId) {
    evidenceByReason.set('same_verdicts', selectSameVerdictAuthors(viewerId));
    evidenceByReason.set('followed_by_followees', selectFolloweesOfFollowees(viewerId));
  }
  if (position) evidenceByReason.set('active_nearby', selectNearbyAuthors(position));
  evidenceByReason.set('active', selectRecentAuthors());

  const suggestions: SuggestedUser[] = [];
  for (const [reason, evidence] of evidenceByReason) {
    const suggestedIds = suggestions.map((user) => user.id);
    const rows = await rankCandidates(context, viewerId, evidence, suggestedIds);
    suggestions.push(
      ...rows.map((row) => ({ ...buildUserSummary(context, row), reason, reasonCount: row.reason_count })),
    );
    if (suggestions.length >= SUGGESTION_COUNT) break;
  }
  return suggestions.slice(0, SUGGESTION_COUNT);
}
