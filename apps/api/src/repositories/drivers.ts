import { eq, getTableColumns, sql } from "drizzle-orm";
import { drivers } from "../db/schema/drivers";
import { services } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { whereInCompany } from "./core/tenant-filter";
import { selectResourceStatus } from "./resource-status";

export const driverRepository = createRecordRepository({
  table: drivers,
  selection: { ...getTableColumns(drivers), status: selectResourceStatus(drivers, services.driverId) },
  sortColumn: drivers.name,
});

export async function clearDefaultVehicle(context: TenantContext, vehicleId: string): Promise<void> {
  await context.tx
    .update(drivers)
    .set({ defaultVehicleId: null, version: sql`${drivers.version} + 1` })
    .where(whereInCompany(context, drivers, eq(drivers.defaultVehicleId, vehicleId)));
}
