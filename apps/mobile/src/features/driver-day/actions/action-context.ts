import { getDependencies } from "@/services/dependencies";
import type { OwnService } from "@/services/outbox/apply-entries";

type ActionContext = Pick<OwnService, "vehicleId" | "routeSheetHash"> & { occurredAt: string };

/** The current time, and the vehicle and sheet that the driver sees. */
export function getActionContext({ vehicleId, routeSheetHash }: OwnService): ActionContext {
  return { vehicleId, routeSheetHash, occurredAt: getDependencies().clock.now().toISOString() };
}
