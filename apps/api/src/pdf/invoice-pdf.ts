import { getCountryName, SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import { getFormatter, type Formatter } from "@traslia/shared/domain/formatter";
import { isCorrection } from "@traslia/shared/domain/invoices/invoice-status";
import { isSimplifiedType } from "@traslia/shared/domain/invoices/invoice-types";
import type { Content } from "pdfmake/interfaces";
import type { InvoiceRow } from "../db/schema/invoices";
import type { CompanyBranding } from "../repositories/company-branding";
import { INVOICE_TEXTS } from "../texts/invoice-texts";
import { buildInvoiceTotals, buildLineTable } from "./invoice-tables";
import { buildLabelledValue } from "./pdf-blocks";
import { renderPdf } from "./render-pdf";

/** pdfmake rounds a module down to 2 pt, which gives every tax URL a symbol of 30 to 40 mm. */
const MAX_QR_SIZE = 113;

type InvoicePdfSource = CompanyBranding & { invoice: InvoiceRow; qrUrl: string | null };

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

function buildClientBlock({ client, type, language }: InvoiceRow): Content {
  if (!client) return "";
  const texts = INVOICE_TEXTS[language];
  const { name, taxId, taxIdType, address, countryCode } = client;
  const country = countryCode !== SPAIN_COUNTRY_CODE && getCountryName(countryCode, language);
  // With the client's tax id and address, the tax agency would count a simplified invoice as a full one.
  const details = isSimplifiedType(type) ? [] : [`${texts.taxIdTypes[taxIdType]} ${taxId}`, address, country];
  return buildLabelledValue(texts.client, name, ...details);
}

function buildDates(invoice: InvoiceRow, { formatDate }: Formatter): Content {
  const texts = INVOICE_TEXTS[invoice.language];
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

function buildOriginalNotice(invoice: InvoiceRow, { formatDate }: Formatter): Content {
  const { original, reason, type, language } = invoice;
  if (!original) return [];
  const texts = INVOICE_TEXTS[language];
  const replacementText = isCorrection(invoice) ? texts.withdraws : texts.replaces;
  const reference = `${original.fullNumber} (${formatDate(original.issueDate)})`;
  return {
    marginBottom: 12,
    stack: [
      { text: `${type === "F3" ? replacementText : texts.rectifies} ${reference}`, bold: true },
      reason ? `${texts.reason}: ${reason}` : [],
    ],
  };
}

export async function renderInvoicePdf({ invoice, company, logo, qrUrl }: InvoicePdfSource): Promise<Buffer> {
  const { type, language, notes } = invoice;
  const formatter = getFormatter(language)(company.timeZone);
  const { bytes } = await renderPdf({
    ...{ company, logo, language },
    title: INVOICE_TEXTS[language].titles[type],
    reference: invoice.fullNumber,
    preamble: qrUrl ? buildTaxQr(qrUrl) : [],
    content: [
      {
        columns: [{ width: 319, stack: [buildClientBlock(invoice)] }, buildDates(invoice, formatter)],
        columnGap: 26,
        marginBottom: 14,
      },
      buildOriginalNotice(invoice, formatter),
      buildLineTable(invoice, formatter),
      buildInvoiceTotals(invoice, formatter),
      notes ? { text: notes, marginTop: 16 } : [],
      company.invoiceFooter ? { text: company.invoiceFooter, style: "detail", marginTop: 16 } : [],
    ],
  });
  return bytes;
}
