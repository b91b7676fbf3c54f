import type { Position } from '@platazo/contract';
import { runTransaction, type Database, type Transaction } from '../db/connection';
import { findPositionProblems } from './position-check';
import { assertIntactEncoding, InvalidRowError } from './row-validation';

// Small enough that members who add a place near the batch do not wait long for its locks.
const BATCH_SIZE = 250;
const PROGRESS_INTERVAL = 1000;

export type RowOutcome = 'added' | 'existing' | { skipReason: string };

export interface InputRow<Value> {
  /** Where the operator finds the row in the file, such as "line 12". */
  location: string;
  value: Value;
}

interface Importer<Value, Item> {
  rows: AsyncIterable<InputRow<Value>>;
  /** Throws InvalidRowError to skip the row. */
  parseRow(value: Value): Item;
  /** Returns one outcome for each of `items`, in order. */
  saveItems(transaction: Transaction, items: Item[]): Promise<RowOutcome[]>;
  expectedFormat: string;
}

async function* readBatches<Row>(rows: AsyncIterable<Row>): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Prints skipped rows to stdout and progress to stderr. */
function createReport() {
  const counts = { read: 0, added: 0, existing: 0, skipped: 0 };
  const formatCounts = () =>
    `${counts.read} read: ${counts.added} added, ${counts.existing} already present, ${counts.skipped} skipped`;

  function recordOutcome(location: string, outcome: RowOutcome): void {
    counts.read += 1;
    if (typeof outcome === 'string') {
      counts[outcome] += 1;
    } else {
      counts.skipped += 1;
      console.log(`Skipped ${location}: ${outcome.skipReason}`);
    }
    if (counts.read % PROGRESS_INTERVAL === 0) console.error(`${formatCounts()}…`);
  }

  return { recordOutcome, formatCounts };
}

/** Imports in batches of one transaction each. Fails when the file has no valid row. */
export async function runImport<Value, Item extends Position & { name: string }>(
  db: Database,
  importer: Importer<Value, Item>,
): Promise<void> {
  const { recordOutcome, formatCounts } = createReport();

  function parseRows(rows: InputRow<Value>[]): InputRow<Item>[] {
    return rows.flatMap(({ location, value }) => {
      try {
        const item = importer.parseRow(value);
        assertIntactEncoding(item.name);
        return { location, value: item };
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        recordOutcome(location, { skipReason: error.message });
        return [];
      }
    });
  }

  async function skipInvalidPositions(rows: InputRow<Item>[]): Promise<InputRow<Item>[]> {
    const problems = await findPositionProblems(
      db,
      rows.map((row) => row.value),
    );
    return rows.filter(({ location }, index) => {
      const skipReason = problems[index];
      if (skipReason) recordOutcome(location, { skipReason });
      return !skipReason;
    });
  }

  let validRowCount = 0;
  for await (const batch of readBatches(importer.rows)) {
    const rows = await skipInvalidPositions(parseRows(batch));
    const items = rows.map((row) => row.value);
    const outcomes = await runTransaction(db, (transaction) => importer.saveItems(transaction, items));
    outcomes.forEach((outcome, index) => recordOutcome(rows[index]?.location ?? '', outcome));
    validRowCount += rows.length;
  }

  console.log(`${formatCounts()}.`);
  if (validRowCount === 0)
    throw new Error(`The file has no usable row. Expected ${importer.expectedFormat}.`);
}
