import type { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { hasCompany } from "../../repositories/cross-tenant";
import { getTokenCompanyId } from "../../security/opaque-tokens";

/** Runs `work` in the company that an opaque token names. Throws `invalidTokenError` if it names none. */
export async function runInTokenTransaction<Result>(
  dependencies: Dependencies,
  { token, invalidTokenError }: { token: string; invalidTokenError: DomainError },
  work: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const companyId = getTokenCompanyId(token);
  if (!companyId || !(await hasCompany(dependencies.pool, companyId))) throw invalidTokenError;
  return runInTenantTransaction(dependencies, { companyId }, work);
}
