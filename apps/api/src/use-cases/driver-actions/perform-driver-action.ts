import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { DriverService } from "@traslia/shared/contract/services";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import type { UserContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getDriverService } from "../../repositories/service-lists";
import { lockService } from "../../repositories/services";
import { applyServiceChanges } from "../services/apply-service-changes";

export async function performDriverAction(
  context: UserContext,
  serviceId: string,
  action: DriverAction,
): Promise<DriverService> {
  const service = await lockService(context, serviceId);
  if (service.driverId !== context.actor.driverId) throw createNotFoundError("services", serviceId);

  const driverService = await getDriverService(context, serviceId);
  if (await isRepeatedRequest(context, action.id)) return driverService;

  const changes = resolveDriverAction(service, action);
  const [updatedService] = await applyServiceChanges(context, [
    { service, changes, action: action.type, reason: changes.declineReason },
  ]);
  return { ...driverService, ...updatedService };
}
