import { randomUUID } from "node:crypto";
import type { FileContent } from "@traslia/shared/contract/core/binary";
import type { FilePurpose, StoredFile } from "@traslia/shared/contract/files";
import { assertPermission } from "@traslia/shared/domain/permissions";
import type { UserSession } from "../../db/tenant-context";
import { insertFile } from "../../repositories/files";
import { encodeFile } from "./encode-file";
import { getReadableFile } from "./file-access";
import { FILE_RULES } from "./file-rules";

type Upload = { id?: string; purpose: FilePurpose; file: FileContent };

/** Encodes between two transactions, so that a large image holds no database connection. */
export async function uploadFile(
  session: UserSession,
  { id = randomUUID(), purpose, file }: Upload,
): Promise<StoredFile> {
  const rule = FILE_RULES[purpose];
  await session.runInTransaction(async ({ actor }) => assertPermission(actor.role, rule.uploadPermission));
  const encodedFile = await encodeFile(file, rule);
  return session.runInTransaction(async (context) => {
    await insertFile(context, { id, purpose, ...encodedFile });
    return getReadableFile(context, id);
  });
}
