import type { JobBinding } from "./core/bind-job";
import { reminderJobs } from "./reminders";

export const JOB_BINDINGS: JobBinding[] = [...reminderJobs];
