import type { Commission, CommissionFilter } from "@traslia/shared/contract/commissions";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { groupBy } from "@traslia/shared/domain/collections";
import { getPercentageAmount, multiplyAmount, sumAmounts } from "@traslia/shared/domain/money/amounts";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import { agencies } from "../db/schema/customers";
import { services } from "../db/schema/services";
import type { UserContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { joinByReference } from "./core/tenant-filter";
import { buildServiceFilter } from "./service-filter";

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

function addAmounts<Row extends Omit<Commission, "amount">>(
  rows: Row[],
): { items: (Row & Commission)[]; total: number } {
  const items = rows.map((row) => Object.assign(row, { amount: 0 }));
  const subtotals: number[] = [];
  for (const [rate, rateItems] of groupBy(items, (item) => item.commissionRate)) {
    for (const [netPrice, group] of groupBy(rateItems, (item) => item.price ?? 0)) {
      const amount = getPercentageAmount(netPrice, rate);
      for (const item of group) item.amount = amount;
      subtotals.push(multiplyAmount(amount, group.length));
    }
  }
  return { items, total: sumAmounts(subtotals) };
}

export async function listCommissions(
  context: UserContext,
  filter: CommissionFilter,
): Promise<{ items: Commission[]; total: number }> {
  const rows = await context.tx.select(selection).from(services).where(buildFilter(context, filter)).orderBy(start, id);
  return addAmounts(rows);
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
  return { ...page, items: addAmounts(page.items).items };
}
