import { createDispatchScenario } from "@traslia/dev/testing/dispatch-scenario";
import { addTestDocument } from "@traslia/dev/testing/test-documents";
import { addTestDriver, addTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { documentEndpoints } from "@traslia/shared/contract/documents";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { fileEndpoints } from "@traslia/shared/contract/files";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
let company, admin, driver, driverId, vehicleId;

beforeEach(async () => {
  ({ company, admin, driver, driverId, vehicleId } = await createDispatchScenario(server));
});

async function assignService(start) {
  return admin.send(serviceEndpoints.update, {
    params: await addTestService(company, { start }),
    body: driver.assignment,
  });
}

it.each([
  ["the last minute of the expiry day", "Europe/Madrid", "2027-08-07", "2027-08-07T23:59:00+02:00", 200],
  ["00:30 local time, still the expiry day in UTC", "Europe/Madrid", "2027-08-07", "2027-08-08T00:30:00+02:00", 409],
  ["the same instant in the Canaries", "Atlantic/Canary", "2027-08-07", "2027-08-08T00:30:00+02:00", 200],
  ["midnight in the Canaries", "Atlantic/Canary", "2027-08-07", "2027-08-08T00:00:00+01:00", 409],
  ["the end of the 23-hour day", "Europe/Madrid", "2027-03-28", "2027-03-28T23:59:00+02:00", 200],
  ["midnight after the 23-hour day", "Europe/Madrid", "2027-03-28", "2027-03-29T00:00:00+02:00", 409],
  ["the end of the 25-hour day", "Europe/Madrid", "2027-10-31", "2027-10-31T23:59:00+01:00", 200],
  ["midnight after the 25-hour day", "Europe/Madrid", "2027-10-31", "2027-11-01T00:00:00+01:00", 409],
])("checks the service's date and today's at %s", async (_title, timeZone, expiry, instant, expectedStatus) => {
  server.clock.setTime("2027-03-01T10:00Z");
  await admin.call(companyEndpoints.update, { body: { timeZone } });
  const params = await addTestDocument(company, vehicleId, "insurance", expiry);
  expect((await assignService(instant)).status).toBe(expectedStatus);

  server.clock.setTime(instant);
  expect((await assignService("2027-03-01T10:00:00Z")).status).toBe(expectedStatus);
  expect((await admin.call(documentEndpoints.get, { params })).status).toBe(
    expectedStatus === 200 ? "expiring" : "expired",
  );
});

it("blocks creating and moving a service, and names the document", async () => {
  await addTestDocument(company, driverId, "cap", "2027-08-09");
  const body = { start: "2027-08-10T09:00:00Z" };
  await expect(addTestService(company, { ...body, driverId })).rejects.toThrow("409 DOCUMENT_EXPIRED");

  const params = await addTestService(company, driver.assignment);
  expect((await admin.send(serviceEndpoints.update, { params, body })).error).toMatchObject({
    code: "DOCUMENT_EXPIRED",
    details: { params: { type: "cap", expiry: "2027-08-09" } },
  });
});

it("counts a renewal entered before the old document lapses, and keeps the old one as history", async () => {
  await addTestDocument(company, driverId, "licence", "2027-08-09");
  await addTestDocument(company, vehicleId, "insurance", "2030-01-01");
  const renewal = await addTestDocument(company, driverId, "licence", "2032-08-09");
  server.clock.setTime("2027-08-20T10:00Z");

  expect((await assignService("2027-08-21T10:00:00Z")).status).toBe(200);
  expect(await admin.call(driverEndpoints.get, { params: { id: driverId } })).toMatchObject({
    licenceExpiry: "2032-08-09",
    capExpiry: null,
    accountStatus: "active",
  });
  const { items } = await admin.call(documentEndpoints.list, { query: { ownerId: driverId } });
  expect(items.map(({ status }) => status)).toEqual(["valid", "superseded"]);

  await admin.call(documentEndpoints.remove, { params: renewal });
  expect((await assignService("2027-08-22T10:00:00Z")).status).toBe(409);
});

it("leaves one current document after concurrent renewals and after a corrected expiry", async () => {
  const listStatuses = async () => (await admin.call(documentEndpoints.list)).items.map(({ status }) => status);
  const [params] = await Promise.all(
    ["2030-01-01", "2029-01-01", "2029-01-01"].map((expiry) =>
      addTestDocument(company, vehicleId, "insurance", expiry),
    ),
  );
  expect(await listStatuses()).toEqual(["valid", "superseded", "superseded"]);

  expect((await admin.call(documentEndpoints.update, { params, body: { expiry: "2020-01-01" } })).status).toBe(
    "superseded",
  );
  expect(await listStatuses()).toEqual(["valid", "superseded", "superseded"]);
});

it("stores a new driver's expiries as documents, once, and deletes them with the driver", async () => {
  const body = { id: crypto.randomUUID(), name: "Omar Benali", taxId: "12345678-z", capExpiry: "2029-01-31" };
  await admin.call(driverEndpoints.create, { body });
  expect(await admin.call(driverEndpoints.create, { body })).toMatchObject({
    taxId: "12345678Z",
    capExpiry: "2029-01-31",
    accountStatus: "none",
  });
  expect((await admin.call(documentEndpoints.list)).items).toMatchObject([{ ownerId: body.id, type: "cap" }]);

  await admin.call(driverEndpoints.remove, { params: body });
  expect((await admin.call(documentEndpoints.list)).items).toEqual([]);
});

it("warns when the vehicle's authorisation does not cover the service", async () => {
  await addTestDocument(company, vehicleId, "authorization", "2029-01-01", {
    authorizationKind: "vtc",
    number: "114823",
  });
  expect((await admin.call(vehicleEndpoints.get, { params: { id: vehicleId } })).authorization).toEqual({
    kind: "vtc",
    number: "114823",
  });
  const params = await addTestService(company, { ...driver.assignment, kind: "taxi" });
  expect(params).toMatchObject({ state: "assigned", warnings: [{ code: "VEHICLE_NOT_AUTHORIZED" }] });
  expect((await admin.call(serviceEndpoints.update, { params, body: { kind: "transfer" } })).warnings).toEqual([]);
});

it.each([
  [{ type: "cap" }, "type"],
  [{ type: "authorization" }, "authorizationKind"],
  [{ expiry: "2027-02-30" }, "expiry"],
])("rejects %j on creation and on update", async (fields, field) => {
  const params = await addTestDocument(company, vehicleId, "insurance", "2028-01-01");
  const body = { ownerType: "vehicle", ownerId: vehicleId, type: "insurance", expiry: "2029-01-01", ...fields };
  for (const endpoint of [documentEndpoints.create, documentEndpoints.update]) {
    expect(await admin.send(endpoint, { params, body })).toMatchObject({
      status: 400,
      error: { details: { fields: [{ field }] } },
    });
  }
  expect((await admin.call(documentEndpoints.list)).items).toEqual([params]);
});

it("shows a driver only their own documents and files", async () => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  const file = await admin.call(fileEndpoints.upload, {
    body: { purpose: "document", file: new File(["%PDF-1.7\n%%EOF"], "cap.pdf") },
  });
  const document = await addTestDocument(company, driverId, "cap", "2029-01-01", { fileId: file.id });
  await addTestDocument(company, vehicleId, "insurance", "2029-01-01");

  expect(document.fileUrl).toContain(file.id);
  expect((await driver.call(documentEndpoints.list)).items).toEqual([document]);
  expect((await driver.send(fileEndpoints.download, { params: file })).status).toBe(200);
  expect((await otherDriver.call(documentEndpoints.list, { query: { ownerId: driverId } })).items).toEqual([]);
  expect((await otherDriver.send(fileEndpoints.download, { params: file })).status).toBe(404);
});
