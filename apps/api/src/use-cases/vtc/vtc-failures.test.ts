import { getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { runDueJobs } from "@traslia/dev/testing/run-jobs";
import { installTestCertificate } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, advanceTestService } from "@traslia/dev/testing/test-records";
import { runDueVtcCalls } from "@traslia/dev/testing/test-vtc";
import { setUpVtcTests } from "@traslia/dev/testing/vitest-vtc";
import { DAY_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { describe, expect, it, onTestFinished } from "vitest";

const { server, register, takeCalls, runDuringCall, createScenario } = await setUpVtcTests();
server.clock.setTime("2027-08-07T10:00:00+02:00");
const scenario = await createScenario();
const { company, addService, getService, updateService, cancelService, communicateService } = scenario;
const { getCommunication, enterReference } = scenario;
const { servicesById } = register.registry;
const getLastReference = () => [...servicesById.keys()].at(-1);
const listAlertsOf = async ({ id }) => (await scenario.listVtcAlerts()).filter(({ targetId }) => targetId === id);

describe("result codes", () => {
  it.each([
    ["51", "intermediary_not_allowed"],
    ["52", "plate_not_allowed"],
    ["53", "invalid_intermediary"],
    ["54", "invalid_holder"],
    ["55", "invalid_contract_date"],
    ["56", "start_in_past"],
    ["57", "invalid_end_date"],
    ["58", "invalid_contract_location"],
    ["63", "invalid_pickup"],
    ["64", "invalid_dropoff"],
    ["66", "invalid_farthest_point"],
    ["79", "invalid_plate"],
    ["83", "plate_not_authorized"],
    ["84", "not_enrolled"],
    ["76", "refused"],
  ])("explains %s as %s and does not retry it", async (resultCode, failure) => {
    register.forcedResultCodes = [resultCode];
    const service = await communicateService(await addService());
    expect(service).toMatchObject({ vtcStatus: "failed", vtcFailure: failure });
    expect(await getCommunication(service)).toMatchObject({
      nextAttemptAt: null,
      attempts: [{ failure, resultCode, errorId: `31${resultCode}` }],
    });
  });

  it("retries an unreachable register and its internal errors with growing delays", async () => {
    await register.setMode("unreachable");
    const service = await communicateService(await addService());
    await register.setMode("accept");
    register.forcedResultCodes = ["69"];
    await runDueVtcCalls(server, 30_000);
    await runDueVtcCalls(server, 30_000);
    expect(takeCalls()).toEqual(["alta 69"]);
    await runDueVtcCalls(server, 30_000);
    expect(await getService(service)).toMatchObject({ vtcStatus: "sent", vtcFailure: null });
  });

  it("stops retrying after eight repeats of an unspecified error, and at the planned start", async () => {
    const service = await addService();
    register.forcedResultCodes = Array(10).fill("85");
    for (let count = 0; count < 8; count += 1) await communicateService(service);
    expect((await getCommunication(service)).nextAttemptAt).not.toBeNull();
    await communicateService(service);
    expect((await getCommunication(service)).nextAttemptAt).toBeNull();

    await communicateService(await addService({ start: "2027-08-07T10:05:00+02:00" }));
    await runDueVtcCalls(server, 5 * MINUTE_MS);
    expect(takeCalls()).toHaveLength(10);
  });

  const TIME = "2027-08-07T10:00:00";
  const changeDropoff = (service) => updateService(service, { dropoff: "Ronda" });
  const closeService = (service, driver) => advanceTestService(driver, service.id, "closed");

  it.each([
    ["already cancelled", { fanulacion: TIME }, [], cancelService, ["anulacion 67", "consulta 00"], null],
    ["already started", { finicio: TIME }, [], closeService, ["inicio 68", "consulta 00"], null],
    ["not cancellable", {}, ["67"], cancelService, ["anulacion 67", "consulta 00"], "refused"],
    ["not modifiable", {}, ["81"], changeDropoff, ["modificacion 81", "consulta 00", "anulacion 00", "alta 00"], null],
    [
      "cancelled elsewhere",
      { fanulacion: TIME },
      [],
      changeDropoff,
      ["modificacion 81", "consulta 00", "alta 00"],
      null,
    ],
    ["unknown", {}, ["81", "73"], changeDropoff, ["modificacion 81", "consulta 73"], "unknown_reference"],
    ["finished", { ffin: "2027-08-06" }, [], changeDropoff, ["modificacion 78"], "already_finished"],
    ["overtaken by a later start", {}, ["82"], closeService, ["inicio 82"], "start_out_of_order"],
  ])("handles an entry that is %s", async (_, attributes, forcedCodes, changeService, expectedCalls, failure) => {
    const driver = await addTestDriver(company);
    const service = await communicateService(await addService(driver.assignment));
    Object.assign(servicesById.get(service.vtcRef), attributes);
    register.forcedResultCodes = forcedCodes;
    await changeService(service, driver);
    await runDueVtcCalls(server, MINUTE_MS);

    expect(takeCalls().slice(1)).toEqual(expectedCalls);
    expect((await getService(service)).vtcFailure).toBe(failure);
    expect(await listAlertsOf(service)).toMatchObject(failure ? [{ details: { failure } }] : []);
  });
});

describe("unknown outcome", () => {
  async function addUnansweredService(mode = "drop_response") {
    await register.setMode(mode);
    const service = await communicateService(await addService());
    await register.setMode("accept");
    expect(service).toMatchObject({ vtcStatus: "failed", vtcFailure: "unknown_outcome" });
    return service;
  }

  it.each(["drop_response", "server_fault"])(
    "after %s, resends only with consent and flags the duplicate",
    async (mode) => {
      const service = await addUnansweredService(mode);
      await updateService(service, { dropoff: "Ronda" });
      await runDueVtcCalls(server, 10 * MINUTE_MS);
      expect((await communicateService(service)).vtcFailure).toBe("unknown_outcome");
      expect(takeCalls()).toEqual(["alta 00"]);

      expect(await communicateService(service, true)).toMatchObject({ vtcStatus: "sent", vtcRef: getLastReference() });
      expect(await listAlertsOf(service)).toMatchObject([{ kind: "vtc_issue", details: { failure: null } }]);
    },
  );

  it("adopts the stored entry once a query confirms the reference that the office found", async () => {
    const otherService = await communicateService(await addService({ dropoff: "Ronda" }));
    const service = await addUnansweredService();
    for (const [reference, code] of [
      ["123", "UNKNOWN_VTC_REFERENCE"],
      [otherService.vtcRef, "VTC_REFERENCE_MISMATCH"],
      ["12a", "INVALID_INTEGER"],
    ]) {
      expect((await enterReference(service, reference)).error.details.fields).toMatchObject([
        { field: "vtcRef", code },
      ]);
    }
    expect((await enterReference(service, getLastReference())).data).toMatchObject({ vtcStatus: "sent" });
    expect(await getCommunication(service)).toMatchObject({
      mayHaveDuplicate: false,
      registration: { isManual: false },
    });
  });

  it("treats a call that never reports back as unknown", async () => {
    const service = await addService();
    await runDuringCall(
      () => communicateService(service),
      async () => {
        await runDueVtcCalls(server, 2 * MINUTE_MS);
        expect((await getService(service)).vtcFailure).toBe("unknown_outcome");
      },
    );
    expect(takeCalls()).toEqual(["alta 00"]);
  });
});

describe("company setup", () => {
  it("sends nothing with an expired certificate, and resumes when it is replaced", async () => {
    const ownScenario = await createScenario();
    await installTestCertificate(ownScenario.company, getCompanyCredentials({ expiresAt: "2027-08-08" }));
    server.clock.advanceTime(DAY_MS);
    const service = await ownScenario.addService({ start: "2027-08-09T12:00:00Z" });
    expect(await ownScenario.communicateService(service)).toMatchObject({
      vtcStatus: "failed",
      vtcFailure: "certificate_expired",
    });
    expect(takeCalls()).toEqual([]);

    await installTestCertificate(ownScenario.company);
    await runDueJobs(server);
    expect((await ownScenario.getService(service)).vtcStatus).toBe("sent");
  });

  it("reports a server without a register", async () => {
    const { vtcRegister } = server.dependencies;
    onTestFinished(() => void Object.assign(server.dependencies, { vtcRegister }));
    server.dependencies.vtcRegister = null;
    expect(await communicateService(await addService())).toMatchObject({
      vtcStatus: "failed",
      vtcFailure: "not_configured",
    });
  });

  it("takes the office's word without a certificate, and asks for changes to be made by hand", async () => {
    const ownScenario = await createScenario({ hasCertificate: false });
    const service = await ownScenario.addService();
    expect((await ownScenario.communicateService(service)).vtcFailure).toBe("certificate_missing");
    expect((await ownScenario.enterReference(service, " 700.000.123 ")).data).toMatchObject({
      vtcStatus: "sent",
      vtcRef: "700000123",
    });
    const otherService = await ownScenario.addService({ start: "2027-08-09T12:00:00Z" });
    expect((await ownScenario.enterReference(otherService, "700000123")).error.code).toBe("DUPLICATE_VALUE");

    expect(await ownScenario.updateService(service, { dropoff: "Ronda" })).toMatchObject({
      vtcStatus: "none",
      vtcFailure: "manual_update",
    });
    expect((await ownScenario.enterReference(service, "700000123")).data.vtcStatus).toBe("sent");
    await ownScenario.cancelService(service);
    expect(await ownScenario.listVtcAlerts()).toMatchObject([{ details: { failure: "manual_cancellation" } }]);
    expect(takeCalls()).toEqual([]);
  });
});
