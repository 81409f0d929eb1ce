import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { defineJob } from "../../jobs/core/define-job";

/** One job at a time per company keeps each vehicle's starts in order. The per-minute schedule is the retry. */
export const vtcSyncJob = defineJob<null>("vtc-sync", { policy: "singleton", retryLimit: 0, deleteAfterSeconds: 3600 });

/** Enqueues one job if some of `services` become due before the schedule's next tick may come. */
export function requestVtcSync(context: TenantContext, services: readonly ServiceRow[]): Promise<void> {
  const horizon = addMilliseconds(context.now, MINUTE_MS);
  const dueTimes = services.flatMap(({ vtcDueAt }) => (vtcDueAt && vtcDueAt < horizon ? [vtcDueAt] : []));
  const [runAt] = dueTimes.sort();
  return vtcSyncJob.enqueueJobs(context, runAt ? [{ data: null, runAt }] : []);
}
