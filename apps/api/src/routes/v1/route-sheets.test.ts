import { createHash } from "node:crypto";
import { runWithConcurrentUpdate } from "@traslia/dev/testing/concurrent-update";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { documentEndpoints } from "@traslia/shared/contract/documents";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { serializeRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { expect, it } from "vitest";

const company = await createTestCompany(await setUpTestServer());
const { admin } = company;
const driver = await addTestDriver(company);
const { driverId, vehicleId } = driver.assignment;
const client = await admin.call(clientEndpoints.create, { body: { name: "Viajes Levante S.A.", taxId: "A12345674" } });
const agency = await admin.call(agencyEndpoints.create, { body: { name: "Hotel Miramar", commissionRate: 10 } });

const addService = () => addTestService(company, { ...driver.assignment, clientId: client.id, agencyId: agency.id });
const getSheet = ({ id }) => driver.call(routeSheetEndpoints.get, { params: { id } });

it("generates the sheet at assignment, with a hash over its content and a readable QR payload", async () => {
  const service = await addService();
  const sheet = await getSheet(service);

  expect(sheet).toMatchObject({
    contractNumber: service.contractNumber,
    companyTaxId: "B12345674",
    clientName: "Viajes Levante S.A.",
    clientTaxId: "A12345674",
    intermediaryName: "Hotel Miramar",
    estimatedEnd: "2027-08-07T10:51:00.000Z",
    routeSheetHash: service.routeSheetHash,
  });
  expect(sheet.routeSheetHash).toBe(createHash("sha256").update(serializeRouteSheet(sheet)).digest("hex"));
  for (const value of [
    service.id,
    driver.vehicle.plate,
    "Nuria Campos",
    "2027-08-07T12:00:00+02:00",
    sheet.routeSheetHash,
  ]) {
    expect(sheet.qrPayload).toContain(value);
  }
});

const authorization = {
  ownerType: "vehicle",
  ownerId: vehicleId,
  type: "authorization",
  authorizationKind: "vd",
  expiry: "2099-01-01",
};

it.each([
  ["driverName", "Nuria Peña", driverEndpoints.update, driverId, { name: "Nuria Peña" }],
  ["plate", "7710LXF", vehicleEndpoints.update, vehicleId, { plate: "7710-lxf" }],
  ["clientTaxId", "12345678Z", clientEndpoints.update, client.id, { taxId: "12345678Z" }],
  ["intermediaryName", "Hotel Faro", agencyEndpoints.update, agency.id, { name: "Hotel Faro" }],
  ["companyName", "Costa S.L.", companyEndpoints.update, undefined, { name: "Costa S.L." }],
  ["authorizationNumber", "11482419", documentEndpoints.create, undefined, { ...authorization, number: "11482419" }],
])("regenerates open sheets and keeps closed ones when %s changes", async (field, expected, endpoint, id, body) => {
  const [openService, closedService] = [await addService(), await addService()];
  await advanceTestService(driver, openService.id, "confirmed");
  await advanceTestService(driver, closedService.id, "closed");
  const closedSheet = await getSheet(closedService);
  await admin.call(endpoint, { params: { id }, body });

  const { state, routeSheet } = await driver.call(serviceEndpoints.get, { params: openService });
  expect([state, routeSheet[field]]).toEqual(["confirmed", expected]);
  expect(routeSheet.routeSheetHash).not.toBe(openService.routeSheetHash);
  expect(await getSheet(closedService)).toEqual(closedSheet);
});

it("changes the hash only for fields that the sheet shows", async () => {
  const service = await addService();
  const getHashAfter = async (body) =>
    (await admin.call(serviceEndpoints.update, { params: service, body })).routeSheetHash;
  expect(await getHashAfter({ notes: "Child seat", price: 80 })).toBe(service.routeSheetHash);
  expect(await getHashAfter({ dropoff: "Ronda" })).not.toBe(service.routeSheetHash);
  expect(await getHashAfter({ driverId: null })).toBeNull();
  expect((await admin.send(routeSheetEndpoints.get, { params: service })).error.code).toBe("SERVICE_NOT_ASSIGNED");
  expect((await driver.send(routeSheetEndpoints.get, { params: service })).status).toBe(404);
});

it("renders the PDF for the longest values that the contract allows", async () => {
  const longNameDriver = await addTestDriver(company, "Ж".repeat(200));
  const passengers = Array.from({ length: 100 }, () => ({ name: "Łukasz Şahin Παπαδόπουλος ".repeat(7) }));
  const service = await addTestService(company, { ...longNameDriver.assignment, passengers });
  const { bytes, fileName } = await longNameDriver.call(routeSheetEndpoints.getPdf, { params: service });
  expect([fileName, String(bytes.subarray(0, 5))]).toEqual([`Hoja-de-ruta-${service.contractNumber}.pdf`, "%PDF-"]);
});

it("keeps the sheet of a service that closes while its driver is being renamed", async () => {
  const service = await addService();
  const sheet = await getSheet(service);
  const update = { table: "services", id: service.id, assignments: "state = 'closed'" };
  await runWithConcurrentUpdate(company.server, update, () =>
    admin.call(driverEndpoints.update, { params: { id: driverId }, body: { name: "Nuria Soler" } }),
  );
  expect(await getSheet(service)).toEqual(sheet);
});

it.each(["get", "getPdf"])("returns 404 from %s to a driver of another service", async (endpointName) => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  const { status } = await otherDriver.send(routeSheetEndpoints[endpointName], { params: await addService() });
  expect(status).toBe(404);
});
