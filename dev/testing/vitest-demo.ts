import { inject } from "vitest";
import { createDatabaseIfMissing, getDatabaseUrl, runWithAdvisoryLock } from "../database";
import { loadDemoCompany } from "../demo/load-demo-company";
import { startLocalServer, type LocalServer } from "../server/start-local-server";
import { runDueJobs, stopSchedules } from "./run-jobs";
import { setUpTestServer } from "./vitest-server";

/** Early in a month, so that the demo company has services in the previous one. */
export const DEMO_INSTANT = "2027-08-02T08:00:00Z";

function loadDemoDays(server: LocalServer): Promise<string> {
  server.clock.setTime(DEMO_INSTANT);
  return loadDemoCompany(server.dependencies, { dayRange: 2 });
}

async function createDemoTemplateIfMissing(databaseUrl: string): Promise<void> {
  const { isNew } = await createDatabaseIfMissing(databaseUrl, inject("templateDatabaseName"));
  if (!isNew) return;
  const server = await startLocalServer({ DATABASE_URL: databaseUrl, PORT: "0" });
  try {
    await stopSchedules(server);
    await loadDemoDays(server);
    await runDueJobs(server);
  } finally {
    await server.stop();
  }
}

/** `setUpTestServer` with its clock at `DEMO_INSTANT`, on a copy of a demo database that a test run creates once. */
export async function setUpDemoServer(): Promise<{ server: LocalServer; demoCompanyId: string }> {
  const templateName = inject("demoTemplateDatabaseName");
  await runWithAdvisoryLock(templateName, () => createDemoTemplateIfMissing(getDatabaseUrl(templateName)));
  const server = await setUpTestServer({}, templateName);
  // A repeated load installs a certificate that the stand-ins of this process trust.
  return { server, demoCompanyId: await loadDemoDays(server) };
}
