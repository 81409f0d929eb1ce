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
import { companyEndpoints } from "@traslia/shared/contract/company";
import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { handoverEndpoints } from "@traslia/shared/contract/handovers";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, expect, it } from "vitest";

const TOLL = { type: "add_expense", category: "toll", amount: 4.1 };

const company = await createTestCompany(await setUpTestServer());
const { admin } = company;
let driver;
let service;

beforeEach(async () => {
  driver = await addTestDriver(company);
  service = await addTestService(company, { ...driver.assignment, paymentMethod: "cash", price: 50 });
});

const sendUpdate = (body) => admin.send(serviceEndpoints.update, { params: service, body });
const getLastHistoryEntry = async () => (await admin.call(serviceEndpoints.listHistory, { params: service })).items[0];

it("corrects the km and payment of a closed service, and records the old values", async () => {
  expect((await sendUpdate({ endKm: 1070 })).status).toBe(409);
  await advanceTestService(driver, service.id, "closed");
  expect((await sendUpdate({ startKm: 1061 })).status).toBe(400);

  expect((await sendUpdate({ endKm: 1070, collectedAmount: 55 })).data).toMatchObject({
    endKm: 1070,
    collectedAmount: 55,
  });
  expect(await getLastHistoryEntry()).toMatchObject({
    action: "correct",
    changes: { endKm: { from: 1060, to: 1070 } },
  });
});

it("corrects and deletes an expense", async () => {
  const [expense] = (await sendDriverAction(driver, service.id, TOLL)).data.expenses;
  const request = { params: expense, body: { amount: 41, version: expense.version } };
  await admin.call(expenseEndpoints.update, request);
  expect((await getLastHistoryEntry()).changes).toEqual({ amount: { from: 4.1, to: 41 } });
  expect((await admin.send(expenseEndpoints.update, request)).error.code).toBe("VERSION_CONFLICT");

  await admin.call(expenseEndpoints.remove, { params: expense });
  expect((await getTestService(company, service)).expenses).toEqual([]);
});

it("keeps km and expenses with the first driver and vehicle after a hand-over", async () => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  await advanceTestService(driver, service.id, "started");
  for (const action of [{ type: "arrive" }, TOLL]) await sendDriverAction(driver, service.id, action);
  const handover = { ...otherDriver.assignment, reason: "Avería" };
  expect((await sendUpdate({ ...handover, handoverKm: 999 })).error.details.fields[0].field).toBe("handoverKm");
  await sendUpdate({ ...handover, handoverKm: 1012 });

  const { handovers, ...handedService } = await getTestService(company, service);
  expect(handedService).toMatchObject({
    state: "assigned",
    startKm: null,
    arrivedAt: null,
    expenses: [{ driverId: driver.user.driverId }],
  });
  expect(handovers).toMatchObject([{ ...driver.assignment, startKm: 1000, endKm: 1012, reason: "Avería" }]);

  await admin.call(handoverEndpoints.update, { params: handovers[0], body: { endKm: 1015 } });
  expect((await admin.call(vehicleEndpoints.get, { params: driver.vehicle })).odometerKm).toBe(1015);
});

it("closes for a driver only with allowOfficeClose", async () => {
  const body = { id: randomUUID(), reason: "Móvil sin batería", endKm: 540, outcome: "no_show" };
  const closeService = (fields) =>
    admin.send(serviceEndpoints.closeForDriver, { params: service, body: { ...body, ...fields } });
  expect((await closeService()).error.code).toBe("OFFICE_CLOSE_DISABLED");
  await admin.call(companyEndpoints.update, { body: { allowOfficeClose: true } });
  expect((await closeService()).error.details.fields[0].field).toBe("startKm");

  const { data } = await closeService({ startKm: 500 });
  expect(data).toMatchObject({ state: "closed", outcome: "no_show", startKm: 500, endKm: 540 });
  expect((await closeService({ startKm: 500 })).data).toEqual(data);
  expect(await getLastHistoryEntry()).toMatchObject({
    action: "office_close",
    reason: body.reason,
    userName: "Ana Admin",
  });
});

it("puts a driver's expenses and cash in the month of the service, whatever the device's clock says", async () => {
  await advanceTestService(driver, service.id, "started");
  for (const action of [TOLL, { type: "close", endKm: 1060, collectedAmount: 55 }]) {
    await sendDriverAction(driver, service.id, { ...action, occurredAt: "2027-09-15T10:00:00Z" });
  }
  const getCash = (month, user = driver) =>
    user.call(driverDayEndpoints.getCash, { query: { from: `${month}-01`, to: `${month}-30` } });
  expect(await getCash("2027-08")).toMatchObject({ expenses: [{ amount: 4.1 }], collections: [{ amount: 55 }] });
  expect(await getCash("2027-09")).toEqual({ expenses: [], collections: [] });
  expect(await getCash("2027-08", await addTestDriver(company))).toEqual({ expenses: [], collections: [] });
});
