import { INITIAL_WAIT_SECONDS, SUBMISSION_FAILURES } from "@traslia/shared/domain/verifactu/flow-control";
import { RECORD_KINDS, RECORD_STATUSES } from "@traslia/shared/domain/verifactu/record-status";
import { integer, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { defineTenantTable, isOneOf } from "../tenant-table";
import { invoices } from "./invoices";

/** Append-only: `routines/invoices.sql` refuses deletion, and every change to the columns above `status`. */
export const verifactuRecords = defineTenantTable(
  "verifactu_records",
  {
    sequenceNumber: integer().notNull(),
    invoiceId: uuid().notNull(),
    kind: text({ enum: RECORD_KINDS }).notNull(),
    // The hashed values are stored as the exact text of their XML elements.
    issuerTaxId: text().notNull(),
    fullNumber: text().notNull(),
    issueDate: text().notNull(),
    invoiceType: text(),
    taxTotal: text(),
    total: text(),
    prevRecordHash: text().notNull(),
    generatedAt: text().notNull(),
    recordHash: text().notNull(),
    xml: text().notNull(),
    status: text({ enum: RECORD_STATUSES }).notNull().default("pending"),
    /** Submissions without a response, any of which the tax agency may have stored. */
    unansweredAttemptCount: integer().notNull().default(0),
    errorCode: text(),
    errorMessage: text(),
    receiptCode: text(),
  },
  (table, { createEnumCheck, createIndex, createPartialIndex, createReference, createUniqueIndex }) => [
    createEnumCheck(table.kind, RECORD_KINDS),
    createEnumCheck(table.status, RECORD_STATUSES),
    createReference(table.invoiceId, invoices),
    createUniqueIndex(table.sequenceNumber),
    createIndex(table.invoiceId, table.sequenceNumber),
    createPartialIndex("pending", isOneOf(table.status, ["pending"]), table.sequenceNumber),
  ],
);

/** One row per company, whose `id` is the company's. */
export const verifactuQueues = defineTenantTable("verifactu_queues", {
  waitSeconds: integer().notNull().default(INITIAL_WAIT_SECONDS),
  nextSubmissionAt: instant(),
  /** Set while a request is in flight, so that only one instance submits. */
  leaseExpiresAt: instant(),
  failureCount: integer().notNull().default(0),
  failure: text({ enum: SUBMISSION_FAILURES }),
  failureMessage: text(),
});

export type VerifactuRecordRow = typeof verifactuRecords.$inferSelect;
export type VerifactuQueue = typeof verifactuQueues.$inferSelect;
