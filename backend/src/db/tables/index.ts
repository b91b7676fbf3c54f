import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { ListTables } from './lists';
import type { ModerationTables } from './moderation';
import type { PlaceTables } from './places';
import type { ReviewTables } from './reviews';
import type { SocialTables } from './social';

export interface Tables
  extends AccountTables, PlaceTables, ReviewTables, SocialTables, ListTables, ModerationTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
