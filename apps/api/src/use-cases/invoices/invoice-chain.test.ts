import { randomUUID } from "node:crypto";
import { startLocalServer } from "@traslia/dev/server/start-local-server";
import { createApiClient } from "@traslia/dev/testing/api-client";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { describe, expect, it, onTestFinished } from "vitest";
import { getDatabase } from "../../db/pool";
import { verifyChains } from "./verify-chains";

const server = await setUpTestServer({ LOG_LEVEL: "silent" });
const { pool, config } = server.dependencies;
const createVerifactuCompany = async () =>
  setUpInvoicing(await createTestCompany(server), { invoicingRegime: "verifactu" });

it("gives 200 concurrent issues on two instances consecutive numbers and unbroken chains, ignoring repeats", async () => {
  const company = await createVerifactuCompany();
  const secondServer = await startLocalServer({ DATABASE_URL: config.databaseUrl, PORT: "0" });
  onTestFinished(() => secondServer.stop());
  const admins = [company.admin, createApiClient(secondServer.url, company.admin.getAccessToken)];
  const ids = Array.from({ length: 200 }, () => randomUUID());

  await Promise.all(
    [...ids, ...ids.slice(1, 21)].map((id, index) =>
      issueTestInvoice({ ...company, admin: admins[index % 2] }, { id }),
    ),
  );

  const invoices = (await company.admin.call(invoiceEndpoints.list)).items.reverse();
  expect(invoices.map(({ number }) => number)).toEqual(ids.map((_, index) => index + 1));
  expect(invoices.map(({ prevHash }) => prevHash)).toEqual(["", ...invoices.slice(0, -1).map(({ hash }) => hash)]);
  expect(await company.admin.call(invoiceEndpoints.verify)).toMatchObject({
    isValid: true,
    invoiceCount: 200,
    recordCount: 200,
  });
}, 180_000);

it("leaves no gap and no partial invoice when any write fails", async () => {
  const company = await createVerifactuCompany();
  const service = await addTestService(company, { price: 50, paymentMethod: "prepaid" });
  const body = { id: randomUUID(), serviceIds: [service.id] };

  for (const table of [
    "invoices",
    "verifactu_records",
    "invoice_pdfs",
    "services",
    "invoice_payments",
    "invoice_chains",
  ]) {
    const condition = table === "invoice_chains" ? "last_invoice is null" : `company_id <> '${company.id}'`;
    await pool.query(`alter table ${table} add constraint injected_failure check (${condition}) not valid`);
    const { status } = await company.admin.send(invoiceEndpoints.issue, { body });
    await pool.query(`alter table ${table} drop constraint injected_failure`);
    expect(status, table).toBe(500);
  }
  expect(await issueTestInvoice(company, body)).toMatchObject({ number: 1, prevHash: "", outstandingAmount: 0 });
  expect(await company.admin.call(invoiceEndpoints.verify)).toMatchObject({
    isValid: true,
    invoiceCount: 1,
    recordCount: 1,
  });
});

/** Verifies inside a transaction that runs `statement` without triggers and is then rolled back. */
async function verifyChainsAfter(company, statement) {
  const client = await pool.connect();
  onTestFinished(() => client.query("rollback").finally(() => client.release()));
  await client.query(`begin; set local session_replication_role = replica; ${statement}`);
  return verifyChains({ tx: getDatabase(client), companyId: company.id });
}

it.each([
  ["sequence_number between 3 and 5", ["F-000002", "FS-000002"]],
  ["sequence_number in (1, 4)", ["F-000001", "FS-000002"]],
  ["sequence_number >= 5", ["F-000003", "FS-000003"]],
])("names the first missing invoice of each series after deleting %s", async (condition, expected) => {
  const company = await createVerifactuCompany();
  for (let index = 0; index < 6; index += 1) await issueTestInvoice(company, { isSimplified: index % 2 === 1 });
  const statement = `delete from invoices where company_id = '${company.id}' and ${condition}`;
  expect((await verifyChainsAfter(company, statement)).missingFullNumbers).toEqual(expected);
});

describe("tampering", async () => {
  const company = await createVerifactuCompany();
  const invoices = [await issueTestInvoice(company), await issueTestInvoice(company), await issueTestInvoice(company)];
  const whereSequenceNumber = (value) => `where company_id = '${company.id}' and sequence_number = ${value}`;

  it.each([1, 2])("names the first of two consecutive missing invoices, at position %d", async (position) => {
    const statements = [position, position + 1].map((number) => `delete from invoices ${whereSequenceNumber(number)}`);
    const { problem } = await verifyChainsAfter(company, statements.join(";"));
    expect(problem).toEqual({ kind: "invoice_missing", fullNumber: invoices[position - 1].fullNumber });
  });

  it.each([
    ["update invoices set total = 1", 2, "invoice_altered", 2, 2],
    ["update invoices set lines = '[]'", 1, "invoice_altered", 1, 1],
    ["update invoices set client = null", 3, "invoice_altered", 3, 3],
    ["delete from invoices", 1, "invoice_missing", 1, 2],
    ["delete from invoices", 2, "invoice_missing", 2, 3],
    ["delete from invoices", 3, "invoice_missing", 3, 3],
    ["update verifactu_records set total = '1.00'", 2, "record_altered", 2, 2],
    ["delete from verifactu_records", 3, "record_missing", 3, 3],
  ])("refuses and detects: %s, at position %d", async (command, position, kind, namedNumber, invalidNumber) => {
    const statement = `${command} ${whereSequenceNumber(position)}`;
    await expect(pool.query(statement)).rejects.toThrow("is immutable");
    expect(await verifyChainsAfter(company, statement)).toMatchObject({
      isValid: false,
      firstInvalidId: invoices[invalidNumber - 1].id,
      problem: { kind, fullNumber: `F-00000${namedNumber}` },
    });
  });
});
