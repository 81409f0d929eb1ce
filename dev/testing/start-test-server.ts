import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseName, getDatabaseUrl } from "../database";
import { startLocalServer, type Environment, type LocalServer } from "../server/start-local-server";
import { stopSchedules } from "./run-jobs";

/** The real API on a free port and a new database, which `stop` drops. Its schedules tick only in `runScheduledJobs`. */
export async function startTestServer(environment: Environment = {}, templateName?: string): Promise<LocalServer> {
  const databaseUrl = getDatabaseUrl(generateTestDatabaseName());
  await createDatabaseIfMissing(databaseUrl, templateName);
  const server = await startLocalServer({
    DATABASE_URL: databaseUrl,
    PORT: "0",
    RATE_LIMIT_PER_MINUTE: "1000000",
    ...environment,
  });
  await stopSchedules(server);
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
