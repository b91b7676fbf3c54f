import type { Report, ReportPreview, ReportReason, ReportTargetType } from '@platazo/contract';
import type { Generated } from 'kysely';

export interface ModerationTables {
  reports: {
    id: Generated<string>;
    reporter_id: string | null;
    target_type: ReportTargetType;
    target_id: string;
    reason: ReportReason;
    comment: string | null;
    status: Generated<Report['status']>;
    created_at: Generated<Date>;
    resolved_at: Date | null;
    preview: Omit<ReportPreview, 'photoUrl'>;
    preview_photo: Buffer | null;
    preview_author_id: string | null;
  };
  moderation_log: {
    id: Generated<string>;
    moderator_id: string | null;
    action: 'hide' | 'dismiss' | 'restore' | 'rename' | 'merge';
    target_type: ReportTargetType;
    target_id: string;
    target_author_id: string | null;
    details: Generated<Record<string, string>>;
    created_at: Generated<Date>;
  };
  merged_places: { place_id: string; merged_into_id: string };
}
