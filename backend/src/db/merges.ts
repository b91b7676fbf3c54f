import { sql } from 'kysely';
import type { Database } from './connection';

/** Returns the id of the dish that `dishId` was merged into, or `dishId` itself. */
export async function resolveDishId(db: Database, dishId: string): Promise<string> {
  const query = db.selectNoFrom(sql<string>`resolve_dish_id(${dishId})`.as('id'));
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Replaces the id of each merged dish with its survivor's, keeping the first of any duplicates. */
export async function resolveDishIds(db: Database, requestedIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select resolve_dish_id(id) as id from unnest(${requestedIds}::uuid[]) with ordinality as requested (id, position)
    order by position`.execute(db);
  return [...new Set(rows.map((row) => row.id))];
}

/** Returns the id of the place that `placeId` was merged into, or `placeId` itself. */
export async function resolvePlaceId(db: Database, placeId: string): Promise<string> {
  const query = db.selectNoFrom(sql<string>`resolve_place_id(${placeId})`.as('id'));
  return (await query.executeTakeFirstOrThrow()).id;
}
