import type { TypedFastBitSet } from 'typedfastbitset';

/** Typed arrays take a fifth of the memory of objects, and the garbage collector does not trace them. */
export type Column = Float64Array | Int32Array;

/** A table stored column by column. `ids` holds the 16 bytes of each row's UUID. */
export interface ColumnTable<Name extends string> {
  rowCount: number;
  ids: Buffer;
  columns: Record<Name, Column>;
}

const UUID_BYTES = 16;
const ID_BUCKET_COUNT = 2 ** 16;

const convertToHexId = (uuid: string) => uuid.replaceAll('-', '');

export function readId({ ids }: ColumnTable<string>, row: number): string {
  const hexId = ids.toString('hex', row * UUID_BYTES, (row + 1) * UUID_BYTES);
  return hexId.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Orders two rows as their ids sort. */
export function compareIds(ids: Buffer, row: number, otherIds: Buffer, otherRow: number): number {
  for (let offset = 0; offset < UUID_BYTES; offset += 1) {
    const difference =
      (ids[row * UUID_BYTES + offset] ?? 0) - (otherIds[otherRow * UUID_BYTES + offset] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

export function createTable<Name extends string>(
  columnTypes: Record<Name, new (values: number[]) => Column>,
  rows: ({ id: string } & Record<NoInfer<Name>, number>)[],
): ColumnTable<Name> {
  const columns = {} as Record<Name, Column>;
  for (const name in columnTypes) columns[name] = new columnTypes[name](rows.map((row) => row[name]));
  const hexIds = rows.map((row) => convertToHexId(row.id)).join('');
  return { rowCount: rows.length, ids: Buffer.alloc(rows.length * UUID_BYTES, hexIds, 'hex'), columns };
}

/** Returns the row with this id, or -1. */
export function findRow({ ids }: ColumnTable<string>, uuid: string): number {
  const bytes = Buffer.from(convertToHexId(uuid), 'hex');
  let offset = ids.indexOf(bytes);
  // A match that straddles two ids does not count.
  while (offset > 0 && offset % UUID_BYTES !== 0) offset = ids.indexOf(bytes, offset + 1);
  return offset < 0 ? -1 : offset / UUID_BYTES;
}

/** Returns the first row from `startRow` on whose value is in `values`, or `endRow`. Searches spend most time here. */
export function findRowInSet(
  column: Column,
  values: TypedFastBitSet,
  startRow: number,
  endRow: number,
): number {
  let row = startRow;
  while (row < endRow && !values.has(column[row] ?? 0)) row += 1;
  return row;
}

function spliceArray<Values extends Column | Buffer>(
  values: Values,
  start: number,
  end: number,
  inserted: Values,
  allocate: (length: number) => Values,
): Values {
  if (inserted.length === end - start) {
    values.set(inserted, start);
    return values;
  }
  const result = allocate(values.length - (end - start) + inserted.length);
  result.set(values.subarray(0, start));
  result.set(inserted, start);
  result.set(values.subarray(end), start + inserted.length);
  return result;
}

/** Replaces the rows from `start` up to `end` with those of `inserted`. */
export function spliceTable<Name extends string>(
  table: ColumnTable<Name>,
  start: number,
  end: number,
  inserted: ColumnTable<Name>,
): void {
  for (const name in table.columns) {
    const column = table.columns[name];
    const ColumnType = column instanceof Int32Array ? Int32Array : Float64Array;
    table.columns[name] = spliceArray<Column>(
      column,
      start,
      end,
      inserted.columns[name],
      (length) => new ColumnType(length),
    );
  }
  table.ids = spliceArray(table.ids, start * UUID_BYTES, end * UUID_BYTES, inserted.ids, Buffer.alloc);
  table.rowCount += inserted.rowCount - (end - start);
}

/** Returns a test of whether a row's id is among `packedIds`. It allocates nothing per row, as a Set of strings would. */
export function createIdFilter(packedIds: Buffer): (ids: Buffer, row: number) => boolean {
  const idCount = packedIds.length / UUID_BYTES;
  // A hash table with chaining, keyed by the first two bytes of an id.
  const firstEntries = new Int32Array(ID_BUCKET_COUNT).fill(-1);
  const nextEntries = new Int32Array(idCount);
  const getBucket = (ids: Buffer, row: number) =>
    (ids[row * UUID_BYTES] ?? 0) | ((ids[row * UUID_BYTES + 1] ?? 0) << 8);
  for (let entry = 0; entry < idCount; entry += 1) {
    const bucket = getBucket(packedIds, entry);
    nextEntries[entry] = firstEntries[bucket] ?? -1;
    firstEntries[bucket] = entry;
  }

  return function hasId(ids, row) {
    let entry = firstEntries[getBucket(ids, row)] ?? -1;
    while (entry >= 0 && compareIds(ids, row, packedIds, entry) !== 0) entry = nextEntries[entry] ?? -1;
    return entry >= 0;
  };
}
