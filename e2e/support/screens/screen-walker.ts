import { EventEmitter, once } from "node:events";
import { expect, type Page, type Request } from "@playwright/test";
import { openUrl } from "../open-url";
import { waitUntilRendered } from "./page-checks";

const TIMEOUT_MS = 20_000;

type ScreenWalker = {
  openUrl: (url: string) => Promise<void>;
  setWidth: (width: number) => Promise<void>;
};

/** Each step resolves once the screen has rendered and no request is pending. */
export async function createScreenWalker(page: Page): Promise<ScreenWalker> {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => {
    if (request.url().startsWith("http") && request.frame() === page.mainFrame()) pendingRequests.add(request);
  });
  const networkEvents = new EventEmitter();
  const removeRequest = (request: Request): void => {
    if (pendingRequests.delete(request) && pendingRequests.size === 0) networkEvents.emit("idle");
  };
  page.on("requestfinished", removeRequest).on("requestfailed", removeRequest);

  async function waitUntilIdle(): Promise<void> {
    do {
      if (pendingRequests.size > 0) await once(networkEvents, "idle", { signal: AbortSignal.timeout(TIMEOUT_MS) });
      await page.evaluate(waitUntilRendered, TIMEOUT_MS);
    } while (pendingRequests.size > 0);
  }

  const session = await page.context().newCDPSession(page);
  let currentWidth = page.viewportSize()?.width;
  await waitUntilIdle();
  return {
    async openUrl(url) {
      await openUrl(page, url);
      await waitUntilIdle();
    },
    async setWidth(width) {
      if (width === currentWidth) return;
      // `page.setViewportSize` would also resize and repaint the browser's window.
      await session.send("Emulation.setDeviceMetricsOverride", {
        width,
        height: 900,
        deviceScaleFactor: 1,
        mobile: false,
      });
      await waitUntilIdle();
      currentWidth = await page.evaluate(() => innerWidth);
      expect(currentWidth).toBe(width);
    },
  };
}
