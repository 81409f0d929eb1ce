import { MARKUP_TEXT } from "@traslia/dev/testing/extreme-values";
import { addClosedTestService, readExportedRows } from "@traslia/dev/testing/finance-records";
import { runDueJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { createTestPhoto } from "@traslia/dev/testing/test-images";
import { addBillingClient, issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { fileEndpoints } from "@traslia/shared/contract/files";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { userEndpoints } from "@traslia/shared/contract/users";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { XMLValidator } from "fast-xml-parser";
import { extractText } from "unpdf";
import { expect, it } from "vitest";

const [FIRST_LINE] = MARKUP_TEXT.split("\r");

const server = await setUpTestServer();
const party = { name: MARKUP_TEXT, address: MARKUP_TEXT };
const company = await setUpInvoicing(await createTestCompany(server), { ...party, invoicingRegime: "verifactu" });
const { admin } = company;
const driver = await addTestDriver(company, MARKUP_TEXT);
await admin.call(vehicleEndpoints.update, { params: driver.vehicle, body: { model: MARKUP_TEXT } });
const service = await addTestService(company, {
  ...driver.assignment,
  pickup: MARKUP_TEXT,
  passengers: [{ name: MARKUP_TEXT }],
});
await advanceTestService(driver, service.id, "started");
const invoice = await issueTestInvoice(company, {
  clientId: (await addBillingClient(company, party)).id,
  lines: [{ concept: MARKUP_TEXT, unitPrice: 100 }],
});
const trip = { start: service.start, pickup: MARKUP_TEXT, dropoff: `${MARKUP_TEXT} 2`, notes: MARKUP_TEXT, price: 100 };
const quote = await admin.call(quoteEndpoints.create, {
  body: { ...trip, clientId: invoice.clientId, passengerName: MARKUP_TEXT, vatRate: 10, validUntil: "2099-01-01" },
});
const agency = await admin.call(agencyEndpoints.create, { body: { name: MARKUP_TEXT, commissionRate: 10 } });
await addClosedTestService(company, await addTestDriver(company), { ...trip, agencyId: agency.id });
const period = { from: "2000-01-01", to: "2099-01-01" };
const settlement = await admin.call(settlementEndpoints.issue, {
  body: { ...period, partyType: "agency", partyId: agency.id },
});

it.each([
  { ...quoteEndpoints.getPdf, record: quote },
  { ...settlementEndpoints.getPdf, record: settlement },
  { ...invoiceEndpoints.getPdf, record: invoice },
  { ...voucherEndpoints.getPdf, record: service },
  { ...routeSheetEndpoints.getPdf, record: service },
  serviceBatchEndpoints.printDay,
])("prints markup as text in $path", async (endpoint) => {
  const { bytes } = await admin.call(endpoint, { params: endpoint.record, query: { date: "2027-08-07" } });
  expect((await extractText(new Uint8Array(bytes), { mergePages: true })).text).toContain(FIRST_LINE);
});

const isWorkbookExport = ({ method, path }) => method === "GET" && /(?<!company)\/(export|book)$/.test(path);

it.each(allEndpoints.filter(isWorkbookExport))("writes a formula as text in $path", async (endpoint) => {
  const query = { ...period, date: "2027-08-07", month: "2027-08", groupBy: "agency" };
  const rows = await readExportedRows(await admin.call(endpoint, { params: settlement, query }));
  expect(rows.flatMap(Object.values)).toContainEqual(expect.stringContaining(FIRST_LINE));
});

it("adds no email header or recipient for a line break in the subject", async () => {
  const email = "ana@test.example";
  await admin.call(invoiceEndpoints.send, { params: invoice, body: { email } });
  await admin.call(quoteEndpoints.send, { params: quote, body: { email, message: MARKUP_TEXT } });
  await admin.call(userEndpoints.invite, { body: { name: MARKUP_TEXT, email, role: "dispatcher", sendEmail: true } });
  await runDueJobs(server);
  const expectedMessage = {
    to: email,
    subject: expect.stringContaining("Bcc:"),
    text: expect.stringContaining(FIRST_LINE),
  };
  expect(server.smtp.messages).toMatchObject(Array(3).fill(expectedMessage));
});

it("sends the tax agency well-formed XML with the same text", async () => {
  await runDueJobs(server);
  const [{ requestXml, records }] = server.aeat.listExchanges(company.id);
  expect(XMLValidator.validate(requestXml)).toBe(true);
  expect(records[0].DescripcionOperacion).toContain(FIRST_LINE);
  expect(records[0].Destinatarios.IDDestinatario.NombreRazon).toContain(FIRST_LINE);
});

it("registers a service whose addresses and holder contain markup", async () => {
  server.clock.setTime("2027-08-06T10:00:00Z");
  const municipalities = { pickupMunicipalityCode: "29067", dropoffMunicipalityCode: "29069" };
  await admin.call(companyEndpoints.update, { body: { municipalityCode: "29067", isVtcAutomatic: false } });
  const params = await addTestService(company, { ...trip, ...municipalities, ...driver.assignment, kind: "vtc" });
  const { vtcRef } = await admin.call(vtcEndpoints.communicate, { params, body: {} });
  expect(server.vtcRegister.registry.servicesById.get(vtcRef)).toMatchObject({
    direccioninicio: expect.stringContaining(FIRST_LINE),
    nombtitular: expect.stringContaining(FIRST_LINE),
  });
});

it("escapes the company, driver, vehicle and address on the status page", async () => {
  server.clock.setTime(service.start);
  const page = await (await fetch((await admin.call(voucherEndpoints.getStatusLink, { params: service })).url)).text();
  expect(page).toContain("=1+1&lt;script");
  expect(page).not.toContain("=1+1<");
});

it("reduces a download's file name to safe characters", async () => {
  const file = new File([await createTestPhoto()], `../${MARKUP_TEXT}.jpeg`);
  const params = await admin.call(fileEndpoints.upload, { body: { purpose: "document", file } });
  const { headers } = await admin.send(fileEndpoints.download, { params });
  expect(headers.get("Content-Disposition")).toMatch(/^attachment; filename="?[\w-][\w.-]+\.jpeg"?$/);
});
