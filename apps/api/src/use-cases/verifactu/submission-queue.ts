import type { VerifactuStatus } from "@traslia/shared/contract/verifactu";
import type { TenantContext } from "../../db/tenant-context";
import { defineJob } from "../../jobs/core/define-job";
import { findQueue, upsertQueue } from "../../repositories/verifactu-queues";
import { countPendingRecords } from "../../repositories/verifactu-records";

/** Submits at once if the waiting time allows. Otherwise, and after any failure, the schedule does. */
export const submissionJob = defineJob<null>("verifactu-submission", { policy: "short", retryLimit: 0 });

export async function getVerifactuStatus(context: TenantContext): Promise<VerifactuStatus> {
  const { nextSubmissionAt = null, failure = null, failureMessage = null } = (await findQueue(context)) ?? {};
  const producer = context.dependencies.config.verifactu?.producer ?? null;
  return { producer, nextSubmissionAt, failure, failureMessage, pendingCount: await countPendingRecords(context) };
}

/** Ends the delay or suspension that follows a failure. The waiting time after a response is never shortened. */
export async function resumeSubmission(context: TenantContext): Promise<VerifactuStatus> {
  if ((await findQueue(context))?.failure) {
    await upsertQueue(context, { nextSubmissionAt: null, failure: null, failureMessage: null });
    await submissionJob.enqueueJobs(context, [{ data: null }]);
  }
  return getVerifactuStatus(context);
}
