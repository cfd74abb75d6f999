/** Measurements of a question by name. Each has a weight in assets/ranking-model.json; true counts as 1. */
export type Signals = Record<string, number | boolean>;

/** Returns the share of `items` that satisfy `predicate`, or 0 where there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
