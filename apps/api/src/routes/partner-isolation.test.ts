import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { loadDemoCompany } from "@traslia/dev/demo/load-demo-company";
import { dumpCompany } from "@traslia/dev/testing/dump-company";
import { readExportedRows } from "@traslia/dev/testing/finance-records";
import { connectTestHub, drainEntityChanges } from "@traslia/dev/testing/hub-client";
import { buildIdProbes } from "@traslia/dev/testing/id-probes";
import { signInTestUser } from "@traslia/dev/testing/test-company";
import { addBillingClient, issueTestInvoice } from "@traslia/dev/testing/test-invoices";
import { addTestDriver, advanceTestService } from "@traslia/dev/testing/test-records";
import { addAcceptedTestRequest, addTestPartner, addTestRequest } from "@traslia/dev/testing/test-requests";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { serviceWithRecordsSchema } from "@traslia/shared/contract/services";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { extractText } from "unpdf";
import { beforeEach, describe, expect, it } from "vitest";

const NOW = "2027-08-07T08:00:00Z";
/** In every text that the partner must not read. */
const SECRET = "CONFIDENTIAL";
/** Any other field of a service, present or future, is the office's. */
const PARTNER_SERVICE_FIELDS =
  `id companyId version contractNumber state kind start pickup dropoff flightNumber externalReference
  luggageCount childSeatCount notes paymentMethod price vatRate agencyId commissionRate cancellationFee`.split(/\s+/);
const OFFICE_FIELDS = [
  ...Object.keys(serviceWithRecordsSchema.shape).filter((field) => !PARTNER_SERVICE_FIELDS.includes(field)),
  ...["driverPhone", "payType", "hash", "records", "payments", "annulmentReason", "billingClientId"],
];

const server = await setUpTestServer();
server.clock.setTime(NOW);
beforeEach(() => server.clock.setTime(NOW));

const companyId = await loadDemoCompany(server.dependencies, { dayRange: 2 });
const admin = await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS.admin);
const company = { server, admin };
const driver = await addTestDriver(company);

async function addAssignedRequest(partner, label, state) {
  const request = await addAcceptedTestRequest(company, partner, {
    pickup: label,
    passengerName: label,
    externalReference: label,
  });
  const body = { ...(state && driver.assignment), notes: SECRET, officeNotes: SECRET };
  await admin.call(serviceEndpoints.update, { params: { id: request.serviceId }, body });
  if (state) await advanceTestService(driver, request.serviceId, state);
  return request;
}

/** An agency with a record of every kind, each of which contains `label`. */
async function addAgencyRecords(label) {
  const partner = await addTestPartner(company, label);
  const { agencyId } = partner.user;
  const client = await addBillingClient(company, { name: label });
  await admin.call(agencyEndpoints.update, {
    params: { id: agencyId },
    body: { notes: SECRET, billingClientId: client.id },
  });
  await addTestRequest(partner, { pickup: label });
  await addAssignedRequest(partner, label);
  const { serviceId } = await addAssignedRequest(partner, label, "confirmed");
  await admin.call(serviceEndpoints.cancel, { params: { id: serviceId }, body: { reason: SECRET } });
  const invoiced = await addAssignedRequest(partner, label, "closed");
  const uninvoiced = await addAssignedRequest(partner, label, "closed");
  await issueTestInvoice({ admin, client }, { serviceIds: [invoiced.serviceId] });
  await admin.call(settlementEndpoints.issue, {
    body: { partyType: "agency", partyId: agencyId, from: "2027-08-01", to: "2027-08-07" },
  });
  return { partner, agencyId, client, uninvoicedServiceId: uninvoiced.serviceId };
}

const own = await addAgencyRecords("OWNAGENCY");
const other = await addAgencyRecords(SECRET);
// Addressed to the partner's own billing client, with one line of the other agency.
await issueTestInvoice(
  { admin, client: own.client },
  { serviceIds: [own.uninvoicedServiceId, other.uninvoicedServiceId] },
);

const rowsByTable = await dumpCompany(server, companyId);
const createAgencyPredicate =
  ({ agencyId }) =>
  (row) =>
    Object.values(row).includes(agencyId);
const mapTables = (mapRows) =>
  Object.fromEntries(Object.entries(rowsByTable).map(([name, rows]) => [name, mapRows(rows)]));
const sortMatchingRowsFirst = (rows, isFirst) => rows.toSorted((left, right) => isFirst(right) - isFirst(left));
const ownRows = mapTables((rows) => sortMatchingRowsFirst(rows, createAgencyPredicate(own)));
const listAgencyIds = (agency) =>
  Object.values(rowsByTable).flatMap((rows) => rows.filter(createAgencyPredicate(agency)).map(({ id }) => id));
// By id, because a dependent row, such as a stored PDF, shares its parent's id and has no agency column.
const ownAgencyIds = listAgencyIds(own);
const forbiddenRows = mapTables((rows) =>
  sortMatchingRowsFirst(
    rows.filter((row) => !ownAgencyIds.includes(row.id) && row.purpose !== "logo"),
    createAgencyPredicate(other),
  ),
);
const otherAgencyIds = listAgencyIds(other);

async function readResponse(data) {
  if (!data?.bytes) return JSON.stringify(data ?? null);
  if (data.contentType.includes("spreadsheet")) return JSON.stringify(await readExportedRows(data));
  if (!data.contentType.includes("pdf")) return data.bytes.toString();
  return (await extractText(new Uint8Array(data.bytes), { mergePages: true })).text;
}

function findLeaks(text) {
  return [SECRET, ...otherAgencyIds, ...OFFICE_FIELDS.map((field) => `"${field}":`)].filter((value) =>
    text.includes(value),
  );
}

const partnerEndpoints = allEndpoints.filter(
  ({ permission }) => permission !== "public" && hasPermission("partner", permission),
);

describe.each(partnerEndpoints)("$method $path", (endpoint) => {
  const { ownRequest, probes } = buildIdProbes(endpoint, ownRows, forbiddenRows);

  it("returns nothing of another agency and no office-only field", async () => {
    for (const request of [ownRequest, ...probes.map((probe) => probe.request)]) {
      const { status, data } = await own.partner.send(endpoint, request);
      expect(status).toBeLessThan(500);
      expect(findLeaks(await readResponse(data))).toEqual([]);
    }
  });

  it.each(probes.filter(({ part }) => part !== "query"))(
    "returns 404 for ids outside the agency in $part $field",
    async ({ request }) => {
      const text = JSON.stringify(request);
      const isProbed = ({ id }) => text.includes(`"${id}"`);
      const rows = Object.values(forbiddenRows).find((tableRows) => tableRows.some(isProbed));
      for (const { id } of rows.slice(0, 25)) {
        expect(await own.partner.send(endpoint, JSON.parse(text.replace(rows.find(isProbed).id, id)))).toMatchObject({
          status: 404,
        });
      }
    },
  );
});

it.each([
  "/transfer-requests",
  "/alerts",
  "/services/:id/voucher",
  "/commissions",
  "/commissions/export",
  "/invoices/:id",
  "/invoices/:id/pdf",
  "/settlements/:id",
  "/settlements/:id/pdf",
])("finds the agency's own data in %s, so that the search for leaks reads real content", async (path) => {
  const endpoint = partnerEndpoints.find((candidate) => candidate.method === "GET" && candidate.path === path);
  const data = await own.partner.call(endpoint, buildIdProbes(endpoint, ownRows, forbiddenRows).ownRequest);
  expect(await readResponse(data)).toContain("OWNAGENCY");
});

it("stops showing a service that the office moves to another agency", async () => {
  const { id, serviceId } = await addAssignedRequest(own.partner, "OWNAGENCY", "confirmed");
  const params = { id: serviceId };
  await admin.call(serviceEndpoints.update, { params, body: { agencyId: other.agencyId, pickup: SECRET } });

  const request = await own.partner.call(transferRequestEndpoints.get, { params: { id } });
  expect(request).toMatchObject({ state: "accepted", pickup: "OWNAGENCY", serviceId: null, service: null });
  expect(await own.partner.send(voucherEndpoints.getPdf, { params })).toMatchObject({ status: 404 });
  expect(await other.partner.send(transferRequestEndpoints.get, { params: { id } })).toMatchObject({ status: 404 });
});

it("sends a partner no hub event about another agency's requests, services or drivers' positions", async () => {
  const [ownHub, otherHub, officeHub] = await Promise.all(
    [own.partner, other.partner, admin].map((user) => connectTestHub(server.url, user)),
  );
  // The previous test's events may still be in a batch.
  await drainEntityChanges(server, { ...ownHub, ...own.partner });
  const ping = { lat: 36.7, lng: -4.4, at: NOW };
  const { serviceId } = await addAssignedRequest(other.partner, SECRET, "started");
  await driver.call(locationEndpoints.create, { body: { pings: [{ ...ping, at: server.clock.now().toISOString() }] } });
  await admin.call(transferRequestEndpoints.decline, {
    params: await addTestRequest(other.partner),
    body: { reason: SECRET },
  });
  await expect.poll(() => officeHub.events.positionUpdated).toHaveLength(1);
  await expect.poll(() => JSON.stringify(otherHub.events)).toContain(serviceId);
  await expect(ownHub.connection.invoke("sendPosition", ping)).rejects.toThrow();

  // Events arrive in order, so this one follows any that leaked.
  await admin.call(serviceEndpoints.update, {
    params: { id: own.uninvoicedServiceId },
    body: { officeNotes: "Checked" },
  });
  await expect.poll(() => JSON.stringify(ownHub.events)).toContain(own.uninvoicedServiceId);
  expect(Object.values(ownHub.events).flat()).toEqual([{ entity: "services", ids: [own.uninvoicedServiceId] }]);
});
