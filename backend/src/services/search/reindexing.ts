import { sql } from 'kysely';
import { runTransaction, type Database } from '../../db/connection';
import { lockPlacesOfDishes } from '../reviews/dish-refresh';
import { refreshSearchIndex } from './indexing';
import { ANALYZER_VERSION } from './terms';
import { ANY_DISH_TERM_ID } from './vocabulary';

const BATCH_SIZE = 200;

/** Rebuilds the postings that a release with another lexicon or tokenizer wrote. Search keeps working meanwhile. */
export async function reindexOutdatedDishes(db: Database, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    // A btree serves "<" and ">", but not "<>".
    const { rows } = await sql<{ dish_id: string }>`
      select dish_id from search_postings
      where term_id = ${ANY_DISH_TERM_ID}
        and (analyzer_version < ${ANALYZER_VERSION} or analyzer_version > ${ANALYZER_VERSION})
      limit ${BATCH_SIZE}`.execute(db);
    if (rows.length === 0) return;
    const dishIds = rows.map((row) => row.dish_id);
    await runTransaction(db, async (transaction) => {
      await lockPlacesOfDishes(transaction, dishIds);
      await refreshSearchIndex(transaction, dishIds);
    });
  }
}
