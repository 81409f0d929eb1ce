import { expect, it } from "vitest";
import { copyServiceFields } from "./copy-service";

it("copies an imported phone without a country prefix, and notes that a partner's change extended, unchanged", () => {
  const fields = { passengers: [{ name: "Luc Martin", phone: "612345678", count: 1 }], notes: "a".repeat(5000) };
  const service = { ...fields, start: "2027-08-07T10:00:00.000Z", driverId: "driver", externalReference: "A-1" };
  expect(copyServiceFields(service)).toEqual({ ...fields, externalReference: null });
});
