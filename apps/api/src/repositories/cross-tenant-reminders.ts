import { and, eq, lte, not } from "drizzle-orm";
import type { Pool } from "pg";
import { getDatabase } from "../db/pool";
import { companies } from "../db/schema/companies";
import { reminders } from "../db/schema/reminders";
import { users } from "../db/schema/users";
import { joinByReference } from "./core/tenant-filter";
import { isExpiryEmailDue } from "./expiry-emails";

// For the schedules. These run without row-level security and return only company ids.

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
