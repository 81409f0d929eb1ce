import { buildSchedule, type ScheduledService } from "../assignment/schedule";
import { getEmptyKm, getTravelKm, type Coordinates, type TimedRoute } from "../assignment/travel";

export function getKmFromDepot(depot: Coordinates | null, { pickupLat: lat, pickupLng: lng }: TimedRoute): number {
  return (depot && getTravelKm(depot, { lat, lng })) ?? 0;
}

export function getKmToDepot(depot: Coordinates | null, { dropoffLat: lat, dropoffLng: lng }: TimedRoute): number {
  return (depot && getTravelKm({ lat, lng }, depot)) ?? 0;
}

/** Travel km between each driver's consecutive `services`, plus those from and to `depot`. */
export function sumEmptyKm(services: readonly ScheduledService[], depot: Coordinates | null): number {
  const { entriesByDriverId } = buildSchedule(services.filter(({ state }) => state !== "draft"));
  let emptyKm = 0;
  for (const entries of entriesByDriverId.values()) {
    for (const [index, { service }] of entries.entries()) {
      const previous = entries[index - 1];
      emptyKm += previous ? (getEmptyKm(previous.service, service) ?? 0) : getKmFromDepot(depot, service);
    }
    emptyKm += getKmToDepot(depot, entries.at(-1)!.service);
  }
  return emptyKm;
}
