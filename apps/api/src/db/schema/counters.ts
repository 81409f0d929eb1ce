import { integer, text } from "drizzle-orm/pg-core";
import { defineTenantTable } from "../tenant-table";

export const counters = defineTenantTable(
  "counters",
  { name: text().notNull(), lastValue: integer().notNull() },
  (table, { createUniqueIndex }) => [createUniqueIndex(table.name)],
);
