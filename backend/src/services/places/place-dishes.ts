import type { Dish, Page, PageQuery } from '@platazo/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { loadDishes } from '../../db/dishes';
import { buildPage, decodeCursor } from '../../db/paging';
import { isDishNameSuggested } from './names';

const MAX_COMPARED_DISHES = 1000;

const scoreKeySchema = z.object({ score: z.number(), id: z.guid() });
type ScoreKey = z.infer<typeof scoreKeySchema>;

const FIRST_SCORE_KEY: ScoreKey = { score: Infinity, id: '00000000-0000-0000-0000-000000000000' };

/** Lists the reviewed dishes of a place by score. A non-empty `q` filters them with `isDishNameSuggested`. */
export async function listPlaceDishes(
  context: AppContext,
  viewerId: string | null,
  placeId: string,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<Dish>> {
  const after = cursor ? decodeCursor(cursor, scoreKeySchema) : FIRST_SCORE_KEY;
  const rows = await queryPrepared(
    context,
    sql<ScoreKey & { name: string }>`
    select id, score, name from dishes
    where place_id = ${placeId} and review_count > 0
      and (score < ${after.score} or (score = ${after.score} and id > ${after.id}))
    order by score desc, id limit ${q === '' ? limit + 1 : MAX_COMPARED_DISHES}`,
  );
  const keys = rows.filter((row) => isDishNameSuggested(q, row.name)).map(({ score, id }) => ({ score, id }));
  return buildPage(keys, limit, (ids) => loadDishes(context, viewerId, ids));
}
