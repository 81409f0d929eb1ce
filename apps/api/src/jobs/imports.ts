import { listAllCompanyIds } from "../repositories/cross-tenant";
import { deletePastImportedBookings } from "../repositories/imported-bookings";
import { deleteImport } from "../repositories/imports";
import { importExpiryJob } from "../use-cases/imports/preview-import";
import { bindJob, bindSchedule, type JobBinding } from "./core/bind-job";

export const importJobs: JobBinding[] = [
  bindJob(importExpiryJob, (session, { importId }) =>
    session.runInTransaction((context) => deleteImport(context, importId)),
  ),
  bindSchedule(
    { name: "delete-past-imported-bookings", cron: "50 2 * * *", listCompanyIds: listAllCompanyIds },
    (session) => session.runInTransaction(deletePastImportedBookings),
  ),
];
