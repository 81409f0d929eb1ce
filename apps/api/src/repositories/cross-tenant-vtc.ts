import { lte } from "drizzle-orm";
import type { Pool } from "pg";
import { getDatabase } from "../db/pool";
import { services } from "../db/schema/services";

export async function listCompanyIdsWithDueVtcCalls(pool: Pool, now: string): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: services.companyId })
    .from(services)
    .where(lte(services.vtcDueAt, now));
  return rows.map(({ id }) => id);
}
