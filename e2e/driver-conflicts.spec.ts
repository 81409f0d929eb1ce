import { DEMO_PASSWORD } from "@traslia/dev/demo/demo-logins";
import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import {
  addTestDriver,
  addTestService,
  advanceTestService,
  updateTestService,
} from "@traslia/dev/testing/test-records";
import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { attachPhoto, fillFields, getButton, getField, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

/** The browser still reports a connection, so only the outbox's own timer notices when `unrouteAll` restores it. */
function dropApiRequests(page, pattern = "**/api/v1/**") {
  return page.route(pattern, (route) => route.abort());
}

test("a start that crosses a reassignment needs office review until the office applies it", async ({
  openApp,
  company,
}) => {
  const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const params = await addTestService(company, driver.assignment);
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });
  await expect(getButton(page, "Confirm")).toBeVisible();

  await dropApiRequests(page);
  await pressButton(page, "Confirm");
  await expect(page.getByText("1 saved change to send")).toBeVisible();
  await updateTestService(company, params, { start: "2027-08-07T12:30:00+02:00" });
  await page.unrouteAll();
  await expect(page.getByText("Start: 07/08/2027 12:00 → 07/08/2027 12:30")).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, "Confirm");
  await pressButton(page, "Start service");
  await fillFields(page, { "Start km": "500" });
  await pressButton(page, "Start service");
  await updateTestService(company, params, otherDriver.assignment);
  await page.context().setOffline(false);
  await expect(page.getByText("Needs office review")).toBeVisible();

  const office = await openApp("/reviews", company.admin);
  await expect(office.getByText("Started · 500 km")).toBeVisible();
  await pressButton(office, "Apply");
  await expect(office.getByText("Nothing to review")).toBeVisible();
  await expect(getButton(page, "Close service")).toBeVisible();
  await expect(page.getByText("Needs office review")).toBeHidden();
});

test("a rejected close stays on the device until the driver corrects it", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  const params = await addTestService(company, driver.assignment);
  await advanceTestService(driver, params.id, "started");
  const page = await openApp(`/services/${params.id}/close`, { ...driver, width: PHONE_WIDTH });
  await fillFields(page, { "End km": "1060" });
  await page.context().setOffline(true);
  await pressButton(page, "Close service");
  await company.admin.call(serviceEndpoints.update, { params, body: { startKm: 1100 } });
  await page.context().setOffline(false);

  await expect(page.getByText("1 change needs your correction")).toBeVisible();
  await pressButton(page, "View");
  await expect(page.getByText("End km cannot be below start km (1,100).")).toBeVisible();
  await pressButton(page, "Correct");
  await fillFields(page, { "End km": "1160" });
  await pressButton(page, "Send again");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect(await company.admin.call(serviceEndpoints.get, { params })).toMatchObject({ state: "closed", endKm: 1160 });
});

test("an expense whose photo a proxy refuses stays on the device until the driver removes the photo", async ({
  openApp,
  company,
}) => {
  const driver = await addTestDriver(company);
  const params = await addTestService(company, driver.assignment);
  await advanceTestService(driver, params.id, "started");
  const page = await openApp(`/services/${params.id}/close`, { ...driver, width: PHONE_WIDTH });
  await page.route("**/api/v1/files", (route) => route.fulfill({ status: 413, body: "<html></html>" }));
  await pressButton(page, "Add expense");
  await page.getByRole("radio", { name: "Fuel" }).click();
  await fillFields(page, { Amount: "12,50" });
  await attachPhoto(page, "Take photo", 400);
  await pressButton(page.getByRole("dialog").last(), "Add expense");
  await expect(getField(page, "Amount")).toBeHidden();
  await fillFields(page, { "End km": "1060" });
  await pressButton(page, "Close service");

  await expect(page.getByText("1 change needs your correction")).toBeVisible();
  await pressButton(page, "View");
  await expect(page.getByText("It is too large to send.")).toBeVisible();
  for (const name of ["Correct", "Remove", "Send again"]) await pressButton(page, name);
  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect(await company.admin.call(serviceEndpoints.get, { params })).toMatchObject({
    state: "closed",
    expenses: [{ amount: 12.5, receiptUrl: null }],
  });
});

test("a failed write to device storage is reported and not shown as saved", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });
  await expect(page.getByText("You have no services today")).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = Cache.prototype.put = () => {
      throw new DOMException("Storage is full", "QuotaExceededError");
    };
  });
  const params = await addTestService(company, driver.assignment);

  await pressButton(page, "Confirm");
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await pressButton(page, "Close");
  await expect(getButton(page, "Confirm")).toBeVisible();
  await pressButton(page, "Route sheet");
  await expect(page.getByText("Not stored", { exact: true })).toBeVisible();
  expect((await company.admin.call(serviceEndpoints.get, { params })).state).toBe("assigned");
  await expect
    .poll(async () => (await company.admin.call(errorLogEndpoints.list)).items)
    .toMatchObject([{ screen: "DeviceStorage" }]);
});

test("pending actions survive a sign-out, hidden from other users", async ({ openApp, company }) => {
  const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
  const params = await addTestService(company, { ...driver.assignment, start: "2027-08-09T12:00:00+02:00" });
  const getState = async () => (await company.admin.call(serviceEndpoints.get, { params })).state;
  const page = await openApp("/upcoming", { ...driver, width: PHONE_WIDTH });
  const pressSignOut = async () => {
    await pressButton(page.getByRole("navigation"), /More/);
    await pressButton(page, "Sign out");
  };
  const signIn = async ({ user }) => {
    await fillFields(page, { Email: user.email, Password: DEMO_PASSWORD });
    await pressButton(page, "Sign in");
    await pressButton(page.getByRole("navigation"), /Today/);
    await expect(page.getByText("You have no services today")).toBeVisible();
  };

  await dropApiRequests(page, "**/actions");
  await pressButton(page, "Confirm");
  await pressSignOut();
  await pressButton(page.getByRole("dialog", { name: "1 saved change to send" }), "Sign out");
  await page.unrouteAll();

  await signIn(otherDriver);
  await page.goto("/outbox");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await pressButton(page, "Back");
  await pressSignOut();
  expect(await getState()).toBe("assigned");
  await signIn(driver);
  await expect.poll(getState).toBe("confirmed");
});
