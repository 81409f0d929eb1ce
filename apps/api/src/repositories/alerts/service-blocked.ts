import type { AlertDetails } from "@traslia/shared/contract/alert-kinds";
import type { DocumentOwnerType } from "@traslia/shared/domain/fleet/documents";
import { sql, type SQL } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { services } from "../../db/schema/services";
import { COMPANY_PLACEHOLDER, NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";
import { isRecentOrFuture } from "./service-alert-query";

const { companyId } = COMPANY_PLACEHOLDER;

/** Per owner, the current document that lapses first. */
const earliestExpiries = sql`
  select distinct on (owner_id) owner_id, type, expiry,
    (expiry + 1)::timestamp at time zone ${sql.placeholder("timeZone")} as lapses_at
  from documents where company_id = ${companyId} and not is_superseded
  order by owner_id, expiry`;

/** `offset 0` keeps the subquery lateral: one index probe per driver or vehicle, whatever the number of services. */
function selectBlockedServices(ownerType: DocumentOwnerType, nameColumn: string): SQL {
  return sql`
    select blocked.*, ${ownerType}::text as "ownerType", owner.${sql.raw(nameColumn)} as "ownerName",
      case when owner.active then json_build_object('type', type, 'expiry', expiry) end as document
    from (
      select id, active, ${sql.raw(nameColumn)} from ${sql.raw(`${ownerType}s`)} where company_id = ${companyId}
    ) as owner
    left join earliest_expiries on owner_id = owner.id
    cross join lateral (
      select services.id as "serviceId", start, pickup, dropoff, name as "driverName", phone as "driverPhone"
      from services left join drivers on drivers.company_id = services.company_id and drivers.id = driver_id
      where services.company_id = ${companyId} and ${services[`${ownerType}Id`]} = owner.id
        and state in ('draft', 'assigned', 'confirmed') and ${isRecentOrFuture}
        and start >= case when not owner.active or lapses_at <= ${NOW_PLACEHOLDER} then '-infinity' else lapses_at end
      offset 0
    ) as blocked`;
}

const getQuery = definePreparedQuery((tx) =>
  tx
    .with(tx.$with("earliest_expiries", {}).as(earliestExpiries))
    .select({
      targetId: sql<string>`"serviceId"`,
      variant: sql<string>`"ownerType"`,
      details: sql<AlertDetails<"service_blocked">>`to_json(alerts)`,
    })
    .from(
      sql`(${selectBlockedServices("driver", "name")} union all ${selectBlockedServices("vehicle", "plate")}) as alerts`,
    )
    .orderBy(sql`start, "serviceId", "ownerType"`)
    .limit(MAX_ALERT_COUNT),
);

/** Services yet to start whose driver or vehicle could no longer be assigned to them. */
export const serviceBlockedAlerts = defineAlertSource("service_blocked", "services:manage", (context) =>
  getQuery(context.tx).execute({ ...context, timeZone: context.company.timeZone }),
);
