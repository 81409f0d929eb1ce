import fc from "fast-check";
import { expect, it } from "vitest";
import { calculateTotals, getLineAmount, sumTaxBreakdown } from "./invoice-totals";
import { buildPartialRectification, buildTotalRectification, getEffectiveLines } from "./rectification";

const createLine = (price) => ({ concept: "Traslado", ...price, amountInclVat: getLineAmount(price) });
const toCents = (amount) => Math.round(amount * 100);
const sumCents = (amounts) => amounts.reduce((sum, amount) => sum + toCents(amount), 0);

const priceArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 50_000 }).map((value) => value / 1000),
  unitPrice: fc.integer({ min: 0, max: 20_000_000 }).map((value) => value / 10_000),
  vatRate: fc.constantFrom(0, 3, 4, 7, 9.5, 10, 21),
});
const linesArbitrary = fc.array(priceArbitrary.map(createLine), { minLength: 1, maxLength: 40 });
const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 6, numRuns: 500 });

function expectConsistentTotals({ lines, base, vat, total }) {
  expect(sumCents(lines.map((line) => line.amountInclVat))).toBe(toCents(total));
  expect(sumCents([base, vat])).toBe(toCents(total));
}

function expectZeroSum(...invoices) {
  const { taxBreakdown } = sumTaxBreakdown(invoices.flatMap((invoice) => invoice.taxBreakdown));
  expect(taxBreakdown.filter(({ base, vat }) => base !== 0 || vat !== 0)).toEqual([]);
  expect(sumCents(invoices.map((invoice) => invoice.total))).toBe(0);
}

it.each([
  [1, 14.5, 21, 17.55, 14.5, 3.05],
  [1, 20.15, 10, 22.17, 20.15, 2.02],
  [1, 1.15, 10, 1.27, 1.15, 0.12],
  [300, 40.91, 10, 13_500, 12_272.73, 1227.27],
])("totals %d lines of %d at %d percent", (lineCount, unitPrice, vatRate, total, base, vat) => {
  const lines = Array(lineCount).fill(createLine({ qty: 1, unitPrice, vatRate }));
  expect(calculateTotals(lines)).toMatchObject({ total, base, vat });
});

it("makes both the lines, and base plus VAT, add up to the total", () => {
  assertProperty(linesArbitrary, (lines) => expectConsistentTotals({ lines, ...calculateTotals(lines) }));
});

it("makes an invoice plus its total rectification zero at every rate", () => {
  assertProperty(linesArbitrary, (lines) => expectZeroSum(calculateTotals(lines), buildTotalRectification(lines)));
});

it("leaves no cent after a partial and then a total rectification", () => {
  assertProperty(linesArbitrary, priceArbitrary, fc.nat(), (lines, price, index) => {
    const lineIndex = index % lines.length;
    fc.pre(price.unitPrice !== lines[lineIndex].unitPrice);
    const partial = buildPartialRectification(lines, [{ lineIndex, ...price }]);
    expectConsistentTotals(partial);
    expectZeroSum(calculateTotals(lines), partial, buildTotalRectification(getEffectiveLines(lines, partial.lines)));
  });
});
