/** Returns a number from 0 up to, but not including, 1. */
export type RandomSource = () => number;

/** A linear congruential generator, so that a seed always gives the same diary. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
