import { upsertRows } from "../db/bulk-write";
import { certificates, type CertificateRow } from "../db/schema/certificates";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

export async function findCertificate(context: TenantContext): Promise<CertificateRow | null> {
  const [certificate] = await context.tx.select().from(certificates).where(whereInCompany(context, certificates));
  return certificate ?? null;
}

export function saveCertificate({ tx }: TenantContext, certificate: CertificateRow): Promise<void> {
  return upsertRows(tx, certificates, [certificate]);
}

export async function deleteCertificate(context: TenantContext): Promise<void> {
  await context.tx.delete(certificates).where(whereInCompany(context, certificates));
}
