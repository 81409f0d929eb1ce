import type { Driver } from "../../contract/drivers";
import type { Vehicle } from "../../contract/vehicles";
import type { Interval } from "../assignment/travel";
import { createValidationError } from "../errors";
import { getLocalDate } from "../time/local-time";
import { isWithinShifts } from "./shifts";

export const UNAVAILABILITY_CAUSES = ["absence", "off_shift", "maintenance"] as const;
export type UnavailabilityCause = (typeof UNAVAILABILITY_CAUSES)[number];

type ScheduledResource = Pick<Driver, "shifts" | "absences"> | Pick<Vehicle, "maintenanceWindows">;

/** Why a driver or vehicle is unavailable during some part of `interval`, whose end is exclusive. */
export function findUnavailabilityCause(
  resource: ScheduledResource,
  interval: Interval,
  timeZone: string,
): UnavailabilityCause | undefined {
  const { startMs, endMs } = interval;
  if ("maintenanceWindows" in resource) {
    const isInMaintenance = resource.maintenanceWindows.some(
      ({ start, end }) => Date.parse(end) > startMs && Date.parse(start) < endMs,
    );
    return isInMaintenance ? "maintenance" : undefined;
  }
  const isAbsent = resource.absences.some(
    ({ startDate, endDate }) =>
      endDate >= getLocalDate(startMs, timeZone) && startDate <= getLocalDate(endMs - 1, timeZone),
  );
  if (isAbsent) return "absence";
  return isWithinShifts(resource.shifts, interval, timeZone) ? undefined : "off_shift";
}

export function getResourceStatus(
  resource: ScheduledResource & { active: boolean; hasStartedService: boolean },
  now: string,
  timeZone: string,
): Driver["status"] {
  if (resource.hasStartedService) return "on_service";
  const startMs = Date.parse(now);
  return resource.active && !findUnavailabilityCause(resource, { startMs, endMs: startMs + 1 }, timeZone)
    ? "available"
    : "off";
}

export function assertValidAbsence({ startDate, endDate }: Driver["absences"][number]): void {
  if (endDate < startDate) {
    throw createValidationError({ field: "endDate", code: "END_BEFORE_START", message: "Must not precede startDate" });
  }
}

export function assertValidMaintenanceWindow({ start, end }: Vehicle["maintenanceWindows"][number]): void {
  if (end <= start)
    throw createValidationError({ field: "end", code: "END_BEFORE_START", message: "Must be after start" });
}
