import { boolean, integer, text } from "drizzle-orm/pg-core";
import { recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";

export const vehicles = defineTenantTable(
  "vehicles",
  {
    version: recordVersion(),
    plate: text().notNull(),
    model: text().notNull(),
    seats: integer().notNull(),
    notes: text(),
    active: boolean().notNull().default(true),
  },
  (table, { createUniqueIndex }) => [createUniqueIndex(table.plate)],
);
