import { VERDICT_POINTS, type Position } from '@platazo/contract';
import type { Bounds } from '../../geo/grid';
import { projectPosition } from '../../geo/mercator';
import { createTable, findRow, spliceTable, type ColumnTable } from './columns';

const SORT_COLUMNS = { score: Float64Array, priceCents: Int32Array, reviewCount: Int32Array };
const DISH_COLUMNS = { ...SORT_COLUMNS, documentId: Int32Array, verdictPoints: Int32Array };
/** The sort columns of a place hold the best value of its dishes. `x` and `y` are map coordinates. */
const PLACE_COLUMNS = {
  ...SORT_COLUMNS,
  dishCount: Int32Array,
  lat: Float64Array,
  lng: Float64Array,
  x: Float64Array,
  y: Float64Array,
};

/** Smaller blocks let a search skip more dishes, but each costs it a distance calculation. */
export const MAX_BLOCK_PLACE_COUNT = 256;

export type SortColumns = ColumnTable<keyof typeof SORT_COLUMNS>['columns'];
export type DishTable = ColumnTable<keyof typeof DISH_COLUMNS>;

export interface IndexedPlace extends Position {
  id: string;
  dishes: ({ id: string } & Record<keyof typeof DISH_COLUMNS, number>)[];
}

/** Neighboring places that have dishes. The dishes of each place are consecutive rows, in the places' order. */
export interface Block {
  /** Contains every place. */
  bounds: Bounds;
  places: ColumnTable<keyof typeof PLACE_COLUMNS>;
  dishes: DishTable;
}

/** One row that no dish can surpass. */
export const BEST_POSSIBLE_VALUES: SortColumns = {
  score: Float64Array.of(VERDICT_POINTS.perfect),
  priceCents: Int32Array.of(0),
  reviewCount: Int32Array.of(2 ** 31 - 1),
};

const EMPTY_BOUNDS: Bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };

function extendBounds({ south, north, west, east }: Bounds, { lat, lng }: Position): Bounds {
  return {
    south: Math.min(south, lat),
    north: Math.max(north, lat),
    west: Math.min(west, lng),
    east: Math.max(east, lng),
  };
}

function buildPlaceRow({ id, lat, lng, dishes }: IndexedPlace) {
  return {
    id,
    lat,
    lng,
    ...projectPosition({ lat, lng }),
    dishCount: dishes.length,
    score: dishes.reduce((best, dish) => Math.max(best, dish.score), 0),
    priceCents: dishes.reduce((best, dish) => Math.min(best, dish.priceCents), Infinity),
    reviewCount: dishes.reduce((best, dish) => Math.max(best, dish.reviewCount), 0),
  };
}

function createBlock(places: IndexedPlace[]): Block {
  return {
    bounds: places.reduce(extendBounds, EMPTY_BOUNDS),
    places: createTable(PLACE_COLUMNS, places.filter((place) => place.dishes.length > 0).map(buildPlaceRow)),
    dishes: createTable(
      DISH_COLUMNS,
      places.flatMap((place) => place.dishes),
    ),
  };
}

/** Halves `places` along the longer side of their bounds until each part fits in a block. */
export function createBlocks(places: IndexedPlace[]): Block[] {
  if (places.length <= MAX_BLOCK_PLACE_COUNT) return [createBlock(places)];
  const { south, north, west, east } = places.reduce(extendBounds, EMPTY_BOUNDS);
  const axis = north - south > east - west ? 'lat' : 'lng';
  const sortedPlaces = places.toSorted((a, b) => a[axis] - b[axis]);
  const middle = Math.floor(places.length / 2);
  return [sortedPlaces.slice(0, middle), sortedPlaces.slice(middle)].flatMap(createBlocks);
}

/** Returns the row ranges of a place and of its dishes. Both are empty when the block does not have the place. */
export function findPlaceRows({ places }: Block, placeId: string) {
  const placeRow = findRow(places, placeId);
  const [placeStart, placeEnd] = placeRow < 0 ? [0, 0] : [placeRow, placeRow + 1];
  function countDishesBefore(endRow: number): number {
    let dishCount = 0;
    for (const count of places.columns.dishCount.subarray(0, endRow)) dishCount += count;
    return dishCount;
  }
  return {
    placeStart,
    placeEnd,
    dishStart: countDishesBefore(placeStart),
    dishEnd: countDishesBefore(placeEnd),
  };
}

/** Adds, updates or, if it has no dishes, removes a place. Returns the document ids of the dishes that it had. */
export function replacePlace(block: Block, place: IndexedPlace): number[] {
  const { placeStart, placeEnd, dishStart, dishEnd } = findPlaceRows(block, place.id);
  const removedDocumentIds = [...block.dishes.columns.documentId.subarray(dishStart, dishEnd)];
  const inserted = createBlock([place]);
  spliceTable(block.places, placeStart, placeEnd, inserted.places);
  spliceTable(block.dishes, dishStart, dishEnd, inserted.dishes);
  block.bounds = extendBounds(block.bounds, place);
  return removedDocumentIds;
}
