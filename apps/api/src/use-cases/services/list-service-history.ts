import type { AuditEntry } from "@traslia/shared/contract/audit-entries";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { TenantContext } from "../../db/tenant-context";
import { listEntityHistory } from "../../repositories/audit-entries";
import { getService } from "../../repositories/services";

export async function listServiceHistory(
  context: TenantContext,
  serviceId: string,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const service = await getService(context, serviceId);
  return listEntityHistory(context, service.id, query);
}
