import { BATCH_PREPARATIONS } from "@traslia/dev/contract-walk/preparations/batches";
import { isRepeatableRead, listReadVariants } from "@traslia/dev/contract-walk/read-variants";
import { getEndpointName, sendRequest } from "@traslia/dev/contract-walk/send-request";
import { loadWalkedCompany } from "@traslia/dev/contract-walk/walked-company";
import { DEMO_COMPANY_CODE } from "@traslia/dev/demo/demo-logins";
import { seedHistory } from "@traslia/dev/history/seed-history";
import { setUpDemoServer } from "@traslia/dev/testing/vitest-demo";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { Client } from "pg";
import { expect, it, vi } from "vitest";
import { JOB_BINDINGS } from "../jobs";

const { server, demoCompanyId: companyId } = await setUpDemoServer();
const { pool, jobQueue } = server.dependencies;
for (const { name } of JOB_BINDINGS) if (name !== "operation") await jobQueue.offWork(name);

/** Their number depends on timing: a new connection's setup, an operation's polls, and batched hub notifications. */
const IGNORED_STATEMENT_PATTERN = /^(SET jit = off$|BEGIN|COMMIT)|"sessions"|"operations"|pg_notify/;

async function countStatements(endpoint, company, request) {
  // pg-boss polls on connections of its own.
  const clients = new Set();
  const addClient = (client) => clients.add(client);
  pool.on("acquire", addClient);
  const spy = vi.spyOn(Client.prototype, "query");
  try {
    await sendRequest(endpoint, company, request);
    const queries = spy.mock.calls.filter((_, index) => clients.has(spy.mock.contexts[index]));
    return queries.filter(([query]) => !IGNORED_STATEMENT_PATTERN.test(query.text ?? query)).length;
  } finally {
    spy.mockRestore();
    pool.off("acquire", addClient);
  }
}

async function countReadStatements(company) {
  const countByName = {};
  for (const endpoint of allEndpoints.filter(isRepeatableRead)) {
    // The other variants change only a query's conditions.
    const variants = [...(await listReadVariants(endpoint, company))].filter(([label]) =>
      /^$|^as |partyType/.test(label),
    );
    for (const [label, request] of variants)
      countByName[`${getEndpointName(endpoint)} ${label}`] = await countStatements(endpoint, company, request);
  }
  return countByName;
}

it("runs no more statements for more rows, in every read and batch write", async () => {
  const smallCounts = await countReadStatements(await loadWalkedCompany(server, DEMO_COMPANY_CODE));

  const profile = { companyId, servicesPerDay: 12, dayCount: 70, loggedDayCount: 5 };
  await seedHistory(server, { templateCompanyId: companyId, profiles: [profile] });
  const company = await loadWalkedCompany(server, DEMO_COMPANY_CODE);
  const largeCounts = await countReadStatements(company);

  for (const { endpoint, prepareRequest } of BATCH_PREPARATIONS) {
    const countBatch = async (batchSize) =>
      countStatements(endpoint, company, await prepareRequest({ ...company, batchSize }));
    smallCounts[getEndpointName(endpoint)] = await countBatch(2);
    largeCounts[getEndpointName(endpoint)] = await countBatch(6);
  }

  expect(smallCounts["POST /services/assignments"]).toBeGreaterThan(0);
  for (const [name, count] of Object.entries(smallCounts))
    expect.soft(largeCounts[name], name).toBeLessThanOrEqual(count);
});
