import { clientEndpoints } from "@traslia/shared/contract/clients";
import { getButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("moves the focus from the menu to its page, and through recycled rows in order", async ({ openApp, company }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Hotel ${index + 10}`);
  for (const name of names) await company.admin.call(clientEndpoints.create, { body: { name } });
  const page = await openApp("/dashboard", company.admin);
  await getButton(page, "Clients").press("Enter");
  await expect(getButton(page, "Import")).toBeFocused();

  await page.getByRole("searchbox").fill("Hotel 14");
  await expect(getButton(page, "Hotel 10")).toBeHidden();
  await page.getByRole("searchbox").clear();
  for (const name of names) {
    await expect(getButton(page, name)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(getButton(page, name)).toBeFocused();
  }
  await page.keyboard.press("Shift+Tab");
  await expect(getButton(page, names.at(-2))).toBeFocused();
});
