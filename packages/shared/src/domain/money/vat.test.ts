import { expect, it } from "vitest";
import { getGrossAmount, getNetPrice } from "./vat";

it.each([
  [14.5, 21, 17.55],
  [20.15, 10, 22.17],
  [1.15, 10, 1.27],
  [-1.15, 10, -1.27],
])("grosses %d at %d percent to %d", (netPrice, vatRate, expected) => {
  expect(getGrossAmount(netPrice, vatRate)).toBe(expected);
});

it.each([3, 7, 10, 21])("restores every gross fare from 0.01 to 1,000.00 at %d percent", (vatRate) => {
  const fares = Array.from({ length: 100_000 }, (_, index) => (index + 1) / 100);
  expect(fares.filter((fare) => getGrossAmount(getNetPrice(fare, vatRate), vatRate) !== fare)).toEqual([]);
});
