import type { Invoice } from "@traslia/shared/contract/invoices";
import { getEffectiveLines } from "@traslia/shared/domain/invoices/rectification";
import type { TenantContext } from "../../db/tenant-context";
import { listPayments } from "../../repositories/invoice-payments";
import { getInvoice, listSuccessors, type StoredInvoice } from "../../repositories/invoices";
import { listInvoiceRecords } from "../../repositories/verifactu-records";

export async function getInvoiceDetail(context: TenantContext, id: string): Promise<Invoice & StoredInvoice> {
  const invoice = await getInvoice(context, id);
  const successors = await listSuccessors(context, id);
  const corrections = successors.flatMap(({ lines }) => lines).filter((line) => line.correctedLineIndex !== undefined);
  return {
    ...invoice,
    successors,
    correctedLines: corrections.length > 0 ? getEffectiveLines(invoice.lines, corrections) : null,
    payments: await listPayments(context, id),
    records: await listInvoiceRecords(context, id),
  };
}
