import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestVehicle } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { expect, it } from "vitest";
import { migrateDatabase } from "./migrate-database";
import { companies } from "./schema/companies";
import { vehicles } from "./schema/vehicles";
import { runInTenantTransaction } from "./tenant-transaction";

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function listUnprotectedTables() {
  const { rows } = await pool.query(`
    select tablename from pg_tables t
    where schemaname = 'public' and not (rowsecurity and exists (
      select from pg_policies p where p.tablename = t.tablename and p.qual like '%id = %app.company_id%'))`);
  return rows.map((row) => row.tablename);
}

it("protects every table in the public schema with a tenant policy", async () => {
  expect(await listUnprotectedTables()).toEqual([]);

  await pool.query("create table unprotected (company_id uuid)");
  expect(await listUnprotectedTables()).toEqual(["unprotected"]);
  await pool.query("drop table unprotected");
});

it("includes company_id in every foreign key", async () => {
  const { rows } = await pool.query(
    "select pg_get_constraintdef(oid) as definition from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace",
  );
  expect(rows.length).toBeGreaterThan(10);
  expect(rows.filter(({ definition }) => !definition.startsWith("FOREIGN KEY (company_id"))).toEqual([]);
});

it("confines a query without a company filter to the transaction's company", async () => {
  const [company, otherCompany] = [await createTestCompany(server), await createTestCompany(server)];
  const vehicle = await addTestVehicle(company);
  await addTestVehicle(otherCompany);
  const runQuery = (buildQuery) =>
    runInTenantTransaction(server.dependencies, { companyId: company.id }, ({ tx }) => buildQuery(tx));

  expect(await runQuery((tx) => tx.select().from(vehicles))).toMatchObject([{ id: vehicle.id }]);
  expect(await runQuery((tx) => tx.select().from(companies))).toMatchObject([{ id: company.id }]);
  await expect(
    runQuery((tx) =>
      tx.insert(vehicles).values({ companyId: otherCompany.id, plate: "1111BBB", model: "Vito", seats: 8 }),
    ),
  ).rejects.toMatchObject({ cause: { code: "42501" } });
});

it("migrates again, concurrently, without changing stored rows", async () => {
  const vehicle = await addTestVehicle(await createTestCompany(server));
  await Promise.all([migrateDatabase(pool), migrateDatabase(pool)]);
  expect((await pool.query("select plate from vehicles where id = $1", [vehicle.id])).rows).toEqual([
    { plate: vehicle.plate },
  ]);
});
