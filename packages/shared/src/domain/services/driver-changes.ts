import { dequal } from "dequal";
import type { Service } from "../../contract/services";
import { OPEN_STATES } from "./service-states";

/** `removal` is a cancellation, a reassignment or the return to draft. */
export const DELIVERY_CHANGES = ["assignment", "update", "removal"] as const;

const DISPATCH_FIELDS = [
  "start",
  "pickup",
  "dropoff",
  "vehicleId",
  "passengers",
  "flightNumber",
  "childSeatCount",
  "notes",
] as const;

type DispatchedService = Pick<Service, "state" | "driverId" | (typeof DISPATCH_FIELDS)[number]>;

type DriverChange = {
  driverId: string;
  change: (typeof DELIVERY_CHANGES)[number];
  /** The start that the driver expects until the change reaches them. */
  knownStart: string;
};

function getDispatchedDriverId({ state, driverId }: DispatchedService): string | null {
  return OPEN_STATES.includes(state) ? driverId : null;
}

/** What each driver must learn about a write to a service. `previous` is null for a new service. */
export function listDriverChanges(previous: DispatchedService | null, next: DispatchedService): DriverChange[] {
  if (next.state === "closed") return [];
  const previousDriverId = previous && getDispatchedDriverId(previous);
  const driverId = getDispatchedDriverId(next);

  if (previous && driverId && driverId === previousDriverId) {
    const isUpdated = DISPATCH_FIELDS.some((field) => !dequal(previous[field], next[field]));
    return isUpdated ? [{ driverId, change: "update", knownStart: previous.start }] : [];
  }
  const changes: DriverChange[] = [];
  if (previousDriverId) changes.push({ driverId: previousDriverId, change: "removal", knownStart: previous.start });
  if (driverId) changes.push({ driverId, change: "assignment", knownStart: next.start });
  return changes;
}
