import type { Incident } from "@traslia/shared/contract/incidents";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { incidents } from "../db/schema/incidents";
import type { TenantContext } from "../db/tenant-context";
import { COMPANY_PLACEHOLDER, whereInCompany } from "./core/tenant-filter";
import { selectFileUrl } from "./files";

export type NewIncident = Omit<typeof incidents.$inferInsert, "companyId" | "receivedAt">;

export const incidentSelection = { ...getTableColumns(incidents), photoUrl: selectFileUrl(incidents.photoFileId) };

const getByServiceQuery = definePreparedQuery((tx) =>
  tx
    .select(incidentSelection)
    .from(incidents)
    .where(whereInCompany(COMPANY_PLACEHOLDER, incidents, eq(incidents.serviceId, sql.placeholder("serviceId"))))
    .orderBy(incidents.receivedAt, incidents.id),
);

export function listServiceIncidents({ tx, companyId }: TenantContext, serviceId: string): Promise<Incident[]> {
  return getByServiceQuery(tx).execute({ companyId, serviceId });
}

export async function insertIncident({ tx, companyId, now }: TenantContext, incident: NewIncident): Promise<void> {
  await tx.insert(incidents).values({ ...incident, companyId, receivedAt: now });
}
