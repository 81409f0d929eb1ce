import type { Invoice } from "@traslia/shared/contract/invoices";
import type { TenantSession } from "../../db/tenant-context";
import { buildInvoiceEmail } from "../../emails/invoice-email";
import { getInvoice, updateInvoices } from "../../repositories/invoices";
import { hasProcessedRequest, isRepeatedRequest } from "../../repositories/processed-requests";
import { getInvoiceDetail } from "./get-invoice-detail";
import { getInvoicePdf } from "./invoice-pdf";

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

  if (!isSent) await dependencies.mail.sendMail({ to: request.email, ...buildInvoiceEmail(company, invoice, pdf) });
  return runInTransaction(async (context) => {
    if (!(await isRepeatedRequest(context, request.id)))
      await updateInvoices(context, [id], { emailedAt: context.now });
    return getInvoiceDetail(context, id);
  });
}
