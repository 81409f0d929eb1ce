import { addClosedTestService, readExportedRows } from "@traslia/dev/testing/finance-records";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { handoverEndpoints } from "@traslia/shared/contract/handovers";
import { reportEndpoints } from "@traslia/shared/contract/reports";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { expect, it } from "vitest";

const company = await createTestCompany(await setUpTestServer());
const { admin } = company;
const nuria = await addTestDriver(company, "Nuria");
const omar = await addTestDriver(company, "Omar");
const client = await admin.call(clientEndpoints.create, { body: { name: "Sunway GmbH" } });
const agency = await admin.call(agencyEndpoints.create, {
  body: { name: "Sunway", commissionRate: 10, billingClientId: client.id },
});
const period = { from: "2027-06-01", to: "2027-08-31" };

await addClosedTestService(company, nuria, { start: "2027-06-01T00:15:00+02:00", price: 40.9091, agencyId: agency.id });
await addClosedTestService(company, nuria, { start: "2027-09-01T00:15:00+02:00", price: 999 });
await addTestService(company, { price: 999 });
await admin.call(serviceEndpoints.cancel, {
  params: await addTestService(company, { price: 999, clientId: client.id }),
  body: { reason: "Late notice", cancellationFee: 15 },
});

const brokenDownService = await addTestService(company, { ...nuria.assignment, price: 100 });
await advanceTestService(nuria, brokenDownService.id, "started");
await admin.call(expenseEndpoints.create, { body: { serviceId: brokenDownService.id, category: "toll", amount: 7.5 } });
await admin.call(serviceEndpoints.update, {
  params: brokenDownService,
  body: { ...omar.assignment, reason: "Breakdown" },
});
const { handovers } = await admin.call(serviceEndpoints.get, { params: brokenDownService });
await admin.call(handoverEndpoints.update, { params: handovers[0], body: { endKm: 1025 } });
await advanceTestService(omar, brokenDownService.id, "closed");

it.each([
  [
    "month",
    [
      ["2027-06", 40.91, 1, 60, 0],
      ["2027-07", 0, 0, 0, 0],
      ["2027-08", 115, 1, 85, 7.5],
    ],
  ],
  [
    "client",
    [
      [null, 100, 1, 85, 7.5],
      ["Sunway GmbH", 55.91, 1, 60, 0],
    ],
  ],
  [
    "agency",
    [
      [null, 115, 1, 85, 7.5],
      ["Sunway", 40.91, 1, 60, 0],
    ],
  ],
  [
    "driver",
    [
      ["Omar", 100, 1, 60, 0],
      ["Nuria", 40.91, 1, 85, 7.5],
      [null, 15, 0, 0, 0],
    ],
  ],
  [
    "vehicle",
    [
      [omar.vehicle.plate, 100, 1, 60, 0],
      [nuria.vehicle.plate, 40.91, 1, 85, 7.5],
      [null, 15, 0, 0, 0],
    ],
  ],
])("groups by %s with the same totals", async (groupBy, expectedRows) => {
  const { items, totals } = await admin.call(reportEndpoints.get, { query: { ...period, groupBy } });
  expect(items.map((row) => [row.name ?? row.key, row.revenue, row.serviceCount, row.km, row.expenses])).toEqual(
    expectedRows,
  );
  expect(totals).toEqual({ revenue: 155.91, serviceCount: 2, km: 145, expenses: 7.5 });
});

it("exports months as dates", async () => {
  const file = await admin.call(reportEndpoints.exportTable, {
    query: { ...period, groupBy: "month", language: "en" },
  });
  expect((await readExportedRows(file))[2]).toEqual({
    Month: new Date("2027-08-01"),
    "Revenue before tax": 115,
    Services: 1,
    Km: 85,
    Expenses: 7.5,
  });
});

it("rejects a period that ends before it starts", async () => {
  const { error } = await admin.send(reportEndpoints.get, { query: { ...period, to: "2027-05-31", groupBy: "month" } });
  expect(error.details.fields).toMatchObject([{ field: "to", code: "END_BEFORE_START" }]);
});
