import { randomUUID } from "node:crypto";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import {
  addTestDriver,
  addTestService,
  advanceTestService,
  getTestService,
  sendDriverAction,
  updateTestService,
} from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { beforeEach, expect, it } from "vitest";

const START = { type: "start", startKm: 1000, occurredAt: "2027-08-07T09:50:00.000Z" };
const CLOSE = { type: "close", endKm: 1060, occurredAt: "2001-01-01T00:00:00.000Z" };

const company = await createTestCompany(await setUpTestServer());
const { admin } = company;
const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
let service;

beforeEach(async () => {
  service = await addTestService(company, driver.assignment);
});

const sendAction = (action) => sendDriverAction(driver, service.id, action);
const listReviews = async (state) =>
  (await admin.call(actionReviewEndpoints.list, { query: { serviceId: service.id, state } })).items;
const needsReview = async () =>
  (await driver.call(driverDayEndpoints.getSchedule)).reviews.some(({ serviceId }) => serviceId === service.id);

async function resolveReviews(resolution, state) {
  const actionReviewIds = (await listReviews(state)).map(({ id }) => id);
  return admin.send(actionReviewEndpoints[resolution], { body: { actionReviewIds } });
}

it("stores a refused action once, and clears the driver's card when it is dismissed", async () => {
  const action = { ...START, id: randomUUID() };
  const expected = {
    status: 409,
    error: { code: "INVALID_TRANSITION", details: { params: { reviewState: "pending" } } },
  };
  expect(await Promise.all([sendAction(action), sendAction(action)])).toMatchObject([expected, expected]);
  expect(await listReviews()).toMatchObject([{ serviceId: service.id, action }]);
  expect(await needsReview()).toBe(true);

  expect((await resolveReviews("dismiss")).data.state).toBe("assigned");
  expect(await needsReview()).toBe(false);
  expect((await resolveReviews("apply", "dismissed")).status).toBe(409);
});

it("leaves a stale confirmation to the driver and sends a stale start to review", async () => {
  const { routeSheetHash } = service;
  await updateTestService(company, service, { pickup: "Estación María Zambrano" });
  expect((await sendAction({ type: "confirm", routeSheetHash })).error.code).toBe("ROUTE_SHEET_CHANGED");
  expect([(await getTestService(company, service)).state, await listReviews()]).toEqual(["assigned", []]);

  await sendAction({ type: "confirm" });
  await sendAction({ ...START, routeSheetHash });
  expect(await listReviews()).toMatchObject([{ errorCode: "ROUTE_SHEET_CHANGED", service: { state: "confirmed" } }]);
});

it("stores a former driver's expense and incident, and reveals no service data", async () => {
  await updateTestService(company, service, otherDriver.assignment);
  expect((await sendAction({ type: "add_expense", category: "fuel", amount: 12.5 })).data).toEqual({ id: service.id });
  expect((await sendAction({ type: "add_incident", text: "Atasco" })).data).toEqual({ id: service.id });

  const { driverId } = driver.assignment;
  expect(await getTestService(company, service)).toMatchObject({
    expenses: [{ driverId, amount: 12.5, paidBy: "driver" }],
    incidents: [{ driverId }],
  });
  expect(await otherDriver.call(serviceEndpoints.get, { params: service })).toMatchObject({
    expenses: [],
    incidents: [],
  });
  expect((await driver.send(serviceEndpoints.get, { params: service })).status).toBe(404);
});

it.each([
  ["reassignment", () => updateTestService(company, service, otherDriver.assignment)],
  [
    "cancellation",
    () => admin.call(serviceEndpoints.cancel, { params: service, body: { reason: "No", cancellationFee: 20 } }),
  ],
])("replays actions in order of arrival after a %s", async (_title, changeService) => {
  await sendAction({ type: "confirm" });
  await changeService();
  for (const action of [START, CLOSE]) expect((await sendAction(action)).status).toBe(409);

  const { data } = await resolveReviews("apply");
  expect(data).toMatchObject({
    ...driver.assignment,
    state: "closed",
    startKm: 1000,
    endKm: 1060,
    closedAt: CLOSE.occurredAt,
  });
  expect(data).toMatchObject({ cancellationFee: null, routeSheetHash: service.routeSheetHash });
  expect((await listReviews("applied"))[0]).toMatchObject({ ...driver.assignment, resolverId: admin.user.id });
  expect((await resolveReviews("apply", "applied")).data.version).toBe(data.version);
});

it("refuses to apply once another driver has started", async () => {
  await updateTestService(company, service, otherDriver.assignment);
  await sendAction(START);
  await advanceTestService(otherDriver, service.id, "started");
  expect((await resolveReviews("apply")).error.code).toBe("STARTED_BY_OTHER_DRIVER");
  expect(await listReviews()).toHaveLength(1);
});

it("undoes a hand-over when the first driver finished the service", async () => {
  await advanceTestService(driver, service.id, "started");
  await updateTestService(company, service, { ...otherDriver.assignment, reason: "No contesta" });
  await sendAction(CLOSE);
  await resolveReviews("apply");
  expect(await getTestService(company, service)).toMatchObject({
    ...driver.assignment,
    state: "closed",
    startKm: 1000,
    handovers: [],
  });
});

it("does not reopen a service that the driver has closed since", async () => {
  await sendAction({ ...START, startKm: 990 });
  await advanceTestService(driver, service.id, "closed");
  expect((await resolveReviews("apply")).data).toMatchObject({ state: "closed", startKm: 990, endKm: 1060 });
});
