import type { Dependencies } from "../../dependencies";
import type { JobBinding } from "./bind-job";
import type { JobPayload } from "./define-job";

/** Per queue and API instance. A group is a company, which thus cannot occupy every worker. */
const WORK_OPTIONS = { localConcurrency: 3, localGroupConcurrency: 2, burstWhenBatchFull: true };

/** The tenant role can insert jobs but not read their data. Concurrent grants on one table fail without the lock. */
const GRANT_JOB_INSERTION = `
  SELECT pg_advisory_xact_lock(hashtext('traslia:migrations'));
  GRANT USAGE ON SCHEMA pgboss TO traslia_tenant;
  GRANT SELECT ON pgboss.queue TO traslia_tenant;
  GRANT INSERT, SELECT (id, start_after) ON pgboss.job_common TO traslia_tenant`;

export async function startWorkers(
  dependencies: Dependencies,
  { name, options: { policy = "standard", ...options }, cron, handlePayload }: JobBinding,
): Promise<void> {
  const { jobQueue, logger } = dependencies;
  await jobQueue.createQueue(name, { policy, notify: true });
  await jobQueue.updateQueue(name, options);
  if (cron) await jobQueue.schedule(name, cron, {});
  await jobQueue.work<JobPayload>(name, WORK_OPTIONS, async ([job]) => {
    await handlePayload(dependencies, job!.data).catch((err: unknown) => {
      logger.error({ err, jobName: name, jobId: job!.id, companyId: job!.data.companyId }, "Job failed");
      // pg-boss stores the rejection, and the error of a failed query holds the query's parameters.
      throw new Error(`Job ${job!.id} failed; the server log has the cause`);
    });
  });
}

export async function startJobs(dependencies: Dependencies, bindings: readonly JobBinding[]): Promise<void> {
  await dependencies.jobQueue.start();
  await dependencies.pool.query(GRANT_JOB_INSERTION);
  for (const binding of bindings) await startWorkers(dependencies, binding);
}
