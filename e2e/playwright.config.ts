import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "@traslia/dev/testing/browser";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  // The third keeps two cores busy while a test waits for a timeout or a reconnection.
  workers: 3,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
});
