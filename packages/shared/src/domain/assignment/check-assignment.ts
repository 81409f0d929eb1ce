import type { AssignmentIssue } from "../../contract/assignment-issues";
import type { DispatchSettings } from "../../contract/company";
import type { Driver } from "../../contract/drivers";
import type { Service } from "../../contract/services";
import type { Vehicle } from "../../contract/vehicles";
import { DomainError } from "../errors";
import { countPassengers } from "../services/passengers";
import { isFinishedState } from "../services/service-states";
import { checkFleetRecord, isVehicleAuthorized } from "./check-fleet-record";
import { exceedsDuty } from "./duty";
import { findConflict } from "./find-conflict";
import { createScheduleEntry, type Schedule, type ScheduledService, type ScheduleEntry } from "./schedule";

const BLOCKING_CODES = ["RESOURCE_ARCHIVED", "DOCUMENT_EXPIRED"] as const;

type BlockingIssue = AssignmentIssue & { code: (typeof BLOCKING_CODES)[number] };

export type AssignedService = ScheduledService & Pick<Service, "kind" | "passengers">;

/** Everything that the checks read besides the service itself. */
export type AssignmentContext = {
  driversById: Map<string | null, Driver>;
  vehiclesById: Map<string | null, Vehicle>;
  schedule: Schedule;
  settings: DispatchSettings;
  timeZone: string;
  /** The current date in `timeZone`. */
  today: string;
};

export type Fleet = Pick<AssignmentContext, "driversById" | "vehiclesById">;

function excludeService(entries: readonly ScheduleEntry[] | undefined, serviceId: string): ScheduleEntry[] {
  return entries?.filter((entry) => entry.service.id !== serviceId) ?? [];
}

export function checkDriver(service: AssignedService, driver: Driver, context: AssignmentContext): AssignmentIssue[] {
  const { schedule, settings } = context;
  const entry = createScheduleEntry(service);
  const otherEntries = excludeService(schedule.entriesByDriverId.get(driver.id), service.id);
  const conflict = findConflict(entry, otherEntries, settings);

  const issues = checkFleetRecord(driver, entry, context);
  if (conflict) issues.push({ code: "DRIVER_CONFLICT", conflictStart: conflict.service.start });
  if (exceedsDuty(entry, otherEntries, settings)) issues.push({ code: "DUTY_EXCEEDED" });
  return issues;
}

export function hasEnoughSeats(vehicle: Vehicle, service: AssignedService): boolean {
  return countPassengers(service.passengers) <= vehicle.seats;
}

export function checkVehicle(
  service: AssignedService,
  vehicle: Vehicle,
  context: AssignmentContext,
): AssignmentIssue[] {
  const otherEntries = excludeService(context.schedule.entriesByVehicleId.get(vehicle.id), service.id);
  const entry = createScheduleEntry(service);
  const conflict = findConflict(entry, otherEntries, context.settings);

  const issues = checkFleetRecord(vehicle, entry, context);
  if (!isVehicleAuthorized(vehicle, service.kind)) issues.push({ code: "VEHICLE_NOT_AUTHORIZED" });
  if (conflict) issues.push({ code: "VEHICLE_CONFLICT", conflictStart: conflict.service.start });
  if (!hasEnoughSeats(vehicle, service)) issues.push({ code: "SEATS_EXCEEDED" });
  return issues;
}

/** Blocks and warnings for the driver and vehicle that `service` names. */
export function checkAssignment(service: AssignedService, context: AssignmentContext): AssignmentIssue[] {
  if (isFinishedState(service.state)) return [];
  const driver = context.driversById.get(service.driverId);
  const vehicle = context.vehiclesById.get(service.vehicleId);
  return [
    ...(driver ? checkDriver(service, driver, context) : []),
    ...(vehicle ? checkVehicle(service, vehicle, context) : []),
  ];
}

export function isBlockingIssue(issue: AssignmentIssue): issue is BlockingIssue {
  return BLOCKING_CODES.some((code) => code === issue.code);
}

export function assertAssignable(service: AssignedService, issues: readonly AssignmentIssue[]): void {
  const block = issues.find(isBlockingIssue);
  if (block) {
    throw new DomainError(
      block.code,
      `${block.code} blocks driverId ${service.driverId} with vehicleId ${service.vehicleId} on service ${service.id}`,
      { params: block.document },
    );
  }
}
