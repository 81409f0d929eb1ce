import type { TenantSession } from "../db/tenant-context";
import {
  listAllCompanyIds,
  listCompanyIdsWithDueEmails,
  listCompanyIdsWithDueReminders,
} from "../repositories/cross-tenant";
import { deleteObsoleteAlertRows } from "../repositories/expired-records";
import { reminderPassJob } from "../use-cases/reminders/request-reminder-pass";
import { runReminderPass } from "../use-cases/reminders/run-reminder-pass";
import { sendExpiryEmails } from "../use-cases/reminders/send-expiry-emails";
import { bindJob, bindSchedule, type JobBinding } from "./core/bind-job";

const runPass = (session: TenantSession): Promise<void> => session.runInTransaction(runReminderPass);

export const reminderJobs: JobBinding[] = [
  bindJob(reminderPassJob, runPass),
  bindSchedule({ name: "all-reminders", cron: "*/10 * * * *", listCompanyIds: listAllCompanyIds }, runPass),
  bindSchedule({ name: "due-reminders", cron: "* * * * *", listCompanyIds: listCompanyIdsWithDueReminders }, runPass),
  bindSchedule(
    { name: "expiry-emails", cron: "*/15 * * * *", listCompanyIds: listCompanyIdsWithDueEmails },
    sendExpiryEmails,
  ),
  bindSchedule({ name: "fleet-cleanup", cron: "5 2 * * *", listCompanyIds: listAllCompanyIds }, (session) =>
    session.runInTransaction(deleteObsoleteAlertRows),
  ),
];
