export type Random = {
  getUniform(min: number, max: number): number;
  getNormal(mean: number, standardDeviation: number): number;
};

/** A linear congruential generator, so that one `seed` always produces the same match. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getUniform(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }

  return {
    getUniform,
    getNormal(mean, standardDeviation) {
      // The Box-Muller transform.
      const radius = Math.sqrt(-2 * Math.log(1 - getUniform(0, 1)));
      return mean + standardDeviation * radius * Math.cos(getUniform(0, 2 * Math.PI));
    },
  };
}
