/** Returns a generator of numbers in [0, 1) that is the same for the same seed (Park and Miller's). */
export function createRandom(seed: number): () => number {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns the item at `index`, continuing from the start when `index` is past the end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index=${index} of length=${items.length}`);
  return item;
}
