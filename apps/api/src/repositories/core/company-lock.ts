import { sql } from "drizzle-orm";
import type { TenantContext } from "../../db/tenant-context";

/** Serialises the company's transactions that use the same `name`, until each ends. */
export async function acquireCompanyLock({ tx, companyId }: TenantContext, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${name}), hashtext(${companyId}))`);
}
