import { addDays } from "@traslia/shared/domain/time/local-time";
import { and, between, eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { getToday, type UserContext } from "../../db/tenant-context";
import { currentDocuments, documentSummaryColumns } from "../current-documents";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";

const getQuery = definePreparedQuery((tx, isDriver: boolean) =>
  tx
    .select({ targetId: currentDocuments.id, details: documentSummaryColumns })
    .from(currentDocuments)
    .where(
      and(
        between(currentDocuments.expiry, sql.placeholder("from"), sql.placeholder("to")),
        isDriver ? eq(currentDocuments.ownerId, sql.placeholder("driverId")) : undefined,
      ),
    )
    .orderBy(currentDocuments.expiry, currentDocuments.id)
    .limit(MAX_ALERT_COUNT),
);

function listByExpiry({ tx, companyId, actor }: UserContext, from: string, to: string) {
  return getQuery(tx, actor.role === "driver").execute({ companyId, driverId: actor.driverId, from, to });
}

export const documentExpiredAlerts = defineAlertSource("document_expired", "documents:read", (context) =>
  listByExpiry(context, "-infinity", addDays(getToday(context), -1)),
);

/** Dismissed at the first reminder, the alert returns with the final one. */
export const documentExpiringAlerts = defineAlertSource("document_expiring", "documents:read", async (context) => {
  const { reminderDays, finalReminderDays } = context.company;
  const today = getToday(context);
  const lastFinalExpiry = addDays(today, finalReminderDays);
  const rows = await listByExpiry(context, today, addDays(today, reminderDays));
  return rows.map((row) => ({
    ...row,
    variant: `${row.details.expiry}:${row.details.expiry <= lastFinalExpiry ? "final" : "first"}`,
  }));
});
