import type { AlertDetails } from "@traslia/shared/contract/alert-kinds";
import type { DocumentOwnerType } from "@traslia/shared/domain/fleet/documents";
import { PLANNED_STATES } from "@traslia/shared/domain/services/service-states";
import { sql, type SQL } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { COMPANY_PLACEHOLDER, NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";
import { isRecentOrFuture } from "./service-alert-query";

const { companyId } = COMPANY_PLACEHOLDER;
const timeZone = sql.placeholder("timeZone");

/** Per owner, the current document that lapses first. */
const earliestExpiries = sql`
  select distinct on (owner_id) owner_id, type, expiry,
    (expiry + 1)::timestamp at time zone ${timeZone} as lapses_at
  from documents where company_id = ${companyId} and not is_superseded
  order by owner_id, expiry`;

const NAME_COLUMNS = { driver: sql`name`, vehicle: sql`plate` };

/** Absences and maintenance windows that may cover a service that `isRecentOrFuture`. `ends_at` is exclusive. */
const UNAVAILABLE_PERIODS = {
  driver: sql`
    select driver_id as owner_id, 'absence' as cause, start_date::timestamp at time zone ${timeZone} as starts_at,
      (end_date + 1)::timestamp at time zone ${timeZone} as ends_at
    from absences where company_id = ${companyId} and end_date >= (${NOW_PLACEHOLDER} - interval '3 days')::date`,
  vehicle: sql`
    select vehicle_id as owner_id, 'maintenance' as cause, start as starts_at, "end" as ends_at
    from maintenance_windows where company_id = ${companyId} and "end" >= ${NOW_PLACEHOLDER} - interval '24 hours'`,
};

function selectOwners(ownerType: DocumentOwnerType): SQL {
  return sql`
    select id, active, ${ownerType}::text as "ownerType", ${NAME_COLUMNS[ownerType]} as "ownerName"
    from ${sql.raw(`${ownerType}s`)} where company_id = ${companyId}`;
}

/** `offset 0` keeps the subquery lateral: one index probe per row of `owner`, whatever the number of services. */
function selectPlannedServices(ownerType: DocumentOwnerType, startCondition: SQL): SQL {
  return sql`
    select services.id as "serviceId", start, pickup, dropoff, name as "driverName", phone as "driverPhone"
    from services left join drivers on drivers.company_id = services.company_id and drivers.id = driver_id
    where services.company_id = ${companyId} and ${services[`${ownerType}Id`]} = owner.id
      and ${isOneOf(services.state, PLANNED_STATES)} and ${isRecentOrFuture} and ${startCondition}
    offset 0`;
}

function selectBlockedServices(ownerType: DocumentOwnerType): SQL {
  const isAfterLapse = sql`
    start >= case when not owner.active or lapses_at <= ${NOW_PLACEHOLDER} then '-infinity' else lapses_at end`;
  return sql`
    select planned.*, "ownerType", "ownerName", null as "unavailabilityCause",
      case when owner.active then jsonb_build_object('type', type, 'expiry', expiry) end as document
    from (${selectOwners(ownerType)}) as owner
    left join earliest_expiries on owner_id = owner.id
    cross join lateral (${selectPlannedServices(ownerType, isAfterLapse)}) as planned
    union all
    select distinct planned.*, "ownerType", "ownerName", cause, null::jsonb
    from (${selectOwners(ownerType)}) as owner
    join (${UNAVAILABLE_PERIODS[ownerType]}) as period on owner_id = owner.id and owner.active
    cross join lateral (${selectPlannedServices(ownerType, sql`start >= starts_at and start < ends_at`)}) as planned`;
}

const getQuery = definePreparedQuery((tx) =>
  tx
    .with(tx.$with("earliest_expiries", {}).as(earliestExpiries))
    .select({
      targetId: sql<string>`"serviceId"`,
      variant: sql<string>`coalesce("unavailabilityCause", "ownerType")`,
      details: sql<AlertDetails<"service_blocked">>`to_json(alerts)`,
    })
    .from(sql`(${selectBlockedServices("driver")} union all ${selectBlockedServices("vehicle")}) as alerts`)
    .orderBy(sql`start, "serviceId", "ownerType"`)
    .limit(MAX_ALERT_COUNT),
);

/** Services yet to start whose driver or vehicle is archived, has a lapsed document or is unavailable at their start. */
export const serviceBlockedAlerts = defineAlertSource("service_blocked", "services:manage", (context) =>
  getQuery(context.tx).execute({ ...context, timeZone: context.company.timeZone }),
);
