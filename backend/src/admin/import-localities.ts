import { computeDistanceKm } from '@platazo/contract';
import { parse, type Info } from 'csv-parse';
import { sql } from 'kysely';
import type { Database, Transaction } from '../db/connection';
import type { Row } from '../db/tables';
import { buildNameKey } from '../services/places/names';
import { insertTowns, selectTownsByName, type GeoNamesTown } from '../services/places/towns';
import { EXPECTED_COLUMNS, parseGeoNamesRow, type Locality } from './geonames-rows';
import { runImport, type InputRow, type RowOutcome } from './import-runner';
import { parseFile } from './input-file';

// GeoNames sometimes gives a town a new id, or lists it twice.
const DUPLICATE_TOWN_RADIUS_KM = 3;

/** GeoNames has unpaired quotes inside names, so only the quotes that a spreadsheet puts around a field count. */
function unquoteField(field: string): string {
  return /^".*"$/.test(field) ? field.slice(1, -1).replaceAll('""', '"') : field;
}

async function* readRows(filePath: string): AsyncGenerator<InputRow<string[]>> {
  const parser = parse({
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    info: true,
  });
  for await (const { record, info } of parseFile<{ record: string[]; info: Info }>(filePath, [parser])) {
    yield { location: `line ${info.lines}`, value: record.map((field) => unquoteField(field.trim())) };
  }
}

/** Returns the `towns` that it added: those with neither the id nor the name and position of a known town. */
async function addNewTowns(transaction: Transaction, towns: GeoNamesTown[]): Promise<GeoNamesTown[]> {
  const { rows } = await selectTownsByName(towns, DUPLICATE_TOWN_RADIUS_KM).execute(transaction);
  const knownTowns: Pick<Row<'towns'>, 'name_keys' | 'country' | 'lat' | 'lng'>[] = rows;
  const newTowns: GeoNamesTown[] = [];
  for (const town of towns) {
    const nameKey = buildNameKey(town.name);
    const isKnown = knownTowns.some(
      (known) =>
        known.name_keys.includes(nameKey) &&
        known.country === town.country &&
        computeDistanceKm(known, town) <= DUPLICATE_TOWN_RADIUS_KM,
    );
    if (isKnown) continue;
    newTowns.push(town);
    knownTowns.push({ ...town, name_keys: [nameKey] });
  }
  const insertedIds = await insertTowns(transaction, newTowns);
  return newTowns.filter((town) => insertedIds.includes(town.id));
}

/** Returns the `postalCodes` that it added. */
async function addNewPostalCodes(transaction: Transaction, postalCodes: Row<'postal_codes'>[]) {
  if (postalCodes.length === 0) return [];
  const insertedRows = await transaction
    .insertInto('postal_codes')
    .values(postalCodes)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  return insertedRows.map((row) =>
    postalCodes.find(
      ({ country, code, name }) => code === row.code && name === row.name && country === row.country,
    ),
  );
}

async function saveLocalities(transaction: Transaction, localities: Locality[]): Promise<RowOutcome[]> {
  const towns = localities.filter((locality) => 'id' in locality);
  const postalCodes = localities.filter((locality) => 'code' in locality);
  const addedLocalities = new Set([
    ...(await addNewTowns(transaction, towns)),
    ...(await addNewPostalCodes(transaction, postalCodes)),
  ]);
  return localities.map((locality) => (addedLocalities.has(locality) ? 'added' : 'existing'));
}

export async function importLocalities(db: Database, filePath: string): Promise<void> {
  await runImport(db, {
    rows: readRows(filePath),
    parseRow: parseGeoNamesRow,
    saveItems: saveLocalities,
    expectedFormat: `a GeoNames file with ${EXPECTED_COLUMNS}`,
  });
  await sql`vacuum analyze towns, postal_codes`.execute(db);
}
