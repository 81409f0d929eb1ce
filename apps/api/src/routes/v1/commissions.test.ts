import { addClosedTestService, readExportedRows } from "@traslia/dev/testing/finance-records";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { commissionEndpoints } from "@traslia/shared/contract/commissions";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
let company, admin, driver, agency, otherAgency;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
  driver = await addTestDriver(company);
  agency = await admin.call(agencyEndpoints.create, { body: { name: "Sunway", commissionRate: 10 } });
  otherAgency = await admin.call(agencyEndpoints.create, { body: { name: "Levante", commissionRate: 15 } });
});

const addClosedService = (fields) =>
  addClosedTestService(company, driver, { agencyId: agency.id, price: 100, ...fields });
const listCommissions = (user, query) => user.call(commissionEndpoints.list, { query: { month: "2027-08", ...query } });
const issueAgencySettlements = async (month) =>
  (await admin.call(settlementEndpoints.issueAll, { body: { partyType: "agency", ...getMonthPeriod(month) } })).items;

it("counts closed services only, by local month, at the rate that applied when each closed", async () => {
  const firstService = await addClosedService({ start: "2027-08-01T00:30:00+02:00" });
  await admin.call(agencyEndpoints.update, { params: agency, body: { commissionRate: 12.5 } });
  await admin.call(serviceEndpoints.update, { params: firstService, body: { officeNotes: "Revisado" } });
  await addClosedService({ price: 40.9091 });
  await addClosedService({ start: "2027-09-01T00:30:00+02:00" });
  await addClosedService({ agencyId: null });
  await addTestService(company, { agencyId: agency.id, price: 100 });

  expect(await listCommissions(admin)).toMatchObject({
    total: 15.11,
    items: [
      { commissionRate: 10, amount: 10 },
      { commissionRate: 12.5, amount: 5.11 },
    ],
  });
  expect((await admin.send(commissionEndpoints.list, { query: { month: "2027-13" } })).status).toBe(400);
});

it("shows a partner only their agency's commissions and settlements", async () => {
  await addClosedService();
  await addClosedService({ agencyId: otherAgency.id });
  const [otherSettlement, ownSettlement] = await issueAgencySettlements("2027-08");
  const partner = await addTestUser(company, { role: "partner", agencyId: agency.id });

  expect(await listCommissions(partner)).toMatchObject({ total: 10, items: [{ agencyId: agency.id }] });
  expect(await listCommissions(partner, { agencyId: otherAgency.id })).toEqual({ total: 0, items: [] });
  const file = await partner.call(commissionEndpoints.exportList, { query: { month: "2027-08", language: "en" } });
  expect(await readExportedRows(file)).toMatchObject([{ Agency: "Sunway", Commission: 10 }]);

  expect((await partner.call(settlementEndpoints.list)).items).toEqual([ownSettlement]);
  expect(await partner.call(settlementEndpoints.getSummary)).toEqual({
    unpaidCount: 1,
    payableTotal: 10,
    receivableTotal: 0,
  });
  for (const name of ["get", "getPdf", "exportItems"]) {
    expect((await partner.send(settlementEndpoints[name], { params: ownSettlement })).status).toBe(200);
    expect((await partner.send(settlementEndpoints[name], { params: otherSettlement })).status).toBe(404);
  }
});

it("moves a settled commission to the corrected agency by two adjustments", async () => {
  const service = await addClosedService();
  await addClosedService({ agencyId: otherAgency.id });
  await issueAgencySettlements("2027-08");
  await admin.call(serviceEndpoints.update, { params: service, body: { agencyId: otherAgency.id } });

  expect(await issueAgencySettlements("2027-09")).toMatchObject([
    { partyName: "Levante", total: 15 },
    { partyName: "Sunway", total: -10 },
  ]);
  await expect(issueAgencySettlements("2027-10")).rejects.toThrow("NOTHING_TO_SETTLE");
  expect((await admin.send(agencyEndpoints.remove, { params: agency })).error.code).toBe("RECORD_IN_USE");
});
