import { randomBytes } from "node:crypto";
import { describeFailure } from "@traslia/api/cli/run-command";
import { Client, escapeIdentifier, type QueryResult } from "pg";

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

async function runMaintenanceQuery(query: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: getDatabaseUrl("postgres"), connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeFailure(error)}). ` +
        "Start the server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/traslia.",
    );
  }
  return client.query(query, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = "template0"): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0)
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
    );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}
