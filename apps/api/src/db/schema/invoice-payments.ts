import { INVOICE_PAYMENT_METHODS } from "@traslia/shared/domain/invoices/invoice-status";
import { date, text, uuid } from "drizzle-orm/pg-core";
import { amount } from "../columns";
import { defineTenantTable } from "../tenant-table";
import { invoices } from "./invoices";
import { services } from "./services";

export const invoicePayments = defineTenantTable(
  "invoice_payments",
  {
    invoiceId: uuid().notNull(),
    serviceId: uuid(),
    date: date().notNull(),
    amount: amount().notNull(),
    method: text({ enum: INVOICE_PAYMENT_METHODS }).notNull(),
  },
  (table, { createEnumCheck, createIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.method, INVOICE_PAYMENT_METHODS),
    createReference(table.invoiceId, invoices),
    createReference(table.serviceId, services),
    createIndex(table.invoiceId),
    createUniqueIndex(table.serviceId),
  ],
);

export type InvoicePaymentRow = typeof invoicePayments.$inferSelect;
