import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import { migrateDatabase } from "./db/migrate-database";
import type { Dependencies } from "./dependencies";
import { drainHttpServer } from "./drain-http-server";
import { JOB_BINDINGS } from "./jobs";
import { startJobs } from "./jobs/core/start-jobs";
import { startHub } from "./realtime/start-hub";

export type RunningServer = {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop: () => Promise<void>;
};

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, pool } = dependencies;
  await migrateDatabase(pool);
  await startJobs(dependencies, JOB_BINDINGS);

  const httpServer = createServer(createApp(dependencies));
  await once(httpServer.listen(config.port, config.host), "listening");
  const stopHub = await startHub(dependencies, httpServer);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainHttpServer(httpServer), stopHub()]);
      await dependencies.hubPublisher.flush();
      await dependencies.jobQueue.stop();
      await pool.end();
    },
  };
}
