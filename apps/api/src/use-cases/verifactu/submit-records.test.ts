import { getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { runDueJobs, runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import {
  addBillingClient,
  installTestCertificate,
  issueTestInvoice,
  setUpInvoicing,
} from "@traslia/dev/testing/test-invoices";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { verifactuEndpoints } from "@traslia/shared/contract/verifactu";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
const { aeat, clock } = server;
let company;

beforeEach(async () => {
  clock.setTime("2027-08-09T10:00:00Z");
  Object.assign(aeat, { mode: "accept", waitSeconds: 120 });
  company = await setUpInvoicing(await createTestCompany(server), { invoicingRegime: "verifactu" });
});

async function issueAndSubmitInvoice(body) {
  const invoice = await issueTestInvoice(company, body);
  await runDueJobs(server);
  return invoice;
}

async function submitRecordsAfter(seconds) {
  clock.advanceTime(seconds * 1000);
  await runScheduledJobs(server, ["verifactu-pending"]);
}

const listRecords = async (params) => (await company.admin.call(invoiceEndpoints.get, { params })).records;
const listBatchSizes = () => aeat.listExchanges(company.id).map(({ records }) => records.length);
const listAlertKinds = async () => (await company.admin.call(alertEndpoints.list)).items.map(({ kind }) => kind);
const getStatus = () => company.admin.call(verifactuEndpoints.getStatus);

it("submits the first record at once and the next ones together after the waiting time", async () => {
  const invoices = [await issueAndSubmitInvoice(), await issueAndSubmitInvoice(), await issueAndSubmitInvoice()];
  await submitRecordsAfter(70);
  expect(listBatchSizes()).toEqual([1]);
  await submitRecordsAfter(50);
  expect(listBatchSizes()).toEqual([1, 2]);
  expect(await listRecords(invoices[2])).toMatchObject([
    { status: "accepted", receiptCode: expect.stringMatching(/^A-/) },
  ]);
});

it("sends a full batch without waiting, and stores the agency's finding of a wrong hash", async () => {
  const invoice = await issueAndSubmitInvoice();
  await server.dependencies.pool.query(
    `insert into verifactu_records
     select (jsonb_populate_record(record, jsonb_build_object('id', copy.id, 'sequence_number', number, 'status', 'pending',
       'xml', replace(replace(xml, record.id::text, copy.id::text), full_number, 'COPY-' || number)))).*
     from verifactu_records record, (select number, gen_random_uuid() as id from generate_series(2, 1006) number) copy
     where invoice_id = $1`,
    [invoice.id],
  );
  await submitRecordsAfter(0);
  expect(listBatchSizes()).toEqual([1, 1000]);
  expect((await getStatus()).pendingCount).toBe(5);
  expect((await listRecords(invoice))[1]).toMatchObject({ status: "accepted_with_errors", errorCode: "2000" });
});

it("keeps invoicing through an outage, then sends every record in order with the incident flag", async () => {
  aeat.mode = "server_fault";
  const invoices = [await issueAndSubmitInvoice(), await issueAndSubmitInvoice()];
  expect(await getStatus()).toMatchObject({ pendingCount: 2, failure: "unreachable" });
  expect(await listAlertKinds()).toEqual(["verifactu_submission_failed"]);

  aeat.mode = "accept";
  await submitRecordsAfter(3600);
  expect(aeat.listExchanges(company.id).at(-1)).toMatchObject({
    hasIncident: true,
    records: invoices.map(({ fullNumber }) => ({ IDFactura: { NumSerieFactura: fullNumber } })),
  });
  expect(await listRecords(invoices[0])).toMatchObject([{ status: "accepted" }]);
  expect(await listAlertKinds()).toEqual([]);
});

it("adopts the state of a duplicate after a lost response", async () => {
  aeat.mode = "drop_response";
  const invoice = await issueAndSubmitInvoice();
  aeat.mode = "accept";
  await submitRecordsAfter(60);
  expect(aeat.listExchanges(company.id)[1].responseXml).toContain(">3000<");
  expect(await listRecords(invoice)).toMatchObject([{ status: "accepted", errorCode: null }]);

  aeat.mode = "drop_response";
  await company.admin.call(invoiceEndpoints.annul, { params: invoice, body: { reason: "Prueba" } });
  await submitRecordsAfter(120);
  aeat.mode = "accept";
  await submitRecordsAfter(120);
  expect(aeat.listExchanges(company.id)[3].responseXml).toContain(">3001<");
  expect((await listRecords(invoice))[1].status).toBe("accepted");
});

it("reports a duplicate at the first attempt as a numbering conflict", async () => {
  const IDFactura = { IDEmisorFactura: "B12345674", NumSerieFactura: "F-000001", FechaExpedicionFactura: "09-08-2027" };
  aeat.registry.registerRecord({
    IDFactura,
    TipoFactura: "F2",
    Encadenamiento: {},
    SistemaInformatico: { NumeroInstalacion: company.id },
  });
  expect(await listRecords(await issueAndSubmitInvoice())).toMatchObject([{ status: "rejected", errorCode: "3000" }]);
});

it("stops after a suspension until the office retries", async () => {
  aeat.mode = "suspended";
  await issueAndSubmitInvoice();
  aeat.mode = "accept";
  await submitRecordsAfter(7200);
  expect(await getStatus()).toMatchObject({ pendingCount: 1, failure: "suspended" });
  await company.admin.call(verifactuEndpoints.retry);
  await runDueJobs(server);
  expect((await getStatus()).pendingCount).toBe(0);
});

it("needs the issuer's own client certificate, and resumes when it is installed", async () => {
  const submission = { issuer: { name: "Prueba", taxId: "B12345674" }, recordXmls: [], credentials: {} };
  expect((await aeat.gateway.submitRecords(submission)).failure).toBe("unreachable");

  await installTestCertificate(company, getCompanyCredentials({ taxId: "B29000007" }));
  await issueAndSubmitInvoice();
  expect(await getStatus()).toMatchObject({ failure: "refused", failureMessage: expect.stringContaining("4112") });
  await installTestCertificate(company);
  await runDueJobs(server);
  expect(await getStatus()).toMatchObject({ pendingCount: 0, failure: null });
});

it("corrects a rejected record with the client's current data, then annuls the invoice", async () => {
  const { admin } = company;
  aeat.registry.unknownTaxIds.add("B29000015");
  const client = await addBillingClient(company, { taxId: "B29000015" });
  const params = await issueAndSubmitInvoice({ clientId: client.id });
  expect(await listAlertKinds()).toEqual(["verifactu_correction_due"]);

  await admin.call(clientEndpoints.update, { params: client, body: { taxId: "B29000007" } });
  await admin.call(invoiceEndpoints.correctRecord, { params, body: {} });
  expect((await admin.send(invoiceEndpoints.correctRecord, { params, body: {} })).status).toBe(409);
  expect(await admin.call(invoiceEndpoints.annul, { params, body: { reason: "Prueba" } })).toMatchObject({
    state: "annulled",
    outstandingAmount: 0,
  });
  await submitRecordsAfter(120);

  expect(await listRecords(params)).toMatchObject([
    { kind: "registration", status: "rejected", errorCode: "1110", receiptCode: null },
    { kind: "correction", status: "accepted" },
    { kind: "annulment", status: "accepted" },
  ]);
  expect(await listAlertKinds()).toEqual([]);
  expect(await admin.call(invoiceEndpoints.verify)).toMatchObject({ isValid: true, recordCount: 3 });
});

it("needs a certificate to enter the regime, and keeps the regime until the year ends", async () => {
  const updateSettings = async ({ admin }, body) => (await admin.send(companyEndpoints.update, { body })).error?.code;
  expect(await updateSettings(await createTestCompany(server), { invoicingRegime: "verifactu" })).toBe(
    "CERTIFICATE_MISSING",
  );
  await expect(
    issueTestInvoice(company, { lines: [{ concept: "Traslado", unitPrice: 1, vatRate: 7 }] }),
  ).rejects.toThrow("VAT_RATE_NOT_ALLOWED");

  await issueAndSubmitInvoice();
  expect(await updateSettings(company, { invoicingRegime: "exempt" })).toBe("REGIME_LOCKED");
  expect(await updateSettings(company, { taxId: "B29000007" })).toBe("TAX_ID_LOCKED");
  clock.setTime("2027-12-31T23:00:00Z");
  expect(await updateSettings(company, { invoicingRegime: "exempt" })).toBeUndefined();
});
