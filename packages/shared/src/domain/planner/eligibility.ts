import type { Driver } from "../../contract/drivers";
import type { Vehicle } from "../../contract/vehicles";
import { hasEnoughSeats, isBlockingIssue, type AssignmentContext } from "../assignment/check-assignment";
import { checkFleetRecord, isVehicleAuthorized } from "../assignment/check-fleet-record";
import { getGapMs } from "../assignment/duty";
import { findConflict } from "../assignment/find-conflict";
import type { ScheduleEntry } from "../assignment/schedule";
import type { Interval } from "../assignment/travel";
import { findUnavailabilityCause } from "../fleet/availability";
import { getConflictHorizonMs } from "./conflict-horizon";
import type { Job } from "./jobs";
import { buildAssignmentContext, type PlannerInput } from "./planner-input";
import { findShiftVehicleId, getDayInterval } from "./shift-vehicle";

export const ANY_VEHICLE = -1;
export const INELIGIBLE = -2;

export type PlannerVehicle = {
  id: string;
  index: number;
  /** By job index: 1 if the vehicle can take the job. */
  eligibility: Uint8Array;
};

export type PlannerDriver = {
  id: string;
  /** By job index: the index of the vehicle that the driver must use, `ANY_VEHICLE` or `INELIGIBLE`. */
  requiredVehicles: Int32Array;
  /** What the driver's schedule holds before planning, adjacent days included. */
  entries: ScheduleEntry[];
};

export type PlannerFleet = { drivers: PlannerDriver[]; vehicles: PlannerVehicle[] };

type EligibilityContext = AssignmentContext & {
  jobs: readonly Job[];
  day: Interval;
  horizonMs: number;
  vehicleIndexById: Map<string | null, number>;
  defaultVehicleIds: Set<string | null>;
  /** A cache, by job index: many drivers have the same shifts. */
  availabilityByCalendar: Map<string, boolean[]>;
};

/** Blocks depend on the date alone, so one job decides for the whole day. */
function listAvailableJobs(resource: Driver | Vehicle, jobs: readonly Job[], context: EligibilityContext): Job[] {
  if (!jobs[0] || checkFleetRecord(resource, jobs[0], context).some(isBlockingIssue)) return [];
  const calendar =
    "shifts" in resource
      ? { shifts: resource.shifts, absences: resource.absences }
      : { maintenanceWindows: resource.maintenanceWindows };
  const key = JSON.stringify(calendar);
  const availability =
    context.availabilityByCalendar.get(key) ??
    context.jobs.map((job) => !job.isFixed && !findUnavailabilityCause(calendar, job, context.timeZone));
  context.availabilityByCalendar.set(key, availability);
  return jobs.filter(({ index }) => availability[index]);
}

function hasConflict(job: Job, entries: readonly ScheduleEntry[], context: EligibilityContext): boolean {
  const nearEntries = entries.filter(
    (entry) => getGapMs(entry, job) <= context.horizonMs && entry.service !== job.service,
  );
  return findConflict(job, nearEntries, context.settings) !== undefined;
}

function buildVehicle(vehicle: Vehicle, index: number, context: EligibilityContext): PlannerVehicle {
  const entries = context.schedule.entriesByVehicleId.get(vehicle.id) ?? [];
  const eligibility = new Uint8Array(context.jobs.length);
  for (const job of listAvailableJobs(vehicle, context.jobs, context)) {
    const { service } = job;
    eligibility[job.index] = Number(
      (service.vehicleId ?? vehicle.id) === vehicle.id &&
        hasEnoughSeats(vehicle, service) &&
        isVehicleAuthorized(vehicle, service.kind) &&
        !hasConflict(job, entries, context),
    );
  }
  return { id: vehicle.id, index, eligibility };
}

function buildDriver(driver: Driver, context: EligibilityContext): PlannerDriver {
  const entries = context.schedule.entriesByDriverId.get(driver.id) ?? [];
  const availableJobs = listAvailableJobs(driver, context.jobs, context);
  const defaultVehicle = context.vehiclesById.get(driver.defaultVehicleId);
  const hasUsableDefault = defaultVehicle && listAvailableJobs(defaultVehicle, availableJobs, context).length > 0;

  const requiredVehicles = new Int32Array(context.jobs.length).fill(INELIGIBLE);
  for (const job of availableJobs) {
    const { driverId, vehicleId } = job.service;
    if ((driverId ?? driver.id) !== driver.id || hasConflict(job, entries, context)) continue;
    const namesSpareVehicle = vehicleId !== null && !context.defaultVehicleIds.has(vehicleId);
    const requiredVehicleId =
      findShiftVehicleId(job, entries, context.day, context) ??
      (hasUsableDefault && !namesSpareVehicle ? defaultVehicle.id : null);
    requiredVehicles[job.index] = context.vehicleIndexById.get(requiredVehicleId) ?? ANY_VEHICLE;
  }
  return { id: driver.id, requiredVehicles, entries };
}

/** Evaluates once the assignment rules that do not depend on the other proposed services. */
export function buildFleet(input: PlannerInput, jobs: readonly Job[]): PlannerFleet {
  const context: EligibilityContext = {
    ...buildAssignmentContext(input),
    jobs,
    day: getDayInterval(input.date, input.timeZone),
    availabilityByCalendar: new Map(),
    horizonMs: getConflictHorizonMs(input),
    vehicleIndexById: new Map(input.vehicles.map(({ id }, index) => [id, index])),
    defaultVehicleIds: new Set(input.drivers.filter(({ active }) => active).map((driver) => driver.defaultVehicleId)),
  };
  return {
    drivers: input.drivers.map((driver) => buildDriver(driver, context)),
    vehicles: input.vehicles.map((vehicle, index) => buildVehicle(vehicle, index, context)),
  };
}
