import { PHONE_WIDTH } from "@traslia/dev/testing/browser";
import { addTestDriver, addTestService, getTestService } from "@traslia/dev/testing/test-records";
import { setUpVtc } from "@traslia/dev/testing/test-vtc";
import { fillFields, getButton, pressButton, saveForm, selectOption } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openUrl } from "./support/open-url";

test.afterEach(({ server }) => server.vtcRegister.setMode("accept"));

test("acceptance check 11: an unreachable register blocks the start and offers a retry", async ({
  openApp,
  company,
  server,
}) => {
  await setUpVtc(company, { isVtcAutomatic: false });
  const driver = await addTestDriver(company);
  const params = await addTestService(company, { ...driver.assignment, kind: "vtc" });
  await server.vtcRegister.setMode("unreachable");
  const page = await openApp("/", { ...driver, width: PHONE_WIDTH });

  await pressButton(page, "Confirm");
  await pressButton(page, "Communicate to VTC register");
  await expect(page.getByText(/You cannot start this service.*The VTC register is not responding/)).toBeVisible();
  await expect(getButton(page, "Start service")).toBeDisabled();
  expect(await getTestService(company, params)).toMatchObject({ vtcStatus: "failed" });

  await page.context().setOffline(true);
  await expect(page.getByText("You need a connection to communicate it.")).toBeVisible();
  await expect(getButton(page, "Start service")).toBeDisabled();
  await page.context().setOffline(false);

  await server.vtcRegister.setMode("accept");
  await pressButton(page, "Retry");
  await expect(page.getByText("Communicated to the VTC register", { exact: true })).toBeVisible();
  await expect(getButton(page, "Start service")).toBeEnabled();

  await page.context().setOffline(true);
  await pressButton(page, "Start service");
  await fillFields(page, { "Start km": "84210" });
  await pressButton(page, "Start service");
  await expect(getButton(page, "Close service")).toBeVisible();
  await pressButton(page.getByRole("navigation"), /Route sheet/);
  await expect(page.getByText((await getTestService(company, params)).vtcRef)).toBeVisible();
  await expect(page.getByText("Stored on this phone")).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => getTestService(company, params)).toMatchObject({ state: "started", vtcStatus: "sent" });
});

test("the office completes a service, communicates the day, resends a lost one and reopens it", async ({
  openApp,
  company,
  server,
}) => {
  await setUpVtc(company, { isVtcAutomatic: false });
  const { assignment } = await addTestDriver(company);
  await addTestService(company, { ...assignment, kind: "vtc" });
  const page = await openApp("/services/new/edit", company.admin);

  await page.getByRole("radio", { name: "VTC" }).click();
  await fillFields(page, {
    Time: "16:00",
    Pickup: "Hotel Sol, Nerja",
    "Drop-off": "Finca El Olivo",
    "Passenger name": "Becker",
  });
  await selectOption(page, "Driver", "Nuria Campos");
  await saveForm(page);
  await expect(page.getByText("The drop-off's municipality is missing.")).toBeVisible();
  await pressButton(page, "Complete details");
  await pressButton(page, /^Drop-off municipality: /);
  await page.getByRole("dialog").last().getByLabel("Search").fill("frigil");
  await page.getByText("Frigiliana").click();
  await saveForm(page);

  await server.vtcRegister.setMode("drop_response");
  await pressButton(page, "Communicate to VTC register");
  await expect(page.getByRole("alert").getByText("It was sent, but no reply came.")).toBeVisible();
  await server.vtcRegister.setMode("accept");

  await openUrl(page, "/vtc");
  await pressButton(page, "Communicate the day");
  await expect(page.getByText("Communicated: 1. Not communicated: 1.")).toBeVisible();
  await page.getByText("Unconfirmed").click();
  await pressButton(page, "Retry");
  await pressButton(page, "Communicate again");
  for (const text of [
    "What the register holds",
    "Frigiliana (Málaga)",
    "The register may hold a duplicate.",
    "2 of 2 communicated",
  ]) {
    await expect(page.getByText(text).last()).toBeVisible();
  }

  await pressButton(page, "Edit service");
  await fillFields(page, { "Drop-off": "Parador, Ronda" });
  await saveForm(page);
  await pressButton(page, "Communicate to VTC register");
  await expect(page.getByText("Modification", { exact: true })).toBeVisible();
  await expect(page.getByText("Frigiliana (Málaga)")).toHaveCount(0);
});

test("a company without a certificate copies the values and enters the reference", async ({ openApp, company }) => {
  await setUpVtc(company, { hasCertificate: false });
  const { assignment } = await addTestDriver(company);
  const { id } = await addTestService(company, { ...assignment, kind: "vtc" });
  const page = await openApp(`/services/${id}/vtc`, { ...company.admin, width: PHONE_WIDTH });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);

  await expect(page.getByText("The company has no certificate.")).toBeVisible();
  await pressButton(page, "Copy Holder's tax ID");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("B12345674");
  await fillFields(page, { Reference: "700000123" });
  await pressButton(page, "Save reference");
  await expect(page.getByText("On the register under reference 700000123.")).toBeVisible();
});
