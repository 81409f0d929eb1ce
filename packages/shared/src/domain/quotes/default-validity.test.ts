import { expect, it } from "vitest";
import { getDefaultValidity } from "./default-validity";

it.each([
  [undefined, "2027-08-17"],
  ["2027-08-01", "2027-08-17"],
  ["2027-08-02", "2027-08-02"],
  ["2027-08-04", "2027-08-04"],
  ["2027-09-01", "2027-08-17"],
])("on 2027-08-02, a quote for a trip on %s is valid until %s", (tripDate, expected) => {
  expect(getDefaultValidity("2027-08-02", tripDate)).toBe(expected);
});
