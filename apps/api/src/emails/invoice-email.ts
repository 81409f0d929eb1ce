import { getFormatter } from "@traslia/shared/domain/formatter";
import type { CompanyRow } from "../db/schema/companies";
import type { InvoiceRow } from "../db/schema/invoices";
import type { MailMessage } from "../gateways/mail";
import type { RenderedPdf } from "../pdf/lay-out-pdf";
import { INVOICE_TEXTS } from "../texts/invoice-texts";

export function buildInvoiceEmail(company: CompanyRow, invoice: InvoiceRow, pdf: RenderedPdf): Omit<MailMessage, "to"> {
  const { titles, greeting, attachment, closing } = INVOICE_TEXTS[invoice.language];
  const title = `${titles[invoice.type]} ${invoice.fullNumber}`;
  const total = getFormatter(invoice.language)(company.timeZone).formatAmount(invoice.total);
  return {
    replyTo: company.email ?? undefined,
    subject: `${title} · ${company.name}`,
    text: `${greeting}\n\n${attachment}\n${title} · ${total}\n\n${closing}\n${company.name}`,
    attachments: [{ filename: pdf.fileName, content: pdf.bytes, contentType: pdf.contentType }],
  };
}
