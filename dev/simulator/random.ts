import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

const RANGE = 2 ** 30;
// Seeds that are close give close first numbers.
const WARM_UP = 4;

export type Random = ReturnType<typeof createRandom>;

/** The same seed always gives the same choices. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  for (let skipped = 0; skipped < WARM_UP; skipped++) {
    generator.unsafeNext();
  }
  const int = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const fraction = () => int(0, RANGE - 1) / RANGE;
  return {
    int,
    fraction,
    chance: (probability: number) => fraction() < probability,
    pick: <Value>(values: readonly Value[]) => values[int(0, values.length - 1)]!,
  };
}
