import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, it } from "vitest";
import { toWallClockMs } from "./wall-clock";

it("matches Luxon within two days of each clock change", () => {
  const property = fc.property(
    fc.constantFrom("Europe/Madrid", "Atlantic/Canary", "Australia/Lord_Howe"),
    fc.constantFrom("2027-03-28T01:00Z", "2027-10-31T01:00Z", "2027-04-03T15:00Z"),
    fc.integer({ min: -96, max: 96 }),
    (zone, clockChange, halfHourCount) => {
      const instantMs = Date.parse(clockChange) + halfHourCount * 1_800_000;
      expect(toWallClockMs(instantMs, zone) - instantMs).toBe(DateTime.fromMillis(instantMs, { zone }).offset * 60_000);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 2000 });
});
