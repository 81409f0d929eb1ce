import { sql } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";

/** Deletes the rows that no alert can read any more. */
export async function deleteObsoleteFleetRows({ tx, companyId, now }: TenantContext): Promise<void> {
  const oneDayAgo = sql`${now}::timestamptz - interval '1 day'`;
  await tx.execute(sql`
    with deleted_deliveries as (
      delete from pending_deliveries as pending using services
      where pending.company_id = ${companyId} and services.company_id = ${companyId} and services.id = service_id
        and greatest(known_start, start) < ${oneDayAgo}
    )
    delete from alert_dismissals
    where company_id = ${companyId} and dismissed_at < ${oneDayAgo} - interval '1 year'`);
}
