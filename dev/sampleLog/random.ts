export type Random = {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A 32-bit linear congruential generator, so equal seeds give equal logs. */
export const createRandom = (seed: number): Random => {
  let state = seed;
  const getFraction = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const getInteger: Random['getInteger'] = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)]!,
  };
};
