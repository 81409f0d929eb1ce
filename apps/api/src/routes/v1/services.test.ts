import { serviceSchema } from "@traslia/shared/contract/services";
import { randomUUID } from "node:crypto";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
let company;
let driver;

beforeEach(async () => {
  server.clock.setTime("2027-08-05T08:00:00Z");
  company = await createTestCompany(server);
  driver = await addTestDriver(company);
});

const sendUpdate = ({ id }, body) => company.admin.send(serviceEndpoints.update, { params: { id }, body });
const listIds = async (query, user = company.admin) =>
  (await user.call(serviceEndpoints.list, { query })).items.map(({ id }) => id);

describe("create", () => {
  it("stores typed values in normal form and reads them back unchanged", async () => {
    const service = await addTestService(company, {
      dropoff: 'Villa "Los Almendros", Calle Jara 12',
      passengers: [{ name: "Declan O'Farrelly 🚕", phone: "612 34 56 78" }],
      flightNumber: "ew 9536",
      externalReference: "0048302",
      price: 40.9091,
      notes: "  ",
    });
    expect(service).toMatchObject({
      state: "draft",
      start: "2027-08-07T10:00:00.000Z",
      passengers: [{ name: "Declan O'Farrelly 🚕", phone: "+34612345678", count: 1 }],
      flightNumber: "EW9536",
      externalReference: "0048302",
      price: 40.9091,
      vatRate: 10,
      notes: null,
    });
    expect(await company.admin.call(serviceEndpoints.get, { params: { id: service.id } })).toEqual({
      ...service,
      expenses: [],
      incidents: [],
      handovers: [],
    });
  });

  it("gives concurrent services consecutive contract numbers, and a repeated id none", async () => {
    const id = randomUUID();
    const services = await Promise.all([{ id }, { id }, {}, {}].map((fields) => addTestService(company, fields)));
    expect([...new Set(services.map((service) => service.contractNumber))].sort()).toEqual([
      "2027-000001",
      "2027-000002",
      "2027-000003",
    ]);
  });

  it("never overwrites a service whose server-generated id is sent in a create", async () => {
    const { id, pickup } = await addTestService(company);
    expect(await addTestService(company, { id, pickup: "Ronda" })).toMatchObject({ pickup, version: 1 });
  });

  it.each([
    [{ start: "2027-02-30T10:00:00Z" }, "start"],
    [{ start: "2027-08-07T10:00:00" }, "start"],
    [{ start: "0000-01-01T00:00:00Z" }, "start"],
    [{ pickup: " " }, "pickup"],
    [{ pickup: "a\u0000b" }, "pickup"],
    [{ notes: "\ud800" }, "notes"],
    [{ notes: "x".repeat(4001) }, "notes"],
    [{ price: 1e21 }, "price"],
    [{ price: 1.23456 }, "price"],
    [{ price: "12,50" }, "price"],
    [{ passengers: [{ name: "Ana", count: 0 }] }, "passengers.0.count"],
    [{ driverId: "1" }, "driverId"],
  ])("rejects invalid input %# with 400 naming its field", async (fields, field) => {
    await expect(addTestService(company, fields)).rejects.toThrow(`400 VALIDATION_FAILED: ${field}:`);
  });
});

describe("update", () => {
  it("assigns once both driver and vehicle are set", async () => {
    const service = await addTestService(company);
    expect((await sendUpdate(service, { driverId: driver.assignment.driverId })).data.state).toBe("draft");
    expect((await sendUpdate(service, { vehicleId: driver.assignment.vehicleId })).data).toMatchObject({
      state: "assigned",
      warnings: [],
    });
  });

  it("assigns with warnings for a conflict across midnight", async () => {
    await addTestService(company, { ...driver.assignment, start: "2027-08-07T23:30:00+02:00" });
    const { data } = await sendUpdate(
      await addTestService(company, { start: "2027-08-08T00:30:00+02:00" }),
      driver.assignment,
    );
    expect(data).toMatchObject({
      state: "assigned",
      warnings: [{ code: "DRIVER_CONFLICT" }, { code: "VEHICLE_CONFLICT" }],
    });
  });

  it("warns about a five-day service that began four days earlier", async () => {
    await addTestService(company, { ...driver.assignment, start: "2027-08-03T09:00:00Z", durationMinutes: 7200 });
    const { warnings } = await addTestService(company, driver.assignment);
    expect(warnings).toContainEqual({ code: "DRIVER_CONFLICT", conflictStart: "2027-08-03T09:00:00.000Z" });
  });

  it("accepts one of two concurrent edits of the same version", async () => {
    const service = await addTestService(company);
    const results = await Promise.all(
      ["A", "B"].map((notes) => sendUpdate(service, { version: service.version, notes })),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("records who changed which values, and nothing for an edit without changes", async () => {
    const service = await addTestService(company, { price: 50 });
    await sendUpdate(service, { price: 55.5, pickup: service.pickup });
    await sendUpdate(service, { price: 55.5, passengers: service.passengers });

    const { items } = await company.admin.call(serviceEndpoints.listHistory, { params: { id: service.id } });
    expect(items).toMatchObject([{ action: "update", userName: "Ana Admin" }, { action: "create" }]);
    expect(items[0].changes).toEqual({ price: { from: 50, to: 55.5 } });
  });
});

describe("cancel", () => {
  const sendCancel = ({ id }, fields) =>
    company.admin.send(serviceEndpoints.cancel, { params: { id }, body: { reason: "Vuelo cancelado", ...fields } });

  it("returns the first result for a repeated id and 409 for a new one", async () => {
    const service = await addTestService(company, driver.assignment);
    const fields = { id: randomUUID(), cancellationFee: 20 };
    const { data } = await sendCancel(service, fields);

    expect(data).toMatchObject({ state: "cancelled", cancelReason: "Vuelo cancelado", cancellationFee: 20 });
    expect((await sendCancel(service, fields)).data).toEqual(data);
    expect((await sendCancel(service)).status).toBe(409);
  });

  it("refuses a closed service", async () => {
    const service = await addTestService(company, driver.assignment);
    await advanceTestService(driver, service.id, "closed");
    expect((await sendCancel(service)).error.code).toBe("INVALID_TRANSITION");
  });
});

describe("list", () => {
  it("serialises a service in SQL exactly as its response schema does", async () => {
    const service = await addTestService(company, {
      ...driver.assignment,
      price: 40.91,
      pickupLat: 36.6749,
      notes: 'Línea "1"\n\\2',
    });
    expect((await company.admin.call(serviceEndpoints.list)).items).toEqual([serviceSchema.parse(service)]);
  });

  it("puts 00:30 in Madrid on the previous day for a company in the Canaries", async () => {
    const { id } = await addTestService(company, { start: "2027-08-08T00:30:00+02:00" });
    expect(await listIds({ from: "2027-08-08", to: "2027-08-08" })).toEqual([id]);

    await company.admin.call(companyEndpoints.update, { body: { timeZone: "Atlantic/Canary" } });
    expect(await listIds({ from: "2027-08-08", to: "2027-08-08" })).toEqual([]);
    expect(await listIds({ from: "2027-08-07", to: "2027-08-07" })).toEqual([id]);
  });

  it("searches without case or accents and treats % as text", async () => {
    const { id } = await addTestService(company, { passengers: [{ name: "Élodie Muñoz" }] });
    await addTestService(company);
    expect(await listIds({ search: "ELODIE munoz" })).toEqual([id]);
    expect(await listIds({ search: "%" })).toEqual([]);
  });

  it.each(["AAAA", Buffer.from('["x","y"]').toString("base64url")])("rejects cursor %s with 400", async (cursor) => {
    await expect(listIds({ cursor })).rejects.toThrow("400 VALIDATION_FAILED: cursor");
  });

  it("gives a driver only their own services, whatever the filter", async () => {
    const otherDriver = await addTestDriver(company, "Omar Benali");
    const ownService = await addTestService(company, driver.assignment);
    const otherService = await addTestService(company, otherDriver.assignment);

    expect(await listIds({}, driver)).toEqual([ownService.id]);
    expect(await listIds({ driverId: otherDriver.assignment.driverId }, driver)).toEqual([]);
    expect((await driver.send(serviceEndpoints.get, { params: { id: otherService.id } })).status).toBe(404);
  });

  it("adds open services of earlier days with includeOpen", async () => {
    const earlier = { ...driver.assignment, start: "2027-08-05T10:00:00Z" };
    const openService = await addTestService(company, earlier);
    await advanceTestService(driver, (await addTestService(company, earlier)).id, "closed");
    expect(await listIds({ from: "2027-08-07", to: "2027-08-07", includeOpen: true }, driver)).toEqual([
      openService.id,
    ]);
  });

  it.each([
    ["cash", 95],
    ["account", null],
  ])("shows a driver no office field, and for %s an amountToCollect of %s", async (paymentMethod, amountToCollect) => {
    await addTestService(company, { ...driver.assignment, price: 86.3636, paymentMethod, officeNotes: "Moroso" });
    const { items } = await driver.call(serviceEndpoints.list);
    expect(items[0].amountToCollect).toBe(amountToCollect);
    expect(JSON.stringify(items)).not.toMatch(/price|86\.3636|officeNotes|Moroso|agencyId/);
  });
});
