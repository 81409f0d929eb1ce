import { SERVICE_KINDS } from "@traslia/shared/contract/services";
import { STORED_QUOTE_STATES } from "@traslia/shared/domain/quotes/quote-states";
import { date, integer, text, uuid } from "drizzle-orm/pg-core";
import { instant, netPrice, percentage, recordVersion } from "../columns";
import { buildColumnSearchText } from "../search-text";
import { defineTenantTable } from "../tenant-table";
import { agencies, clients } from "./customers";

export const quotes = defineTenantTable(
  "quotes",
  {
    version: recordVersion(),
    number: text().notNull(),
    issueDate: date().notNull(),
    state: text({ enum: STORED_QUOTE_STATES }).notNull().default("draft"),
    clientId: uuid().notNull(),
    agencyId: uuid(),
    kind: text({ enum: SERVICE_KINDS }).notNull().default("transfer"),
    start: instant().notNull(),
    pickup: text().notNull(),
    dropoff: text().notNull(),
    passengerName: text(),
    passengerCount: integer().notNull().default(1),
    price: netPrice().notNull(),
    vatRate: percentage().notNull(),
    validUntil: date().notNull(),
    notes: text(),
    sentAt: instant(),
    sentTo: text(),
    sendRequestId: uuid(),
    searchText: text().generatedAlwaysAs(buildColumnSearchText("number", "pickup", "dropoff", "passenger_name")),
  },
  (table, { createEnumCheck, createIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.state, STORED_QUOTE_STATES),
    createEnumCheck(table.kind, SERVICE_KINDS),
    createReference(table.clientId, clients),
    createReference(table.agencyId, agencies),
    createUniqueIndex(table.number),
    createIndex(table.clientId),
  ],
);
