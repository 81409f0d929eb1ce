import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import { lt, ne, notExists } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { documents } from "../db/schema/documents";
import { expenses } from "../db/schema/expenses";
import { files } from "../db/schema/files";
import { incidents } from "../db/schema/incidents";
import type { TenantContext } from "../db/tenant-context";
import type { TenantTable } from "../db/tenant-table";
import { joinByReference, whereInCompany } from "./core/tenant-filter";

/** Every column that refers to a file, except the company's `logoFileId`. */
const FILE_REFERENCES: [table: TenantTable, column: PgColumn][] = [
  [documents, documents.fileId],
  [expenses, expenses.receiptFileId],
  [incidents, incidents.photoFileId],
];

/** Keeps the last day's uploads, whose form or action may not have been saved yet. */
export async function deleteUnattachedFiles(context: TenantContext): Promise<void> {
  const { tx, company, now } = context;
  const referenceConditions = FILE_REFERENCES.map(([table, column]) =>
    notExists(
      tx
        .select({ id: table.id })
        .from(table)
        .where(joinByReference(table, column, files)),
    ),
  );
  const isOld = lt(files.uploadedAt, addMilliseconds(now, -DAY_MS));
  const isNotLogo = company.logoFileId ? ne(files.id, company.logoFileId) : undefined;
  await tx.delete(files).where(whereInCompany(context, files, isOld, isNotLogo, ...referenceConditions));
}
