import { importEndpoints, importProfileSchema } from "@traslia/shared/contract/imports";
import { acquireCompanyLock } from "../../repositories/core/company-lock";
import { getImport, saveImportProfile, updateImport } from "../../repositories/imports";
import { defineOperation } from "../operations/define-operation";
import { countRows, planImport } from "./plan-import";
import { addRememberedOptions, mergeOptions, readImport } from "./read-import";

export const applyImportOperation = defineOperation(importEndpoints.apply, {
  async checkRequest(context, { params, body }) {
    await getImport(context, params.id);
    await addRememberedOptions(context, body);
  },
  async run(session, { params: { id }, body }) {
    const record = await session.runInTransaction((context) => getImport(context, id));
    if (record.result) return record.result;
    const { file, options } = await readImport(
      session,
      record.kind,
      record.content!,
      mergeOptions(record.options, body),
    );
    session.reportProgress(0.3);

    return session.runInTransaction(async (context) => {
      // Two copies of a list that are applied at once must not both create its bookings.
      await acquireCompanyLock(context, "imports");
      const { result: concurrentResult } = await getImport(context, id);
      if (concurrentResult) return concurrentResult;

      const { rows, writeChanges } = await planImport(context, file, { ...options, isLocking: true });
      session.reportProgress(0.5);
      await writeChanges();
      if (file.kind === "services" && options.agencyId)
        await saveImportProfile(context, options.agencyId, importProfileSchema.parse(options));

      const result = countRows(rows);
      await updateImport(context, id, { content: null, options: {}, result });
      return result;
    });
  },
});
