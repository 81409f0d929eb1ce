import type { RouteSheetParties } from "@traslia/shared/contract/route-sheets";
import { SERVICE_OUTCOMES } from "@traslia/shared/contract/service-results";
import { SERVICE_KINDS, type Service } from "@traslia/shared/contract/services";
import type { VtcMissingField } from "@traslia/shared/contract/vtc-data";
import { PAYMENT_METHODS } from "@traslia/shared/domain/money/amount-to-collect";
import type { Assignment } from "@traslia/shared/domain/services/former-assignments";
import { OPEN_STATES, SERVICE_STATES } from "@traslia/shared/domain/services/service-states";
import type { VtcParties } from "@traslia/shared/domain/vtc/vtc-data";
import { VTC_FAILURES, VTC_STATUSES } from "@traslia/shared/domain/vtc/vtc-failures";
import type { VtcState } from "@traslia/shared/domain/vtc/vtc-state";
import { isNotNull, sql, type SQL } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, jsonb, text, uuid, type PgColumn } from "drizzle-orm/pg-core";
import { amount, instant, netPrice, percentage, recordVersion } from "../columns";
import { defineTenantTable, isOneOf } from "../tenant-table";
import { agencies, clients } from "./customers";
import { drivers } from "./drivers";
import { invoices } from "./invoices";
import { quotes } from "./quotes";
import { transferRequests } from "./transfer-requests";
import { vehicles } from "./vehicles";

export function hasVtcIssue({ vtcFailure, vtcState }: Record<"vtcFailure" | "vtcState", PgColumn>): SQL {
  return sql`(${vtcFailure} is not null or (${vtcState} ->> 'mayHaveDuplicate') = 'true')`;
}

export const services = defineTenantTable(
  "services",
  {
    version: recordVersion(),
    contractNumber: text().notNull(),
    contractedAt: instant().notNull(),
    state: text({ enum: SERVICE_STATES }).notNull(),
    kind: text({ enum: SERVICE_KINDS }).notNull(),
    start: instant().notNull(),
    pickup: text().notNull(),
    pickupLat: doublePrecision(),
    pickupLng: doublePrecision(),
    pickupMunicipalityCode: text(),
    dropoff: text().notNull(),
    dropoffLat: doublePrecision(),
    dropoffLng: doublePrecision(),
    dropoffMunicipalityCode: text(),
    farthestAddress: text(),
    farthestMunicipalityCode: text(),
    durationMinutes: integer(),
    passengers: jsonb().$type<Service["passengers"]>().notNull(),
    flightNumber: text(),
    externalReference: text(),
    luggageCount: integer(),
    childSeatCount: integer(),
    notes: text(),
    officeNotes: text(),
    price: netPrice(),
    vatRate: percentage().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull().default("account"),
    clientId: uuid(),
    agencyId: uuid(),
    commissionRate: percentage(),
    quoteId: uuid(),
    transferRequestId: uuid(),
    driverId: uuid(),
    vehicleId: uuid(),
    startKm: integer(),
    endKm: integer(),
    startedAt: instant(),
    arrivedAt: instant(),
    boardedAt: instant(),
    closedAt: instant(),
    outcome: text({ enum: SERVICE_OUTCOMES }),
    collectedAmount: amount(),
    formerAssignments: jsonb().$type<Assignment[]>().notNull().default([]),
    routeSheetParties: jsonb().$type<RouteSheetParties & VtcParties>(),
    routeSheetHash: text(),
    /** Null until the service first needs the VTC register. `deriveVtcFields` computes the next columns from it. */
    vtcState: jsonb().$type<VtcState>(),
    isVtcRequired: boolean().notNull().default(false),
    vtcStatus: text({ enum: VTC_STATUSES }).notNull().default("none"),
    vtcRef: text(),
    vtcDelayedStart: instant(),
    vtcFailure: text({ enum: VTC_FAILURES }),
    vtcMissingFields: jsonb().$type<VtcMissingField[]>().notNull().default([]),
    vtcDueAt: instant(),
    seriesId: uuid(),
    declineReason: text(),
    cancelReason: text(),
    cancellationFee: netPrice(),
    invoiceId: uuid(),
    /** Cancelled after it was invoiced. */
    needsRectification: boolean().notNull().default(false),
    searchText: text().notNull().default(""),
  },
  (table, { createEnumCheck, createIndex, createPartialIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.state, SERVICE_STATES),
    createEnumCheck(table.outcome, SERVICE_OUTCOMES),
    createEnumCheck(table.kind, SERVICE_KINDS),
    createEnumCheck(table.paymentMethod, PAYMENT_METHODS),
    createReference(table.clientId, clients),
    createReference(table.agencyId, agencies),
    createReference(table.driverId, drivers),
    createReference(table.vehicleId, vehicles),
    createReference(table.invoiceId, invoices),
    createReference(table.quoteId, quotes),
    createReference(table.transferRequestId, transferRequests),
    createUniqueIndex(table.transferRequestId).where(isNotNull(table.transferRequestId)),
    createUniqueIndex(table.quoteId).where(isNotNull(table.quoteId)),
    createUniqueIndex(table.contractNumber),
    createEnumCheck(table.vtcStatus, VTC_STATUSES),
    createUniqueIndex(table.vtcRef).where(isNotNull(table.vtcRef)),
    createPartialIndex("set", isNotNull(table.vtcDueAt), table.vtcDueAt),
    createPartialIndex("vtc_issue", hasVtcIssue(table), table.start),
    createIndex(table.start, table.id),
    createIndex(table.driverId, table.start),
    createIndex(table.vehicleId, table.start),
    createPartialIndex("set", isNotNull(table.clientId), table.clientId, table.start),
    createPartialIndex("set", isNotNull(table.agencyId), table.agencyId, table.start),
    createPartialIndex("set", isNotNull(table.externalReference), table.externalReference),
    createPartialIndex("declined", isNotNull(table.declineReason), table.start),
    createPartialIndex("set", isNotNull(table.invoiceId), table.invoiceId),
    createPartialIndex("rectification", sql`${table.needsRectification}`, table.start),
    createPartialIndex("set", isNotNull(table.seriesId), table.seriesId, table.start),
    createPartialIndex("open", isOneOf(table.state, OPEN_STATES), table.driverId, table.start),
    createPartialIndex("started", isOneOf(table.state, ["started"]), table.driverId, table.vehicleId),
    createPartialIndex("closed", isOneOf(table.state, ["closed"]), table.vehicleId, table.start),
    createPartialIndex("unclosed", sql`${table.state} <> 'closed'`, table.start, table.id),
    // These two spare the request search and the reports from reading the table's wide rows.
    createPartialIndex("set", isNotNull(table.transferRequestId), table.contractNumber, table.transferRequestId),
    index("services__start__report")
      .on(
        table.companyId,
        table.start,
        table.price,
        table.startKm,
        table.endKm,
        table.clientId,
        table.agencyId,
        table.driverId,
        table.vehicleId,
        table.id,
      )
      .where(isOneOf(table.state, ["closed"])),
  ],
);

export type ServiceRow = typeof services.$inferSelect;
