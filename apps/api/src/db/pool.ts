import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";
import { CompanyLimiter } from "../concurrency/company-limiter";

/** Two more than the tenant transactions, for sign-in, health checks and hub notifications. */
const MAX_CONNECTION_COUNT = 12;
const MAX_TRANSACTION_COUNT = 10;
const MAX_TRANSACTION_COUNT_PER_COMPANY = 7;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

const databasesByConnection = new WeakMap<Pool | PoolClient, Database>();

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Queries that are started together share one round trip.
    pipeline: true,
    // JIT compilation of a report's query takes longer than its execution.
    onConnect: (client) => client.query("SET jit = off"),
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (err: Error): void => logger.warn({ err }, "Database connection failed");
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_, client) => client.off("error", logConnectionError));
  return pool;
}

export function createTransactionLimiter(): CompanyLimiter {
  return new CompanyLimiter(MAX_TRANSACTION_COUNT, MAX_TRANSACTION_COUNT_PER_COMPANY);
}

/** One Drizzle instance per connection, so that prepared queries can be cached on it. */
export function getDatabase(connection: Pool | PoolClient): Database {
  const database = databasesByConnection.get(connection) ?? drizzle({ client: connection, casing: "snake_case" });
  databasesByConnection.set(connection, database);
  return database;
}
