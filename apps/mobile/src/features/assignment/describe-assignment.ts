import type { Service } from "@traslia/shared/contract/services";
import type { Fleet } from "@traslia/shared/domain/assignment/check-assignment";
import type { ResourceReference } from "@traslia/shared/domain/assignment/rank-candidates";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { joinParts } from "@/components/ui";

export type Assignment = Pick<Service, "driverId" | "vehicleId">;

/** Driver's name and plate; empty if neither is set. */
export function describeAssignment({ driverId = null, vehicleId = null }: Partial<Assignment>, fleet: Fleet): string {
  return joinParts(fleet.driversById.get(driverId)?.name, formatPlate(fleet.vehiclesById.get(vehicleId)?.plate ?? ""));
}

export function describeResource({ type, id }: ResourceReference, fleet: Fleet): string {
  return describeAssignment({ [`${type}Id`]: id }, fleet);
}
