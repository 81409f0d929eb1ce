import type { JobBinding } from "./core/bind-job";
import { locationJobs } from "./locations";
import { operationJobs } from "./operations";
import { reminderJobs } from "./reminders";
import { verifactuJobs } from "./verifactu";

export const JOB_BINDINGS: JobBinding[] = [...locationJobs, ...operationJobs, ...reminderJobs, ...verifactuJobs];
