import type { AssignmentIssue } from "../../contract/assignment-issues";
import type { UnassignedReason } from "../../contract/plans";
import {
  checkDriver,
  checkVehicle,
  type AssignedService,
  type AssignmentContext,
} from "../assignment/check-assignment";
import type { ResourceType } from "../assignment/rank-candidates";

/** From the most permanent cause to the most circumstantial. */
const FILTERS: [ResourceType, AssignmentIssue["code"], UnassignedReason][] = [
  ["vehicle", "RESOURCE_ARCHIVED", "VEHICLE_UNAVAILABLE"],
  ["vehicle", "SEATS_EXCEEDED", "SEATS_EXCEEDED"],
  ["vehicle", "VEHICLE_NOT_AUTHORIZED", "VEHICLE_NOT_AUTHORIZED"],
  ["vehicle", "VEHICLE_UNAVAILABLE", "VEHICLE_UNAVAILABLE"],
  ["vehicle", "DOCUMENT_EXPIRED", "DOCUMENT_EXPIRED"],
  ["driver", "RESOURCE_ARCHIVED", "DRIVER_UNAVAILABLE"],
  ["driver", "DRIVER_UNAVAILABLE", "DRIVER_UNAVAILABLE"],
  ["driver", "DOCUMENT_EXPIRED", "DOCUMENT_EXPIRED"],
  ["driver", "DRIVER_CONFLICT", "DRIVER_CONFLICT"],
  ["vehicle", "VEHICLE_CONFLICT", "VEHICLE_CONFLICT"],
  ["driver", "DUTY_EXCEEDED", "DUTY_EXCEEDED"],
];

/** The reason of the first filter that leaves no driver or no vehicle. `context` includes the proposal. */
export function findUnassignedReason(service: AssignedService, context: AssignmentContext): UnassignedReason {
  const remainingIssues = {
    driver: [...context.driversById.values()].map((driver) => checkDriver(service, driver, context)),
    vehicle: [...context.vehiclesById.values()].map((vehicle) => checkVehicle(service, vehicle, context)),
  };
  for (const [type, code, reason] of FILTERS) {
    remainingIssues[type] = remainingIssues[type].filter((issues) => issues.every((issue) => issue.code !== code));
    if (remainingIssues[type].length === 0) return reason;
  }
  return service.driverId || service.vehicleId ? "PARTIAL_ASSIGNMENT" : "VEHICLE_CHANGE_REQUIRED";
}
