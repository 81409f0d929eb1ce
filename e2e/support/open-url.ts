import { expect, type Page } from "@playwright/test";
import { waitForHistoryTraversal } from "./defer-page-loads";

/** Navigates inside the app, without a page load. Resolves once the screen has replaced the previous one. */
export async function openUrl(page: Page, url: string): Promise<void> {
  await page.evaluate(waitForHistoryTraversal);
  await page.evaluate((nextUrl) => {
    history.replaceState(null, "", nextUrl);
    dispatchEvent(new PopStateEvent("popstate"));
  }, url);
  // React Navigation writes its own history state only for a URL that matches a screen.
  await expect
    .poll(() => page.evaluate(() => history.state), { intervals: [20], message: `${url} opens a screen for this role` })
    .not.toBeNull();
}
