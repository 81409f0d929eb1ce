import type { Cancellation } from "@traslia/shared/contract/service-endpoints";
import type { ServiceDetail } from "@traslia/shared/contract/services";
import { assertTransition, isPlannedState } from "@traslia/shared/domain/services/service-states";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { lockFollowingServices } from "../../repositories/service-series";
import { lockService } from "../../repositories/services";
import { applyServiceChanges } from "./apply-service-changes";
import { getServiceDetail } from "./get-service-detail";

export function cancelServices(
  context: TenantContext,
  services: readonly ServiceRow[],
  { reason, cancellationFee = null }: Cancellation,
): Promise<ServiceRow[]> {
  for (const { state } of services) assertTransition(state, "cancelled");
  const changes = { state: "cancelled", cancelReason: reason, cancellationFee } as const;
  return applyServiceChanges(
    context,
    services.map((service) => ({ service, changes, action: "cancel", reason })),
  );
}

/** With `appliesToFollowing`, the fee is still charged only on this service. */
export async function cancelService(
  context: TenantContext,
  serviceId: string,
  { id: requestId, appliesToFollowing, ...cancellation }: Cancellation,
): Promise<ServiceDetail> {
  const service = await lockService(context, serviceId);
  if (!(await isRepeatedRequest(context, requestId))) {
    const followingServices = appliesToFollowing ? await lockFollowingServices(context, service) : [];
    const plannedServices = followingServices.filter(({ state }) => isPlannedState(state));
    await cancelServices(context, [service], cancellation);
    await cancelServices(context, plannedServices, { reason: cancellation.reason });
  }
  return getServiceDetail(context, serviceId);
}
