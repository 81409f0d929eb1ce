import type { Tenant } from "@traslia/shared/contract/auth";
import { DomainError } from "@traslia/shared/domain/errors";
import type { Dependencies } from "../../dependencies";
import { findCompanyByCode } from "../../repositories/cross-tenant";

export async function getTenant({ pool }: Dependencies, code: string): Promise<Tenant> {
  const company = await findCompanyByCode(pool, code);
  if (!company) throw new DomainError("UNKNOWN_COMPANY_CODE", `No company has code ${code}`);
  return { code: company.code, name: company.name, ssoEnabled: false };
}
