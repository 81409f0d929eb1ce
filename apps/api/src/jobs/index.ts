import { accountJobs } from "./accounts";
import type { JobBinding } from "./core/bind-job";
import { fileJobs } from "./files";
import { importJobs } from "./imports";
import { locationJobs } from "./locations";
import { operationJobs } from "./operations";
import { reminderJobs } from "./reminders";
import { transferRequestJobs } from "./transfer-requests";
import { verifactuJobs } from "./verifactu";
import { vtcJobs } from "./vtc";

export const JOB_BINDINGS: JobBinding[] = [
  ...accountJobs,
  ...fileJobs,
  ...importJobs,
  ...locationJobs,
  ...operationJobs,
  ...reminderJobs,
  ...transferRequestJobs,
  ...verifactuJobs,
  ...vtcJobs,
];
