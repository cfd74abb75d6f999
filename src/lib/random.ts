import { sortBy, sumBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // Without the jump, nearby seeds give nearly equal first values.
  generator.jump();
  return () => uniformFloat64(generator);
}

/** Returns the 32-bit FNV-1a hash of `text`. */
export function deriveSeed(text: string): number {
  let seed = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    seed = Math.imul(seed ^ text.charCodeAt(index), 0x01000193);
  }
  return seed;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const entries = items.map((item) => ({ item, sortKey: random() }));
  return sortBy(entries, ['sortKey']).map((entry) => entry.item);
}

/** Returns `count` of `items` at random, or all if there are fewer, without shuffling the rest. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    sample.push(...remainingItems.splice(Math.floor(random() * remainingItems.length), 1));
  }
  return sample;
}

/** Picks an item with a probability proportional to its weight. Returns undefined for no items. */
export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item | undefined {
  let remainingWeight = random() * sumBy(items, getWeight);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) return item;
  }
  return undefined;
}
