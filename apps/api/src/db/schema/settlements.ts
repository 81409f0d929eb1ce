import { EXPENSE_CATEGORIES } from "@traslia/shared/contract/expenses";
import {
  PARTY_TYPES,
  SETTLEMENT_ITEM_KINDS,
  SETTLEMENT_STATES,
  type Settlement,
} from "@traslia/shared/contract/settlements";
import { sql } from "drizzle-orm";
import { boolean, date, integer, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { amount, instant, netPrice, percentage } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { agencies } from "./customers";
import { drivers } from "./drivers";
import { services } from "./services";

export const settlements = defineTenantTable(
  "settlements",
  {
    number: text().notNull(),
    /** Shared by the settlements that one request issued. */
    requestId: uuid().notNull(),
    partyType: text({ enum: PARTY_TYPES }).notNull(),
    partyId: uuid().notNull(),
    // These two exist for their foreign keys.
    driverId: uuid().generatedAlwaysAs(sql`case when party_type = 'driver' then party_id end`),
    agencyId: uuid().generatedAlwaysAs(sql`case when party_type = 'agency' then party_id end`),
    partyName: text().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    subtotals: jsonb().$type<Settlement["subtotals"]>().notNull(),
    total: amount().notNull(),
    state: text({ enum: SETTLEMENT_STATES }).notNull().default("issued"),
    issuedAt: instant().notNull(),
    paidDate: date(),
    voidReason: text(),
  },
  (table, { createEnumCheck, createIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.partyType, PARTY_TYPES),
    createEnumCheck(table.state, SETTLEMENT_STATES),
    createReference(table.driverId, drivers),
    createReference(table.agencyId, agencies),
    createUniqueIndex(table.number),
    createIndex(table.partyId, table.number),
    createIndex(table.requestId),
  ],
);

/** An item whose `amount` is zero is never shown. It records that its source is settled, and on which terms. */
export const settlementItems = defineTenantTable(
  "settlement_items",
  {
    settlementId: uuid().notNull(),
    position: integer().notNull(),
    kind: text({ enum: SETTLEMENT_ITEM_KINDS }).notNull(),
    /** The expense, else the service. No foreign key, because a settled expense may be deleted. */
    sourceId: uuid().notNull(),
    serviceId: uuid().notNull(),
    contractNumber: text().notNull(),
    externalReference: text(),
    start: instant().notNull(),
    pickup: text().notNull(),
    dropoff: text().notNull(),
    expenseCategory: text({ enum: EXPENSE_CATEGORIES }),
    baseAmount: netPrice().notNull(),
    rate: percentage(),
    amount: amount().notNull(),
    isAdjustment: boolean().notNull(),
  },
  (table, { createEnumCheck, createIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.kind, SETTLEMENT_ITEM_KINDS),
    createReference(table.settlementId, settlements),
    createReference(table.serviceId, services),
    createUniqueIndex(table.settlementId, table.position),
    createIndex(table.serviceId),
  ],
);
