import { MAINTENANCE_KINDS } from "@traslia/shared/contract/maintenance";
import { date, integer, text, uuid } from "drizzle-orm/pg-core";
import { amount, instant, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { vehicles } from "./vehicles";

export const maintenanceEntries = defineTenantTable(
  "maintenance_entries",
  {
    version: recordVersion(),
    vehicleId: uuid().notNull(),
    kind: text({ enum: MAINTENANCE_KINDS }).notNull(),
    date: date().notNull(),
    description: text(),
    odometerKm: integer(),
    cost: amount(),
    nextDueDate: date(),
    nextDueKm: integer(),
  },
  (table, { createEnumCheck, createIndex, createReference }) => [
    createEnumCheck(table.kind, MAINTENANCE_KINDS),
    createReference(table.vehicleId, vehicles).onDelete("cascade"),
    createIndex(table.vehicleId, table.kind, table.date),
  ],
);

export const maintenanceWindows = defineTenantTable(
  "maintenance_windows",
  {
    version: recordVersion(),
    vehicleId: uuid().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    notes: text(),
  },
  (table, { createIndex, createReference }) => [
    createReference(table.vehicleId, vehicles).onDelete("cascade"),
    createIndex(table.vehicleId, table.end),
  ],
);
