import type { Booking } from "@traslia/shared/contract/bookings";
import { matchBookings, type KnownBooking } from "@traslia/shared/domain/imports/match-bookings";

type MatchInput = { bookings: Booking[]; knownBookings: (KnownBooking & { index: number })[]; timeZone: string };

/** A worker task. Returns, for each booking, the `index` of its match or -1. */
export function findMatchIndexes({ bookings, knownBookings, timeZone }: MatchInput): number[] {
  const matches = matchBookings(bookings, knownBookings, timeZone);
  return bookings.map((booking) => matches.get(booking)?.index ?? -1);
}
