import { createLogger } from "@traslia/api/config/logger";
import { migrateDatabase } from "@traslia/api/db/migrate-database";
import { createPool } from "@traslia/api/db/pool";
import { createJobQueue } from "@traslia/api/jobs/core/job-queue";
import type { TestProject } from "vitest/node";
import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseName, getDatabaseUrl } from "../database";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
    /** Exists once a test file has called `setUpDemoServer`. */
    demoTemplateDatabaseName: string;
  }
}

/** Generates the data file that the server reads, and a migrated database for each test file to copy. */
export default async function setUpTestRun(project: TestProject): Promise<() => Promise<void>> {
  await import("../../apps/api/build/build-gazetteer");

  const templateName = generateTestDatabaseName();
  const databaseUrl = getDatabaseUrl(templateName);
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger("error");
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool).finally(() => pool.end());
  await (await createJobQueue(databaseUrl, logger).start()).stop();

  const demoTemplateName = generateTestDatabaseName();
  project.provide("templateDatabaseName", templateName);
  project.provide("demoTemplateDatabaseName", demoTemplateName);
  return async () => {
    await dropDatabase(databaseUrl);
    await dropDatabase(getDatabaseUrl(demoTemplateName));
  };
}
