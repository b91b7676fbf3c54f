import { VERDICT_POINTS, type Cuisine, type DietTag, type Verdict } from '@platazo/contract';
import { sql, type RawBuilder } from 'kysely';
import pLimit from 'p-limit';
import { queryPrepared, type Connection } from '../../db/connection';
import { hideParameter } from '../../db/parameters';
import type { Row } from '../../db/tables';
import { replacePlace, type IndexedPlace } from './block';
import { BlockGrid } from './block-grid';
import { Vocabulary } from './vocabulary';

/** This server's copy of every dish that has a visible review. See docs/search.md. */
export interface SearchIndex {
  vocabulary: Vocabulary;
  grid: BlockGrid;
}

type DishTuple = [
  id: string,
  name: string,
  cuisine: Cuisine,
  dietTags: DietTag[],
  score: number,
  priceCents: number,
  reviewCount: number,
  verdict: Verdict,
];

interface PlaceRow extends Pick<Row<'places'>, 'id' | 'lat' | 'lng'> {
  dishes: DishTuple[];
}

const LOADING_CONCURRENCY = 3;

function loadPlaceRows(connection: Connection, condition: RawBuilder<unknown>): Promise<PlaceRow[]> {
  return queryPrepared(
    connection,
    sql<PlaceRow>`
    select id, lat, lng, to_json(array(
      select json_build_array(id, name, cuisine, diet_tags, score, median_price_cents, review_count, median_verdict)
      from dishes where place_id = places.id and review_count > 0
    )) as dishes
    from places where ${condition}`,
  );
}

function indexPlace(vocabulary: Vocabulary, place: PlaceRow): IndexedPlace {
  const dishes = place.dishes.map(
    ([id, name, cuisine, diet_tags, score, priceCents, reviewCount, verdict]) => {
      const documentId = vocabulary.addDish({ name, cuisine, diet_tags });
      return { id, documentId, score, priceCents, reviewCount, verdictPoints: VERDICT_POINTS[verdict] };
    },
  );
  return { ...place, dishes };
}

async function loadIndex(connection: Connection): Promise<SearchIndex> {
  const index: SearchIndex = { vocabulary: new Vocabulary(), grid: new BlockGrid() };
  const cells = await connection.db
    .selectFrom('places')
    .select('cell')
    .distinct()
    .where('dish_count', '>', 0)
    .execute();
  await pLimit(LOADING_CONCURRENCY).map(cells, async ({ cell }) => {
    const rows = await loadPlaceRows(connection, sql`cell = ${cell} and dish_count > 0`);
    index.grid.addCell(rows.map((row) => indexPlace(index.vocabulary, row)));
  });
  return index;
}

async function reloadPlaces(
  connection: Connection,
  { vocabulary, grid }: SearchIndex,
  placeIds: string[],
): Promise<void> {
  for (const row of await loadPlaceRows(connection, sql`id = any(${hideParameter(placeIds, 'uuid[]')})`)) {
    const place = indexPlace(vocabulary, row);
    const block = grid.findBlock(place);
    if (block) replacePlace(block, place).forEach((documentId) => vocabulary.removeDish(documentId));
    else grid.addCell([place]);
  }
}

/**
 * Returns the current snapshot, and the places changed by transactions that `lastSnapshot` could not see.
 * Unlike a timestamp or a sequence, a snapshot also accounts for transactions that commit out of order.
 */
async function listChanges(connection: Connection, lastSnapshot: string | null) {
  const last = hideParameter(lastSnapshot, 'pg_snapshot');
  const [changes] = await queryPrepared(
    connection,
    sql<{ snapshot: string; placeIds: string[] }>`
    select pg_current_snapshot() as snapshot, array(
      select place_id from place_changes
      where transaction_id between pg_snapshot_xmax(${last}) and pg_snapshot_xmax(pg_current_snapshot())
        or transaction_id = any(array(select pg_snapshot_xip(${last})))
    ) as "placeIds"`,
  );
  if (!changes) throw new Error('The query for place_changes returned no row.');
  return changes;
}

/**
 * Loads the index. The returned function first applies every change committed before it was called, on any
 * server, so a search is as current as a query would be.
 */
export async function openSearchIndex(connection: Connection): Promise<() => Promise<SearchIndex>> {
  let { snapshot } = await listChanges(connection, null);
  const index = await loadIndex(connection);
  const runInOrder = pLimit(1);
  let queuedUpdate: Promise<SearchIndex> | null = null;

  async function updateIndex(): Promise<SearchIndex> {
    // Callers share an update only until it starts; after that it could miss their writes.
    queuedUpdate = null;
    const changes = await listChanges(connection, snapshot);
    if (changes.placeIds.length > 0) await reloadPlaces(connection, index, changes.placeIds);
    snapshot = changes.snapshot;
    return index;
  }

  return () => (queuedUpdate ??= runInOrder(updateIndex));
}
