import type { TenantSession } from "../../db/tenant-context";
import { createTenantSession } from "../../db/tenant-session";
import type { Dependencies } from "../../dependencies";
import { defineJob, type JobDefinition, type JobPayload } from "./define-job";

export type JobBinding = Pick<JobDefinition<unknown>, "name" | "options"> & {
  cron?: string;
  handlePayload: (dependencies: Dependencies, payload: JobPayload) => Promise<unknown>;
};

/** `handler` starts with no transaction open. It may run more than once for a job, and a rejection retries it. */
export function bindJob<Data>(
  { name, options }: JobDefinition<Data>,
  handler: (session: TenantSession, data: Data) => Promise<unknown>,
): JobBinding {
  return {
    name,
    options,
    handlePayload: (dependencies, { companyId, data }) =>
      handler(createTenantSession(dependencies, companyId!), data as Data),
  };
}

type Schedule = {
  name: string;
  /** Five fields, in UTC. */
  cron: string;
  /** The companies that have work at `now`: a query of `repositories/cross-tenant.ts`. */
  listCompanyIds: (pool: Dependencies["pool"], now: string) => Promise<string[]>;
};

/** Each tick enqueues one job per company, unless that company's previous job is pending. The next tick is the retry. */
export function bindSchedule(
  { name, cron, listCompanyIds }: Schedule,
  handler: (session: TenantSession) => Promise<unknown>,
): JobBinding {
  const binding = bindJob(defineJob(name, { policy: "exclusive", retryLimit: 0, deleteAfterSeconds: 3600 }), handler);
  return {
    ...binding,
    cron,
    async handlePayload(dependencies, payload) {
      if (payload.companyId) return binding.handlePayload(dependencies, payload);
      const companyIds = await listCompanyIds(dependencies.pool, dependencies.clock.now().toISOString());
      const jobs = companyIds.map((companyId) => ({ data: { companyId }, singletonKey: companyId }));
      return dependencies.jobQueue.insert(name, jobs);
    },
  };
}
