import type { Service } from "../../contract/services";
import { groupBy } from "../collections";
import { getInterval, type Interval, type TimedRoute } from "./travel";

export type ScheduledService = TimedRoute & Pick<Service, "id" | "state" | "driverId" | "vehicleId">;

export type ScheduleEntry = Interval & { service: ScheduledService };

/** Services that are not cancelled, per driver and per vehicle, in order of start. */
export type Schedule = {
  entriesByDriverId: Map<string | null, ScheduleEntry[]>;
  entriesByVehicleId: Map<string | null, ScheduleEntry[]>;
};

export function createScheduleEntry(service: ScheduledService): ScheduleEntry {
  return { ...getInterval(service), service };
}

export function buildSchedule(services: readonly ScheduledService[]): Schedule {
  const entries = services
    .filter((service) => service.state !== "cancelled")
    .map(createScheduleEntry)
    .sort((left, right) => left.startMs - right.startMs);
  return {
    entriesByDriverId: groupBy(entries, (entry) => entry.service.driverId),
    entriesByVehicleId: groupBy(entries, (entry) => entry.service.vehicleId),
  };
}

export function listScheduledServices({ entriesByDriverId }: Schedule): ScheduledService[] {
  return [...entriesByDriverId.values()].flat().map(({ service }) => service);
}
