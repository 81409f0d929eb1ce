import { and, eq, lte, not, sql } from "drizzle-orm";
import type { Pool } from "pg";
import { getDatabase } from "../db/pool";
import { companies, type CompanyRow } from "../db/schema/companies";
import { reminders } from "../db/schema/reminders";
import { services } from "../db/schema/services";
import { users } from "../db/schema/users";
import { verifactuRecords } from "../db/schema/verifactu";
import { joinByReference } from "./core/tenant-filter";
import { isExpiryEmailDue } from "./expiry-emails";
import { isPendingRecord } from "./verifactu-records";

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

export async function listCompanyIdsWithDueReminders(pool: Pool, now: string): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: reminders.companyId })
    .from(reminders)
    .where(and(not(reminders.sent), lte(reminders.dueAt, now)));
  return rows.map((row) => row.id);
}

export async function listCompanyIdsWithDueEmails(pool: Pool, now: string): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: companies.id })
    .from(reminders)
    .innerJoin(companies, eq(companies.id, reminders.companyId))
    .innerJoin(users, joinByReference(reminders, reminders.userId, users))
    .where(isExpiryEmailDue(now));
  return rows.map((row) => row.id);
}

export async function listCompanyIdsWithPendingRecords(pool: Pool): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: verifactuRecords.companyId })
    .from(verifactuRecords)
    .where(isPendingRecord);
  return rows.map(({ id }) => id);
}

export async function listCompanyIdsWithDueVtcCalls(pool: Pool, now: string): Promise<string[]> {
  const rows = await getDatabase(pool)
    .selectDistinct({ id: services.companyId })
    .from(services)
    .where(lte(services.vtcDueAt, now));
  return rows.map(({ id }) => id);
}
