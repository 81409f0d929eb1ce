import type { Browser, BrowserContext, LaunchOptions, Page } from "@playwright/test";
import { authEndpoints, type SessionUser } from "@traslia/shared/contract/auth";
import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import which from "which";
import { DEMO_PASSWORD } from "../demo/demo-logins";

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

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ["chromium", "chromium-browser", "google-chrome"].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-gpu",
      `--disable-features=${DISABLED_FEATURES.join()}`,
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
  /** Lets the service worker install, which downloads the whole app. */
  hasServiceWorker?: boolean;
};

/** The first page stores the session and deletes the marker cookie. `storageState` would open a second page for this. */
async function signIn(context: BrowserContext, serverUrl: string, user: SessionUser): Promise<void> {
  const data = { companyCode: user.company.code, email: user.email, password: DEMO_PASSWORD, useCookie: true };
  await context.request.post(API_BASE_PATH + authEndpoints.login.path, { data, failOnStatusCode: true });
  await context.addCookies([{ name: "isFirstPage", value: "1", url: serverUrl }]);
  await context.addInitScript(
    (session) => {
      if (origin === "null" || !document.cookie.includes("isFirstPage=")) return;
      localStorage.setItem("traslia:session", session);
      document.cookie = "isFirstPage=; path=/; max-age=0";
    },
    JSON.stringify({ version: 1, state: { user } }),
  );
}

/** A blank page in a browser context of its own. */
export async function createAppPage(
  browser: Browser,
  serverUrl: string,
  { user, width = DESKTOP_WIDTH, locale = "en-GB", now, hasServiceWorker }: PageOptions,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    locale,
    // Differs from every company's time zone, so that use of the device's zone shows.
    timezoneId: "America/Los_Angeles",
    viewport: { width, height: width < 768 ? 844 : 900 },
    serviceWorkers: hasServiceWorker ? "allow" : "block",
    hasTouch: width < 1024,
  });
  if (now) await context.clock.setSystemTime(now);
  if (user) await signIn(context, serverUrl, user);
  return context.newPage();
}
