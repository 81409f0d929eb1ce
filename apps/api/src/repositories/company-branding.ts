import type { CompanyRow } from "../db/schema/companies";
import type { TenantContext } from "../db/tenant-context";
import { getFileContent } from "./files";

/** The inputs of a PDF's letterhead. */
export type CompanyBranding = { company: CompanyRow; logo: Uint8Array | null };

export async function getCompanyBranding(context: TenantContext): Promise<CompanyBranding> {
  const { company } = context;
  return { company, logo: company.logoFileId ? (await getFileContent(context, company.logoFileId)).bytes : null };
}
