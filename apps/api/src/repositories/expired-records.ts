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

/** Deletes the rows that no alert can read any more. */
export async function deleteObsoleteAlertRows({ tx, companyId, now }: TenantContext): Promise<void> {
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
