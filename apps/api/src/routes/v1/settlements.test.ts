import { randomUUID } from "node:crypto";
import { createRandom } from "@traslia/dev/demo/random";
import { dumpCompany } from "@traslia/dev/testing/dump-company";
import { addClosedTestService, readExportedRows } from "@traslia/dev/testing/finance-records";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { settlementEndpoints as endpoints } from "@traslia/shared/contract/settlement-endpoints";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import { getMonthPeriod } from "@traslia/shared/domain/time/month";
import { beforeEach, expect, it } from "vitest";
import { migrateDatabase } from "../../db/migrate-database";

const server = await setUpTestServer();
let company, admin, driver;

const setPayTerms = (body) => admin.call(driverEndpoints.update, { params: { id: driver.assignment.driverId }, body });
const addClosedService = (fields) => addClosedTestService(company, driver, { price: 100, ...fields });
const setPrice = ({ id }, price) => admin.call(serviceEndpoints.update, { params: { id }, body: { price } });
const addExpense = (service, amount, paidBy = "driver") =>
  admin.call(expenseEndpoints.create, { body: { serviceId: service.id, category: "fuel", amount, paidBy } });
const getScope = (month) => ({ partyType: "driver", partyId: driver.assignment.driverId, ...getMonthPeriod(month) });
const sendIssue = (month, fields) => admin.send(endpoints.issue, { body: { ...getScope(month), ...fields } });
const issueSettlement = (month) => admin.call(endpoints.issue, { body: getScope(month) });
const sendVoid = ({ id }) => admin.send(endpoints.void, { params: { id }, body: { reason: "Wrong period" } });

beforeEach(async () => {
  server.clock.setTime("2027-10-01T08:00:00Z");
  company = await createTestCompany(server);
  admin = company.admin;
  driver = await addTestDriver(company);
  await setPayTerms({ payType: "percentage", payPercentage: 35 });
});

it("settles pay plus the driver's expenses less collected cash, as previewed", async () => {
  const service = await addClosedService({ paymentMethod: "cash", collectedAmount: 110 });
  await addClosedService({ paymentMethod: "card", collectedAmount: 110, start: "2027-08-31T23:30:00+02:00" });
  await addClosedService({ start: "2027-07-31T23:30:00+02:00" });
  await addClosedService({ start: "2027-09-01T00:00:00+02:00" });
  await addClosedService({ price: null });
  await addExpense(service, 12.5);
  await addExpense(service, 60, "company");

  const expected = { subtotals: { pay: 70, expense: 12.5, cash: -110 }, total: -27.5 };
  expect(await admin.call(endpoints.preview, { query: getScope("2027-08") })).toMatchObject({
    ...expected,
    unpricedServiceCount: 1,
  });
  expect((await sendIssue("2027-08", { expectedTotal: 1 })).error.code).toBe("SETTLEMENT_CHANGED");
  const { data: settlement } = await sendIssue("2027-08", { expectedTotal: -27.5 });
  expect(settlement).toMatchObject({ ...expected, number: "L-2027-00001", state: "issued" });

  const itemRows = await readExportedRows(await admin.call(endpoints.exportItems, { params: settlement }));
  expect(itemRows.map((row) => [row.Importe, row.Ajuste])).toEqual(
    [35, 12.5, -110, 35].map((amount) => [amount, null]),
  );
  expect(await readExportedRows(await admin.call(endpoints.exportList))).toMatchObject([
    { Desde: new Date("2027-08-01"), Total: -27.5 },
  ]);
});

it("freezes its items and carries late items and changes into the next as signed adjustments", async () => {
  const service = await addClosedService({ paymentMethod: "cash", collectedAmount: 110 });
  const expense = await addExpense(service, 12.5);
  const august = await issueSettlement("2027-08");

  await setPayTerms({ payPercentage: 50 });
  await admin.call(serviceEndpoints.update, { params: service, body: { price: 80, paymentMethod: "card" } });
  await admin.call(expenseEndpoints.remove, { params: expense });
  await addExpense(service, 3.2);
  await addClosedService({ start: "2027-08-30T10:00:00Z", price: 10 });
  await addClosedService({ start: "2027-09-10T10:00:00Z" });

  const { items } = await issueSettlement("2027-09");
  const listAmounts = (isAdjustment) =>
    items.filter((item) => item.isAdjustment === isAdjustment).map((item) => item.amount);
  expect(listAmounts(true).sort((left, right) => left - right)).toEqual([-12.5, -7, 3.2, 5, 110]);
  expect(listAmounts(false)).toEqual([50]);
  expect(await admin.call(endpoints.get, { params: august })).toEqual(august);
  for (const month of ["2027-08", "2027-10"]) expect((await sendIssue(month)).error.code).toBe("NOTHING_TO_SETTLE");
});

it("totals each kind of later change as pending, and keeps no mark of a settled service", async () => {
  const agency = await admin.call(agencyEndpoints.create, { body: { name: "Levante", commissionRate: 10 } });
  const fields = { paymentMethod: "cash", collectedAmount: 110, agencyId: agency.id };
  const [service] = [await addClosedService(fields), await addClosedService(fields)];
  const expense = await addExpense(service, 12.5);
  const updateService = (body) => admin.call(serviceEndpoints.update, { params: service, body });
  async function settlePending(partyType) {
    const scope = { partyType, ...getMonthPeriod("2027-08") };
    const { total } = await admin.call(endpoints.listPending, { query: scope });
    await admin.call(endpoints.issueAll, { body: { ...scope, expectedTotal: total } });
    return total;
  }

  expect([await settlePending("driver"), await settlePending("agency")]).toEqual([-137.5, 20]);
  await updateService({ collectedAmount: 100 });
  expect(await settlePending("driver")).toBe(10);
  await updateService({ paymentMethod: "card" });
  expect(await settlePending("driver")).toBe(100);
  await admin.call(expenseEndpoints.update, { params: expense, body: { paidBy: "company" } });
  expect(await settlePending("driver")).toBe(-12.5);
  await updateService({ agencyId: null });
  expect(await settlePending("agency")).toBe(-10);

  await addExpense(service, 1);
  await settlePending("driver");
  expect((await dumpCompany(server, company.id)).unsettled_services).toEqual([]);
});

it("finds the unsettled and changed items of a database from before unsettled_services", async () => {
  const { pool } = server.dependencies;
  const service = await addClosedService();
  await issueSettlement("2027-08");
  await setPrice(service, 200);
  await addExpense(await addClosedService(), 5);
  await pool.query("delete from unsettled_services; drop trigger mark_items_unsettled on settlements");

  await migrateDatabase(pool);
  expect((await issueSettlement("2027-08")).subtotals).toEqual({ pay: 70, expense: 5 });
});

it("does not pay services that were settled without pay when the terms change", async () => {
  await setPayTerms({ payType: "none" });
  await addExpense(await addClosedService(), 5);
  expect((await issueSettlement("2027-08")).items).toMatchObject([{ kind: "expense" }]);
  await setPayTerms({ payType: "percentage" });
  expect((await sendIssue("2027-09")).error.code).toBe("NOTHING_TO_SETTLE");
});

it("voids only an unpaid settlement, which frees its items", async () => {
  await addClosedService();
  const voidedSettlement = (await sendVoid(await issueSettlement("2027-08"))).data;
  expect((await admin.send(endpoints.markPaid, { params: voidedSettlement })).status).toBe(409);

  const settlement = await issueSettlement("2027-08");
  expect(settlement.items).toMatchObject([{ amount: 35, isAdjustment: false }]);
  const request = { params: settlement, body: { id: randomUUID() } };
  await admin.call(endpoints.markPaid, request);
  expect(await admin.call(endpoints.markPaid, request)).toMatchObject({ state: "paid", paidDate: "2027-10-01" });
  expect((await sendVoid(settlement)).error.code).toBe("INVALID_TRANSITION");
});

it("issues once for simultaneous requests and answers a repeat with the first result", async () => {
  await addClosedService();
  const responses = await Promise.all(Array.from({ length: 12 }, () => sendIssue("2027-08", { id: randomUUID() })));
  const settlements = responses.flatMap((response) => response.data ?? []);
  expect(settlements).toHaveLength(1);
  expect((await sendIssue("2027-08", { id: settlements[0].id })).data).toEqual(settlements[0]);
});

it("settles every item exactly once through concurrent issues, voids and price changes", async () => {
  const random = createRandom("settlements");
  const months = ["2027-07", "2027-08", "2027-09"];
  const services = [];
  for (const month of months) services.push(await addClosedService({ start: `${month}-10T10:00:00Z` }));
  const operations = [
    () => setPrice(random.pickItem(services), random.pickInteger(0, 20_000) / 100),
    () => sendIssue(random.pickItem(months)),
    () => sendIssue(random.pickItem(months)),
    async () =>
      Promise.all((await admin.call(endpoints.list, { query: { state: "issued" } })).items.slice(-1).map(sendVoid)),
  ];
  for (let round = 0; round < 12; round += 1)
    await Promise.all(Array.from({ length: 4 }, () => random.pickItem(operations)()));

  for (const service of services) await setPrice(service, 33.33);
  await sendIssue("2027-09", { from: "2027-07-01" });
  const { items } = await admin.call(endpoints.list, { query: { state: "issued" } });
  expect(sumAmounts(items.map((settlement) => settlement.total))).toBe(35.01);
});

it("shows a driver only their own settlements, and no price under fixed pay", async () => {
  await setPayTerms({ payType: "fixed", payPerService: 20 });
  await addClosedService({ price: 87.65 });
  const settlement = await issueSettlement("2027-08");
  const otherDriver = await addTestDriver(company, "Omar Benali");

  expect((await driver.call(endpoints.list)).items).toMatchObject([{ total: 20 }]);
  expect(JSON.stringify(await driver.call(endpoints.get, { params: settlement }))).not.toContain("87.65");
  expect((await otherDriver.call(endpoints.list, { query: { partyId: settlement.partyId } })).items).toEqual([]);
  expect((await otherDriver.send(endpoints.getPdf, { params: settlement })).status).toBe(404);
});
