import { expect, it } from "vitest";
import { buildServiceLine } from "./service-billing";

const SERVICE = {
  start: "2027-08-07T10:00:00Z",
  pickup: "AGP",
  dropoff: "Nerja",
  passengers: [],
  price: 80,
  vatRate: 10,
};

it.each([
  [{ state: "closed", outcome: "completed" }, "Traslado: AGP – Nerja", 88],
  [{ state: "closed", outcome: "no_show" }, "Traslado (no presentado): AGP – Nerja", 88],
  [{ state: "cancelled", cancellationFee: 20 }, "Cancelación de traslado: AGP – Nerja", 22],
])("describes and prices a service with %j", (fields, concept, amountInclVat) => {
  expect(buildServiceLine({ ...SERVICE, ...fields }, "es", "Europe/Madrid")).toMatchObject({ concept, amountInclVat });
});
