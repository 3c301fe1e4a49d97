import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export class SeededRandom {
  readonly #generator: RandomGenerator;

  constructor(seed: number) {
    // The first outputs of xoroshiro128plus are correlated for consecutive seeds.
    this.#generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    return uniformInt(this.#generator, min, max);
  }

  generateBoolean(trueProbability: number): boolean {
    return uniformFloat64(this.#generator) < trueProbability;
  }

  /** `getWeight` returns a non-negative integer. An item of weight 0 is never selected. */
  pickItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
    const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
    let remainingWeight = uniformFloat64(this.#generator) * totalWeight;
    for (const item of items) {
      remainingWeight -= getWeight(item);
      if (remainingWeight < 0) {
        return item;
      }
    }
    throw new RangeError(`Cannot pick from ${items.length} items with totalWeight ${totalWeight}`);
  }

  /** Samples `count` items without replacement. */
  sampleItems<Item>(
    items: readonly Item[],
    count: number,
    getWeight?: (item: Item) => number,
  ): Item[] {
    const sample: Item[] = [];
    while (sample.length < count) {
      const remainingItems = items.filter((item) => !sample.includes(item));
      sample.push(this.pickItem(remainingItems, getWeight));
    }
    return sample;
  }
}
