import { randomUUID } from "node:crypto";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, addTestVehicle, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
let company;
let admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
});

it("normalises plate 1234-bcd and rejects 1234 BCD as a duplicate", async () => {
  expect((await addTestVehicle(company, { plate: "1234-bcd" })).plate).toBe("1234BCD");
  const result = await admin.send(vehicleEndpoints.create, { body: { plate: "1234 BCD", model: "Vito", seats: 8 } });
  expect(result).toMatchObject({
    status: 409,
    error: { details: { fields: [{ field: "plate", code: "DUPLICATE" }] } },
  });
});

it("creates one record for concurrent requests with the same id", async () => {
  const fields = { id: randomUUID(), plate: "1234BCD" };
  const [first, second] = await Promise.all([addTestVehicle(company, fields), addTestVehicle(company, fields)]);
  expect(second).toEqual(first);
  expect((await admin.call(vehicleEndpoints.list)).items).toHaveLength(1);
});

it("changes only the fields sent and rejects a stale version", async () => {
  const { id } = await addTestVehicle(company, { notes: "Baca" });
  const request = { params: { id }, body: { version: 1, seats: 8 } };
  expect(await admin.call(vehicleEndpoints.update, request)).toMatchObject({ version: 2, seats: 8, notes: "Baca" });
  expect((await admin.send(vehicleEndpoints.update, request)).error.code).toBe("VERSION_CONFLICT");
});

it("pages through records that share a name without loss or repetition", async () => {
  const ids = [];
  for (const name of ["Ana", "Ana", "Ana", "Bea"])
    ids.push((await admin.call(driverEndpoints.create, { body: { name } })).id);

  const firstPage = await admin.call(driverEndpoints.list, { query: { limit: 2 } });
  const secondPage = await admin.call(driverEndpoints.list, { query: { limit: 2, cursor: firstPage.nextCursor } });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(secondPage.nextCursor).toBeNull();
});

it("deletes a vehicle without services and clears it as a default vehicle", async () => {
  const { assignment } = await addTestDriver(company);
  await admin.call(vehicleEndpoints.remove, { params: { id: assignment.vehicleId } });
  expect((await admin.call(driverEndpoints.get, { params: { id: assignment.driverId } })).defaultVehicleId).toBeNull();
});

it.each([
  ["driverId", driverEndpoints],
  ["vehicleId", vehicleEndpoints],
])("refuses to delete the %s of a service, and blocks assignment once it is archived", async (field, endpoints) => {
  const { assignment } = await addTestDriver(company);
  const params = { id: assignment[field] };
  await addTestService(company, assignment);

  expect(await admin.send(endpoints.remove, { params })).toMatchObject({
    status: 409,
    error: { code: "RECORD_IN_USE" },
  });
  expect((await admin.call(endpoints.update, { params, body: { active: false } })).status).toBe("off");
  await expect(addTestService(company, assignment)).rejects.toThrow("409 RESOURCE_ARCHIVED");
});

it("reports on_service only for the driver and vehicle of a started service", async () => {
  const driver = await addTestDriver(company, "Ana");
  await addTestDriver(company, "Bea");
  await advanceTestService(driver, (await addTestService(company, driver.assignment)).id, "started");

  for (const endpoints of [driverEndpoints, vehicleEndpoints]) {
    expect((await admin.call(endpoints.list)).items.map(({ status }) => status)).toEqual(["on_service", "available"]);
  }
});
