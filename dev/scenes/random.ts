export interface Random {
  /** Uniform in [min, max). */
  float(min: number, max: number): number;
  /** Uniform in [min, max], both inclusive. */
  integer(min: number, max: number): number;
  boolean(probability?: number): boolean;
  sign(): 1 | -1;
  pick<T>(items: readonly T[]): T;
}

/**
 * A Mulberry32 generator. Each `streamName` gives an independent sequence for the same `seed`, so
 * that changing one part of a scene leaves the other parts as they were.
 */
export function createRandom(seed: number, streamName: string): Random {
  let state = 0x811c9dc5;
  for (const character of `${streamName}:${seed}:`) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);
  }

  function getNextUnit(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    float: (min, max) => min + getNextUnit() * (max - min),
    integer: (min, max) => min + Math.floor(getNextUnit() * (max - min + 1)),
    boolean: (probability = 0.5) => getNextUnit() < probability,
    sign: () => (getNextUnit() < 0.5 ? -1 : 1),
    pick: (items) => items[Math.floor(getNextUnit() * items.length)],
  };
}
