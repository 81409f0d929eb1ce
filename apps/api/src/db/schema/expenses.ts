import { EXPENSE_CATEGORIES, EXPENSE_PAYERS } from "@traslia/shared/contract/expenses";
import { text, uuid } from "drizzle-orm/pg-core";
import { amount, instant, recordVersion } from "../columns";
import { createServiceRecordColumns, createServiceRecordConstraints } from "../service-record-table";
import { defineTenantTable } from "../tenant-table";
import { files } from "./files";

export const expenses = defineTenantTable(
  "expenses",
  {
    ...createServiceRecordColumns(),
    version: recordVersion(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amount: amount().notNull(),
    paidBy: text({ enum: EXPENSE_PAYERS }).notNull(),
    description: text(),
    receiptFileId: uuid(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table, builders) => [
    ...createServiceRecordConstraints(table, builders),
    builders.createEnumCheck(table.category, EXPENSE_CATEGORIES),
    builders.createEnumCheck(table.paidBy, EXPENSE_PAYERS),
    builders.createReference(table.receiptFileId, files),
    builders.createIndex(table.receiptFileId),
    builders.createIndex(table.driverId),
  ],
);
