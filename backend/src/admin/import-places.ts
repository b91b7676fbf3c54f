import { sql } from 'kysely';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray, type StreamArrayItem } from 'stream-json/streamers/stream-array.js';
import type { Database, Transaction } from '../db/connection';
import { insertPlace, listAdjacentPlaces, lockNearbyCells } from '../services/places/creation';
import { isSamePlaceName, parsePlaceName } from '../services/places/names';
import { runImport, type InputRow, type RowOutcome } from './import-runner';
import { parseFile } from './input-file';
import { parseOsmFeature, type OsmPlace } from './osm-features';

async function* readFeatures(filePath: string): AsyncGenerator<InputRow<unknown>> {
  const items = parseFile<StreamArrayItem>(filePath, [
    pick.withParserAsStream({ filter: 'features' }),
    streamArray.asStream(),
  ]);
  for await (const { key: index, value } of items) yield { location: `feature ${index + 1}`, value };
}

/** Hidden places count as duplicates, so that an import never undoes a moderator's hide or merge. */
async function addUnlessDuplicate(transaction: Transaction, osmPlace: OsmPlace): Promise<RowOutcome> {
  const name = parsePlaceName(osmPlace.name);
  const adjacentRows = await listAdjacentPlaces(transaction, osmPlace);
  const duplicate = adjacentRows.find(({ place }) => isSamePlaceName(name, parsePlaceName(place.name)));
  if (duplicate) return { skipReason: `"${osmPlace.name}" duplicates "${duplicate.place.name}" within 50 m` };
  return (await insertPlace(transaction, osmPlace, { external_ref: osmPlace.externalRef }))
    ? 'added'
    : 'existing';
}

async function savePlaces(transaction: Transaction, osmPlaces: OsmPlace[]): Promise<RowOutcome[]> {
  await lockNearbyCells(transaction, osmPlaces);
  const { rows } = await sql<{ external_ref: string }>`
    select external_ref from places where external_ref = any(${osmPlaces.map((place) => place.externalRef)}::text[])
  `.execute(transaction);
  const existingRefs = new Set(rows.map((row) => row.external_ref));
  const outcomes: RowOutcome[] = [];
  for (const osmPlace of osmPlaces) {
    outcomes.push(
      existingRefs.has(osmPlace.externalRef) ? 'existing' : await addUnlessDuplicate(transaction, osmPlace),
    );
  }
  return outcomes;
}

export async function importPlaces(db: Database, filePath: string): Promise<void> {
  await runImport(db, {
    rows: readFeatures(filePath),
    parseRow: parseOsmFeature,
    saveItems: savePlaces,
    expectedFormat:
      'a GeoJSON FeatureCollection with OpenStreetMap tags and [longitude, latitude] in degrees',
  });
  await sql`analyze places`.execute(db);
}
