import { clientEndpoints } from "@traslia/shared/contract/clients";
import { fillFields, getButton, getField } from "./support/actions";
import { expect, test } from "./support/fixtures";

const MAX_TAB_COUNT = 40;

async function focusControl(locator) {
  await expect(locator).toBeVisible();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press("Tab");
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

/** Tabs to the control, expects a focus ring and presses `key`. */
async function activateControl(locator, key) {
  await focusControl(locator);
  await expect(locator).toHaveCSS("outline-style", "auto");
  await locator.page().keyboard.press(key);
}

test("adds a client by keyboard alone", async ({ openApp, company }) => {
  await company.admin.call(clientEndpoints.create, { body: { name: "Viajes Levante" } });
  const page = await openApp("/dashboard", company.admin);
  await activateControl(getButton(page, "Clients"), "Enter");
  await activateControl(getButton(page, "Add client"), "Enter");
  await focusControl(getField(page, "Name"));
  await page.keyboard.type("Carmen Ortega");
  await activateControl(page.getByRole("radio").nth(1), "Space");
  await activateControl(getButton(page, /^Country: /), "Enter");
  await expect(page.getByRole("dialog").getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("Portugal");
  await activateControl(getButton(page, /^Portugal/), "Enter");
  await expect(getButton(page, "Country: Portugal")).toBeFocused();
  await activateControl(getButton(page, "Save"), "Space");

  await expect(getButton(page, "Add client")).toBeFocused();
  const { items } = await company.admin.call(clientEndpoints.list, {});
  expect(items).toContainEqual(expect.objectContaining({ name: "Carmen Ortega", kind: "person", countryCode: "PT" }));
});

test("keeps Tab inside a side panel, and toggles a checkbox with Space", async ({ openApp, company }) => {
  const page = await openApp("/settings/dispatch", company.admin);
  await activateControl(page.getByRole("checkbox"), "Space");
  await expect(page.getByRole("checkbox")).toBeChecked();

  for (const key of [...Array(12).fill("Tab"), ...Array(12).fill("Shift+Tab")]) {
    await page.keyboard.press(key);
    await expect(page.locator("[role=dialog] :focus")).toHaveCount(1);
  }
});

test("keeps typed text when a side panel becomes a page", async ({ openApp, company }) => {
  const page = await openApp("/clients/new", company.admin);
  await fillFields(page, { Name: "Carmen Ortega" });
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getField(page, "Name")).toHaveValue("Carmen Ortega");
});
