import type { Position } from '@platazo/contract';
import { BASE_GRID, computeMinDistanceKm, overlapsLongitudes, type Bounds } from '../../geo/grid';
import { createBlocks, type Block, type IndexedPlace } from './block';
import { findRow } from './columns';

/** Finds blocks by position. No block spans two cells of BASE_GRID. */
export class BlockGrid {
  /** By grid row, then by cell id. */
  readonly #rows = new Map<number, Map<number, Block[]>>();

  /** Adds all the places of a cell that has no blocks yet. */
  addCell(places: IndexedPlace[]): void {
    const [place] = places;
    if (!place) return;
    const row = BASE_GRID.getRow(place.lat);
    const cells = this.#rows.get(row) ?? new Map<number, Block[]>();
    this.#rows.set(row, cells.set(BASE_GRID.getCellId(place), createBlocks(places)));
  }

  /** Returns the block that has the place, or else the nearest block of the place's cell. */
  findBlock(place: Position & { id: string }): Block | undefined {
    const blocks = this.#rows.get(BASE_GRID.getRow(place.lat))?.get(BASE_GRID.getCellId(place)) ?? [];
    const nearestFirst = blocks
      .map((block) => ({ block, distanceKm: computeMinDistanceKm(place, block.bounds) }))
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .map(({ block }) => block);
    return nearestFirst.find((block) => findRow(block.places, place.id) >= 0) ?? nearestFirst[0];
  }

  /** Returns the blocks that overlap `bounds`. */
  listBlocks(bounds: Bounds): Block[] {
    const blocks: Block[] = [];
    const lastRow = BASE_GRID.getRow(bounds.north);
    for (let row = BASE_GRID.getRow(bounds.south); row <= lastRow; row += 1) {
      for (const cellBlocks of this.#rows.get(row)?.values() ?? []) {
        for (const block of cellBlocks) {
          const { south, north, west, east } = block.bounds;
          if (north >= bounds.south && south <= bounds.north && overlapsLongitudes(bounds, west, east))
            blocks.push(block);
        }
      }
    }
    return blocks;
  }
}
