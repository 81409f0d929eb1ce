import type { MonthlyUsage } from "@traslia/shared/contract/maintenance";
import { getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { addMonths } from "@traslia/shared/domain/time/month";
import { sql } from "drizzle-orm";
import { getToday, type TenantContext } from "../db/tenant-context";

const MONTH_COUNT = 12;

/** One row per month up to the current one, oldest first. A service's km and expenses count in the month of its start. */
export async function listMonthlyUsage(context: TenantContext, vehicleId: string): Promise<MonthlyUsage[]> {
  const { tx, companyId } = context;
  const { timeZone } = context.company;
  const today = getToday(context);
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(today, index + 1 - MONTH_COUNT));
  const isOfVehicle = sql`company_id = ${companyId} and vehicle_id = ${vehicleId}`;
  const firstInstant = getStartOfDay(`${months[0]}-01`, timeZone);

  const { rows } = await tx.execute<MonthlyUsage>(sql`
    with items (date, km, maintenance_cost, expense_cost) as (
      select start at time zone ${timeZone}, end_km - start_km, 0, 0
      from services where ${isOfVehicle} and state = 'closed' and start >= ${firstInstant}
      union all
      select start at time zone ${timeZone}, km, 0, amount from (
        select service_id, end_km - start_km as km, 0 as amount from handovers where ${isOfVehicle}
        union all
        select service_id, 0, amount from expenses where ${isOfVehicle}
      ) as records
      join services on company_id = ${companyId} and id = service_id and start >= ${firstInstant}
      union all
      select date, 0, cost, 0 from maintenance_entries where ${isOfVehicle}
    )
    select month, coalesce(sum(km), 0)::float8 as km,
      coalesce(sum(maintenance_cost), 0)::float8 as "maintenanceCost",
      coalesce(sum(expense_cost), 0)::float8 as "expenseCost"
    from unnest(${sql.param(months)}::text[]) as month
    left join items on to_char(date, 'YYYY-MM') = month
    group by month order by month`);
  return rows;
}
