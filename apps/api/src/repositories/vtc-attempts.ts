import type { VtcAttempt } from "@traslia/shared/contract/vtc";
import { desc, eq, getTableColumns } from "drizzle-orm";
import { users } from "../db/schema/users";
import { vtcAttempts, type VtcAttemptRow } from "../db/schema/vtc-attempts";
import type { TenantContext } from "../db/tenant-context";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

const MAX_LISTED_ATTEMPT_COUNT = 100;

export async function insertVtcAttempt(
  { tx, companyId, now }: TenantContext,
  attempt: Omit<typeof vtcAttempts.$inferInsert, "companyId" | "at">,
): Promise<void> {
  await tx.insert(vtcAttempts).values({ ...attempt, companyId, at: now });
}

export async function updateVtcAttempt(
  context: TenantContext,
  id: string,
  changes: Partial<VtcAttemptRow>,
): Promise<void> {
  await context.tx
    .update(vtcAttempts)
    .set(changes)
    .where(whereInCompany(context, vtcAttempts, eq(vtcAttempts.id, id)));
}

export function listVtcAttempts(context: TenantContext, serviceId: string): Promise<VtcAttempt[]> {
  return context.tx
    .select({ ...getTableColumns(vtcAttempts), userName: users.name })
    .from(vtcAttempts)
    .leftJoin(users, joinByReference(vtcAttempts, vtcAttempts.userId, users))
    .where(whereInCompany(context, vtcAttempts, eq(vtcAttempts.serviceId, serviceId)))
    .orderBy(desc(vtcAttempts.at))
    .limit(MAX_LISTED_ATTEMPT_COUNT);
}
