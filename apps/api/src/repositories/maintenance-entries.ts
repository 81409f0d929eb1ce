import { and, eq, exists, getTableColumns, not, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { maintenanceEntries as entries } from "../db/schema/maintenance";
import { subqueryBuilder } from "../db/subquery-builder";
import { isOneOf } from "../db/tenant-table";
import { createRecordRepository } from "./core/record-repository";

const later = alias(entries, "later_entries");

/** Whether a later entry records the same work. For `repair` and `other`, the description identifies the work. */
export const isEntrySuperseded = exists(
  subqueryBuilder
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.companyId, entries.companyId),
        eq(later.vehicleId, entries.vehicleId),
        eq(later.kind, entries.kind),
        sql`(${later.date}, ${later.odometerKm}) > (${entries.date}, ${entries.odometerKm})`,
        or(
          not(isOneOf(entries.kind, ["repair", "other"])),
          sql`lower(${later.description}) is not distinct from lower(${entries.description})`,
        ),
      ),
    ),
) as SQL<boolean>;

export const maintenanceEntryRepository = createRecordRepository({
  table: entries,
  selection: { ...getTableColumns(entries), isSuperseded: isEntrySuperseded },
  sortColumn: entries.date,
  isDescending: true,
  filterColumns: [entries.vehicleId],
});
