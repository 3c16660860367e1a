/** Returns the first item with the highest score, or undefined if no score is above 0. */
export function findMaximum<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = 0;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

export function findMode(values: number[]): number | undefined {
  const counts = new Map<number, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return findMaximum(counts, ([, count]) => count)?.[0];
}

/** The share of `items` that satisfy `predicate`, from 0 to 1. It is 0 for no items. */
export function getShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
