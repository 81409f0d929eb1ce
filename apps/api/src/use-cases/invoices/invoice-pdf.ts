import type { InvoiceRow } from "../../db/schema/invoices";
import type { TenantContext } from "../../db/tenant-context";
import { renderInvoicePdf } from "../../pdf/invoice-pdf";
import type { RenderedPdf } from "../../pdf/lay-out-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import { getInvoicePdfBytes, insertInvoicePdf } from "../../repositories/invoice-pdfs";
import { getInvoice } from "../../repositories/invoices";

export async function storeInvoicePdf(
  context: TenantContext,
  invoice: InvoiceRow,
  qrUrl: string | null,
): Promise<void> {
  const branding = await getCompanyBranding(context);
  await insertInvoicePdf(context, invoice.id, await renderInvoicePdf({ ...branding, invoice, qrUrl }));
}

export async function getInvoicePdf(context: TenantContext, id: string): Promise<RenderedPdf> {
  const { fullNumber } = await getInvoice(context, id);
  const bytes = await getInvoicePdfBytes(context, id);
  return { bytes, fileName: `${fullNumber.replaceAll("/", "-")}.pdf`, contentType: "application/pdf" };
}
