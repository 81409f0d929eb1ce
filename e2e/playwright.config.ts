import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "@traslia/dev/testing/browser";

/** A test's page closes before optimised code pays for its compilation, and fewer processes exchange fewer messages. */
const CPU_SAVING_ARGUMENTS = [
  "--js-flags=--disable-optimizing-compilers",
  "--in-process-gpu",
  "--enable-features=NetworkServiceInProcess2",
];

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
  use: { launchOptions: getLaunchOptions(CPU_SAVING_ARGUMENTS), actionTimeout: 20_000, screenshot: "only-on-failure" },
});
