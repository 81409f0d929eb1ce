import { assertKmOrder } from "@traslia/shared/domain/services/service-result";
import type { TenantContext } from "../../db/tenant-context";
import { insertHandovers } from "../../repositories/handovers";
import type { AppliedServiceChange } from "../services/service-change";

/** Keeps the km of a started service with the driver and vehicle that the office has replaced. */
export function recordHandovers(context: TenantContext, changes: readonly AppliedServiceChange[]): Promise<void> {
  const { companyId, now: endedAt } = context;
  const rows = changes.flatMap(({ previous, next, reason, handoverKm }) => {
    if (previous?.state !== "started" || next.state !== "assigned") return [];
    assertKmOrder(previous.startKm, handoverKm, "handoverKm");
    return {
      companyId,
      serviceId: previous.id,
      driverId: previous.driverId!,
      vehicleId: previous.vehicleId!,
      startKm: previous.startKm!,
      endKm: handoverKm,
      startedAt: previous.startedAt!,
      endedAt,
      reason: reason!,
    };
  });
  return insertHandovers(context, rows);
}
