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
  { keyNames: ["reference", "date", "pickup", "dropoff", "passenger"] },
  { keyNames: ["reference", "start", "passenger"] },
  { keyNames: ["reference", "date", "pickup", "dropoff"] },
  { keyNames: ["reference", "pickup", "dropoff", "passenger"] },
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
    isEligible: (known: Known) => boolean,
    isActiveOnly = false,
  ): void {
    const joinKeys = ({ keys }: { keys: BookingKeys }): string => keyNames.map((name) => keys[name]).join("\n");
    const candidatesByKey = groupBy(
      candidates.filter(({ known }) => isEligible(known)),
      joinKeys,
    );
    for (const { booking, keys } of entries) {
      if ((isActiveOnly && booking.isCancelled) || (keyNames.includes("reference") && !keys.reference)) continue;
      const group = candidatesByKey.get(joinKeys({ keys })) ?? [];
      // Keeps the search linear when a group booking has one reference on every row.
      while (group.length > 0 && matchedKnownBookings.has(group.at(-1)!.known)) group.pop();
      const match = group.findLast(
        (candidate) => !matchedKnownBookings.has(candidate.known) && (isCompatible?.(keys, candidate.keys) ?? true),
      );
      if (!match) continue;
      matches.set(booking, match.known);
      matchedKnownBookings.add(match.known);
    }
    entries = entries.filter(({ booking }) => !matches.has(booking));
    candidates = candidates.filter(({ known }) => !matchedKnownBookings.has(known));
  }

  // A reinstated booking has both a cancelled and an active service, so active ones are paired first.
  for (const rule of MATCH_RULES) applyRule(rule, ({ current, imported }) => !(imported ?? current).isCancelled, true);
  for (const rule of MATCH_RULES) {
    applyRule(rule, ({ current }) => !current.isCancelled);
    applyRule(rule, () => true);
  }
  return matches;
}
