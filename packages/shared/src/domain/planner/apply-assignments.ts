import type { Proposal } from "../../contract/plans";
import type { Service } from "../../contract/services";
import type { ScheduledService } from "../assignment/schedule";

type Assignment = Pick<Service, "driverId" | "vehicleId"> & { serviceId: string };

/** `services` as they would be with `assignments`. One without a driver makes its service a draft. */
export function applyAssignments<Item extends ScheduledService>(
  services: readonly Item[],
  assignments: readonly Assignment[],
): Item[] {
  const assignmentsByServiceId = new Map(assignments.map(({ serviceId, ...assignment }) => [serviceId, assignment]));
  return services.map((service) => {
    const assignment = assignmentsByServiceId.get(service.id);
    return assignment ? { ...service, ...assignment, state: assignment.driverId ? "assigned" : "draft" } : service;
  });
}

/** `services` as `plan` would leave them. An unconfirmed service that it replans and leaves out becomes a draft. */
export function applyProposal<Item extends ScheduledService>(
  services: readonly Item[],
  { assignments, unassignedServices, replanUnconfirmed }: Proposal & { replanUnconfirmed: boolean },
): Item[] {
  const unassignedIds = new Set(unassignedServices.map(({ serviceId }) => serviceId));
  const removals = services
    .filter(({ id, state }) => replanUnconfirmed && state === "assigned" && unassignedIds.has(id))
    .map(({ id }) => ({ serviceId: id, driverId: null, vehicleId: null }));
  return applyAssignments(services, [...assignments, ...removals]);
}
