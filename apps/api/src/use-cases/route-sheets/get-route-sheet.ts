import type { RouteSheet } from "@traslia/shared/contract/route-sheets";
import { createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { buildRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import type { UserContext } from "../../db/tenant-context";
import { getService } from "../../repositories/services";

export async function getRouteSheet(context: UserContext, serviceId: string): Promise<RouteSheet> {
  const { role, driverId } = context.actor;
  const service = await getService(context, serviceId);
  if (role === "driver" && service.driverId !== driverId) throw createNotFoundError("services", serviceId);

  const routeSheet = buildRouteSheet(service);
  if (!routeSheet) throw new DomainError("SERVICE_NOT_ASSIGNED", `Service ${serviceId} has no driver or no vehicle`);
  return routeSheet;
}
