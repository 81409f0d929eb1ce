import { z } from "zod";
import { INVOICE_PAYMENT_METHODS } from "../domain/invoices/invoice-status";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import {
  createDecimalField,
  createOptionalTextField,
  dateField,
  emailField,
  idField,
  reasonField,
} from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { periodSchema } from "./core/period";
import { idParamsSchema, requestIdShape } from "./core/resource";
import { languageQueryShape } from "./core/table-export";
import {
  invoiceContentSchema,
  invoiceSchema,
  invoiceSummarySchema,
  newInvoiceSchema,
  partnerInvoiceSchema,
  rectificationSchema,
  replacementSchema,
} from "./invoices";

export const INVOICE_STATUS_FILTERS = ["unpaid", "overdue", "needs_correction"] as const;

const invoiceFilterSchema = z.object({
  from: dateField.optional(),
  to: dateField.optional(),
  clientId: idField.optional(),
  status: z.enum(INVOICE_STATUS_FILTERS).optional(),
  search: createOptionalTextField(100).optional(),
});

const newPaymentSchema = z.object({
  ...requestIdShape,
  date: dateField,
  /** Negative for a refund. */
  amount: createDecimalField(999_999_999, 2, -999_999_999).refine(Boolean, describeIssue("INVALID", "Must not be 0")),
  method: z.enum(INVOICE_PAYMENT_METHODS).default("transfer"),
});

const verificationSchema = z.object({
  isValid: z.boolean(),
  invoiceCount: z.number(),
  recordCount: z.number(),
  /** The first invoice at which a chain fails: an altered one, or the one that follows a gap. */
  firstInvalidId: z.string().nullable(),
  problem: z
    .object({
      kind: z.enum(["invoice_altered", "invoice_missing", "record_altered", "record_missing"]),
      fullNumber: z.string(),
    })
    .nullable(),
  /** With `invoice_missing`, the first missing invoice of each series. */
  missingFullNumbers: z.array(z.string()),
});

const invoiceFiguresSchema = z.object({
  /** Of the period's invoices. A replacement or an annulled invoice adds nothing. */
  total: z.number(),
  vat: z.number(),
  /** Of all periods, as are the remaining figures. */
  outstandingAmount: z.number(),
  overdueAmount: z.number(),
});

export type InvoiceFilter = z.output<typeof invoiceFilterSchema>;
export type NewPayment = z.output<typeof newPaymentSchema>;
export type InvoiceVerification = z.output<typeof verificationSchema>;
export type InvoiceFigures = z.output<typeof invoiceFiguresSchema>;

const read = { method: "GET", permission: "invoices:read", entities: ["invoices"] } as const;
const officeRead = { ...read, permission: "billing:manage" } as const;
const write = {
  method: "POST",
  permission: "billing:manage",
  entities: ["invoices"],
  response: invoiceSchema,
} as const;
const issue = { ...write, entities: ["invoices", "services"] } as const;
const preview = { ...write, entities: [], response: invoiceContentSchema } as const;
const params = idParamsSchema;

export const invoiceEndpoints = {
  list: defineEndpoint({
    ...read,
    summary: "List invoices, newest first; a partner gets those whose every line is their agency's",
    path: "/invoices",
    query: pageQuerySchema.extend(invoiceFilterSchema.shape),
    response: createPageSchema(invoiceSummarySchema),
    responseByRole: { partner: createPageSchema(partnerInvoiceSchema.omit({ lines: true })) },
  }),
  get: defineEndpoint({
    ...read,
    summary: "Read an invoice",
    path: "/invoices/:id",
    params,
    response: invoiceSchema,
    responseByRole: { partner: partnerInvoiceSchema },
  }),
  getPdf: defineEndpoint({
    ...read,
    summary: "Download the PDF that was stored at issue",
    path: "/invoices/:id/pdf",
    params,
    response: fileResponseSchema,
  }),
  getFigures: defineEndpoint({
    ...officeRead,
    summary: "Sum a period's invoices and all receivables",
    path: "/invoices/figures",
    query: invoiceFilterSchema.pick({ from: true, to: true }),
    response: invoiceFiguresSchema,
  }),
  exportList: defineEndpoint({
    ...officeRead,
    summary: "Export the invoice list, with balances, as xlsx",
    path: "/invoices/export",
    query: invoiceFilterSchema.extend(languageQueryShape),
    response: fileResponseSchema,
  }),
  exportBook: defineEndpoint({
    ...officeRead,
    summary: "Export the book of issued invoices as xlsx",
    path: "/invoices/book",
    query: periodSchema.safeExtend(languageQueryShape),
    response: fileResponseSchema,
  }),
  verify: defineEndpoint({
    ...officeRead,
    summary: "Verify the invoice chain and the VERI*FACTU record chain",
    path: "/invoices/verification",
    response: verificationSchema,
  }),
  preview: defineEndpoint({
    ...preview,
    summary: "Preview an invoice",
    path: "/invoices/preview",
    body: newInvoiceSchema,
  }),
  issue: defineEndpoint({ ...issue, summary: "Issue an invoice", path: "/invoices", body: newInvoiceSchema }),
  previewRectification: defineEndpoint({
    ...preview,
    summary: "Preview a rectifying invoice",
    path: "/invoices/:id/rectify/preview",
    params,
    body: rectificationSchema,
  }),
  rectify: defineEndpoint({
    ...issue,
    summary: "Issue a rectifying invoice, total or partial, and return it",
    path: "/invoices/:id/rectify",
    params,
    body: rectificationSchema,
  }),
  previewReplacement: defineEndpoint({
    ...preview,
    summary: "Preview a full invoice in place of a simplified one",
    path: "/invoices/:id/replace/preview",
    params,
    body: replacementSchema,
  }),
  replace: defineEndpoint({
    ...issue,
    summary: "Issue a full invoice in place of a simplified one, and return it",
    path: "/invoices/:id/replace",
    params,
    body: replacementSchema,
  }),
  annul: defineEndpoint({
    ...issue,
    summary: "Annul at the tax agency an invoice that should never have existed",
    path: "/invoices/:id/annul",
    params,
    body: z.object({ ...requestIdShape, reason: reasonField }),
  }),
  correctRecord: defineEndpoint({
    ...write,
    summary: "Resubmit a rejected or faulty VERI*FACTU record with the client's current data",
    path: "/invoices/:id/correct-record",
    entities: ["invoices", "alerts"],
    params,
    body: z.object({
      ...requestIdShape,
      /** Declares a Spanish client who is missing from the tax agency's census. */
      isClientUnregistered: z.boolean().optional(),
    }),
  }),
  send: defineEndpoint({
    ...write,
    summary: "Email the PDF",
    path: "/invoices/:id/send",
    params,
    body: z.object({ ...requestIdShape, email: emailField }),
  }),
  addPayment: defineEndpoint({
    ...write,
    summary: "Record a payment or a refund",
    path: "/invoices/:id/payments",
    params,
    body: newPaymentSchema,
  }),
  removePayment: defineEndpoint({
    ...write,
    summary: "Delete a payment that the office recorded",
    method: "DELETE",
    path: "/invoices/:id/payments/:invoicePaymentId",
    params: params.extend({ invoicePaymentId: idField }),
  }),
};
