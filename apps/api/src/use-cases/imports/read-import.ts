import type { ImportOptions } from "@traslia/shared/contract/imports";
import { DomainError } from "@traslia/shared/domain/errors";
import type { ImportKind } from "@traslia/shared/domain/imports/import-fields";
import { getToday, type TenantContext, type TenantSession } from "../../db/tenant-context";
import { agencyRepository, clientRepository } from "../../repositories/customers";
import { getImportProfile } from "../../repositories/imports";
import { createLimitError } from "../../spreadsheets/file-errors";
import type { ParsedFile } from "../../spreadsheets/parse-import-file";
import { runInWorker } from "../../workers/run-in-worker";

const PARSE_TIMEOUT_MS = 60_000;

export function mergeOptions(options: ImportOptions, corrections: ImportOptions = {}): ImportOptions {
  return { ...options, ...corrections, mapping: { ...options.mapping, ...corrections.mapping } };
}

/** Throws `NOT_FOUND` for an unknown agency or client. */
export async function addRememberedOptions(context: TenantContext, options: ImportOptions): Promise<ImportOptions> {
  if (options.clientId) await clientRepository.get(context, options.clientId);
  if (!options.agencyId) return options;
  const agency = await agencyRepository.get(context, options.agencyId);
  return mergeOptions(await getImportProfile(context, agency.id), options);
}

/** Parses `bytes` on a worker thread, with no transaction open. */
export async function readImport(
  session: TenantSession,
  kind: ImportKind,
  bytes: Uint8Array,
  chosenOptions: ImportOptions,
): Promise<{ file: ParsedFile; options: ImportOptions }> {
  const { options, ...calendar } = await session.runInTransaction(async (context) => {
    const { timeZone } = context.company;
    return {
      options: await addRememberedOptions(context, chosenOptions),
      timeZone,
      today: getToday(context),
    };
  });

  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  const input = { kind, bytes, settings: { ...options, ...calendar } };
  const file = await runInWorker(session.companyId, "parseImportFile", input, signal).catch((error: unknown) => {
    throw signal.aborted ? createLimitError(PARSE_TIMEOUT_MS, "ms of parsing") : error;
  });
  if ("refusal" in file) throw new DomainError(file.refusal.code, file.refusal.message, file.refusal.details);
  return { file, options };
}
