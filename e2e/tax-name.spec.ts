import { getField, pressButton, saveForm } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("price fields name IGIC as soon as the company saves it, and after a reload", async ({ openApp, company }) => {
  const page = await openApp("/settings/invoicing", company.admin);
  await page.getByRole("radio", { name: "IGIC" }).click();
  await saveForm(page);
  await pressButton(page, "New service");
  await expect(getField(page, "Price excl. IGIC")).toBeVisible();
  await page.reload();
  await expect(getField(page, "Price incl. IGIC")).toBeVisible();
});
