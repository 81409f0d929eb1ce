import type { AuditEntry } from "@traslia/shared/contract/audit-entries";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { eq, getTableColumns } from "drizzle-orm";
import { insertRows } from "../db/bulk-write";
import { auditEntries } from "../db/schema/audit-entries";
import { users } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

type NewAuditEntry = Pick<
  typeof auditEntries.$inferInsert,
  "entity" | "entityId" | "subject" | "action" | "reason" | "occurredAt" | "changes"
>;

export function insertAuditEntries(
  { tx, companyId, actor, now }: TenantContext,
  entries: readonly NewAuditEntry[],
): Promise<void> {
  return insertRows(
    tx,
    auditEntries,
    entries.map((entry) => ({ ...entry, companyId, userId: actor?.id, at: now })),
  );
}

export function listEntityHistory(
  context: TenantContext,
  entityId: string,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const entries = context.tx
    .select({ ...getTableColumns(auditEntries), userName: users.name })
    .from(auditEntries)
    .leftJoin(users, joinByReference(auditEntries, auditEntries.userId, users));
  return selectPage(entries, {
    ...query,
    where: whereInCompany(context, auditEntries, eq(auditEntries.entityId, entityId)),
    sortColumns: [auditEntries.sequenceNumber],
    isDescending: true,
  });
}
