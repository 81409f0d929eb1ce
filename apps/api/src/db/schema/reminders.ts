import { REMINDER_KINDS } from "@traslia/shared/contract/reminders";
import { sql } from "drizzle-orm";
import { boolean, index, integer, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

export const reminders = defineTenantTable(
  "reminders",
  {
    userId: uuid().notNull(),
    kind: text({ enum: REMINDER_KINDS }).notNull(),
    targetId: uuid().notNull(),
    /** 1, or 2 for the final reminder of a document. */
    stage: integer().notNull(),
    dueAt: instant().notNull(),
    /** The start of the service, or of the document's expiry day. */
    eventAt: instant().notNull(),
    sent: boolean().notNull().default(false),
    isEmailPending: boolean().notNull(),
  },
  (table, { createEnumCheck, createIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.kind, REMINDER_KINDS),
    createReference(table.userId, users).onDelete("cascade"),
    createUniqueIndex(table.targetId, table.userId, table.stage),
    createIndex(table.userId, table.dueAt),
    // The schedules read these two across companies.
    index("reminders__due_at__unsent")
      .on(table.dueAt)
      .where(sql`not ${table.sent}`),
    index("reminders__due_at__email")
      .on(table.dueAt)
      .where(sql`${table.isEmailPending}`),
  ],
);

export type ReminderRow = typeof reminders.$inferSelect;
