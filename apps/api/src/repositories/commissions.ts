import type { Commission, CommissionFilter } from "@traslia/shared/contract/commissions";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { getPercentageAmount, sumAmounts } from "@traslia/shared/domain/money/amounts";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import { agencies } from "../db/schema/customers";
import { services } from "../db/schema/services";
import type { UserContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { joinByReference } from "./core/tenant-filter";
import { buildServiceFilter } from "./service-lists";

export type AgencyCommission = Commission & { agencyName: string };

const { id, contractNumber, externalReference, start, pickup, dropoff, price } = services;
const selection = {
  id,
  contractNumber,
  externalReference,
  start,
  pickup,
  dropoff,
  price,
  agencyId: sql<string>`${services.agencyId}`,
  commissionRate: sql`${services.commissionRate}`.mapWith(Number),
};

function buildFilter(context: UserContext, { month, agencyId }: CommissionFilter): SQL | undefined {
  const { actor } = context;
  return and(
    buildServiceFilter(context, { ...getMonthPeriod(month), state: "closed" }),
    isNotNull(services.commissionRate),
    agencyId ? eq(services.agencyId, agencyId) : undefined,
    actor.role === "partner" ? sql`${services.agencyId} = ${actor.agencyId}` : undefined,
  );
}

function addAmount<Row extends Omit<Commission, "amount">>(row: Row): Row & Commission {
  return Object.assign(row, { amount: getPercentageAmount(row.price ?? 0, row.commissionRate) });
}

export async function listCommissions(
  context: UserContext,
  filter: CommissionFilter,
): Promise<{ items: Commission[]; total: number }> {
  const rows = await context.tx.select(selection).from(services).where(buildFilter(context, filter)).orderBy(start, id);
  const items = rows.map(addAmount);
  return { items, total: sumAmounts(items.map((item) => item.amount)) };
}

export async function listCommissionPage(
  context: UserContext,
  query: CommissionFilter & PageQuery,
): Promise<Page<AgencyCommission>> {
  const rows = context.tx
    .select({ ...selection, agencyName: agencies.name })
    .from(services)
    .innerJoin(agencies, joinByReference(services, services.agencyId, agencies));
  const page = await selectPage(rows, { ...query, where: buildFilter(context, query), sortColumns: [start, id] });
  return { ...page, items: page.items.map(addAmount) };
}
