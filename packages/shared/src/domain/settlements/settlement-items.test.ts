import fc from "fast-check";
import { expect, it } from "vitest";
import { getPercentageAmount, sumAmounts } from "../money/amounts";
import { getOutstandingAmounts } from "./settlement-items";

const percentageTerms = { payType: "percentage", payPercentage: 35, payPerService: 20 };
const fixedTerms = { ...percentageTerms, payType: "fixed" };
const settledAtTen = { baseAmount: 100, rate: 10, amount: 10 };

it.each([
  [100, 10, 10],
  [10.05, 10, 1.01],
  [40.9091, 12.5, 5.11],
  [1.15, 50, 0.58],
])("rounds %d at %d per cent to %d", (price, rate, expected) => {
  expect(getPercentageAmount(price, rate)).toBe(expected);
});

it.each([
  ["a commission", { kind: "commission", commissionRate: 10 }, undefined, settledAtTen],
  ["pay by percentage", { kind: "pay" }, percentageTerms, { baseAmount: 100, rate: 35, amount: 35 }],
  ["fixed pay, without the price", { kind: "pay" }, fixedTerms, { baseAmount: 20, rate: null, amount: 20 }],
  ["no pay", { kind: "pay" }, { ...fixedTerms, payType: "none" }, { baseAmount: 0, rate: null, amount: 0 }],
  ["collected cash", { kind: "cash" }, fixedTerms, { baseAmount: 100, rate: null, amount: -100 }],
  ["settled pay under new terms", { kind: "pay", settled: settledAtTen }, fixedTerms, null],
  [
    "a new price at the settled rate",
    { kind: "pay", value: 80, settled: settledAtTen },
    percentageTerms,
    { baseAmount: -20, rate: 10, amount: -2 },
  ],
  [
    "a source that left the party",
    { kind: "commission", value: null, settled: settledAtTen },
    undefined,
    { baseAmount: -100, rate: 10, amount: -10 },
  ],
])("computes %s", (_, source, terms, expected) => {
  expect(getOutstandingAmounts({ value: 100, commissionRate: null, settled: null, ...source }, terms)).toEqual(
    expected,
  );
});

it("makes the adjustments of any price history add up to the commission on the last price", () => {
  const priceArbitrary = fc.nat(20_000_000).map((units) => units / 10_000);
  const rateArbitrary = fc.nat(10_000).map((units) => units / 100);
  fc.assert(
    fc.property(fc.array(priceArbitrary, { minLength: 1 }), rateArbitrary, (prices, rate) => {
      let settled = null;
      for (const value of prices) {
        const item = getOutstandingAmounts({ kind: "commission", value, commissionRate: rate, settled });
        settled = { baseAmount: value, rate, amount: sumAmounts([settled?.amount ?? 0, item?.amount ?? 0]) };
      }
      expect(settled.amount).toBe(getPercentageAmount(prices.at(-1), rate));
    }),
    { seed: 6 },
  );
});
