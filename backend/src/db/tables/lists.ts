import type { ListSummary } from '@platazo/contract';
import type { Generated } from 'kysely';

export interface ListTables {
  lists: {
    id: Generated<string>;
    owner_id: string;
    title: string;
    description: string | null;
    visibility: Generated<ListSummary['visibility']>;
    is_hidden: Generated<boolean>;
    save_count: Generated<number>;
    cell: number | null;
    created_at: Generated<Date>;
    updated_at: Generated<Date>;
  };
  deleted_lists: { id: string };
  list_items: { list_id: string; dish_id: string; rank: number; added_at: Generated<Date> };
  saved_lists: { user_id: string; list_id: string; saved_at: Generated<Date> };
  podium_entries: { user_id: string; position: number; dish_id: string };
}
