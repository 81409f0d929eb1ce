import { SERVICE_MONEY_FIELDS, type AuditLogEntry, type AuditLogQuery } from "@traslia/shared/contract/audit-log";
import type { Page } from "@traslia/shared/contract/core/page";
import { eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import { auditEntries } from "../db/schema/audit-entries";
import { services } from "../db/schema/services";
import { users } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { insertAuditEntries } from "./audit-entries";
import { selectPage } from "./core/select-page";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

const ENTITY_BY_EVENT = {
  renew_invitation: "users",
  issue_reset_link: "users",
  revoke_sessions: "users",
  export_company: "privacy",
  export_user: "privacy",
  erase_user: "privacy",
  export_passenger: "privacy",
  erase_passenger: "privacy",
} as const;

/** For an event that changes no audited row. `routines/audit-log.sql` records all others. */
export function recordAuditEvent(
  context: TenantContext,
  action: keyof typeof ENTITY_BY_EVENT,
  user?: { id: string; name: string },
): Promise<void> {
  const entityId = user?.id ?? context.companyId;
  return insertAuditEntries(context, [
    { entity: ENTITY_BY_EVENT[action], entityId, subject: user?.name, action, changes: {} },
  ]);
}

/** Attributes the later writes of a transaction that has no session. */
export async function setAuditUser({ tx }: TenantContext, userId: string): Promise<void> {
  await tx.execute(sql`select set_config('app.user_id', ${userId}, true)`);
}

function omitOperationalChanges(entry: AuditLogEntry): AuditLogEntry {
  if (entry.entity !== "services") return entry;
  const moneyChanges = Object.entries(entry.changes).filter(([field]) => SERVICE_MONEY_FIELDS.includes(field));
  return { ...entry, changes: Object.fromEntries(moneyChanges) };
}

export async function listAuditLog(
  context: TenantContext,
  { category, ...query }: AuditLogQuery,
): Promise<Page<AuditLogEntry>> {
  const subject = sql<string | null>`coalesce(${auditEntries.subject}, ${services.contractNumber})`;
  const entries = context.tx
    .select({ ...getTableColumns(auditEntries), userName: users.name, subject })
    .from(auditEntries)
    .leftJoin(users, joinByReference(auditEntries, auditEntries.userId, users))
    .leftJoin(services, joinByReference(auditEntries, auditEntries.entityId, services));
  const page = await selectPage(entries, {
    ...query,
    where: whereInCompany(
      context,
      auditEntries,
      category ? eq(auditEntries.category, category) : isNotNull(auditEntries.category),
    ),
    sortColumns: [auditEntries.sequenceNumber],
    isDescending: true,
  });
  return { ...page, items: (page.items as AuditLogEntry[]).map(omitOperationalChanges) };
}
