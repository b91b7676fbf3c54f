import { sql } from 'kysely';
import type { Database } from './connection';

/** Returns the id of the dish that `dishId` was merged into, or `dishId` itself. */
export async function resolveDishId(db: Database, dishId: string): Promise<string> {
  const query = db.selectNoFrom(sql<string>`resolve_dish_id(${dishId})`.as('id'));
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Returns the id of the place that `placeId` was merged into, or `placeId` itself. */
export async function resolvePlaceId(db: Database, placeId: string): Promise<string> {
  const query = db.selectNoFrom(sql<string>`resolve_place_id(${placeId})`.as('id'));
  return (await query.executeTakeFirstOrThrow()).id;
}
