import type { ActivityGroup, ReportTargetType } from '@platazo/contract';
import type { Generated } from 'kysely';

export interface SocialTables {
  follows: { follower_id: string; followee_id: string; created_at: Generated<Date> };
  blocks: { blocker_id: string; blocked_id: string; created_at: Generated<Date> };
  likes: { user_id: string; review_id: string; created_at: Generated<Date> };
  user_stats: {
    user_id: string;
    follower_count: Generated<number>;
    following_count: Generated<number>;
    review_count: Generated<number>;
    latest_review_at: Date | null;
    activity_read_at: Generated<Date>;
  };
  activities: {
    id: Generated<string>;
    user_id: string;
    type: ActivityGroup['type'];
    actor_id: string | null;
    review_id: string | null;
    list_id: string | null;
    notice_target: { type: ReportTargetType; id: string; title: string } | null;
    is_undone: Generated<boolean>;
    created_at: Generated<Date>;
  };
  dish_trends: {
    dish_id: string;
    cell: number;
    lat: number;
    lng: number;
    review_count: number;
    latest_review_at: Date;
  };
}
