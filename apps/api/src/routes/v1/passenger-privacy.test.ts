import { addClosedTestService } from "@traslia/dev/testing/finance-records";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { findTablesContaining } from "@traslia/dev/testing/search-database";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addBillingClient, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { addAcceptedTestRequest, addTestPartner, addTestRequest } from "@traslia/dev/testing/test-requests";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { importEndpoints } from "@traslia/shared/contract/imports";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { expect, it } from "vitest";

const server = await setUpTestServer();

const PASSENGER = { name: "Íñigo Zubizarreta", phone: "+34600111222", count: 1 };
const COMPANION = { name: "Marta Olano", phone: "+34600333444", count: 1 };
const IDENTITY = { name: "inigo  ZUBIZARRETA", phone: "600 111 222" };
const PERSONAL_DATA_PATTERN = "zubizarreta|600111222|wheelchair|UX5043";

async function setUpPassenger() {
  server.clock.setTime("2027-08-07T12:00:00Z");
  const company = await setUpInvoicing(await createTestCompany(server));
  const driver = await addTestDriver(company);
  const service = await addClosedTestService(company, driver, {
    passengers: [PASSENGER, COMPANION],
    notes: "Wheelchair",
    flightNumber: "UX5043",
    price: 80,
    clientId: company.client.id,
  });
  const booking = {
    start: service.start,
    pickup: "Nerja",
    dropoff: "Ronda",
    passengerName: PASSENGER.name,
    notes: "Wheelchair",
  };
  await company.admin.call(quoteEndpoints.create, {
    body: { ...booking, clientId: company.client.id, price: 80, vatRate: 10, validUntil: "2027-09-01" },
  });
  return { company, admin: company.admin, driver, params: { id: service.id } };
}

async function runRetentionAt(instant) {
  server.clock.setTime(instant);
  await runScheduledJobs(server, ["enforce-retention"]);
}

it("exports a passenger's bookings without companions or namesakes", async () => {
  const { company, admin } = await setUpPassenger();
  await addTestService(company, { passengers: [{ ...PASSENGER, phone: "+34600999888" }] });
  const text = (await admin.call(privacyEndpoints.exportPassenger, { body: IDENTITY })).bytes.toString();
  expect(JSON.parse(text).services).toMatchObject([{ passengers: [PASSENGER], flightNumber: "UX5043" }]);
  expect(JSON.parse(text).otherBookings[0]).toMatchObject({ dropoff: "Ronda" });
  expect(text).not.toContain(COMPANION.name);
});

it("erases every copy, keeps the invoice, and keeps the route sheet until its retention ends", async () => {
  const otherCompany = (await setUpPassenger()).company;
  const { company, admin, driver, params } = await setUpPassenger();
  await sendDriverAction(driver, params.id, { type: "add_incident", text: "Inigo Zubizarreta olvidó una maleta" });
  await addBillingClient(company, { kind: "person", name: PASSENGER.name, phone: PASSENGER.phone, taxId: null });
  await admin.call(invoiceEndpoints.issue, { body: { clientId: company.client.id, serviceIds: [params.id] } });
  const openService = await addTestService(company, { passengers: [PASSENGER] });
  const sheet = await admin.call(routeSheetEndpoints.get, { params });

  expect(await admin.send(privacyEndpoints.erasePassenger, { body: IDENTITY })).toMatchObject({
    error: { code: "ERASURE_BLOCKED" },
  });
  await admin.call(serviceEndpoints.update, { params: { id: openService.id }, body: { passengers: [COMPANION] } });
  await admin.call(privacyEndpoints.erasePassenger, { body: IDENTITY });

  const service = await admin.call(serviceEndpoints.get, { params });
  expect(service).toMatchObject({
    price: 80,
    passengers: [{ name: "***", phone: null }, COMPANION],
    incidents: [{ text: "*** olvidó una maleta" }],
  });
  expect((await admin.call(serviceEndpoints.list, { query: { search: "zubizarreta" } })).items).toEqual([]);
  expect(await findTablesContaining(company, "600111222|wheelchair|UX5043")).toEqual([]);
  expect(await findTablesContaining(company, PERSONAL_DATA_PATTERN)).toEqual(["invoices", "services"]);
  await runRetentionAt("2028-08-07T12:00:00Z");
  expect(await admin.call(routeSheetEndpoints.get, { params })).toEqual(sheet);

  await runRetentionAt("2028-08-20T12:00:00Z");
  expect(await findTablesContaining(company, PERSONAL_DATA_PATTERN)).toEqual(["invoices"]);
  expect(await findTablesContaining(otherCompany, PERSONAL_DATA_PATTERN)).toContain("services");
});

it("erases requests and imported lists", async () => {
  server.clock.setTime("2027-08-06T12:00:00Z");
  const company = await createTestCompany(server);
  const { admin } = company;
  const partner = await addTestPartner(company);
  const request = { passengerName: PASSENGER.name, passengerPhone: PASSENGER.phone, notes: "Wheelchair" };
  await addTestRequest(partner, request);
  await addAcceptedTestRequest(company, partner, request);
  const file = new File(
    [`Referencia;Fecha;Hora;Origen;Destino;Pasajero;Pax\nR1;09/08/2027;10:00;Nerja;Ronda;${PASSENGER.name};1`],
    "list.csv",
  );
  const uploadList = () => admin.call(importEndpoints.create, { body: { file, agencyId: partner.user.agencyId } });
  await admin.call(importEndpoints.apply, { params: { id: (await uploadList()).id }, body: {} });
  await uploadList();
  for (const { id } of (await admin.call(privacyEndpoints.findPassenger, { body: IDENTITY })).services)
    await admin.call(serviceEndpoints.cancel, { params: { id }, body: { reason: `${PASSENGER.name} is ill` } });
  expect(await findTablesContaining(company, PERSONAL_DATA_PATTERN)).toEqual(
    expect.arrayContaining(["imported_bookings", "transfer_requests"]),
  );

  await admin.call(privacyEndpoints.erasePassenger, { body: IDENTITY });
  const binaryPattern = Buffer.from("Zubizarreta").toString("hex");
  expect(await findTablesContaining(company, `${PERSONAL_DATA_PATTERN}|${binaryPattern}`)).toEqual([]);
});

it("erases all passengers after the company's retention period", async () => {
  const { company, admin } = await setUpPassenger();
  expect(await admin.send(companyEndpoints.update, { body: { passengerRetentionMonths: 12 } })).toMatchObject({
    status: 400,
  });
  await admin.call(companyEndpoints.update, { body: { passengerRetentionMonths: 24 } });
  await runRetentionAt("2029-08-06T12:00:00Z");
  expect(await findTablesContaining(company, PERSONAL_DATA_PATTERN)).toEqual(
    expect.arrayContaining(["quotes", "services"]),
  );
  await runRetentionAt("2029-08-20T12:00:00Z");
  expect(await findTablesContaining(company, `${PERSONAL_DATA_PATTERN}|olano`)).toEqual([]);
});
