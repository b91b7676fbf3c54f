import { CUISINES, type Circle, type Cuisine } from '@platazo/contract';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { hideParameter } from '../../db/parameters';
import { queryPrepared } from '../../db/connection';
import { selectDishCover } from '../../db/dishes';
import { buildPhotoUrl } from '../../db/users';
import { buildCircleRegion } from './regions';
import { buildCuisineTerm } from './terms';
import { ANY_DISH_TERM_ID } from './vocabulary';

const LISTED_CUISINES = CUISINES.filter((cuisine) => cuisine !== 'other');

/** Returns the cuisines served in the circle, each with the cover of its best dish in the nearest cell. */
export async function listNearbyCuisines(context: AppContext, viewerId: string | null, circle: Circle) {
  const region = buildCircleRegion(circle, circle.radius);
  const rows = await queryPrepared(
    context,
    sql<{ cuisine: Cuisine; media_id: string; thumbhash: string }>`
    with occupied_ranges as materialized (
      select ranges.* from ${region.ranges}, lateral (
        select from search_postings
        where term_id = (select ${sql.lit(ANY_DISH_TERM_ID)}) and cell between first_cell and last_cell
        order by cell limit 1
      ) as first_posting
    )
    select cuisine, cover.media_id, cover.thumbhash
    from unnest(${hideParameter(LISTED_CUISINES, 'text[]')}, ${hideParameter(LISTED_CUISINES.map(buildCuisineTerm), 'text[]')})
        with ordinality as cuisines (cuisine, term, position),
      lateral (
        select cover.* from occupied_ranges, lateral (
          select dish_id from search_postings
          where term_id = (select id from search_terms where term = cuisines.term)
            and cell between first_cell and last_cell and ${region.condition}
          order by cell desc, priority desc offset 0
        ) as best, ${selectDishCover(viewerId, 'best.dish_id')} as cover
        limit 1
      ) as cover
    order by position`,
  );
  return rows.map(({ cuisine, media_id, thumbhash }) => ({
    cuisine,
    photoUrl: buildPhotoUrl(context, media_id),
    photoThumbhash: thumbhash,
  }));
}
