import { listCompanyIdsWithPendingRecords } from "../repositories/cross-tenant";
import { submissionJob } from "../use-cases/verifactu/submission-queue";
import { submitRecords } from "../use-cases/verifactu/submit-records";
import { bindJob, bindSchedule, type JobBinding } from "./core/bind-job";

export const verifactuJobs: JobBinding[] = [
  bindJob(submissionJob, submitRecords),
  bindSchedule(
    { name: "verifactu-pending", cron: "* * * * *", listCompanyIds: listCompanyIdsWithPendingRecords },
    submitRecords,
  ),
];
