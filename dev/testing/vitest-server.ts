import { afterAll, afterEach, inject } from "vitest";
import type { Environment, LocalServer } from "../server/start-local-server";
import { fastPasswordHasher } from "./fast-password-hasher";
import { startTestServer } from "./start-test-server";

/** Await at the top level of a test file. Resets the clock after each test and stops the server after the last. */
export async function setUpTestServer(
  environment?: Environment,
  templateName = inject("templateDatabaseName"),
): Promise<LocalServer> {
  const server = await startTestServer(environment, templateName);
  server.dependencies.passwordHasher = fastPasswordHasher;
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
