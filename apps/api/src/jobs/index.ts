import type { JobBinding } from "./core/bind-job";

export const JOB_BINDINGS: JobBinding[] = [];
