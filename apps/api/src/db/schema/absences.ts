import { ABSENCE_REASONS } from "@traslia/shared/contract/absences";
import { date, text, uuid } from "drizzle-orm/pg-core";
import { recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { drivers } from "./drivers";

export const absences = defineTenantTable(
  "absences",
  {
    version: recordVersion(),
    driverId: uuid().notNull(),
    reason: text({ enum: ABSENCE_REASONS }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    notes: text(),
  },
  (table, { createEnumCheck, createIndex, createReference }) => [
    createEnumCheck(table.reason, ABSENCE_REASONS),
    createReference(table.driverId, drivers).onDelete("cascade"),
    createIndex(table.driverId, table.endDate),
  ],
);
