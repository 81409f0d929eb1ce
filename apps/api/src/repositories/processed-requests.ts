import { eq } from "drizzle-orm";
import { processedRequests } from "../db/schema/processed-requests";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

/**
 * Records `requestId` and reports whether a committed transaction recorded it before.
 * A concurrent duplicate waits here until the first transaction ends.
 */
export async function isRepeatedRequest(
  { tx, companyId, now }: TenantContext,
  requestId: string | undefined,
): Promise<boolean> {
  if (!requestId) return false;
  const result = await tx
    .insert(processedRequests)
    .values({ companyId, id: requestId, receivedAt: now })
    .onConflictDoNothing();
  return result.rowCount === 0;
}

/** Like `isRepeatedRequest`, without recording `requestId`. */
export async function hasProcessedRequest(context: TenantContext, requestId: string | undefined): Promise<boolean> {
  if (!requestId) return false;
  const where = whereInCompany(context, processedRequests, eq(processedRequests.id, requestId));
  return (await context.tx.$count(processedRequests, where)) > 0;
}
