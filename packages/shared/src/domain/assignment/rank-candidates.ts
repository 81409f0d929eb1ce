import type { AssignmentIssue } from "../../contract/assignment-issues";
import type { Driver } from "../../contract/drivers";
import type { Vehicle } from "../../contract/vehicles";
import { HOUR_MS } from "../time/clock";
import {
  checkAssignment,
  isBlockingIssue,
  type AssignedService,
  type AssignmentContext,
  type Fleet,
} from "./check-assignment";
import type { ScheduleEntry } from "./schedule";
import { getEmptyKm } from "./travel";

/** Services that start this close to one another count as the same working day. */
const SAME_DAY_RANGE_MS = 10 * HOUR_MS;

export type ResourceType = "driver" | "vehicle";
export type ResourceReference = { type: ResourceType; id: string };

/** The assignment that results from choosing one driver or vehicle for a service. */
export type Candidate = {
  resource: ResourceReference;
  driverId: string | null;
  vehicleId: string | null;
  issues: AssignmentIssue[];
  /** From the resource's previous drop-off to the pickup, if both are known. */
  emptyKm: number | null;
  sameDayServiceCount: number;
};

function listSameDayEntries(
  service: AssignedService,
  { type, id }: ResourceReference,
  { schedule }: AssignmentContext,
): ScheduleEntry[] {
  const startMs = Date.parse(service.start);
  const entries = (type === "driver" ? schedule.entriesByDriverId : schedule.entriesByVehicleId).get(id) ?? [];
  return entries.filter(
    (entry) => entry.service.id !== service.id && Math.abs(entry.startMs - startMs) <= SAME_DAY_RANGE_MS,
  );
}

/** A vehicle that was chosen before any driver stays. Otherwise the driver brings their default or that day's vehicle. */
function selectVehicleId(
  service: AssignedService,
  driverId: string,
  entries: readonly ScheduleEntry[],
  context: AssignmentContext,
): string | null {
  if (service.vehicleId && (!service.driverId || service.driverId === driverId)) return service.vehicleId;
  const vehicleIds = [
    context.driversById.get(driverId)?.defaultVehicleId ?? null,
    ...entries.map((entry) => entry.service.vehicleId),
  ];
  return vehicleIds.find((id) => context.vehiclesById.get(id)?.active) ?? service.vehicleId;
}

export function evaluateCandidate(
  service: AssignedService,
  resource: ResourceReference,
  context: AssignmentContext,
): Candidate {
  const entries = listSameDayEntries(service, resource, context);
  const assignment =
    resource.type === "driver"
      ? { driverId: resource.id, vehicleId: selectVehicleId(service, resource.id, entries, context) }
      : { driverId: service.driverId, vehicleId: resource.id };
  const previousEntry = entries.filter((entry) => entry.service.start <= service.start).at(-1);
  return {
    resource,
    ...assignment,
    issues: checkAssignment({ ...service, ...assignment }, context),
    emptyKm: previousEntry ? getEmptyKm(previousEntry.service, service) : null,
    sameDayServiceCount: entries.length,
  };
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(left.issues.some(isBlockingIssue)) - Number(right.issues.some(isBlockingIssue)) ||
    left.issues.length - right.issues.length ||
    (left.emptyKm ?? Number.MAX_VALUE) - (right.emptyKm ?? Number.MAX_VALUE) ||
    left.sameDayServiceCount - right.sameDayServiceCount
  );
}

export function listResources(type: ResourceType, fleet: Fleet): (Driver | Vehicle)[] {
  return [...(type === "driver" ? fleet.driversById : fleet.vehiclesById).values()];
}

/** Active drivers or vehicles, best first: no block, fewest warnings, nearest, then least loaded. */
export function rankCandidates(service: AssignedService, type: ResourceType, context: AssignmentContext): Candidate[] {
  return listResources(type, context)
    .filter((resource) => resource.active)
    .map(({ id }) => evaluateCandidate(service, { type, id }, context))
    .sort(compareCandidates);
}
