import { PgBoss } from "pg-boss";
import type { Logger } from "pino";

const MAX_CONNECTION_COUNT = 3;

/** Connects when `startJobs` runs. A commit that inserts a job wakes the workers through `NOTIFY`. */
export function createJobQueue(connectionString: string, logger: Logger): PgBoss {
  return new PgBoss({ connectionString, max: MAX_CONNECTION_COUNT, useListenNotify: true }).on("error", (err) =>
    logger.warn({ err }, "Job queue failed"),
  );
}
