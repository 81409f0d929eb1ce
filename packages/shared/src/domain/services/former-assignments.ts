export type Assignment = { driverId: string; vehicleId: string };

type PartialAssignment = Record<keyof Assignment, string | null>;
type AssignedService = PartialAssignment & { formerAssignments: Assignment[] };

export function hasAssignment(record: PartialAssignment, { driverId, vehicleId }: PartialAssignment): boolean {
  return record.driverId === driverId && record.vehicleId === vehicleId;
}

/** Each pair of driver and vehicle that the service has or had, latest first. */
export function listAssignments({ driverId, vehicleId, formerAssignments }: AssignedService): Assignment[] {
  if (!driverId || !vehicleId) return formerAssignments;
  const otherAssignments = formerAssignments.filter(
    (assignment) => !hasAssignment(assignment, { driverId, vehicleId }),
  );
  return [{ driverId, vehicleId }, ...otherAssignments];
}

/** The driver's assignment with `vehicleId`, else their latest. Undefined if the driver was never assigned. */
export function findAssignment(
  service: AssignedService,
  driverId: string | null,
  vehicleId?: string | null,
): Assignment | undefined {
  const assignments = listAssignments(service).filter((assignment) => assignment.driverId === driverId);
  return assignments.find((assignment) => assignment.vehicleId === vehicleId) ?? assignments[0];
}

/** The office reviews together the refused actions that share this key. */
export function getReviewGroupKey({ serviceId, driverId, vehicleId }: Assignment & { serviceId: string }): string {
  return `${serviceId}:${driverId}:${vehicleId}`;
}
