import { assertCurrentVersion } from "@traslia/shared/domain/errors";
import { eq } from "drizzle-orm";
import type { Database } from "../db/pool";
import { companies, type CompanyRow } from "../db/schema/companies";
import { users } from "../db/schema/users";
import type { TenantContext } from "../db/tenant-context";

export async function insertCompanyWithAdmin(
  tx: Database,
  company: typeof companies.$inferInsert & { id: string },
  admin: Omit<typeof users.$inferInsert, "companyId" | "role">,
): Promise<void> {
  await tx.insert(companies).values(company);
  await tx.insert(users).values({ ...admin, companyId: company.id, role: "admin" });
}

export async function getCompany({ tx, companyId }: TenantContext): Promise<CompanyRow> {
  const [company] = await tx.select().from(companies).where(eq(companies.id, companyId));
  return company!;
}

export async function updateCompany(
  { tx, companyId }: TenantContext,
  { version: expectedVersion, ...changes }: Partial<CompanyRow>,
): Promise<CompanyRow> {
  const isOwnCompany = eq(companies.id, companyId);
  const [company] = await tx.select().from(companies).where(isOwnCompany).for("no key update");
  assertCurrentVersion(company!, expectedVersion);
  const [updatedCompany] = await tx
    .update(companies)
    .set({ ...changes, version: company!.version + 1 })
    .where(isOwnCompany)
    .returning();
  return updatedCompany!;
}
