import { listAllCompanyIds } from "../repositories/cross-tenant";
import { deleteExpiredRecords } from "../repositories/expired-records";
import { enforceRetention } from "../use-cases/privacy/enforce-retention";
import { passwordLinkEmailJob, sendLinkEmail } from "../use-cases/users/password-links";
import { bindJob, bindSchedule, type JobBinding } from "./core/bind-job";

export const accountJobs: JobBinding[] = [
  bindJob(passwordLinkEmailJob, sendLinkEmail),
  bindSchedule({ name: "delete-expired-records", cron: "45 2 * * *", listCompanyIds: listAllCompanyIds }, (session) =>
    session.runInTransaction(deleteExpiredRecords),
  ),
  bindSchedule({ name: "enforce-retention", cron: "55 2 * * *", listCompanyIds: listAllCompanyIds }, enforceRetention),
];
