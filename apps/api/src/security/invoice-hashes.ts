import { hash } from "node:crypto";
import { buildInvoiceHashInput, type InvoiceHashFields } from "@traslia/shared/domain/invoices/invoice-hash";
import { buildRecordHashInput, type RecordHashFields } from "@traslia/shared/domain/verifactu/record-hash";

export function computeInvoiceHash(fields: InvoiceHashFields): string {
  return hash("sha256", buildInvoiceHashInput(fields));
}

export function computeRecordHash(fields: RecordHashFields): string {
  return hash("sha256", buildRecordHashInput(fields)).toUpperCase();
}
