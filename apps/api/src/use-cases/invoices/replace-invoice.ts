import { randomUUID } from "node:crypto";
import type { Invoice, InvoiceContent } from "@traslia/shared/contract/invoices";
import { DomainError } from "@traslia/shared/domain/errors";
import { isReplaceable } from "@traslia/shared/domain/invoices/invoice-status";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { appendInvoice } from "./append-invoice";
import { draftSuccessor } from "./draft-successor";
import { getInvoiceDetail } from "./get-invoice-detail";
import { deactivateInvoice } from "./link-services";
import type { ChainContext } from "./run-in-chain-transaction";

export async function draftReplacement(
  context: TenantContext,
  originalId: string,
  clientId: string,
): Promise<InvoiceContent> {
  const original = await getInvoiceDetail(context, originalId);
  const client = await clientRepository.get(context, clientId);
  if (!isReplaceable(original)) {
    throw new DomainError(
      "INVALID_TRANSITION",
      `Invoice ${originalId} is not an unrectified simplified invoice in force`,
    );
  }
  return draftSuccessor(context, original, { type: "F3", clientId, client });
}

export async function replaceInvoice(
  context: ChainContext,
  originalId: string,
  request: { id?: string; clientId: string },
): Promise<Invoice> {
  const id = request.id ?? randomUUID();
  if (!(await isRepeatedRequest(context, request.id))) {
    await appendInvoice(context, id, await draftReplacement(context, originalId, request.clientId));
    await deactivateInvoice(context, originalId, { state: "replaced" }, id);
  }
  return getInvoiceDetail(context, id);
}
