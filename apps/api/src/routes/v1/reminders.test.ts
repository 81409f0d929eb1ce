import { startLocalServer } from "@traslia/dev/server/start-local-server";
import { createDispatchScenario } from "@traslia/dev/testing/dispatch-scenario";
import { connectTestHub } from "@traslia/dev/testing/hub-client";
import { runDueJobs, runScheduledJobs, stopSchedules } from "@traslia/dev/testing/run-jobs";
import { addTestUser } from "@traslia/dev/testing/test-company";
import { addTestDocument } from "@traslia/dev/testing/test-documents";
import { addTestDriver, addTestService, updateTestService } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { beforeEach, expect, it, onTestFinished } from "vitest";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { runReminderPass } from "../../use-cases/reminders/run-reminder-pass";

const server = await setUpTestServer();
let company, admin, driver, driverId, vehicleId;

beforeEach(async () => {
  ({ company, admin, driver, driverId, vehicleId } = await createDispatchScenario(server));
});

const listReminders = async (user) => (await user.call(reminderEndpoints.list)).items;
const updateSettings = (body) => admin.call(companyEndpoints.update, { body });

async function runSchedulesAt(instant, names = ["due-reminders", "expiry-emails"]) {
  await runDueJobs(server);
  server.clock.setTime(instant);
  await runScheduledJobs(server, names);
}

it("moves a service's reminder with its start, its driver and its cancellation", async () => {
  const otherDriver = await addTestDriver(company, "Omar Benali");
  const service = await addTestService(company, driver.assignment);
  await runSchedulesAt("2027-08-07T10:59+02:00");
  const [reminder] = await listReminders(driver);
  expect(reminder).toMatchObject({
    kind: "service",
    targetId: service.id,
    dueAt: "2027-08-07T09:00:00.000Z",
    sent: false,
    document: null,
  });
  await runSchedulesAt("2027-08-07T11:00+02:00");
  expect(await listReminders(driver)).toEqual([{ ...reminder, sent: true }]);

  await updateTestService(company, service, { start: "2027-08-07T15:00:00Z" });
  expect(await listReminders(driver)).toMatchObject([
    { id: reminder.id, dueAt: "2027-08-07T14:00:00.000Z", sent: false },
  ]);
  await updateTestService(company, service, otherDriver.assignment);
  expect([await listReminders(driver), await listReminders(otherDriver)]).toMatchObject([
    [],
    [{ targetId: service.id }],
  ]);
  await admin.call(serviceEndpoints.cancel, { params: service, body: { reason: "Vuelo anulado" } });
  expect(await listReminders(otherDriver)).toEqual([]);
});

it.each([
  ["Europe/Madrid", "2027-03-28T03:30:00+02:00", "2027-04-10", ["03-10T23:00", "03-28T00:30", "04-02T22:00"]],
  ["Europe/Madrid", "2027-10-31T02:30:00+01:00", "2027-11-10", ["10-10T22:00", "10-31T00:30", "11-02T23:00"]],
  ["Atlantic/Canary", "2027-10-31T01:30:00+00:00", "2027-11-10", ["10-10T23:00", "10-31T00:30", "11-03T00:00"]],
])("times reminders in %s across the clock change at %s", async (timeZone, start, expiry, expectedUtcTimes) => {
  server.clock.setTime("2027-01-01T10:00Z");
  await updateSettings({ timeZone });
  await addTestDocument(company, driverId, "cap", expiry);
  await addTestService(company, { ...driver.assignment, start });
  await runSchedulesAt(`${start.slice(0, 7)}-01T10:00Z`, ["all-reminders"]);
  expect((await listReminders(driver)).map(({ dueAt }) => dueAt.slice(5, 16))).toEqual(expectedUtcTimes);
});

it("applies new lead times, and drops the reminders of a renewed document", async () => {
  await addTestService(company, driver.assignment);
  await addTestDocument(company, vehicleId, "insurance", "2027-08-31");
  await updateSettings({ serviceReminderMinutes: 90, reminderDays: 20, finalReminderDays: 1 });
  await runDueJobs(server);
  expect(await listReminders(driver)).toMatchObject([{ dueAt: "2027-08-07T08:30:00.000Z" }]);
  expect(await listReminders(admin)).toMatchObject([
    {
      dueAt: "2027-08-10T22:00:00.000Z",
      sent: false,
      service: null,
      document: { type: "insurance", ownerId: vehicleId },
    },
    { dueAt: "2027-08-29T22:00:00.000Z" },
  ]);

  await addTestDocument(company, vehicleId, "insurance", "2028-08-31");
  await runDueJobs(server);
  const { rows } = await server.dependencies.pool.query("select kind from reminders where company_id = $1", [
    company.id,
  ]);
  expect(rows).toEqual([{ kind: "service" }]);
});

it("announces a document entered inside the window without waiting for a schedule", async () => {
  const { events } = await connectTestHub(server.url, admin);
  const document = await addTestDocument(company, vehicleId, "insurance", "2027-08-20");
  await runDueJobs(server);
  await expect.poll(() => events.reminderDue).toMatchObject([{ kind: "document", targetId: document.id }]);
});

it("sends one email per user and day, in the user's language, and retries a refused one", async () => {
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  const listTexts = ({ user }) =>
    server.smtp.listMessages(user.email).map(({ text }) => text.split("\n").filter((line) => line.startsWith("- ")));
  await driver.call(reminderEndpoints.updatePreferences, { body: { language: "en" } });
  await addTestDocument(company, driverId, "licence", "2027-08-10");
  await addTestDocument(company, vehicleId, "insurance", "2027-08-01");
  await runSchedulesAt("2027-08-08T07:45+02:00");
  expect(listTexts(dispatcher)).toEqual([]);

  server.smtp.rejectedAddresses.add(driver.user.email);
  await runSchedulesAt("2027-08-08T08:00+02:00");
  expect(listTexts(dispatcher)).toEqual([
    [
      expect.stringMatching(/MBC · Seguro: caducó el 01\/08\/2027$/),
      "- Nuria Campos · Permiso de conducir: caduca el 10/08/2027",
    ],
  ]);
  expect(listTexts(driver)).toEqual([]);

  server.smtp.rejectedAddresses.clear();
  await addTestDocument(company, vehicleId, "inspection", "2027-08-30");
  await runSchedulesAt("2027-08-08T23:45+02:00");
  expect(listTexts(driver)).toEqual([["- Nuria Campos · Driving licence: expires on 10/08/2027"]]);
  expect(listTexts(dispatcher)).toHaveLength(1);

  await runSchedulesAt("2027-08-09T08:00+02:00");
  expect(listTexts(dispatcher).slice(1)).toEqual([[expect.stringContaining("ITV: caduca el 30/08/2027")]]);
  expect(listTexts(driver)).toHaveLength(1);
});

it("creates and delivers each reminder once when two instances resume after months of downtime", async () => {
  await addTestDocument(company, driverId, "cap", "2027-12-31");
  await addTestService(company, { ...driver.assignment, start: "2027-12-28T10:30:00Z" });
  await runDueJobs(server);
  expect(await listReminders(driver)).toHaveLength(1);

  const otherServer = await startLocalServer({ DATABASE_URL: server.dependencies.config.databaseUrl, PORT: "0" });
  onTestFinished(() => otherServer.stop());
  await stopSchedules(otherServer);
  const servers = [server, otherServer];
  for (const { clock } of servers) clock.setTime("2027-12-28T10:00Z");
  const { events } = await connectTestHub(otherServer.url, driver);

  await Promise.all(
    [...servers, ...servers].map(({ dependencies }) =>
      runInTenantTransaction(dependencies, { companyId: company.id }, runReminderPass),
    ),
  );
  await Promise.all(
    servers.map((instance) => runScheduledJobs(instance, ["all-reminders", "due-reminders", "expiry-emails"])),
  );

  const reminders = await listReminders(driver);
  expect(reminders).toMatchObject(["document", "document", "service"].map((kind) => ({ kind, sent: true })));
  await expect.poll(() => events.reminderDue.map(({ id }) => id).sort()).toEqual(reminders.map(({ id }) => id).sort());
  expect(servers.flatMap(({ smtp }) => smtp.listMessages(driver.user.email))).toHaveLength(1);
});
