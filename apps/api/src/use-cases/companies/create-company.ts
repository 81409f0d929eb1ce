import { randomUUID } from "node:crypto";
import type { NewCompany } from "@traslia/shared/contract/company";
import { runWithTenantRole } from "../../db/tenant-transaction";
import type { Dependencies } from "../../dependencies";
import { insertCompanyWithAdmin } from "../../repositories/companies";

/** Creates a company with its first admin and returns the company's id. */
export async function createCompany(
  { pool, clock, passwordHasher }: Pick<Dependencies, "pool" | "clock" | "passwordHasher">,
  { adminEmail, adminName = adminEmail.replace(/@.*/, ""), adminPassword, ...company }: NewCompany,
): Promise<string> {
  const id = randomUUID();
  const passwordHash = await passwordHasher.hashPassword(adminPassword);
  const admin = { name: adminName, email: adminEmail, passwordHash, activatedAt: clock.now().toISOString() };
  await runWithTenantRole(pool, { companyId: id }, (tx) => insertCompanyWithAdmin(tx, { ...company, id }, admin));
  return id;
}
