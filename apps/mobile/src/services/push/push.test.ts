import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { FakePushGateway } from "@traslia/dev/app/fake-push-gateway";
import { createFakeApi } from "@traslia/dev/fake-api/create-fake-api";
import { createFakeId, FAKE_SESSIONS } from "@traslia/dev/fake-api/fake-sessions";
import { fakeNotificationCenter as center } from "@traslia/dev/testing/fake-expo-notifications";
import { defineTask } from "expo-task-manager";
import { queryClient } from "../api/query-client";
import { readDurableText } from "../files/durable-files";
import { readStoredQuery, writeStoredQuery } from "../offline/query-storage";
import { restoreAppState } from "../restore-app-state";
import { clearSession, storeSession } from "../session/session-state";
import { registerBackgroundSync } from "./background-sync";
import { localPushGateway } from "./local-push-gateway";
import { syncNotifications } from "./sync-notifications";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

const HOUR_MS = 3_600_000;
const START_MS = Date.parse("2027-08-07T10:00+02:00");
const { user } = FAKE_SESSIONS.driver;
let nowMs, api, dependencies;

function buildServiceReminder(index, dueInHours) {
  const [dueAt, start] = [0, 1].map((offset) => new Date(START_MS + (dueInHours + offset) * HOUR_MS).toISOString());
  const service = { start, pickup: "AGP", dropoff: "Marbella" };
  return {
    id: createFakeId(100 + index),
    kind: "service",
    targetId: createFakeId(500 + index),
    dueAt,
    service,
    document: null,
  };
}

function buildDocumentReminder(index, type, dueAt) {
  const document = { type, expiry: "2027-11-07", ownerType: "driver", ownerId: user.driverId, ownerName: "Nuria" };
  return {
    id: createFakeId(300 + index),
    kind: "document",
    targetId: createFakeId(400 + index),
    dueAt,
    service: null,
    document,
  };
}

const listPending = () => [...center.pendingById.values()];
const listPendingHours = () => listPending().map(({ trigger }) => (trigger.date - START_MS) / HOUR_MS);

beforeEach(async () => {
  nowMs = START_MS;
  api = createFakeApi();
  dependencies = {
    serverUrl: "http://localhost",
    clock: { now: () => new Date(nowMs) },
    httpAdapter: jest.fn(api.httpAdapter),
  };
  Object.assign(center, { isGranted: true, isExactAlarmGranted: true, pendingById: new Map(), displayed: [] });
  clearSession();
  await AsyncStorage.clear();
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  await restoreAppState(dependencies);
  await storeSession(FAKE_SESSIONS.driver);
});

it("keeps the earliest reminders pending within the iOS limit, and follows moves and cancellations", async () => {
  await syncNotifications(
    user.id,
    Array.from({ length: 100 }, (_, index) => buildServiceReminder(index, 100 - index)),
  );
  expect(listPendingHours()).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));

  await syncNotifications(user.id, [buildServiceReminder(99, 1), buildServiceReminder(98, 5.5)]);
  expect(listPendingHours()).toEqual([1, 5.5]);
  expect(listPending()[1].content).toMatchObject({ title: "Service at 16:30", body: "AGP → Marbella" });
});

it.each([true, false])(
  "replaces a pending notification when the exact alarm permission becomes %s",
  async (isGranted) => {
    const reminders = [buildServiceReminder(1, 2)];
    center.isExactAlarmGranted = !isGranted;
    await syncNotifications(user.id, reminders);
    const [previousRequest] = listPending();

    center.isExactAlarmGranted = isGranted;
    await syncNotifications(user.id, reminders);
    expect(listPendingHours()).toEqual([2]);
    expect(listPending()).not.toContain(previousRequest);
  },
);

it("notifies once of a reminder that became due unscheduled, and never again for a scheduled one", async () => {
  const scheduledReminder = buildServiceReminder(1, 0.25);
  await syncNotifications(user.id, [scheduledReminder]);
  nowMs += HOUR_MS / 2;
  const reminders = [scheduledReminder, buildServiceReminder(2, 0), buildServiceReminder(3, -2)];
  await Promise.all([syncNotifications(user.id, reminders), syncNotifications(user.id, reminders)]);

  expect(center.displayed.map(({ content }) => content.title)).toEqual(["Service at 11:00"]);
  expect(listPendingHours()).toEqual([0.25]);
});

it("merges a day's document reminders at 09:00 local time, once notifications are allowed", async () => {
  const reminders = ["licence", "cap"].map((type, index) => buildDocumentReminder(index, type, "2027-10-30T22:00:00Z"));
  center.isGranted = false;
  await syncNotifications(user.id, reminders);
  expect(listPending()).toEqual([]);

  center.isGranted = true;
  await syncNotifications(user.id, reminders);
  expect(listPending()).toMatchObject([
    { content: { title: "2 documents to renew" }, trigger: { date: Date.parse("2027-10-31T09:00+01:00") } },
  ]);
});

it("keeps notifications when the app closes, opens the tapped one at launch, and clears them on sign-out", async () => {
  const reminder = api.store.saveRecord("reminders", { ...buildServiceReminder(1, 2), driverId: user.driverId });
  const unregister = localPushGateway.register(user.id);
  await waitFor(() => expect(listPendingHours()).toEqual([2]));
  unregister();
  await syncNotifications("another user", []);

  center.tapNotification(listPending()[0]);
  const handler = jest.fn();
  for (let launchCount = 0; launchCount < 2; launchCount += 1) localPushGateway.onMessage(handler)();
  expect(handler.mock.calls).toEqual([[{ type: "opened", path: `/services/${reminder.targetId}` }]]);

  const unregisterAgain = localPushGateway.register(user.id);
  clearSession();
  unregisterAgain();
  await waitFor(() => expect(listPending()).toEqual([]));
});

it("schedules reminders, announces a change and reports versions from the background task", async () => {
  registerBackgroundSync(dependencies);
  const runTask = jest.mocked(defineTask).mock.lastCall[1];
  const reminder = api.store.saveRecord("reminders", { ...buildServiceReminder(1, 2), driverId: user.driverId });
  const service = api.store.saveRecord("services", { ...reminder.service, state: "assigned", driverId: user.driverId });
  expect(await runTask()).toBe(1);
  expect(listPendingHours()).toEqual([2]);

  api.store.saveRecord("services", { ...service, state: "cancelled", version: 7 });
  expect(await runTask()).toBe(1);
  expect(center.displayed.at(-1).content.title).toBe("You no longer have this service");
  const [receipt] = dependencies.httpAdapter.mock.calls.findLast(([{ url }]) => url === "/delivery-receipts");
  expect(JSON.parse(receipt.data)).toEqual({ services: [{ id: service.id, version: 7 }] });
});

it("deletes the stored schedule, queries and reminders when the background task finds the session revoked", async () => {
  registerBackgroundSync(dependencies);
  const runTask = jest.mocked(defineTask).mock.lastCall[1];
  const readStoredData = () => Promise.all([readDurableText(`schedule-${user.id}.json`), readStoredQuery("alerts")]);
  api.store.saveRecord("reminders", { ...buildServiceReminder(1, 2), driverId: user.driverId });
  await writeStoredQuery("alerts", "[]");
  await runTask();
  expect([await readStoredData(), listPendingHours()]).toEqual([[expect.any(String), "[]"], [2]]);

  const error = { code: "UNAUTHENTICATED", message: "Session is revoked", details: {}, referenceId: "1" };
  dependencies.httpAdapter.mockImplementation(async () => ({ status: 401, data: { success: false, error } }));
  expect(await runTask()).toBe(2);
  expect([await readStoredData(), listPendingHours()]).toEqual([[undefined, null], []]);
});

it("fires service and document reminders from the fake gateway when the clock reaches them", async () => {
  for (const reminder of [buildServiceReminder(1, 2), buildDocumentReminder(1, "cap", "2027-08-06T22:00:00Z")]) {
    api.store.saveRecord("reminders", { ...reminder, driverId: user.driverId });
  }
  const gateway = new FakePushGateway();
  const titles = [];
  gateway.onMessage(({ title }) => titles.push(title));
  const unregister = gateway.register(user.id);
  try {
    await waitFor(() => expect(titles).toEqual(["CAP · Nuria"]), { timeout: 10_000 });
    nowMs += 2 * HOUR_MS;
    await waitFor(() => expect(titles).toEqual(["CAP · Nuria", "Service at 13:00"]), { timeout: 10_000 });
  } finally {
    unregister();
  }
});
