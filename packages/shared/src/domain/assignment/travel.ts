import type { Service } from "../../contract/services";
import { MINUTE_MS } from "../time/clock";

const EARTH_RADIUS_KM = 6371;
const ROAD_DISTANCE_FACTOR = 1.3;
const AVERAGE_SPEED_KMH = 60;
const DEFAULT_DURATION_MINUTES = 45;

export type Coordinates = { lat: number | null; lng: number | null };

export type TimedRoute = Pick<
  Service,
  "start" | "durationMinutes" | "pickupLat" | "pickupLng" | "dropoffLat" | "dropoffLng"
>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Estimated road distance, or null when either point has no coordinates. */
export function getTravelKm(origin: Coordinates, destination: Coordinates): number | null {
  if (origin.lat === null || origin.lng === null || destination.lat === null || destination.lng === null) return null;
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine)) * ROAD_DISTANCE_FACTOR;
}

export function getTravelMinutes(travelKm: number | null): number {
  return Math.ceil(((travelKm ?? 0) * 60) / AVERAGE_SPEED_KMH);
}

/** Distance driven without passengers from the drop-off of `earlier` to the pickup of `later`. */
export function getEmptyKm(earlier: TimedRoute, later: TimedRoute): number | null {
  return getTravelKm(
    { lat: earlier.dropoffLat, lng: earlier.dropoffLng },
    { lat: later.pickupLat, lng: later.pickupLng },
  );
}

export function getDurationMinutes(route: TimedRoute): number {
  // Travel distance is symmetric, so the return from drop-off to pickup measures the route itself.
  return route.durationMinutes ?? (getTravelMinutes(getEmptyKm(route, route)) || DEFAULT_DURATION_MINUTES);
}

export type Interval = { startMs: number; endMs: number };

export function getInterval(route: TimedRoute): Interval {
  const startMs = Date.parse(route.start);
  return { startMs, endMs: startMs + getDurationMinutes(route) * MINUTE_MS };
}
