import { sql } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";

/** Request ids outlive sessions, because an outbox survives a sign-out and may repeat its requests much later. */
export async function deleteExpiredRecords({ tx, companyId, now }: TenantContext): Promise<void> {
  await tx.execute(sql`delete from refresh_tokens where company_id = ${companyId} and expires_at <= ${now}`);
  await tx.execute(sql`
    with deleted_sessions as (
      delete from sessions where company_id = ${companyId}
        and not exists (select from refresh_tokens where company_id = ${companyId} and session_id = sessions.id)
    ), deleted_links as (
      delete from link_tokens where company_id = ${companyId} and expires_at <= ${now}
    ), deleted_error_logs as (
      delete from error_logs where company_id = ${companyId} and at < ${now}::timestamptz - interval '1 year'
    )
    delete from processed_requests
    where company_id = ${companyId} and received_at < ${now}::timestamptz - interval '180 days'`);
}
