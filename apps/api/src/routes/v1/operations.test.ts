import { randomUUID } from "node:crypto";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { addBillingClient, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { invoiceRunEndpoints } from "@traslia/shared/contract/invoice-runs";
import { operationEndpoints } from "@traslia/shared/contract/operations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { afterEach, expect, it, vi } from "vitest";
import { operationJobs } from "../../jobs/operations";
import { clientRepository } from "../../repositories/customers";
import { invoiceRunOperation } from "../../use-cases/invoices/invoice-run";

const server = await setUpTestServer({ LOG_LEVEL: "silent" });
const company = await setUpInvoicing(await createTestCompany(server), { invoicingRegime: "verifactu" });
const { admin } = company;
const period = { from: "2027-08-01", to: "2027-08-31" };
afterEach(() => vi.restoreAllMocks());

async function startAsyncRun() {
  const headers = {
    Authorization: `Bearer ${admin.getAccessToken()}`,
    "Content-Type": "application/json",
    Prefer: "respond-async",
  };
  const response = await fetch(`${server.url}/api/v1/invoice-runs`, {
    method: "POST",
    headers,
    body: JSON.stringify(period),
  });
  expect(response.status).toBe(202);
  return { id: (await response.json()).data.operationId };
}

const pollOperation = (params) =>
  expect.poll(() => admin.call(operationEndpoints.get, { params }), { timeout: 30_000 });

it("invoices every payer's month, reports what it leaves out, and issues nothing when repeated", async () => {
  const driver = await addTestDriver(company);
  const agency = await admin.call(agencyEndpoints.create, {
    body: { name: "Levante", commissionRate: 10, billingClientId: company.client.id },
  });
  const hotel = await addBillingClient(company, { name: "Hotel Miramar" });
  for (const fields of [
    { agencyId: agency.id },
    { clientId: company.client.id },
    { clientId: hotel.id, vatRate: 7 },
    {},
  ]) {
    await advanceTestService(
      driver,
      (await addTestService(company, { price: 100, ...driver.assignment, ...fields })).id,
      "closed",
    );
  }
  const cancelledService = await addTestService(company, { price: 100, agencyId: agency.id });
  await admin.call(serviceEndpoints.cancel, {
    params: cancelledService,
    body: { reason: "Tarde", cancellationFee: 20 },
  });

  expect((await admin.call(invoiceRunEndpoints.preview, { query: period })).exclusions).toMatchObject([
    { reason: "no_payer", serviceCount: 1 },
  ]);
  const preview = await admin.call(invoiceRunEndpoints.preview, { query: { ...period, clientId: company.client.id } });
  expect(preview.invoices.map(({ total }) => total).sort()).toEqual([110, 132]);

  const params = await startAsyncRun();
  const result = { total: 242, failures: [{ clientName: "Hotel Miramar", error: { code: "VAT_RATE_NOT_ALLOWED" } }] };
  await pollOperation(params).toMatchObject({ state: "succeeded", progress: 1, result });
  expect(await admin.call(invoiceRunEndpoints.issue, { body: { ...period, ...params } })).toMatchObject(result);
  await pollOperation(await startAsyncRun()).toMatchObject({ result: { invoiceIds: [] } });
  expect((await admin.call(invoiceEndpoints.list)).items).toHaveLength(2);
});

it("reports progress to its owner only, and rolls back the open transaction when cancelled", async () => {
  vi.spyOn(invoiceRunOperation, "run").mockImplementation(({ runInTransaction, reportProgress, signal }) =>
    runInTransaction(async (context) => {
      await clientRepository.create(context, { name: "Uncommitted" });
      reportProgress(0.5);
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
    }),
  );
  const params = await startAsyncRun();
  await pollOperation(params).toMatchObject({ state: "running", progress: 0.5 });
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  expect((await dispatcher.send(operationEndpoints.cancel, { params })).status).toBe(404);

  expect(await admin.call(operationEndpoints.cancel, { params })).toMatchObject({
    state: "failed",
    error: { code: "OPERATION_CANCELLED" },
  });
  expect((await server.dependencies.pool.query("select from clients where name = 'Uncommitted'")).rowCount).toBe(0);
});

it("hides the cause of a fault, and runs a failed operation again when its request is repeated", async () => {
  vi.spyOn(invoiceRunOperation, "run").mockRejectedValueOnce(new Error("Internal detail"));
  const body = { id: randomUUID(), from: "2026-01-01", to: "2026-01-31" };
  expect(await admin.send(invoiceRunEndpoints.issue, { body })).toMatchObject({
    status: 500,
    error: { message: "Unexpected server error" },
  });
  expect(await admin.call(invoiceRunEndpoints.issue, { body })).toEqual({
    invoiceIds: [],
    invoices: [],
    total: 0,
    failures: [],
  });
});

it("answers 202 after 10 s, and fails an operation whose job is delivered again after an instance stopped", async () => {
  const run = vi
    .spyOn(invoiceRunOperation, "run")
    .mockImplementation(({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)));
  const getTimeMs = performance.now.bind(performance);
  const acceleratedTimer = vi.spyOn(performance, "now").mockImplementation(() => getTimeMs() * 50);
  const { status, data } = await admin.send(invoiceRunEndpoints.issue, { body: period });
  acceleratedTimer.mockRestore();
  expect(status).toBe(202);

  const params = { id: data.operationId };
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), { timeout: 30_000 });
  await operationJobs[0].handlePayload(server.dependencies, {
    companyId: company.id,
    data: { operationId: params.id },
  });
  await pollOperation(params).toMatchObject({ state: "failed", error: { code: "SERVICE_UNAVAILABLE" } });
  expect(run).toHaveBeenCalledOnce();
});
