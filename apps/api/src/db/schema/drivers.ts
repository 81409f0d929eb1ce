import { boolean, text, uuid } from "drizzle-orm/pg-core";
import { recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { vehicles } from "./vehicles";

export const drivers = defineTenantTable(
  "drivers",
  {
    version: recordVersion(),
    name: text().notNull(),
    phone: text(),
    defaultVehicleId: uuid(),
    notes: text(),
    active: boolean().notNull().default(true),
  },
  (table, { createReference }) => [createReference(table.defaultVehicleId, vehicles)],
);
