import { DEMO_PASSWORD } from "@traslia/dev/demo/demo-logins";
import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestUser } from "@traslia/dev/testing/test-company";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { userEndpoints } from "@traslia/shared/contract/users";
import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { fillFields, getButton, getField, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("acceptance check 1: an unknown company code offers no sign-in", async ({ openApp }) => {
  const page = await openApp("/", { width: PHONE_WIDTH });
  await fillFields(page, { "Company code": "NOSUCH99" });
  await pressButton(page, "Continue");

  await expect(page.getByText("Unknown company code", { exact: true })).toBeVisible();
  await expect(getField(page, "Email")).toBeHidden();
});

test("signs in, survives a reload, and remembers the company after sign-out", async ({ openApp, company }) => {
  const page = await openApp("/");
  await fillFields(page, { "Company code": ` ${company.code.toLowerCase()}` });
  await page.keyboard.press("Enter");
  await fillFields(page, { Email: company.admin.user.email, Password: "incorrect" });
  await page.keyboard.press("Enter");
  await expect(page.getByText("Incorrect email or password.")).toBeVisible();

  await fillFields(page, { Password: DEMO_PASSWORD });
  await pressButton(page, "Sign in");
  await expect(page.getByText("First steps")).toBeVisible();
  await page.reload();
  await expect(page.getByText("First steps")).toBeVisible();

  await pressButton(page, "Ana Admin");
  await pressButton(page, "Sign out");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Traslados Prueba S.L." })).toBeVisible();
});

test("an invited driver sets a password and lands on Today", async ({ openApp, company }) => {
  const driver = await company.admin.call(driverEndpoints.create, { body: { name: "Omar Benali" } });
  const officePage = await openApp(`/settings/users/new?driverId=${driver.id}`, company.admin);
  await officePage.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await fillFields(officePage, { Name: driver.name, Email: "omar@test.example" });
  await pressButton(officePage, "Create invitation");
  await pressButton(officePage, "Copy link");
  const link = await officePage.evaluate(() => navigator.clipboard.readText());

  const driverPage = await openApp(link, { width: PHONE_WIDTH });
  await fillFields(driverPage, { Password: "a long password" });
  await pressButton(driverPage, "Save and sign in");
  await expect(driverPage.getByText("You have no services today")).toBeVisible();

  await expect((await openApp(link)).getByText("This link has been used or has expired.")).toBeVisible();
});

test("refreshes once for concurrent 401s, then returns to sign-in after deactivation", async ({
  openApp,
  company,
  server,
}) => {
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  const page = await openApp("/clients", dispatcher);
  await expect(page.getByText("No clients yet")).toBeVisible();
  const responses = [];
  page.on("response", (response) => responses.push(response));
  await page.route(
    "**/auth/refresh",
    async (route) => {
      await expect.poll(() => responses.filter((response) => response.status() === 401).length).toBeGreaterThan(1);
      await route.continue();
    },
    { times: 1 },
  );

  server.clock.advanceTime(16 * MINUTE_MS);
  await pressButton(page, "Agenda");
  await expect(page.getByText("No services on this day")).toBeVisible();
  expect(responses.filter((response) => response.url().endsWith("/auth/refresh"))).toHaveLength(1);

  await company.admin.call(userEndpoints.update, { params: { id: dispatcher.user.id }, body: { active: false } });
  await page.reload();
  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("revokes the session of an offline sign-out at the next connection", async ({ openApp, company }) => {
  const page = await openApp("/more", company.admin);
  await expect(getButton(page, "Sign out")).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, "Sign out");
  expect(await page.context().cookies()).toHaveLength(1);

  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test("follows the device's language until the user changes it", async ({ openApp, company }) => {
  const page = await openApp("/more", { ...company.admin, locale: "es-ES" });
  await expect(getButton(page, "Cerrar sesión")).toBeVisible();
  await page.getByRole("radio", { name: "English" }).click();
  await expect(getButton(page, "Sign out")).toBeVisible();
  await page.reload();
  await expect(getButton(page, "Sign out")).toBeVisible();
});
