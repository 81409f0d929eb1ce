import { expect, type Page, type Request } from "@playwright/test";
import { openUrl } from "../open-url";
import { isScreenRendered } from "./page-checks";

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
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  function waitUntilIdle(): Promise<void> {
    const isIdle = async (): Promise<boolean> =>
      pendingRequests.size === 0 && (await page.evaluate(isScreenRendered)) && pendingRequests.size === 0;
    return expect.poll(isIdle, { intervals: [20], message: `${page.url()} finishes loading` }).toBe(true);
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
