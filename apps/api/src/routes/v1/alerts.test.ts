import { createDispatchScenario } from "@traslia/dev/testing/dispatch-scenario";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { addTestUser } from "@traslia/dev/testing/test-company";
import { addTestDocument } from "@traslia/dev/testing/test-documents";
import {
  addTestDriver,
  addTestService,
  advanceTestService,
  sendDriverAction,
  updateTestService,
} from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { absenceEndpoints } from "@traslia/shared/contract/absences";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { maintenanceWindowEndpoints } from "@traslia/shared/contract/maintenance";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
let company, admin, driver, driverId, vehicleId;

beforeEach(async () => {
  ({ company, admin, driver, driverId, vehicleId } = await createDispatchScenario(server));
});

const listAlerts = async (user = admin) => (await user.call(alertEndpoints.list)).items;
const listKinds = async (user?) => (await listAlerts(user)).map(({ kind }) => kind);
const reportServices = (user, services) => user.call(reminderEndpoints.reportDelivery, { body: { services } });
const dismissAlert = (user, { id }) => user.send(alertEndpoints.dismiss, { body: { alertId: id } });

it("follows a service from unassigned to late, for the office and for its driver only", async () => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  await addTestService(company, { start: "2027-08-07T18:00:00+02:00" });
  const service = await addTestService(company);
  expect(await listAlerts()).toMatchObject([{ kind: "service_unassigned", targetId: service.id }]);

  await reportServices(driver, [await updateTestService(company, service, driver.assignment)]);
  for (const user of [admin, driver]) expect(await listKinds(user)).toEqual(["service_unconfirmed"]);
  await advanceTestService(driver, service.id, "confirmed");
  for (const user of [admin, driver]) expect(await listKinds(user)).toEqual([]);

  server.clock.setTime("2027-08-07T11:00+02:00");
  expect([await listKinds(admin), await listKinds(driver)]).toEqual([[], ["service_reminder"]]);
  server.clock.setTime("2027-08-07T12:00+02:00");
  for (const user of [admin, driver]) expect(await listKinds(user)).toEqual(["service_late"]);
  expect(await listKinds(otherDriver)).toEqual([]);

  await sendDriverAction(driver, service.id, { type: "start", startKm: 1000 });
  expect(await listKinds()).toEqual([]);
});

it("reports a decline, an action to review and an incident", async () => {
  const service = await addTestService(company, { ...driver.assignment, start: "2027-08-20T10:00:00Z" });
  await sendDriverAction(driver, service.id, { type: "add_incident", text: "Pinchazo" });
  await sendDriverAction(driver, service.id, { type: "decline", reason: "Sin rueda" });
  for (const endKm of [10, 20]) await sendDriverAction(driver, service.id, { type: "close", endKm });
  const alerts = await listAlerts();
  expect(alerts).toMatchObject([
    { kind: "service_declined", details: { reason: "Sin rueda" } },
    { kind: "action_review", targetId: service.id },
    { kind: "incident_reported", details: { text: "Pinchazo", driverName: "Nuria Campos" } },
  ]);
  const { nextCursor: cursor } = await admin.call(alertEndpoints.list, { query: { limit: 2 } });
  expect(await admin.call(alertEndpoints.list, { query: { cursor } })).toEqual({
    items: [alerts[2]],
    nextCursor: null,
  });

  expect((await dismissAlert(admin, alerts[0])).status).toBe(400);
  expect((await dismissAlert(driver, alerts[2])).status).toBe(403);
  await dismissAlert(await addTestUser(company, { role: "dispatcher" }), alerts[2]);
  await updateTestService(company, service, (await addTestDriver(company, "Omar Benali")).assignment);
  expect(await listKinds()).toEqual(["action_review"]);
});

it("alerts at once on a document inside the window, again at each stage, and no more after its renewal", async () => {
  await addTestDocument(company, vehicleId, "insurance", "2028-01-01");
  const document = await addTestDocument(company, driverId, "licence", "2027-09-06");
  const [alert] = await listAlerts();
  expect(alert).toMatchObject({
    kind: "document_expiring",
    targetId: document.id,
    details: { ownerName: "Nuria Campos" },
  });
  await dismissAlert(admin, alert);
  expect([await listKinds(admin), await listKinds(driver)]).toEqual([[], ["document_expiring"]]);

  for (const [localTime, expectedKinds] of [
    ["08-29T23:59", []],
    ["08-30T00:30", ["document_expiring"]],
    ["09-06T23:59", ["document_expiring"]],
    ["09-07T00:30", ["document_expired"]],
  ]) {
    server.clock.setTime(`2027-${localTime}+02:00`);
    expect(await listKinds()).toEqual(expectedKinds);
  }
  expect(await listKinds(await addTestDriver(company, "Omar Benali"))).toEqual([]);
  await addTestDocument(company, driverId, "licence", "2032-09-06");
  expect(await listKinds()).toEqual([]);
});

it("alerts on each service that a document no longer covers", async () => {
  const listBlocked = async () => (await listAlerts()).filter(({ kind }) => kind === "service_blocked");
  await addTestService(company, { ...driver.assignment, start: "2027-08-20T23:30:00+02:00" });
  const service = await addTestService(company, { ...driver.assignment, start: "2027-08-21T00:30:00+02:00" });
  await addTestDocument(company, vehicleId, "inspection", "2028-01-01");
  await addTestDocument(company, vehicleId, "insurance", "2027-08-20");
  expect(await listBlocked()).toMatchObject([
    { targetId: service.id, details: { document: { type: "insurance", expiry: "2027-08-20" } } },
  ]);

  await addTestDocument(company, vehicleId, "insurance", "2028-08-20");
  expect(await listAlerts()).toEqual([]);
});

it.each([
  ["driver", driverEndpoints],
  ["vehicle", vehicleEndpoints],
])(
  "refuses to delete a %s with future services, and alerts on each once it is archived",
  async (ownerType, endpoints) => {
    // Without a user account, only the services refer to this driver.
    const assignment = {
      vehicleId,
      driverId: (await admin.call(driverEndpoints.create, { body: { name: "Omar Benali" } })).id,
    };
    const params = { id: assignment[`${ownerType}Id`] };
    const services = await Promise.all(
      ["2027-08-20", "2027-12-01"].map((date) =>
        addTestService(company, { ...assignment, start: `${date}T10:00:00Z` }),
      ),
    );
    expect((await admin.send(endpoints.remove, { params })).status).toBe(409);

    await admin.call(endpoints.update, { params, body: { active: false } });
    expect(await listAlerts()).toMatchObject(
      services.map(({ id }) => ({ kind: "service_blocked", targetId: id, details: { ownerType, document: null } })),
    );
  },
);

it("alerts once on each service that starts during an absence or a maintenance window", async () => {
  const starts = ["08-09T23:59", "08-10T00:00", "08-10T23:59", "08-11T00:00"];
  const services = await Promise.all(
    starts.map((start) => addTestService(company, { driverId, vehicleId, start: `2027-${start}:00+02:00` })),
  );
  for (const reason of ["leave", "day_off"]) {
    const body = { driverId, reason, startDate: "2027-08-10", endDate: "2027-08-10" };
    await admin.call(absenceEndpoints.create, { body });
  }
  await admin.call(maintenanceWindowEndpoints.create, {
    body: { vehicleId, start: "2027-08-11T00:00:00+02:00", end: "2027-08-11T12:00:00+02:00" },
  });

  const absenceAlert = { kind: "service_blocked", details: { ownerType: "driver", unavailabilityCause: "absence" } };
  expect(await listAlerts()).toMatchObject([
    { ...absenceAlert, targetId: services[1].id },
    { ...absenceAlert, targetId: services[2].id },
    { targetId: services[3].id, details: { ownerType: "vehicle", unavailabilityCause: "maintenance", document: null } },
  ]);
  for (const service of services) await updateTestService(company, service, { driverId: null, vehicleId: null });
  expect(await listAlerts()).toEqual([]);
});

it("alerts a day ahead on an assigned VTC service that lacks data for the register", async () => {
  const trip = { driverId, vehicleId, kind: "vtc", dropoff: "HOTEL CALA JAZMIN" };
  const { id } = await addTestService(company, { ...trip, start: "2027-08-08T04:20:00+02:00" });
  await addTestService(company, { ...trip, start: "2027-08-08T11:00:00+02:00" });
  expect(await listAlerts()).toMatchObject([
    { kind: "vtc_not_sent", targetId: id, details: { failure: "incomplete" } },
  ]);
});

describe("delivery tracking", () => {
  async function listUndelivered() {
    server.clock.advanceTime(2 * 60_000);
    return (await listAlerts())
      .filter(({ kind }) => kind === "service_undelivered")
      .map(({ details }) => `${details.change} ${details.driverName}`)
      .sort();
  }

  it("alerts after a grace period until the device holds the changed version", async () => {
    const service = await addTestService(company, driver.assignment);
    expect(await listKinds()).not.toContain("service_undelivered");
    await reportServices(driver, []);
    expect(await listUndelivered()).toEqual(["assignment Nuria Campos"]);
    await reportServices(driver, [service]);
    await updateTestService(company, service, { officeNotes: "Factura aparte" });
    expect(await listUndelivered()).toEqual([]);

    // The new start is far away, but the driver still expects the old one.
    const movedService = await updateTestService(company, service, { start: "2027-08-20T10:00:00Z" });
    await reportServices(driver, [service]);
    expect(await listUndelivered()).toEqual(["update Nuria Campos"]);
    await reportServices(driver, [movedService]);
    await updateTestService(company, service, { pickup: "Puerto de Málaga" });
    expect(await listUndelivered()).toEqual([]);
  });

  it("deletes the delivery records of past services only", async () => {
    await addTestService(company, { ...driver.assignment, start: "2027-08-05T10:00:00Z" });
    const service = await addTestService(company, driver.assignment);
    await runScheduledJobs(server, ["fleet-cleanup"]);
    const { rows } = await server.dependencies.pool.query(
      "select service_id from pending_deliveries where company_id = $1",
      [company.id],
    );
    expect(rows).toEqual([{ service_id: service.id }]);
  });

  it("tracks both drivers of a reassignment, and a cancellation", async () => {
    const otherDriver = await addTestDriver(company, "Omar Benali");
    const service = await addTestService(company, driver.assignment);
    const reassignedService = await updateTestService(company, service, otherDriver.assignment);
    await reportServices(driver, [service]);
    expect(await listUndelivered()).toEqual(["assignment Omar Benali", "removal Nuria Campos"]);
    expect(new Set((await listAlerts()).map(({ id }) => id)).size).toBe(3);

    await reportServices(driver, []);
    const cancelledService = await admin.call(serviceEndpoints.cancel, {
      params: service,
      body: { reason: "Vuelo anulado" },
    });
    await reportServices(otherDriver, [reassignedService]);
    expect(await listUndelivered()).toEqual(["removal Omar Benali"]);
    await reportServices(otherDriver, [cancelledService]);
    expect(await listUndelivered()).toEqual([]);
  });
});
