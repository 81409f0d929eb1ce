import { listAllCompanyIds } from "../repositories/cross-tenant";
import { deleteExpiredPings } from "../use-cases/locations/delete-expired-pings";
import { bindSchedule, type JobBinding } from "./core/bind-job";

export const locationJobs: JobBinding[] = [
  bindSchedule({ name: "delete-expired-pings", cron: "20 2 * * *", listCompanyIds: listAllCompanyIds }, (session) =>
    session.runInTransaction(deleteExpiredPings),
  ),
];
