import { expect, it } from "vitest";
import { createPassengerFilter, erasePassengerData } from "./passenger-data";

const filter = createPassengerFilter({ name: "jose (pepe) muñoz", phone: "+34600111222" });
const passenger = { name: "José (Pepe) MUÑOZ", phone: "+34600111222", count: 2 };
const namesake = { ...passenger, phone: "+34600999888" };
const erased = { name: "***", phone: null, count: 2 };

it.each([
  [{ passengers: [passenger, namesake] }, { passengers: [erased, namesake] }],
  [
    { changes: { passengers: { from: null, to: [passenger] } } },
    { changes: { passengers: { from: null, to: [erased] } } },
  ],
  [
    { amendment: { passengerName: passenger.name, notes: "Wheelchair" } },
    { amendment: { passengerName: "***", notes: null } },
  ],
  [{ text: "José (Pepe)  Muñoz (+34 600 111 222) olvidó algo" }, { text: "*** (***) olvidó algo" }],
  [{ text: "José (Pepe) Muñozas" }, { text: "José (Pepe) Muñozas" }],
])("erases %j", (record, expected) => {
  expect(erasePassengerData(record, filter)).toEqual(expected);
});
