import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  // The outbox's fault test loads the app's modules.
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    include: ["{packages,apps/api,dev,scripts}/**/*.test.ts"],
    globalSetup: fileURLToPath(new URL("dev/testing/global-setup.ts", import.meta.url)),
    // Test files share no state, so a worker loads the modules once.
    isolate: false,
    // One worker waits for PostgreSQL too often to keep a core busy. Each further worker loads the modules again.
    maxWorkers: 2,
    testTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    hookTimeout: 60_000,
    env: {
      // Differs from every company's time zone, so that use of the process's zone fails a test.
      TZ: "America/Los_Angeles",
      // No test database has to survive a crash of PostgreSQL.
      PGOPTIONS: "-c synchronous_commit=off",
    },
  },
});
