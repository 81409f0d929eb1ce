import { once } from "node:events";
import { startLocalServer } from "@traslia/dev/server/start-local-server";
import { connectTestHub, drainEntityChanges } from "@traslia/dev/testing/hub-client";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, addTestService, advanceTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { userEndpoints } from "@traslia/shared/contract/users";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { runInTenantTransaction } from "../db/tenant-transaction";
import { publishEntityChange, publishReminderDue } from "./publish-events";

const HANDSHAKE = '{"protocol":"json","version":1}\u001e';
const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

const server = await setUpTestServer();
const { dependencies } = server;
const connectUser = async (user, options) => ({ ...(await connectTestHub(server.url, user, options)), ...user });

const drainChanges = (client) => drainEntityChanges(server, client);

async function openRawSocket(user, { sendsHandshake = true } = {}) {
  const socket = new WebSocket(`${server.url}/hubs/fleet?access_token=${user.getAccessToken()}`);
  await once(socket, "open");
  if (sendsHandshake) {
    socket.send(HANDSHAKE);
    expect(String(await once(socket, "message"))).toMatch(/^{}/);
  }
  return socket;
}

it.each([true, false])("authenticates the official client with skipNegotiation %s", async (skipNegotiation) => {
  const company = await createTestCompany(server);
  const office = await connectUser(company.admin, { skipNegotiation });
  const { id } = await addTestService(company);

  expect(await drainChanges(office)).toContainEqual({ entity: "services", ids: [id] });
  await expect(connectUser({ getAccessToken: () => "invalid" }, { skipNegotiation })).rejects.toThrow(
    /unauthorized|401/,
  );
});

it("queues a fleet's 300 simultaneous handshakes without refusing one or delaying another company's", async () => {
  const [busyCompany, otherCompany] = [await createTestCompany(server), await createTestCompany(server)];
  const release = new AbortController();
  const released = once(release.signal, "abort");
  onTestFinished(() => release.abort());
  for (let index = 0; index < 10; index += 1)
    void dependencies.transactionLimiter.runTask(busyCompany.id, () => released);
  // The blocked transactions must not count as overload, however long the sockets take to open.
  const performanceNow = vi.spyOn(performance, "now").mockReturnValue(performance.now());
  onTestFinished(() => performanceNow.mockRestore());

  const sockets = await Promise.all(
    Array.from({ length: 300 }, () => openRawSocket(busyCompany.admin, { sendsHandshake: false })),
  );
  const responses = sockets.map((socket) => once(socket, "message"));
  for (const socket of sockets) socket.send(HANDSHAKE);
  sockets.push(await openRawSocket(otherCompany.admin));
  release.abort();

  expect(new Set((await Promise.all(responses)).map((response) => String(response).slice(0, 2)))).toEqual(
    new Set(["{}"]),
  );
  for (const socket of sockets) socket.close();
});

it("sends a service change to the office, the previous and new driver and the agency, and to nobody else", async () => {
  const company = await createTestCompany(server);
  const drivers = await Promise.all([1, 2, 3].map(() => addTestDriver(company)));
  const partners = await Promise.all(
    ["Sol", "Mar"].map(async (name) => {
      const agency = await company.admin.call(agencyEndpoints.create, { body: { name, commissionRate: 10 } });
      return addTestUser(company, { role: "partner", agencyId: agency.id });
    }),
  );
  const { id } = await addTestService(company, { ...drivers[0].assignment, agencyId: partners[0].user.agencyId });
  const otherAdmin = (await createTestCompany(server)).admin;
  const recipients = await Promise.all(
    [company.admin, drivers[0], drivers[1], partners[0]].map((user) => connectUser(user)),
  );
  const excludedClients = await Promise.all([drivers[2], partners[1], otherAdmin].map((user) => connectUser(user)));
  await Promise.all([...recipients, ...excludedClients].map(drainChanges));

  await company.admin.call(serviceEndpoints.update, { params: { id }, body: drivers[1].assignment });
  for (const client of recipients) expect(await drainChanges(client)).toContainEqual({ entity: "services", ids: [id] });

  await advanceTestService(drivers[1], id, "started");
  await recipients[2].connection.invoke("sendPosition", { lat: 36.7, lng: -4.5, at: new Date().toISOString() });
  for (const client of excludedClients) expect(await drainChanges(client)).toEqual([]);
  await Promise.all(recipients.map(drainChanges));
  const positionCounts = [...recipients, ...excludedClients].map(({ events }) => events.positionUpdated.length);
  expect(positionCounts).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it("publishes only committed changes, to the roles that may read them", async () => {
  const company = await createTestCompany(server);
  const dispatcher = await connectUser(await addTestUser(company, { role: "dispatcher" }));
  const admin = await connectUser(company.admin);
  await Promise.all([admin, dispatcher].map(drainChanges));
  const reminder = { id: "reminder", kind: "document", targetId: "target" };
  const publishEvents = (context) => {
    publishEntityChange(
      context,
      "office",
      "errorLogs",
      Array.from({ length: 5000 }, () => crypto.randomUUID()),
    );
    publishReminderDue(context, { ...reminder, userId: dispatcher.user.id });
  };

  const failedTransaction = runInTenantTransaction(dependencies, { companyId: company.id }, async (context) => {
    publishEvents(context);
    throw new Error("rollback");
  });
  await expect(failedTransaction).rejects.toThrow("rollback");
  await runInTenantTransaction(dependencies, { companyId: company.id }, async (context) => publishEvents(context));

  expect(await drainChanges(admin)).toEqual([{ entity: "errorLogs", ids: [] }]);
  expect(await drainChanges(dispatcher)).toEqual([]);
  expect([admin.events.reminderDue, dispatcher.events.reminderDue]).toEqual([[], [reminder]]);
});

it("closes a connection when its user is deactivated or its token expires", async () => {
  const company = await createTestCompany(server);
  const [admin, driver] = [await connectUser(company.admin), await connectUser(await addTestDriver(company))];

  await admin.call(userEndpoints.update, { params: driver.user, body: { active: false } });
  expect(await driver.closeReason).toContain("unauthorized");
  await expect(connectUser(driver)).rejects.toThrow("unauthorized");

  server.clock.advanceTime(15 * MINUTE_MS);
  expect(await admin.closeReason).toContain("token_expired");
});

it.each([
  ["invalid JSON", "{\u001e"],
  ["no record separator", '{"type":6}'],
  ["a null record", "null\u001e"],
  ["an invocation without arguments", '{"type":1,"target":"sendPosition"}\u001e'],
  ["an oversized frame", `{"type":6,"padding":"${"x".repeat(40_000)}"}\u001e`],
])("closes only the connection that sends %s", async (_title, frame) => {
  const { admin } = await createTestCompany(server);
  const [office, socket] = [await connectUser(admin), await openRawSocket(admin)];
  socket.send(frame);
  await once(socket, "close");
  expect(await drainChanges(office)).toEqual([]);
});

it("drops a client that stops reading", async () => {
  const { admin } = await createTestCompany(server);
  const [office, socket] = [await connectUser(admin), await openRawSocket(admin)];
  socket.on("error", () => undefined).pause();

  // Each completion echoes the 30 kB invocationId.
  const frame = `${JSON.stringify({ type: 1, invocationId: "x".repeat(30_000), target: "unknown", arguments: [] })}\u001e`;
  let sendError;
  for (let count = 0; count < 3000 && !sendError; count += 1) {
    sendError = await new Promise((resolve) => socket.send(frame, (error) => setImmediate(resolve, error)));
  }
  socket.terminate();
  expect(sendError).toBeInstanceOf(Error);
  expect(await drainChanges(office)).toEqual([]);
});

it("sends keep-alive pings, and ends a connection without a handshake or without traffic", async () => {
  const { admin } = await createTestCompany(server);
  const [idleSocket, pendingSocket] = [
    await openRawSocket(admin),
    await openRawSocket(admin, { sendsHandshake: false }),
  ];
  const startMs = performance.now();
  const monotonicClock = vi.spyOn(performance, "now").mockReturnValue(startMs + 16_000);
  onTestFinished(() => monotonicClock.mockRestore());

  const [[frame]] = await Promise.all([once(idleSocket, "message"), once(pendingSocket, "close")]);
  expect(String(frame)).toBe('{"type":6}\u001e');
  monotonicClock.mockReturnValue(startMs + 91_000);
  await once(idleSocket, "close");
});

it("delivers events between a driver and an office on different instances", async () => {
  const otherInstance = await startLocalServer({ DATABASE_URL: dependencies.config.databaseUrl, PORT: "0" });
  onTestFinished(() => otherInstance.stop());
  const company = await createTestCompany(server);
  const driver = await addTestDriver(company);
  const [office, phone] = [await connectUser(company.admin), await connectTestHub(otherInstance.url, driver)];

  const { id } = await addTestService(company, driver.assignment);
  await expect.poll(() => phone.events.entityChanged, POLL_OPTIONS).toContainEqual({ entity: "services", ids: [id] });

  await advanceTestService(driver, id, "started");
  const ping = { lat: 36.7, lng: -4.5, at: new Date().toISOString() };
  await phone.connection.invoke("sendPosition", ping);
  await expect
    .poll(() => office.events.positionUpdated, POLL_OPTIONS)
    .toEqual([{ ...ping, driverId: driver.user.driverId }]);
});

it("recovers from a restart of the LISTEN connection, including a revocation that it missed", async () => {
  const company = await createTestCompany(server);
  const [office, driver] = [await connectUser(company.admin), await connectUser(await addTestDriver(company))];
  await dependencies.pool.query("update users set active = false where id = $1", [driver.user.id]);

  const { rowCount } = await dependencies.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'traslia_hub'",
  );
  expect(rowCount).toBe(1);
  await expect.poll(() => office.events.resyncRequired.pop(), POLL_OPTIONS).toBeNull();
  expect(await driver.closeReason).toContain("unauthorized");

  const { id } = await addTestService(company);
  expect(await drainChanges(office)).toContainEqual({ entity: "services", ids: [id] });
});

it("splits a burst into NOTIFY payloads and keeps its order", async () => {
  const company = await createTestCompany(server);
  const office = await connectUser(company.admin);
  const reminders = Array.from({ length: 500 }, (_, index) => ({
    id: String(index),
    kind: "ñ".repeat(50),
    targetId: "",
  }));
  await runInTenantTransaction(dependencies, { companyId: company.id }, async (context) => {
    for (const reminder of reminders) publishReminderDue(context, { ...reminder, userId: office.user.id });
  });
  await drainChanges(office);
  expect(office.events.reminderDue).toEqual(reminders);
});
