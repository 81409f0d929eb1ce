import type { Invoice } from "@traslia/shared/contract/invoices";
import { DomainError } from "@traslia/shared/domain/errors";
import { isAnnullable } from "@traslia/shared/domain/invoices/invoice-status";
import type { Recipient } from "../../gateways/aeat/build-record-xml";
import { clientRepository } from "../../repositories/customers";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getInvoiceDetail } from "../invoices/get-invoice-detail";
import { deactivateInvoice } from "../invoices/link-services";
import type { ChainContext } from "../invoices/run-in-chain-transaction";
import { appendRecord } from "./append-record";

/** Appends a record in place of the invoice's latest one, with the client's current name and tax id. */
export async function correctRecord(
  context: ChainContext,
  invoiceId: string,
  { id: requestId, isClientUnregistered }: { id?: string; isClientUnregistered?: boolean },
): Promise<Invoice> {
  const invoice = await getInvoiceDetail(context, invoiceId);
  if (await isRepeatedRequest(context, requestId)) return invoice;
  if (!invoice.needsRecordCorrection) {
    throw new DomainError("INVALID_TRANSITION", `The latest record of invoice ${invoiceId} needs no correction`);
  }

  const client = invoice.clientId ? await clientRepository.get(context, invoice.clientId) : null;
  const recipient: Recipient | null = client?.taxId ? client : invoice.client;
  if (isClientUnregistered && recipient?.taxIdType === "nif") recipient.taxIdType = "unregistered";
  await appendRecord(context, invoice, invoice.state === "annulled" ? "annulment" : "correction", recipient);
  return getInvoiceDetail(context, invoiceId);
}

export async function annulInvoice(
  context: ChainContext,
  invoiceId: string,
  { id: requestId, reason }: { id?: string; reason: string },
): Promise<Invoice> {
  const invoice = await getInvoiceDetail(context, invoiceId);
  if (await isRepeatedRequest(context, requestId)) return invoice;
  if (!isAnnullable(invoice)) {
    throw new DomainError(
      "INVALID_TRANSITION",
      `Invoice ${invoiceId} has no VERI*FACTU record, is not in force or has related invoices`,
    );
  }

  await deactivateInvoice(context, invoiceId, { state: "annulled", annulmentReason: reason });
  await appendRecord(context, invoice, "annulment");
  return getInvoiceDetail(context, invoiceId);
}
