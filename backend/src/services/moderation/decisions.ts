import type { Report } from '@platazo/contract';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/connection';
import { changeReportStatus, loadReport, logModerationAction, type ModerationTarget } from '../../db/reports';
import { ApiError } from '../../errors';
import { setTargetHidden } from './hiding';

const getTarget = (report: Report): ModerationTarget => ({ type: report.targetType, id: report.targetId });

/** Hides the target of a report or undoes that, and updates the target's reports. A repeat changes nothing. */
export async function changeTargetVisibility(
  { db, realtime }: AppContext,
  moderatorId: string,
  reportId: string,
  action: 'hide' | 'restore',
): Promise<Report> {
  const { report, notifiedUserIds } = await runTransaction(db, async (transaction) => {
    const initialReport = await loadReport(transaction, reportId);
    const target = getTarget(initialReport);
    if (action === 'hide' && target.type === 'user' && target.id === moderatorId)
      throw new ApiError('cannot_hide_self');

    const notifiedUserIds = await setTargetHidden(transaction, target, action === 'hide');
    const changedReportCount = await changeReportStatus(
      transaction,
      target,
      // Hiding through a dismissed report overrules the dismissal.
      action === 'hide'
        ? { from: ['open', initialReport.status], to: 'hidden' }
        : { from: ['hidden'], to: 'dismissed' },
    );
    if (notifiedUserIds || changedReportCount > 0)
      await logModerationAction(transaction, { moderatorId, action, target });
    return { report: await loadReport(transaction, reportId), notifiedUserIds };
  });
  for (const userId of notifiedUserIds ?? []) realtime.announceActivity(userId);
  return report;
}

/** Dismisses every open report of a report's target. */
export function dismissReport({ db }: AppContext, moderatorId: string, reportId: string): Promise<Report> {
  return runTransaction(db, async (transaction) => {
    const report = await loadReport(transaction, reportId);
    // A repeated call must not dismiss reports that have arrived since the first.
    if (report.status !== 'open') return report;

    const target = getTarget(report);
    const dismissedCount = await changeReportStatus(transaction, target, { from: ['open'], to: 'dismissed' });
    if (dismissedCount > 0)
      await logModerationAction(transaction, { moderatorId, action: 'dismiss', target });
    return loadReport(transaction, reportId);
  });
}
