import { randomUUID } from "node:crypto";
import type { Invoice, InvoiceContent, InvoiceLine, Rectification } from "@traslia/shared/contract/invoices";
import {
  buildPartialRectification,
  buildTotalRectification,
  getRectifyingType,
} from "@traslia/shared/domain/invoices/rectification";
import type { TenantContext } from "../../db/tenant-context";
import { refreshBalances } from "../../repositories/invoice-payments";
import { lockInvoicedServices } from "../../repositories/invoice-services";
import { updateInvoices } from "../../repositories/invoices";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { applyServiceChanges } from "../services/apply-service-changes";
import type { ServiceChange } from "../services/service-change";
import { appendInvoice } from "./append-invoice";
import { draftSuccessor } from "./draft-successor";
import { getInvoiceDetail } from "./get-invoice-detail";
import { deactivateInvoice } from "./link-services";
import type { ChainContext } from "./run-in-chain-transaction";

export function draftRectification(
  context: TenantContext,
  original: Invoice,
  { reason, cause, corrections }: Rectification,
): InvoiceContent {
  const lines = original.correctedLines ?? original.lines;
  return draftSuccessor(context, original, {
    ...(corrections ? buildPartialRectification(lines, corrections) : buildTotalRectification(lines)),
    type: getRectifyingType(original.type, cause, !corrections && !original.correctedLines),
    reason,
    notes: null,
  });
}

async function updateServicePrices(
  context: TenantContext,
  invoiceId: string,
  { lines, reason }: InvoiceContent,
): Promise<void> {
  // A service's last line is the corrected one.
  const linesByServiceId = new Map<unknown, InvoiceLine>(lines.map((line) => [line.serviceId, line]));
  const changes = (await lockInvoicedServices(context, invoiceId)).flatMap((service): ServiceChange[] => {
    const line = linesByServiceId.get(service.id);
    if (!line) return [];
    const price = service.state === "cancelled" ? { cancellationFee: line.unitPrice } : { price: line.unitPrice };
    return [{ service, changes: { ...price, vatRate: line.vatRate }, action: "rectify", reason }];
  });
  await applyServiceChanges(context, changes);
}

export async function rectifyInvoice(
  context: ChainContext,
  originalId: string,
  request: Rectification,
): Promise<Invoice> {
  const id = request.id ?? randomUUID();
  const original = await getInvoiceDetail(context, originalId);
  if (await isRepeatedRequest(context, request.id)) return getInvoiceDetail(context, id);

  const content = draftRectification(context, original, request);
  await appendInvoice(context, id, content);
  if (request.corrections) {
    await updateServicePrices(context, originalId, content);
    await refreshBalances(context, [originalId]);
  } else {
    // Withdrawing an F3 puts the simplified invoice that it replaced back in force.
    const restoredId = content.type === "F3" ? original.originalId : null;
    if (restoredId) await updateInvoices(context, [restoredId], { state: "issued" });
    await deactivateInvoice(context, originalId, { state: "rectified" }, restoredId);
  }
  return getInvoiceDetail(context, id);
}
