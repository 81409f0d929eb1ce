import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseName, getDatabaseUrl } from "@traslia/dev/database";
import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "@traslia/dev/demo/demo-logins";
import { startLocalServer } from "@traslia/dev/server/start-local-server";
import { listTenantTableNames } from "@traslia/dev/testing/dump-company";
import { signInTestUser } from "@traslia/dev/testing/test-company";
import { DEMO_INSTANT, setUpDemoServer } from "@traslia/dev/testing/vitest-demo";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";
import { expect, it, onTestFinished } from "vitest";
import { migrateDatabase } from "./migrate-database";
import journal from "./migrations/meta/_journal.json";
import { getDatabase } from "./pool";

/** The number of migrations in each release. */
const MIGRATION_COUNT_BY_RELEASE = { "0.1.0": 1 };

const { server: sourceServer } = await setUpDemoServer();

async function applyFirstMigrations(pool, migrationCount) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), "traslia-migrations-"));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(path.join(import.meta.dirname, "migrations"), migrationsFolder, { recursive: true });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(path.join(migrationsFolder, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));
  await migrate(getDatabase(pool), { migrationsFolder });
}

async function readRows(pool, tableName) {
  const { rows } = await pool.query(`select to_json(source) as row from ${tableName} as source order by id`);
  return rows.map(({ row }) => row);
}

/** Copies the columns that the schema of `pool` has, and returns the copied rows by table. */
async function copyDemoCompany(pool) {
  const rowsByTable = {};
  for (const name of ["companies", ...(await listTenantTableNames(pool))]) {
    const rowsJson = JSON.stringify(await readRows(sourceServer.dependencies.pool, name));
    const { rows: columns } = await pool.query(
      "select quote_ident(column_name) as name from information_schema.columns where table_name = $1 and is_generated = 'NEVER'",
      [name],
    );
    const columnList = columns.map((column) => column.name).join();
    await pool.query(
      `insert into ${name} (${columnList}) overriding system value
      select ${columnList} from json_populate_recordset(null::${name}, $1)`,
      [rowsJson],
    );
    rowsByTable[name] = await readRows(pool, name);
  }
  return rowsByTable;
}

async function readFinancialState(server) {
  server.clock.setTime(DEMO_INSTANT);
  const admin = await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS.admin);
  const today = DEMO_INSTANT.slice(0, 10);
  const query = { partyType: "driver", from: addDays(today, -30), to: addDays(today, 2) };
  return {
    verification: await admin.call(invoiceEndpoints.verify),
    pendingSettlements: await admin.call(settlementEndpoints.listPending, { query }),
  };
}

it.each(Object.entries(MIGRATION_COUNT_BY_RELEASE))("upgrades a database of %s without loss", async (_, count) => {
  const databaseUrl = getDatabaseUrl(generateTestDatabaseName());
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  // The replica role skips foreign key checks, so the tables can be filled in any order.
  const pool = new Pool({ connectionString: databaseUrl, options: "-c session_replication_role=replica" });
  onTestFinished(() => pool.end());
  await applyFirstMigrations(pool, count);
  const rowsByTable = await copyDemoCompany(pool);

  await migrateDatabase(pool);
  for (const [name, rows] of Object.entries(rowsByTable)) expect(await readRows(pool, name), name).toMatchObject(rows);

  const upgradedServer = await startLocalServer({ DATABASE_URL: databaseUrl, PORT: "0" });
  onTestFinished(() => upgradedServer.stop());

  const state = await readFinancialState(upgradedServer);
  expect(state).toEqual(await readFinancialState(sourceServer));
  expect(state.verification.invoiceCount).toBeGreaterThan(0);
  expect(state.pendingSettlements.items).not.toEqual([]);
});
