import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { sql, type SQL } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";

/** The current value of everything that can be settled for `candidates`. */
function selectSources({ companyId }: TenantContext, { partyType }: SettlementScope): SQL {
  if (partyType === "agency") {
    return sql`select party_id, 'commission', id, id, start, coalesce(price, 0), commission_rate, null, price is null
      from candidates where is_earned and commission_rate is not null`;
  }
  const fromClosedServices = sql`from candidates where is_earned`;
  return sql`
    select party_id, 'pay', id, id, start, coalesce(price, 0), null::numeric, null, price is null ${fromClosedServices}
    union all
    select party_id, 'cash', id, id, start, collected_amount, null, null, false
      ${fromClosedServices} and payment_method = 'cash' and collected_amount > 0
    union all
    select party_id, 'expense', expenses.id, service_id, start, amount, null, category, false
      from candidates join expenses on company_id = ${companyId} and service_id = candidates.id
      where expenses.driver_id = party_id and paid_by = 'driver'`;
}

/**
 * A `with` clause that examines only `unsettled_services`. It defines `marks`, the examined rows; `differences`, the
 * sources that were never settled or that differ from their settled items; and `outstanding`, those that `scope` settles.
 * One that was never settled counts from the start of the party's first settlement, so that a company's earlier
 * history stays out, up to the end of `scope` or of the party's last settlement.
 */
export function buildDifferencesClause(context: TenantContext, scope: SettlementScope): SQL {
  const { companyId } = context;
  const { timeZone } = context.company;
  const periodStart = sql`${getStartOfDay(scope.from, timeZone)}::timestamptz`;
  const periodEnd = sql`${getEndOfDay(scope.to, timeZone)}::timestamptz`;
  const isInScope = sql`company_id = ${companyId} and party_type = ${scope.partyType}
    and ${scope.partyId ? sql`party_id = ${scope.partyId}` : sql`true`}`;

  return sql`
    with active as (
      select id, party_id, issued_at,
        "from"::timestamp at time zone ${timeZone} as period_start,
        ("to" + 1)::timestamp at time zone ${timeZone} as period_end
      from settlements where ${isInScope} and state <> 'voided'
    ), spans as (
      select party_id, min(period_start) as span_start, max(period_end) as span_end,
        array_agg(tstzrange(period_start, period_end) * tstzrange(null, issued_at)) as settled_ranges
      from active group by party_id
    ), marks as (
      select id, party_id, service_id from unsettled_services
      where ${isInScope} and (start is null
        or start >= (select least(${periodStart}, min(period_start)) from active)
        and start < (select greatest(${periodEnd}, max(period_end)) from active))
    ), candidates as materialized (
      select party_id, id, start, price, commission_rate, payment_method, collected_amount,
        state = 'closed' and party_id = ${sql.identifier(`${scope.partyType}_id`)} as is_earned
      from (select distinct service_id, party_id from marks) as distinct_marks
      join services on company_id = ${companyId} and id = service_id
    ), settled as (
      select active.party_id, kind, source_id, service_id, sum(base_amount) as base_amount, sum(amount) as amount,
        min(rate) as min_rate, max(rate) as max_rate, max(expense_category) as category
      from candidates
      join settlement_items on company_id = ${companyId} and service_id = candidates.id
      join active on active.id = settlement_id and active.party_id = candidates.party_id
      group by active.party_id, kind, source_id, service_id
    ), sources (party_id, kind, source_id, service_id, start, value, rate, category, is_unpriced) as (
      ${selectSources(context, scope)}
    ), differences as (
      select party_id, kind, source_id, service_id, start, value, rate, base_amount, amount, max_rate,
        coalesce(sources.category, settled.category) as category, is_unpriced is true as is_unpriced
      from sources full join settled using (party_id, kind, source_id, service_id)
      where case
        when amount is null then true
        when kind = 'pay' and max_rate is null then value is null
        else coalesce(value, 0) <> base_amount or rate <> min_rate or rate <> max_rate
      end
    ), outstanding as materialized (
      select party_id, kind, source_id, service_id, value, rate, base_amount, amount, max_rate, category, is_unpriced,
        amount is not null or start < ${periodStart} or start >= ${periodEnd}
          or (start <@ any(settled_ranges)) is true as is_adjustment
      from differences left join spans using (party_id)
      where amount is not null
        or start >= least(${periodStart}, span_start) and start < ${periodEnd}
        or start >= span_start and start < span_end
    )`;
}

/**
 * One statement, so that the comparison sees the change behind each row that it deletes. An anti-join in place of the
 * grouping could run as a quadratic nested loop, because PostgreSQL underestimates `differences`.
 */
export async function deleteSettledMarks(context: TenantContext, scope: SettlementScope): Promise<void> {
  await context.tx.execute(sql`${buildDifferencesClause(context, scope)}
    delete from unsettled_services where company_id = ${context.companyId} and id in (
      select unnest(array_agg(id))
      from (table marks union all select null, party_id, service_id from differences) as marks_and_differences
      group by service_id, party_id having count(id) = count(*))`);
}
