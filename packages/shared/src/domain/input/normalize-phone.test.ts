import { expect, it } from "vitest";
import { normalizePhone } from "./normalize-phone";

it.each([
  ["612 34 56 78", "+34612345678"],
  ["0034 612-345-678", "+34612345678"],
  ["+44 (0)7700 900101", "+447700900101"],
  ["07700 900106", "07700900106"],
  ["4,47701E+11", null],
  ["123", null],
])("normalises phone %s to %s", (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});
