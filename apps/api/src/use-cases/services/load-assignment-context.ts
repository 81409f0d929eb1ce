import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { buildSchedule, type ScheduledService } from "@traslia/shared/domain/assignment/schedule";
import { getInterval } from "@traslia/shared/domain/assignment/travel";
import { indexById } from "@traslia/shared/domain/collections";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { TenantContext } from "../../db/tenant-context";
import { driverRepository } from "../../repositories/drivers";
import { listScheduledServices } from "../../repositories/services";
import { vehicleRepository } from "../../repositories/vehicles";

/** Covers the longest duty plus the longest rest that the dispatch settings allow. */
const SCHEDULE_MARGIN_MS = 2 * DAY_MS;

/** The stored services of `drivers` and `vehicles` that can affect the checks of `services`. */
export async function listSurroundingServices(
  context: TenantContext,
  services: readonly ScheduledService[],
  drivers: readonly { id: string }[],
  vehicles: readonly { id: string }[],
): Promise<ScheduledService[]> {
  if (services.length === 0 || drivers.length + vehicles.length === 0) return [];
  const intervals = services.map(getInterval);
  const firstStartMs = intervals.reduce((minimum, { startMs }) => Math.min(minimum, startMs), Infinity);
  const lastEndMs = intervals.reduce((maximum, { endMs }) => Math.max(maximum, endMs), -Infinity);
  return listScheduledServices(context, {
    driverIds: drivers.map((driver) => driver.id),
    vehicleIds: vehicles.map((vehicle) => vehicle.id),
    from: new Date(firstStartMs - SCHEDULE_MARGIN_MS).toISOString(),
    to: new Date(lastEndMs + SCHEDULE_MARGIN_MS).toISOString(),
  });
}

/** Loads what the checks of `services` read. In the schedule, `services` replace their stored versions. */
export async function loadAssignmentContext(
  context: TenantContext,
  services: readonly ScheduledService[],
): Promise<AssignmentContext> {
  const { company, now } = context;
  const drivers = await driverRepository.listByIds(
    context,
    services.map((service) => service.driverId),
  );
  const vehicles = await vehicleRepository.listByIds(
    context,
    services.map((service) => service.vehicleId),
  );
  const storedServices = await listSurroundingServices(context, services, drivers, vehicles);

  return {
    driversById: indexById(drivers),
    vehiclesById: indexById(vehicles),
    schedule: buildSchedule([...indexById([...storedServices, ...services]).values()]),
    settings: company,
    timeZone: company.timeZone,
    today: getLocalDate(now, company.timeZone),
  };
}
