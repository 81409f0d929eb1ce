import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, waitFor } from "@testing-library/react-native";
import { FAKE_SESSIONS } from "@traslia/dev/fake-api/fake-sessions";
import { fakeLocationState } from "@traslia/dev/testing/fake-expo-location";
import { AxiosError } from "axios";
import { defineTask } from "expo-task-manager";
import { requestSharing, useSharingStore } from "@/features/location-sharing/update-tracking";
import { useLocationSharing } from "@/features/location-sharing/use-location-sharing";
import { setDependencies } from "../dependencies";
import { initializeTranslations } from "../i18n/translations";
import { useHubStore } from "../realtime/hub-client";
import { clearSession, storeSession } from "../session/session-state";
import { defineLocationTask } from "./location-task";
import { useTrackingStore } from "./tracking-store";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("../outbox/send-outbox", () => ({ sendOutbox: jest.fn() }));

const SERVICE = { id: "service", state: "started", startedAt: "2027-08-07T10:00:00.000Z" };
const START_MS = Date.parse(SERVICE.startedAt);
let server;

async function httpAdapter(config) {
  if (!server.isReachable) throw new AxiosError("Network Error");
  server.receivedSeconds.push(...JSON.parse(config.data).pings.map(({ at }) => (Date.parse(at) - START_MS) / 1000));
  return { config, status: 200, data: { data: { shouldStop: server.shouldStop } } };
}

function deliverFixes(...secondsSinceStart) {
  const coords = { latitude: 36.7, longitude: -4.5 };
  const locations = secondsSinceStart.map((seconds) => ({ coords, timestamp: START_MS + seconds * 1000 }));
  return defineTask.mock.lastCall[1]({ data: { locations } });
}

function waitForStatus(status) {
  return waitFor(() => expect(useSharingStore.getState().status).toBe(status), { timeout: 10_000 });
}

async function renderSharing(expectedStatus = "active") {
  const hook = renderHook(useLocationSharing, { initialProps: [SERVICE] });
  await waitForStatus(expectedStatus);
  return hook;
}

beforeEach(async () => {
  server = { isReachable: true, shouldStop: false, receivedSeconds: [] };
  Object.assign(fakeLocationState, { isEnabled: true, isGranted: true, grantsOnRequest: true, taskOptions: null });
  for (const store of [useTrackingStore, useSharingStore, useHubStore]) store.setState(store.getInitialState());
  const dependencies = { serverUrl: "http://localhost", httpAdapter };
  setDependencies(dependencies);
  defineLocationTask(dependencies);
  await Promise.all([initializeTranslations(), storeSession(FAKE_SESSIONS.driver)]);
});

it("posts one ping a minute from the start, with a foreground notice and with no screen mounted", async () => {
  (await renderSharing()).unmount();
  expect(fakeLocationState.taskOptions.foregroundService.notificationTitle).toBe("Service in progress");
  await deliverFixes(-30, 0, 15, 30);
  await deliverFixes(45, 59.5, 75, 90, 105, 120);
  expect(server.receivedSeconds).toEqual([0, 59.5, 120]);
});

it("uses the hub while it is connected, and HTTP when the invocation fails", async () => {
  await renderSharing();
  const invoke = jest.fn().mockResolvedValueOnce({ shouldStop: false }).mockRejectedValue(new Error("closed"));
  useHubStore.setState({ connection: { invoke } });
  await deliverFixes(0);
  await deliverFixes(60);
  expect(invoke).toHaveBeenCalledWith("sendPosition", { lat: 36.7, lng: -4.5, at: SERVICE.startedAt });
  expect(server.receivedSeconds).toEqual([60]);
});

it("stores pings taken offline and sends them with the next one", async () => {
  await renderSharing();
  server.isReachable = false;
  await deliverFixes(0, 60);
  expect(JSON.parse(await AsyncStorage.getItem("traslia:tracking")).state.backlog).toHaveLength(2);
  server.isReachable = true;
  await deliverFixes(120);
  expect(server.receivedSeconds).toEqual([0, 60, 120]);
});

it.each([
  ["the close", (hook) => hook.rerender([{ ...SERVICE, state: "closed" }])],
  ["a cancellation", (hook) => hook.rerender([{ ...SERVICE, state: "cancelled" }])],
  ["a reassignment", (hook) => hook.rerender([{ ...SERVICE, isWithdrawn: true }])],
  ["sign-out", () => clearSession()],
])("stops after %s", async (_title, endService) => {
  endService(await renderSharing());
  await waitForStatus("idle");
  expect(fakeLocationState.taskOptions).toBeNull();
  await deliverFixes(0);
  expect(server.receivedSeconds).toEqual([]);
});

it("stops in the background when the server reports that the service has ended", async () => {
  (await renderSharing()).unmount();
  server.shouldStop = true;
  await deliverFixes(0);
  expect(fakeLocationState.taskOptions).toBeNull();
});

it("asks for permission only on request, and starts only if it is granted", async () => {
  fakeLocationState.isGranted = false;
  await renderSharing("unavailable");
  fakeLocationState.grantsOnRequest = false;
  expect([await requestSharing(), fakeLocationState.taskOptions]).toEqual([false, null]);
  fakeLocationState.grantsOnRequest = true;
  expect([await requestSharing(), fakeLocationState.taskOptions]).toEqual([true, expect.anything()]);
});

it("reports sharing as unavailable while the device's location is off", async () => {
  fakeLocationState.isEnabled = false;
  await renderSharing("unavailable");
  expect(fakeLocationState.taskOptions).toBeNull();
  fakeLocationState.isEnabled = true;
  expect(await requestSharing()).toBe(true);
});
