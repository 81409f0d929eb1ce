import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDocument } from "@traslia/dev/testing/test-documents";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { expectAccessible } from "./support/accessibility";
import { fillFields, getButton, pressButton, saveForm } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("alerts the office until an assignment reaches the driver's phone, and announces a decline", async ({
  openApp,
  company,
  server,
}) => {
  const driver = await addTestDriver(company);
  await company.admin.call(driverEndpoints.update, {
    params: { id: driver.assignment.driverId },
    body: { phone: "600000110" },
  });
  const service = await addTestService(company, { ...driver.assignment, start: "2027-08-07T20:00:00+02:00" });
  server.clock.advanceTime(3 * 60_000);

  const officePage = await openApp("/alerts", company.admin);
  const alert = officePage.getByRole("group", { name: "Assignment not received" });
  for (const name of ["Call", "WhatsApp"]) await expect(getButton(alert, name)).toBeVisible();
  await expectAccessible(officePage);

  const driverPage = await openApp("/today", { ...driver, width: PHONE_WIDTH });
  await expect(officePage.getByText("All clear")).toBeVisible();
  await addTestService(company, { ...driver.assignment, start: "2027-08-09T08:00:00+02:00" });
  await expect(driverPage.getByRole("status", { name: "New alert" })).toContainText("You have a new service");

  await sendDriverAction(driver, service.id, { type: "decline", reason: "Flat tyre" });
  await pressButton(officePage.getByRole("status", { name: "New alert" }), /^Service declined/);
  await expect(officePage).toHaveURL(`/services/${service.id}`);
});

test("reminds the driver with a browser notification at the configured time", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  const service = await addTestService(company, driver.assignment);
  await addTestDocument(company, driver.assignment.driverId, "licence", "2027-08-20");
  const officePage = await openApp("/settings/reminders", company.admin);
  await fillFields(officePage, { "Service reminder": "115" });
  await saveForm(officePage);

  const page = await openApp("/today", { ...driver, width: PHONE_WIDTH, hasServiceWorker: true, hasFakeTimers: true });
  // Notifications are not allowed yet, and the alerts show regardless.
  await pressButton(page, "More 2");
  await pressButton(page, "Alerts 2");
  await pressButton(page, /^Driving licence/);
  await expect(page.getByRole("group", { name: "Driving licence", exact: true })).toContainText("Expires in 13 days");

  await page.context().grantPermissions(["notifications"]);
  const workerPromise = page.context().waitForEvent("serviceworker", (worker) => worker.url().includes("notification"));
  // A concurrent `getNotifications` can delete Chromium's record of a notification, so the test waits until it is shown.
  await page.evaluate(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (...parameters) {
      await showNotification.apply(this, parameters);
      document.body.dataset.isNotificationShown = "true";
    };
  });
  await page.clock.fastForward("05:00");
  await expect(page.getByRole("status", { name: "New alert" })).toContainText("Service at 12:00");
  const worker = await workerPromise;
  await expect(page.locator("body")).toHaveAttribute("data-is-notification-shown");
  await expect
    .poll(() => worker.evaluate("registration.getNotifications().then((all) => all.map(({ title }) => title))"))
    .toEqual(["Service at 12:00"]);

  // Chromium lets only a real click focus a window or extend the event's lifetime.
  await worker.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(Object.assign(new NotificationEvent("notificationclick", { notification }), { waitUntil: (work) => work.catch(() => {}) })))`);
  await expect(page).toHaveURL(`/services/${service.id}`);
});
