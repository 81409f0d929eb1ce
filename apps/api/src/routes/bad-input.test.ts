import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { createRandom } from "@traslia/dev/demo/random";
import { buildRequestPath } from "@traslia/dev/testing/api-client";
import { dumpCompany } from "@traslia/dev/testing/dump-company";
import { listExtremeRequests } from "@traslia/dev/testing/extreme-requests";
import { connectTestHub } from "@traslia/dev/testing/hub-client";
import { createRecordFactories } from "@traslia/dev/testing/record-factories";
import { createTestCompany, signInTestUser } from "@traslia/dev/testing/test-company";
import { issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { DEMO_INSTANT, setUpDemoServer } from "@traslia/dev/testing/vitest-demo";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { parseRequest } from "@traslia/shared/contract/core/parse-request";
import { SEND_POSITION_METHOD } from "@traslia/shared/contract/hub";
import { invoiceRunEndpoints } from "@traslia/shared/contract/invoice-runs";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { planEndpoints } from "@traslia/shared/contract/plans";
import { hasPermission } from "@traslia/shared/domain/permissions";
import pMap from "p-map";
import { beforeEach, expect, it } from "vitest";
import { ForbiddenUrlError } from "../gateways/oidc/network-policy";

const SEED = process.env.FUZZ_SEED ?? "1";
/** Per endpoint, among the requests that pass validation and so reach a use case. */
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 3);

const { server, demoCompanyId } = await setUpDemoServer();
const refuseUrl = () => Promise.reject(new ForbiddenUrlError("This server may contact no host"));
server.dependencies.ssoNetworkPolicy = { assertAllowedUrl: refuseUrl, fetch: refuseUrl, clientExtensions: [] };

beforeEach(() => server.clock.setTime(DEMO_INSTANT));

const recordFactories = await createRecordFactories(server);
const rows = await dumpCompany(server, demoCompanyId);
const [admin, driver, partner] = await pMap(["admin", "driver", "partner"], (role) =>
  signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS[role]),
);
const isPendingForPartner = (row) => row.state === "pending" && row.agency_id === partner.user.agencyId;
rows.transfer_requests.sort((left, right) => isPendingForPartner(right) - isPendingForPartner(left));

const invoiceBody = {
  clientId: rows.invoices.find((row) => row.client_id).client_id,
  lines: [{ concept: "A", unitPrice: 1 }],
};
const BASE_BODY_BY_PATH = { "/invoices": invoiceBody, "/invoices/preview": invoiceBody };

function passesValidation(endpoint, { request }) {
  try {
    return Boolean(parseRequest(endpoint, request));
  } catch (error) {
    if (error.code !== "VALIDATION_FAILED") throw error;
    return false;
  }
}

/** A path segment cannot carry an unpaired surrogate. */
function isEncodable(endpoint, { request }) {
  try {
    return Boolean(buildRequestPath(endpoint, { params: request.params }));
  } catch {
    return false;
  }
}

async function sendRequest(client, endpoint, { request, path: fieldPath }) {
  const [part, fieldName] = fieldPath.split(".");
  const addRecord = endpoint.method === "POST" && part === "body" && recordFactories[endpoint.path];
  if (!addRecord) return client.send(endpoint, request);
  const record = await addRecord(request.body);
  const body = { ...request.body, ...record.body, [fieldName]: request.body[fieldName] };
  return record.client.send(endpoint, { params: record.params, body });
}

function pickSample(random, items, count) {
  const remainingItems = [...items];
  return items
    .slice(0, count)
    .flatMap(() => remainingItems.splice(random.pickInteger(0, remainingItems.length - 1), 1));
}

// Reads follow writes, so that lists, PDFs and exports meet the stored extreme values.
const endpoints = ["PATCH", "POST", "GET", "DELETE"].flatMap((method) =>
  allEndpoints.filter((endpoint) => endpoint.method === method && (endpoint.params ?? endpoint.query ?? endpoint.body)),
);

it.each(endpoints)("answers invalid and extreme input to $method $path without a 5xx", async (endpoint) => {
  const { method, path, permission } = endpoint;
  const client = [admin, driver, partner].find(
    ({ user }) => permission === "public" || hasPermission(user.role, permission),
  );
  const random = createRandom(SEED + method + path);
  const requests = { valid: [], invalid: [] };
  for (const candidate of listExtremeRequests(endpoint, rows, BASE_BODY_BY_PATH[path])) {
    const group = passesValidation(endpoint, candidate) ? requests.valid : requests.invalid;
    if (isEncodable(endpoint, candidate)) group.push(candidate);
  }
  const sample = [...pickSample(random, requests.valid, REQUEST_COUNT), ...pickSample(random, requests.invalid, 1)];
  expect(sample).not.toEqual([]);

  const describeFailure = async (candidate) => {
    const { status } = await sendRequest(client, endpoint, candidate);
    // An ended session would keep every later request from its use case.
    if (permission !== "public") expect(status).not.toBe(401);
    return status < 500
      ? []
      : [`${status} for ${candidate.path} = ${JSON.stringify(candidate.fieldValue)?.slice(0, 80)}`];
  };
  expect((await pMap(sample, describeFailure, { concurrency: method === "GET" ? 4 : 1 })).flat()).toEqual([]);
});

it("refuses an invoice whose valid lines add up to more than a column holds", async () => {
  const lines = Array(100).fill({ concept: "A", qty: 100_000, unitPrice: 1_000_000 });
  const company = await setUpInvoicing(await createTestCompany(server));
  await expect(issueTestInvoice(company, { lines })).rejects.toThrow(/returned 40[09]/);
});

it("refuses the id of another endpoint's operation", async () => {
  const body = { id: crypto.randomUUID(), date: "1990-01-01", from: "1990-01-01", to: "1990-01-01" };
  await admin.call(invoiceRunEndpoints.issue, { body });
  expect(await admin.send(planEndpoints.create, { body })).toMatchObject({
    status: 400,
    error: { details: { fields: [{ field: "id" }] } },
  });
});

it("stores or refuses each extreme hub ping and keeps the connection open", async () => {
  const { connection } = await connectTestHub(server.url, driver);
  const pings = listExtremeRequests(locationEndpoints.create, rows).map(({ request }) => request.body.pings?.[0]);
  const outcomes = await pMap(pings, (ping) =>
    connection.invoke(SEND_POSITION_METHOD, ping).then(
      () => "STORED",
      ({ message }) => message.split(":")[0],
    ),
  );
  expect(new Set(outcomes)).toEqual(new Set(["STORED", "VALIDATION_FAILED"]));
  expect(connection.state).toBe("Connected");
});
