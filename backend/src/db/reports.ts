import type { Report, ReportTargetType } from '@platazo/contract';
import { sql } from 'kysely';
import { requireFound } from '../errors';
import type { Database, Transaction } from './connection';
import type { Row } from './tables';

export interface ModerationTarget {
  type: ReportTargetType;
  id: string;
}

export const REPORT_COLUMNS = [
  'id',
  'reporter_id',
  'target_type',
  'target_id',
  'reason',
  'comment',
  'status',
  'created_at',
] as const;

export function buildReport(row: Pick<Row<'reports'>, (typeof REPORT_COLUMNS)[number]>): Report {
  return {
    id: row.id,
    reporterId: row.reporter_id,
    targetType: row.target_type,
    targetId: row.target_id,
    reason: row.reason,
    comment: row.comment,
    status: row.status,
    createdAt: row.created_at.toISOString(),
  };
}

export async function loadReport(db: Database, reportId: string): Promise<Report> {
  const row = await db
    .selectFrom('reports')
    .select(REPORT_COLUMNS)
    .where('id', '=', reportId)
    .executeTakeFirst();
  return buildReport(requireFound(row));
}

/** Changes the status of those reports of `target` whose status is in `from`, and returns how many changed. */
export async function changeReportStatus(
  transaction: Transaction,
  target: ModerationTarget,
  { from, to }: { from: Report['status'][]; to: 'hidden' | 'dismissed' },
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('reports')
    .set({ status: to, resolved_at: sql`statement_timestamp()` })
    .where('target_type', '=', target.type)
    .where('target_id', '=', target.id)
    .where('status', 'in', from)
    .where('status', '<>', to)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

interface ModerationLogEntry {
  moderatorId: string;
  action: Row<'moderation_log'>['action'];
  target: ModerationTarget;
  details?: Record<string, string>;
}

export async function logModerationAction(
  transaction: Transaction,
  { moderatorId, action, target, details }: ModerationLogEntry,
): Promise<void> {
  // Places and dishes are shared and have no author. The reports know the author even of a deleted target.
  const targetAuthorId = transaction
    .selectFrom('reports')
    .select('preview_author_id')
    .where('target_type', '=', target.type)
    .where('target_type', 'not in', ['place', 'dish'])
    .where('target_id', '=', target.id)
    .limit(1);
  await transaction
    .insertInto('moderation_log')
    .values({
      moderator_id: moderatorId,
      action,
      target_type: target.type,
      target_id: target.id,
      target_author_id: targetAuthorId,
      details,
    })
    .execute();
}
