import type { Amendment } from "@traslia/shared/contract/transfer-requests";
import { ANSWER_KINDS, REQUEST_STATES } from "@traslia/shared/domain/transfer-requests/request-states";
import { sql, type SQL } from "drizzle-orm";
import { integer, jsonb, text, uuid, type PgColumn } from "drizzle-orm/pg-core";
import { instant, recordVersion } from "../columns";
import { buildColumnSearchText } from "../search-text";
import { defineTenantTable } from "../tenant-table";
import { agencies } from "./customers";
import { users } from "./users";

export function isAwaitingAnswer({ state, amendment }: Record<"state" | "amendment", PgColumn>): SQL {
  return sql`(${state} = 'pending' or ${amendment} is not null)`;
}

export const transferRequests = defineTenantTable(
  "transfer_requests",
  {
    version: recordVersion(),
    state: text({ enum: REQUEST_STATES }).notNull().default("pending"),
    agencyId: uuid().notNull(),
    requestedById: uuid().notNull(),
    requestedAt: instant().notNull(),
    start: instant().notNull(),
    pickup: text().notNull(),
    dropoff: text().notNull(),
    passengerName: text().notNull(),
    passengerPhone: text(),
    passengerCount: integer().notNull(),
    flightNumber: text(),
    externalReference: text(),
    luggageCount: integer(),
    childSeatCount: integer(),
    notes: text(),
    outboundRequestId: uuid(),
    returnRequestId: uuid(),
    amendment: jsonb().$type<Amendment>(),
    /** The author of the latest amendment. */
    amendedById: uuid(),
    answerKind: text({ enum: ANSWER_KINDS }),
    answerReason: text(),
    answeredAt: instant(),
    searchText: text().generatedAlwaysAs(
      buildColumnSearchText("pickup", "dropoff", "passenger_name", "external_reference", "flight_number"),
    ),
  },
  (table, { createEnumCheck, createIndex, createPartialIndex, createReference }) => [
    createEnumCheck(table.state, REQUEST_STATES),
    createEnumCheck(table.answerKind, ANSWER_KINDS),
    createReference(table.agencyId, agencies),
    createReference(table.requestedById, users),
    createReference(table.amendedById, users),
    createIndex(table.start, table.id),
    createIndex(table.agencyId, table.start, table.id),
    createIndex(table.agencyId, table.answeredAt),
    createPartialIndex("pending", isAwaitingAnswer(table), table.start, table.id),
  ],
);

export type TransferRequestRow = typeof transferRequests.$inferSelect;
