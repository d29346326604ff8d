export type Random = ReturnType<typeof createRandom>;

/** A seeded Park–Miller generator, so that sample data is the same on every run. */
export function createRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = (seed * 1_000_003 + 1) % MODULUS;

  /** From 0 to 1. */
  function getFraction(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  /** From `min` to `max`, both inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getInteger(0, items.length - 1)] as Item;
  }

  return { getFraction, getInteger, pickItem };
}
