import { randomUUID } from "node:crypto";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { readSheet } from "read-excel-file/node";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
let company;
let admin;
let driver;

beforeEach(async () => {
  server.clock.setTime("2027-08-05T08:00:00Z");
  company = await createTestCompany(server);
  admin = company.admin;
  driver = await addTestDriver(company);
});

const listServices = async (query) => (await admin.call(serviceEndpoints.list, { query })).items;

it("finds a service by passenger, phone, flight, reference, plate or contract number, in its company only", async () => {
  const fields = {
    passengers: [{ name: "Jörg Muñoz", phone: "612345678" }],
    flightNumber: "EW9536",
    externalReference: "AB-0048302",
  };
  const { id, contractNumber } = await addTestService(company, { ...fields, ...driver.assignment });
  await addTestService(company);
  await addTestService(await createTestCompany(server), fields);

  for (const search of [
    "munoz JORG",
    "612 34 56 78",
    "ew 9536",
    "ab-0048302",
    driver.vehicle.plate.replace("MBC", "-mbc"),
    contractNumber,
  ]) {
    expect(await listServices({ search }), search).toMatchObject([{ id }]);
  }
});

it("pages newest first through more matches than the index lookup returns", async () => {
  for (const year of [2027, 2028, 2029]) {
    const { id } = await addTestService(company, { start: `${year}-09-01T10:00:00Z` });
    await admin.call(serviceBatchEndpoints.repeat, {
      params: { id },
      body: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: `${year + 1}-08-20` },
    });
  }
  await addTestService(company, { start: "2031-01-01T10:00:00Z", passengers: [{ name: "Rossi" }] });
  const services = await listServices({ search: "becker", isDescending: true, limit: 2 });
  expect(services.map(({ start }) => start)).toEqual(["2030-08-20T10:00:00.000Z", "2030-08-19T10:00:00.000Z"]);
});

it("assigns several services and counts their conflicts with each other", async () => {
  const serviceIds = [(await addTestService(company)).id, (await addTestService(company)).id];
  const result = await admin.call(serviceBatchEndpoints.assign, { body: { serviceIds, ...driver.assignment } });
  expect(result).toEqual({ serviceCount: 2, warningCount: 2 });
  expect(await listServices({ state: "assigned" })).toHaveLength(2);
});

it("cancels nothing when one of the services is closed", async () => {
  const serviceIds = [(await addTestService(company)).id, (await addTestService(company, driver.assignment)).id];
  await advanceTestService(driver, serviceIds[1], "closed");
  expect((await admin.send(serviceBatchEndpoints.cancel, { body: { serviceIds, reason: "Huelga" } })).status).toBe(409);
  expect(await listServices({ state: "cancelled" })).toEqual([]);
});

it("delays once for a repeated request, and asks the driver to confirm again", async () => {
  const service = await addTestService(company, driver.assignment);
  await advanceTestService(driver, service.id, "confirmed");
  const request = { body: { id: randomUUID(), serviceIds: [service.id], minutes: 95 } };
  await Promise.all([1, 2].map(() => admin.call(serviceBatchEndpoints.delay, request)));
  expect(await listServices()).toMatchObject([{ start: "2027-08-07T11:35:00.000Z", state: "assigned" }]);
});

describe("series", () => {
  const repeatOnMondays = (id, until) =>
    admin.send(serviceBatchEndpoints.repeat, { params: { id }, body: { weekdays: [1], until } });
  let services;

  beforeEach(async () => {
    await repeatOnMondays((await addTestService(company, { start: "2027-10-18T09:00:00+02:00" })).id, "2027-11-01");
    services = await listServices();
  });

  it("edits the following occurrences in local time and keeps their own edits", async () => {
    await admin.call(serviceEndpoints.update, { params: services[2], body: { notes: "Own note" } });
    await admin.call(serviceEndpoints.update, {
      params: services[1],
      body: { start: "2027-10-25T09:30:00+02:00", price: 40, appliesToFollowing: true },
    });
    expect(await listServices()).toMatchObject([
      { start: "2027-10-18T07:00:00.000Z", price: null },
      { start: "2027-10-25T07:30:00.000Z", price: 40, notes: null },
      { start: "2027-11-01T08:30:00.000Z", price: 40, notes: "Own note" },
    ]);
  });

  it("cancels the following occurrences and charges the fee once", async () => {
    await admin.call(serviceEndpoints.cancel, {
      params: services[1],
      body: { reason: "Fin", cancellationFee: 10, appliesToFollowing: true },
    });
    expect((await listServices()).map(({ state, cancellationFee }) => `${state} ${cancellationFee}`)).toEqual([
      "draft null",
      "cancelled 10",
      "cancelled null",
    ]);
  });

  it("extends without duplicates, and refuses more than 366 days", async () => {
    expect((await repeatOnMondays(services[0].id, "2027-11-08")).data.serviceCount).toBe(1);
    expect((await repeatOnMondays(services[0].id, "2027-11-08")).data.serviceCount).toBe(0);
    expect((await repeatOnMondays(services[0].id, "2028-10-19")).status).toBe(400);
  });
});

it("exports and prints the day's list", async () => {
  await addTestService(company, driver.assignment);
  await addTestService(company, { start: "2027-08-08T00:00:00+02:00" });
  const request = { query: { date: "2027-08-07" } };

  const [, ...rows] = await readSheet(Buffer.from((await admin.call(serviceBatchEndpoints.exportDay, request)).bytes));
  expect(rows).toEqual([expect.arrayContaining(["Familia Becker", 2, "Nuria Campos", "Sin confirmar"])]);
  expect(await admin.call(serviceBatchEndpoints.printDay, request)).toMatchObject({
    fileName: "Servicios-del-dia-07-08-2027.pdf",
  });
});
