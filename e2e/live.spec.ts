import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { userEndpoints } from "@traslia/shared/contract/users";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { fillFields, getButton, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const SHARING_NOTICE = /^Sharing your location/;
const MIN_REFETCH_INTERVAL_MS = 1500;

async function grantLocation(page) {
  await page.context().setGeolocation({ latitude: 36.67, longitude: -4.5 });
  await page.context().grantPermissions(["geolocation"]);
}

async function startService(page) {
  await pressButton(page, "Confirm");
  await pressButton(page, "Start service");
  await fillFields(page, { "Start km": "1000" });
  await pressButton(page, "Start service");
}

/** Reloads `page` with its hub connection behind a proxy. Returns a function that cuts or restores it. */
async function proxyHub(page) {
  let isReachable = true;
  const sockets = [];
  await page.routeWebSocket(/hubs/, (socket) =>
    isReachable ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  await page.reload();
  return async (nextIsReachable) => {
    isReachable = nextIsReachable;
    for (const socket of sockets.splice(0)) await socket.close();
  };
}

test("the office's map shows a driver's Start and position, and greys it after the connection is cut", async ({
  openApp,
  company,
  server,
}) => {
  const driver = await addTestDriver(company, "<b>Nuria</b> Campos");
  const office = await openApp("/map", { ...company.admin, hasFakeTimers: true });
  const phone = await openApp("/", { ...driver, width: PHONE_WIDTH });
  const setHubReachable = await proxyHub(office);
  const map = office.frameLocator("iframe");
  const marker = map.getByRole("img", { name: /^<b>Nuria<\/b> Campos/ });
  await expect(office.getByText("Nobody is on service")).toBeVisible();
  await expect(map.getByText(/OpenStreetMap/)).toBeVisible();
  const getViewport = () => map.locator(".leaflet-proxy").getAttribute("style");
  const initialViewport = await getViewport();

  const { id } = await addTestService(company, driver.assignment);
  await startService(phone);
  await expect(office.getByText("No location")).toBeVisible();

  await pressButton(phone, "Share it");
  await expect(phone.getByText(/only while you have a service in progress/)).toBeVisible();
  await grantLocation(phone);
  await pressButton(phone, "Continue");
  await expect(phone.getByText(SHARING_NOTICE)).toBeVisible();
  await expect(marker).toHaveCSS("background-color", "rgb(29, 78, 216)");
  await expect(marker).toContainText("<b>Nuria</b>");
  expect(await getViewport()).toBe(initialViewport);

  await phone.context().setOffline(true);
  await setHubReachable(false);
  await expect(office.getByText(/^Live updates disconnected/)).toBeVisible();
  server.clock.advanceTime(11 * MINUTE_MS);
  await office.clock.fastForward(11 * MINUTE_MS);
  await expect(marker).toHaveCSS("background-color", "rgb(82, 96, 117)");
  await expect(office.getByText(/^Last signal: 10:0/)).toBeVisible();

  await company.admin.call(serviceEndpoints.update, { params: { id }, body: { dropoff: "Ronda" } });
  await setHubReachable(true);
  await expect(office.getByText("AGP → Ronda")).toBeVisible({ timeout: 45_000 });
  await expect(office.getByText(/^Live updates disconnected/)).toBeHidden();
  await marker.click();
  await expect(office).toHaveURL(`/services/${id}`);
});

test("pings taken offline follow their Start, end with the close, and form the service's track", async ({
  openApp,
  company,
  server,
}) => {
  const driver = await addTestDriver(company);
  const { id } = await addTestService(company, driver.assignment);
  const phone = await openApp("/", { ...driver, width: PHONE_WIDTH, hasFakeTimers: true });
  const countBacklog = () => phone.evaluate(() => JSON.parse(localStorage["traslia:tracking"]).state.backlog.length);
  const listLongitudes = async () =>
    (await company.admin.call(locationEndpoints.listTrack, { params: { id } })).items.map(({ lng }) => lng);
  async function driveOneMinute(longitude) {
    await phone.context().setGeolocation({ latitude: 36.6, longitude });
    server.clock.advanceTime(MINUTE_MS);
    await phone.clock.fastForward(MINUTE_MS);
  }
  await grantLocation(phone);
  await expect(getButton(phone, "Confirm")).toBeVisible();

  await phone.context().setOffline(true);
  await startService(phone);
  await expect.poll(countBacklog).toBe(1);
  await driveOneMinute(-4.6);
  await expect.poll(countBacklog).toBe(2);
  await phone.context().setOffline(false);
  await expect.poll(listLongitudes).toEqual([-4.5, -4.6]);

  await sendDriverAction(driver, id, { type: "close", endKm: 1050, occurredAt: server.clock.now().toISOString() });
  await expect(phone.getByText(SHARING_NOTICE)).toBeHidden();
  await phone.context().setOffline(true);
  await driveOneMinute(-4.7);

  const office = await openApp(`/services/${id}`, company.admin);
  await expect(office.getByText("2 positions")).toBeVisible();
  await expect(office.frameLocator("iframe").locator("path.track")).toBeVisible();
  expect(await countBacklog()).toBe(0);
});

test("the agenda follows other users across a token expiry, coalesces events, and signs out a deactivated user", async ({
  openApp,
  company,
  server,
}) => {
  const driver = await addTestDriver(company);
  const office = await openApp("/agenda", { ...company.admin, width: PHONE_WIDTH });
  await expect(office.getByRole("heading", { name: "Agenda" })).toBeVisible();
  await addTestService(company, { dropoff: "Mijas" });
  await expect(office.getByText(/Mijas/)).toBeVisible();

  const reconnection = office.waitForEvent("websocket");
  server.clock.advanceTime(16 * MINUTE_MS);
  await reconnection;

  const startMs = performance.now();
  const requestCountsByUrl = new Map();
  office.on("request", (request) =>
    requestCountsByUrl.set(request.url(), (requestCountsByUrl.get(request.url()) ?? 0) + 1),
  );
  for (let count = 0; count < 40; count += 1) await addTestService(company);
  await addTestService(company, { start: "2027-08-07T11:00:00+02:00", dropoff: "Nerja" });
  await expect(office.getByText(/Nerja/)).toBeVisible();
  const intervalCount = Math.ceil((performance.now() - startMs) / MIN_REFETCH_INTERVAL_MS);
  // The margin is for a periodic refetch and for a request that began before `startMs`.
  expect(Math.max(...requestCountsByUrl.values())).toBeLessThanOrEqual(intervalCount + 2);

  const phone = await openApp("/", { ...driver, width: PHONE_WIDTH });
  await expect(phone.getByText("You have no services today")).toBeVisible();
  await company.admin.call(userEndpoints.update, { params: driver.user, body: { active: false } });
  await expect(getButton(phone, "Sign in")).toBeVisible();
});

test("an event does not undo an assignment that is still being saved", async ({ openApp, company }) => {
  await addTestDriver(company);
  const { id } = await addTestService(company);
  const office = await openApp("/agenda", { ...company.admin, width: PHONE_WIDTH });
  const heldRoutes = [];
  await office.route(`**/services/${id}`, (route) => heldRoutes.push(route));
  await pressButton(office, /Nuria/);
  await expect.poll(() => heldRoutes.length).toBe(1);

  await addTestService(company, { dropoff: "Nerja", start: "2027-08-07T18:00:00+02:00" });
  await expect(office.waitForRequest(/\/services\?/, { timeout: 2500 })).rejects.toThrow("Timeout");
  await heldRoutes[0].continue();
  await expect(office.getByText(/Nerja/)).toBeVisible();
});
