import { integer, text } from "drizzle-orm/pg-core";
import { instant, recordVersion } from "../columns";
import { createServiceRecordColumns, createServiceRecordConstraints } from "../service-record-table";
import { defineTenantTable } from "../tenant-table";

export const handovers = defineTenantTable(
  "handovers",
  {
    ...createServiceRecordColumns(),
    version: recordVersion(),
    startKm: integer().notNull(),
    endKm: integer(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    reason: text().notNull(),
  },
  (table, builders) => [...createServiceRecordConstraints(table, builders), builders.createIndex(table.vehicleId)],
);
