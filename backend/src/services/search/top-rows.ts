import type { DishTable } from './block';
import { compareIds } from './columns';

export interface RankedRow {
  sortValue: number;
  dishes: DishTable;
  row: number;
}

function compareRows(a: RankedRow, b: RankedRow): number {
  return a.sortValue - b.sortValue || compareIds(a.dishes.ids, a.row, b.dishes.ids, b.row);
}

/** Keeps the first `limit` of the rows added to it, by sort value and then by id. */
export class TopRows {
  readonly rows: RankedRow[] = [];
  /** No row with a larger sort value can enter. */
  threshold = Infinity;
  readonly #limit: number;

  constructor(limit: number) {
    this.#limit = limit;
  }

  add(row: RankedRow): void {
    this.rows.splice(this.#findInsertionIndex(row), 0, row);
    if (this.rows.length > this.#limit) this.rows.pop();
    this.threshold = this.rows[this.#limit - 1]?.sortValue ?? Infinity;
  }

  #findInsertionIndex(row: RankedRow): number {
    let start = 0;
    let end = this.rows.length;
    while (start < end) {
      const middle = Math.floor((start + end) / 2);
      if (compareRows(this.rows[middle] ?? row, row) < 0) start = middle + 1;
      else end = middle;
    }
    return start;
  }
}
