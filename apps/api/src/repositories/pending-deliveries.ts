import type { ServiceVersion } from "@traslia/shared/contract/reminders";
import { sql } from "drizzle-orm";
import { definePreparedStatement } from "../db/prepared-query";
import type { pendingDeliveries } from "../db/schema/pending-deliveries";
import type { TenantContext, UserContext } from "../db/tenant-context";

type NewDelivery = Omit<typeof pendingDeliveries.$inferInsert, "companyId" | "pendingSince">;

const getUpsertStatement = definePreparedStatement(
  () => sql`
    insert into pending_deliveries as pending
      (company_id, pending_since, driver_id, service_id, service_version, change, known_start)
    select ${sql.placeholder("companyId")}, ${sql.placeholder("now")}, * from json_to_recordset(${sql.placeholder("rowsJson")})
      as source ("driverId" uuid, "serviceId" uuid, "serviceVersion" integer, change text, "knownStart" timestamptz)
    on conflict (company_id, driver_id, service_id) do update set
      service_version = excluded.service_version,
      change = excluded.change,
      known_start = least(pending.known_start, excluded.known_start)`,
);

/** A change on top of an undelivered one keeps its age and the earlier start, since the device may hold either. */
export async function savePendingDeliveries(
  { tx, companyId, now }: TenantContext,
  deliveries: readonly NewDelivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  await getUpsertStatement(tx).execute({ companyId, now, rowsJson: JSON.stringify(deliveries) });
}

/**
 * A change is delivered once the device holds its version. A removal is also delivered once the device no longer
 * holds the service. Resolves to the `pendingSince` of the oldest delivered change, if there was one.
 */
export async function deleteDeliveredChanges(
  { tx, companyId, actor }: UserContext,
  heldServices: readonly ServiceVersion[],
): Promise<string | null> {
  const versionsById = JSON.stringify(Object.fromEntries(heldServices.map(({ id, version }) => [id, version])));
  const { rows } = await tx.execute<{ pendingSince: string | null }>(sql`
    with delivered as (
      delete from pending_deliveries
      where company_id = ${companyId} and driver_id = ${actor.driverId}
        and coalesce((${versionsById}::jsonb ->> service_id::text)::integer >= service_version, change = 'removal')
      returning pending_since
    )
    select min(pending_since) as "pendingSince" from delivered`);
  return rows[0]!.pendingSince;
}
