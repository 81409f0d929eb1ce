import type { Invoice } from "@traslia/shared/contract/invoices";
import { getFormatter } from "@traslia/shared/domain/formatter";
import type { InvoiceRow } from "../../db/schema/invoices";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { renderInvoicePdf } from "../../pdf/invoice-pdf";
import { INVOICE_TEXTS } from "../../pdf/invoice-texts";
import type { RenderedPdf } from "../../pdf/lay-out-pdf";
import { getCompanyLogo } from "../../repositories/company-logo";
import { getInvoicePdfBytes, insertInvoicePdf } from "../../repositories/invoice-pdfs";
import { getInvoice, updateInvoices } from "../../repositories/invoices";
import { hasProcessedRequest, isRepeatedRequest } from "../../repositories/processed-requests";
import { getInvoiceDetail } from "./get-invoice-detail";

export async function storeInvoicePdf(
  context: TenantContext,
  invoice: InvoiceRow,
  qrUrl: string | null,
): Promise<void> {
  const logo = await getCompanyLogo(context);
  await insertInvoicePdf(
    context,
    invoice.id,
    await renderInvoicePdf({ invoice, company: context.company, logo, qrUrl }),
  );
}

export async function getInvoicePdf(context: TenantContext, id: string): Promise<RenderedPdf> {
  const { fullNumber } = await getInvoice(context, id);
  const bytes = await getInvoicePdfBytes(context, id);
  return { bytes, fileName: `${fullNumber.replaceAll("/", "-")}.pdf`, contentType: "application/pdf" };
}

/** `emailedAt` is set, and a repeat becomes harmless, only once the mail server has taken the message. */
export async function sendInvoice(
  { dependencies, runInTransaction }: TenantSession,
  id: string,
  request: { id?: string; email: string },
): Promise<Invoice> {
  const { invoice, pdf, company, isSent } = await runInTransaction(async (context) => ({
    invoice: await getInvoice(context, id),
    pdf: await getInvoicePdf(context, id),
    company: context.company,
    isSent: await hasProcessedRequest(context, request.id),
  }));

  if (!isSent) {
    const { titles, greeting, attachment, closing } = INVOICE_TEXTS[invoice.language];
    const title = `${titles[invoice.type]} ${invoice.fullNumber}`;
    const total = getFormatter(invoice.language)(company.timeZone).formatAmount(invoice.total);
    await dependencies.mail.sendMail({
      to: request.email,
      replyTo: company.email ?? undefined,
      subject: `${title} · ${company.name}`,
      text: `${greeting}\n\n${attachment}\n${title} · ${total}\n\n${closing}\n${company.name}`,
      attachments: [{ filename: pdf.fileName, content: pdf.bytes, contentType: pdf.contentType }],
    });
  }
  return runInTransaction(async (context) => {
    if (!(await isRepeatedRequest(context, request.id)))
      await updateInvoices(context, [id], { emailedAt: context.now });
    return getInvoiceDetail(context, id);
  });
}
