import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { InvoiceFigures, InvoiceFilter } from "@traslia/shared/contract/invoice-endpoints";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { and, desc, eq, getTableColumns, gte, lt, lte, ne, or, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { getColumnDefaults } from "../db/column-defaults";
import { invoices, type InvoiceRow } from "../db/schema/invoices";
import { getToday, type TenantContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { isAnyId, whereInCompany } from "./core/tenant-filter";

export type StoredInvoice = InvoiceRow & { pdfUrl: string };
export type ListedInvoice = Omit<StoredInvoice, "lines">;

export const INVOICE_DEFAULTS = getColumnDefaults(invoices);

const selection = {
  ...getTableColumns(invoices),
  pdfUrl: sql<string>`${API_BASE_PATH} || '/invoices/' || ${invoices.id} || '/pdf'`,
};
const { lines: _lines, ...listSelection } = selection;

function buildFilter(context: TenantContext, { from, to, clientId, status, search }: InvoiceFilter): SQL | undefined {
  const { actor } = context;
  const isUnpaid = sql`${invoices.outstandingAmount} > 0`;
  const conditionsByStatus = {
    unpaid: isUnpaid,
    overdue: and(isUnpaid, lt(invoices.dueDate, getToday(context))),
    needs_correction: sql`${invoices.needsRecordCorrection}`,
  };
  return whereInCompany(
    context,
    invoices,
    actor?.role === "partner" ? sql`${invoices.agencyId} = ${actor.agencyId}` : undefined,
    from ? gte(invoices.issueDate, from) : undefined,
    to ? lte(invoices.issueDate, to) : undefined,
    clientId ? eq(invoices.clientId, clientId) : undefined,
    status && conditionsByStatus[status],
    search ? sql`strpos(${invoices.searchText}, ${normalizeSearchText(search)}) > 0` : undefined,
  );
}

export function listInvoices(
  context: TenantContext,
  query: InvoiceFilter & PageQuery & { isDescending?: boolean },
): Promise<Page<ListedInvoice>> {
  return selectPage(context.tx.select(listSelection).from(invoices), {
    ...query,
    where: buildFilter(context, query),
    sortColumns: [invoices.issueDate, invoices.sequenceNumber],
    isDescending: query.isDescending ?? true,
  });
}

export async function getInvoice(context: TenantContext, id: string): Promise<StoredInvoice> {
  const where = and(buildFilter(context, {}), eq(invoices.id, id));
  const [invoice] = await context.tx.select(selection).from(invoices).where(where);
  if (!invoice) throw createNotFoundError("invoices", id);
  return invoice;
}

/** The invoices that rectify or replace `originalId`, in order of issue. */
export function listSuccessors(context: TenantContext, originalId: string): Promise<InvoiceRow[]> {
  const where = whereInCompany(context, invoices, eq(invoices.originalId, originalId));
  return context.tx.select().from(invoices).where(where).orderBy(invoices.sequenceNumber);
}

export async function findLastInSeries(
  context: TenantContext,
  series: string,
): Promise<Pick<InvoiceRow, "number" | "type"> | undefined> {
  const [invoice] = await context.tx
    .select({ number: invoices.number, type: invoices.type })
    .from(invoices)
    .where(whereInCompany(context, invoices, eq(invoices.series, series)))
    .orderBy(desc(invoices.number))
    .limit(1);
  return invoice;
}

function sumColumn(column: PgColumn, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);
}

export async function getInvoiceFigures(context: TenantContext, period: InvoiceFilter): Promise<InvoiceFigures> {
  const [revenue] = await context.tx
    .select({ total: sumColumn(invoices.total), vat: sumColumn(invoices.vat) })
    .from(invoices)
    .where(and(buildFilter(context, period), ne(invoices.type, "F3"), ne(invoices.state, "annulled")));
  const [receivables] = await context.tx
    .select({
      outstandingAmount: sumColumn(invoices.outstandingAmount),
      overdueAmount: sumColumn(invoices.outstandingAmount, buildFilter(context, { status: "overdue" })),
    })
    .from(invoices)
    .where(buildFilter(context, { status: "unpaid" }));
  return { ...revenue!, ...receivables! };
}

export async function insertInvoice({ tx }: TenantContext, invoice: InvoiceRow): Promise<void> {
  await tx.insert(invoices).values(invoice);
}

export async function updateInvoices(
  context: TenantContext,
  ids: readonly string[],
  changes: Partial<
    Pick<InvoiceRow, "state" | "annulmentReason" | "recordStatus" | "needsRecordCorrection" | "emailedAt">
  >,
): Promise<void> {
  await context.tx
    .update(invoices)
    .set(changes)
    .where(whereInCompany(context, invoices, isAnyId(invoices.id, ids)));
}

/** Hides from partners the invoices, those that rectify them and those that they replace. */
export async function clearInvoiceAgency(context: TenantContext, ids: readonly string[]): Promise<void> {
  const { id, originalId } = invoices;
  const replacedIds = context.tx
    .select({ originalId })
    .from(invoices)
    .where(whereInCompany(context, invoices, isAnyId(id, ids)));
  const isRelated = or(isAnyId(id, ids), isAnyId(originalId, ids), sql`${id} = any(array${replacedIds})`);
  await context.tx
    .update(invoices)
    .set({ agencyId: null })
    .where(whereInCompany(context, invoices, isRelated));
}
