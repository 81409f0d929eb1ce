import { randomUUID } from "node:crypto";
import { formatZonedInstant } from "@traslia/shared/domain/time/local-time";
import { formatRecordDate, type RecordHashFields } from "@traslia/shared/domain/verifactu/record-hash";
import { getRecordFlags, type RecordKind } from "@traslia/shared/domain/verifactu/record-status";
import type { InvoiceRow } from "../../db/schema/invoices";
import { buildRecordXml, type Recipient } from "../../gateways/aeat/build-record-xml";
import { updateInvoices } from "../../repositories/invoices";
import { insertRecord, listInvoiceRecords } from "../../repositories/verifactu-records";
import { computeRecordHash } from "../../security/invoice-hashes";
import type { ChainContext } from "../invoices/run-in-chain-transaction";
import { getVerifactuConfig } from "./get-verifactu-config";
import { submissionJob } from "./submission-queue";

/** Generates the next record of the company's chain and queues its submission. */
export async function appendRecord(
  context: ChainContext,
  invoice: InvoiceRow,
  kind: RecordKind,
  recipient: Recipient | null = invoice.client,
): Promise<void> {
  const { companyId, company, chain, now } = context;
  const { producer } = getVerifactuConfig(context);
  const previousRecord = chain.lastRecord;
  const identity = {
    invoiceId: invoice.id,
    sequenceNumber: (previousRecord?.sequenceNumber ?? 0) + 1,
    issuerTaxId: invoice.issuer.taxId,
    fullNumber: invoice.fullNumber,
    issueDate: formatRecordDate(invoice.issueDate),
    generatedAt: formatZonedInstant(now, company.timeZone),
  };
  const hashFields: RecordHashFields = {
    ...identity,
    ...(kind === "annulment"
      ? { invoiceType: null, taxTotal: null, total: null }
      : { invoiceType: invoice.type, taxTotal: invoice.vat.toFixed(2), total: invoice.total.toFixed(2) }),
    prevRecordHash: previousRecord?.recordHash ?? "",
  };
  const recordHash = computeRecordHash(hashFields);
  const record = { ...identity, ...hashFields, id: randomUUID(), companyId, kind, recordHash };
  const flags = getRecordFlags(kind, await listInvoiceRecords(context, invoice.id));
  const xml = buildRecordXml({ record, flags, invoice, recipient, previousRecord, producer });

  await insertRecord(context, { ...record, xml });
  await updateInvoices(context, [invoice.id], { recordStatus: "pending", needsRecordCorrection: false });
  await submissionJob.enqueueJobs(context, [{ data: null }]);
  chain.lastRecord = { ...identity, recordHash };
}
