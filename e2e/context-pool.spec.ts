import { getButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const FIXED_INSTANT = "2030-01-01T00:00:00.000Z";

async function listChangedSettings(page) {
  const changes = await page.evaluate(
    async (fixedInstant) => ({
      localStorage: localStorage.length > 0,
      sessionStorage: sessionStorage.length > 0,
      caches: (await caches.keys()).length > 0,
      permissions: (await navigator.permissions.query({ name: "geolocation" })).state === "granted",
      network: !navigator.onLine,
      clock: new Date().toISOString() === fixedInstant,
    }),
    FIXED_INSTANT,
  );
  changes.cookies = (await page.context().cookies()).length > 0;
  return Object.keys(changes).filter((name) => changes[name]);
}

/** Grants the geolocation permission. */
async function readLatitude(page) {
  await page.context().grantPermissions(["geolocation"]);
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve(coords.latitude),
          () => resolve(null),
          { timeout: 1000 },
        ),
      ),
  );
}

test("a reused browser context keeps no state of its previous page", async ({ contextPool, company, server }) => {
  const now = server.clock.now();
  const firstPage = await contextPool.openPage({ ...company.admin, now, hasFakeTimers: true });
  const context = firstPage.context();
  await firstPage.goto("/agenda");
  await expect(getButton(firstPage, "New service")).toBeVisible();
  await firstPage.evaluate(() => caches.open("test").then(() => sessionStorage.setItem("test", "1")));
  await context.setGeolocation({ latitude: 36.72, longitude: -4.42 });
  await expect.poll(() => readLatitude(firstPage)).toBe(36.72);
  await context.setOffline(true);
  await context.clock.setFixedTime(FIXED_INSTANT);
  expect(await listChangedSettings(firstPage)).toHaveLength(7);
  await contextPool.releaseContext(context);

  const secondPage = await contextPool.openPage({ now, hasFakeTimers: true });
  await secondPage.goto("/favicon.ico");
  expect(secondPage.context()).toBe(context);
  expect(await listChangedSettings(secondPage)).toEqual([]);
  expect(await readLatitude(secondPage)).toBeNull();
  await expect.poll(() => secondPage.evaluate(() => Date.now())).toBeGreaterThan(now.getTime());
  await contextPool.releaseContext(context);
});

test("a page without hasFakeTimers has native timers and a Date that runs from now", async ({ contextPool }) => {
  const now = new Date(FIXED_INSTANT);
  const fakeTimerPage = await contextPool.openPage({ now, hasFakeTimers: true });
  await contextPool.releaseContext(fakeTimerPage.context());

  const page = await contextPool.openPage({ now });
  await page.goto("/favicon.ico");
  expect(await page.evaluate(() => [String(setTimeout), new Date().toISOString(), new Date(5).getTime()])).toEqual([
    "function setTimeout() { [native code] }",
    expect.stringMatching(/^2030-01-01T00:0/),
    5,
  ]);
  const firstTimeMs = await page.evaluate(() => Date.now());
  expect(firstTimeMs).toBeGreaterThanOrEqual(now.getTime());
  await expect.poll(() => page.evaluate(() => Date.now())).toBeGreaterThan(firstTimeMs);
  await contextPool.releaseContext(page.context());
});
