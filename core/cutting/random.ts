// A seeded generator (Marsaglia's xorshift). Integer steps only, so every engine gives one sequence.

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 8) / 0x1000000;
  };
}

export function randomBelow(random: Random, limit: number): number {
  return Math.floor(random() * limit);
}
