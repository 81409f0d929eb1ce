import type { Invoice, InvoiceSummary } from "../../contract/invoices";
import { DomainError } from "../errors";
import { getSeriesKind, type InvoiceState } from "./invoice-types";

export const INVOICE_PAYMENT_METHODS = ["transfer", "card", "cash", "prepaid", "other"] as const;

export type InvoiceStatus =
  Exclude<InvoiceState, "issued"> | "correction" | "paid" | "unpaid" | "overdue" | "refundDue";

type InvoiceKind = Pick<InvoiceSummary, "type" | "state" | "total">;

/** A rectifying invoice or a negative `F3`. Its amount counts in the balance of the invoice that it corrects. */
export function isCorrection({ type, total }: Pick<InvoiceKind, "type" | "total">): boolean {
  return getSeriesKind(type) === "rectifying" || total < 0;
}

/** Whether the invoice can still be rectified, replaced or annulled. */
export function isActiveInvoice(invoice: InvoiceKind): boolean {
  return invoice.state === "issued" && !isCorrection(invoice);
}

export function assertActiveInvoice(invoice: InvoiceKind & { id: string }): void {
  if (!isActiveInvoice(invoice)) {
    throw new DomainError(
      "INVALID_TRANSITION",
      `Invoice ${invoice.id} has type ${invoice.type} and state ${invoice.state}`,
    );
  }
}

export function isReplaceable(invoice: Invoice): boolean {
  return isActiveInvoice(invoice) && invoice.type === "F2" && !invoice.correctedLines;
}

export function isAnnullable(invoice: Invoice): boolean {
  return isActiveInvoice(invoice) && invoice.records.length > 0 && !invoice.original && invoice.successors.length === 0;
}

export function getInvoiceStatus(
  invoice: InvoiceKind & Pick<InvoiceSummary, "outstandingAmount" | "dueDate">,
  today: string,
): InvoiceStatus {
  if (invoice.state !== "issued") return invoice.state;
  if (isCorrection(invoice)) return "correction";
  if (invoice.outstandingAmount === 0) return "paid";
  if (invoice.outstandingAmount < 0) return "refundDue";
  return invoice.dueDate < today ? "overdue" : "unpaid";
}
