import { expect, it } from "vitest";
import { isWithinShifts } from "./shifts";

// 7 August 2027 is a Saturday (6).
it.each([
  ["no shifts", [], "2027-08-07T03:00+02:00", 60, true],
  ["the whole shift", ["6 08:00 16:00"], "2027-08-07T08:00+02:00", 480, true],
  ["a start one minute early", ["6 08:00 16:00"], "2027-08-07T07:59+02:00", 30, false],
  ["an end one minute late", ["6 08:00 16:00"], "2027-08-07T15:31+02:00", 30, false],
  ["another weekday", ["5 08:00 16:00"], "2027-08-07T10:00+02:00", 30, false],
  ["the break of a split shift", ["6 08:00 12:00", "6 13:00 20:00"], "2027-08-07T11:30+02:00", 120, false],
  ["adjacent shifts", ["7 00:00 06:00", "6 16:00 00:00"], "2027-08-07T23:30+02:00", 60, true],
  ["a Sunday night shift on Monday", ["7 22:00 06:00"], "2027-08-09T05:00+02:00", 60, true],
  ["a 24-hour shift", ["6 00:00 00:00"], "2027-08-07T00:00+02:00", 1440, true],
  ["the end of the shift after the spring change", ["6 22:00 06:00"], "2027-03-28T05:30+02:00", 30, true],
  ["an overrun caused by the spring change", ["6 22:00 03:00"], "2027-03-28T01:30+01:00", 45, false],
  ["the end of the shift after the autumn change", ["6 22:00 06:00"], "2027-10-31T05:30+01:00", 30, true],
  ["the repeated hour outside a shift", ["7 08:00 16:00"], "2027-10-31T02:45+02:00", 30, false],
])("evaluates %s", (_title, shiftTexts, start, durationMinutes, expected) => {
  const shifts = shiftTexts
    .map((text) => text.split(" "))
    .map(([weekday, startTime, endTime]) => ({ weekday: Number(weekday), startTime, endTime }));
  const startMs = Date.parse(start);
  expect(isWithinShifts(shifts, { startMs, endMs: startMs + durationMinutes * 60_000 }, "Europe/Madrid")).toBe(
    expected,
  );
});
