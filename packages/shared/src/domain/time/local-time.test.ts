import { DateTime } from "luxon";
import { expect, it } from "vitest";
import { HOUR_MS } from "./clock";
import {
  addDays,
  formatZonedInstant,
  getEndOfDay,
  getLocalDate,
  getStartOfDay,
  getWeekDates,
  resolveLocalTime,
} from "./local-time";

it.each([
  ["2027-08-07", ["2027-08-07T00:30:00.000Z"]],
  ["2027-03-28", []],
  ["2027-10-31", ["2027-10-31T00:30:00.000Z", "2027-10-31T01:30:00.000Z"]],
])("resolves 02:30 on %s in Madrid to %j", (date, expected) => {
  expect(resolveLocalTime(date, "02:30", "Europe/Madrid")).toEqual(expected);
});

it.each([
  ["2027-03-28", 23],
  ["2027-10-31", 25],
])("gives %s a length of %i hours", (date, hourCount) => {
  expect(Date.parse(getEndOfDay(date, "Europe/Madrid")) - Date.parse(getStartOfDay(date, "Europe/Madrid"))).toBe(
    hourCount * HOUR_MS,
  );
});

it.each([
  ["Europe/Madrid", "2027-08-08"],
  ["Atlantic/Canary", "2027-08-07"],
])("dates 22:30 UTC on 7 August in %s as %s", (timeZone, expected) => {
  expect(getLocalDate("2027-08-07T22:30:00Z", timeZone)).toBe(expected);
});

// The clocks of Santiago and Havana change at midnight.
it.each(["Europe/Madrid", "America/Santiago", "America/Havana", "Australia/Lord_Howe"])(
  "starts each day of 2027 in %s at its first instant",
  (timeZone) => {
    for (let date = "2027-01-01"; date < "2028"; date = addDays(date, 1)) {
      const start = DateTime.fromISO(getStartOfDay(date, timeZone), { zone: timeZone });
      expect([start.minus(1).toISODate(), start.toISODate()]).toEqual([addDays(date, -1), date]);
    }
  },
);

it.each([
  ["2027-10-31T00:30:00.000Z", "Europe/Madrid", "2027-10-31T02:30:00+02:00"],
  ["2027-10-31T01:30:00.000Z", "Europe/Madrid", "2027-10-31T02:30:00+01:00"],
  ["2027-01-09T10:00:00.000Z", "Atlantic/Canary", "2027-01-09T10:00:00+00:00"],
])("formats %s in %s as %s", (instant, timeZone, expected) => {
  expect(formatZonedInstant(instant, timeZone)).toBe(expected);
});

it("ends the week of a Sunday on that Sunday", () => {
  const dates = getWeekDates("2027-01-03");
  expect([dates[0], dates[6]]).toEqual(["2026-12-28", "2027-01-03"]);
});
