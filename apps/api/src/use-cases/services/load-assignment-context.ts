import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { buildSchedule, type ScheduledService } from "@traslia/shared/domain/assignment/schedule";
import { getInterval } from "@traslia/shared/domain/assignment/travel";
import { indexById } from "@traslia/shared/domain/collections";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { driverRepository } from "../../repositories/drivers";
import { listScheduledServices } from "../../repositories/services";
import { vehicleRepository } from "../../repositories/vehicles";

/** Covers the longest duty plus the longest rest that the dispatch settings allow. */
const SCHEDULE_MARGIN_MS = 2 * DAY_MS;

/** The stored services of `driverIds` and `vehicleIds` that can affect the checks of `services`. */
export async function listSurroundingServices(
  context: TenantContext,
  services: readonly ScheduledService[],
  driverIds: readonly string[],
  vehicleIds: readonly string[],
): Promise<ScheduledService[]> {
  if (services.length === 0 || driverIds.length + vehicleIds.length === 0) return [];
  const intervals = services.map(getInterval);
  const firstStartMs = intervals.reduce((minimum, { startMs }) => Math.min(minimum, startMs), Infinity);
  const lastEndMs = intervals.reduce((maximum, { endMs }) => Math.max(maximum, endMs), -Infinity);
  return listScheduledServices(context, {
    driverIds,
    vehicleIds,
    from: new Date(firstStartMs - SCHEDULE_MARGIN_MS).toISOString(),
    to: new Date(lastEndMs + SCHEDULE_MARGIN_MS).toISOString(),
  });
}

/** Loads what the checks of `services` read. In the schedule, `services` replace their stored versions. */
export async function loadAssignmentContext(
  context: TenantContext,
  services: readonly ScheduledService[],
): Promise<AssignmentContext> {
  const { company } = context;
  const listIds = (field: "driverId" | "vehicleId"): string[] => [
    ...new Set(services.flatMap((service) => service[field] ?? [])),
  ];
  const [driverIds, vehicleIds] = [listIds("driverId"), listIds("vehicleId")];
  const [drivers, vehicles, storedServices] = await Promise.all([
    driverRepository.listByIds(context, driverIds),
    vehicleRepository.listByIds(context, vehicleIds),
    listSurroundingServices(context, services, driverIds, vehicleIds),
  ]);

  return {
    driversById: indexById(drivers),
    vehiclesById: indexById(vehicles),
    schedule: buildSchedule([...indexById([...storedServices, ...services]).values()]),
    settings: company,
    timeZone: company.timeZone,
    today: getToday(context),
  };
}
