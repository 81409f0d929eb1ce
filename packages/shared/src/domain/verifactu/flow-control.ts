import { HOUR_MS, MINUTE_MS } from "../time/clock";

export const MAX_BATCH_SIZE = 1000;
export const INITIAL_WAIT_SECONDS = 60;

/** `unreachable` covers timeouts and server faults; `refused` is a fault in the request; `suspended` is error 4141. */
export const SUBMISSION_FAILURES = ["unreachable", "refused", "suspended", "certificate", "not_configured"] as const;
export type SubmissionFailure = (typeof SUBMISSION_FAILURES)[number];

type QueueState = { nextSubmissionAt: string | null; leaseExpiresAt: string | null; failure: SubmissionFailure | null };

/** A full batch overrides the tax agency's waiting time, but not the delay after a failure. */
export function isSubmissionDue(queue: QueueState, pendingCount: number, now: string): boolean {
  if (pendingCount === 0 || queue.failure === "suspended" || (queue.leaseExpiresAt ?? "") > now) return false;
  return (queue.nextSubmissionAt ?? "") <= now || (pendingCount >= MAX_BATCH_SIZE && queue.failure === null);
}

/** Exponential, and short enough for the hourly retry that Orden HAC/1177/2024 art. 16.4 requires. */
export function getRetryDelayMs(failureCount: number, waitSeconds: number): number {
  return Math.max(waitSeconds * 1000, Math.min(2 ** (failureCount - 1) * MINUTE_MS, HOUR_MS / 2));
}
