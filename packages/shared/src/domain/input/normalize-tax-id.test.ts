import { expect, it } from "vitest";
import { normalizeSpanishTaxId } from "./normalize-tax-id";

it.each([
  ["b-12345674", "B12345674"],
  ["ES B12345674", "B12345674"],
  ["12.345.678-z", "12345678Z"],
  ["1234567L", "01234567L"],
  ["x1234567l", "X1234567L"],
  ["B12345675", null],
  ["12345678A", null],
  ["B123", null],
])("normalises tax id %s to %s", (text, expected) => {
  expect(normalizeSpanishTaxId(text)).toBe(expected);
});
