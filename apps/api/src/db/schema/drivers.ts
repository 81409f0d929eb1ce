import type { Shift } from "@traslia/shared/domain/fleet/shifts";
import { PAY_TYPES } from "@traslia/shared/domain/settlements/pay-terms";
import { boolean, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { amount, percentage, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { vehicles } from "./vehicles";

export const drivers = defineTenantTable(
  "drivers",
  {
    version: recordVersion(),
    name: text().notNull(),
    phone: text(),
    taxId: text(),
    shifts: jsonb().$type<Shift[]>().notNull().default([]),
    defaultVehicleId: uuid(),
    notes: text(),
    payType: text({ enum: PAY_TYPES }).notNull().default("none"),
    payPercentage: percentage().notNull().default(0),
    payPerService: amount().notNull().default(0),
    active: boolean().notNull().default(true),
  },
  (table, { createEnumCheck, createReference }) => [
    createEnumCheck(table.payType, PAY_TYPES),
    createReference(table.defaultVehicleId, vehicles),
  ],
);
