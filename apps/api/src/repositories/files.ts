import type { FileContent } from "@traslia/shared/contract/core/binary";
import { FILE_URL_PREFIX } from "@traslia/shared/contract/files";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { files, type FileRow } from "../db/schema/files";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

export type FileMetadata = Omit<FileRow, "bytes">;

const { bytes, ...metadataColumns } = getTableColumns(files);

/** Selects the download path of the file whose id is in `column`, or null. */
export function selectFileUrl(column: PgColumn): SQL<string | null> {
  return sql`${FILE_URL_PREFIX}::text || ${column}`;
}

export async function findFileMetadata(context: TenantContext, id: string): Promise<FileMetadata | undefined> {
  const [file] = await context.tx
    .select(metadataColumns)
    .from(files)
    .where(whereInCompany(context, files, eq(files.id, id)));
  return file;
}

/** Checks no access rule. */
export async function getFileContent(context: TenantContext, id: string): Promise<FileContent> {
  const [file] = await context.tx
    .select({ bytes, fileName: files.fileName, contentType: files.contentType })
    .from(files)
    .where(whereInCompany(context, files, eq(files.id, id)));
  if (!file) throw createNotFoundError("files", id);
  return file;
}

/** Keeps the existing row if `file.id` is taken. */
export async function insertFile(
  { tx, companyId, actor, now }: TenantContext,
  file: Pick<FileRow, "id" | "purpose" | "fileName" | "contentType" | "bytes" | "thumbnailUrl">,
): Promise<void> {
  await tx
    .insert(files)
    .values({ ...file, companyId, byteCount: file.bytes.length, uploaderId: actor?.id, uploadedAt: now })
    .onConflictDoNothing();
}
