import { test as base, expect, type Browser, type Page, type Request } from "@playwright/test";
import { renderPdf } from "@traslia/api/pdf/render-pdf";
import type { LocalServer } from "@traslia/dev/server/start-local-server";
import { findExecutable, type PageOptions } from "@traslia/dev/testing/browser";
import { fastPasswordHasher } from "@traslia/dev/testing/fast-password-hasher";
import { startTestServer } from "@traslia/dev/testing/start-test-server";
import { createTestCompany, type TestCompany } from "@traslia/dev/testing/test-company";
import { createContextPool, type ContextPool } from "./context-pool";
import { deferPageLoads } from "./defer-page-loads";

/** Each test starts on Saturday 7 August 2027 at 10:00 in Madrid. */
const START_INSTANT = "2027-08-07T08:00:00Z";

type TestFixtures = {
  company: TestCompany;
  /** Opens `path` in an empty browser context. The test fails on an uncaught error or a request that leaves loopback. */
  openApp: (path: string, options?: PageOptions) => Promise<Page>;
};

type WorkerFixtures = {
  server: LocalServer;
  /** Chromium's headless shell if installed, else `browser`. The shell uses less CPU, but shows no notifications. */
  poolBrowser: Browser;
  contextPool: ContextPool;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      server.dependencies.passwordHasher = fastPasswordHasher;
      // Compiles the PDF thread's TypeScript now, so that it does not count against a request's timeout.
      await renderPdf({ company: { id: "", name: "", taxId: "" }, title: "", content: [] });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  poolBrowser: [
    async ({ browser, launchOptions, headless }, provide) => {
      const executablePath = findExecutable(["chromium-headless-shell", "chrome-headless-shell"]);
      if (!executablePath || !headless || process.env.CHROMIUM_PATH) return provide(browser);
      const headlessShell = await browser.browserType().launch({ ...launchOptions, executablePath });
      await provide(headlessShell);
      await headlessShell.close();
    },
    { scope: "worker" },
  ],
  contextPool: [
    ({ poolBrowser, browser, server }, provide) => provide(createContextPool(poolBrowser, browser, server.url)),
    { scope: "worker" },
  ],
  company: [
    async ({ server }, provide) => {
      server.clock.setTime(START_INSTANT);
      await provide(await createTestCompany(server));
    },
    { auto: true },
  ],
  async openApp({ contextPool, server }, provide) {
    const pages: Page[] = [];
    const problems: string[] = [];
    const checkRequest = (request: Request): void => {
      if (/^https?:\/\/(?!127\.0\.0\.1[:/]|localhost[:/])/.test(request.url()))
        problems.push(`Request to ${request.url()}`);
    };
    await provide(async (path, options) => {
      const page = await contextPool.openPage({ now: server.clock.now(), ...options });
      pages.push(page);
      page.on("pageerror", (error) => problems.push(`Uncaught ${error.stack}`));
      page.context().on("request", checkRequest);
      await deferPageLoads(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => contextPool.releaseContext(page.context().off("request", checkRequest))));
    expect(problems).toEqual([]);
  },
});

export { expect };
