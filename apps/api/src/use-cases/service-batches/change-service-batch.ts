import type {
  BatchAssignment,
  BatchCancellation,
  BatchDelay,
  BatchResult,
} from "@traslia/shared/contract/service-batches";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { lockServices } from "../../repositories/services";
import { cancelServices } from "../services/cancel-service";
import { editServices, type CheckedService } from "../services/edit-services";

export function summarizeBatch(services: readonly Partial<CheckedService>[]): BatchResult {
  return { serviceCount: services.length, warningCount: services.filter(({ warnings }) => warnings?.length).length };
}

/** Changes every service or none, and does so once per request id. */
async function changeBatch(
  context: TenantContext,
  { id: requestId, serviceIds }: { id?: string; serviceIds: string[] },
  changeServices: (services: ServiceRow[]) => Promise<ServiceRow[]>,
): Promise<BatchResult> {
  const services = await lockServices(context, serviceIds);
  return summarizeBatch((await isRepeatedRequest(context, requestId)) ? services : await changeServices(services));
}

export function assignServiceBatch(
  context: TenantContext,
  { driverId, vehicleId, ...request }: BatchAssignment,
): Promise<BatchResult> {
  return changeBatch(context, request, (services) =>
    editServices(
      context,
      services.map((service) => ({ service, changes: { driverId, vehicleId }, action: "update" })),
    ),
  );
}

export function cancelServiceBatch(
  context: TenantContext,
  { reason, ...request }: BatchCancellation,
): Promise<BatchResult> {
  return changeBatch(context, request, (services) => cancelServices(context, services, { reason }));
}

export function delayServiceBatch(context: TenantContext, { minutes, ...request }: BatchDelay): Promise<BatchResult> {
  return changeBatch(context, request, (services) =>
    editServices(
      context,
      services.map((service) => ({
        service,
        changes: { start: addMilliseconds(service.start, minutes * MINUTE_MS) },
        action: "update",
      })),
    ),
  );
}
