import type { Booking } from "../../contract/bookings";
import type { ImportChange } from "../../contract/imports";
import type { Service, ServiceFields } from "../../contract/services";
import { normalizePhone } from "../input/normalize-phone";
import { normalizeSearchText } from "../input/normalize-text";
import { countPassengers } from "../services/passengers";
import type { KnownBooking } from "./match-bookings";

const MERGED_FIELDS = [
  "start",
  "pickup",
  "dropoff",
  "passengerName",
  "passengerPhone",
  "passengerCount",
  "flightNumber",
  "externalReference",
  "luggageCount",
  "childSeatCount",
  "notes",
  "price",
] as const;

type MergedField = (typeof MERGED_FIELDS)[number];
type BookedService = Pick<Service, Extract<MergedField, keyof Service> | "passengers" | "state">;

export function toBooking(service: BookedService): Booking {
  const { start, pickup, dropoff, passengers, flightNumber, luggageCount, childSeatCount, notes } = service;
  return {
    start,
    pickup,
    dropoff,
    flightNumber,
    luggageCount,
    childSeatCount,
    notes,
    externalReference: service.externalReference ?? undefined,
    price: service.price ?? undefined,
    passengerName: passengers[0]!.name,
    passengerPhone: passengers[0]!.phone,
    passengerCount: countPassengers(passengers),
    isCancelled: service.state === "cancelled",
  };
}

/** A list describes the first passenger entry. Entries that the office added stay, and count towards the total. */
export function toServiceFields(
  { passengerName, passengerPhone, passengerCount, isCancelled, ...fields }: Partial<Booking>,
  [leadPassenger = { name: "", phone: null, count: 1 }, ...otherPassengers]: Service["passengers"] = [],
): Partial<ServiceFields> & Pick<ServiceFields, "passengers"> {
  const passenger = {
    name: passengerName ?? leadPassenger.name,
    phone: passengerPhone === undefined ? leadPassenger.phone : passengerPhone,
    count: passengerCount ? Math.max(1, passengerCount - countPassengers(otherPassengers)) : leadPassenger.count,
  };
  return { ...fields, passengers: [passenger, ...otherPassengers] };
}

function isSameValue(field: MergedField, left: Booking, right: Partial<Booking>): boolean {
  const [leftValue, rightValue] = [left[field] ?? null, right[field] ?? null];
  if (leftValue === rightValue) return true;
  const normalize = field === "passengerPhone" ? normalizePhone : normalizeSearchText;
  return (
    typeof leftValue === "string" && typeof rightValue === "string" && normalize(leftValue) === normalize(rightValue)
  );
}

/** In a service that was never imported, only the price and the notes count as the office's edits. */
export function getMergeBase({ current, imported }: KnownBooking): Booking {
  return imported ?? { ...current, price: undefined, notes: null };
}

/**
 * Three-way merge. `changes` are the fields that the list has changed and the office has not; `conflicts` are those
 * that both have changed.
 */
export function mergeBooking(
  listed: Booking,
  known: KnownBooking,
): { changes: ImportChange[]; conflicts: ImportChange[] } {
  const { current } = known;
  const base = getMergeBase(known);
  const changes: ImportChange[] = [];
  const conflicts: ImportChange[] = [];
  for (const field of MERGED_FIELDS) {
    const value = listed[field];
    if (value === undefined || isSameValue(field, listed, base) || isSameValue(field, listed, current)) continue;
    (isSameValue(field, current, base) ? changes : conflicts).push({ field, from: current[field] ?? null, to: value });
  }
  return { changes, conflicts };
}
