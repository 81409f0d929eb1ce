import type { OfficeClosing } from "@traslia/shared/contract/service-results";
import type { Service } from "@traslia/shared/contract/services";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { getActionChanges } from "@traslia/shared/domain/services/driver-action";
import { assertKmOrder } from "@traslia/shared/domain/services/service-result";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { lockService } from "../../repositories/services";
import { applyServiceChanges } from "./apply-service-changes";

/** Closes from any open state, because the driver's phone may have failed before the start. */
export async function closeForDriver(
  context: TenantContext,
  serviceId: string,
  { id: requestId, reason, ...closing }: OfficeClosing,
): Promise<Service> {
  const { company, now } = context;
  const service = await lockService(context, serviceId);
  if (await isRepeatedRequest(context, requestId)) return service;

  if (!company.allowOfficeClose) throw new DomainError("OFFICE_CLOSE_DISABLED", "allowOfficeClose is false");
  if (!OPEN_STATES.includes(service.state)) {
    throw new DomainError("INVALID_TRANSITION", `Service in state ${service.state} cannot be closed`);
  }
  const startKm = closing.startKm ?? service.startKm;
  if (startKm === null) {
    throw createValidationError({ field: "startKm", code: "REQUIRED", message: "Required before the start" });
  }
  assertKmOrder(startKm, closing.endKm);

  const changes = {
    ...getActionChanges(service, { ...closing, type: "close", occurredAt: now }),
    startKm,
    startedAt: service.startedAt ?? (service.start < now ? service.start : now),
  };
  const [closedService] = await applyServiceChanges(context, [{ service, changes, action: "office_close", reason }]);
  return closedService!;
}
