import type { FilePurpose } from "@traslia/shared/contract/files";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { hasPermission } from "@traslia/shared/domain/permissions";
import type { TenantContext } from "../../db/tenant-context";
import { findFileMetadata, type FileMetadata } from "../../repositories/files";
import { FILE_RULES } from "./file-rules";

async function canReadFile({ actor, ...context }: TenantContext, file: FileMetadata): Promise<boolean> {
  const { readPermission, isOnOwnRecord } = FILE_RULES[file.purpose];
  if (!actor || file.uploaderId === actor.id || hasPermission(actor.role, readPermission)) return true;
  return isOnOwnRecord?.({ ...context, actor }, file.id) ?? false;
}

/** Throws `NOT_FOUND` for a file that the caller may not read. */
export async function getReadableFile(context: TenantContext, id: string): Promise<FileMetadata> {
  const file = await findFileMetadata(context, id);
  if (!file || !(await canReadFile(context, file))) throw createNotFoundError("files", id);
  return file;
}

/** Call before storing `fileId` on a record, so that attaching a file cannot widen access to it. */
export async function assertAttachableFile(
  context: TenantContext,
  fileId: string | null | undefined,
  purpose: FilePurpose,
): Promise<void> {
  if (fileId && (await getReadableFile(context, fileId)).purpose !== purpose) {
    throw createNotFoundError(`files with purpose ${purpose}`, fileId);
  }
}
