import { DAY_MS } from "@traslia/shared/domain/time/clock";
import type { LocalServer } from "../server/start-local-server";
import type { ApiClient } from "./api-client";
import { createTestCompany } from "./test-company";
import { issueTestInvoice, setUpInvoicing } from "./test-invoices";
import { addTestDriver, addTestService, advanceTestService } from "./test-records";
import { addTestPartner, addTestRequest } from "./test-requests";

/** `body` holds the valid fields that the record needs. */
type RequestFixture = { client: ApiClient; params?: { id: string }; body?: object };
type RecordFactory = (body: { type?: unknown }) => Promise<RequestFixture>;

const STATE_BY_ACTION_TYPE = new Map<unknown, "assigned" | "confirmed">([
  ["confirm", "assigned"],
  ["decline", "assigned"],
  ["start", "confirmed"],
]);

/** By path, for the POST endpoints that need a record in a certain state and may end that state. */
export async function createRecordFactories(server: LocalServer): Promise<Record<string, RecordFactory>> {
  const company = await setUpInvoicing(await createTestCompany(server));
  const { admin } = company;
  const driver = await addTestDriver(company);
  const partner = await addTestPartner(company);
  let serviceCount = 0;

  async function addService(state: "assigned" | "confirmed" | "started" = "started"): Promise<{ id: string }> {
    // A driver has one service in progress at a time.
    await server.dependencies.pool.query(
      "update services set state = 'cancelled' where company_id = $1 and state = 'started'",
      [company.id],
    );
    const start = new Date(server.clock.now().getTime() + serviceCount++ * DAY_MS).toISOString();
    const service = await addTestService(company, { ...driver.assignment, start, price: 80 });
    if (state !== "assigned") await advanceTestService(driver, service.id, state);
    return service;
  }
  const addOfficeService: RecordFactory = async () => ({
    client: admin,
    params: await addService(),
    body: { endKm: 1060 },
  });
  const addInvoice: RecordFactory = async () => ({
    client: admin,
    params: await issueTestInvoice(company),
    body: { date: server.clock.now().toISOString().slice(0, 10) },
  });
  const addRequest: RecordFactory = async () => ({ client: admin, params: await addTestRequest(partner) });

  return {
    "/services/:id/actions": async ({ type }) => ({
      client: driver,
      params: await addService(STATE_BY_ACTION_TYPE.get(type)),
      body: { endKm: 1060 },
    }),
    "/expenses": async () => ({ client: driver, body: { serviceId: (await addService()).id } }),
    "/services/:id/close": addOfficeService,
    "/services/:id/cancel": async () => ({ client: admin, params: await addService("assigned") }),
    "/invoices/:id/rectify": addInvoice,
    "/invoices/:id/annul": addInvoice,
    "/invoices/:id/payments": addInvoice,
    "/transfer-requests/:id/accept": addRequest,
    "/transfer-requests/:id/decline": addRequest,
    "/users": async () => ({ client: admin, body: { email: `${crypto.randomUUID()}@test.example` } }),
  };
}
