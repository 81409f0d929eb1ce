import { findCurrentService, listTodayServices } from "./select-services";

it.each([
  ["2027-08-07T00:00+02:00", { state: "closed" }, true],
  ["2027-08-06T23:59+02:00", { state: "closed" }, false],
  ["2027-08-06T23:59+02:00", { state: "confirmed" }, true],
  ["2027-08-06T23:59+02:00", { state: "confirmed", isWithdrawn: true }, false],
  ["2027-08-06T23:59+02:00", { state: "cancelled", needsReview: true }, true],
  ["2027-08-08T05:59+02:00", { state: "assigned" }, true],
  ["2027-08-08T06:00+02:00", { state: "assigned" }, false],
  ["2027-08-08T06:00+02:00", { state: "started" }, true],
])("on 7 August, lists a service at %s with %j: %s", (start, fields, isListed) => {
  const services = [{ start, ...fields }];
  expect(listTodayServices(services, "2027-08-07", "Europe/Madrid")).toEqual(isListed ? services : []);
});

it.each([
  [["confirmed", "confirmed", "started"], 2],
  [["confirmed", "confirmed", "assigned"], 1],
  [["confirmed", "closed", "cancelled"], 0],
])("at 12:00, among services at 05:00, 11:00 and 13:00 in states %j, selects index %i", (states, expectedIndex) => {
  const services = ["05", "11", "13"].map((hour, index) => ({ start: `2027-08-07T${hour}:00Z`, state: states[index] }));
  expect(findCurrentService(services, Date.parse("2027-08-07T12:00Z"))).toBe(services[expectedIndex]);
});
