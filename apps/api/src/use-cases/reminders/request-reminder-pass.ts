import type { TenantContext } from "../../db/tenant-context";
import { defineJob } from "../../jobs/core/define-job";

export const reminderPassJob = defineJob<null>("reminder-pass");

/** Call after a write that changes who is reminded of what, so that it takes effect before the next scheduled pass. */
export function requestReminderPass(context: TenantContext): Promise<void> {
  return reminderPassJob.enqueueJobs(context, [{ data: null }]);
}
