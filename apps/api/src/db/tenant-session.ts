import type { Dependencies } from "../dependencies";
import type { TenantSession } from "./tenant-context";
import { runInTenantTransaction } from "./tenant-transaction";

/** A session without a user, for a job or a link. */
export function createTenantSession(dependencies: Dependencies, companyId: string): TenantSession {
  return {
    companyId,
    dependencies,
    runInTransaction: (work) => runInTenantTransaction(dependencies, { companyId }, work),
  };
}
