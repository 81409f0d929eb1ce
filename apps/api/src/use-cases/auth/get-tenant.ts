import type { Tenant } from "@traslia/shared/contract/auth";
import { DomainError } from "@traslia/shared/domain/errors";
import type { CompanyRow } from "../../db/schema/companies";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { findCompanyByCode } from "../../repositories/cross-tenant";
import { hasSsoConnection } from "../../repositories/sso-connections";

export async function getCompanyByCode({ pool }: Dependencies, code: string): Promise<CompanyRow> {
  const company = await findCompanyByCode(pool, code);
  if (!company) throw new DomainError("UNKNOWN_COMPANY_CODE", `No company has code ${code}`);
  return company;
}

export async function getTenant(dependencies: Dependencies, code: string): Promise<Tenant> {
  const { id: companyId, name } = await getCompanyByCode(dependencies, code);
  return { code, name, ssoEnabled: await runInTenantTransaction(dependencies, { companyId }, hasSsoConnection) };
}
