import { eq, sql } from "drizzle-orm";
import type { Pool } from "pg";
import { getDatabase } from "../db/pool";
import { companies, type CompanyRow } from "../db/schema/companies";

// The only queries that run outside a tenant transaction, and therefore without row-level security.

export async function findCompanyByCode(pool: Pool, code: string): Promise<CompanyRow | undefined> {
  const [company] = await getDatabase(pool).select().from(companies).where(eq(companies.code, code));
  return company;
}

export async function hasCompany(pool: Pool, companyId: string): Promise<boolean> {
  return (await getDatabase(pool).$count(companies, eq(companies.id, companyId))) > 0;
}

export async function listAllCompanyIds(pool: Pool): Promise<string[]> {
  const rows = await getDatabase(pool).select({ id: companies.id }).from(companies);
  return rows.map((row) => row.id);
}

export async function isDatabaseReachable(pool: Pool): Promise<boolean> {
  return getDatabase(pool)
    .execute(sql`select 1`)
    .then(
      () => true,
      () => false,
    );
}
