import { listCompanyIdsWithDueVtcCalls } from "../repositories/cross-tenant";
import { vtcSyncJob } from "../use-cases/vtc/request-vtc-sync";
import { syncDueServices } from "../use-cases/vtc/sync-due-services";
import { bindJob, bindSchedule, type JobBinding } from "./core/bind-job";

export const vtcJobs: JobBinding[] = [
  bindJob(vtcSyncJob, syncDueServices),
  bindSchedule({ name: "vtc-due", cron: "* * * * *", listCompanyIds: listCompanyIdsWithDueVtcCalls }, (session) =>
    session.runInTransaction((context) => vtcSyncJob.enqueueJobs(context, [{ data: null }])),
  ),
];
