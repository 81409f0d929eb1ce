import { erasePassengerData, type PassengerFilter } from "@traslia/shared/domain/privacy/passenger-data";
import { eraseServicePassengers } from "@traslia/shared/domain/privacy/route-sheet-retention";
import { updateRows } from "../../db/bulk-write";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { isAnyId } from "../../repositories/core/tenant-filter";
import { deleteImportedBookings, lockRows, type StoredRow } from "../../repositories/privacy/passenger-rows";
import { DEPENDENT_SOURCES } from "../../repositories/privacy/passenger-sources";
import { applyServiceChanges } from "../services/apply-service-changes";

export async function eraseDependentRows(
  context: TenantContext,
  parents: readonly { id: string }[],
  filter: PassengerFilter,
): Promise<void> {
  if (parents.length === 0) return;
  const parentIds = parents.map(({ id }) => id);
  await deleteImportedBookings(context, parentIds);
  for (const { table, parentColumn } of DEPENDENT_SOURCES) {
    const rows = await lockRows(context, table, isAnyId(parentColumn, parentIds));
    await updateRows(context.tx, table, rows, (row) => erasePassengerData(row, filter));
  }
}

export async function eraseBookings(
  context: TenantContext,
  table: TenantTable,
  rows: StoredRow[],
  filter: PassengerFilter,
): Promise<void> {
  await updateRows(context.tx, table, rows, (row) => erasePassengerData(row, filter));
  await eraseDependentRows(context, rows, filter);
}

export async function eraseServices(
  context: TenantContext,
  services: ServiceRow[],
  filter: PassengerFilter,
): Promise<void> {
  await applyServiceChanges(
    context,
    services.map((service) => ({
      service,
      changes: eraseServicePassengers(service, filter, context.now),
      action: "erase_passenger",
    })),
  );
  // Last, because the change above writes the old values to the history.
  await eraseDependentRows(context, services, filter);
}
