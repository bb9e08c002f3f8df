export type Random = ReturnType<typeof createRandom>;

/** A seeded xorshift generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  // The multiplier separates consecutive seeds. The state must not be zero.
  let state = Math.imul(seed, 0x9e3779b1) || 1;

  function getFraction(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function getBoolean(probability = 0.5): boolean {
    return getFraction() < probability;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error("items is empty");
    return item;
  }

  return {
    getInteger,
    getBoolean,
    pickItem,
    /** Log-uniform, so seconds are as likely as hours. */
    getDurationMs: (minMs: number, maxMs: number) =>
      Math.round(minMs * (maxMs / minMs) ** getFraction()),
    /** Returns at least one of `items`, in their order. */
    pickSubset<Item>(items: readonly Item[]): Item[] {
      const requiredItem = pickItem(items);
      return items.filter((item) => item === requiredItem || getBoolean());
    },
  };
}
