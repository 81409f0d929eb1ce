import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import { migrateDatabase } from "./db/migrate-database";
import type { Dependencies } from "./dependencies";

export type RunningServer = {
  port: number;
  /** Finishes the requests in progress, then closes the database pool. */
  stop: () => Promise<void>;
};

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, pool } = dependencies;
  await migrateDatabase(pool);

  const httpServer = createServer(createApp(dependencies));
  await once(httpServer.listen(config.port, config.host), "listening");

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await once(httpServer.close(), "close");
      await pool.end();
    },
  };
}
