import type { ServiceFields } from "../../contract/services";
import type { RequestFields } from "../../contract/transfer-requests";
import { countPassengers } from "../services/passengers";

/** The fields of an accepted request that mirror its service. `notes` does not, because the office writes in the service's. */
export function getMirroredFields(service: ServiceFields): Omit<RequestFields, "notes"> {
  const { start, pickup, dropoff, flightNumber, externalReference, luggageCount, childSeatCount, passengers } = service;
  const { name: passengerName, phone: passengerPhone } = passengers[0]!;
  const party = { passengerName, passengerPhone, passengerCount: countPassengers(passengers) };
  return { start, pickup, dropoff, flightNumber, externalReference, luggageCount, childSeatCount, ...party };
}

/** Other parties that the office listed are kept, unless `passengerCount` leaves no seat for the lead passenger. */
export function buildPassengers(
  { passengerName, passengerPhone, passengerCount }: RequestFields,
  otherParties: ServiceFields["passengers"] = [],
): ServiceFields["passengers"] {
  const keptParties = countPassengers(otherParties) < passengerCount ? otherParties : [];
  return [
    { name: passengerName, phone: passengerPhone, count: passengerCount - countPassengers(keptParties) },
    ...keptParties,
  ];
}

/** Replaces the partner's lines in a service's notes and keeps those of the office. */
function mergeNotes(
  serviceNotes: string | null,
  previousNotes: string | null,
  nextNotes: string | null,
): string | null {
  const previousLines = new Set(previousNotes?.split("\n"));
  const officeLines = serviceNotes?.split("\n").filter((line) => !previousLines.has(line)) ?? [];
  return [nextNotes, ...officeLines].filter(Boolean).join("\n") || null;
}

export function toServiceChanges(
  request: RequestFields,
  changes: Partial<RequestFields>,
  service: Pick<ServiceFields, "passengers" | "notes">,
): Partial<ServiceFields> {
  const { passengerName, passengerPhone, passengerCount, notes, ...tripChanges } = changes;
  const hasPartyChange = [passengerName, passengerPhone, passengerCount].some((value) => value !== undefined);
  return {
    ...tripChanges,
    ...(hasPartyChange && { passengers: buildPassengers({ ...request, ...changes }, service.passengers.slice(1)) }),
    ...(notes !== undefined && { notes: mergeNotes(service.notes, request.notes, notes) }),
  };
}
