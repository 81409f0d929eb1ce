import { addTestDriver, addTestVehicle, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { runDueVtcCalls } from "@traslia/dev/testing/test-vtc";
import { setUpVtcTests } from "@traslia/dev/testing/vitest-vtc";
import { VTC_UNDO_PERIOD_MS } from "@traslia/shared/domain/vtc/derive-vtc-fields";
import { expect, it } from "vitest";

const { server, register, takeCalls, runDuringCall, createScenario } = await setUpVtcTests();
server.clock.setTime("2027-08-07T10:00:00+02:00");
const scenario = await createScenario({ isVtcAutomatic: false });
const { company, addService, getService, updateService, cancelService, communicateService } = scenario;
const otherVehicle = await addTestVehicle(company, { plate: "4821KLM" });

async function addSentService(fields) {
  const service = await communicateService(await addService(fields));
  takeCalls();
  return service;
}

async function addBoardedService() {
  const driver = await addTestDriver(company);
  const service = await addSentService(driver.assignment);
  await advanceTestService(driver, service.id, "started");
  await sendDriverAction(driver, service.id, { type: "board" });
  await runDueVtcCalls(server);
  expect(takeCalls()).toEqual(["inicio 00"]);
  return service;
}

it.each([
  ["vehicle", { vehicleId: otherVehicle.id }, ["modificacion 00"], { matricula: "4821-KLM" }],
  ["drop-off", { dropoff: "Puerto, Málaga" }, ["modificacion 00"], { cgmunifin: "067", cgmunilejano: "067" }],
  [
    "time",
    { start: "2027-08-07T13:00:00+02:00" },
    ["anulacion 00", "alta 00"],
    { fprevistainicio: "2027-08-07T13:00:00" },
  ],
  ["pickup", { pickup: "Hotel Sol, Nerja" }, ["anulacion 00", "alta 00"], { cgmuniinicio: "075" }],
])("follows a change of the %s", async (_, changes, expectedCalls, expectedAttributes) => {
  const service = await addSentService();
  expect(await updateService(service, changes)).toMatchObject({ vtcStatus: "none", vtcRef: null });
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);

  expect(takeCalls()).toEqual(expectedCalls);
  expect(register.registry.servicesById.get((await getService(service)).vtcRef)).toMatchObject(expectedAttributes);
});

it("needs no call for a field that the register does not hold, or for an undone change", async () => {
  const service = await addSentService();
  await updateService(service, { vehicleId: otherVehicle.id, notes: "Cartel", price: 80 });
  expect(await updateService(service, { vehicleId: service.vehicleId })).toMatchObject({
    vtcStatus: "sent",
    vtcRef: service.vtcRef,
  });
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  expect(takeCalls()).toEqual([]);
});

it("cancels the communication of a cancelled service, unless its start was communicated", async () => {
  const [service, boardedService] = [await addSentService(), await addBoardedService()];
  await cancelService(service);
  await cancelService(boardedService);
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  expect(takeCalls()).toEqual(["anulacion 00"]);
  expect(await getService(service)).toMatchObject({ vtcStatus: "none", vtcRef: null, vtcFailure: null });
});

it("registers the second vehicle of a hand-over anew", async () => {
  const service = await addBoardedService();
  const reliefDriver = await addTestDriver(company, "Omar Benali");
  server.clock.setTime("2027-08-07T12:20:00+02:00");
  await updateService(service, { ...reliefDriver.assignment, reason: "Avería" });
  await expect(advanceTestService(reliefDriver, service.id, "started")).rejects.toThrow("VTC_NOT_SENT");

  expect((await communicateService(service)).vtcRef).not.toBe(service.vtcRef);
  expect(takeCalls()).toEqual(["alta 00"]);
  expect((await sendDriverAction(reliefDriver, service.id, { type: "start", startKm: 5 })).status).toBe(200);
});

it("modifies the drop-off of a trip under way, but cannot change its pickup", async () => {
  const service = await addBoardedService();
  await updateService(service, { dropoff: "Estepona" });
  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  await updateService(service, { pickup: "Ronda" });
  expect(await communicateService(service)).toMatchObject({ vtcStatus: "failed", vtcFailure: "trip_begun" });
  expect(takeCalls()).toEqual(["modificacion 00"]);
});

it("sends one registration for simultaneous presses, and gives each its result", async () => {
  const service = await addService();
  const results = await runDuringCall(
    () => Promise.all([1, 2, 3].map(() => communicateService(service))),
    () => runDueVtcCalls(server),
  );
  expect(takeCalls()).toEqual(["alta 00"]);
  expect(results.map(({ vtcStatus }) => vtcStatus)).toEqual(["sent", "sent", "sent"]);
});

it("accepts an edit during the call, and does not report the old data as sent", async () => {
  const service = await addService();
  const result = await runDuringCall(
    () => communicateService(service),
    async () => {
      await updateService(service, { dropoff: "Ronda", version: service.version });
      register.forcedResultCodes = ["72"];
    },
  );
  expect(result).toMatchObject({ dropoff: "Ronda", vtcStatus: "failed", vtcRef: null });

  const { vtcRef } = await communicateService(service);
  expect(takeCalls()).toEqual(["alta 00", "modificacion 72", "modificacion 00"]);
  expect(register.registry.servicesById.get(vtcRef).direccionfin).toBe("Ronda");
});

it("ignores the refusal of a plate that was replaced during the call", async () => {
  const service = await addService();
  register.forcedResultCodes = ["83"];
  await runDuringCall(
    () => communicateService(service),
    () => updateService(service, { vehicleId: otherVehicle.id }),
  );
  expect(takeCalls()).toEqual(["alta 83", "alta 00"]);
});

it("cancels a registration whose service was cancelled during the call", async () => {
  const service = await addService();
  await runDuringCall(
    () => communicateService(service),
    () => cancelService(service),
  );
  expect(takeCalls()).toEqual(["alta 00", "anulacion 00"]);
});

it("queries after an unanswered modification before it trusts the old data again", async () => {
  const service = await addSentService();
  await updateService(service, { vehicleId: otherVehicle.id });
  await register.setMode("drop_response");
  await communicateService(service);
  await register.setMode("accept");
  expect((await updateService(service, { vehicleId: service.vehicleId })).vtcStatus).toBe("none");

  await runDueVtcCalls(server, VTC_UNDO_PERIOD_MS);
  expect(takeCalls()).toEqual(["modificacion 00", "consulta 00", "modificacion 00"]);
  expect((await getService(service)).vtcRef).toBe(service.vtcRef);
});
