import { randomUUID } from "node:crypto";
import type { Invoice, InvoiceContent, NewInvoice } from "@traslia/shared/contract/invoices";
import type { TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getServices, lockServices } from "../../repositories/services";
import { appendInvoice } from "./append-invoice";
import { draftInvoice } from "./draft-invoice";
import { getInvoiceDetail } from "./get-invoice-detail";
import { linkServices } from "./link-services";
import type { ChainContext } from "./run-in-chain-transaction";

export async function previewInvoice(context: TenantContext, request: NewInvoice): Promise<InvoiceContent> {
  return draftInvoice(context, request, await getServices(context, request.serviceIds ?? []));
}

export async function issueInvoice(context: ChainContext, request: NewInvoice): Promise<Invoice> {
  const id = request.id ?? randomUUID();
  if (!(await isRepeatedRequest(context, request.id))) {
    const services = await lockServices(context, request.serviceIds ?? []);
    await appendInvoice(context, id, await draftInvoice(context, request, services));
    await linkServices(context, services, id);
  }
  return getInvoiceDetail(context, id);
}
