import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange, publishReminderDue } from "../../realtime/publish-events";
import { syncDocumentReminders, syncServiceReminders } from "../../repositories/reminder-sync";
import { lockReminders, markDueRemindersSent } from "../../repositories/reminders";

/** Derives the company's reminders from current state and announces those that are due. Safe to repeat or to miss. */
export async function runReminderPass(context: TenantContext): Promise<void> {
  await lockReminders(context);
  const changedUserIds = [...(await syncServiceReminders(context)), ...(await syncDocumentReminders(context))];
  for (const userId of changedUserIds) publishEntityChange(context, { userId }, "reminders");
  for (const reminder of await markDueRemindersSent(context)) publishReminderDue(context, reminder);
}
