import { randomBytes } from "node:crypto";
import { describeFailure } from "@traslia/api/cli/run-command";
import { Client, escapeIdentifier } from "pg";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/traslia";

/** The URL of the database `name` on the development server. */
export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(DEVELOPMENT_DATABASE_URL), { pathname: `/${name}` }).href;
}

export function generateTestDatabaseName(): string {
  return `traslia_test_${randomBytes(6).toString("hex")}`;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runWithMaintenanceClient<Result>(work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: getDatabaseUrl("postgres"), connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeFailure(error)}). ` +
        "Start the server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/traslia.",
    );
  }
  return work(client).finally(() => client.end());
}

/** Runs `work` while no other process that uses the PostgreSQL server holds `lockName`. */
export function runWithAdvisoryLock(lockName: string, work: () => Promise<void>): Promise<void> {
  return runWithMaintenanceClient((client) =>
    client.query("SELECT pg_advisory_lock(hashtext($1))", [lockName]).then(work),
  );
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = "template0"): Promise<{ isNew: boolean }> {
  const name = getDatabaseName(databaseUrl);
  return runWithMaintenanceClient(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    const isNew = rowCount === 0;
    if (isNew)
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
      );
    return { isNew };
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithMaintenanceClient((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
