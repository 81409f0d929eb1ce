import { createNotFoundError } from "@traslia/shared/domain/errors";
import { eq, isNull, sql, type SQL } from "drizzle-orm";
import { insertRows } from "../db/bulk-write";
import { invoicePayments, type InvoicePaymentRow } from "../db/schema/invoice-payments";
import { invoices } from "../db/schema/invoices";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId, whereInCompany } from "./core/tenant-filter";

type NewPaymentRow = Omit<InvoicePaymentRow, "id" | "companyId">;

/** Matches the payments that the office recorded, as opposed to those derived from a service. */
function whereManualPayment(context: TenantContext, invoiceId: string, condition?: SQL): SQL | undefined {
  const isOfInvoice = eq(invoicePayments.invoiceId, invoiceId);
  return whereInCompany(context, invoicePayments, isOfInvoice, isNull(invoicePayments.serviceId), condition);
}

export function listPayments(context: TenantContext, invoiceId: string): Promise<InvoicePaymentRow[]> {
  const where = whereInCompany(context, invoicePayments, eq(invoicePayments.invoiceId, invoiceId));
  return context.tx.select().from(invoicePayments).where(where).orderBy(invoicePayments.date, invoicePayments.id);
}

export function insertPayments({ tx, companyId }: TenantContext, payments: readonly NewPaymentRow[]): Promise<void> {
  const rows = payments.map((payment) => ({ ...payment, companyId }));
  return insertRows(tx, invoicePayments, rows);
}

export async function deleteManualPayment(context: TenantContext, invoiceId: string, id: string): Promise<void> {
  const where = whereManualPayment(context, invoiceId, eq(invoicePayments.id, id));
  const { rowCount } = await context.tx.delete(invoicePayments).where(where);
  if (rowCount === 0) throw createNotFoundError("invoice_payments", id);
}

export async function moveManualPayments(context: TenantContext, sourceId: string, targetId: string): Promise<void> {
  await context.tx.update(invoicePayments).set({ invoiceId: targetId }).where(whereManualPayment(context, sourceId));
}

export async function deleteServicePayments(context: TenantContext, serviceIds: readonly string[]): Promise<void> {
  const where = whereInCompany(context, invoicePayments, isAnyId(invoicePayments.serviceId, serviceIds));
  await context.tx.delete(invoicePayments).where(where);
}

export async function lockInvoices(context: TenantContext, ids: readonly string[]): Promise<void> {
  const where = whereInCompany(context, invoices, isAnyId(invoices.id, ids));
  await context.tx.select({ id: invoices.id }).from(invoices).where(where).orderBy(invoices.id).for("no key update");
}

/** Recomputes `outstandingAmount`. Locking first gives the update a snapshot with every concurrent payment. */
export async function refreshBalances(context: TenantContext, ids: readonly string[]): Promise<void> {
  await lockInvoices(context, ids);
  const outstandingAmount = sql`
    case when invoices.state = 'issued' then invoices.total + coalesce((
      select sum(successor.total) from invoices successor
      where successor.company_id = invoices.company_id and successor.original_id = invoices.id and successor.type <> 'F3'
    ), 0) else 0 end - coalesce((
      select sum(payment.amount) from invoice_payments payment
      where payment.company_id = invoices.company_id and payment.invoice_id = invoices.id
    ), 0)`;
  const where = whereInCompany(context, invoices, isAnyId(invoices.id, ids));
  await context.tx.update(invoices).set({ outstandingAmount }).where(where);
}
