import type { JobBinding } from "./core/bind-job";
import { locationJobs } from "./locations";
import { reminderJobs } from "./reminders";

export const JOB_BINDINGS: JobBinding[] = [...locationJobs, ...reminderJobs];
