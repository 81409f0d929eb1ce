import { getTravelKm, getTravelMinutes } from "../assignment/travel";
import { MINUTE_MS } from "../time/clock";
import type { PlannerInput } from "./planner-input";

/** A gap beyond which no two services of the input conflict, so that their distance need not be computed. */
export function getConflictHorizonMs({ services, adjacentServices, settings }: PlannerInput): number {
  const points = [...services, ...adjacentServices]
    .flatMap((service) => [
      { lat: service.pickupLat, lng: service.pickupLng },
      { lat: service.dropoffLat, lng: service.dropoffLng },
    ])
    .filter(({ lat, lng }) => lat !== null && lng !== null);
  const radiusKm = points.reduce((maximum, point) => Math.max(maximum, getTravelKm(points[0]!, point)!), 0);
  return (getTravelMinutes(2 * radiusKm) + settings.turnaroundMinutes + settings.conflictWindowMinutes) * MINUTE_MS;
}
