import { createHash } from "node:crypto";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = {
  /** Both bounds are inclusive. */
  pickInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickBoolean: (truePercentage: number) => boolean;
};

export function createRandom(seed: string): Random {
  const generator = mersenne(createHash("sha256").update(seed).digest().readInt32BE());
  const pickInteger = (minimum: number, maximum: number): number => uniformInt(generator, minimum, maximum);
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)]!,
    pickBoolean: (truePercentage) => pickInteger(1, 100) <= truePercentage,
  };
}
