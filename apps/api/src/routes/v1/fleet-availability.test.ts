import { createDispatchScenario } from "@traslia/dev/testing/dispatch-scenario";
import { addTestService, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { absenceEndpoints } from "@traslia/shared/contract/absences";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import {
  maintenanceEntryEndpoints,
  maintenanceWindowEndpoints,
  vehicleUsageEndpoints,
} from "@traslia/shared/contract/maintenance";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, expect, it } from "vitest";

const server = await setUpTestServer();
let company, admin, driver, driverId, vehicleId;

beforeEach(async () => {
  ({ company, admin, driver, driverId, vehicleId } = await createDispatchScenario(server));
});

const getDriver = () => admin.call(driverEndpoints.get, { params: { id: driverId } });
const getVehicle = () => admin.call(vehicleEndpoints.get, { params: { id: vehicleId } });
const addEntry = (fields) =>
  admin.call(maintenanceEntryEndpoints.create, { body: { vehicleId, kind: "oil", date: "2027-07-01", ...fields } });

async function listWarnings(localStart) {
  const params = await addTestService(company, {
    ...driver.assignment,
    start: `${localStart}:00+02:00`,
    durationMinutes: 60,
  });
  await admin.call(serviceEndpoints.cancel, { params, body: { reason: "Prueba" } });
  return params.warnings;
}

it("warns outside the driver's shifts and derives the status from them", async () => {
  const shifts = [{ weekday: 6, startTime: "14:00", endTime: "22:00" }];
  await admin.call(driverEndpoints.update, { params: { id: driverId }, body: { shifts } });
  expect(await listWarnings("2027-08-07T13:30")).toEqual([{ code: "DRIVER_UNAVAILABLE", cause: "off_shift" }]);
  expect(await listWarnings("2027-08-07T14:00")).toEqual([]);

  expect((await getDriver()).status).toBe("off");
  server.clock.setTime("2027-08-07T14:00+02:00");
  expect((await getDriver()).status).toBe("available");
});

it("warns on every local day of an absence", async () => {
  const params = await admin.call(absenceEndpoints.create, {
    body: { driverId, reason: "holiday", startDate: "2027-08-08", endDate: "2027-08-09" },
  });
  const expected = [{ code: "DRIVER_UNAVAILABLE", cause: "absence" }];
  expect(await listWarnings("2027-08-07T23:00")).toEqual([]);
  expect(await listWarnings("2027-08-07T23:01")).toEqual(expected);
  expect(await listWarnings("2027-08-09T23:59")).toEqual(expected);
  expect(await listWarnings("2027-08-10T00:30")).toEqual([]);

  server.clock.setTime("2027-08-08T00:30+02:00");
  expect((await getDriver()).status).toBe("off");
  const { error } = await admin.send(absenceEndpoints.update, { params, body: { endDate: "2027-08-07" } });
  expect(error.details.fields).toMatchObject([{ field: "endDate", code: "END_BEFORE_START" }]);
});

it("warns during a maintenance window", async () => {
  const body = { vehicleId, start: "2027-08-07T09:00:00+02:00", end: "2027-08-07T14:00:00+02:00" };
  const params = await admin.call(maintenanceWindowEndpoints.create, { body });
  expect(await listWarnings("2027-08-07T08:01")).toEqual([{ code: "VEHICLE_UNAVAILABLE", cause: "maintenance" }]);
  expect(await listWarnings("2027-08-07T14:00")).toEqual([]);
  expect((await getVehicle()).status).toBe("off");
  expect((await admin.send(maintenanceWindowEndpoints.update, { params, body: { end: body.start } })).status).toBe(400);
});

it("alerts on maintenance that is due by date or by km until the same work is logged again", async () => {
  const listDueIds = async () => (await admin.call(alertEndpoints.list)).items.map(({ targetId }) => targetId);
  const oilEntry = await addEntry({ nextDueKm: 2060 });
  const beltEntry = await addEntry({ kind: "repair", description: "Correa", nextDueDate: "2027-09-06" });
  expect(await listDueIds()).toEqual([beltEntry.id]);

  await advanceTestService(driver, (await addTestService(company, driver.assignment)).id, "closed");
  expect((await getVehicle()).odometerKm).toBe(1060);
  expect(await listDueIds()).toEqual([beltEntry.id, oilEntry.id]);

  await addEntry({ date: "2027-08-07" });
  await addEntry({ date: "2027-08-07", kind: "repair", description: "Retrovisor" });
  expect(await listDueIds()).toEqual([beltEntry.id]);
});

it("sums km and costs by local month", async () => {
  const service = await addTestService(company, { ...driver.assignment, start: "2027-08-01T00:30:00+02:00" });
  await advanceTestService(driver, service.id, "closed");
  for (const amount of [12.5, 0.2])
    await sendDriverAction(driver, service.id, { type: "add_expense", category: "fuel", amount });
  for (const cost of [100.1, 0.2]) await addEntry({ cost });
  await addEntry({ cost: 999, date: "2026-08-31" });

  const { months } = await admin.call(vehicleUsageEndpoints.get, { params: { id: vehicleId } });
  expect(months).toHaveLength(12);
  expect(months.filter(({ km, maintenanceCost }) => km + maintenanceCost > 0)).toEqual([
    { month: "2027-07", km: 0, maintenanceCost: 100.3, expenseCost: 0 },
    { month: "2027-08", km: 60, maintenanceCost: 0, expenseCost: 12.7 },
  ]);
});
