import { randomUUID } from "node:crypto";
import type { ImportOptions, ImportPreview, NewImport } from "@traslia/shared/contract/imports";
import { DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { ImportRecord } from "../../db/schema/imports";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { defineJob } from "../../jobs/core/define-job";
import { getImport, insertImport, updateImport } from "../../repositories/imports";
import { countRows, planImport } from "./plan-import";
import { mergeOptions, readImport } from "./read-import";

/** An uploaded list holds passengers' data, so one that is never applied is not kept. */
const IMPORT_LIFETIME_MS = 120 * MINUTE_MS;

export const importExpiryJob = defineJob<{ importId: string }>("delete-import");

async function buildPreview(
  session: TenantSession,
  { id, kind, fileName, content, options: chosenOptions }: Omit<ImportRecord, "companyId" | "result">,
  saveImport?: (context: TenantContext) => Promise<void>,
): Promise<ImportPreview> {
  if (!content) throw new DomainError("IMPORT_APPLIED", `Import ${id} has been applied and its file deleted`);
  const { file, options } = await readImport(session, kind, content, chosenOptions);
  const { rows } = await session.runInTransaction(async (context) => {
    await saveImport?.(context);
    return planImport(context, file, options);
  });
  return {
    id,
    kind,
    fileName,
    options,
    hasAmbiguousDates: file.hasAmbiguousDates,
    ...file.layout,
    ...countRows(rows),
    rows,
  };
}

export function createImport(session: TenantSession, { file, kind, agencyId }: NewImport): Promise<ImportPreview> {
  const record = {
    id: randomUUID(),
    kind,
    fileName: file.fileName,
    content: Buffer.from(file.bytes),
    options: { agencyId },
  };
  return buildPreview(session, record, async (context) => {
    await insertImport(context, record);
    const runAt = addMilliseconds(context.now, IMPORT_LIFETIME_MS);
    await importExpiryJob.enqueueJobs(context, [{ data: { importId: record.id }, runAt }]);
  });
}

/** Stores `corrections`, if any. */
export async function previewImport(
  session: TenantSession,
  id: string,
  corrections?: ImportOptions,
): Promise<ImportPreview> {
  const record = await session.runInTransaction((context) => getImport(context, id));
  const options = mergeOptions(record.options, corrections);
  return buildPreview(
    session,
    { ...record, options },
    corrections && ((context) => updateImport(context, id, { options })),
  );
}
