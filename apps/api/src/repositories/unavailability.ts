import type { Driver } from "@traslia/shared/contract/drivers";
import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { assertValidAbsence, assertValidMaintenanceWindow } from "@traslia/shared/domain/fleet/availability";
import { and, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { absences } from "../db/schema/absences";
import { drivers } from "../db/schema/drivers";
import { maintenanceWindows } from "../db/schema/maintenance";
import { vehicles } from "../db/schema/vehicles";
import { subqueryBuilder } from "../db/subquery-builder";
import { createRecordRepository } from "./core/record-repository";
import { joinByReference, NOW_PLACEHOLDER } from "./core/tenant-filter";

/** Omits periods that ended over a month ago, so that the fleet lists do not grow with the company's history. */
function selectRecentPeriods<Periods>(start: PgColumn, end: PgColumn, isOfOwner: SQL | undefined): SQL<Periods> {
  const period = sql`json_build_object(${start.name}, ${start}, ${end.name}, ${end})`.inlineParams();
  return sql`${subqueryBuilder
    .select({ periods: sql`coalesce(json_agg(${period}), '[]')` })
    .from(start.table)
    .where(and(isOfOwner, sql`${end} >= (${NOW_PLACEHOLDER} - interval '1 month')::date`))}`;
}

export const driverAbsences = selectRecentPeriods<Driver["absences"]>(
  absences.startDate,
  absences.endDate,
  joinByReference(absences, absences.driverId, drivers),
);

export const vehicleMaintenanceWindows = selectRecentPeriods<Vehicle["maintenanceWindows"]>(
  maintenanceWindows.start,
  maintenanceWindows.end,
  joinByReference(maintenanceWindows, maintenanceWindows.vehicleId, vehicles),
);

export const absenceRepository = createRecordRepository({
  table: absences,
  selection: getTableColumns(absences),
  sortColumn: absences.startDate,
  isDescending: true,
  filterColumns: [absences.driverId],
  assertValid: assertValidAbsence,
});

export const maintenanceWindowRepository = createRecordRepository({
  table: maintenanceWindows,
  selection: getTableColumns(maintenanceWindows),
  sortColumn: maintenanceWindows.start,
  isDescending: true,
  filterColumns: [maintenanceWindows.vehicleId],
  assertValid: assertValidMaintenanceWindow,
});
