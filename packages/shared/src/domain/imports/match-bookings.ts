import type { Booking } from "../../contract/bookings";
import { groupBy } from "../collections";
import { getBookingKeys, type BookingKeys } from "./booking-keys";

/** A service as it is now and, if a list created or updated it, as that list had it. */
export type KnownBooking = { current: Booking; imported: Booking | null };

type MatchRule = {
  keyNames: (keyof BookingKeys)[];
  isCompatible?: (listed: BookingKeys, known: BookingKeys) => boolean;
};

/** Lists do not number their legs, so a leg is recognised by what it has kept, strongest evidence first. */
const MATCH_RULES: MatchRule[] = [
  { keyNames: ["reference", "trip"] },
  { keyNames: ["reference", "date", "pickup", "dropoff"] },
  { keyNames: ["reference", "pickup", "dropoff"] },
  { keyNames: ["reference", "start"] },
  { keyNames: ["reference", "date", "pickup"] },
  { keyNames: ["reference", "date", "dropoff"] },
  {
    keyNames: ["reference", "direction"],
    isCompatible: (listed, known) => listed.pickup !== known.dropoff && listed.dropoff !== known.pickup,
  },
  { keyNames: ["trip"], isCompatible: (listed, known) => !listed.reference || !known.reference },
];

/** Pairs the bookings of a list with one agency's known bookings, using each at most once. */
export function matchBookings<Known extends KnownBooking>(
  bookings: readonly Booking[],
  knownBookings: readonly Known[],
  timeZone: string,
): Map<Booking, Known> {
  const matches = new Map<Booking, Known>();
  if (knownBookings.length === 0) return matches;

  const matchedKnownBookings = new Set<Known>();
  let entries = bookings.map((booking) => ({ booking, keys: getBookingKeys(booking, timeZone) }));
  let candidates = knownBookings.flatMap((known) =>
    [known.imported, known.current].flatMap((version) =>
      version ? { known, keys: getBookingKeys(version, timeZone) } : [],
    ),
  );

  function applyRule(
    { keyNames, isCompatible }: MatchRule,
    isEligible: (booking: Booking, known: Known) => boolean,
  ): void {
    const joinKeys = ({ keys }: { keys: BookingKeys }): string => keyNames.map((name) => keys[name]).join("\n");
    const candidatesByKey = groupBy(candidates, joinKeys);
    for (const { booking, keys } of entries) {
      if (keyNames.includes("reference") && !keys.reference) continue;
      const match = candidatesByKey
        .get(joinKeys({ keys }))
        ?.find(
          ({ known, keys: knownKeys }) =>
            !matchedKnownBookings.has(known) && isEligible(booking, known) && (isCompatible?.(keys, knownKeys) ?? true),
        );
      if (!match) continue;
      matches.set(booking, match.known);
      matchedKnownBookings.add(match.known);
    }
    entries = entries.filter(({ booking }) => !matches.has(booking));
    candidates = candidates.filter(({ known }) => !matchedKnownBookings.has(known));
  }

  // A reinstated booking has both a cancelled and an active service, so active ones are paired first.
  for (const rule of MATCH_RULES) {
    applyRule(rule, (booking, { current, imported }) => !booking.isCancelled && !(imported ?? current).isCancelled);
  }
  for (const rule of MATCH_RULES) {
    applyRule(rule, (_booking, { current }) => !current.isCancelled);
    applyRule(rule, () => true);
  }
  return matches;
}
