import { expect, it } from "vitest";
import { getMaintenanceStatus } from "./maintenance";

it.each([
  [null, null, 50_000, "valid"],
  [null, 500, null, "valid"],
  ["2027-09-07", 51_001, 50_000, "valid"],
  ["2027-09-06", 51_001, 50_000, "expiring"],
  ["2027-09-07", 51_000, 50_000, "expiring"],
  ["2027-09-07", 49_999, 50_000, "expired"],
  ["2027-08-06", 50_500, 50_000, "expired"],
])("rates date %s and %s km at %s km as %s", (nextDueDate, nextDueKm, odometerKm, expected) => {
  expect(getMaintenanceStatus({ nextDueDate, nextDueKm }, { odometerKm, today: "2027-08-07", reminderDays: 30 })).toBe(
    expected,
  );
});
