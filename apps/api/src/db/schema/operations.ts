import { OPERATION_STATES, type OperationError } from "@traslia/shared/contract/operations";
import { boolean, doublePrecision, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";

export const operations = defineTenantTable(
  "operations",
  {
    /** Method and path of the endpoint that started it. */
    name: text().notNull(),
    userId: uuid().notNull(),
    input: jsonb().notNull(),
    createdAt: instant().notNull(),
    state: text({ enum: OPERATION_STATES }).notNull().default("running"),
    progress: doublePrecision().notNull().default(0),
    result: jsonb(),
    error: jsonb().$type<OperationError>(),
    isCancelRequested: boolean().notNull().default(false),
    isStarted: boolean().notNull().default(false),
  },
  (table, { createEnumCheck }) => [createEnumCheck(table.state, OPERATION_STATES)],
);

export type OperationRow = typeof operations.$inferSelect;
