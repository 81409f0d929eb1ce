import type { Browser, BrowserContextOptions, LaunchOptions, Page } from "@playwright/test";
import { authEndpoints, type SessionUser } from "@traslia/shared/contract/auth";
import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import which from "which";
import { DEMO_PASSWORD } from "../demo/demo-logins";
import { shiftPageDate } from "./shift-page-date";

export const PHONE_WIDTH = 390;
export const DESKTOP_WIDTH = 1440;

/**
 * The first three would each start an unused renderer process for every context. The switch replaces Playwright's
 * own, so the others repeat those of its features that affect automation or contact Google.
 */
const DISABLED_FEATURES = [
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

/** The path of the first of `names` that is on `PATH`. */
export function findExecutable(names: string[]): string | undefined {
  return names.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}

export function getLaunchOptions(extraArguments: string[] = [], extraDisabledFeatures: string[] = []): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable(["chromium", "chromium-browser", "google-chrome"]);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-gpu",
      `--disable-features=${[...DISABLED_FEATURES, ...extraDisabledFeatures].join()}`,
      ...extraArguments,
    ],
  };
}

export type PageOptions = {
  /** Signs this user in before the page loads. */
  user?: SessionUser;
  width?: number;
  locale?: string;
  /** The time that the browser's clock starts from. */
  now?: Date;
  /** Required in order to call `page.clock`, whose timers slow the app down. */
  hasFakeTimers?: boolean;
  /** Lets the service worker install, which downloads the whole app. */
  hasServiceWorker?: boolean;
};

/** The first document stores the session and deletes the marker cookie. `storageState` would open a second page. */
async function signIn(page: Page, user: SessionUser): Promise<void> {
  const data = { companyCode: user.company.code, email: user.email, password: DEMO_PASSWORD, useCookie: true };
  const response = await page.request.post(API_BASE_PATH + authEndpoints.login.path, { data, failOnStatusCode: true });
  await page.context().addCookies([{ name: "isFirstDocument", value: "1", url: new URL(response.url()).origin }]);
  await page.addInitScript(
    (session) => {
      if (origin === "null" || !document.cookie.includes("isFirstDocument=")) return;
      localStorage.setItem("traslia:session", session);
      document.cookie = "isFirstDocument=; path=/; max-age=0";
    },
    JSON.stringify({ version: 1, state: { user } }),
  );
}

export function getContextOptions(
  serverUrl: string,
  { width = DESKTOP_WIDTH, locale = "en-GB", hasServiceWorker }: PageOptions,
): BrowserContextOptions {
  return {
    baseURL: serverUrl,
    locale,
    // Differs from every company's time zone, so that use of the device's zone shows.
    timezoneId: "America/Los_Angeles",
    viewport: { width, height: width < 768 ? 844 : 900 },
    serviceWorkers: hasServiceWorker ? "allow" : "block",
    hasTouch: width < 1024,
  };
}

/** Call before the first navigation of `page`. */
export async function preparePage(page: Page, { user, now, hasFakeTimers }: PageOptions): Promise<Page> {
  if (now) await (hasFakeTimers ? page.clock.setSystemTime(now) : shiftPageDate(page, now));
  if (user) await signIn(page, user);
  return page;
}

/** A blank page in a browser context of its own. */
export async function createAppPage(browser: Browser, serverUrl: string, options: PageOptions): Promise<Page> {
  const context = await browser.newContext(getContextOptions(serverUrl, options));
  return preparePage(await context.newPage(), options);
}
