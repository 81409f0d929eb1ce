import type { ServiceDetail } from "@traslia/shared/contract/services";
import { checkAssignment } from "@traslia/shared/domain/assignment/check-assignment";
import type { TenantContext } from "../../db/tenant-context";
import { getService } from "../../repositories/services";
import { loadAssignmentContext } from "./load-assignment-context";

export async function getServiceDetail(context: TenantContext, serviceId: string): Promise<ServiceDetail> {
  const service = await getService(context, serviceId);
  return { ...service, warnings: checkAssignment(service, await loadAssignmentContext(context, [service])) };
}
