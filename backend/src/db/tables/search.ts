import type { Generated } from 'kysely';

export interface SearchTables {
  search_terms: { id: Generated<number>; term: string; spelling: string | null; dish_count: number };
}
