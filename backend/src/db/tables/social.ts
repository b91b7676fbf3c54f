import type { Generated } from 'kysely';

export interface SocialTables {
  follows: { follower_id: string; followee_id: string; created_at: Generated<Date> };
  blocks: { blocker_id: string; blocked_id: string; created_at: Generated<Date> };
  likes: { user_id: string; review_id: string; created_at: Generated<Date> };
}
