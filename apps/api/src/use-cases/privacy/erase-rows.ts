import { erasePassengerData, type PassengerFilter } from "@traslia/shared/domain/privacy/passenger-data";
import { eraseServicePassengers } from "@traslia/shared/domain/privacy/route-sheet-retention";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import {
  deleteImportedBookings,
  type StoredRow,
  updateBookings,
  updateDependentRows,
} from "../../repositories/privacy/passenger-rows";
import { applyServiceChanges } from "../services/apply-service-changes";

export async function eraseDependentRows(
  context: TenantContext,
  parents: readonly { id: string }[],
  filter: PassengerFilter,
): Promise<void> {
  if (parents.length === 0) return;
  const parentIds = parents.map(({ id }) => id);
  await deleteImportedBookings(context, parentIds);
  await updateDependentRows(context, parentIds, (row) => erasePassengerData(row, filter));
}

export async function eraseBookings(
  context: TenantContext,
  table: TenantTable,
  rows: StoredRow[],
  filter: PassengerFilter,
): Promise<void> {
  await updateBookings(context, table, rows, (row) => erasePassengerData(row, filter));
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
