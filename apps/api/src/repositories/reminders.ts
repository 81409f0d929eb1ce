import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { Reminder } from "@traslia/shared/contract/reminders";
import { and, eq, getTableColumns, inArray, isNotNull, lte, not, or, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/prepared-query";
import { reminders, type ReminderRow } from "../db/schema/reminders";
import { services } from "../db/schema/services";
import type { TenantContext, UserContext } from "../db/tenant-context";
import { selectPage } from "./core/select-page";
import { COMPANY_PLACEHOLDER, joinByReference, NOW_PLACEHOLDER, whereInCompany } from "./core/tenant-filter";
import { currentDocuments, documentSummaryColumns } from "./current-documents";

const getMarkSentQuery = definePreparedQuery((tx) => {
  const dueIds = tx
    .select({ id: reminders.id })
    .from(reminders)
    .where(whereInCompany(COMPANY_PLACEHOLDER, reminders, not(reminders.sent), lte(reminders.dueAt, NOW_PLACEHOLDER)))
    .for("update", { skipLocked: true });
  return tx
    .update(reminders)
    .set({ sent: true })
    .where(whereInCompany(COMPANY_PLACEHOLDER, reminders, inArray(reminders.id, dueIds)))
    .returning();
});

/** Each due reminder is returned to exactly one caller. */
export function markDueRemindersSent({ tx, companyId, now }: TenantContext): Promise<ReminderRow[]> {
  return getMarkSentQuery(tx).execute({ companyId, now });
}

export function listOwnReminders(context: UserContext, query: PageQuery): Promise<Page<Reminder>> {
  const { tx, actor, companyId } = context;
  const isOwnService = sql`${services.driverId} = ${actor.driverId}`;
  const rows = tx
    .select({
      ...getTableColumns(reminders),
      service: { start: services.start, pickup: services.pickup, dropoff: services.dropoff },
      document: documentSummaryColumns,
    })
    .from(reminders)
    .leftJoin(services, and(joinByReference(reminders, reminders.targetId, services), isOwnService))
    .leftJoin(currentDocuments, eq(currentDocuments.id, reminders.targetId));
  const hasTarget = or(isNotNull(services.id), isNotNull(currentDocuments.id));
  return selectPage(rows, {
    ...query,
    where: whereInCompany(context, reminders, eq(reminders.userId, actor.id), hasTarget),
    sortColumns: [reminders.dueAt, reminders.id],
    placeholderValues: { companyId },
  });
}
