import type { ServiceChanges } from "@traslia/shared/contract/service-endpoints";
import type { ServiceDetail } from "@traslia/shared/contract/services";
import { assertCurrentVersion } from "@traslia/shared/domain/errors";
import { resolveCorrection } from "@traslia/shared/domain/services/service-result";
import type { TenantContext } from "../../db/tenant-context";
import { lockService } from "../../repositories/services";
import { saveLocatedAddresses } from "../addresses/save-located-addresses";
import { applyServiceChanges } from "./apply-service-changes";
import { editFollowingServices } from "./edit-following-services";
import { editServices } from "./edit-services";

export async function updateService(
  context: TenantContext,
  serviceId: string,
  {
    version,
    reason,
    appliesToFollowing,
    savesAddresses,
    handoverKm,
    startKm,
    endKm,
    outcome,
    collectedAmount,
    ...changes
  }: ServiceChanges,
): Promise<ServiceDetail> {
  const service = await lockService(context, serviceId);
  assertCurrentVersion(service, version);

  const correction = resolveCorrection(service, { startKm, endKm, outcome, collectedAmount });
  const [correctedService = service] = await applyServiceChanges(
    context,
    Object.keys(correction).length > 0 ? [{ service, changes: correction, action: "correct", reason }] : [],
  );
  const [updatedService] = await editServices(context, [
    { service: correctedService, changes, action: "update", reason, handoverKm },
  ]);
  if (appliesToFollowing) await editFollowingServices(context, service, changes);
  if (savesAddresses) await saveLocatedAddresses(context, service, updatedService!);
  return updatedService!;
}
