import { once } from "node:events";
import { createInterface } from "node:readline";
import { JOB_BINDINGS } from "@traslia/api/jobs/index";
import { DEVELOPMENT_SECRETS, type LocalServer } from "../server/start-local-server";
import { startTestServer } from "./start-test-server";
import { spawnServer } from "./server-process";

/** `url` addresses the production process; `dependencies` reach the same database from this one, for seeding. */
export type ProductionServer = LocalServer & { processId: number };

/** Runs `work` against the command of `npm start`, in a process of its own, on the database and stand-ins of `server`. */
export async function runWithInstance<Result>(
  server: LocalServer,
  work: (server: ProductionServer) => Promise<Result>,
): Promise<Result> {
  const child = spawnServer({
    ...DEVELOPMENT_SECRETS,
    ...server.gatewayEnvironment,
    DATABASE_URL: server.dependencies.config.databaseUrl,
    PUBLIC_URL: "http://127.0.0.1",
    PORT: "0",
    RATE_LIMIT_PER_MINUTE: "100000000",
    SIGNUP_ENABLED: "true",
  });
  child.stderr.pipe(process.stderr);
  const exit = once(child, "exit");
  try {
    const logReader = createInterface(child.stdout);
    const [startupLine] = await Promise.race([once(logReader, "line"), exit]);
    logReader.close();
    child.stdout.resume();
    const { port } = JSON.parse(String(startupLine)) as { port?: number };
    if (!port) throw new Error(`Server did not start: ${startupLine}`);
    return await work({ ...server, url: `http://127.0.0.1:${port}`, processId: child.pid! });
  } finally {
    child.kill();
    await exit;
  }
}

/** `runWithInstance` on a new database. Only the production process runs jobs. */
export async function runWithProductionServer(work: (server: ProductionServer) => Promise<void>): Promise<void> {
  const seedingServer = await startTestServer();
  for (const { name } of JOB_BINDINGS) await seedingServer.dependencies.jobQueue.offWork(name);
  await runWithInstance(seedingServer, work).finally(seedingServer.stop);
}
