import { expect, it } from "vitest";
import { listOccurrenceStarts, moveOccurrenceStart } from "./recurrence";

const TIME_ZONE = "Europe/Madrid";

it.each([
  ["2027-03-21T09:00:00+01:00", "2027-04-04", ["2027-03-28T07:00:00.000Z", "2027-04-04T07:00:00.000Z"]],
  ["2027-03-21T02:30:00+01:00", "2027-04-04", ["2027-03-28T01:30:00.000Z", "2027-04-04T00:30:00.000Z"]],
  ["2027-10-24T02:30:00+02:00", "2027-11-07", ["2027-10-31T00:30:00.000Z", "2027-11-07T01:30:00.000Z"]],
])("repeats %s on Sundays until %s at its local time", (start, until, expected) => {
  expect(listOccurrenceStarts(start, { weekdays: [7], until }, TIME_ZONE)).toEqual(expected);
});

it("moves a winter occurrence to the local time of a moved summer occurrence", () => {
  const move = { from: "2027-10-24T23:30:00+02:00", to: "2027-10-25T00:15:00+02:00" };
  expect(moveOccurrenceStart("2027-11-07T23:30:00+01:00", move, TIME_ZONE)).toBe("2027-11-07T23:15:00.000Z");
});
