import { isCorrection } from "@traslia/shared/domain/invoices/invoice-status";
import { isSimplifiedType } from "@traslia/shared/domain/invoices/invoice-types";
import type { Content } from "pdfmake/interfaces";
import type { CompanyRow } from "../db/schema/companies";
import type { InvoiceRow } from "../db/schema/invoices";
import { buildClientBlock } from "./client-block";
import { getDocumentFormat } from "./document-format";
import { buildLineTable, buildTotalsTable } from "./invoice-tables";
import { INVOICE_TEXTS } from "./invoice-texts";
import { renderPdf } from "./render-pdf";

/** pdfmake rounds a module down to 2 pt, which gives every tax URL a symbol of 30 to 40 mm. */
const MAX_QR_SIZE = 113;

type InvoicePdfSource = { invoice: InvoiceRow; company: CompanyRow; logo: Uint8Array | null; qrUrl: string | null };

function buildTaxQr(qrUrl: string): Content {
  return {
    alignment: "center",
    marginBottom: 12,
    stack: [
      "QR tributario:",
      { qr: qrUrl, eccLevel: "M", fit: MAX_QR_SIZE, margin: [0, 8] },
      "Factura verificable en la sede electrónica de la AEAT",
    ],
  };
}

function buildDates(invoice: InvoiceRow): Content {
  const texts = INVOICE_TEXTS[invoice.language];
  const { formatDate } = getDocumentFormat(invoice.language);
  const fields = (["issueDate", "operationDate", "dueDate"] as const).filter(
    (field) =>
      field === "issueDate" || (invoice[field] !== invoice.issueDate && !(field === "dueDate" && invoice.total < 0)),
  );
  const body = fields.map((field) => [
    { text: texts[field], style: "label" },
    { text: formatDate(invoice[field]), style: "amount" },
  ]);
  return { layout: "noBorders", table: { widths: ["*", "auto"], body } };
}

function buildOriginalNotice(invoice: InvoiceRow): Content {
  const { original, reason, type, language } = invoice;
  if (!original) return [];
  const texts = INVOICE_TEXTS[language];
  const replacementText = isCorrection(invoice) ? texts.withdraws : texts.replaces;
  const reference = `${original.fullNumber} (${getDocumentFormat(language).formatDate(original.issueDate)})`;
  return {
    marginBottom: 12,
    stack: [
      { text: `${type === "F3" ? replacementText : texts.rectifies} ${reference}`, bold: true },
      reason ? `${texts.reason}: ${reason}` : [],
    ],
  };
}

export async function renderInvoicePdf({ invoice, company, logo, qrUrl }: InvoicePdfSource): Promise<Buffer> {
  const { type, language, client, notes } = invoice;
  // With the client's tax id and address, the tax agency would count a simplified invoice as a full one.
  const printedClient = client && isSimplifiedType(type) ? { ...client, taxId: null, address: null } : client;
  const { bytes } = await renderPdf({
    ...{ company, logo, language },
    title: INVOICE_TEXTS[language].titles[type],
    reference: invoice.fullNumber,
    preamble: qrUrl ? buildTaxQr(qrUrl) : [],
    content: [
      {
        columns: [
          { width: 319, stack: [printedClient ? buildClientBlock(printedClient, language) : ""] },
          buildDates(invoice),
        ],
        columnGap: 26,
        marginBottom: 14,
      },
      buildOriginalNotice(invoice),
      buildLineTable(invoice),
      buildTotalsTable(invoice),
      notes ? { text: notes, marginTop: 16 } : [],
      company.invoiceFooter ? { text: company.invoiceFooter, style: "detail", marginTop: 16 } : [],
    ],
  });
  return bytes;
}
