import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export type RandomGenerator = ReturnType<typeof xoroshiro128plus>;

export function createGenerator(seed: number): RandomGenerator {
  return xoroshiro128plus(seed);
}

/** In [0, 1). */
export function drawFraction(generator: RandomGenerator): number {
  return (generator.next() >>> 2) / 2 ** 30;
}

/** From 0 to `count - 1`. */
export function drawIndex(generator: RandomGenerator, count: number): number {
  return Math.floor(drawFraction(generator) * count);
}

export function drawItem<Item>(generator: RandomGenerator, items: readonly Item[]): Item {
  return items[drawIndex(generator, items.length)]!;
}
