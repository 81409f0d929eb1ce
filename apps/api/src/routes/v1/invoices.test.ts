import { createHash, randomUUID } from "node:crypto";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { addBillingClient, issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { readSheet } from "read-excel-file/node";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
beforeEach(() => server.clock.setTime("2027-08-09T22:30:00Z"));

const createInvoicingCompany = async (settings) => setUpInvoicing(await createTestCompany(server), settings);
const createLines = (unitPrice, fields) => [{ concept: "Traslado", unitPrice, ...fields }];
const rectifyInvoice = ({ admin }, params, body) =>
  admin.call(invoiceEndpoints.rectify, { params, body: { reason: "Error", ...body } });

it("numbers each series separately and chains all of them by the specified hash", async () => {
  const company = await createInvoicingCompany({ invoiceSeries: "a/27", invoiceStartNumber: 458 });
  const first = await issueTestInvoice(company);
  const invoices = [
    first,
    await issueTestInvoice(company, { clientId: null }),
    await rectifyInvoice(company, first),
    await issueTestInvoice(company),
  ];

  expect(invoices.map(({ type, fullNumber }) => `${type} ${fullNumber}`)).toEqual([
    "F1 A/27-000458",
    "F2 FS-000001",
    "R1 FR-000001",
    "F1 A/27-000459",
  ]);
  expect(first.hash).toBe(createHash("sha256").update("B12345674|A/27-000458|2027-08-10|110.00|").digest("hex"));
  expect(invoices[1].hash).toBe(
    createHash("sha256").update(`B12345674|FS-000001|2027-08-10|110.00|${first.hash}`).digest("hex"),
  );
  expect(invoices.map(({ prevHash }) => prevHash)).toEqual(["", ...invoices.slice(0, 3).map(({ hash }) => hash)]);

  const updateSettings = async (body) => (await company.admin.send(companyEndpoints.update, { body })).error?.code;
  expect(await updateSettings({ invoiceStartNumber: 900 })).toBe("SERIES_STARTED");
  expect(await updateSettings({ invoiceSeries: "FS" })).toBe("VALIDATION_FAILED");
  expect(await updateSettings({ invoiceSeries: "AÑO" })).toBe("VALIDATION_FAILED");
  await updateSettings({ invoiceSeries: "A/28", invoiceStartNumber: 1 });
  expect((await issueTestInvoice(company)).fullNumber).toBe("A/28-000001");
});

it("refuses to issue until the regime is set", async () => {
  const { admin } = await createTestCompany(server);
  const { error } = await admin.send(invoiceEndpoints.issue, { body: { lines: createLines(10) } });
  expect(error.code).toBe("INVOICING_NOT_CONFIGURED");
});

describe("refusals", async () => {
  const company = await createInvoicingCompany();
  const { admin, client } = company;
  const unpricedService = await addTestService(company);
  const services = [
    await addTestService(company, { price: 10 }),
    await addTestService(company, { price: 10, start: "2027-08-31T22:30:00Z" }),
  ];

  it.each([
    ["no lines", {}, "VALIDATION_FAILED"],
    ["5,001 lines", { lines: Array(5001).fill(createLines(1)[0]) }, "VALIDATION_FAILED"],
    ["an excessive total", { clientId: client.id, lines: createLines(1e6, { qty: 1e5 }) }, "VALIDATION_FAILED"],
    ["a future operation date", { lines: createLines(1), operationDate: "2027-08-11" }, "VALIDATION_FAILED"],
    ["a negative total", { lines: createLines(-1) }, "NEGATIVE_TOTAL"],
    ["a simplified total of 3,000.01", { lines: createLines(2727.28) }, "SIMPLIFIED_LIMIT_EXCEEDED"],
    ["a full invoice without a client", { lines: createLines(1), isSimplified: false }, "CLIENT_DATA_INCOMPLETE"],
    ["a service without a price", { serviceIds: [unpricedService.id] }, "SERVICE_NOT_PRICED"],
    ["services of two months", { serviceIds: services.map(({ id }) => id) }, "SERVICES_SPAN_MONTHS"],
  ])("refuses %s in the preview and at issue", async (_title, body, code) => {
    expect((await admin.send(invoiceEndpoints.preview, { body })).error.code).toBe(code);
    expect((await admin.send(invoiceEndpoints.issue, { body })).error.code).toBe(code);
    expect((await admin.call(invoiceEndpoints.list)).items).toEqual([]);
  });
});

it("issues a simplified invoice of exactly 3,000.00", async () => {
  const invoice = await issueTestInvoice(await createInvoicingCompany(), {
    clientId: null,
    lines: createLines(2727.2727),
  });
  expect(invoice).toMatchObject({ type: "F2", total: 3000 });
});

it("issues what it previewed, and keeps that content and PDF when client and company change", async () => {
  const company = await createInvoicingCompany();
  const { admin, client } = company;
  const body = { clientId: client.id, lines: [...createLines(14.5, { vatRate: 21 }), ...createLines(20.15)] };
  const preview = await admin.call(invoiceEndpoints.preview, { body });
  const params = await issueTestInvoice(company, body);
  const pdf = await admin.call(invoiceEndpoints.getPdf, { params });
  await admin.call(clientEndpoints.update, { params: client, body: { name: "Poniente S.A." } });
  await admin.call(companyEndpoints.update, { body: { name: "Otra S.L.", taxId: "B29000007" } });

  expect(preview).toMatchObject({ total: 39.72, base: 34.65, vat: 5.07, dueDate: "2027-09-09" });
  expect(await admin.call(invoiceEndpoints.get, { params })).toMatchObject({
    ...preview,
    issuer: { taxId: "B12345674" },
  });
  expect(pdf.bytes.toString("ascii", 0, 5)).toBe("%PDF-");
  expect((await admin.call(invoiceEndpoints.getPdf, { params })).bytes.equals(pdf.bytes)).toBe(true);
  expect((await admin.call(invoiceEndpoints.verify)).isValid).toBe(true);
});

it.each([
  ["2027-08-07T10:00:00Z", "prepaid", "2027-08-07"],
  ["2027-08-20T10:00:00Z", "prepaid", "2027-08-01"],
  ["2027-08-20T10:00:00Z", "account", "2027-08-10"],
])("dates the supply of a service at %s with payment %s on %s", async (start, paymentMethod, expected) => {
  const company = await createInvoicingCompany();
  const { id } = await addTestService(company, {
    price: 10,
    start,
    paymentMethod,
    contractedAt: "2027-08-01T10:00:00Z",
  });
  expect((await company.admin.call(invoiceEndpoints.preview, { body: { serviceIds: [id] } })).operationDate).toBe(
    expected,
  );
});

it("locks an invoiced service, reprices it by partial rectification and frees it by a total one", async () => {
  const company = await createInvoicingCompany();
  const { admin } = company;
  const params = await addTestService(company, { price: 100 });
  const body = { serviceIds: [params.id] };
  const invoice = await issueTestInvoice(company, body);
  expect((await admin.send(invoiceEndpoints.issue, { body })).error.code).toBe("SERVICE_INVOICED");
  expect((await admin.send(serviceEndpoints.update, { params, body: { price: 80 } })).error.code).toBe(
    "SERVICE_INVOICED",
  );

  expect(await rectifyInvoice(company, invoice, { corrections: [{ lineIndex: 0, unitPrice: 80 }] })).toMatchObject({
    base: -20,
    vat: -2,
    total: -22,
  });
  expect(await admin.call(serviceEndpoints.get, { params })).toMatchObject({ price: 80, invoiceId: invoice.id });
  expect(await admin.call(invoiceEndpoints.get, { params: invoice })).toMatchObject({
    state: "issued",
    outstandingAmount: 88,
  });

  expect(await rectifyInvoice(company, invoice, { cause: "data_error" })).toMatchObject({ type: "R4", total: -88 });
  expect(await admin.call(invoiceEndpoints.get, { params: invoice })).toMatchObject({
    state: "rectified",
    outstandingAmount: 0,
  });
  await expect(rectifyInvoice(company, invoice)).rejects.toThrow("INVALID_TRANSITION");
  expect((await issueTestInvoice(company, body)).total).toBe(88);
});

it("raises an alert from the cancellation of an invoiced service until its invoice is rectified", async () => {
  const company = await createInvoicingCompany();
  const { admin } = company;
  const params = await addTestService(company, { price: 100, paymentMethod: "prepaid" });
  const invoice = await issueTestInvoice(company, { serviceIds: [params.id] });
  await admin.call(serviceEndpoints.cancel, { params, body: { reason: "Vuelo cancelado" } });
  expect((await admin.call(alertEndpoints.list)).items).toMatchObject([
    { kind: "rectification_due", targetId: params.id },
  ]);

  await rectifyInvoice(company, invoice, { corrections: [{ lineIndex: 0, unitPrice: 30 }] });
  expect((await admin.call(alertEndpoints.list)).items).toEqual([]);
  expect((await admin.call(serviceEndpoints.get, { params })).cancellationFee).toBe(30);
  expect((await admin.call(invoiceEndpoints.get, { params: invoice })).outstandingAmount).toBe(-77);
});

it("replaces a simplified invoice without adding revenue, and restores it when the replacement is withdrawn", async () => {
  const company = await createInvoicingCompany();
  const { admin, client } = company;
  const service = await addTestService(company, { price: 100 });
  const params = await issueTestInvoice(company, { serviceIds: [service.id], clientId: null });
  await admin.call(invoiceEndpoints.addPayment, { params, body: { date: "2027-08-10", amount: 10 } });
  const replacement = await admin.call(invoiceEndpoints.replace, { params, body: { clientId: client.id } });

  expect(replacement).toMatchObject({ type: "F3", fullNumber: "F-000001", total: 110, outstandingAmount: 100 });
  expect((await admin.call(serviceEndpoints.get, { params: service })).invoiceId).toBe(replacement.id);
  expect(await admin.call(invoiceEndpoints.getFigures)).toMatchObject({ total: 110, outstandingAmount: 100 });
  expect((await admin.send(invoiceEndpoints.replace, { params, body: { clientId: client.id } })).status).toBe(409);

  expect(await rectifyInvoice(company, replacement, { cause: "data_error" })).toMatchObject({
    type: "F3",
    total: -110,
  });
  expect(await admin.call(invoiceEndpoints.get, { params })).toMatchObject({ state: "issued", outstandingAmount: 100 });
  expect(await admin.call(invoiceEndpoints.getFigures)).toMatchObject({ total: 110, outstandingAmount: 100 });
});

it("counts cash collected after issue and recorded payments, and lists the rest once it is overdue", async () => {
  const company = await createInvoicingCompany();
  const { admin } = company;
  const driver = await addTestDriver(company);
  const service = await addTestService(company, { price: 100, paymentMethod: "cash", ...driver.assignment });
  const params = await issueTestInvoice(company, { serviceIds: [service.id], dueDate: "2027-08-10" });
  const listOverdue = async () => (await admin.call(invoiceEndpoints.list, { query: { status: "overdue" } })).items;
  await advanceTestService(driver, service.id, "started");
  await sendDriverAction(driver, service.id, {
    type: "close",
    endKm: 1060,
    collectedAmount: 50,
    occurredAt: "2027-08-07T12:00:00Z",
  });
  expect(await listOverdue()).toEqual([]);
  server.clock.setTime("2027-08-10T22:30:00Z");
  expect(await listOverdue()).toMatchObject([{ outstandingAmount: 60 }]);

  const body = { id: randomUUID(), date: "2027-08-11", amount: 60 };
  expect((await admin.send(invoiceEndpoints.addPayment, { params, body: { ...body, amount: 60.01 } })).status).toBe(
    400,
  );
  await admin.call(invoiceEndpoints.addPayment, { params, body });
  const { payments } = await admin.call(invoiceEndpoints.addPayment, { params, body });
  expect(payments).toMatchObject([
    { method: "cash", amount: 50 },
    { method: "transfer", amount: 60 },
  ]);
  expect(await listOverdue()).toEqual([]);

  await admin.call(invoiceEndpoints.removePayment, { params: { id: params.id, invoicePaymentId: payments[1].id } });
  expect(await listOverdue()).toHaveLength(1);
});

it("shows a partner only the invoices whose every line is their agency's, without office fields", async () => {
  const company = await createInvoicingCompany();
  const { admin } = company;
  const { id: agencyId } = await admin.call(agencyEndpoints.create, { body: { name: "Levante", commissionRate: 10 } });
  const partner = await addTestUser(company, { role: "partner", agencyId });
  const addServiceId = async (fields) => (await addTestService(company, { price: 50, agencyId, ...fields })).id;
  const ownInvoice = await issueTestInvoice(company, { serviceIds: [await addServiceId()], isSimplified: true });
  const hiddenInvoices = [
    await issueTestInvoice(company, { serviceIds: [await addServiceId(), await addServiceId({ agencyId: null })] }),
    await issueTestInvoice(company, { serviceIds: [await addServiceId()], lines: createLines(5) }),
  ];

  expect((await partner.call(invoiceEndpoints.list)).items).toMatchObject([{ id: ownInvoice.id }]);
  expect(await partner.call(invoiceEndpoints.get, { params: ownInvoice })).not.toHaveProperty("payments");
  expect((await partner.send(invoiceEndpoints.getPdf, { params: ownInvoice })).status).toBe(200);
  const replacement = await admin.call(invoiceEndpoints.replace, {
    params: ownInvoice,
    body: { clientId: company.client.id },
  });
  await admin.call(serviceEndpoints.update, {
    params: { id: ownInvoice.lines[0].serviceId },
    body: { agencyId: null },
  });
  for (const params of [...hiddenInvoices, ownInvoice, replacement]) {
    expect((await partner.send(invoiceEndpoints.get, { params })).status).toBe(404);
    expect((await partner.send(invoiceEndpoints.getPdf, { params })).status).toBe(404);
  }
});

it("emails the stored PDF once, in the client's language, and records only a delivered message", async () => {
  const company = await createInvoicingCompany();
  const params = await issueTestInvoice(company, {
    clientId: (await addBillingClient(company, { language: "en" })).id,
  });
  const body = { id: randomUUID(), email: "accounts@test.example" };
  server.smtp.mode = "fail";
  const { error } = await company.admin.send(invoiceEndpoints.send, { params, body });
  server.smtp.mode = "accept";
  expect(error.code).toBe("MAIL_FAILED");
  expect((await company.admin.call(invoiceEndpoints.get, { params })).emailedAt).toBeNull();

  await company.admin.call(invoiceEndpoints.send, { params, body });
  expect((await company.admin.call(invoiceEndpoints.send, { params, body })).emailedAt).not.toBeNull();
  expect(server.smtp.listMessages(body.email)).toMatchObject([
    { subject: "Invoice F-000001 · Traslados Prueba S.L.", attachments: [{ filename: "F-000001.pdf" }] },
  ]);
});

it("exports the book with one row per invoice and rate, in order of issue", async () => {
  const company = await createInvoicingCompany();
  const lines = [...createLines(100), ...createLines(10, { vatRate: 21 })];
  const params = await issueTestInvoice(company, { clientId: null, lines });
  await company.admin.call(invoiceEndpoints.replace, { params, body: { clientId: company.client.id } });
  const { bytes } = await company.admin.call(invoiceEndpoints.exportBook, {
    query: { from: "2027-07-01", to: "2027-09-30" },
  });

  expect((await readSheet(bytes)).slice(1).map((row) => [...row.slice(0, 2), ...row.slice(-4)])).toEqual([
    ["FS-000001", new Date("2027-08-10"), 10, 100, 10, 110],
    ["FS-000001", new Date("2027-08-10"), 21, 10, 2.1, 12.1],
    ["F-000001", new Date("2027-08-10"), 10, 0, 0, 0],
    ["F-000001", new Date("2027-08-10"), 21, 0, 0, 0],
  ]);
});
