import { connectTestHub } from "@traslia/dev/testing/hub-client";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import { expect, it } from "vitest";

const server = await setUpTestServer();
const toInstant = (time) => `2027-08-07T${time}:00.000Z`;
const createPing = (time, fields) => ({ lat: 36.7, lng: -4.5, at: toInstant(time), ...fields });

/** A service that started at 10:00 UTC. It is now 11:00. */
async function startTrip() {
  server.clock.setTime(toInstant("10:00"));
  const company = await createTestCompany(server);
  const { admin } = company;
  const driver = await addTestDriver(company);
  const { id } = await addTestService(company, driver.assignment);
  const occurredAt = toInstant("10:00");
  await sendDriverAction(driver, id, { type: "confirm", occurredAt });
  await sendDriverAction(driver, id, { type: "start", startKm: 1000, occurredAt });
  server.clock.setTime(toInstant("11:00"));
  return {
    company,
    driver,
    id,
    sendPings: (pings, sender = driver) => sender.call(locationEndpoints.create, { body: { pings } }),
    closeService: (time) => sendDriverAction(driver, id, { type: "close", endKm: 1050, occurredAt: toInstant(time) }),
    listTrack: async () => (await admin.call(locationEndpoints.listTrack, { params: { id } })).items,
    listPositions: async () => (await admin.call(locationEndpoints.list)).items,
  };
}

it("drops implausible pings and keeps the rest of their batch once", async () => {
  const { sendPings, listTrack } = await startTrip();
  const validPings = [createPing("10:00"), createPing("10:05", { lng: 0 })];
  const pings = [
    createPing("09:59"),
    createPing("10:01", { lat: 90.1 }),
    createPing("10:02", { lng: -180.1 }),
    createPing("10:03", { lat: 0, lng: 0 }),
    createPing("10:04", { at: "0000-01-01T00:00:00Z" }),
    createPing("10:04", { at: "9999-12-31T23:59:59-10:00" }),
    createPing("11:02"),
    ...validPings,
    ...validPings,
  ];
  expect([await sendPings(pings), await sendPings(pings)]).toEqual([{ shouldStop: false }, { shouldStop: false }]);
  expect(await listTrack()).toEqual(validPings);
});

it("adds an older ping to the track without replacing or announcing the position", async () => {
  const { company, driver, sendPings, listTrack, listPositions } = await startTrip();
  const { events } = await connectTestHub(server.url, company.admin);
  const { connection } = await connectTestHub(server.url, driver);

  await connection.invoke("sendPosition", createPing("10:30", { at: "2027-08-07T12:30:00+02:00" }));
  await sendPings([createPing("10:20", { lat: 36.5 })]);
  expect(await listPositions()).toEqual([createPing("10:30", { driverId: driver.user.driverId })]);
  expect(await listTrack()).toHaveLength(2);

  await sendPings([createPing("10:40")]);
  await expect
    .poll(() => events.positionUpdated.map(({ at }) => at), { timeout: 20_000 })
    .toEqual(["10:30", "10:40"].map(toInstant));
});

it("accepts a backlog after the close only for the time of the service", async () => {
  const { sendPings, closeService, listTrack, listPositions } = await startTrip();
  await closeService("10:45");
  await sendPings(["10:10", "10:45", "10:46"].map((time) => createPing(time)));

  expect(await sendPings([createPing("10:50")])).toEqual({ shouldStop: true });
  expect(await listTrack()).toEqual([createPing("10:10"), createPing("10:45")]);
  expect(await listPositions()).toMatchObject([createPing("10:45")]);
});

it("keeps no ping from a driver without a started service, or after a cancellation", async () => {
  const { company, driver, id, sendPings, listPositions } = await startTrip();
  const { connection } = await connectTestHub(server.url, await addTestDriver(company, "Omar Benali"));
  const ping = createPing("10:59", { driverId: driver.user.driverId });
  expect(await connection.invoke("sendPosition", ping)).toEqual({ shouldStop: true });

  await company.admin.call(serviceEndpoints.cancel, { params: { id }, body: { reason: "Avería" } });
  expect(await sendPings([createPing("11:00")])).toEqual({ shouldStop: true });
  expect(await listPositions()).toEqual([]);
});

it("refuses a malformed ping, an oversized batch and a ping from the office", async () => {
  const { company, driver, sendPings } = await startTrip();
  const [phone, office] = [await connectTestHub(server.url, driver), await connectTestHub(server.url, company.admin)];

  await expect(phone.connection.invoke("sendPosition", createPing("10:10", { lat: "x" }))).rejects.toThrow(
    /VALIDATION_FAILED.*lat/,
  );
  await expect(phone.connection.invoke("unknownMethod")).rejects.toThrow("NOT_FOUND");
  await expect(office.connection.invoke("sendPosition", createPing("10:10"))).rejects.toThrow("FORBIDDEN");
  await expect(sendPings(Array(1001).fill(createPing("10:10")))).rejects.toThrow(/400.*pings/);
});

it("deletes pings after each company's retention period", async () => {
  const [defaultTrip, shortTrip] = [await startTrip(), await startTrip()];
  await shortTrip.company.admin.call(companyEndpoints.update, { body: { locationRetentionDays: 7 } });
  for (const { sendPings } of [defaultTrip, shortTrip]) await sendPings([createPing("10:10"), createPing("10:50")]);

  server.clock.setTime(addMilliseconds(toInstant("10:30"), 90 * DAY_MS));
  await runScheduledJobs(server, ["delete-expired-pings"]);
  expect([await defaultTrip.listTrack(), await shortTrip.listTrack()]).toEqual([[createPing("10:50")], []]);
});
