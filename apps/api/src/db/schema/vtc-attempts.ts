import type { VtcData } from "@traslia/shared/contract/vtc-data";
import { VTC_FAILURES, VTC_OPERATIONS } from "@traslia/shared/domain/vtc/vtc-failures";
import { boolean, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { services } from "./services";
import { users } from "./users";

/** One call to the VTC register. The row is committed before the request is sent. */
export const vtcAttempts = defineTenantTable(
  "vtc_attempts",
  {
    serviceId: uuid().notNull(),
    userId: uuid(),
    operation: text({ enum: VTC_OPERATIONS }).notNull(),
    at: instant().notNull(),
    data: jsonb().$type<VtcData>(),
    reference: text(),
    isPending: boolean().notNull(),
    failure: text({ enum: VTC_FAILURES }),
    resultCode: text(),
    errorId: text(),
  },
  (table, { createEnumCheck, createIndex, createReference }) => [
    createEnumCheck(table.operation, VTC_OPERATIONS),
    createReference(table.serviceId, services).onDelete("cascade"),
    createReference(table.userId, users),
    createIndex(table.serviceId, table.at),
  ],
);

export type VtcAttemptRow = typeof vtcAttempts.$inferSelect;
