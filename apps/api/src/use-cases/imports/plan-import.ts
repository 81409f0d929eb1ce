import type { ImportCounts, ImportOptions, ImportRow } from "@traslia/shared/contract/imports";
import { groupBy } from "@traslia/shared/domain/collections";
import { mapInBatches } from "../../concurrency/map-in-batches";
import type { TenantContext } from "../../db/tenant-context";
import type { ParsedFile } from "../../spreadsheets/parse-import-file";
import { planBookings } from "./plan-bookings";
import { planRecords } from "./plan-records";
import { writeBookings } from "./write-bookings";
import { writeRecords } from "./write-records";

type ImportPlan = { rows: ImportRow[]; writeChanges: () => Promise<unknown> };

/** Compares `file` with the current records. `writeChanges` requires `isLocking`. */
export async function planImport(
  context: TenantContext,
  file: ParsedFile,
  options: ImportOptions & { isLocking?: boolean },
): Promise<ImportPlan> {
  if (file.kind === "services") {
    const { rows, writes } = await planBookings(context, file.rows, options);
    return { rows, writeChanges: () => mapInBatches(writes, (batch) => writeBookings(context, batch, options)) };
  }
  const { rows, writes } = await planRecords(context, file.kind, file.rows);
  return { rows, writeChanges: () => writeRecords(context, file.kind, writes) };
}

export function countRows(rows: readonly ImportRow[]): ImportCounts {
  const rowsByStatus = groupBy(rows, (row) => row.status);
  const countStatus = (status: ImportRow["status"]): number => rowsByStatus.get(status)?.length ?? 0;
  return {
    createdCount: countStatus("new"),
    updatedCount: countStatus("changed"),
    cancelledCount: countStatus("cancelled"),
    unchangedCount: countStatus("unchanged"),
    errorCount: countStatus("invalid"),
  };
}
