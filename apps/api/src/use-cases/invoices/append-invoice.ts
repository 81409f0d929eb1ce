import type { InvoiceContent } from "@traslia/shared/contract/invoices";
import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { isCorrection } from "@traslia/shared/domain/invoices/invoice-status";
import { formatFullNumber, getSeriesKind, SERIES_FIELDS } from "@traslia/shared/domain/invoices/invoice-types";
import { buildTaxQrUrl } from "@traslia/shared/domain/verifactu/tax-qr";
import type { InvoiceRow } from "../../db/schema/invoices";
import { publishEntityChange } from "../../realtime/publish-events";
import { findLastInSeries, insertInvoice, INVOICE_DEFAULTS } from "../../repositories/invoices";
import { computeInvoiceHash } from "../../security/invoice-hashes";
import { appendRecord } from "../verifactu/append-record";
import { getVerifactuConfig } from "../verifactu/get-verifactu-config";
import type { ChainContext } from "./run-in-chain-transaction";
import { storeInvoicePdf } from "./invoice-pdf";

async function numberInvoice(context: ChainContext, id: string, content: InvoiceContent): Promise<InvoiceRow> {
  const { company, companyId, chain } = context;
  const { name, taxId, address } = company;
  const fields = SERIES_FIELDS[getSeriesKind(content.type)];
  const series = company[fields.series];
  const lastInSeries = await findLastInSeries(context, series);
  const number = lastInSeries ? lastInSeries.number + 1 : company[fields.startNumber];
  const fullNumber = formatFullNumber(series, number);
  const prevHash = chain.lastInvoice?.hash ?? "";
  return {
    ...INVOICE_DEFAULTS,
    ...content,
    ...{ id, companyId, series, number, fullNumber, prevHash },
    issuer: { name, taxId, address },
    originalId: content.original?.id ?? null,
    sequenceNumber: (chain.lastInvoice?.sequenceNumber ?? 0) + 1,
    prevFullNumber: chain.lastInvoice?.fullNumber ?? null,
    hash: computeInvoiceHash({ ...content, taxId, fullNumber, prevHash }),
    searchText: normalizeSearchText([fullNumber, content.client?.name, content.client?.taxId].join(" ")),
    outstandingAmount: isCorrection(content) ? 0 : content.total,
  };
}

/** The one path by which invoices are written: number, hash, PDF and VERI*FACTU record commit together or not at all. */
export async function appendInvoice(context: ChainContext, id: string, content: InvoiceContent): Promise<void> {
  const invoice = await numberInvoice(context, id, content);
  const isVerifactu = context.company.invoicingRegime === "verifactu";

  await insertInvoice(context, invoice);
  if (isVerifactu) await appendRecord(context, invoice, "registration");
  await storeInvoicePdf(
    context,
    invoice,
    isVerifactu ? buildTaxQrUrl(invoice, getVerifactuConfig(context).aeatUrl) : null,
  );

  const { sequenceNumber, fullNumber, hash } = invoice;
  context.chain.lastInvoice = { id, sequenceNumber, fullNumber, hash };
  publishEntityChange(context, { agencyId: invoice.agencyId }, "invoices");
}
