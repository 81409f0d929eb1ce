import { alertEndpoints, type Alert } from "@traslia/shared/contract/alerts";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { beforeEach, expect } from "vitest";
import type { LocalServer } from "../server/start-local-server";
import { createTestCompany } from "./test-company";
import { addTestDriver, addTestService, getTestService, updateTestService } from "./test-records";
import { setUpVtc } from "./test-vtc";
import { setUpTestServer } from "./vitest-server";

type Params = { id: string };
type ServiceChanges = EndpointRequest<typeof serviceEndpoints.update>["body"];

function createVtcHelpers(server: LocalServer) {
  const register = server.vtcRegister;

  /** The calls since the last use, such as `alta 00`. */
  const takeCalls = (): string[] =>
    register.exchanges.splice(0).map(({ operation, resultCode }) => `${operation} ${resultCode}`);

  /** Runs `work` after the register has processed the first request of `startCall` and before it responds. */
  async function runDuringCall<Result>(
    startCall: () => Promise<Result>,
    work: () => Promise<unknown>,
  ): Promise<Result> {
    let releaseResponse = (): void => undefined;
    const release = new Promise<void>((resolve) => (releaseResponse = resolve));
    register.waitForResponse = () => release;
    await register.setMode("slow");
    const exchangeCount = register.exchanges.length;
    const result = startCall();
    await expect.poll(() => register.exchanges.length, { timeout: 10_000 }).toBeGreaterThan(exchangeCount);
    await work().finally(releaseResponse);
    return result;
  }

  async function createScenario(options?: Parameters<typeof setUpVtc>[1]) {
    const company = await setUpVtc(await createTestCompany(server), options);
    const driver = await addTestDriver(company);
    const { admin } = company;
    return {
      company,
      admin,
      driver,
      addService: (fields?: Parameters<typeof addTestService>[1]) =>
        addTestService(company, { kind: "vtc", ...driver.assignment, ...fields }),
      getService: (params: Params) => getTestService(company, params),
      updateService: (params: Params, body: ServiceChanges) => updateTestService(company, params, body),
      cancelService: (params: Params) => admin.call(serviceEndpoints.cancel, { params, body: { reason: "No viaja" } }),
      communicateService: (params: Params, allowDuplicate?: boolean) =>
        admin.call(vtcEndpoints.communicate, { params, body: { allowDuplicate } }),
      enterReference: (params: Params, vtcRef: string) =>
        admin.send(vtcEndpoints.enterReference, { params, body: { vtcRef } }),
      getCommunication: (params: Params) => admin.call(vtcEndpoints.get, { params }),
      listVtcAlerts: async (): Promise<Alert[]> =>
        (await admin.call(alertEndpoints.list)).items.filter(({ kind }) => kind.startsWith("vtc_")),
    };
  }
  return { server, register, takeCalls, runDuringCall, createScenario };
}

/** Await at the top level. Each test starts two hours before the default test service, with a working register. */
export async function setUpVtcTests(): Promise<ReturnType<typeof createVtcHelpers>> {
  const server = await setUpTestServer();
  const register = server.vtcRegister;
  beforeEach(async () => {
    server.clock.setTime("2027-08-07T10:00:00+02:00");
    // The background calls of earlier tests would take this test's forced codes.
    await server.dependencies.pool.query("update services set vtc_due_at = null");
    await register.setMode("accept");
    register.forcedResultCodes = [];
    register.exchanges.length = 0;
  });
  return createVtcHelpers(server);
}
