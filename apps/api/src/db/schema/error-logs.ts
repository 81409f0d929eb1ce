import { text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

export const errorLogs = defineTenantTable(
  "error_logs",
  {
    userId: uuid().notNull(),
    screen: text().notNull(),
    message: text().notNull(),
    stack: text(),
    at: instant().notNull(),
  },
  (table, { createIndex, createReference }) => [createReference(table.userId, users), createIndex(table.at, table.id)],
);
