import type { ImportProfile } from "@traslia/shared/contract/imports";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { eq } from "drizzle-orm";
import { upsertRows } from "../db/bulk-write";
import { importProfiles, imports, type ImportRecord } from "../db/schema/imports";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

export async function insertImport(
  { tx, companyId }: TenantContext,
  values: Omit<ImportRecord, "companyId" | "result">,
): Promise<void> {
  await tx.insert(imports).values({ ...values, companyId });
}

export async function getImport(context: TenantContext, id: string): Promise<ImportRecord> {
  const [record] = await context.tx
    .select()
    .from(imports)
    .where(whereInCompany(context, imports, eq(imports.id, id)));
  if (!record) throw createNotFoundError("imports", id);
  return record;
}

export async function updateImport(context: TenantContext, id: string, changes: Partial<ImportRecord>): Promise<void> {
  await context.tx
    .update(imports)
    .set(changes)
    .where(whereInCompany(context, imports, eq(imports.id, id)));
}

export async function deleteImport(context: TenantContext, id: string): Promise<void> {
  await context.tx.delete(imports).where(whereInCompany(context, imports, eq(imports.id, id)));
}

export async function getImportProfile(context: TenantContext, agencyId: string): Promise<ImportProfile> {
  const [profile] = await context.tx
    .select()
    .from(importProfiles)
    .where(whereInCompany(context, importProfiles, eq(importProfiles.id, agencyId)));
  return profile?.options ?? {};
}

export function saveImportProfile(
  { tx, companyId }: TenantContext,
  agencyId: string,
  options: ImportProfile,
): Promise<void> {
  return upsertRows(tx, importProfiles, [{ companyId, id: agencyId, options }]);
}
