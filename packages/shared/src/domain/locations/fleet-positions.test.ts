import { expect, it } from "vitest";
import { listDriverLocations } from "./fleet-positions";

const toInstant = (time) => `2027-08-07T${time}.000Z`;

it.each([
  ["fresh at exactly 10 minutes", "11:00:00", ["11:50:00"], [false]],
  ["stale after 10 minutes", "11:00:00", ["11:49:59"], [true]],
  ["the newest position, whatever the order", "11:00:00", ["11:59:00", "11:10:00"], [false]],
  ["no position from before the start", "11:58:00", ["11:57:00"], [undefined]],
  ["a long silence during a service", "06:00:00", ["06:30:00"], [true]],
  ["a driver who finished recently", null, ["10:30:00"], [true]],
  ["no driver who finished long ago", null, ["09:59:00"], []],
  ["no driver without service or position", null, [], []],
])("lists %s", (_title, startTime, pingTimes, expectedStaleness) => {
  const fleet = {
    drivers: [{ id: "a", name: "Nuria" }],
    startedServices: startTime ? [{ driverId: "a", startedAt: toInstant(startTime) }] : [],
    positions: pingTimes.map((time) => ({ driverId: "a", lat: 36, lng: -4, at: toInstant(time) })),
  };
  const locations = listDriverLocations(fleet, Date.parse(toInstant("12:00:00")));
  expect(locations.map(({ position }) => position?.isStale)).toEqual(expectedStaleness);
});
