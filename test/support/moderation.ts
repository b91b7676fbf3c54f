import type { ReportTargetType } from '@platazo/contract';
import type { TestMember } from './server';

export function reportTarget(
  reporter: TestMember,
  targetType: ReportTargetType,
  targetId: string,
  fields = {},
) {
  return reporter.post('/reports', { targetType, targetId, reason: 'spam', ...fields });
}

/** Reports a target as the moderator and hides it. Returns the report. */
export async function hideTarget(moderator: TestMember, targetType: ReportTargetType, targetId: string) {
  const report = await reportTarget(moderator, targetType, targetId);
  return moderator.post(`/reports/${report.id}/hide`);
}
