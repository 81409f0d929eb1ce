import { listAllCompanyIds } from "../repositories/cross-tenant";
import { deleteUnattachedFiles } from "../repositories/unattached-files";
import { bindSchedule, type JobBinding } from "./core/bind-job";

export const fileJobs: JobBinding[] = [
  bindSchedule({ name: "delete-unattached-files", cron: "35 2 * * *", listCompanyIds: listAllCompanyIds }, (session) =>
    session.runInTransaction(deleteUnattachedFiles),
  ),
];
