import type { ReportQuery, ReportRow } from "@traslia/shared/contract/reports";
import { sql, type SQL } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";
import { buildServiceFilter } from "./service-filter";

type Dimension = ReportQuery["groupBy"];

/** `table` holds the driver and vehicle: an expense or a hand-over stays with those that incurred it. */
function selectKey({ company }: TenantContext, groupBy: Dimension, table: "services" | "expenses" | "handovers"): SQL {
  const keys: Record<Dimension, SQL> = {
    month: sql`date_trunc('month', services.start at time zone ${company.timeZone})`,
    client: sql`coalesce(services.client_id, agencies.billing_client_id)`,
    agency: sql`services.agency_id`,
    driver: sql.raw(`${table}.driver_id`),
    vehicle: sql.raw(`${table}.vehicle_id`),
  };
  return keys[groupBy];
}

const NAME_SOURCES = {
  client: "name from clients",
  agency: "name from agencies",
  driver: "name from drivers",
  vehicle: "plate from vehicles",
};

/** The closed services, which are nearly all, come from the index `services__start__report` alone. */
function selectPeriodServices(context: TenantContext, period: Pick<ReportQuery, "from" | "to">): SQL {
  const columns = sql`id, start, client_id, agency_id, driver_id, vehicle_id, start_km, end_km`;
  const fromPeriod = sql`from services where ${buildServiceFilter(context, period)}`;
  return sql`select ${columns}, price as revenue, 1 as service_count ${fromPeriod} and state = 'closed'
    union all
    select ${columns}, case when state = 'cancelled' then cancellation_fee end, 0 ${fromPeriod} and state <> 'closed'`;
}

/** By descending revenue. Each price is rounded to cents first, so that every grouping has the same total. */
export async function listReportRows(context: TenantContext, { groupBy, from, to }: ReportQuery): Promise<ReportRow[]> {
  const { tx, companyId } = context;
  const agencyJoin = sql`left join agencies on agencies.company_id = ${companyId} and agencies.id = services.agency_id`;
  const fromServices = sql`from (${selectPeriodServices(context, { from, to })}) as services ${agencyJoin}`;
  const keyAndName =
    groupBy === "month"
      ? sql`to_char(key, 'YYYY-MM') as key, null as name`
      : sql`key, (select ${sql.raw(NAME_SOURCES[groupBy])} where company_id = ${companyId} and id = key) as name`;

  const { rows } = await tx.execute<ReportRow>(sql`
    with facts (key, revenue, service_count, km, expenses) as (
      select ${selectKey(context, groupBy, "services")}, round(revenue, 2), service_count, end_km - start_km, null::numeric
      ${fromServices} where service_count = 1 or revenue > 0
      union all
      select ${selectKey(context, groupBy, "handovers")}, 0, 0, handovers.end_km - handovers.start_km, 0
      from services ${agencyJoin} join handovers on handovers.company_id = ${companyId} and service_id = services.id
      where ${buildServiceFilter(context, { from, to })}
      union all
      select ${selectKey(context, groupBy, "expenses")}, 0, 0, 0, amount
      ${fromServices} join expenses on expenses.company_id = ${companyId} and service_id = services.id
    )
    select ${keyAndName}, coalesce(sum(revenue), 0)::float8 as revenue, sum(service_count)::int as "serviceCount",
      coalesce(sum(km), 0)::float8 as km, coalesce(sum(expenses), 0)::float8 as expenses
    from facts group by facts.key order by revenue desc, name`);
  return rows;
}
