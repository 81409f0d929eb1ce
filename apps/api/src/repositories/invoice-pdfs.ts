import { eq } from "drizzle-orm";
import { invoicePdfs } from "../db/schema/invoices";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

export async function insertInvoicePdf({ tx, companyId }: TenantContext, id: string, bytes: Buffer): Promise<void> {
  await tx.insert(invoicePdfs).values({ companyId, id, bytes });
}

export async function getInvoicePdfBytes(context: TenantContext, id: string): Promise<Buffer> {
  const [pdf] = await context.tx
    .select()
    .from(invoicePdfs)
    .where(whereInCompany(context, invoicePdfs, eq(invoicePdfs.id, id)));
  return pdf!.bytes;
}
