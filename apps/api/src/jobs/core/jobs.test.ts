import { runDueJobs, runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { expect, it, vi } from "vitest";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { bindJob, bindSchedule } from "./bind-job";
import { defineJob } from "./define-job";
import { startWorkers } from "./start-jobs";

const server = await setUpTestServer({ LOG_LEVEL: "silent" });
const company = await createTestCompany(server);
const runInTransaction = (work) => runInTenantTransaction(server.dependencies, { companyId: company.id }, work);

async function startTestJob(name) {
  const job = defineJob(name);
  const handler = vi.fn();
  await startWorkers(
    server.dependencies,
    bindJob(job, (session, data) => session.runInTransaction(async ({ companyId }) => handler(companyId, data))),
  );
  return { job, handler };
}

it("runs a job in its company's transaction only if the enqueuing transaction commits", async () => {
  const { job, handler } = await startTestJob("commit");
  const rolledBack = runInTransaction(async (context) => {
    await job.enqueueJobs(context, [{ data: "rolled back" }]);
    await context.tx.execute("select data from pgboss.job_common");
  });
  await expect(rolledBack).rejects.toMatchObject({ cause: { code: "42501" } });
  await runInTransaction((context) => job.enqueueJobs(context, [{ data: "committed" }]));

  await vi.waitFor(() => expect(handler).toHaveBeenCalled(), { timeout: 10_000 });
  await runDueJobs(server);
  expect(handler.mock.calls).toEqual([[company.id, "committed"]]);
});

it("defers a job until runAt on the injected clock, and retries it after a failure", async () => {
  const { job, handler } = await startTestJob("deferred");
  handler.mockRejectedValueOnce(new Error("First attempt fails"));
  server.clock.setTime("2020-01-01T10:00:00Z");
  await runInTransaction((context) => job.enqueueJobs(context, [{ data: null, runAt: "2020-01-01T11:00:00Z" }]));
  await runDueJobs(server);
  expect(handler).not.toHaveBeenCalled();

  server.clock.setTime("2020-01-01T11:00:00Z");
  for (const expectedCallCount of [1, 2, 2]) {
    await runDueJobs(server);
    expect(handler).toHaveBeenCalledTimes(expectedCallCount);
  }
});

it("runs a schedule for every listed company although one fails", async () => {
  const companyIds = [crypto.randomUUID(), company.id];
  const handler = vi.fn();
  await startWorkers(
    server.dependencies,
    bindSchedule({ name: "schedule", cron: "0 0 29 2 *", listCompanyIds: async () => companyIds }, (session) =>
      session.runInTransaction(async ({ companyId }) => handler(companyId)),
    ),
  );
  await runScheduledJobs(server, ["schedule"]);
  expect(handler.mock.calls).toEqual([[company.id]]);
});
