import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { resolveBackendPath } from '../../paths';

/** A cell of alternatives separated by "|". */
export const listCell = z.string().transform((cell) => (cell === '' ? [] : cell.split('|')));

export function createOptionalCell<const Value extends string>(values: readonly Value[]) {
  return z.preprocess((cell) => (cell === '' ? null : cell), z.enum(values).nullable());
}

/** Reads a tab-separated file of backend/data, whose first row names the columns. */
export function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(resolveBackendPath('data', fileName)), {
    delimiter: '\t',
    columns: true,
    quote: false,
    comment: '#',
    skip_empty_lines: true,
  });
  return z.array(rowSchema).parse(rows);
}
