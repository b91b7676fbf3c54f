import type { ReportTargetType } from '@platazo/contract';
import { hideTarget } from './moderation';
import type { TestMember, TestServer } from './server';

/** Inserts dishes without reviews at one new place, which is much faster than publishing them. */
export async function createDishes(
  server: TestServer,
  member: TestMember,
  count: number,
  place = {},
): Promise<any[]> {
  const { id: placeId } = await member.createPlace(place);
  const rows = await server.query(
    `insert into dishes (place_id, name, name_norm, currency)
     select $1, 'Dish ' || number, 'dish ' || number, 'EUR' from generate_series(1, $2) as number returning id`,
    [placeId, count],
  );
  return rows.map((row) => row.id);
}

/** Creates a public list and returns its id and API path. */
export async function createList(owner: TestMember, dishIds: string[] = [], fields = {}) {
  const { id } = await owner.post('/lists', { title: 'Tapas', visibility: 'public', ...fields });
  for (const dishId of dishIds) await owner.put(`/lists/${id}/items/${dishId}`);
  return { id: id as string, path: `/lists/${id}` };
}

/** Returns the served items as `[rank, dishId]` pairs. */
export async function getRankedIds(member: TestMember, listPath: string) {
  const { items } = await member.get(listPath);
  return items.map((item: any) => [item.rank, item.dish.id]);
}

export function addRanks(dishIds: string[]) {
  return dishIds.map((dishId, index) => [index + 1, dishId]);
}

/** Returns a function that restores the target. */
export async function hideAsModerator(server: TestServer, targetType: ReportTargetType, targetId: string) {
  const moderator = await server.createMember({ role: 'moderator' });
  const report = await hideTarget(moderator, targetType, targetId);
  return () => moderator.post(`/reports/${report.id}/restore`);
}

export async function mergeDish(server: TestServer, fromDishId: string, intoDishId: string) {
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.post(`/dishes/${fromDishId}/merge`, { intoId: intoDishId });
}
