import { invoiceContentSchema, type Invoice, type InvoiceContent } from "@traslia/shared/contract/invoices";
import { assertIssuable } from "@traslia/shared/domain/invoices/check-invoice";
import { assertActiveInvoice } from "@traslia/shared/domain/invoices/invoice-status";
import { getToday, type TenantContext } from "../../db/tenant-context";

/** The content of an invoice, issued today, that refers to `original` and differs from it by `changes`. */
export function draftSuccessor(
  context: TenantContext,
  original: Invoice,
  changes: Partial<InvoiceContent>,
): InvoiceContent {
  assertActiveInvoice(original);
  const issueDate = getToday(context);
  const dueDate = original.dueDate > issueDate ? original.dueDate : issueDate;
  // Parsing drops the original's number, hashes and state.
  const content = invoiceContentSchema.parse({ ...original, issueDate, dueDate, original, ...changes });
  assertIssuable(content, context.company);
  return content;
}
