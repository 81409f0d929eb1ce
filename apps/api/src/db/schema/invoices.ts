import type { Invoice } from "@traslia/shared/contract/invoices";
import { INVOICE_STATES, INVOICE_TYPES, TAX_TYPES } from "@traslia/shared/domain/invoices/invoice-types";
import { LANGUAGES } from "@traslia/shared/domain/languages";
import { RECORD_STATUSES } from "@traslia/shared/domain/verifactu/record-status";
import { isNotNull, sql } from "drizzle-orm";
import { boolean, date, integer, jsonb, text, uuid } from "drizzle-orm/pg-core";
import { amount, binary, instant } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { agencies, clients } from "./customers";

/** `routines/invoices.sql` refuses every change to the columns above `state`. */
export const invoices = defineTenantTable(
  "invoices",
  {
    /** Position in the company's hash chain, from 1. */
    sequenceNumber: integer().notNull(),
    series: text().notNull(),
    number: integer().notNull(),
    fullNumber: text().notNull(),
    type: text({ enum: INVOICE_TYPES }).notNull(),
    taxType: text({ enum: TAX_TYPES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    issueDate: date().notNull(),
    operationDate: date().notNull(),
    dueDate: date().notNull(),
    issuer: jsonb().$type<Invoice["issuer"]>().notNull(),
    clientId: uuid(),
    client: jsonb().$type<Invoice["client"]>(),
    originalId: uuid(),
    original: jsonb().$type<Invoice["original"]>(),
    reason: text(),
    notes: text(),
    lines: jsonb().$type<Invoice["lines"]>().notNull(),
    taxBreakdown: jsonb().$type<Invoice["taxBreakdown"]>().notNull(),
    base: amount().notNull(),
    vat: amount().notNull(),
    total: amount().notNull(),
    /** Lets verification name a deleted predecessor. */
    prevFullNumber: text(),
    prevHash: text().notNull(),
    hash: text().notNull(),
    /** Set by a trigger. Covers the content that `hash` omits. */
    contentHash: text(),
    searchText: text().notNull(),
    state: text({ enum: INVOICE_STATES }).notNull().default("issued"),
    annulmentReason: text(),
    agencyId: uuid(),
    outstandingAmount: amount().notNull().default(0),
    recordStatus: text({ enum: RECORD_STATUSES }),
    needsRecordCorrection: boolean().notNull().default(false),
    emailedAt: instant(),
  },
  (table, { createEnumCheck, createIndex, createPartialIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.type, INVOICE_TYPES),
    createEnumCheck(table.state, INVOICE_STATES),
    createReference(table.clientId, clients),
    createReference(table.agencyId, agencies),
    createUniqueIndex(table.sequenceNumber),
    createUniqueIndex(table.series, table.number),
    createIndex(table.issueDate, table.sequenceNumber),
    createPartialIndex("set", isNotNull(table.clientId), table.clientId, table.issueDate),
    createPartialIndex("set", isNotNull(table.agencyId), table.agencyId, table.issueDate),
    createPartialIndex("set", isNotNull(table.originalId), table.originalId),
    createPartialIndex("unpaid", sql`${table.outstandingAmount} > 0`, table.dueDate),
    createPartialIndex("correction", sql`${table.needsRecordCorrection}`, table.issueDate),
  ],
);

/** The PDF of the invoice with the same `id`, as it was issued. */
export const invoicePdfs = defineTenantTable("invoice_pdfs", { bytes: binary().notNull() });

/** One row per company, whose `id` is the company's. Its lock serialises issuing; its content exposes a truncated chain. */
export const invoiceChains = defineTenantTable("invoice_chains", {
  lastInvoice: jsonb().$type<Pick<InvoiceRow, "id" | "sequenceNumber" | "fullNumber" | "hash">>(),
  lastRecord: jsonb().$type<{
    invoiceId: string;
    sequenceNumber: number;
    issuerTaxId: string;
    fullNumber: string;
    issueDate: string;
    recordHash: string;
    generatedAt: string;
  }>(),
});

export type InvoiceRow = typeof invoices.$inferSelect;
export type InvoiceChain = typeof invoiceChains.$inferSelect;
