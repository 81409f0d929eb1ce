import fc from "fast-check";
import { expect, it } from "vitest";
import { parseDecimal, parseInteger } from "./parse-number";

it.each([
  ["12,50", 12.5],
  ["12.50", 12.5],
  ["12'50", 12.5],
  ["1.234,56", 1234.56],
  ["1,234.56", 1234.56],
  ["1\u00a0234,5", 1234.5],
  ["45 €", 45],
  ["€45", 45],
  ["0,125", 0.125],
  [",5", 0.5],
  ["40.9091", 40.9091],
  ["1.234.567", 1234567],
  ["-3,2", -3.2],
  ["0", 0],
])("reads decimal %s as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(["", "€", "abc", "1,2,3", "12 50", "1e3", "-", "."])("rejects decimal %j", (text) => {
  expect(parseDecimal(text)).toMatchObject({ code: "INVALID_NUMBER" });
});

it("reports both readings of 1.234 unless the separator is known", () => {
  expect(parseDecimal("1.234")).toMatchObject({
    code: "AMBIGUOUS_NUMBER",
    params: { fractionalReading: 1.234, groupedReading: 1234 },
  });
  expect([parseDecimal("1.234", ","), parseDecimal("1.234", ".")]).toEqual([1234, 1.234]);
});

it("reads any amount as Spanish, British or German formatting prints it", () => {
  const property = fc.property(fc.nat(100_000_000), fc.constantFrom("es-ES", "en-GB", "de-DE"), (cents, locale) => {
    expect(parseDecimal((cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" }))).toBe(
      cents / 100,
    );
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ["84210", 84210],
  ["84.210", 84210],
  ["84.000", 84000],
  ["84 210 km", 84210],
])("reads integer %s as %d", (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

it("rejects 2,5 as an integer", () => {
  expect(parseInteger("2,5")).toMatchObject({ code: "INVALID_INTEGER" });
});
