import { and, eq, gt, lte, sql } from "drizzle-orm";
import { reminders } from "../../db/schema/reminders";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery } from "./service-alert-query";

export const serviceReminderAlerts = defineAlertSource(
  "service_reminder",
  "services:drive",
  defineServiceAlertQuery({
    source: reminders,
    serviceId: reminders.targetId,
    variant: reminders.eventAt,
    where: and(
      eq(reminders.userId, sql.placeholder("userId")),
      lte(reminders.dueAt, NOW_PLACEHOLDER),
      gt(reminders.eventAt, NOW_PLACEHOLDER),
    ),
  }),
);
