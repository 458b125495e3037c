import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded random source for tests and benchmarks. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const nextUniform = (min = 0, max = 1) => min + (max - min) * uniformFloat64(generator);
  return {
    nextUniform,
    /** An integer from `min` to `max`, inclusive. */
    nextInteger: (min, max) => Math.floor(nextUniform(min, max + 1)),
    /** Box–Muller transform. */
    nextGaussian: (sigma = 1) =>
      sigma * Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(nextUniform(0, 2 * Math.PI)),
  };
}
