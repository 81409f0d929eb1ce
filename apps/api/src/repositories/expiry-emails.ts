import type { DocumentSummary } from "@traslia/shared/contract/alert-kinds";
import { and, eq, isNotNull, lte, sql, type SQL } from "drizzle-orm";
import { companies } from "../db/schema/companies";
import { reminders } from "../db/schema/reminders";
import { users, type UserRow } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";
import { isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";
import { currentDocuments, documentSummaryColumns } from "./current-documents";

const EARLIEST_EMAIL_TIME = "08:00";

type PendingEmailItem = {
  reminderId: string;
  user: Pick<UserRow, "id" | "email" | "language">;
  document: DocumentSummary & { id: string };
};

/** Over `reminders`, `users` and `companies`: the reminder is due and its user has had no email on this local day. */
export function isExpiryEmailDue(now: string): SQL | undefined {
  const localNow = sql`(${now}::timestamptz at time zone ${companies.timeZone})`;
  return and(
    sql`${reminders.isEmailPending}`,
    lte(reminders.dueAt, now),
    eq(users.active, true),
    isNotNull(users.activatedAt),
    sql`${localNow}::time >= ${EARLIEST_EMAIL_TIME}`,
    sql`${users.expiryEmailDate} is distinct from ${localNow}::date`,
  );
}

export function listPendingEmailItems(context: TenantContext): Promise<PendingEmailItem[]> {
  return context.tx
    .select({
      reminderId: reminders.id,
      user: { id: users.id, email: users.email, language: users.language },
      document: { id: currentDocuments.id, ...documentSummaryColumns },
    })
    .from(reminders)
    .innerJoin(companies, eq(companies.id, reminders.companyId))
    .innerJoin(users, joinByReference(reminders, reminders.userId, users))
    .innerJoin(currentDocuments, eq(currentDocuments.id, reminders.targetId))
    .where(whereInCompany(context, reminders, isExpiryEmailDue(context.now)))
    .orderBy(currentDocuments.expiry, currentDocuments.ownerName)
    .execute({ companyId: context.companyId });
}

/** Leaves `version` alone, because no editor shows these columns. */
export async function updateEmailState(
  context: TenantContext,
  userId: string,
  changes: Partial<Pick<UserRow, "language" | "expiryEmailDate">>,
): Promise<void> {
  await context.tx
    .update(users)
    .set(changes)
    .where(whereInCompany(context, users, eq(users.id, userId)));
}

export async function markRemindersEmailed(context: TenantContext, reminderIds: readonly string[]): Promise<void> {
  await context.tx
    .update(reminders)
    .set({ isEmailPending: false })
    .where(whereInCompany(context, reminders, isAnyId(reminders.id, reminderIds)));
}
