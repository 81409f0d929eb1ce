import { createHash } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@traslia/dev/app/render-app";
import { createFakeApi } from "@traslia/dev/fake-api/create-fake-api";
import { FAKE_COMPANY, FAKE_SESSIONS } from "@traslia/dev/fake-api/fake-sessions";
import { buildSampleValue, toJsonSchema } from "@traslia/dev/testing/sample-value";
import { routeSheetSchema } from "@traslia/shared/contract/route-sheets";
import { serializeRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { AxiosError } from "axios";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { clearSession, storeSession } from "./services/session/session-state";
// Imported here, so that transforming the lazy screens does not count against a query timeout.
import "./navigation/driver-navigator";
import "./navigation/office-navigator";

const SERVICE = {
  start: "2027-08-07T10:00:00.000Z",
  pickup: "Aeropuerto (AGP)",
  dropoff: "Nerja",
  passengers: [{ name: "Becker", phone: null, count: 2 }],
};

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

it("signs a driver in, stores the refresh token in the keychain and confirms their own service", async () => {
  const { store, httpAdapter } = createFakeApi();
  const { id } = store.saveRecord("services", {
    ...SERVICE,
    state: "assigned",
    driverId: FAKE_SESSIONS.driver.user.driverId,
  });
  store.saveRecord("services", { ...SERVICE, dropoff: "Ronda", driverId: null });
  await renderApp({ httpAdapter });

  fireEvent.changeText(await screen.findByLabelText("Company code"), FAKE_COMPANY.code);
  fireEvent.press(screen.getByText("Continue"));
  fireEvent.changeText(await screen.findByLabelText("Email"), FAKE_SESSIONS.driver.user.email);
  fireEvent.changeText(screen.getByLabelText("Password"), "any password");
  fireEvent.press(screen.getByText("Sign in"));
  fireEvent.press(await screen.findByText("Confirm"));

  await screen.findByText("Start service");
  expect(store.getRecord("services", id).state).toBe("confirmed");
  expect(screen.queryByText(/Ronda/)).toBeNull();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("traslia.refreshToken", FAKE_SESSIONS.driver.refreshToken, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

it.each([
  ["the service's shortcut", 0],
  ["the bottom bar", 1],
])("opens a stored route sheet from %s after a restart without a network", async (_, buttonIndex) => {
  const { store, httpAdapter } = createFakeApi();
  const content = { ...buildSampleValue(toJsonSchema(routeSheetSchema)), ...SERVICE, timeZone: "Europe/Madrid" };
  const routeSheetHash = createHash("sha256").update(serializeRouteSheet(content)).digest("hex");
  const { driverId } = FAKE_SESSIONS.driver.user;
  store.saveRecord("services", {
    ...SERVICE,
    state: "assigned",
    driverId,
    routeSheetHash,
    routeSheet: { ...content, routeSheetHash },
  });
  await renderApp({ httpAdapter }, "driver");
  await screen.findByText("Confirm");
  screen.unmount();

  await renderApp({ httpAdapter: () => Promise.reject(new AxiosError("Network Error")) }, "driver");
  await screen.findByText("Confirm");
  fireEvent.press(screen.getAllByText("Route sheet")[buttonIndex]);
  await screen.findByText("Stored on this phone");
  expect(screen.getByLabelText("QR code of the route sheet")).toBeVisible();
  expect(screen.getByText("07/08/2027 12:00")).toBeVisible();
});

it("assigns a driver and their default vehicle with one tap", async () => {
  const { store, httpAdapter } = createFakeApi();
  const vehicle = store.saveRecord("vehicles", { plate: "0934MBC", seats: 7 });
  const driver = store.saveRecord("drivers", { name: "Nuria Campos", defaultVehicleId: vehicle.id });
  const { id } = store.saveRecord("services", SERVICE);
  await renderApp({ httpAdapter }, "dispatcher");

  fireEvent.press(await screen.findByText("Agenda"));
  fireEvent.press(await screen.findByText("0934 MBC · 7 seats"));

  await screen.findByText("Nuria Campos · 0934 MBC");
  expect(store.getRecord("services", id)).toMatchObject({
    state: "assigned",
    driverId: driver.id,
    vehicleId: vehicle.id,
  });
});

it.each([
  ["admin", 1],
  ["dispatcher", 0],
])("lists Settings for role %s %i times", async (role, expectedCount) => {
  await renderApp(createFakeApi(), role);
  fireEvent.press(await screen.findByText("More"));
  await screen.findByText("Sign out");
  expect(screen.queryAllByText("Settings")).toHaveLength(expectedCount);
});

it("opens the launch URL after sign-in, and not again for the next user", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue("traslia://account/password");
  await renderApp(createFakeApi());
  await screen.findByText("Privacy");
  await act(() => storeSession(FAKE_SESSIONS.driver));
  await screen.findByLabelText("New password");

  await act(async () => clearSession());
  await act(() => storeSession(FAKE_SESSIONS.dispatcher));
  await screen.findByText("Agenda");
  expect(screen.queryByLabelText("New password")).toBeNull();
});
