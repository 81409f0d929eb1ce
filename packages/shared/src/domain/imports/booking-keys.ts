import type { Booking } from "../../contract/bookings";
import { normalizeSearchText } from "../input/normalize-text";
import { getLocalDate } from "../time/local-time";
import { getRouteDirection } from "./booking-cells";

export type BookingKeys = Record<
  "reference" | "passenger" | "trip" | "start" | "date" | "pickup" | "dropoff" | "direction",
  string
>;

/** What bookings are compared by, ignoring case and accents. `trip` joins start, passenger and route. */
export function getBookingKeys(booking: Booking, timeZone: string): BookingKeys {
  const { start } = booking;
  const passenger = normalizeSearchText(booking.passengerName);
  const pickup = normalizeSearchText(booking.pickup);
  const dropoff = normalizeSearchText(booking.dropoff);
  return {
    reference: booking.externalReference?.toUpperCase() ?? "",
    trip: [start, passenger, pickup, dropoff].join("\n"),
    start,
    passenger,
    date: getLocalDate(start, timeZone),
    pickup,
    dropoff,
    direction: getRouteDirection(pickup, dropoff) ?? "",
  };
}
