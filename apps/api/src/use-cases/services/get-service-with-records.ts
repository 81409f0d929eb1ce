import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import type { TenantContext } from "../../db/tenant-context";
import { listServiceExpenses } from "../../repositories/expenses";
import { listServiceHandovers } from "../../repositories/handovers";
import { listServiceIncidents } from "../../repositories/incidents";
import { getServiceDetail } from "./get-service-detail";

export async function getServiceWithRecords(context: TenantContext, serviceId: string): Promise<ServiceWithRecords> {
  return {
    ...(await getServiceDetail(context, serviceId)),
    expenses: await listServiceExpenses(context, serviceId),
    incidents: await listServiceIncidents(context, serviceId),
    handovers: await listServiceHandovers(context, serviceId),
  };
}
