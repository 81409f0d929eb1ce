import { addTestDocument } from "@traslia/dev/testing/test-documents";
import { addTestDriver, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { runDueJobs } from "@traslia/dev/testing/run-jobs";
import { runDueVtcCalls } from "@traslia/dev/testing/test-vtc";
import { setUpVtcTests } from "@traslia/dev/testing/vitest-vtc";
import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { routeSheetEndpoints } from "@traslia/shared/contract/route-sheets";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { VTC_UNDO_PERIOD_MS } from "@traslia/shared/domain/vtc/derive-vtc-fields";
import { expect, it } from "vitest";

const { server, register, takeCalls, createScenario } = await setUpVtcTests();
const START = { type: "start", startKm: 1000 };

it("registers a service from its typed addresses without changing its version or sheet hash", async () => {
  const { admin, driver, addService, communicateService, getCommunication } = await createScenario();
  const params = await addService({ dropoff: `Hotel "Sol & <Mar>", Nerja`, contractedAt: "2027-08-01T09:30:00Z" });
  expect(params).toMatchObject({ isVtcRequired: true, vtcStatus: "none", vtcMissingFields: [] });

  const { vtcRef, ...service } = await communicateService(params);
  expect(service).toMatchObject({ vtcStatus: "sent", version: params.version, routeSheetHash: params.routeSheetHash });
  expect(BigInt(vtcRef)).toBeGreaterThan(Number.MAX_SAFE_INTEGER);
  expect(register.registry.servicesById.get(vtcRef)).toEqual({
    matricula: driver.vehicle.plate.replace("MBC", "-MBC"),
    niftitular: "B12345674",
    nombtitular: "Traslados Prueba S.L.",
    cgprovcontrato: "29",
    cgmunicontrato: "067",
    fcontrato: "2027-08-01T11:30:00",
    cgprovinicio: "29",
    cgmuniinicio: "067",
    direccioninicio: "Aeropuerto de Málaga (AGP)",
    fprevistainicio: "2027-08-07T12:00:00",
    cgprovfin: "29",
    cgmunifin: "075",
    direccionfin: `Hotel "Sol & <Mar>", Nerja`,
    ffin: "2027-08-07",
    veraz: "S",
  });
  expect(await admin.call(routeSheetEndpoints.get, { params })).toMatchObject({ vtcRef, contractLocation: "Málaga" });
  await communicateService(params);
  expect(await getCommunication(params)).toMatchObject({
    registration: { reference: vtcRef, data: { dropoffMunicipalityCode: "29075" } },
    attempts: [{ operation: "register", userName: "Ana Admin", failure: null, isPending: false, reference: vtcRef }],
  });
});

it("blocks the start until the driver's retry succeeds, and then drops the refused start's review", async () => {
  const { company, admin, driver, addService, listVtcAlerts } = await createScenario();
  const params = await addService();
  await advanceTestService(driver, params.id, "confirmed");
  await register.setMode("unreachable");

  const { data: failedService } = await driver.send(vtcEndpoints.communicate, { params });
  expect(failedService).toMatchObject({ vtcStatus: "failed", vtcFailure: "unreachable" });
  expect(failedService).not.toHaveProperty("price");
  expect(await sendDriverAction(driver, params.id, START)).toMatchObject({
    status: 409,
    error: { code: "VTC_NOT_SENT" },
  });
  expect(await listVtcAlerts()).toMatchObject([{ kind: "vtc_not_sent", details: { failure: "unreachable" } }]);

  await register.setMode("accept");
  const otherDriver = await addTestDriver(company, "Omar Benali");
  expect((await otherDriver.send(vtcEndpoints.communicate, { params })).status).toBe(404);
  expect(takeCalls()).toEqual([]);
  await driver.call(vtcEndpoints.communicate, { params });
  const { data } = await sendDriverAction(driver, params.id, { ...START, routeSheetHash: params.routeSheetHash });
  expect(data).toMatchObject({ state: "started", vtcStatus: "sent" });
  expect((await admin.call(actionReviewEndpoints.list)).items).toEqual([]);
  expect(await listVtcAlerts()).toEqual([]);
});

it("lets the office apply a refused start without claiming a communication", async () => {
  const { admin, driver, addService } = await createScenario({ isVtcAutomatic: false });
  const { id } = await addService();
  await advanceTestService(driver, id, "confirmed");
  await sendDriverAction(driver, id, START);
  const actionReviewIds = (await admin.call(actionReviewEndpoints.list)).items.map((review) => review.id);
  expect(await admin.call(actionReviewEndpoints.apply, { body: { actionReviewIds } })).toMatchObject({
    state: "started",
    vtcStatus: "none",
  });
});

it("requires a transfer to be communicated once its vehicle has a VTC authorisation", async () => {
  const { company, driver, addService, getService, communicateService } = await createScenario();
  const service = await addService({ kind: "transfer" });
  expect(await communicateService(service)).toMatchObject({ vtcStatus: "failed", vtcFailure: "not_required" });
  expect(await getService(service)).toMatchObject({ isVtcRequired: false, vtcStatus: "none" });

  await addTestDocument(company, driver.vehicle.id, "authorization", "2030-01-01", {
    authorizationKind: "vtc",
    number: "11482300",
  });
  server.clock.advanceTime(VTC_UNDO_PERIOD_MS);
  await runDueJobs(server);
  expect(await getService(service)).toMatchObject({ isVtcRequired: true, vtcStatus: "sent" });
});

it("reports each missing value on saving, and communicates when the last one is filled in", async () => {
  const { admin, addService, getService, updateService, communicateService } = await createScenario();
  await admin.call(companyEndpoints.update, { body: { address: "Polígono 4" } });
  const client = await admin.call(clientEndpoints.create, { body: { name: "Viajes Levante S.A." } });
  const agency = await admin.call(agencyEndpoints.create, {
    body: { name: "Levante", commissionRate: 10, billingClientId: client.id },
  });
  const service = await addService({
    pickup: "Finca Sol",
    dropoff: "finca sol",
    agencyId: agency.id,
    contractedAt: "2027-08-09T10:00:00Z",
  });
  expect(service.vtcMissingFields).toEqual([
    "pickupMunicipality",
    "dropoffMunicipality",
    "farthestPoint",
    "contractDate",
    "contractLocation",
    "intermediaryTaxId",
  ]);
  expect(await communicateService(service)).toMatchObject({ vtcStatus: "failed", vtcFailure: "incomplete" });

  const { error } = await admin.send(serviceEndpoints.update, {
    params: service,
    body: { pickupMunicipalityCode: "29999" },
  });
  expect(error.details.fields).toMatchObject([{ field: "pickupMunicipalityCode" }]);
  await updateService(service, {
    pickupMunicipalityCode: "29070",
    dropoffMunicipalityCode: "29070",
    farthestAddress: "Puente Nuevo",
    farthestMunicipalityCode: "29084",
    contractedAt: "2027-08-06T10:00:00Z",
  });
  await admin.call(companyEndpoints.update, { body: { municipalityCode: "29069" } });
  await admin.call(clientEndpoints.update, { params: client, body: { taxId: "A12345674" } });
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);

  expect(await getService(service)).toMatchObject({ vtcStatus: "sent", pickupLat: expect.closeTo(36.6, 1) });
  expect(register.exchanges).toMatchObject([
    { attributes: { nif: "A12345674", nom: "Viajes Levante S.A.", cgmunicontrato: "069", cgmunilejano: "084" } },
  ]);
});

it("sends nothing automatically for an undone assignment, a past start, or with the setting off", async () => {
  const { admin, addService, updateService, getCommunication } = await createScenario();
  const undoneService = await addService();
  expect((await getCommunication(undoneService)).nextAttemptAt > server.clock.now().toISOString()).toBe(true);
  await updateService(undoneService, { driverId: null, vehicleId: null, version: undoneService.version });
  await addService({ start: "2027-08-07T09:50:00+02:00" });
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  await admin.call(companyEndpoints.update, { body: { isVtcAutomatic: false } });
  await addService();
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  expect(takeCalls()).toEqual([]);

  await admin.call(companyEndpoints.update, { body: { isVtcAutomatic: true } });
  await runDueJobs(server);
  expect(takeCalls()).toEqual(["alta 00"]);
});

it("communicates the next possible start of a late trip, and keeps the planned one", async () => {
  const { addService, communicateService } = await createScenario();
  const service = await addService({ start: "2027-08-07T22:00:00+02:00" });
  server.clock.setTime("2027-08-07T23:40:00+02:00");
  expect(await communicateService(service)).toMatchObject({
    vtcStatus: "sent",
    start: service.start,
    vtcDelayedStart: "2027-08-07T21:41:00.000Z",
  });
  expect(register.exchanges[0].attributes).toMatchObject({
    fprevistainicio: "2027-08-07T23:41:00",
    ffin: "2027-08-08",
  });
});

it.each(["boarding", "planned start", "departure"])("communicates the start at %s", async (trigger) => {
  const { admin, driver, addService, communicateService } = await createScenario();
  await admin.call(companyEndpoints.update, { body: { sendsVtcStartOnDeparture: trigger === "departure" } });
  const { id } = await communicateService(await addService());
  await advanceTestService(driver, id, "started");
  await runDueVtcCalls(server);
  expect(register.exchanges).toHaveLength(trigger === "departure" ? 2 : 1);

  if (trigger === "boarding") await sendDriverAction(driver, id, { type: "board" });
  await runDueVtcCalls(server, trigger === "planned start" ? 2 * HOUR_MS : 0);
  expect(takeCalls()).toEqual(["alta 00", "inicio 00"]);
});

it("sends a vehicle's delayed starts in planned order", async () => {
  const { driver, addService, communicateService, listVtcAlerts } = await createScenario();
  const services = [];
  for (const time of ["10:50", "10:30", "10:40"])
    services.push(await communicateService(await addService({ start: `2027-08-07T${time}:00+02:00` })));
  takeCalls();
  await register.setMode("unreachable");
  for (const { id } of services) await advanceTestService(driver, id, "closed");
  await runDueVtcCalls(server);
  expect(await listVtcAlerts()).toHaveLength(3);

  await register.setMode("accept");
  await runDueVtcCalls(server, HOUR_MS);
  expect(takeCalls()).toEqual(["inicio 00", "inicio 00", "inicio 00"]);
  expect(await listVtcAlerts()).toEqual([]);
});

it("communicates a selection or a day, but moves no start", async () => {
  const { admin, addService, getService } = await createScenario({ isVtcAutomatic: false });
  const selectedService = await addService();
  const lateService = await addService({ start: "2027-08-07T09:00:00+02:00" });
  for (const fields of [
    {},
    { dropoff: "Puerto, Málaga" },
    { dropoff: "Finca Sol" },
    { kind: "taxi" },
    { driverId: null },
    { start: "2027-08-08T00:00:00+02:00" },
  ])
    await addService(fields);

  expect(await admin.call(vtcEndpoints.run, { body: { serviceIds: [selectedService.id] } })).toEqual({
    sentCount: 1,
    failedCount: 0,
  });
  expect(await admin.call(vtcEndpoints.run, { body: { date: "2027-08-07" } })).toEqual({
    sentCount: 2,
    failedCount: 2,
  });
  expect(takeCalls()).toEqual(["alta 00", "alta 00", "alta 00"]);
  expect((await getService(lateService)).vtcFailure).toBe("start_in_past");
  expect((await admin.send(vtcEndpoints.run, { body: {} })).status).toBe(400);
});
