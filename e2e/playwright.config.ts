import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "@traslia/dev/testing/browser";

const CPU_SAVING_ARGUMENTS = [
  // Optimised code ends with its page, so only the hottest functions repay it. Bytecode serves the context's next page.
  "--js-flags=--no-turbofan --invocation-count-for-maglev=4000 --no-flush-bytecode --min-semi-space-size=32",
  // Fewer processes exchange fewer messages.
  "--in-process-gpu",
  "--enable-features=NetworkServiceInProcess2",
];

/** Streaming parses a script again although the process holds its bytecode. */
const DISABLED_FEATURES = ["ScriptStreaming"];

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  // Each worker starts and warms up a server and a browser of its own.
  workers: Math.min(availableParallelism(), 3),
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(CPU_SAVING_ARGUMENTS, DISABLED_FEATURES),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
