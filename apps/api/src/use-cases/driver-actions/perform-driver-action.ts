import { randomUUID } from "node:crypto";
import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { DriverService, Service } from "@traslia/shared/contract/services";
import { STATUS_BY_ERROR_CODE } from "@traslia/shared/domain/error-codes";
import { createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { isRecordAction, resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import { findAssignment } from "@traslia/shared/domain/services/former-assignments";
import type { ServiceRow } from "../../db/schema/services";
import type { UserContext } from "../../db/tenant-context";
import { dismissBlockedStarts, listActionReviewsByIds } from "../../repositories/action-reviews";
import { getDriverService } from "../../repositories/driver-services";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { lockService } from "../../repositories/services";
import { createRefusal, refuseAction } from "../action-reviews/refuse-action";
import { applyServiceChanges } from "../services/apply-service-changes";
import { addDriverRecord, type ActionOrigin } from "./add-driver-record";

async function resolveOrRefuseAction(
  context: UserContext,
  service: ServiceRow,
  origin: ActionOrigin,
  action: DriverAction,
): Promise<Partial<Service>> {
  try {
    if (service.driverId === origin.driverId) return resolveDriverAction(service, action);
    throw new DomainError("DRIVER_REPLACED", `Service ${service.id} is no longer assigned to the caller`);
  } catch (error) {
    if (!(error instanceof DomainError) || STATUS_BY_ERROR_CODE[error.code] !== 409) throw error;
    return refuseAction(context, origin, action, error);
  }
}

/** Applies `action` once, or stores it for review. A former driver receives no current data of the service. */
export async function performDriverAction(
  context: UserContext,
  serviceId: string,
  action: DriverAction,
): Promise<DriverService | { id: string }> {
  const service = await lockService(context, serviceId);
  const assignment = findAssignment(service, context.actor.driverId, action.vehicleId);
  if (!assignment) throw createNotFoundError("services", serviceId);

  const origin = { ...assignment, serviceId, id: action.id ?? randomUUID() };
  if (await isRepeatedRequest(context, action.id)) {
    const [review] = await listActionReviewsByIds(context, [origin.id]);
    if (review && review.state !== "applied") throw createRefusal(review);
  } else if (isRecordAction(action)) {
    await addDriverRecord(context, origin, action);
  } else {
    const { type, occurredAt } = action;
    const changes = await resolveOrRefuseAction(context, service, origin, action);
    // After a decline, the driver can no longer read the service.
    const declinedService = type === "decline" && (await getDriverService(context, serviceId));
    const [changedService] = await applyServiceChanges(context, [
      { service, changes, action: type, occurredAt, reason: changes.declineReason },
    ]);
    if (type === "start" && service.isVtcRequired) await dismissBlockedStarts(context, serviceId, origin.driverId);
    if (declinedService) return { ...declinedService, ...changedService, vehicle: null, routeSheet: null };
  }
  return service.driverId === assignment.driverId ? getDriverService(context, serviceId) : { id: serviceId };
}
