import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import type { SettlementItem } from "@traslia/shared/contract/settlements";
import type { SettlementSource } from "@traslia/shared/domain/settlements/settlement-items";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { sql, type SQL } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";

export type OutstandingSource = SettlementSource &
  Omit<SettlementItem, "id" | "baseAmount" | "rate" | "amount"> & {
    partyId: string;
    sourceId: string;
    isUnpriced: boolean;
  };

/** The current value of everything that can be settled. A closed service never moves in time, so `isInRange` bounds those. */
function selectSources({ companyId }: TenantContext, { partyType }: SettlementScope, isInRange: SQL): SQL {
  const fromClosedServices = sql`from services where company_id = ${companyId} and state = 'closed' and ${isInRange}`;
  if (partyType === "agency") {
    return sql`select agency_id, 'commission', id, id, start, coalesce(price, 0), commission_rate, null
      ${fromClosedServices} and commission_rate is not null`;
  }
  return sql`
    select driver_id, 'pay', id, id, start, coalesce(price, 0), null::numeric, null ${fromClosedServices}
    union all
    select driver_id, 'cash', id, id, start, collected_amount, null, null
      ${fromClosedServices} and payment_method = 'cash' and collected_amount > 0
    union all
    select expenses.driver_id, 'expense', expenses.id, service_id, start, amount, null, category
      from expenses join services on services.company_id = expenses.company_id and services.id = service_id
      where expenses.company_id = ${companyId} and paid_by = 'driver'`;
}

/**
 * Sources that were never settled or that differ from their settled items, in one snapshot.
 * One that was never settled counts from the start of the party's first settlement, so that a company's earlier
 * history stays out, up to the end of `scope` or of the party's last settlement.
 */
export async function listOutstandingSources(
  context: TenantContext,
  scope: SettlementScope,
): Promise<OutstandingSource[]> {
  const {
    tx,
    companyId,
    company: { timeZone },
  } = context;
  const periodStart = sql`${getStartOfDay(scope.from, timeZone)}::timestamptz`;
  const periodEnd = sql`${getEndOfDay(scope.to, timeZone)}::timestamptz`;
  const isParty = scope.partyId ? sql`party_id = ${scope.partyId}` : sql`true`;
  const isInRange = sql`start >= (select least(${periodStart}, min(period_start)) from active)
    and start < (select greatest(${periodEnd}, max(period_end)) from active)`;

  const { rows } = await tx.execute<OutstandingSource>(sql`
    with active as (
      select id, party_id, issued_at,
        "from"::timestamp at time zone ${timeZone} as period_start,
        ("to" + 1)::timestamp at time zone ${timeZone} as period_end
      from settlements
      where company_id = ${companyId} and party_type = ${scope.partyType} and state <> 'voided' and ${isParty}
    ), spans as (
      select party_id, min(period_start) as span_start, max(period_end) as span_end,
        array_agg(tstzrange(period_start, period_end) * tstzrange(null, issued_at)) as settled_ranges
      from active group by party_id
    ), settled as (
      select party_id, kind, source_id, service_id, sum(base_amount) as base_amount, sum(amount) as amount,
        min(rate) as min_rate, max(rate) as max_rate, max(expense_category) as category
      from active join settlement_items on company_id = ${companyId} and settlement_id = active.id
      group by party_id, kind, source_id, service_id
    ), sources (party_id, kind, source_id, service_id, start, value, rate, category) as (
      ${selectSources(context, scope, isInRange)}
    ), outstanding as materialized (
      select party_id, kind, source_id, service_id, value, rate, base_amount, amount, max_rate,
        coalesce(party_sources.category, settled.category) as category,
        amount is not null or start < ${periodStart} or start >= ${periodEnd}
          or (start <@ any(settled_ranges)) is true as is_adjustment
      from (select * from sources where ${isParty}) as party_sources
      full join settled using (party_id, kind, source_id, service_id)
      left join spans using (party_id)
      where case
        when amount is null then start >= least(${periodStart}, span_start) and start < ${periodEnd}
          or start >= span_start and start < span_end
        when kind = 'pay' and max_rate is null then value is null
        else coalesce(value, 0) <> base_amount or rate <> min_rate or rate <> max_rate
      end
    )
    select party_id as "partyId", outstanding.kind, source_id as "sourceId", service_id as "serviceId",
      contract_number as "contractNumber", external_reference as "externalReference", start, pickup, dropoff,
      category as "expenseCategory", value::float8, rate::float8 as "commissionRate", price is null as "isUnpriced",
      case when amount is not null
        then json_build_object('baseAmount', base_amount, 'rate', max_rate, 'amount', amount) end as settled,
      is_adjustment as "isAdjustment"
    from outstanding join services on services.company_id = ${companyId} and services.id = service_id
    order by start, service_id, outstanding.kind desc, source_id`);
  return rows.map((row) => ({ ...row, start: new Date(row.start).toISOString() }));
}
