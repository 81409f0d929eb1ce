import { randomUUID } from "node:crypto";
import { generateBooking } from "@traslia/dev/demo/generate-bookings";
import { createRandom } from "@traslia/dev/demo/random";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, addTestVehicle, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { operationEndpoints } from "@traslia/shared/contract/operations";
import { planEndpoints } from "@traslia/shared/contract/plans";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { expect, it } from "vitest";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { createServices } from "../../use-cases/services/create-services";

const server = await setUpTestServer();
const date = "2027-08-07";
const toInstant = (time) => `${date}T${time}:00+02:00`;

/** A company with one driver and a draft at each of `times`. */
async function setUpDay(...times) {
  const company = await createTestCompany(server);
  const driver = await addTestDriver(company);
  const services = await Promise.all(times.map((time) => addTestService(company, { start: toInstant(time) })));
  return { ...company, driver, services };
}

async function createPlan({ admin }, options) {
  const plan = await admin.call(planEndpoints.create, { body: { date, ...options } });
  return { ...plan, request: { params: { id: plan.id } } };
}

async function listStates({ admin }) {
  const { items } = await admin.call(serviceEndpoints.list, { query: { from: date, to: date } });
  return items.map(({ state }) => state);
}

it("proposes without changing a service, then applies and undoes, each once", async () => {
  const day = await setUpDay("09:00", "13:00");
  const { admin, driver, services } = day;
  const group = await addTestService(day, { start: toInstant("17:00"), passengers: [{ name: "Coro", count: 20 }] });

  const { request, ...plan } = await createPlan(day);
  expect(plan).toMatchObject({
    assignments: services.map(({ id }) => ({ serviceId: id, ...driver.assignment })),
    unassignedServices: [{ serviceId: group.id, reason: "SEATS_EXCEEDED" }],
    emptyKm: expect.closeTo(50.5, 0),
  });
  expect(await listStates(day)).toEqual(["draft", "draft", "draft"]);
  expect((await admin.send(planEndpoints.undo, request)).status).toBe(409);

  await Promise.all([admin.call(planEndpoints.apply, request), admin.call(planEndpoints.apply, request)]);
  expect(await admin.call(serviceEndpoints.get, { params: { id: services[0].id } })).toMatchObject({
    ...driver.assignment,
    version: 2,
    warnings: [],
  });
  expect(await listStates(day)).toEqual(["assigned", "assigned", "draft"]);
  expect(await admin.call(planEndpoints.get, request)).toMatchObject({ state: "applied", lastAppliedPlanId: plan.id });

  await admin.call(planEndpoints.undo, request);
  expect(await admin.call(planEndpoints.undo, request)).toMatchObject({ state: "undone", skippedCount: 0 });
  expect((await admin.send(planEndpoints.apply, request)).error.code).toBe("PLAN_OUTDATED");
  expect(await listStates(day)).toEqual(["draft", "draft", "draft"]);
});

it.each(
  Object.entries({
    "a service moved": ({ admin, services }) =>
      admin.call(serviceEndpoints.update, { params: { id: services[1].id }, body: { start: toInstant("14:00") } }),
    "a service was cancelled": ({ admin, services }) =>
      admin.call(serviceEndpoints.cancel, { params: { id: services[1].id }, body: { reason: "Vuelo cancelado" } }),
    "the driver got a conflicting service": (day) =>
      addTestService(day, { start: toInstant("13:30"), ...day.driver.assignment }),
    "the driver got a service with another vehicle": async (day) =>
      addTestService(day, {
        start: toInstant("18:00"),
        ...day.driver.assignment,
        vehicleId: (await addTestVehicle(day)).id,
      }),
    "the driver was archived": ({ admin, driver }) =>
      admin.call(driverEndpoints.update, { params: { id: driver.assignment.driverId }, body: { active: false } }),
  }),
)("applies nothing if %s meanwhile", async (_, makeChange) => {
  const day = await setUpDay("09:00", "13:00");
  const { request } = await createPlan(day);
  expect(await day.admin.call(planEndpoints.get, request)).toMatchObject({ isOutdated: false });

  await makeChange(day);
  expect(await day.admin.call(planEndpoints.get, request)).toMatchObject({ isOutdated: true });
  expect(await day.admin.send(planEndpoints.apply, request)).toMatchObject({
    status: 409,
    error: { code: "PLAN_OUTDATED" },
  });
  expect((await listStates(day))[0]).toBe("draft");
});

it("undoes a confirmed service and skips a started one", async () => {
  const day = await setUpDay("09:00", "13:00");
  const { request } = await createPlan(day);
  await day.admin.call(planEndpoints.apply, request);
  await advanceTestService(day.driver, day.services[0].id, "started");
  await advanceTestService(day.driver, day.services[1].id, "confirmed");

  expect(await day.admin.call(planEndpoints.undo, request)).toMatchObject({ skippedCount: 1 });
  expect(await listStates(day)).toEqual(["started", "draft"]);
});

it("replans unconfirmed services only on request, and undo restores them", async () => {
  const day = await setUpDay();
  const { admin, driver } = day;
  const confirmed = await addTestService(day, { start: toInstant("09:00"), ...driver.assignment });
  await advanceTestService(driver, confirmed.id, "confirmed");
  for (const time of ["09:10", "09:20"]) await addTestService(day, { start: toInstant(time), ...driver.assignment });
  const colleague = await addTestDriver(day, "Omar Benali");
  expect(await createPlan(day)).toMatchObject({ assignments: [], unassignedServices: [] });

  const { request, ...plan } = await createPlan(day, { replanUnconfirmed: true });
  expect(plan).toMatchObject({
    assignments: [colleague.assignment],
    unassignedServices: [{ reason: "DRIVER_CONFLICT" }],
  });
  await admin.call(planEndpoints.apply, request);
  expect((await listStates(day)).sort()).toEqual(["assigned", "confirmed", "draft"]);

  await admin.call(planEndpoints.undo, request);
  expect(await listStates({ admin: driver })).toEqual(["confirmed", "assigned", "assigned"]);
});

it("respects the services of adjacent days", async () => {
  const day = await setUpDay("00:10", "23:50");
  for (const start of ["2027-08-06T23:40:00+02:00", "2027-08-08T00:20:00+02:00"]) {
    await addTestService(day, { start, ...day.driver.assignment });
  }
  expect((await createPlan(day)).unassignedServices).toEqual(
    day.services.map(({ id }) => ({ serviceId: id, reason: "DRIVER_CONFLICT" })),
  );
});

it("locates the depot and counts the km from and to it", async () => {
  const day = await setUpDay("09:00");
  const setDepot = (depot) => day.admin.send(companyEndpoints.update, { body: { depot } });
  expect((await setDepot({ address: "Nave 7" })).error.details.fields).toMatchObject([
    { field: "depot", code: "UNKNOWN_ADDRESS" },
  ]);
  expect((await setDepot({ lat: 36.7, lng: -4.4 })).data.depot).toEqual({ address: null, lat: 36.7, lng: -4.4 });

  await setDepot({ address: "AGP" });
  expect((await createPlan(day)).emptyKm).toBeCloseTo(50.5, 0);
  await setDepot(null);
  expect((await createPlan(day)).emptyKm).toBe(0);
});

it("reports progress from the worker thread and stops on cancellation", async () => {
  const day = await setUpDay();
  const { admin } = day;
  const random = createRandom("cancellation");
  const bookings = Array.from({ length: 1000 }, () => generateBooking(random, date));
  await runInTenantTransaction(server.dependencies, { companyId: day.id }, (context) =>
    createServices(context, bookings),
  );

  const params = { id: randomUUID() };
  const response = admin.send(planEndpoints.create, { body: { ...params, date } });
  await expect
    .poll(async () => (await admin.send(operationEndpoints.get, { params })).data?.progress, {
      timeout: 30_000,
      interval: 20,
    })
    .toBeGreaterThan(0);
  expect(await admin.call(operationEndpoints.cancel, { params })).toMatchObject({
    state: "failed",
    error: { code: "OPERATION_CANCELLED" },
  });
  await response;
  expect((await admin.send(planEndpoints.get, { params })).status).toBe(404);
});
