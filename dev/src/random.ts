export type Random = ReturnType<typeof createRandom>;

/** A seeded generator (Mulberry32), so that generated data can be reproduced. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns a number in [0, 1). */
  function pickFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const pickNumber = (min: number, max: number) => min + pickFraction() * (max - min);

  /** Both bounds are included. */
  const pickInteger = (min: number, max: number) => Math.floor(pickNumber(min, max + 1));

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items is empty.');
    return item;
  }

  return { pickFraction, pickNumber, pickInteger, pickItem };
}
