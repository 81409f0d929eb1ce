import { test as base, expect, type Page } from "@playwright/test";
import type { LocalServer } from "@traslia/dev/server/start-local-server";
import { createAppPage, type PageOptions } from "@traslia/dev/testing/browser";
import { startTestServer } from "@traslia/dev/testing/start-test-server";
import { createTestCompany, type TestCompany } from "@traslia/dev/testing/test-company";
import { deferPageLoads } from "./defer-page-loads";

/** Each test starts on Saturday 7 August 2027 at 10:00 in Madrid. */
const START_INSTANT = "2027-08-07T08:00:00Z";

type TestFixtures = {
  company: TestCompany;
  /** Opens `path` in a new browser context. The test fails on an uncaught error or a request that leaves loopback. */
  openApp: (path: string, options?: PageOptions) => Promise<Page>;
};

export const test = base.extend<TestFixtures, { server: LocalServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  company: [
    async ({ server }, provide) => {
      server.clock.setTime(START_INSTANT);
      await provide(await createTestCompany(server));
    },
    { auto: true },
  ],
  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const problems: string[] = [];
    await provide(async (path, options) => {
      const page = await createAppPage(browser, server.url, { now: server.clock.now(), ...options });
      pages.push(page);
      // Each context has an empty cache, for which the server would compress the whole app again.
      await page.setExtraHTTPHeaders({ "Accept-Encoding": "identity" });
      page.on("pageerror", (error) => problems.push(`Uncaught ${error.stack}`));
      page.context().on("request", (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1[:/]|localhost[:/])/.test(request.url()))
          problems.push(`Request to ${request.url()}`);
      });
      await deferPageLoads(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
