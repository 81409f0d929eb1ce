import type { NotNull } from "drizzle-orm";
import { uuid, type PgColumn, type PgTableExtraConfigValue, type PgUUIDBuilderInitial } from "drizzle-orm/pg-core";
import { drivers } from "./schema/drivers";
import { services } from "./schema/services";
import { vehicles } from "./schema/vehicles";
import type { ConstraintBuilders } from "./tenant-table";

type ColumnName = "serviceId" | "driverId" | "vehicleId";

/** For a record that stays with its driver and vehicle when the service is reassigned. */
export function createServiceRecordColumns(): Record<ColumnName, NotNull<PgUUIDBuilderInitial<"">>> {
  return { serviceId: uuid().notNull(), driverId: uuid().notNull(), vehicleId: uuid().notNull() };
}

export function createServiceRecordConstraints(
  table: Record<ColumnName, PgColumn>,
  { createIndex, createReference }: ConstraintBuilders,
): PgTableExtraConfigValue[] {
  return [
    createReference(table.serviceId, services),
    createReference(table.driverId, drivers),
    createReference(table.vehicleId, vehicles),
    createIndex(table.serviceId),
  ];
}
