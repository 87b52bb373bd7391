import type { Random } from '../../src/domain/random';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator. `seed` is a positive integer. */
export function createSeededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
