import { z } from "zod";
import { TAX_ID_TYPES } from "../domain/customers/tax-id-types";
import { INVOICE_PAYMENT_METHODS } from "../domain/invoices/invoice-status";
import { INVOICE_STATES, INVOICE_TYPES, MAX_INVOICE_LINE_COUNT, TAX_TYPES } from "../domain/invoices/invoice-types";
import { RECTIFICATION_CAUSES } from "../domain/invoices/rectification";
import { LANGUAGES } from "../domain/languages";
import { RECORD_STATUSES } from "../domain/verifactu/record-status";
import { describeIssue } from "./core/field-errors";
import {
  createDecimalField,
  createTextField,
  dateField,
  idField,
  notesField,
  percentageField,
  reasonField,
} from "./core/fields";
import { requestIdShape } from "./core/resource";
import { verifactuRecordSchema } from "./verifactu";

const quantityField = createDecimalField(100_000, 3, 0.001);
/** Negative for a discount. */
const unitPriceField = createDecimalField(1_000_000, 4, -1_000_000);

const freeLineSchema = z.object({
  concept: createTextField(1000),
  qty: quantityField.default(1),
  unitPrice: unitPriceField,
  vatRate: percentageField.optional(),
});

export const newInvoiceSchema = z
  .object({
    ...requestIdShape,
    serviceIds: z.array(idField).max(MAX_INVOICE_LINE_COUNT).optional(),
    lines: z.array(freeLineSchema).max(MAX_INVOICE_LINE_COUNT).optional(),
    /** Defaults to the payer of the services. */
    clientId: idField.nullish(),
    /** Defaults to true if there is no client, or the client has no tax id. */
    isSimplified: z.boolean().nullish(),
    /** When the free lines were supplied, if not on the issue date. */
    operationDate: dateField.nullish(),
    dueDate: dateField.nullish(),
    notes: notesField.optional(),
  })
  .refine(({ serviceIds, lines }) => serviceIds?.length || lines?.length, {
    path: ["lines"],
    ...describeIssue("REQUIRED", "Either serviceIds or lines is required"),
  })
  .refine(({ serviceIds = [], lines = [] }) => serviceIds.length + lines.length <= MAX_INVOICE_LINE_COUNT, {
    path: ["lines"],
    ...describeIssue("TOO_BIG", `At most ${MAX_INVOICE_LINE_COUNT} lines in all`, { limit: MAX_INVOICE_LINE_COUNT }),
  });

/** The right values of the line at `lineIndex`. */
const lineCorrectionSchema = z.object({
  lineIndex: z.int().min(0).max(MAX_INVOICE_LINE_COUNT),
  unitPrice: unitPriceField,
  qty: quantityField.optional(),
  vatRate: percentageField.optional(),
});

export const rectificationSchema = z.object({
  ...requestIdShape,
  reason: reasonField,
  cause: z.enum(RECTIFICATION_CAUSES).default("price_change"),
  /** Without it, the whole invoice is reversed. */
  corrections: z
    .array(lineCorrectionSchema)
    .max(MAX_INVOICE_LINE_COUNT / 2)
    .optional(),
});

export const replacementSchema = z.object({ ...requestIdShape, clientId: idField });

const invoiceLineSchema = z.object({
  concept: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  vatRate: z.number(),
  amountInclVat: z.number(),
  serviceId: z.string().optional(),
  serviceDate: z.string().optional(),
  /** In a partial rectification, the index of the original line that this one supersedes. */
  correctedLineIndex: z.number().optional(),
});

const taxBreakdownEntrySchema = z.object({ vatRate: z.number(), base: z.number(), vat: z.number() });

export const invoiceClientSchema = z.object({
  name: z.string(),
  taxId: z.string().nullable(),
  address: z.string().nullable(),
  countryCode: z.string(),
  taxIdType: z.enum(TAX_ID_TYPES),
});

const invoiceReferenceSchema = z.object({
  id: z.string(),
  type: z.enum(INVOICE_TYPES),
  fullNumber: z.string(),
  issueDate: z.string(),
  total: z.number(),
});

/** What an invoice says, apart from its number and hashes. A preview returns it. */
export const invoiceContentSchema = z.object({
  type: z.enum(INVOICE_TYPES),
  taxType: z.enum(TAX_TYPES),
  language: z.enum(LANGUAGES),
  issueDate: z.string(),
  operationDate: z.string(),
  dueDate: z.string(),
  clientId: z.string().nullable(),
  client: invoiceClientSchema.nullable(),
  /** Set if every line is a service of this agency. */
  agencyId: z.string().nullable(),
  /** The invoice that this one rectifies or replaces. */
  original: invoiceReferenceSchema.nullable(),
  reason: z.string().nullable(),
  notes: z.string().nullable(),
  lines: z.array(invoiceLineSchema),
  taxBreakdown: z.array(taxBreakdownEntrySchema),
  base: z.number(),
  vat: z.number(),
  total: z.number(),
});

export const partnerInvoiceSchema = invoiceContentSchema.omit({ clientId: true, agencyId: true }).extend({
  id: z.string(),
  series: z.string(),
  number: z.number(),
  fullNumber: z.string(),
  state: z.enum(INVOICE_STATES),
  /** Total plus rectifications, less payments. Negative if a refund is due. */
  outstandingAmount: z.number(),
  pdfUrl: z.string(),
});

const officeInvoiceSchema = partnerInvoiceSchema.extend({
  ...invoiceContentSchema.shape,
  prevHash: z.string(),
  hash: z.string(),
  /** Of the latest VERI*FACTU record; null outside that regime. */
  recordStatus: z.enum(RECORD_STATUSES).nullable(),
  needsRecordCorrection: z.boolean(),
});

export const invoiceSummarySchema = officeInvoiceSchema.omit({ lines: true });

const invoicePaymentSchema = z.object({
  id: z.string(),
  date: z.string(),
  amount: z.number(),
  method: z.enum(INVOICE_PAYMENT_METHODS),
  /** Set if the payment is what this service's passenger prepaid or paid on board. */
  serviceId: z.string().nullable(),
});

export const invoiceSchema = officeInvoiceSchema.extend({
  issuer: z.object({ name: z.string(), taxId: z.string(), address: z.string().nullable() }),
  annulmentReason: z.string().nullable(),
  emailedAt: z.string().nullable(),
  /** `lines` after partial rectifications; null if there is none. */
  correctedLines: z.array(invoiceLineSchema).nullable(),
  /** The invoices that rectify or replace this one. */
  successors: z.array(invoiceReferenceSchema),
  payments: z.array(invoicePaymentSchema),
  records: z.array(verifactuRecordSchema),
});

export type NewInvoice = z.output<typeof newInvoiceSchema>;
export type Rectification = z.output<typeof rectificationSchema>;
export type LineCorrection = z.output<typeof lineCorrectionSchema>;
export type InvoiceLine = z.output<typeof invoiceLineSchema>;
export type TaxBreakdownEntry = z.output<typeof taxBreakdownEntrySchema>;
export type InvoiceClient = z.output<typeof invoiceClientSchema>;
export type InvoiceContent = z.output<typeof invoiceContentSchema>;
export type InvoiceTotals = Pick<InvoiceContent, "taxBreakdown" | "base" | "vat" | "total">;
export type PartnerInvoice = z.output<typeof partnerInvoiceSchema>;
export type InvoiceSummary = z.output<typeof invoiceSummarySchema>;
export type Invoice = z.output<typeof invoiceSchema>;
