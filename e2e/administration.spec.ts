import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addClosedTestService } from "@traslia/dev/testing/finance-records";
import { readEmailedLink } from "@traslia/dev/testing/mail-links";
import { addTestUser } from "@traslia/dev/testing/test-company";
import { addTestDriver } from "@traslia/dev/testing/test-records";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { downloadFile, fillFields, getButton, getField, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test("a company signs up, invites a colleague by email and reads its audit log", async ({ openApp, server }) => {
  const page = await openApp("/");
  await pressButton(page, "Privacy");
  await expect(page.getByText("90 days, unless your company sets another period.")).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Register your company");
  await fillFields(page, {
    "Legal name": "Taxis del Sur S.L.",
    "Tax ID": "b-12345674",
    "Company code": "taxissur",
    "Your name": "Eva Ruiz",
    Email: "eva@sur.example",
    Password: "a long password",
  });
  await pressButton(page, "Create company");
  await expect(page.getByText("First steps")).toBeVisible();

  await openUrl(page, "/settings/users/new");
  await selectOption(page, "Role", "Dispatcher");
  await fillFields(page, { Name: "Leo Marín", Email: "leo@sur.example" });
  await expect(page.getByRole("checkbox", { name: "Send the invitation by email" })).toBeChecked();
  await pressButton(page, "Create invitation");
  await expect(page.getByText("The invitation is on its way to leo@sur.example.")).toBeVisible();
  const invitedPage = await openApp((await readEmailedLink(server, "leo@sur.example")).href);
  await fillFields(invitedPage, { Password: "another password" });
  await pressButton(invitedPage, "Save and sign in");
  await expect(getButton(invitedPage, "Leo Marín")).toBeVisible();

  await openUrl(page, "/settings/audit-log");
  for (const text of ["User invited · Leo Marín", "Role: Dispatcher", "Password: new value"])
    await expect(page.getByText(text)).toBeVisible();
});

test("a user resets a forgotten password by email, changes it, and signs out without leaving data", async ({
  openApp,
  company,
  server,
}) => {
  const { email } = (await addTestUser(company, { role: "dispatcher" })).user;
  const page = await openApp(`/sign-in?company=${company.code}`, { width: PHONE_WIDTH });
  await expect(getField(page, "Company code")).toHaveValue(company.code);
  await pressButton(page, "Continue");
  await pressButton(page, "Forgot your password?");
  await expect(getButton(page, "Send link")).toBeVisible();
  await fillFields(page, { Email: email });
  await pressButton(page, "Send link");
  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();

  const { href } = await readEmailedLink(server, email);
  await page.goto(href);
  await fillFields(page, { Password: "second password" });
  await pressButton(page, "Save and sign in");
  await pressButton(page, /More/);
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": "second password", "New password": "third password" });
  await saveForm(page);

  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("traslia:query:");
  await pressButton(page, "Sign out");
  await expect.poll(readStorage).not.toMatch(new RegExp(`traslia:query:|${email}`));
  await page.goto(href);
  await expect(page.getByText("This link has been used or has expired.")).toBeVisible();
  await pressButton(page, "Go to the start");
  await fillFields(page, { Email: email, Password: "third password" });
  await pressButton(page, "Sign in");
  await expect(page.getByText("First steps")).toBeVisible();
});

test("an admin enables SSO, and a link opened while signed out leads through it to its screen", async ({
  openApp,
  company,
  server,
}) => {
  const { issuer, clientId, clientSecret } = await server.identityProvider.loadConnection();
  const adminPage = await openApp("/settings/sso", company.admin);
  await fillFields(adminPage, { "Issuer address": issuer, "Client id": clientId, "Client secret": clientSecret });
  await saveForm(adminPage);

  const page = await openApp(`/clients?company=${company.code}`);
  async function signInWithSso(email) {
    await pressButton(page, "Sign in with your work account");
    await page.waitForURL(`${issuer}/**`);
    await fillFields(page, { Email: email });
    await pressButton(page, "Authenticate");
  }
  await pressButton(page, "Continue");
  await signInWithSso("unknown@test.example");
  await expect(page.getByText("This account matches no active user of this company")).toBeVisible();
  await pressButton(page, "Go to the start");
  await signInWithSso(company.admin.user.email);
  await expect(page.getByText("No clients yet")).toBeVisible();
  await page.reload();
  await expect(page.getByText("No clients yet")).toBeVisible();
});

test("an admin exports the company, then erases a passenger and a user", async ({ openApp, company }) => {
  const driver = await addTestDriver(company);
  const { id } = await addClosedTestService(company, driver, { price: 50 });
  const page = await openApp("/settings/export", company.admin);
  expect((await downloadFile(page, "Download the copy")).bytes.toString("latin1")).toContain("services.jsonl");

  await openUrl(page, "/settings/passenger-data");
  await fillFields(page, { "Full name": "familia becker" });
  await pressButton(page, "Search");
  expect((await downloadFile(page, "Export their data")).bytes.toString("latin1")).toContain("+447700900101");
  await pressButton(page, "Erase their data");
  await pressButton(page, "Erase permanently");
  await expect(page.getByText("Data erased")).toBeVisible();
  expect((await company.admin.call(serviceEndpoints.get, { params: { id } })).passengers).toMatchObject([
    { name: "***" },
  ]);

  await openUrl(page, "/settings/users");
  for (const buttonName of [/Nuria Campos.*@/, "Deactivate user", "Erase their data", "Erase permanently"])
    await pressButton(page, buttonName);
  await expect(page).toHaveURL("/settings/users");
  await expect(page.getByText(driver.user.email)).toBeHidden();
});
