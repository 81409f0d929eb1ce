import { randomUUID } from "node:crypto";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import {
  addTestDriver,
  addTestService,
  advanceTestService,
  getTestService,
  sendDriverAction,
} from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
let company;
let driver;
let serviceId;

beforeEach(async () => {
  company = await createTestCompany(server);
  driver = await addTestDriver(company);
  serviceId = (await addTestService(company, driver.assignment)).id;
});

it("closes a service and offers its endKm as the vehicle's next reading", async () => {
  await advanceTestService(driver, serviceId, "closed");
  expect(await getTestService(company, { id: serviceId })).toMatchObject({
    state: "closed",
    startKm: 1000,
    endKm: 1060,
  });

  const { id } = await addTestService(company, driver.assignment);
  expect((await driver.call(serviceEndpoints.get, { params: { id } })).vehicle.odometerKm).toBe(1060);
});

it("rejects close when endKm is below startKm", async () => {
  await advanceTestService(driver, serviceId, "started");
  const result = await sendDriverAction(driver, serviceId, { type: "close", endKm: 999 });
  expect(result).toMatchObject({
    status: 400,
    error: { details: { fields: [{ field: "endKm", params: { startKm: 1000 } }] } },
  });
  expect((await getTestService(company, { id: serviceId })).state).toBe("started");
});

it("rejects start before confirm with 409", async () => {
  expect((await sendDriverAction(driver, serviceId, { type: "start", startKm: 10 })).status).toBe(409);
});

it("returns 404 to a driver who was never assigned", async () => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  expect((await sendDriverAction(otherDriver, serviceId, { type: "confirm" })).status).toBe(404);
});

it("applies concurrent actions with the same id once", async () => {
  const action = { id: randomUUID(), type: "confirm" };
  const results = await Promise.all([1, 2].map(() => sendDriverAction(driver, serviceId, action)));
  expect(results.map(({ status }) => status)).toEqual([200, 200]);
  expect(await getTestService(company, { id: serviceId })).toMatchObject({ state: "confirmed", version: 2 });
});

it("returns a declined service to draft with the reason", async () => {
  await sendDriverAction(driver, serviceId, { type: "decline", reason: "Estoy de baja" });
  expect(await getTestService(company, { id: serviceId })).toMatchObject({
    state: "draft",
    driverId: null,
    declineReason: "Estoy de baja",
  });
  expect((await driver.call(serviceEndpoints.list)).items).toEqual([]);
});
