import { expect, it } from "vitest";
import { assertKmOrder, getWaitingMinutes } from "./service-result";

const toInstant = (time) => `2027-08-07T${time}:00.000Z`;

it.each([
  [{ arrivedAt: null }, null],
  [{}, 60],
  [{ boardedAt: toInstant("10:25") }, 25],
  [{ boardedAt: toInstant("09:00") }, 0],
  [{ state: "closed", outcome: "no_show", closedAt: toInstant("10:45") }, 45],
  [{ state: "closed", outcome: "completed", closedAt: toInstant("10:45") }, null],
])("measures the waiting time of %o as %s", (fields, expected) => {
  const service = { state: "started", arrivedAt: toInstant("10:00"), boardedAt: null, ...fields };
  expect(getWaitingMinutes(service, Date.parse(toInstant("11:00")))).toBe(expected);
});

it("accepts an endKm equal to startKm and rejects a lower one", () => {
  expect(() => assertKmOrder(1000, 1000)).not.toThrow();
  expect(() => assertKmOrder(1000, 999)).toThrow("endKm 999 is below startKm 1000");
});
