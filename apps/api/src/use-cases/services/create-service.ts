import type { NewService, ServiceDetail } from "@traslia/shared/contract/services";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { hasService } from "../../repositories/services";
import { createServices } from "./create-services";
import { getServiceDetail } from "./get-service-detail";

export async function createService(context: TenantContext, input: NewService): Promise<ServiceDetail> {
  // Services are saved by upsert, so an id that the server generated must count as a repeat too.
  if (input.id && ((await isRepeatedRequest(context, input.id)) || (await hasService(context, input.id)))) {
    return getServiceDetail(context, input.id);
  }

  const [service] = await createServices(context, [input]);
  return service!;
}
