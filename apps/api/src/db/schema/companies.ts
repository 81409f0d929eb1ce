import type { Company } from "@traslia/shared/contract/company";
import { INVOICING_REGIMES, TAX_TYPES } from "@traslia/shared/domain/invoices/invoice-types";
import { DEFAULT_VAT_RATE } from "@traslia/shared/domain/money/vat";
import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import { sql } from "drizzle-orm";
import { boolean, integer, jsonb, pgPolicy, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { CURRENT_COMPANY_ID, percentage, recordVersion } from "../columns";

export const companies = pgTable(
  "companies",
  {
    id: uuid().primaryKey().defaultRandom(),
    version: recordVersion(),
    code: text().notNull().unique("companies__code__unique"),
    name: text().notNull(),
    taxId: text().notNull(),
    address: text(),
    municipalityCode: text(),
    phone: text(),
    email: text(),
    logoFileId: uuid(),
    timeZone: text().notNull().default(DEFAULT_TIME_ZONE),
    defaultVat: percentage().notNull().default(DEFAULT_VAT_RATE),
    taxType: text({ enum: TAX_TYPES }).notNull().default("iva"),
    invoicingRegime: text({ enum: INVOICING_REGIMES }),
    invoiceSeries: text().notNull().default("F"),
    invoiceStartNumber: integer().notNull().default(1),
    simplifiedSeries: text().notNull().default("FS"),
    simplifiedStartNumber: integer().notNull().default(1),
    rectifyingSeries: text().notNull().default("FR"),
    rectifyingStartNumber: integer().notNull().default(1),
    paymentTermDays: integer().notNull().default(30),
    invoiceFooter: text(),
    conflictWindowMinutes: integer().notNull().default(60),
    allowOfficeClose: boolean().notNull().default(false),
    isVtcAutomatic: boolean().notNull().default(true),
    sendsVtcStartOnDeparture: boolean().notNull().default(false),
    turnaroundMinutes: integer().notNull().default(10),
    maxDutyMinutes: integer().notNull().default(720),
    minRestMinutes: integer().notNull().default(540),
    depot: jsonb().$type<Company["depot"]>(),
    reminderDays: integer().notNull().default(30),
    finalReminderDays: integer().notNull().default(7),
    serviceReminderMinutes: integer().notNull().default(60),
    dispatchAlertHours: integer().notNull().default(3),
    deliveryAlertHours: integer().notNull().default(12),
    passengerRetentionMonths: integer(),
    locationRetentionDays: integer().notNull().default(90),
  },
  () => [pgPolicy("tenant_isolation", { using: sql`id = ${CURRENT_COMPANY_ID}` })],
);

export type CompanyRow = typeof companies.$inferSelect;
