import type { DriverService, Service } from "@traslia/shared/contract/services";
import type { UserContext, UserSession } from "../../db/tenant-context";
import { getDriverService } from "../../repositories/driver-services";
import { getService } from "../../repositories/services";
import { syncServiceForUser } from "./sync-service";

/** Throws `NOT_FOUND` for a driver to whom the service is not assigned. */
function getVisibleService(context: UserContext, serviceId: string): Promise<Service | DriverService> {
  return context.actor.role === "driver" ? getDriverService(context, serviceId) : getService(context, serviceId);
}

export async function communicateService(
  session: UserSession,
  serviceId: string,
  allowDuplicate: boolean,
): Promise<Service | DriverService> {
  const userId = await session.runInTransaction(async (context) => {
    await getVisibleService(context, serviceId);
    return context.actor.id;
  });
  await syncServiceForUser(session, serviceId, { userId, allowDelay: true, allowDuplicate });

  const service = await session.runInTransaction((context) => getVisibleService(context, serviceId));
  const isExempt = service.vtcStatus === "none" && (!service.isVtcRequired || service.state === "cancelled");
  // This failure concerns the request alone, so it is not stored.
  return isExempt ? { ...service, vtcStatus: "failed", vtcFailure: "not_required" } : service;
}
