import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange, publishReminderDue } from "../../realtime/publish-events";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { syncDocumentReminders, syncServiceReminders } from "../../repositories/reminder-sync";
import { markDueRemindersSent } from "../../repositories/reminders";

/** Derives the company's reminders from current state and announces those that are due. Safe to repeat or to miss. */
export async function runReminderPass(context: TenantContext): Promise<void> {
  // Of two concurrent passes, the one with the older snapshot must not write last.
  await acquireCompanyLock(context, "reminders");
  const changedUserIds = [...(await syncServiceReminders(context)), ...(await syncDocumentReminders(context))];
  for (const userId of changedUserIds) publishEntityChange(context, { userId }, "reminders");
  for (const reminder of await markDueRemindersSent(context)) publishReminderDue(context, reminder);
}
