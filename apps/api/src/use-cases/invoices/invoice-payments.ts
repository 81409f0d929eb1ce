import type { NewPayment } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import { createValidationError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import {
  deleteManualPayment,
  insertPayments,
  lockInvoices,
  refreshBalances,
} from "../../repositories/invoice-payments";
import { getInvoice } from "../../repositories/invoices";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getInvoiceDetail } from "./get-invoice-detail";

/** A payment or refund must move the balance towards zero, and not past it. */
function assertWithinBalance(amount: number, outstandingAmount: number): void {
  const limit = amount > 0 ? Math.max(outstandingAmount, 0) : Math.min(outstandingAmount, 0);
  if (Math.abs(amount) <= Math.abs(limit)) return;
  throw createValidationError({
    field: "amount",
    code: amount > 0 ? "TOO_BIG" : "TOO_SMALL",
    message: `Must be between 0 and outstandingAmount, ${outstandingAmount}`,
    params: { limit },
  });
}

export async function addPayment(
  context: TenantContext,
  invoiceId: string,
  { id: requestId, ...payment }: NewPayment,
): Promise<Invoice> {
  await lockInvoices(context, [invoiceId]);
  const { outstandingAmount } = await getInvoice(context, invoiceId);
  if (!(await isRepeatedRequest(context, requestId))) {
    assertWithinBalance(payment.amount, outstandingAmount);
    await insertPayments(context, [{ ...payment, invoiceId, serviceId: null }]);
    await refreshBalances(context, [invoiceId]);
  }
  return getInvoiceDetail(context, invoiceId);
}

export async function removePayment(context: TenantContext, invoiceId: string, paymentId: string): Promise<Invoice> {
  await lockInvoices(context, [invoiceId]);
  await deleteManualPayment(context, invoiceId, paymentId);
  await refreshBalances(context, [invoiceId]);
  return getInvoiceDetail(context, invoiceId);
}
