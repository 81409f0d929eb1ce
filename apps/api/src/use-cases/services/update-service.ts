import type { ServiceChanges } from "@traslia/shared/contract/service-endpoints";
import type { ServiceDetail } from "@traslia/shared/contract/services";
import { assertCurrentVersion } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { lockService } from "../../repositories/services";
import { editServices } from "./edit-services";

export async function updateService(
  context: TenantContext,
  serviceId: string,
  { version, reason, ...changes }: ServiceChanges,
): Promise<ServiceDetail> {
  const service = await lockService(context, serviceId);
  assertCurrentVersion(service, version);

  const [updatedService] = await editServices(context, [{ service, changes, action: "update", reason }]);
  return updatedService!;
}
