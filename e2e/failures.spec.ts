import { addTestService } from "@traslia/dev/testing/test-records";
import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import { getButton, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

async function readReferenceId(page, timeout) {
  return (await page.getByText(/^Reference: /).textContent({ timeout })).replace("Reference: ", "");
}

/** The agenda formats dates while it renders, so a failing `Intl.DateTimeFormat` makes that screen throw. */
async function injectAgendaError(page) {
  await expect(page.getByText("No clients yet")).toBeVisible();
  await page.evaluate(() => {
    const { DateTimeFormat } = Intl;
    window.restoreDateFormat = () => (Intl.DateTimeFormat = DateTimeFormat);
    Intl.DateTimeFormat = function (locale, options) {
      if (options?.weekday) throw new Error("Forced failure");
      return new DateTimeFormat(locale, options);
    };
  });
}

test("acceptance check 12: a screen error shows a reference under which an admin finds it", async ({
  openApp,
  company,
}) => {
  await addTestService(company);
  const page = await openApp("/clients", company.admin);
  await injectAgendaError(page);
  await pressButton(page, "Agenda");
  const referenceId = await readReferenceId(page);

  await page.evaluate(() => window.restoreDateFormat());
  await pressButton(page, "Retry");
  await expect(getButton(page, /^12:00/)).toBeVisible();

  await pressButton(page, "Settings");
  await pressButton(page, /^Error log/);
  await page.getByLabel("Search by reference").fill(referenceId.slice(0, 8).toUpperCase());
  await pressButton(page, /^Error: Forced failure/);
  await expect(page.getByText(referenceId)).toBeVisible();
});

test("logs an offline screen error after a reconnection, while other screens keep working", async ({
  openApp,
  company,
}) => {
  const page = await openApp("/clients", company.admin);
  await injectAgendaError(page);
  await page.context().setOffline(true);
  await pressButton(page, "Agenda");
  const request = { params: { id: await readReferenceId(page) } };
  await pressButton(page, "Clients");
  await expect(page.getByText("No clients yet")).toBeVisible();
  expect((await company.admin.send(errorLogEndpoints.get, request)).status).toBe(404);

  // The browser reports a connection before requests succeed.
  await page.route("**/api/v1/error-logs", (route) => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent("requestfailed", (failedRequest) => failedRequest.url().endsWith("/error-logs")),
    page.context().setOffline(false),
  ]);
  await expect
    .poll(async () => (await company.admin.send(errorLogEndpoints.get, request)).data)
    .toMatchObject({ screen: "Agenda" });
});

test("shows the error panel for a call that passes 15 seconds", async ({ openApp, company }) => {
  const page = await openApp("/clients", company.admin);
  await page.route("**/api/v1/agencies*", () => undefined);
  await pressButton(page, "Agencies");
  const id = await readReferenceId(page, 30_000);
  await expect(page.getByText("The server did not answer within 15 seconds.")).toBeVisible();
  await expect.poll(async () => (await company.admin.send(errorLogEndpoints.get, { params: { id } })).status).toBe(200);

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await pressButton(page, "Retry");
  await expect(page.getByText("No agencies yet")).toBeVisible();
});
