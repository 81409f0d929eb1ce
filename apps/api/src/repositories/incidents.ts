import type { Incident } from "@traslia/shared/contract/incidents";
import { getTableColumns, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { incidents } from "../db/schema/incidents";
import type { TenantContext } from "../db/tenant-context";
import { COMPANY_PLACEHOLDER, isAnyId, whereInCompany } from "./core/tenant-filter";
import { selectFileUrl } from "./files";

export type NewIncident = Omit<typeof incidents.$inferInsert, "companyId" | "receivedAt">;

const getByServicesQuery = definePreparedQuery((tx) =>
  tx
    .select({ ...getTableColumns(incidents), photoUrl: selectFileUrl(incidents.photoFileId) })
    .from(incidents)
    .where(whereInCompany(COMPANY_PLACEHOLDER, incidents, isAnyId(incidents.serviceId, sql.placeholder("serviceIds"))))
    .orderBy(incidents.receivedAt, incidents.id),
);

export function listServiceIncidents({ tx, companyId }: TenantContext, serviceIds: string[]): Promise<Incident[]> {
  return getByServicesQuery(tx).execute({ companyId, serviceIds });
}

export async function insertIncident({ tx, companyId, now }: TenantContext, incident: NewIncident): Promise<void> {
  await tx.insert(incidents).values({ ...incident, companyId, receivedAt: now });
}
