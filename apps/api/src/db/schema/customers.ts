import { boolean, text } from "drizzle-orm/pg-core";
import { percentage, recordVersion } from "../columns";
import { defineTenantTable } from "../tenant-table";

function createCustomerColumns() {
  return {
    version: recordVersion(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    notes: text(),
    active: boolean().notNull().default(true),
  };
}

export const clients = defineTenantTable(
  "clients",
  { ...createCustomerColumns(), taxId: text(), address: text() },
  (table, { createIndex }) => [createIndex(table.name, table.id)],
);

export const agencies = defineTenantTable("agencies", {
  ...createCustomerColumns(),
  commissionRate: percentage().notNull(),
});
