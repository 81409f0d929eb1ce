import { sql } from "drizzle-orm";
import { fromDrizzle, type QueueOptions, type QueuePolicy } from "pg-boss";
import type { TenantContext } from "../../db/tenant-context";

type JobOptions = QueueOptions & { policy?: QueuePolicy };

/** The stored form of a job. The tick of a schedule has no `companyId`. */
export type JobPayload<Data = unknown> = { companyId?: string; data: Data; runAt?: string };

type JobRequest<Data> = {
  /** Ids only: the job table has no row-level security. */
  data: Data;
  /** An instant of the injected clock. Defaults to `context.now`. */
  runAt?: string;
  /** The key, within the company, to which the queue's `policy` applies. */
  singletonKey?: string;
};

export type JobDefinition<Data> = {
  name: string;
  options: JobOptions;
  /** Inserts the jobs with one statement in the transaction of `context`, and with none if `requests` is empty. */
  enqueueJobs: (context: TenantContext, requests: readonly JobRequest<Data>[]) => Promise<void>;
};

/** The heartbeat returns the job of a crashed instance to the queue long before the job expires. */
const DEFAULT_OPTIONS: JobOptions = { retryLimit: 8, retryDelay: 30, retryBackoff: true, heartbeatSeconds: 60 };

export function defineJob<Data>(name: string, options: JobOptions = {}): JobDefinition<Data> {
  return {
    name,
    options: { ...DEFAULT_OPTIONS, ...options },
    async enqueueJobs({ tx, companyId, now, dependencies }, requests) {
      if (requests.length === 0) return;
      const jobs = requests.map(({ data, runAt = now, singletonKey = "" }) => ({
        data: { companyId, data, runAt } satisfies JobPayload,
        // A delay in seconds, because pg-boss compares instants with the database's clock.
        startAfter: String(Math.max(0, Date.parse(runAt) - Date.parse(now)) / 1000),
        singletonKey: companyId + singletonKey,
        group: { id: companyId },
      }));
      await dependencies.jobQueue.insert(name, jobs, { db: fromDrizzle(tx, sql) });
    },
  };
}
