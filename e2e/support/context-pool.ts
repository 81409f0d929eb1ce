import type { Browser, BrowserContext, Page } from "@playwright/test";
import { getContextOptions, preparePage, type PageOptions } from "@traslia/dev/testing/browser";

export type ContextPool = {
  /** A blank page in a context that has no stored data and no other user. */
  openPage: (options: PageOptions) => Promise<Page>;
  releaseContext: (context: BrowserContext) => Promise<void>;
};

/** `opener` keeps the context's renderer process alive, and its popups run in that process. */
type PoolEntry = { opener: Page; optionsKey: string; isIdle: boolean };

/** Routes, init scripts, history and session storage of a page end with that page. */
async function resetContext(opener: Page): Promise<void> {
  const context = opener.context();
  const session = await context.newCDPSession(opener);
  await session.send("Storage.clearDataForOrigin", { origin: new URL(opener.url()).origin, storageTypes: "all" });
  await session.detach();
  await context.clearPermissions();
  await context.setGeolocation(null);
  await context.setOffline(false);
}

async function openPopup(opener: Page): Promise<Page> {
  const [popup] = await Promise.all([
    opener.waitForEvent("popup"),
    opener.evaluate(() => (open("", "", "popup")!.opener = null)),
  ]);
  return popup;
}

/** Chromium's offline emulation keeps a core busy for as long as a WebSocket message is unsent. */
function dropOfflineSocketMessages(): void {
  window.WebSocket = class extends WebSocket {
    override send(...parameters: Parameters<WebSocket["send"]>): void {
      if (navigator.onLine) super.send(...parameters);
    }
  };
}

/** Reuses browser contexts, because each new one downloads and compiles the whole app. */
export function createContextPool(browser: Browser, serviceWorkerBrowser: Browser, serverUrl: string): ContextPool {
  const entries: PoolEntry[] = [];

  async function openBlankPage(options: PageOptions): Promise<Page> {
    const contextOptions = getContextOptions(serverUrl, options);
    // Playwright cannot remove its fake timers from a context.
    const optionsKey = JSON.stringify([contextOptions, options.hasFakeTimers]);
    const idleEntry = entries.find((entry) => entry.isIdle && entry.optionsKey === optionsKey);
    if (idleEntry) {
      idleEntry.isIdle = false;
      await resetContext(idleEntry.opener);
      return openPopup(idleEntry.opener);
    }

    // The server would compress the whole app for each empty cache.
    const context = await (options.hasServiceWorker ? serviceWorkerBrowser : browser).newContext({
      ...contextOptions,
      extraHTTPHeaders: { "Accept-Encoding": "identity" },
    });
    await context.addInitScript(dropOfflineSocketMessages);
    const page = await context.newPage();
    // A service worker outlives its pages, so its context is not reused.
    if (options.hasServiceWorker) return page;
    await page.goto("/favicon.ico");
    entries.push({ opener: page, optionsKey, isIdle: false });
    return openPopup(page);
  }

  return {
    openPage: async (options) => preparePage(await openBlankPage(options), options),
    async releaseContext(context) {
      const entry = entries.find(({ opener }) => opener.context() === context);
      if (!entry) return context.close();
      for (const page of context.pages()) if (page !== entry.opener) await page.close();
      entry.isIdle = true;
    },
  };
}
