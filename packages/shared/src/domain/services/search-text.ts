import type { Service } from "../../contract/services";
import { normalizeSearchText } from "../input/normalize-text";

/** The text that the `search` parameter matches. It holds no field that a driver may not read. */
export function buildServiceSearchText(service: Service, plate?: string): string {
  const { contractNumber, externalReference, flightNumber, pickup, dropoff, passengers } = service;
  const passengerValues = passengers.flatMap(({ name, phone }) => [name, phone]);
  return normalizeSearchText(
    [contractNumber, externalReference, flightNumber, pickup, dropoff, plate, ...passengerValues].join(" "),
  );
}
