import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import type { SettlementItem } from "@traslia/shared/contract/settlements";
import type { SettlementSource } from "@traslia/shared/domain/settlements/settlement-items";
import { sql } from "drizzle-orm";
import type { TenantContext } from "../db/tenant-context";
import { buildDifferencesClause } from "./settlement-differences";

type PartySource = SettlementSource & { partyId: string; isUnpriced: boolean };

type OutstandingSource = PartySource &
  Omit<SettlementItem, "id" | "baseAmount" | "rate" | "amount"> & { sourceId: string };

export type SourceGroup = PartySource & { sourceCount: number };

const SOURCE_COLUMNS = sql`party_id as "partyId", outstanding.kind, value::float8, rate::float8 as "commissionRate",
  is_unpriced as "isUnpriced",
  case when amount is not null
    then json_build_object('baseAmount', base_amount, 'rate', max_rate, 'amount', amount) end as settled`;

export async function listOutstandingSources(
  context: TenantContext,
  scope: SettlementScope,
): Promise<OutstandingSource[]> {
  const { rows } = await context.tx.execute<OutstandingSource>(sql`${buildDifferencesClause(context, scope)}
    select ${SOURCE_COLUMNS}, source_id as "sourceId", service_id as "serviceId", contract_number as "contractNumber",
      external_reference as "externalReference", start, pickup, dropoff, category as "expenseCategory",
      is_adjustment as "isAdjustment"
    from outstanding join services on services.company_id = ${context.companyId} and services.id = service_id
    order by start, service_id, outstanding.kind desc, source_id`);
  return rows.map((row) => ({ ...row, start: new Date(row.start).toISOString() }));
}

/** `listOutstandingSources` with one row for all of a party's sources that have equal amounts. */
export async function listOutstandingGroups(context: TenantContext, scope: SettlementScope): Promise<SourceGroup[]> {
  const { rows } = await context.tx.execute<SourceGroup>(sql`${buildDifferencesClause(context, scope)}
    select ${SOURCE_COLUMNS}, count(*)::int as "sourceCount"
    from outstanding group by party_id, kind, value, rate, is_unpriced, base_amount, max_rate, amount`);
  return rows;
}
