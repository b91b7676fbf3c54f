import { hash } from 'node:crypto';

// The Park-Miller generator. Every product stays below 2^53, so the sequence is the same on every platform.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns `items[index]`, wrapping around at the end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty.');
  return item;
}

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string) {
  let state = (hash('sha256', seed, 'buffer').readUInt32BE() % (MODULUS - 1)) + 1;

  function getNumber(min = 0, max = 1): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  /** Returns a shuffled copy in which items of greater weight tend to come first. */
  function shuffleItems<Item>(items: readonly Item[], getWeight = (_item: Item) => 1): Item[] {
    return items
      .map((item) => ({ item, sortKey: getNumber() ** (1 / getWeight(item)) }))
      .sort((a, b) => b.sortKey - a.sortKey)
      .map(({ item }) => item);
  }

  return {
    getNumber,
    shuffleItems,
    getBoolean: (probability: number) => getNumber() < probability,
    pickItem: <Item>(items: readonly Item[]) => getCyclicItem(items, Math.floor(getNumber(0, items.length))),
  };
}

export type Random = ReturnType<typeof createRandom>;
