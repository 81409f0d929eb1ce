import { ACTION_REVIEW_STATES } from "@traslia/shared/contract/action-reviews";
import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import type { ErrorCode } from "@traslia/shared/domain/error-codes";
import { bigint, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { createServiceRecordColumns, createServiceRecordConstraints } from "../service-record-table";
import { defineTenantTable } from "../tenant-table";
import { users } from "./users";

/** Driver actions that did not fit their service when they arrived. `id` is the action's id. */
export const actionReviews = defineTenantTable(
  "action_reviews",
  {
    ...createServiceRecordColumns(),
    /** The order of arrival, which is the outbox's order. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    action: jsonb().$type<DriverAction>().notNull(),
    errorCode: text().$type<ErrorCode>().notNull(),
    receivedAt: instant().notNull(),
    state: text({ enum: ACTION_REVIEW_STATES }).notNull(),
    resolverId: uuid(),
    resolvedAt: instant(),
  },
  (table, builders) => [
    ...createServiceRecordConstraints(table, builders),
    builders.createEnumCheck(table.state, ACTION_REVIEW_STATES),
    builders.createReference(table.resolverId, users),
    builders.createIndex(table.state, table.sequenceNumber),
  ],
);

export type ActionReviewRow = typeof actionReviews.$inferSelect;
