import type { endpoints, Page, ReportGroup, ValidatedInput } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { buildPage, decodeTimeCursor, type TimeKey } from '../../db/paging';
import { buildReport } from '../../db/reports';
import type { Row } from '../../db/tables';

type QueueQuery = ValidatedInput<typeof endpoints.listReports>['query'];

interface GroupedReportRow extends Row<'reports'> {
  group_id: string;
  report_count: number;
  target_state: ReportGroup['targetState'];
}

const MAX_REPORTS_PER_GROUP = 5;

/** True when the row `report` has the same target as the row `leader` and is in the same tab. */
const IS_IN_GROUP = sql`report.target_type = leader.target_type and report.target_id = leader.target_id
  and (report.status = 'open') = (leader.status = 'open')`;

/** Null when the target of the row `leader` was deleted or merged into another. */
const IS_TARGET_HIDDEN = sql`case leader.target_type
  when 'review' then (select is_hidden from reviews where id = leader.target_id and not is_superseded)
  when 'user' then (select is_hidden from users where id = leader.target_id)
  when 'place' then (select is_hidden from places where id = leader.target_id and resolve_place_id(id) = id)
  when 'dish' then (select is_hidden from dishes where id = leader.target_id and merged_into_id is null)
  when 'list' then (select is_hidden from lists where id = leader.target_id)
end`;

/** Selects the oldest open report of each target, oldest first. */
function selectOpenLeaders({ cursor, limit }: QueueQuery) {
  const start = decodeTimeCursor(cursor);
  return sql<TimeKey>`
    select id, created_at from reports as leader
    where status = 'open' and ${cursor ? sql`(created_at, id) > (${start.created_at}, ${start.id})` : sql`true`}
      and not exists(
        select from reports as report
        where ${IS_IN_GROUP} and (report.created_at, report.id) < (leader.created_at, leader.id))
    order by created_at, id limit ${limit + 1}`;
}

/** Selects the last resolved report of each target, latest decision first. */
function selectResolvedLeaders({ cursor, limit }: QueueQuery) {
  const start = decodeTimeCursor(cursor);
  return sql<TimeKey>`
    select id, resolved_at as created_at from reports as leader
    where status <> 'open' and (resolved_at, id) < (${start.created_at}, ${start.id})
      and not exists(
        select from reports as report
        where ${IS_IN_GROUP} and (report.resolved_at, report.id) > (leader.resolved_at, leader.id))
    order by resolved_at desc, id desc limit ${limit + 1}`;
}

function buildReportWithPreview(row: Row<'reports'>): ReportGroup['reports'][number] {
  const photoUrl = row.preview_photo && `data:image/webp;base64,${row.preview_photo.toString('base64')}`;
  return { ...buildReport(row), preview: { ...row.preview, photoUrl } };
}

/** Returns the groups that the reports in `leaderIds` stand for, in the same order, with one statement. */
async function loadReportGroups(context: AppContext, leaderIds: string[]): Promise<ReportGroup[]> {
  const rows = await queryPrepared(
    context,
    sql<GroupedReportRow>`
    select ranked.*, leader.id as group_id,
      case ${IS_TARGET_HIDDEN} when true then 'hidden' when false then 'visible' else 'deleted' end as target_state
    from unnest(${leaderIds}::uuid[]) with ordinality as requested (id, position)
    join reports as leader on leader.id = requested.id
    join lateral (
      select *, count(*) over ()::int as report_count, row_number() over (order by created_at desc, id desc) as rank
      from reports as report where ${IS_IN_GROUP}
    ) as ranked on ranked.rank <= ${MAX_REPORTS_PER_GROUP} or ranked.id = leader.id
    order by requested.position, ranked.rank`,
  );
  return rows
    .filter((row) => row.id === row.group_id)
    .map((leader) => ({
      ...buildReportWithPreview(leader),
      reportCount: leader.report_count,
      targetState: leader.target_state,
      reports: rows
        .filter((row) => row.group_id === leader.id)
        .slice(0, MAX_REPORTS_PER_GROUP)
        .map(buildReportWithPreview),
    }));
}

export async function listReportGroups(context: AppContext, query: QueueQuery): Promise<Page<ReportGroup>> {
  const selectLeaders = query.status === 'open' ? selectOpenLeaders : selectResolvedLeaders;
  const keys = await queryPrepared(context, selectLeaders(query));
  return buildPage(keys, query.limit, (leaderIds) => loadReportGroups(context, leaderIds));
}
