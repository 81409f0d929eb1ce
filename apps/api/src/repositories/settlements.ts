import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { SettlementFilter } from "@traslia/shared/contract/settlement-endpoints";
import type {
  Settlement,
  SettlementDetail,
  SettlementItem,
  SettlementSummary,
} from "@traslia/shared/contract/settlements";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { count, eq, ne, sql, type SQL } from "drizzle-orm";
import { insertRows } from "../db/bulk-write";
import { settlementItems, settlements } from "../db/schema/settlements";
import type { TenantContext } from "../db/tenant-context";
import { acquireCompanyLock } from "./core/company-lock";
import { selectPage } from "./core/select-page";
import { whereInCompany } from "./core/tenant-filter";

type NewSettlement = Omit<typeof settlements.$inferInsert, "companyId"> & {
  id: string;
  items: (SettlementItem & { sourceId: string })[];
};

/** A driver reads only their own settlements, and a partner only their agency's. */
function whereReadable(context: TenantContext, ...conditions: (SQL | undefined)[]): SQL | undefined {
  const { actor } = context;
  const isOwn =
    actor && !hasPermission(actor.role, "billing:manage")
      ? sql`${settlements.partyId} = ${actor.role === "driver" ? actor.driverId : actor.agencyId}`
      : undefined;
  return whereInCompany(context, settlements, isOwn, ...conditions);
}

function whereListedItem(context: TenantContext, settlementId: string): SQL | undefined {
  return whereInCompany(
    context,
    settlementItems,
    eq(settlementItems.settlementId, settlementId),
    ne(settlementItems.amount, 0),
  );
}

/** Serialises the company's settlement writes until the transaction ends. Call it before reading. */
export async function lockSettlements(context: TenantContext): Promise<void> {
  await acquireCompanyLock(context, "settlements");
}

export function listSettlements(
  context: TenantContext,
  { partyType, partyId, state, ...page }: SettlementFilter & PageQuery,
): Promise<Page<Settlement>> {
  const where = whereReadable(
    context,
    partyType && eq(settlements.partyType, partyType),
    partyId ? eq(settlements.partyId, partyId) : undefined,
    state && eq(settlements.state, state),
  );
  return selectPage(context.tx.select().from(settlements), {
    ...page,
    where,
    sortColumns: [settlements.number],
    isDescending: true,
  });
}

export function listRequestSettlements(context: TenantContext, requestId: string): Promise<Settlement[]> {
  return context.tx
    .select()
    .from(settlements)
    .where(whereReadable(context, eq(settlements.requestId, requestId)))
    .orderBy(settlements.number);
}

export async function getSettlement(context: TenantContext, id: string): Promise<Settlement> {
  const [settlement] = await context.tx
    .select()
    .from(settlements)
    .where(whereReadable(context, eq(settlements.id, id)));
  if (!settlement) throw createNotFoundError("settlements", id);
  return settlement;
}

export async function getSettlementDetail(context: TenantContext, id: string): Promise<SettlementDetail> {
  const settlement = await getSettlement(context, id);
  const query = context.tx.select().from(settlementItems);
  return { ...settlement, items: await query.where(whereListedItem(context, id)).orderBy(settlementItems.position) };
}

export async function listSettlementItems(
  context: TenantContext,
  id: string,
  page: PageQuery,
): Promise<Page<SettlementItem>> {
  await getSettlement(context, id);
  const query = context.tx.select().from(settlementItems);
  return selectPage(query, { ...page, where: whereListedItem(context, id), sortColumns: [settlementItems.position] });
}

export async function getSettlementSummary(context: TenantContext): Promise<SettlementSummary> {
  const [summary] = await context.tx
    .select({
      unpaidCount: count(),
      payableTotal: sql`coalesce(sum(greatest(${settlements.total}, 0)), 0)`.mapWith(Number),
      receivableTotal: sql`coalesce(sum(greatest(-${settlements.total}, 0)), 0)`.mapWith(Number),
    })
    .from(settlements)
    .where(whereReadable(context, eq(settlements.state, "issued")));
  return summary!;
}

export async function insertSettlements(
  { tx, companyId }: TenantContext,
  rows: readonly NewSettlement[],
): Promise<void> {
  const settlementRows = rows.map(({ items, ...settlement }) => ({ ...settlement, companyId }));
  const itemRows = rows.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, companyId, settlementId: id, position })),
  );
  await insertRows(tx, settlements, settlementRows);
  await insertRows(tx, settlementItems, itemRows);
}

export async function updateSettlement(
  context: TenantContext,
  id: string,
  changes: Partial<Pick<Settlement, "state" | "paidDate" | "voidReason">>,
): Promise<void> {
  await context.tx
    .update(settlements)
    .set(changes)
    .where(whereReadable(context, eq(settlements.id, id)));
}
