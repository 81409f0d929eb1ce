import { expect, it } from "vitest";
import { listActionWarnings } from "./action-warnings";

const service = { id: "s1", start: "2027-08-07T10:00:00Z", startKm: 500, vehicle: { odometerKm: 500 } };
const start = { type: "start", startKm: 500, occurredAt: "2027-08-07T07:00:00Z" };

it.each([
  [start, [], []],
  [{ ...start, occurredAt: "2027-08-07T06:59:00Z" }, [], ["EARLY_START"]],
  [{ ...start, startKm: 499 }, [], ["BELOW_LAST_READING"]],
  [start, [{ id: "s2", state: "started" }], ["OTHER_SERVICE_STARTED"]],
  [{ type: "close", endKm: 1500 }, [], []],
  [{ type: "close", endKm: 1501 }, [], ["LONG_TRIP"]],
])("warns about %o beside %o with %o", (action, ownServices, expected) => {
  expect(listActionWarnings(service, action, ownServices)).toEqual(expected);
});
