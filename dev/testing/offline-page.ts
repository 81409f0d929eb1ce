import type { Page } from "@playwright/test";

/** Waits until the service worker holds the app, then cuts the network of the page's browser context. */
export async function disconnectPage(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  await page.context().setOffline(true);
}
