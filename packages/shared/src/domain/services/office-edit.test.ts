import { expect, it } from "vitest";
import { resolveOfficeEdit } from "./office-edit";

const service = {
  id: "s",
  driverId: "d1",
  vehicleId: "v1",
  start: "2027-08-07T10:00:00.000Z",
  pickup: "AGP",
  pickupLat: 36.6,
  pickupLng: -4.5,
  price: 50,
};

it.each([
  ["confirmed", { driverId: "d2" }, "assigned"],
  ["confirmed", { vehicleId: "v2" }, "assigned"],
  ["confirmed", { start: "2027-08-07T11:00:00.000Z" }, "assigned"],
  ["confirmed", { pickup: "Nerja" }, "assigned"],
  ["confirmed", { vehicleId: null }, "draft"],
  ["confirmed", { price: 60, driverId: "d1" }, undefined],
  ["assigned", { driverId: null }, "draft"],
  ["started", { pickup: "Nerja" }, undefined],
  ["closed", { price: 60 }, undefined],
])("moves a %s service edited with %o to state %s", (state, changes, expected) => {
  expect(resolveOfficeEdit({ ...service, state }, changes).state).toBe(expected);
});

it.each([
  ["started", { driverId: null }, "INVALID_TRANSITION"],
  ["started", { driverId: "d2" }, "VALIDATION_FAILED"],
  ["closed", { driverId: "d2" }, "SERVICE_FINISHED"],
  ["cancelled", { price: 60 }, "SERVICE_FINISHED"],
])("rejects editing a %s service with %o as %s", (state, changes, code) => {
  expect(() => resolveOfficeEdit({ ...service, state }, changes)).toThrow(expect.objectContaining({ code }));
});

it("returns a started service to assigned when a reason accompanies the new vehicle", () => {
  expect(resolveOfficeEdit({ ...service, state: "started" }, { vehicleId: "v2" }, "Avería")).toMatchObject({
    state: "assigned",
    startKm: null,
  });
});

it("clears the coordinates of a changed address", () => {
  expect(resolveOfficeEdit({ ...service, state: "assigned" }, { pickup: "Nerja" })).toEqual({
    pickup: "Nerja",
    pickupLat: null,
    pickupLng: null,
    pickupMunicipalityCode: null,
  });
});
